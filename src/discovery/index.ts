export {findOnNetwork, type FoundDevice} from './findOnNetwork';
export {createProbe} from './probe';
export {createDiscoveryService} from './service';
export {reducers, tables} from './state';
