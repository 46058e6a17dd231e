import {isSuspect} from 'analysis/noReading';
import type {Thinned} from 'analysis/thin';
import {Cluster, Line, Stack, Text} from 'components';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import type {Zone} from 'types';
import type {Display} from 'analysis/display';
import type {Picked} from './plotGeometry';
import type {ChartLine} from './types';

const words = strings.charts;

interface KeyProps extends ChartLine {
  color: string;
  display: Display;
  /** The reading at the cursor: null in a gap, undefined with no cursor. */
  picked: Picked | null | undefined;
}

/** Names a line, and gives its value at the cursor. */
export const LineKey = ({
  label,
  series,
  unit,
  color,
  display,
  picked,
}: KeyProps) => (
  <Line gap="s">
    <View style={[styles.swatch, {backgroundColor: color}]} />
    <Text variant="label" style={styles.name}>
      {label}
    </Text>
    {picked === undefined ? (
      <Text variant="detail" tone="muted">
        {display.unit}
      </Text>
    ) : (
      <Text variant="label">
        {display.text(picked && picked.value)}
        {picked &&
          unit === '°C' &&
          isSuspect(series.values, picked.index, unit) &&
          ` (${words.suspect})`}
      </Text>
    )}
  </Line>
);

/** What a screen reader hears in place of a line. */
export function summaryOf(
  label: string,
  {stats, pieces}: Thinned,
  display: Display,
  zone: Zone,
): string {
  if (!stats) {
    return words.emptySummary(label);
  }
  const {min, max, mean} = stats;
  const figures = words.summary(
    label,
    display.text(min.value),
    formatDateTime(min.time, zone),
    display.text(max.value),
    formatDateTime(max.time, zone),
    display.text(mean),
  );
  return pieces.length > 1
    ? `${figures} ${words.gaps(pieces.length - 1)}`
    : figures;
}

export function LineStats({
  stats,
  display,
}: {
  stats: Thinned['stats'];
  display: Display;
}) {
  const figures = [
    [words.min, stats?.min.value],
    [words.mean, stats?.mean],
    [words.max, stats?.max.value],
  ] as const;
  return (
    <Cluster aria-hidden>
      {figures.map(([name, value]) => (
        <Stack key={name} gap="none" style={styles.figure}>
          <Text variant="caption" tone="muted" centered>
            {name}
          </Text>
          <Text variant="title" centered>
            {value === undefined ? '–' : display.text(value)}
          </Text>
        </Stack>
      ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  swatch: {width: 14, height: 4, borderRadius: 2},
  name: {flex: 1},
  figure: {flexGrow: 1},
});
