export const HistoryPanel = (_: {serial: string}) => null;
