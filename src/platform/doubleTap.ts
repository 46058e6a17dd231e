import type {GestureResponderEvent} from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 40;

let first = {timestamp: -Infinity, pageX: 0, pageY: 0};

/** Whether a press closely follows another on the same spot. One from a screen reader has no spot. */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  if (event?.nativeEvent.pageX === undefined) {
    return false;
  }
  const {timestamp, pageX, pageY} = event.nativeEvent;
  const isSecond =
    Math.abs(timestamp - first.timestamp) < WITHIN_MS &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) < WITHIN_POINTS;
  if (!isSecond) {
    first = {timestamp, pageX, pageY};
  }
  return isSecond;
}
