export {forgetDeletedFiles} from './fileSource';
export {loadFonts} from './reports';
export {reducers, tables} from './state';
export {coldChain} from './useCase';
