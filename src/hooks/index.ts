export * from './useApp';
export * from './useJob';
export * from './useNow';
