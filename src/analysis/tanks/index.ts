export {analyseTank, type TankOptions, timeDownTo} from './analyse';
export {capacityOf, contentsOf, fullAmountOf, gaugeFor} from './gauge';
export {cleanLevel, type LevelOptions} from './level';
export {
  DEFAULT_QUIET_HOURS,
  geometryOf,
  NO_SETUP,
  parseTankSetup,
  type SetupErrors,
  type TankSetup,
  tankSetupSchema,
} from './setup';
export {type Dimension, type Shape, SHAPE_DIMENSIONS, SHAPES} from './shapes';
export type * from './types';
