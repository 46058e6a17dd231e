import {useState, type ReactNode} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import Svg from 'react-native-svg';
import {FONT} from 'theme';

export const SMALL = {fontFamily: FONT.regular, fontSize: 12};
export const STRONG = {fontFamily: FONT.bold, fontSize: 14};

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
