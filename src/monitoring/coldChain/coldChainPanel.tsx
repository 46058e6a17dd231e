export const ColdChainPanel = (_: {serial: string}) => null;
