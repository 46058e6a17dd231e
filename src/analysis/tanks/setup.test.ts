import fc from 'fast-check';
import {strings} from 'strings';
import {parseTankSetup} from '.';
import {valueOf} from './testing/figures';

const {problems} = strings.tankFindings;
const upright = (dims: object, more = {}) => ({
  shape: 'verticalCylinder',
  dims: {diameterCm: 110, heightCm: 130, ...dims},
  ...more,
});
const rows = (...pairs: unknown[][]) => ({
  table: pairs.map(([levelCm, litres]) => ({levelCm, litres})),
});

test('a form’s text is read with a decimal comma, and survives storage', () => {
  const setup = valueOf(
    parseTankSetup(
      upright(
        {diameterCm: ' 110,5 ', heightCm: '130.25', widthCm: 'left over'},
        {outletCm: '', sensorToBottomCm: '150', capacityLitres: ''},
      ),
    ),
  );
  expect(setup).toEqual(
    upright({diameterCm: 110.5, heightCm: 130.25}, {sensorToBottomCm: 150}),
  );
  expect(valueOf(parseTankSetup(JSON.parse(JSON.stringify(setup))))).toEqual(
    setup,
  );
});

test.each([
  [
    upright({diameterCm: '0', heightCm: ''}, {outletCm: -1}),
    {
      'dims.diameterCm': problems.notPositive,
      'dims.heightCm': problems.needsNumber,
      outletCm: problems.negative,
    },
  ],
  [upright({heightCm: '1 m'}), {'dims.heightCm': problems.needsNumber}],
  [upright({heightCm: 1e6}), {'dims.heightCm': problems.tooLarge('10,000')}],
  [upright({}, {outletCm: 130}), {outletCm: problems.outletTooHigh('130')}],
  [
    upright({}, {sensorToBottomCm: 100}),
    {sensorToBottomCm: problems.sensorTooLow('130')},
  ],
  [{shape: 'sphere'}, {dims: problems.needsDimensions}],
  [{shape: 'constructor'}, {shape: expect.stringContaining('coneBottom')}],
  [{dims: {diameterCm: 1}}, {shape: expect.stringContaining('coneBottom')}],
  [{capacityLitres: '2,500'}, {capacityLitres: problems.ambiguousNumber}],
  [{capacityLitres: '2.500'}, {capacityLitres: problems.ambiguousNumber}],
  [rows(), {table: problems.tooFewRows}],
  [rows([10, 50], ['x', 60]), {'table.1.levelCm': problems.needsNumber}],
  [rows([10, 50], [10, 60]), {'table.1.levelCm': problems.repeatedLevel}],
  [rows([20, 40], [10, 50]), {'table.0.litres': problems.litresNotRising}],
  [
    {quietHours: {from: '25:00', to: '05:00'}},
    {'quietHours.from': problems.needsClockTime},
  ],
  [
    {quietHours: {from: '01:00', to: '01:30'}},
    {'quietHours.to': problems.quietHoursLength},
  ],
  [[], {'': problems.notASetup}],
])('%j is refused beside the field', (input, failure) => {
  expect(parseTankSetup(input)).toEqual({ok: false, failure});
});

test('any input gives a setup that parses to itself, or an error', () => {
  const any = fc.oneof(fc.jsonValue(), fc.nat(300));
  const input = fc.record(
    {
      shape: fc.constantFrom('sphere', 'table', 'capacity', 'none'),
      dims: fc.record({diameterCm: any}),
      table: fc.array(fc.record({levelCm: any, litres: any})),
      capacityLitres: any,
      outletCm: any,
      quietHours: fc.record({from: any, to: any}),
    },
    {requiredKeys: []},
  );
  fc.assert(
    fc.property(input, given => {
      const parsed = parseTankSetup(given);
      if (parsed.ok) {
        expect(parseTankSetup(parsed.value)).toEqual(parsed);
      } else {
        expect(Object.keys(parsed.failure)).not.toHaveLength(0);
      }
    }),
    {seed: 7, numRuns: 500},
  );
});
