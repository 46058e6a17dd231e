export {ColdChainPanel} from './coldChainPanel';
export {coldChainScreens} from './screens';
export {TodayCard} from './todayCard';
