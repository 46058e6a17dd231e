import {Linking, Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  openSettings,
  request,
} from 'react-native-permissions';
import type {Permissions} from './contracts';

const isAndroid = Platform.OS === 'android';
const CAMERA = isAndroid ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA;

/** iOS lets an app open only its own page. */
const ANDROID_PAGES = {
  wifi: 'android.settings.WIFI_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  doNotDisturb: 'android.settings.ZEN_MODE_PRIORITY_SETTINGS',
  sound: 'android.settings.SOUND_SETTINGS',
};

export const permissions: Permissions = {
  hasCamera: async () => (await check(CAMERA)) === RESULTS.GRANTED,
  askCamera: async () => (await request(CAMERA)) === RESULTS.GRANTED,
  canOpenSettings: true,
  guardsLocalNetwork: !isAndroid,
  openSettings: page =>
    isAndroid && page !== 'app'
      ? Linking.sendIntent(ANDROID_PAGES[page])
      : openSettings(),
};
