import type {Screens} from 'navigation/routes';
import {strings} from 'strings';
import {DeviceFilesScreen} from './DeviceFilesScreen';
import {FilePreviewScreen} from './FilePreviewScreen';

export type FilesRoutes = {
  DeviceFiles: {serial: string};
  FilePreview: {fileId: string};
};

export const filesScreens: Screens<FilesRoutes> = {
  DeviceFiles: {
    component: DeviceFilesScreen,
    options: {title: strings.files.device.title},
  },
  FilePreview: {component: FilePreviewScreen, options: {}},
};
