import {interpolate} from './numbers';

/** Each shape's inside dimensions, in the order that a form asks for them. */
export const SHAPE_DIMENSIONS = {
  verticalCylinder: ['diameterCm', 'heightCm'],
  horizontalFlat: ['diameterCm', 'straightLengthCm'],
  horizontalEllipsoidal: ['diameterCm', 'straightLengthCm'],
  horizontalHemispherical: ['diameterCm', 'straightLengthCm'],
  rectangular: ['lengthCm', 'widthCm', 'heightCm'],
  coneBottom: ['diameterCm', 'cylinderHeightCm', 'coneHeightCm'],
  sphere: ['diameterCm'],
} as const;

export type Shape = keyof typeof SHAPE_DIMENSIONS;
export type Dimension<Of extends Shape = Shape> =
  (typeof SHAPE_DIMENSIONS)[Of][number];
type Solid<Of extends Shape = Shape> = {
  [Each in Of]: {shape: Each; dims: Record<Dimension<Each>, number>};
}[Of];

export const SHAPES = Object.keys(SHAPE_DIMENSIONS) as Shape[];

interface TableRow {
  levelCm: number;
  litres: number;
}

export interface Geometry {
  /** The level of a full tank, above its lowest inside point. */
  heightCm: number;
  /** For a level from 0 to `heightCm`. */
  litresAt(levelCm: number): number;
}

const CM3_PER_LITRE = 1000;

const disc = (diameter: number) => (Math.PI * diameter * diameter) / 4;

const sphereCap = (diameter: number, level: number) =>
  Math.PI * level * level * (diameter / 2 - level / 3);

function circleSegment(diameter: number, level: number): number {
  const angle = 2 * Math.acos(1 - (2 * level) / diameter);
  return (diameter * diameter * (angle - Math.sin(angle))) / 8;
}

const solid = (heightCm: number, cm3: (level: number) => number): Geometry => ({
  heightCm,
  litresAt: level => cm3(level) / CM3_PER_LITRE,
});

/** The two ends together make a sphere, squashed along the axis to `endDepth`. */
const lying =
  (endDepth: number) =>
  ({diameterCm, straightLengthCm}: Solid<'horizontalFlat'>['dims']) =>
    solid(
      diameterCm,
      level =>
        circleSegment(diameterCm, level) * straightLengthCm +
        sphereCap(diameterCm, level) * endDepth,
    );

const GEOMETRIES: {[Of in Shape]: (dims: Solid<Of>['dims']) => Geometry} = {
  verticalCylinder: ({diameterCm, heightCm}) =>
    solid(heightCm, level => disc(diameterCm) * level),
  horizontalFlat: lying(0),
  horizontalEllipsoidal: lying(0.5),
  horizontalHemispherical: lying(1),
  rectangular: ({lengthCm, widthCm, heightCm}) =>
    solid(heightCm, level => lengthCm * widthCm * level),
  coneBottom: ({diameterCm, cylinderHeightCm, coneHeightCm}) =>
    solid(coneHeightCm + cylinderHeightCm, level => {
      const inCone = Math.min(level, coneHeightCm);
      const cone = (disc((diameterCm * inCone) / coneHeightCm) * inCone) / 3;
      return cone + disc(diameterCm) * (level - inCone);
    }),
  sphere: ({diameterCm}) =>
    solid(diameterCm, level => sphereCap(diameterCm, level)),
};

export const solidGeometry = <Of extends Shape>(tank: Solid<Of>): Geometry =>
  GEOMETRIES[tank.shape](tank.dims);

/** Straight lines between the rows, and from an empty tank to the lowest row. */
export function tableGeometry(table: TableRow[]): Geometry {
  const rows = [...table].sort((a, b) => a.levelCm - b.levelCm);
  if (rows[0].levelCm > 0) {
    rows.unshift({levelCm: 0, litres: 0});
  }
  const levels = rows.map(row => row.levelCm);
  const litres = rows.map(row => row.litres);
  return {
    heightCm: levels[levels.length - 1],
    litresAt: level => interpolate(levels, litres, level),
  };
}

const HALVINGS = 50;

/** The level at which the tank holds `litres`. */
export function levelHolding(geometry: Geometry, litres: number): number {
  let low = 0;
  let high = geometry.heightCm;
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (low + high) / 2;
    if (geometry.litresAt(middle) < litres) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return low;
}
