export const tanks = {};
