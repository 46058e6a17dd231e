import type {Screens} from 'navigation/routes';

export type FilesRoutes = {
  DeviceFiles: {serial: string};
  FilePreview: {fileId: string};
};

export const filesScreens: Screens<FilesRoutes> = {};
