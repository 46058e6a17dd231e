export type {
  CatalogFaults,
  DeviceOptions,
  Faults,
  SimulatedDevice as StandIn,
} from 'simulator';
export {TANK} from 'simulator';
export {startSite} from './site';
export type {StandInSite as Site, SiteOptions} from './site';
