import {StyleSheet, View} from 'react-native';
import {Bar} from 'react-native-progress';
import {SPACE, usePalette} from 'theme';

interface Props {
  label: string;
  /** From 0 to 1. Without it the bar only shows that work goes on. */
  fraction?: number;
}

export function ProgressBar({label, fraction}: Props) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fraction && Math.round(fraction * 100)}
      style={styles.track}>
      <Bar
        width={null}
        height={5}
        borderWidth={0}
        progress={fraction}
        indeterminate={fraction === undefined}
        animated={fraction === undefined}
        useNativeDriver
        color={palette.primary}
        unfilledColor={palette.tint.info}
      />
    </View>
  );
}

const styles = StyleSheet.create({track: {marginVertical: SPACE.xs}});
