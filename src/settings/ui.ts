export {SettingsScreen} from './SettingsScreen';
export {settingsScreens} from './screens';
