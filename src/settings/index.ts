export {keepLog} from './keepLog';
export {reducers, tables} from './state';
