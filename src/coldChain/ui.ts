export {ColdChainPanel} from './coldChainPanel';
export {DeleteRecordsSheet} from './deleteRecordsSheet';
export {ReplaceLoggerRow} from './ReplaceLoggerScreen';
export {coldChainScreens} from './screens';
export {ReportsButton, TodayRows} from './todayRows';
