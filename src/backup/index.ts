export {makeBackup} from './makeBackup';
export {createBackupService} from './service';
export {reducers} from './state';
