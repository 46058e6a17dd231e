import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Vibration} from 'react-native';
import type {Feedback} from './contracts';

const VIBRATION_MS = 40;

/** The library has one flag, not a count. */
const holders = new Set<object>();

export const feedback: Feedback = {
  keepAwake() {
    const holder = {};
    holders.add(holder);
    activateKeepAwake();
    return () => {
      if (holders.delete(holder) && holders.size === 0) {
        deactivateKeepAwake();
      }
    };
  },

  vibrate: () => Vibration.vibrate(VIBRATION_MS),
};
