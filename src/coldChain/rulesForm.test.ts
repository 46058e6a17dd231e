import {PRESET_IDS, PRESETS, profileSchema} from 'analysis/coldChain';
import fc from 'fast-check';
import {displayOf} from 'analysis/display';
import {formOf, readForm, withNewRule, withRange} from './rulesForm';

const celsius = displayOf('°C', '°C');
const fahrenheit = displayOf('°C', '°F');
const fridge = formOf(PRESETS['vaccine-fridge'], celsius);
const [cold, warm] = fridge.rules;
const read = (form, display = celsius): any => readForm(form, display);

test.each(PRESET_IDS)('%s reads back the same in both units', id => {
  for (const display of [celsius, fahrenheit]) {
    expect(read(formOf(PRESETS[id], display), display).value).toEqual({
      ...PRESETS[id],
      id: 'custom',
    });
  }
});

test('the alarms move with the range, unless they were set apart from it', () => {
  const form = {...fridge, rules: [{...cold, limit: '0'}, warm]};
  const moved = withRange(withRange(form, 'low', '3'), 'high', '6,5');
  expect(read(moved).value).toMatchObject({
    minC: 3,
    maxC: 6.5,
    rules: [{limit: 0}, {limit: 6.5}],
  });
});

test('a new alarm takes the side that has none', () =>
  expect(withNewRule({...fridge, rules: [cold]})).toEqual(fridge));

test.each([
  [{rules: [warm]}, {range: {low: expect.stringContaining('Too cold')}}],
  [{range: {low: '', high: ''}}, {range: {high: 'Enter at least one end'}}],
  [{range: {low: '8', high: '2'}}, {range: {low: 'Must be below the highest'}}],
  [
    {rules: [cold, {...warm, limit: '-8'}]},
    {rules: [{}, {limit: 'The whole range would be an alarm'}]},
  ],
  [
    {rules: [{...cold, limit: '-300', delay: '-1'}, warm]},
    {rules: [{limit: expect.any(String), delay: expect.any(String)}, {}]},
  ],
])('%j is refused', (change, errors) =>
  expect(read({...fridge, ...change}).failure).toMatchObject(errors),
);

test('whatever is accepted can be stored and opened again', () => {
  const text = fc.oneof(
    fc.constantFrom('', ' ', '1e9', '9999999', 'x', '2', '8'),
    fc.integer({min: -40, max: 40}).map(String),
  );
  const rule = fc.record({
    side: fc.constantFrom('low', 'high'),
    mode: fc.constantFrom('single', 'cumulative'),
    limitItselfIsOut: fc.boolean(),
    limit: text,
    delay: text,
  });
  const forms = fc.record({
    range: fc.record({low: text, high: text}),
    rules: fc.array(rule, {maxLength: 2}),
  });
  const accepted = fc
    .sample(forms, {seed: 6, numRuns: 2000})
    .map(form => read(form, fahrenheit))
    .filter(({ok}) => ok);
  expect(accepted.length).toBeGreaterThan(10);
  accepted.forEach(({value}) =>
    expect(profileSchema.parse(value)).toEqual(value),
  );
});
