import {useTextWidth} from 'hooks';
import {useState, type ReactNode} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import Svg from 'react-native-svg';
import {FONT} from 'theme';

/** Larger labels would leave no room for what they label. */
const MOST_GROWTH = 2;

/** Text in a picture does not follow the person's text size by itself. These do, and `grown` is by how much. */
export function useLabels() {
  const grown = Math.min(useTextWidth(1), MOST_GROWTH);
  return {
    grown,
    small: {fontFamily: FONT.regular, fontSize: 12 * grown},
    strong: {fontFamily: FONT.bold, fontSize: 14 * grown},
  };
}

/** The width of a view, given its `onLayout`. */
export function useWidth() {
  const [width, setWidth] = useState(296);
  const onLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) =>
    layout.width > 0 && setWidth(layout.width);
  return {width, onLayout};
}

interface Props extends ReturnType<typeof useWidth> {
  /** What the picture shows, for screen readers. */
  label: string;
  height: number;
  children: ReactNode;
}

/** A picture as wide as its parent. */
export const Canvas = ({label, width, height, onLayout, children}: Props) => (
  <View
    accessible
    role="img"
    aria-label={label}
    onLayout={onLayout}
    collapsable={false}
    style={CLIPPED}>
    <Svg aria-hidden width={width} height={height}>
      {children}
    </Svg>
  </View>
);

const CLIPPED = {overflow: 'hidden'} as const;
