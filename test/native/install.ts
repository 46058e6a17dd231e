/** Puts fakes where the phone's native code would be. */
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import {NativeModules} from 'react-native';
import {downloadCalls} from './downloader';
import {fileCalls} from './fileSystem';
import {RNLocalize} from './localize';
import {NotifeeApiModule} from './notifications';
import {RNDocumentPicker, RNFileViewer, RNShare} from './otherApps';
import {pickerModules} from './pickers';
import {RNCNetInfo} from './radio';
import {RNPermissions, ReactNativeKCKeepAwake} from './system';
import {RNBackgroundActions, RNSound} from './watch';
import {WifiManager} from './wifiManager';
import {RNZeroconf} from './zeroconf';

// Only the native half of these libraries is faked. Their own JavaScript runs.
Object.assign(NativeModules, {
  NotifeeApiModule,
  RNBackgroundActions,
  RNCNetInfo,
  RNSound,
  RNDocumentPicker,
  RNFileViewer,
  RNLocalize,
  RNPermissions,
  RNShare,
  RNZeroconf,
  ReactNativeFs: {...fileCalls, ...downloadCalls},
  ReactNativeKCKeepAwake,
  WifiManager,
  ...pickerModules,
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./keyValueStore'),
);
jest.mock(
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  () => 1,
);
jest.mock('../../src/assets/siren.wav', () => 2);
jest.mock('react-native-vision-camera', () => require('./camera').visionCamera);
jest.mock(
  'react-native-vision-camera-barcode-scanner',
  () => require('./camera').barcodeScanner,
);

// No test may be given an address outside this machine.
jest.mock('../../build-settings.json', () => ({
  catalogUrl: '',
  accessPointHost: '127.0.4.1',
}));
