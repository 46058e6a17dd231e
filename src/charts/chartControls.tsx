import {IconButton, Line} from 'components';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';

const words = strings.charts;

interface Props {
  /** By a share of the period. */
  pan(share: number): void;
  magnify(factor: number): void;
  isAtEnd: boolean;
}

/** Does with buttons what a drag and a pinch do. */
export const ChartControls = ({pan, magnify, isAtEnd}: Props) => (
  <Line gap="none" style={styles.controls}>
    <IconButton
      repeats
      icon="chevron-left"
      label={words.earlier}
      onPress={() => pan(-0.5)}
    />
    <IconButton
      repeats
      icon="magnify-minus-outline"
      label={words.zoomOut}
      onPress={() => magnify(0.5)}
    />
    <IconButton
      repeats
      icon="magnify-plus-outline"
      label={words.zoomIn}
      onPress={() => magnify(2)}
    />
    <IconButton
      repeats
      icon="chevron-right"
      label={words.later}
      disabled={isAtEnd}
      onPress={() => pan(0.5)}
    />
  </Line>
);

const styles = StyleSheet.create({controls: {justifyContent: 'space-between'}});
