import {holdEnd, indexFrom, type Point, type Series} from 'analysis/series';
import type {Thinned} from 'analysis/thin';
import {scaleLinear} from 'd3-scale';
import {formatNumber} from 'tools/format';
import type {Period} from 'types';
import type {Display} from 'analysis/display';
import type {ChartMarks} from './types';

export const overlaps = (one: Period | undefined, other: Period) =>
  !one || (one.start < other.end && one.end > other.start);

const VALUE_TICKS = 4;
const HEADROOM = 0.06;

/** The value axis: from a series' value to a height, with round ticks in the shown unit. */
export function valueAxis(
  lines: Thinned[],
  {limits = [], bands = [], extent = []}: ChartMarks,
  period: Period,
  display: Display,
  [top, bottom]: [number, number],
) {
  const inView = ({during}: {during?: Period}) => overlaps(during, period);
  const values = [
    ...lines.flatMap(({stats}) =>
      stats ? [stats.min.value, stats.max.value] : [],
    ),
    ...limits.filter(inView).map(({value}) => value),
    ...bands
      .filter(inView)
      .flatMap(({low, high}) => [low ?? [], high ?? []].flat()),
  ].map(display.toShown);
  const room = (Math.max(...values) - Math.min(...values)) * HEADROOM || 1;
  const ends = [
    ...values.flatMap(value => [value - room, value + room]),
    ...extent.map(display.toShown),
  ];
  const scale = scaleLinear()
    .domain(ends.length ? [Math.min(...ends), Math.max(...ends)] : [0, 1])
    .range([bottom, top]);
  const [, fraction = ''] = scale.tickFormat(VALUE_TICKS)(0).split('.');
  return {
    y: (value: number) => scale(display.toShown(value)),
    ticks: ends.length
      ? scale.ticks(VALUE_TICKS).map(tick => ({
          y: scale(tick),
          label: formatNumber(tick, fraction.length),
        }))
      : [],
  };
}

/** SVG path data. A lone reading becomes a stroke of no length, which a round cap draws as a dot. */
export function pathOf(
  pieces: Point[][],
  x: (time: number) => number,
  y: (value: number) => number,
): string {
  const round = (pixels: number) => Math.round(pixels * 10) / 10;
  return pieces
    .map(
      piece =>
        `M${piece.map(({time, value}) => `${round(x(time))} ${round(y(value))}`).join('L')}h.01`,
    )
    .join('');
}

/** The stretches between pieces of line. */
export const gapsBetween = (pieces: Point[][]): Period[] =>
  pieces.slice(1).map((piece, index) => ({
    start: pieces[index][pieces[index].length - 1].time,
    end: piece[0].time,
  }));

/** A reading at the cursor. */
export type Picked = Point & {index: number};

/** The reading nearest to a moment; none inside a gap, unless one lies within `reach`. */
export function readingNear(
  series: Series,
  time: number,
  reach: number,
): Picked | undefined {
  const {times, values} = series;
  const next = indexFrom(times, time);
  const index =
    next > 0 && !(times[next] - time < time - times[next - 1])
      ? next - 1
      : next;
  const held = next > 0 && holdEnd(series, next - 1) > time;
  return held || Math.abs(times[index] - time) <= reach
    ? {time: times[index], value: values[index], index}
    : undefined;
}
