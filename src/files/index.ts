export {
  forgetDroppedAttachments,
  keepAttachment,
  listAttachments,
  MAX_ATTACHMENT_BYTES,
  pathOfAttachment,
  pickAttachment,
  type PickedAttachment,
} from './attachments';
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
export {fold, freeName, mimeTypeOf, safeName, splitName, typeOf} from './names';
export {createFilesService} from './service';
export {files, type LocalFile, reducers, tables} from './state';
