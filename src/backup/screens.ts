import type {Screens} from 'navigation/routes';

export type BackupRoutes = {
  Backup: undefined;
};

export const backupScreens: Screens<BackupRoutes> = {};
