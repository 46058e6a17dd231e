export const reducers = {};
export const tables = [];
