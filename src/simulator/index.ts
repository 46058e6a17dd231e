export type {CatalogFaults} from './catalog';
export type {SimulatedDevice} from './device';
export {DirectLink} from './directLink';
export {TANK} from './sensors/tank';
export {Site, type SiteOptions} from './site';
export type {DeviceOptions, Faults} from './types';
