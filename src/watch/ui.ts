export {AlarmBanner} from './alarmBanner';
export {watchScreens} from './screens';
export {WatchLine} from './watchLine';
export {WatchOffer} from './watchOffer';
