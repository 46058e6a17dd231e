import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Vibration} from 'react-native';
import {appState} from './appState';
import type {Feedback} from './contracts';

const VIBRATION_MS = 40;

/** The library has one flag, not a count. */
const holders = new Set<object>();

export const feedback: Feedback = {
  keepAwake() {
    const holder = {};
    holders.add(holder);
    activateKeepAwake();
    // Android drops the flag when it makes the window anew.
    const stopListening = appState.onChange(
      active => active && activateKeepAwake(),
    );
    return () => {
      stopListening();
      if (holders.delete(holder) && holders.size === 0) {
        deactivateKeepAwake();
      }
    };
  },

  vibrate: () => Vibration.vibrate(VIBRATION_MS),
};
