import type {Dimension, Shape} from 'analysis/tanks';
import {useDisplay} from 'hooks';
import {memo, useMemo} from 'react';
import Svg, {G, Path, Text} from 'react-native-svg';
import {strings} from 'strings';
import {usePalette} from 'theme';
import {bodyOf, type Dims, type Measure} from './bodies';
import {Canvas, useLabels, useWidth} from './canvas';
import {Vessel} from './vessel';
import {lineThrough, viewOf, type Pixel, type TankView} from './view';

const names = strings.tankFindings;
const SAMPLE_LEVEL = 0.58;
const HEIGHT = 220;
const GAP = 14;

/** A shape alone, as small as `height`. */
export const ShapeSketch = memo(
  ({shape, height}: {shape: Shape; height: number}) => {
    const width = height * 1.35;
    const inset = height / 9;
    const frame = {
      left: inset,
      right: width - inset,
      top: inset,
      bottom: height - inset,
    };
    return (
      <Svg aria-hidden width={width} height={height}>
        <Vessel view={viewOf(bodyOf(shape), frame)} level={SAMPLE_LEVEL} />
      </Svg>
    );
  },
);

/** Where a measurement's line ends, clear of the tank, and where its words go. */
function layOut(
  {from, to, side}: Measure,
  {place, box}: TankView,
  grown: number,
) {
  const ends = [from, to].map(place);
  const lift = Math.min(ends[0][1], ends[1][1]) - box.top + GAP;
  const [start, end] = ends.map(([x, y]): Pixel =>
    side === 'right'
      ? [box.right + GAP, y]
      : [x, y + (side === 'top' ? -lift : GAP)],
  );
  const [x, y] = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  const label: Record<typeof side, Pixel> = {
    right: [x + 8, y - 3],
    top: [x, y - 25 * grown],
    bottom: [x + (end[1] < start[1] ? 12 : -6), y + 21 * grown],
  };
  const tick = side === 'right' ? 'm-4 0h8' : 'm0 -4v8';
  return {
    path:
      lineThrough([start, end]) +
      [start, end].map(pixel => lineThrough([pixel]) + tick).join(''),
    label: label[side],
  };
}

interface Props {
  shape: Shape;
  /** Those typed so far. The drawing takes their proportions once `complete`. */
  dims: Dims;
  complete: boolean;
  /** The measurement being typed. */
  focused: Dimension | undefined;
}

/** A shape with each of its measurements labelled. */
export function MeasuredPicture({shape, dims, complete, focused}: Props) {
  const palette = usePalette();
  const size = useWidth();
  const {grown, small, strong} = useLabels();
  const height = HEIGHT * Math.max(1, (1 + grown) / 2);
  const length = useDisplay('cm');
  const proportions = complete ? dims : undefined;
  const {body, view} = useMemo(() => {
    const solid = bodyOf(shape, proportions);
    const has = (side: Measure['side']) =>
      solid.measures.some(measure => measure.side === side);
    const isCone = shape === 'coneBottom';
    return {
      body: solid,
      view: viewOf(solid, {
        left: 18,
        right:
          size.width - (has('right') ? GAP + (isCone ? 94 : 68) * grown : 12),
        top: has('top') ? GAP + 40 * grown : 14,
        bottom: height - (has('bottom') ? GAP + 40 * grown : 14),
      }),
    };
  }, [shape, proportions, size.width, grown, height]);
  return (
    <Canvas
      {...size}
      height={height}
      label={strings.tanks.setup.drawing(names.shapes[shape])}>
      <Vessel view={view} level={SAMPLE_LEVEL} />
      {body.measures.map(measure => {
        const {dimension, side} = measure;
        const {
          path,
          label: [x, y],
        } = layOut(measure, view, grown);
        const isFocused = dimension === focused;
        const colour = isFocused ? palette.primary : palette.subtle;
        const textAnchor = side === 'right' ? 'start' : 'middle';
        const cm = dims[dimension];
        return (
          <G key={dimension}>
            <Path
              d={path}
              fill="none"
              stroke={colour}
              strokeWidth={isFocused ? 2.25 : 1}
            />
            <Text {...small} x={x} y={y} textAnchor={textAnchor} fill={colour}>
              {names.dimensions[dimension]}
            </Text>
            <Text
              {...strong}
              x={x}
              y={y + 16 * grown}
              textAnchor={textAnchor}
              fill={isFocused ? colour : palette.text}>
              {cm === undefined ? '?' : length.exact(cm)}
            </Text>
          </G>
        );
      })}
    </Canvas>
  );
}
