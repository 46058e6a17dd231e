import fc from 'fast-check';
import {addressText, isLocalHost} from 'tools/address';
import {parseAddress} from './typedAddress';

test.each([
  [' 10.0.0.7 ', '10.0.0.7'],
  ['10,0,0,7:8080', '10.0.0.7:8080'],
  ['HTTP://Tank.local./api/info', 'tank.local'],
  ['fridge:81', 'fridge:81'],
])('%j is %s', (typed, address) => {
  expect(addressText(parseAddress(typed).value)).toBe(address);
});

test.each([
  ['', 'Enter an address'],
  ['10.0.0', 'Enter an address'],
  ['10.0.0.256', 'Enter an address'],
  ['fe80::1', 'Enter an address'],
  ['tank.local@203.0.113.5', 'Enter an address'],
  ['10.0.0.7:0', 'port'],
  ['10.0.0.7:65536', 'port'],
  ['203.0.113.5', 'not on a local network'],
  ['tank.example', 'not on a local network'],
])('%j is refused with "%s"', (typed, message) => {
  expect(parseAddress(typed).failure).toMatch(message);
});

test('whatever is accepted is local, and reads back the same', () => {
  const part = fc.constantFrom(
    '10',
    '.0',
    '.7',
    ':',
    '80',
    'tank',
    '.local',
    '/',
    '@',
    '.',
    'http://',
  );
  fc.assert(
    fc.property(fc.array(part, {maxLength: 6}), parts => {
      const {ok, value} = parseAddress(parts.join(''));
      if (ok) {
        expect(isLocalHost(value.host)).toBe(true);
        expect(parseAddress(addressText(value)).value).toEqual(value);
      }
    }),
    {seed: 4, numRuns: 2000},
  );
});
