export {createWatchService} from './service';
export {reducers, selectWatch, tables} from './state';
export {selectMonitored, selectStatusText} from './status';
