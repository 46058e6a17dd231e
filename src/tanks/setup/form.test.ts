import {SHAPE_DIMENSIONS, SHAPES} from 'analysis/tanks';
import fc from 'fast-check';
import {formOf, readForm} from './form';

const filled = (text, rest = {}, unit = 'cm') => {
  const form = formOf(undefined, unit);
  return readForm(
    {...form, measures: 'depth', ...rest, text: {...form.text, ...text}},
    unit,
  );
};
const UPRIGHT = {'dims.diameterCm': '110,5', 'dims.heightCm': '130'};

test('any saved tank reads back from its form unchanged', () => {
  const cm = fc.integer({min: 1000, max: 900_000}).map(number => number / 1000);
  fc.assert(
    fc.property(
      fc.constantFrom(...SHAPES),
      fc.tuple(cm, cm, cm),
      (shape, sizes) => {
        const dims = Object.fromEntries(
          SHAPE_DIMENSIONS[shape].map((key, at) => [key, sizes[at]]),
        );
        const settings = {
          setup: {
            shape,
            dims,
            outletCm: 0.5,
            sensorToBottomCm: 2000,
            quietHours: {from: '23:30', to: '04:00'},
          },
          levels: {unit: '%' as const, low: 12.5, high: 95},
        };
        expect(readForm(formOf(settings, 'cm'), 'cm').value).toEqual(settings);
      },
    ),
    {seed: 1},
  );
});

test.each([
  [{'dims.heightCm': '0'}, {}, 'dims.heightCm'],
  [{'dims.heightCm': '1,300'}, {}, 'dims.heightCm'],
  [{outletCm: '140'}, {}, 'outletCm'],
  [{}, {measures: undefined}, 'measures'],
  [{}, {measures: 'distance'}, 'sensorToBottomCm'],
  [{'low.%': '100'}, {}, 'low.%'],
  [{'low.%': 'half'}, {}, 'low.%'],
  [{'high.%': '15'}, {}, 'high.%'],
  [{'quietHours.to': '5'}, {}, 'quietHours.to'],
])('%j %j is refused at %s', (text, rest, field) => {
  expect(Object.keys(filled({...UPRIGHT, ...text}, rest).failure)).toEqual([
    field,
  ]);
});

test('a table passes over empty rows, and marks a wrong one where it stands', () => {
  const table = rows => ({
    shape: 'table',
    table: rows.map(([levelCm, litres]) => ({levelCm, litres})),
  });
  expect(
    filled(
      {},
      table([
        ['', ''],
        ['50', '400'],
        ['100', '900'],
      ]),
    ).value.setup.table,
  ).toHaveLength(2);
  expect(
    Object.keys(
      filled(
        {},
        table([
          ['', ''],
          ['50', '400'],
          ['100', '300'],
        ]),
      ).failure,
    ),
  ).toEqual(['table.2.litres']);
});

test('litres with no size have their levels in litres, and no 20 from percent', () => {
  expect(
    filled({'high.L': '1800'}, {shape: 'capacity'}, 'L').value.levels,
  ).toEqual({unit: 'L', low: null, high: 1800});
});
