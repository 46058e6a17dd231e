import {isSuspect} from 'analysis/noReading';
import type {Thinned} from 'analysis/thin';
import {Badge, Cluster, Line, Stack, Text} from 'components';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import type {Period, Zone} from 'types';
import type {Display} from 'analysis/display';
import type {Picked} from './plotGeometry';
import type {ChartLine} from './types';

const words = strings.charts;

interface ShownLine extends ChartLine {
  thinned: Thinned;
  display: Display;
  limits: number[];
}

/** With the digits that tell it from the line's extremes and limits. */
const textOf = (
  {display, thinned: {stats}, limits}: ShownLine,
  value: number | null,
) =>
  display.text(value, [
    ...limits,
    ...(stats ? [stats.min.value, stats.max.value] : []),
  ]);

/** Names each extreme that is a reading from before the period, and so is in none of its rows. */
const carriedOver = ({stats}: Thinned, {start}: Period, zone: Zone) =>
  (['min', 'max'] as const).flatMap(name =>
    stats && stats[name].time < start
      ? words.carriedOver(words[name], formatDateTime(stats[name].time, zone))
      : [],
  );

interface KeyProps extends ShownLine {
  color: string;
  /** The reading at the cursor: null in a gap, undefined with no cursor. */
  picked: Picked | null | undefined;
}

/** Names a line, and gives its value at the cursor. */
export const LineKey = ({color, picked, ...line}: KeyProps) => (
  <Line gap="s">
    <View style={[styles.swatch, {backgroundColor: color}]} />
    <Text variant="label" style={styles.name}>
      {line.label}
    </Text>
    {line.calibrated && (
      <Badge tone="info" icon="tune-vertical" text={words.calibrated} />
    )}
    {picked === undefined ? (
      <Text variant="detail" tone="muted">
        {line.display.unit}
      </Text>
    ) : (
      <Text variant="label">
        {textOf(line, picked && picked.value)}
        {picked &&
          line.unit === '°C' &&
          isSuspect(line.series.values, picked.index, line.unit) &&
          ` (${words.suspect})`}
      </Text>
    )}
  </Line>
);

/** What a screen reader hears in place of a line. */
export function summaryOf(line: ShownLine, period: Period, zone: Zone): string {
  const {label, thinned} = line;
  const {stats, pieces} = thinned;
  if (!stats) {
    return words.emptySummary(label);
  }
  const {min, max, mean} = stats;
  const figures = words.summary(
    label,
    textOf(line, min.value),
    formatDateTime(min.time, zone),
    textOf(line, max.value),
    formatDateTime(max.time, zone),
    textOf(line, mean),
  );
  return [
    figures,
    ...carriedOver(thinned, period, zone),
    ...(pieces.length > 1 ? [words.gaps(pieces.length - 1)] : []),
    ...(line.calibrated ? [`${words.calibrated}.`] : []),
  ].join(' ');
}

export function LineStats({
  line,
  period,
  zone,
  loading,
}: {
  line: ShownLine;
  period: Period;
  zone: Zone;
  loading?: boolean;
}) {
  const stats = loading ? undefined : line.thinned.stats;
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
            {value === undefined ? '–' : textOf(line, value)}
          </Text>
        </Stack>
      ))}
      {stats &&
        carriedOver(line.thinned, period, zone).map(note => (
          <Text key={note} variant="caption" tone="muted" style={styles.note}>
            {note}
          </Text>
        ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  swatch: {width: 14, height: 4, borderRadius: 2},
  name: {flex: 1},
  note: {width: '100%'},
  figure: {flexGrow: 1},
});
