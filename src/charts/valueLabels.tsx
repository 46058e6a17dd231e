import {Text} from 'react-native-svg';
import {FONT, usePalette} from 'theme';

/** The least room for the value labels, left of the plot. */
export const AXIS_WIDTH = 40;
export const LABEL = {fontFamily: FONT.regular, fontSize: 12};

const DIGIT_WIDTH = 6.8;

type Tick = {y: number; label: string};

/** The room that these labels need. */
export const axisWidthFor = (ticks: Tick[]) =>
  Math.max(
    AXIS_WIDTH,
    ...ticks.map(({label}) => Math.ceil(label.length * DIGIT_WIDTH) + 5),
  );

export function ValueLabels({
  ticks,
  width = AXIS_WIDTH,
}: {
  ticks: Tick[];
  width?: number;
}) {
  const {subtle} = usePalette();
  return ticks.map(({y, label}) => (
    <Text
      key={label}
      {...LABEL}
      x={width - 5}
      y={y + 4}
      textAnchor="end"
      fill={subtle}>
      {label}
    </Text>
  ));
}
