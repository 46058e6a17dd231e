import {Card, Cluster, Icon, Line, Text} from 'components';
import {useDisplay} from 'hooks/useDisplay';
import type {Reading} from 'protocol/replies';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {readingIcon, readingText, type Verdict} from './readingWords';
import {useTextWidth} from 'hooks/useTextWidth';

const NARROWEST_CARD = 150;
/** The screen width that each character needs at the largest size, for a value to stay on one line. */
const WIDTH_PER_CHARACTER = 48;

interface Props extends Partial<Verdict> {
  reading: Reading;
  /** An offset is applied to the reading. */
  calibrated?: boolean;
  onPress?(): void;
}

export function ReadingCard({
  reading,
  tone = 'info',
  word = strings.devices.reading.live,
  calibrated,
  onPress,
}: Props) {
  const value = readingText(reading, useDisplay(reading.unit));
  const flexBasis = useTextWidth(NARROWEST_CARD);
  const fitsLarge =
    value.length * WIDTH_PER_CHARACTER <= useWindowDimensions().width;
  return (
    <Card
      tone={tone}
      onPress={onPress}
      label={[
        reading.label,
        value,
        word,
        ...(calibrated ? [strings.charts.calibrated] : []),
      ].join(', ')}
      style={[styles.card, {flexBasis}]}>
      <Text variant="title" style={styles.label}>
        {reading.label}
      </Text>
      <Text
        variant={fitsLarge ? 'value' : 'heading'}
        tone={tone === 'muted' || reading.value === null ? 'muted' : undefined}>
        {value}
      </Text>
      {calibrated && (
        <Text variant="detail" tone="muted">
          {strings.charts.calibrated}
        </Text>
      )}
      <Line gap="xs" style={styles.foot}>
        <Text
          variant="label"
          tone={tone === 'info' ? 'muted' : tone}
          style={styles.word}>
          {word}
        </Text>
        <Icon name={readingIcon(reading)} />
      </Line>
    </Card>
  );
}

/** Holds `ReadingCard`s two to a row, or one where text is large. */
export const ReadingGrid = ({children}: {children: ReactNode}) => (
  <Cluster gap="m" style={styles.grid}>
    {children}
  </Cluster>
);

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  card: {flexGrow: 1, flexShrink: 1, minWidth: '40%', gap: SPACE.xs},
  label: {marginTop: SPACE.s},
  foot: {flexGrow: 1, alignItems: 'flex-end'},
  word: {flex: 1},
});
