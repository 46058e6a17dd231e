import {summarise, thin} from 'analysis/thin';
import {Banner, Cluster, Stack, Text, Waiting} from 'components';
import {useAppSelector, useHasLargeText, useJob} from 'hooks';
import {useCallback, useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {usePalette} from 'theme';
import {formatDateTime} from 'tools/format';
import {runInSlices, type JobOptions} from 'tools/steps';
import type {Period, Zone} from 'types';
import {displayOf} from 'analysis/display';
import {ChartControls} from './chartControls';
import {LineKey, LineStats, summaryOf} from './lineFigures';
import {Plot, rangeOf} from './plot';
import {readingNear, valueAxis} from './plotGeometry';
import type {ChartLine, ChartMarks} from './types';
import {useChartGestures} from './useChartGestures';
import {usePlotSize} from './usePlotSize';
import {axisWidthFor} from './valueLabels';
import {shift, zoom} from './viewport';

const words = strings.charts;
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
  /** Makes it fill the window, with these and its controls on one line above it. */
  chips?: ReactNode;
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
  chips,
}: Props) {
  const palette = usePalette();
  const units = useAppSelector(selectSettings);
  const size = usePlotSize(!!chips);
  const hasLargeText = useHasLargeText();
  const {width, scale} = size;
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
        index === 0 ? [size.mainHeight, marks] : [size.otherHeight, NO_MARKS];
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
    Math.min(1, Math.max(0, (x / scale - axisWidth) / span));
  const pan =
    moves &&
    ((share: number) => moves.onMove(now => shift(now, share, moves.latest)));
  const magnify =
    moves &&
    ((factor: number, focus: number) =>
      moves.onMove(now => zoom(now, factor, focus, moves.latest)));
  const gesture = useChartGestures({
    onPoint: x => setPointed(period.start + shareAt(x) * length),
    onPan: pan && (by => pan(-by / scale / span)),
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
  const focus = cursor === undefined ? 0.5 : (cursor - period.start) / length;
  const controls = pan && magnify && (
    <ChartControls
      pan={pan}
      magnify={factor => magnify(factor, factor > 1 ? focus : 0.5)}
      isAtEnd={period.end >= moves.latest}
    />
  );

  return (
    <Stack gap={chips ? 'none' : 's'} onLayout={size.onLayout}>
      <Cluster onLayout={size.onHeadLayout} style={styles.head}>
        {chips}
        {!!chips && hasLargeText && controls}
        <Text
          variant={moment === undefined ? 'detail' : 'label'}
          tone={moment === undefined ? 'muted' : undefined}
          centered={!!chips}
          style={styles.range}>
          {moment === undefined
            ? words.range(
                formatDateTime(period.start, zone),
                formatDateTime(period.end, zone),
              )
            : formatDateTime(moment, zone)}
        </Text>
        {!!chips && !hasLargeText && controls}
      </Cluster>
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
                  scale={scale}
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
      {!chips && controls && <View style={styles.below}>{controls}</View>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plots: {gap: 20, overflow: 'hidden'},
  head: {rowGap: 0},
  range: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
  below: {marginBottom: -12},
});
