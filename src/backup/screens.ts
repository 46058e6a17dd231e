import type {Screens} from 'navigation/routes';
import {strings} from 'strings';
import {BackupScreen} from './BackupScreen';

export type BackupRoutes = {Backup: undefined};

export const backupScreens: Screens<BackupRoutes> = {
  Backup: {component: BackupScreen, options: {title: strings.backup.title}},
};
