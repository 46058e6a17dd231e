import {AppState as NativeAppState} from 'react-native';
import type {AppState} from './contracts';

/** iOS is "inactive" behind its own prompts, such as the one to join a network. */
const isOnScreen = (state: string | null | undefined) => state !== 'background';

export const appState: AppState = {
  isActive: () => isOnScreen(NativeAppState.currentState),

  onChange(listener) {
    let wasActive = appState.isActive();
    const subscription = NativeAppState.addEventListener('change', state => {
      if (isOnScreen(state) !== wasActive) {
        wasActive = !wasActive;
        listener(wasActive);
      }
    });
    return () => subscription.remove();
  },
};
