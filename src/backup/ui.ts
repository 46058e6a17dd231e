export {BackupOffer, BackupRow} from './backupOffer';
export {LostRowsNotice} from './lostRowsNotice';
export {RestoreBanner} from './restoreBanner';
export {backupScreens} from './screens';
