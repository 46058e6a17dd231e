export const TankPanel = (_: {serial: string}) => null;
