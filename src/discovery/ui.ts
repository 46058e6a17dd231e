export {SettingsButton} from './notices';
export {discoveryScreens} from './screens';
export {WhySheet} from './whySheet';
