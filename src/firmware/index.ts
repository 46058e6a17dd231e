export {createFirmwareService} from './service';
export {reducers, tables} from './state';
