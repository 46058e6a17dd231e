import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {WIDE_WINDOW} from 'theme';

/** Whether a list and what it opened stand side by side. */
export function useIsWide(): boolean {
  const {left, right} = useSafeAreaInsets();
  return useWindowDimensions().width - left - right >= WIDE_WINDOW;
}
