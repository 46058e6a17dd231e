import {summarise, thin} from 'analysis/thin';
import {Banner, IconButton, Line, Stack, Text, Waiting} from 'components';
import {useAppSelector, useJob} from 'hooks';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {usePalette} from 'theme';
import {formatDateTime} from 'tools/format';
import {runInSlices, type JobOptions} from 'tools/steps';
import type {Period, Zone} from 'types';
import {displayOf} from 'analysis/display';
import {LineKey, LineStats, summaryOf} from './lineFigures';
import {Plot, rangeOf} from './plot';
import {readingNear, valueAxis} from './plotGeometry';
import type {ChartLine, ChartMarks} from './types';
import {useChartGestures} from './useChartGestures';
import {AXIS_WIDTH, axisWidthFor} from './valueLabels';
import {shift, zoom} from './viewport';

const words = strings.charts;
const MAIN_HEIGHT = 220;
const OTHER_HEIGHT = 140;
const PIXELS_A_BUCKET = 1.5;
const CURSOR_REACH_PIXELS = 12;
const NO_MARKS: ChartMarks = {};

interface Props {
  /** Lines of one unit share a plot. Keep the list's identity while its series stay. */
  lines: ChartLine[];
  period: Period;
  zone: Zone;
  marks?: ChartMarks;
  /** Lets the person pan and zoom, up to the moment `latest`. */
  moves?: {latest: number; onMove(change: (period: Period) => Period): void};
  /** Leaves out minimum, mean and maximum, for a screen with figures of its own. */
  hideStats?: boolean;
  /** More readings are on their way, so the figures wait. */
  loading?: boolean;
}

/** Readings over time, with a cursor, and a summary for screen readers. */
export function Chart({
  lines,
  period,
  zone,
  marks = NO_MARKS,
  moves,
  hideStats,
  loading,
}: Props) {
  const palette = usePalette();
  const units = useAppSelector(selectSettings);
  const [width, setWidth] = useState(300);
  const [pointed, setPointed] = useState<number>();
  const length = period.end - period.start;
  const cursor =
    pointed !== undefined && pointed >= period.start && pointed <= period.end
      ? pointed
      : undefined;

  const summarised = useJob(
    useCallback(
      async ({signal}: JobOptions) => {
        const all = [];
        for (const line of lines) {
          all.push({
            ...line,
            summary: await runInSlices(summarise(line.series), {signal}),
          });
        }
        return all;
      },
      [lines],
    ),
  );
  const thinned = useMemo(
    () =>
      summarised.value?.map((line, index) => ({
        ...line,
        color: palette.series[index % palette.series.length],
        display: displayOf(line.unit, units),
        thinned: thin(line.summary, period, width / PIXELS_A_BUCKET),
      })),
    [summarised.value, period, width, palette, units],
  );
  const plots = [...new Set(thinned?.map(({unit}) => unit))].map(
    (unit, index) => {
      const own = thinned?.filter(line => line.unit === unit) ?? [];
      const [height, ownMarks] =
        index === 0 ? [MAIN_HEIGHT, marks] : [OTHER_HEIGHT, NO_MARKS];
      const axis = valueAxis(
        own.map(line => line.thinned),
        ownMarks,
        period,
        own[0].display,
        rangeOf(height),
      );
      return {unit, height, marks: ownMarks, axis};
    },
  );
  const axisWidth = axisWidthFor(plots.flatMap(({axis}) => axis.ticks));
  const span = width - axisWidth;

  const shareAt = (x: number) =>
    Math.min(1, Math.max(0, (x - axisWidth) / span));
  const pan =
    moves &&
    ((share: number) => moves.onMove(now => shift(now, share, moves.latest)));
  const magnify =
    moves &&
    ((factor: number, focus = 0.5) =>
      moves.onMove(now => zoom(now, factor, focus, moves.latest)));
  const gesture = useChartGestures({
    onPoint: x => setPointed(period.start + shareAt(x) * length),
    onPan: pan && (by => pan(-by / span)),
    onPinch: magnify && ((factor, x) => magnify(factor, shareAt(x))),
  });

  if (!thinned) {
    return summarised.failed ? (
      <Banner tone="alarm" text={words.readFailed} />
    ) : (
      <Waiting />
    );
  }
  const reach = (length / span) * CURSOR_REACH_PIXELS;
  const drawn = thinned.map((line, index) => ({
    ...line,
    limits: (index === 0 && marks.limits?.map(({value}) => value)) || [],
    picked:
      cursor === undefined
        ? undefined
        : readingNear(line.series, cursor, reach),
  }));
  const moment = drawn[0]?.picked?.time ?? cursor;

  return (
    <Stack
      gap="s"
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 2 * AXIS_WIDTH && setWidth(layout.width)
      }>
      <Text
        variant={moment === undefined ? 'detail' : 'label'}
        tone={moment === undefined ? 'muted' : undefined}>
        {moment === undefined
          ? words.range(
              formatDateTime(period.start, zone),
              formatDateTime(period.end, zone),
            )
          : formatDateTime(moment, zone)}
      </Text>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.plots}>
          {plots.map(({unit, ...plot}) => {
            const own = drawn.filter(line => line.unit === unit);
            return (
              <Stack
                key={unit}
                gap="xs"
                accessible
                role="img"
                aria-label={own
                  .map(line => summaryOf(line, period, zone))
                  .join(' ')}>
                {own.map((line, place) => (
                  <LineKey
                    key={place}
                    {...line}
                    picked={
                      cursor === undefined ? undefined : (line.picked ?? null)
                    }
                  />
                ))}
                <Plot
                  lines={own}
                  {...plot}
                  axisWidth={axisWidth}
                  period={period}
                  zone={zone}
                  cursor={moment}
                  width={width}
                />
                {!hideStats && (
                  <LineStats
                    line={own[0]}
                    period={period}
                    zone={zone}
                    loading={loading}
                  />
                )}
              </Stack>
            );
          })}
        </View>
      </GestureDetector>
      {moves && (
        <Line style={styles.controls}>
          <IconButton
            repeats
            icon="chevron-left"
            label={words.earlier}
            onPress={() => pan?.(-0.5)}
          />
          <IconButton
            repeats
            icon="magnify-minus-outline"
            label={words.zoomOut}
            onPress={() => magnify?.(0.5)}
          />
          <IconButton
            repeats
            icon="magnify-plus-outline"
            label={words.zoomIn}
            onPress={() =>
              magnify?.(
                2,
                cursor === undefined ? 0.5 : (cursor - period.start) / length,
              )
            }
          />
          <IconButton
            repeats
            icon="chevron-right"
            label={words.later}
            disabled={period.end >= moves.latest}
            onPress={() => pan?.(0.5)}
          />
        </Line>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plots: {gap: 20, overflow: 'hidden'},
  controls: {justifyContent: 'space-between', marginBottom: -12},
});
