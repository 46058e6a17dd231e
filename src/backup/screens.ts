import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {BackupScreen} from './BackupScreen';

type BackupRoutes = {
  /** With `restore`, that file of My Files is restored at once. */
  Backup: {restore: {fileId: string}} | undefined;
};

export const backupScreens: Screens<BackupRoutes> = {
  Backup: {component: BackupScreen, options: {title: strings.backup.title}},
};

declare module 'runtime/routes' {
  interface RouteParams extends BackupRoutes {}
}
