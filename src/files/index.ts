export {addFile, type NewFile} from './folder';
export {IMPORTED} from './importFile';
export {
  clearAllFiles,
  explainFileFailure,
  type FileFailure,
  openInViewer,
  saveToMyFiles,
  shareFile,
} from './myFiles';
export {fold, freeName, safeName, splitName} from './names';
export {createFilesService} from './service';
export {files, type LocalFile, reducers, tables} from './state';
