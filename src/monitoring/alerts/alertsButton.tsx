export const AlertsButton = () => null;
