import fc from 'fast-check';
import {addressText, isLocalHost} from 'tools/address';
import {MAX_ADDRESS_LENGTH, parseAddress} from './typedAddress';

test.each([
  [' 10.0.0.7 ', '10.0.0.7'],
  ['10,0,0,7:8080', '10.0.0.7:8080'],
  ['HTTP://Tank.local./api/info', 'tank.local'],
  ['010.000.000.007', '10.0.0.7'],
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

test(`text of more than ${MAX_ADDRESS_LENGTH} characters is refused`, () => {
  const link = length => 'http://10.0.0.7/'.padEnd(length, 'x');
  expect(parseAddress(link(MAX_ADDRESS_LENGTH)).ok).toBe(true);
  expect(parseAddress(link(MAX_ADDRESS_LENGTH + 1)).ok).toBe(false);
});

test('a damaged address gets a message, or means the same host to a URL', () => {
  const whole = fc.constantFrom('10.0.0.7:8080', 'http://tank.local/', 'tank');
  const insert = fc.oneof(
    fc.string({unit: 'binary', maxLength: 3}),
    fc.constantFrom('0', '0x', '@', '\\', '#', '?', '.', ',', ':', '%2e', '-'),
  );
  fc.assert(
    fc.property(
      whole,
      fc.nat(18),
      fc.nat(3),
      insert,
      (text, at, cut, extra) => {
        const {ok, value, failure} = parseAddress(
          text.slice(0, at) + extra + text.slice(at + cut),
        );
        if (ok) {
          const url = new URL(`http://${addressText(value)}`);
          expect([url.hostname, Number(url.port || 80)]).toEqual([
            value.host,
            value.port,
          ]);
          expect(isLocalHost(url.hostname)).toBe(true);
        } else {
          expect(failure).toMatch(/address|port|local/);
        }
      },
    ),
    {seed: 5, numRuns: 2000},
  );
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
