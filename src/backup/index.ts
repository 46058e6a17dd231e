export {backupReminder, noteShared} from './lastBackup';
export {makeBackup} from './makeBackup';
export {createBackupService} from './service';
export {deletions, reducers, tables} from './state';
