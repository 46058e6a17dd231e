import type {Point} from 'analysis/series';
import type {Thinned} from 'analysis/thin';
import {timeTicks} from 'analysis/timeTicks';
import {useId, useMemo} from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  Path,
  Rect,
  Text,
} from 'react-native-svg';
import {strings} from 'strings';
import {usePalette} from 'theme';
import type {Period, Zone} from 'types';
import {placeLabels} from './axisLabels';
import {gapsBetween, overlaps, pathOf, type valueAxis} from './plotGeometry';
import type {ChartMarks} from './types';
import {LABEL, ValueLabels} from './valueLabels';

/** So that a limit that was saved a moment ago shows. */
const SHORTEST_RULE = 24;

const TOP = 16;
const TIME_LABELS = 22;
const TICK_SPACING = 64;

/** The top and bottom of the value axis. */
export const rangeOf = (height: number): [number, number] => [
  TOP,
  height - TIME_LABELS,
];

interface Props {
  lines: {thinned: Thinned; color: string; picked?: Point}[];
  marks: ChartMarks;
  axis: ReturnType<typeof valueAxis>;
  /** The same for all plots of a chart, so that their times line up. */
  axisWidth: number;
  period: Period;
  zone: Zone;
  cursor: number | undefined;
  width: number;
  height: number;
  /** Pixels to one unit of the sizes above. */
  scale: number;
}

/** The lines of one unit, over time. */
export function Plot({
  lines,
  marks,
  axis: {y, ticks},
  axisWidth,
  period,
  zone,
  cursor,
  width,
  height,
  scale,
}: Props) {
  const palette = usePalette();
  const clip = `clip${useId().replace(/\W/g, '')}`;
  const bottom = height - TIME_LABELS;
  const span = width - axisWidth;
  const x = (time: number) =>
    axisWidth + ((time - period.start) / (period.end - period.start)) * span;
  const times = useMemo(
    () => timeTicks(period, zone, Math.max(2, Math.floor(span / TICK_SPACING))),
    [period, zone, span],
  );

  const across = (during = period) => {
    const from = x(Math.max(during.start, period.start));
    return [from, Math.max(from + 2, x(Math.min(during.end, period.end)))];
  };
  const box = (during: Period | undefined, from = TOP, to = bottom) => {
    const [left, right] = across(during);
    return overlaps(during, period)
      ? `M${left} ${from}H${right}V${to}H${left}Z`
      : '';
  };
  const rule = (value: number, during?: Period) => {
    const [left, right] = across(during);
    return overlaps(during, period)
      ? `M${Math.min(left, right - SHORTEST_RULE)} ${y(value)}H${right}`
      : '';
  };
  const {spans = [], bands = [], limits = [], events = []} = marks;
  const inView = events.filter(
    ({time}) => time >= period.start && time < period.end,
  );

  return (
    <Svg
      aria-hidden
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}>
      <Defs>
        <ClipPath id={clip}>
          <Rect x={axisWidth} y={0} width={span} height={bottom} />
        </ClipPath>
      </Defs>
      <Path
        fill={palette.tint.good}
        d={bands
          .map(({low, high, during}) =>
            box(
              during,
              high === null ? TOP : y(high),
              low === null ? bottom : y(low),
            ),
          )
          .join('')}
      />
      <Path
        fill={palette.tint.muted}
        d={gapsBetween(lines[0].thinned.pieces)
          .map(gap => box(gap))
          .join('')}
      />
      {[...new Set(spans.map(({tone}) => tone))].map(tone => (
        <Path
          key={tone}
          fill={palette.tone[tone]}
          opacity={0.22}
          d={spans
            .map(one => (one.tone === tone ? box(one.during) : ''))
            .join('')}
        />
      ))}
      <Path
        stroke={palette.divider}
        d={ticks.map(tick => `M${axisWidth} ${tick.y}H${width}`).join('')}
      />
      <Path
        stroke={palette.outline}
        d={`M${axisWidth} ${bottom}H${width}${times.map(({time}) => `M${x(time)} ${bottom}v4`).join('')}`}
      />
      <Path
        stroke={palette.tone.alarm}
        strokeDasharray="5 4"
        d={limits.map(({value, during}) => rule(value, during)).join('')}
      />
      <Path
        stroke={palette.tone.good}
        strokeDasharray="2 3"
        d={inView.map(({time}) => `M${x(time)} ${TOP}V${bottom}`).join('')}
      />
      <G clipPath={`url(#${clip})`}>
        {lines.map(({thinned, color}, index) => (
          <Path
            key={index}
            d={pathOf(thinned.pieces, x, y)}
            fill="none"
            stroke={color}
            strokeWidth={1.75 / scale}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {lines.map(({thinned, color}, index) => (
          <Path
            key={index}
            d={pathOf(
              thinned.pieces.filter(
                piece => x(piece[piece.length - 1].time) - x(piece[0].time) < 2,
              ),
              x,
              y,
            )}
            fill="none"
            stroke={color}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
        {cursor !== undefined && (
          <Line
            x1={x(cursor)}
            x2={x(cursor)}
            y1={TOP}
            y2={bottom}
            stroke={palette.text}
          />
        )}
        {lines.map(
          ({picked, color}, index) =>
            picked && (
              <Circle
                key={index}
                cx={x(picked.time)}
                cy={y(picked.value)}
                r={5}
                fill={color}
                stroke={palette.card}
                strokeWidth={2}
              />
            ),
        )}
      </G>
      <ValueLabels ticks={ticks} width={axisWidth} />
      {placeLabels(times, x, width).map(placed => (
        <Text
          key={placed.x}
          {...LABEL}
          x={placed.x}
          y={height - 4}
          textAnchor="middle"
          fill={palette.subtle}>
          {placed.label}
        </Text>
      ))}
      {placeLabels(inView, x, width).map(placed => (
        <Text
          key={placed.x}
          {...LABEL}
          x={placed.x}
          y={TOP - 4}
          textAnchor="middle"
          fill={palette.tone.good}>
          {placed.label}
        </Text>
      ))}
      {lines.every(({thinned}) => !thinned.stats) && (
        <Text
          {...LABEL}
          fontSize={14}
          x={axisWidth + span / 2}
          y={(TOP + bottom) / 2}
          textAnchor="middle"
          fill={palette.subtle}>
          {strings.charts.noReadings}
        </Text>
      )}
    </Svg>
  );
}
