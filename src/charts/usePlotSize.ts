import {HeaderHeightContext} from '@react-navigation/elements';
import {useTextWidth} from 'hooks';
import {useContext, useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AXIS_WIDTH} from './valueLabels';

const LARGEST_SCALE = 2;
const LOWEST = 140;
const MAIN = {lowest: 220, highest: 340, ofWidth: 0.5};
/** The padding of the page and the card, and the line that names the plot. */
const AROUND_PLOT = {fixed: 32, text: 20};

/**
 * Plots are drawn in units of `scale` pixels, so that their labels grow with
 * the person's text. With `fills` the main one takes the rest of the window.
 */
export function usePlotSize(fills: boolean) {
  const scale = Math.min(useTextWidth(1), LARGEST_SCALE);
  const [pixels, setPixels] = useState(300);
  const [headHeight, setHeadHeight] = useState(0);
  const rest =
    useWindowDimensions().height -
    (useContext(HeaderHeightContext) ?? 0) -
    useSafeAreaInsets().bottom -
    headHeight -
    (AROUND_PLOT.fixed + AROUND_PLOT.text * scale);
  const usual = Math.min(
    MAIN.highest,
    Math.max(MAIN.lowest, pixels * MAIN.ofWidth),
  );
  return {
    scale,
    width: pixels / scale,
    mainHeight: Math.max(LOWEST, (fills ? rest : usual) / scale),
    otherHeight: LOWEST,
    onLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      layout.width > 2 * AXIS_WIDTH * scale && setPixels(layout.width),
    onHeadLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      fills && setHeadHeight(layout.height),
  };
}
