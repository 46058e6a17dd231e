import fc from 'fast-check';
import volumes from './fixtures/volumes.json';
import {
  capacityOf,
  contentsOf,
  geometryOf,
  NO_SETUP,
  SHAPE_DIMENSIONS,
  SHAPES,
  tankSetupSchema,
} from '.';
import {valueOf} from './testing/figures';

const read = (setup: unknown, value: number, unit = 'cm') =>
  contentsOf(tankSetupSchema.parse(setup), {value, unit});
const box = {
  shape: 'rectangular',
  dims: {lengthCm: 100, widthCm: 100, heightCm: 200},
};

test.each(volumes.cases)('$shape $dims at $levelCm cm', given => {
  const {litres, percent} = valueOf(read(given, given.levelCm));
  expect(Math.abs(litres! - given.litres)).toBeLessThan(
    volumes.toleranceLitres,
  );
  expect(percent).toBeCloseTo(given.percentOfVolume, 3);
});

test('percent is of the volume, not of the height', () => {
  const dims = {diameterCm: 120, straightLengthCm: 250};
  const contents = valueOf(read({shape: 'horizontalFlat', dims}, 30));
  expect(contents.litres).toBeCloseTo(552.8, 1);
  expect(contents.percent).toBeCloseTo(19.6, 1);
});

test.each([
  [50, 'cm', {}],
  [500, 'mm', {}],
  [0.5, 'm', {}],
  [170, 'cm', {sensorToBottomCm: 220}],
  [1.7, 'm', {sensorToBottomCm: 220}],
  [25, '%', {sensorToBottomCm: 220}],
  [500, 'L', {}],
  [0.5, 'm³', {}],
])('%d %s with %j is a quarter full', (value, unit, more) => {
  expect(valueOf(read({...box, outletCm: 10, ...more}, value, unit))).toEqual({
    amount: expect.closeTo(500),
    usable: expect.closeTo(400),
    litres: expect.closeTo(500),
    percent: expect.closeTo(25),
    levelCm: expect.closeTo(50),
    roomLitres: expect.closeTo(1500),
  });
});

test('up to 5% beyond full or empty counts as full or empty', () => {
  expect(valueOf(read(box, 210)).percent).toBe(100);
  expect(valueOf(read(box, -10)).percent).toBe(0);
  expect(read(box, 210.1)).toEqual({ok: false, failure: 'outOfRange'});
  expect(read(box, -10.1)).toEqual({ok: false, failure: 'outOfRange'});
  expect(read(box, NaN)).toEqual({ok: false, failure: 'noReadings'});
});

test('percent and litres need no setup, and a capacity joins them', () => {
  expect(valueOf(read({}, 40, '%'))).toMatchObject({percent: 40, litres: null});
  expect(valueOf(read({}, 40, 'L'))).toMatchObject({percent: null, litres: 40});
  expect(valueOf(read({capacityLitres: 2500}, 40, '%'))).toMatchObject({
    litres: 1000,
    roomLitres: 1500,
    levelCm: null,
  });
  expect(read({capacityLitres: 2500}, 40)).toMatchObject({
    failure: 'needsShape',
  });
  expect(read(box, 40, '°C')).toMatchObject({failure: 'notALevel'});
  expect(capacityOf(NO_SETUP)).toBeNull();
});

test('a table is read between its rows, in any order, from empty', () => {
  const table = [
    {levelCm: 100, litres: 1000},
    {levelCm: 20, litres: 100},
  ];
  const litres = [0, 10, 60, 100].map(cm => valueOf(read({table}, cm)).litres);
  expect(litres).toEqual([0, 50, 550, 1000]);
});

test('in any shape, litres rise with the level and lead back to it', () => {
  const share = fc.double({min: 0, max: 1, noNaN: true});
  const sizes = fc.array(fc.integer({min: 1, max: 2000}), {minLength: 3});
  fc.assert(
    fc.property(fc.constantFrom(...SHAPES), sizes, share, (shape, cm, part) => {
      const dims = Object.fromEntries(
        SHAPE_DIMENSIONS[shape].map((key, at) => [key, cm[at]]),
      );
      const setup = tankSetupSchema.parse({shape, dims});
      const {heightCm} = geometryOf(setup)!;
      const here = valueOf(read(setup, heightCm * part));
      const above = valueOf(read(setup, heightCm * (part + 0.01)));
      expect(here.litres).toBeGreaterThanOrEqual(0);
      expect(above.percent).toBeGreaterThanOrEqual(here.percent! - 1e-9);
      expect(here.litres! + here.roomLitres!).toBeCloseTo(capacityOf(setup)!);
      expect(valueOf(read(setup, here.litres!, 'L')).levelCm).toBeCloseTo(
        heightCm * part,
      );
    }),
    {seed: 7},
  );
});
