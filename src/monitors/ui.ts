export {AlertBanners} from './alerts/alertBanners';
export {AlertsButton} from './alerts/alertsButton';
export {NotificationsBanner} from './notificationsBanner';
export {alertsScreens} from './screens';
export {SettingHistorySheet} from './settingHistorySheet';
