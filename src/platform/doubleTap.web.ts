import type {GestureResponderEvent} from 'react-native';

/** A browser counts the clicks itself. */
export const isSecondTap = (event?: GestureResponderEvent): boolean =>
  event?.nativeEvent instanceof UIEvent && event.nativeEvent.detail > 1;
