import {Icon, Line, Text} from 'components';
import {StyleSheet, View} from 'react-native';
import {usePalette} from 'theme';
import {signalBars, signalInWords, type InWords} from './health';

const BARS = [1, 2, 3, 4];

/** Four rising bars. Screen readers hear the strength in words. */
export function SignalBars({rssi}: {rssi: number}) {
  const {text, divider} = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={signalInWords(rssi).text}
      style={styles.bars}>
      {BARS.map(bar => (
        <View
          key={bar}
          style={[
            styles.bar,
            {
              height: 2 + 4 * bar,
              backgroundColor: bar <= signalBars(rssi) ? text : divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** An icon with its words, coloured only when something is wrong. */
export function Vital({tone, text, icon}: InWords) {
  const shown = tone === 'good' ? undefined : tone;
  return (
    <Line gap="s" style={styles.shrink}>
      <Icon name={icon} size={18} tone={shown} />
      <Text variant="detail" tone={shown} style={styles.shrink}>
        {text}
      </Text>
    </Line>
  );
}

export const SignalInWords = ({rssi}: {rssi: number}) => (
  <Vital {...signalInWords(rssi)} />
);

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 4, borderRadius: 1},
  shrink: {flexShrink: 1},
});
