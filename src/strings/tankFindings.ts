/** Words about a tank that the screens and the command line share. */
export const tankFindings = {
  shapes: {
    verticalCylinder: 'Upright cylinder',
    horizontalFlat: 'Lying cylinder, flat ends',
    horizontalEllipsoidal: 'Lying cylinder, dished ends',
    horizontalHemispherical: 'Lying cylinder, round ends',
    rectangular: 'Box',
    coneBottom: 'Cone bottom',
    sphere: 'Sphere',
    table: 'Level-to-litres table',
    capacity: 'Capacity only',
    none: 'Not set up',
  },
  dimensions: {
    diameterCm: 'Diameter',
    heightCm: 'Height',
    straightLengthCm: 'Straight length',
    lengthCm: 'Length',
    widthCm: 'Width',
    cylinderHeightCm: 'Cylinder height',
    coneHeightCm: 'Cone height',
  },
  /** Why a figure is missing. */
  missing: {
    needsShape: 'Give the tank’s shape and size to turn a level into litres',
    notALevel: 'This reading is not a level, a percentage or a volume',
    whichGallon: 'Say whether these are US or imperial gallons',
    noReadings: 'No readings',
    outOfRange: 'The reading lies outside the tank. Check the sensor and setup',
    tooOld: 'The last reading is too old',
    tooShort: 'Too little data so far',
    unsteady: 'Sensor unsteady',
    notDrawing: 'The tank was filling or empty nearly all the time',
    withinNoise: 'Use is too small to tell from sensor noise',
    tooFewNights: 'Needs three nights with readings in the quiet hours',
  },
  /** What one night's quiet hours showed. */
  nights: {
    falling: 'Steady fall',
    level: 'No clear fall',
    uneven: 'Uneven, as when water is drawn',
    notDrawing: 'Filling, full or empty',
    unsteady: 'Sensor unsteady',
    uncovered: 'Too few readings',
  },
  /** Why a setup is refused. */
  problems: {
    notASetup: 'Give the tank as an object with a shape and its dims',
    unknownShape: (shapes: string) => `Choose one of ${shapes}`,
    needsDimensions: 'Give the inside dimensions',
    needsNumber: 'Enter a number',
    ambiguousNumber: 'Leave out the thousands mark, or use fewer decimals',
    notPositive: 'Must be more than 0',
    notWhole: 'Enter a whole number',
    negative: 'Cannot be less than 0',
    tooLarge: (most: string) => `Must be ${most} or less`,
    outletTooHigh: (height: string) =>
      `Must be below the full level of ${height} cm`,
    sensorTooLow: (height: string) =>
      `The sensor would be under water: the full level is ${height} cm`,
    tooFewRows: 'Give at least two rows',
    tooManyRows: (most: number) => `Give at most ${most} rows`,
    repeatedLevel: 'Another row has this level',
    litresNotRising: 'Must be more than at the level below',
    needsClockTime: 'Enter a time such as 01:00',
    quietHoursLength: 'Quiet hours must last from 2 to 12 hours',
  },
};
