export const AlertsPanel = (_: {serial: string}) => null;
