import {isSecondTap} from 'platform/doubleTap';
import type {GestureResponderEvent} from 'react-native';

/**
 * An `onPress` that ignores the second half of a double tap, even when the
 * first half went to a control that has since given way to this one.
 */
export const singleTap =
  (onPress: () => void) => (event?: GestureResponderEvent) => {
    if (!isSecondTap(event)) {
      onPress();
    }
  };
