/**
 * Tanks as solids that are one unit high: x runs to the right, y up and z
 * towards the viewer. Every shape is convex, so its slices describe it fully.
 */
import type {Dimension, Shape} from 'analysis/tanks';
import {clamp} from 'analysis/tanks/numbers';

export type Spot = [x: number, y: number, z: number];
export type Dims = Partial<Record<Dimension, number>>;

export interface Measure {
  dimension: Dimension;
  from: Spot;
  to: Spot;
  side: 'top' | 'right' | 'bottom';
}

export interface Body {
  /** The outline of the water's surface at a height. */
  slice(y: number): Spot[];
  /** Heights whose slices together give the whole outline. */
  heights: number[];
  /** How far the tank is turned from facing the viewer, in radians. */
  turn: number;
  /** Edges and welds. */
  seams: Spot[][];
  /** Heights of the ribs that run round it. */
  ribs: number[];
  /** Where its legs meet it. */
  legs: Spot[];
  measures: Measure[];
}

const STEPS = 48;
const angles = Array.from(
  {length: STEPS + 1},
  (_, at) => (2 * Math.PI * at) / STEPS,
);
const HALF_TURN = angles.slice(0, STEPS / 2 + 1);
const ROUND_HEIGHTS = HALF_TURN.map(angle => (1 - Math.cos(angle)) / 2);

/** A very slim or very flat tank is drawn less so, to leave room for its water. */
const across = (size: number, height: number, most = 2.6) =>
  clamp(size / height, 0.4, most);

/** Half the width, at a height, of a circle one unit across. */
const chord = (y: number) => Math.sqrt(Math.max(0, y * (1 - y)));

const ring = (radius: number, y: number) =>
  angles.map((angle): Spot => [
    radius * Math.cos(angle),
    y,
    radius * Math.sin(angle),
  ]);

const upright = (
  dimension: Dimension,
  from: number,
  to: number,
  x = 0,
  z = 0,
): Measure => ({
  dimension,
  from: [x, from, z],
  to: [x, to, z],
  side: 'right',
});

const diameter = (radius: number): Measure => ({
  dimension: 'diameterCm',
  from: [-radius, 1, 0],
  to: [radius, 1, 0],
  side: 'top',
});

const stand = (radius: number, y: number): Spot[] =>
  [-1, 1].flatMap((side): Spot[] => [
    [side * radius * 0.88, y, radius * 0.3],
    [side * radius * 0.6, y, -radius * 0.65],
  ]);

const PLAIN = {turn: 0, seams: [], ribs: [], legs: []};

const lying =
  (endDepth: number) =>
  ({diameterCm = 100, straightLengthCm = 150}: Dims): Body => {
    const half = across(straightLengthCm, diameterCm, 3.2) / 2;
    return {
      ...PLAIN,
      slice: y =>
        HALF_TURN.flatMap((angle): Spot[] => {
          const end = Math.sin(angle) * chord(y) * endDepth;
          const z = Math.cos(angle) * chord(y);
          return [
            [half + end, y, z],
            [-half - end, y, z],
          ];
        }),
      heights: ROUND_HEIGHTS,
      turn: 0.42,
      seams: [-half, half].map(x =>
        angles.map((angle): Spot => [
          x,
          (1 + Math.cos(angle)) / 2,
          Math.sin(angle) / 2,
        ]),
      ),
      legs: [-0.7, 0.7].flatMap(share =>
        [-0.3, 0.3].map((z): Spot => [half * share, 0.15, z]),
      ),
      measures: [
        upright('diameterCm', 0, 1, half),
        {
          dimension: 'straightLengthCm',
          from: [-half, 1, 0],
          to: [half, 1, 0],
          side: 'top',
        },
      ],
    };
  };

const BODIES: Record<Shape, (dims: Dims) => Body> = {
  verticalCylinder({diameterCm = 100, heightCm = 115}) {
    const radius = across(diameterCm, heightCm) / 2;
    return {
      ...PLAIN,
      slice: y => ring(radius, y),
      heights: [0, 1],
      seams: [ring(radius, 1)],
      ribs: [0.25, 0.5, 0.75],
      measures: [diameter(radius), upright('heightCm', 0, 1)],
    };
  },
  horizontalFlat: lying(0),
  horizontalEllipsoidal: lying(0.5),
  horizontalHemispherical: lying(1),
  rectangular({lengthCm = 130, widthCm = 90, heightCm = 100}) {
    const [x, z] = [lengthCm, widthCm].map(size => across(size, heightCm) / 2);
    const slice = (y: number): Spot[] => [
      [-x, y, z],
      [x, y, z],
      [x, y, -z],
      [-x, y, -z],
      [-x, y, z],
    ];
    return {
      ...PLAIN,
      slice,
      heights: [0, 1],
      turn: 0.55,
      seams: [
        slice(1),
        [
          [x, 0, z],
          [x, 1, z],
        ],
      ],
      measures: [
        {
          dimension: 'lengthCm',
          from: [-x, 0, z],
          to: [x, 0, z],
          side: 'bottom',
        },
        {dimension: 'widthCm', from: [x, 0, z], to: [x, 0, -z], side: 'bottom'},
        upright('heightCm', 0, 1, x, -z),
      ],
    };
  },
  coneBottom({diameterCm = 100, cylinderHeightCm = 85, coneHeightCm = 50}) {
    const height = cylinderHeightCm + coneHeightCm;
    const radius = across(diameterCm, height) / 2;
    const cone = coneHeightCm / height;
    return {
      ...PLAIN,
      slice: y => ring(radius * Math.min(1, y / cone), y),
      heights: [0, cone, 1],
      seams: [ring(radius, 1)],
      ribs: [cone],
      legs: stand(radius, cone),
      measures: [
        diameter(radius),
        upright('cylinderHeightCm', cone, 1),
        upright('coneHeightCm', 0, cone),
      ],
    };
  },
  sphere: () => ({
    ...PLAIN,
    slice: y => ring(chord(y), y),
    heights: ROUND_HEIGHTS,
    ribs: [0.5],
    legs: stand(0.5, 0.5),
    measures: [diameter(0.5)],
  }),
};

/** Without its dimensions, a shape gets usual proportions. */
export const bodyOf = (shape: Shape, dims: Dims = {}) => BODIES[shape](dims);
