export {CalibrationSheet} from './calibrationSheet';
export {HistoryPanel} from './historyPanel';
export {historyScreens} from './screens';
export {SyncNotice, UnreadNotice} from './syncNotice';
export {useSeries} from './useSeries';
export {ColumnSheet} from './columnSheet';
