import {SHAPE_DIMENSIONS, SHAPES} from 'analysis/tanks';
import fc from 'fast-check';
import {DEFAULT_SETTINGS} from '../state';
import {formOf} from './form';
import {readForm} from './readForm';

const METRIC = {temperatureUnit: '°C', volumeUnit: 'L', lengthUnit: 'cm'};
const US = {temperatureUnit: '°F', volumeUnit: 'US gal', lengthUnit: 'in'};

function filled(
  typed,
  {unit = 'cm', units = METRIC, saved = DEFAULT_SETTINGS} = {},
) {
  const context = {saved, units, measuredUnit: unit, plainUnit: unit};
  return readForm({...formOf(context), ...typed}, context);
}
const UPRIGHT = {
  shape: 'verticalCylinder',
  dims: {diameterCm: '110,5', heightCm: '130'},
  measures: 'depth',
};

test.each([METRIC, US])(
  'any saved tank reads back from its form unchanged, in %j',
  units => {
    const cm = fc
      .integer({min: 1000, max: 900_000})
      .map(number => number / 1000);
    fc.assert(
      fc.property(
        fc.constantFrom(...SHAPES),
        fc.tuple(cm, cm, cm),
        (shape, sizes) => {
          const dims = Object.fromEntries(
            SHAPE_DIMENSIONS[shape].map((key, at) => [key, sizes[at]]),
          );
          const saved = {
            setup: {
              shape,
              dims,
              count: 3,
              outletCm: 0.5,
              sensorToBottomCm: 2000,
              quietHours: {from: '23:30', to: '04:00'},
            },
            levels: {unit: '%' as const, low: 12.5, high: 95},
            leadDays: 2,
          };
          expect(filled({}, {saved, units}).settings).toEqual(saved);
        },
      ),
      {seed: 1},
    );
  },
);

test('a label in gallons, feet and inches is stored metric', () => {
  const {settings, capacity} = filled(
    {
      capacityLitres: '500',
      heightCm: `5'3"`,
      count: '2',
      measures: 'depth',
      truckLitres: '750',
    },
    {units: US},
  );
  expect(settings).toEqual({
    setup: {
      shape: 'capacity',
      capacityLitres: 1892.705892,
      heightCm: 160.02,
      count: 2,
    },
    levels: {unit: '%', low: 20, high: null},
    truckLitres: 2839.058838,
  });
  expect(capacity).toBeCloseTo(3785.41);
});

test.each([
  [{dims: {diameterCm: '110', heightCm: '0'}}, 'dims.heightCm'],
  [{dims: {diameterCm: '110', heightCm: '1,300'}}, 'dims.heightCm'],
  [{shape: 'capacity', capacityLitres: '1000'}, 'heightCm'],
  [{count: '1.5'}, 'count'],
  [{outletCm: '140'}, 'outletCm'],
  [{measures: null}, 'measures'],
  [{measures: 'distance'}, 'sensorToBottomCm'],
  [{percent: {low: '100', high: ''}}, 'percent.low'],
  [{percent: {low: 'half', high: ''}}, 'percent.low'],
  [{percent: {low: '20', high: '15'}}, 'percent.high'],
  [{volume: {low: '1300', high: ''}}, 'volume.low'],
  [{truckLitres: '1000', outletCm: '40'}, 'truckLitres'],
  [{leadDays: '-1'}, 'leadDays'],
  [{quietHours: {from: '01:00', to: '5'}}, 'quietHours.to'],
])('%j is refused at %s', (typed, field) => {
  const {errors, settings} = filled({...UPRIGHT, ...typed});
  expect([Object.keys(errors), settings]).toEqual([[field], undefined]);
});

test("problems are told in the person's units", () => {
  const errorsOf = (heightCm, outletCm = '') =>
    filled(
      {...UPRIGHT, dims: {diameterCm: '48', heightCm}, outletCm},
      {units: US},
    ).errors;
  expect(errorsOf(`5'3"`, `6'`)).toEqual({
    outletCm: `Must be below the full level of 5'3"`,
  });
  expect(errorsOf('5000')).toEqual({
    'dims.heightCm': `Must be 328'1.01" or less`,
  });
});

test('a table passes over empty rows, and marks a wrong one where it stands', () => {
  const table = last =>
    filled({
      shape: 'table',
      measures: 'depth',
      table: [
        ['', ''],
        ['50', '400'],
        ['100', last],
      ].map(([levelCm, litres]) => ({levelCm, litres})),
    });
  expect(table('900').settings.setup.table).toHaveLength(2);
  expect(Object.keys(table('300').errors)).toEqual(['table.2.litres']);
});

test('litres with no size have their levels in litres, and no 20 from percent', () => {
  expect(
    filled({volume: {low: '', high: '1800'}}, {unit: 'L'}).settings.levels,
  ).toEqual({
    unit: 'L',
    low: null,
    high: 1800,
  });
});

test.each([
  [500, {unit: 'L', low: 500, high: null}],
  [null, {unit: '%', low: 20, high: null}],
])(
  'entering the size of a tank whose low level is %s L gives %j',
  (low, levels) => {
    const saved = {
      setup: {shape: 'none'},
      levels: {unit: 'L', low, high: null},
    };
    expect(
      filled({capacityLitres: '2000'}, {unit: 'L', saved}).settings.levels,
    ).toEqual(levels);
  },
);
