import {Platform as System} from 'react-native';
import {background} from './background';
import {siren} from './siren';
import {build} from './build';
import type {Platform} from './contracts';
import {disk} from './disk';
import {appState} from './appState';
import {storage} from './storage';
import {onFailure} from './failures';
import {feedback} from './feedback';
import {createHttp} from './http';
import {mdns} from './mdns';
import {network} from './network';
import {notifier} from './notifier';
import {permissions} from './permissions';
import {readRegion} from './region';
import {sharing} from './sharing';
import {wifi} from './wifi';

/** The host that the app runs on. A browser build takes each file's `.web` twin. */
export const platform: Platform = {
  build,
  disk,
  feedback,
  background,
  siren,
  // See React Native's ProgressRequestBody.kt.
  http: createHttp(System.OS === 'android' ? 2 : 1),
  appState,
  storage,
  mdns,
  network,
  notifier,
  permissions,
  sharing,
  wifi,
  readRegion,
  onFailure,
};
