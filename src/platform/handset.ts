import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState, Vibration} from 'react-native';
import type {Handset} from './contracts';

const BUZZ_MS = 40;

/** iOS is "inactive" behind its own prompts, such as the one to join a network. */
const isFront = (state: string | null | undefined) => state !== 'background';

/** The library has one flag, not a count. */
const holders = new Set<object>();

export const handset: Handset = {
  isInFront: () => isFront(AppState.currentState),
  onFrontChange(listener) {
    let wasInFront = handset.isInFront();
    const subscription = AppState.addEventListener('change', state => {
      if (isFront(state) !== wasInFront) {
        wasInFront = !wasInFront;
        listener(wasInFront);
      }
    });
    return () => subscription.remove();
  },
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
  buzz: () => Vibration.vibrate(BUZZ_MS),
};
