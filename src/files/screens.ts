import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {DeviceFilesScreen} from './DeviceFilesScreen';
import {FilePreviewScreen} from './FilePreviewScreen';
import {ImportFailedScreen} from './ImportFailedScreen';
import type {FileFailure} from './myFiles';

type FilesRoutes = {
  DeviceFiles: {serial: string};
  FilePreview: {fileId: string};
  ImportFailed: {failure: FileFailure};
};

declare module 'runtime/routes' {
  interface RouteParams extends FilesRoutes {}
}

export const filesScreens: Screens<FilesRoutes> = {
  DeviceFiles: {
    component: DeviceFilesScreen,
    options: {title: strings.files.device.title},
  },
  FilePreview: {component: FilePreviewScreen, options: {}},
  ImportFailed: {
    component: ImportFailedScreen,
    options: {title: strings.files.import.button},
  },
};
