export {saveTankSettings} from './save';
export {selectDrawnReading} from './selectors';
export {createTanksService} from './service';
export {reducers, tables} from './state';
export {tanks} from './useCase';
