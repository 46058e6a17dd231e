import {PRESET_IDS, PRESETS, profileSchema} from 'analysis/coldChain';
import fc from 'fast-check';
import {displayOf} from 'analysis/display';
import {formOf, newRule, rulesInput} from './rulesForm';

const celsius = displayOf('°C', '°C');
const fahrenheit = displayOf('°C', '°F');
const fridge = formOf(PRESETS['vaccine-fridge'], celsius);
const [cold, warm] = fridge.rules;
function read(form, display = celsius) {
  const {success, data, error} = rulesInput(display).safeParse(form);
  const errors = error?.issues.map(({path, message}) => [
    path.join('.'),
    message,
  ]);
  return {ok: success, value: data, errors: Object.fromEntries(errors ?? [])};
}

test.each(PRESET_IDS)(
  '%s reads back the same in the units that it is written in',
  id => {
    // 36 °F has no short form in °C.
    for (const display of id === 'vaccine-fridge-f'
      ? [fahrenheit]
      : [celsius, fahrenheit]) {
      expect(read(formOf(PRESETS[id], display), display).value).toEqual({
        ...PRESETS[id],
        id: 'custom',
      });
    }
  },
);

test('a new alarm takes the side that has none', () =>
  expect(newRule({...fridge, rules: [cold]})).toEqual(warm));

test.each([
  [{rules: [warm]}, {'range.low': expect.stringContaining('Too cold')}],
  [{range: {low: '', high: ''}}, {'range.high': 'Enter at least one end'}],
  [{range: {low: '8', high: '2'}}, {'range.low': 'Must be below the highest'}],
  [
    {rules: [cold, {...warm, limit: '-8'}]},
    {'rules.1.limit': 'The whole range would be an alarm'},
  ],
  [
    {rules: [{...cold, limit: '', followsRange: false}, warm]},
    {'rules.0.limit': expect.stringContaining('Enter a number')},
  ],
  [
    {rules: [{...cold, limit: '-300', delay: '-1'}, warm]},
    {'rules.0.limit': expect.any(String), 'rules.0.delay': expect.any(String)},
  ],
])('%j is refused', (change, errors) =>
  expect(read({...fridge, ...change}).errors).toMatchObject(errors),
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
    followsRange: fc.boolean(),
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
