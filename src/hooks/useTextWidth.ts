import {textScale} from 'platform/textScale';
import {useWindowDimensions} from 'react-native';

/** A width that grows with the person's text size, so that large text wraps to its own line. */
export const useTextWidth = (width: number) =>
  width * useWindowDimensions().fontScale * textScale;

export const useHasLargeText = () => useTextWidth(1) > 1.3;
