import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {BackupScreen} from './BackupScreen';

type BackupRoutes = {Backup: undefined};

export const backupScreens: Screens<BackupRoutes> = {
  Backup: {component: BackupScreen, options: {title: strings.backup.title}},
};

declare module 'runtime/routes' {
  interface RouteParams extends BackupRoutes {}
}
