export {FilesRow} from './filesRow';
export {MyFilesScreen} from './MyFilesScreen';
export {JoinRow} from './joinRow';
export {filesScreens} from './screens';
export {importAndShow} from './showImport';
