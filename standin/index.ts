export type {CatalogFaults} from './catalog';
export type {StandIn} from './device';
export {TANK} from './sensors/tank';
export {startSite} from './site';
export type {Site, SiteOptions} from './site';
export type {DeviceOptions, Faults} from './types';
