import type {Screens} from 'navigation/routes';

export type ColdChainRoutes = {
  ColdChain: {serial: string};
  LogReport: {fileId: string};
};

export const coldChainScreens: Screens<ColdChainRoutes> = {};
