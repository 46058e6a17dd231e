import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {DeviceFilesScreen} from './DeviceFilesScreen';
import {FilePreviewScreen} from './FilePreviewScreen';

type FilesRoutes = {
  DeviceFiles: {serial: string};
  FilePreview: {fileId: string};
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
};
