import {useWindowDimensions} from 'react-native';
import {SHORT_WINDOW} from 'theme';

/** Whether the window is a turned phone's. */
export function useIsShort(): boolean {
  const {width, height} = useWindowDimensions();
  return height < SHORT_WINDOW && width > height;
}
