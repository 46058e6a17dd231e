export * from './useApp';
export * from './useDisplay';
export * from './useIsShort';
export * from './useJob';
export * from './useNow';
export * from './useTextWidth';
export * from './useThrottledSelector';
export * from './useZodForm';
