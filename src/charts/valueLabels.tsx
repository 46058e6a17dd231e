import {Text} from 'react-native-svg';
import {FONT, usePalette} from 'theme';

/** The room for the value labels, left of the plot. */
export const AXIS_WIDTH = 40;
export const LABEL = {fontFamily: FONT.regular, fontSize: 12};

export function ValueLabels({ticks}: {ticks: {y: number; label: string}[]}) {
  const {subtle} = usePalette();
  return ticks.map(({y, label}) => (
    <Text
      key={label}
      {...LABEL}
      x={AXIS_WIDTH - 5}
      y={y + 4}
      textAnchor="end"
      fill={subtle}>
      {label}
    </Text>
  ));
}
