export {followRegion} from './followRegion';
export {keepLog} from './keepLog';
export {reducers, tables} from './state';
