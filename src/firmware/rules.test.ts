import fc from 'fast-check';
import {batteryBlock, compareVersions, offerFor} from './rules';

const release = (version, other = {}) => ({
  family: 'logger',
  model: 'L200',
  version,
  ...other,
});
const offer = (firmwareVersion, releases = [release('1.3.0')]) =>
  offerFor({family: 'logger', model: 'L200', firmwareVersion}, releases);

test.each([
  ['1.3.0-rc.1', 'update'],
  ['v1.2.0', 'update'],
  ['1.02', 'update'],
  ['v1.3', 'upToDate'],
  ['1.3.0+build.7', 'upToDate'],
  ['1.10.0', 'upToDate'],
  ['', 'unknownVersion'],
  ['build 7', 'unknownVersion'],
  ['1.2.0.4', 'unknownVersion'],
])('with 1.3.0 in the catalog, a device on %j is: %s', (version, kind) => {
  expect(offer(version).kind).toBe(kind);
});

test('the latest is the highest version for that family and model', () => {
  const others = [
    release('9.0.0', {model: 'L300'}),
    release('9.0.0', {family: 'tank'}),
    release('next'),
  ];
  const releases = [
    release('1.9.0'),
    ...others,
    release('1.10.0'),
    release('1.2.0'),
  ];
  expect(offer('1.2.0', releases).latest.version).toBe('1.10.0');
  expect(offer('1.2.0', others)).toEqual({kind: 'notListed'});
});

test('versions compare part by part, as numbers', () => {
  const parts = fc.array(fc.nat(12), {minLength: 3, maxLength: 3});
  const rank = ([major, minor, patch]) => major * 1e4 + minor * 100 + patch;
  fc.assert(
    fc.property(parts, parts, (one, other) => {
      expect(compareVersions(`v${one.join('.')}`, other.join('.'))).toBe(
        Math.sign(rank(one) - rank(other)),
      );
    }),
    {seed: 8},
  );
});

test.each([
  ['battery', 30, undefined],
  ['battery', 29.9, 'batteryLow'],
  ['battery', null, 'batteryUnknown'],
  ['mains', 5, undefined],
  [null, 5, 'batteryLow'],
  [null, null, undefined],
])('power %s at %s%% blocks an update: %s', (power, batteryPct, block) => {
  expect(batteryBlock({power, batteryPct})).toBe(block);
});
