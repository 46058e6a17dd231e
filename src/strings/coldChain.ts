export const coldChain = {};
