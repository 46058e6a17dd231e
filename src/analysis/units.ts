import type {Kind} from 'types';

interface Scale {
  base: string;
  kind: Kind;
  /** value in `base` = (value - zero) / per */
  per: number;
  zero?: number;
}

const SCALES = new Map<string, Scale>([
  ['°C', {base: '°C', kind: 'temperature', per: 1}],
  ['°F', {base: '°C', kind: 'temperature', per: 1.8, zero: 32}],
  ['K', {base: '°C', kind: 'temperature', per: 1, zero: 273.15}],
  ['%RH', {base: '%RH', kind: 'humidity', per: 1}],
  ['cm', {base: 'cm', kind: 'level', per: 1}],
  ['mm', {base: 'cm', kind: 'level', per: 10}],
  ['m', {base: 'cm', kind: 'level', per: 0.01}],
  ['in', {base: 'cm', kind: 'level', per: 1 / 2.54}],
  ['ft', {base: 'cm', kind: 'level', per: 1 / 30.48}],
  ['L', {base: 'L', kind: 'level', per: 1}],
  ['m³', {base: 'L', kind: 'level', per: 0.001}],
  ['kL', {base: 'L', kind: 'level', per: 0.001}],
  ['US gal', {base: 'L', kind: 'level', per: 1 / 3.785411784}],
  ['imp gal', {base: 'L', kind: 'level', per: 1 / 4.54609}],
]);

/** What a plain `gal` may mean. They differ by a fifth, so it converts to nothing until someone says which. */
export const GALLONS = ['US gal', 'imp gal'] as const;
export type Gallon = (typeof GALLONS)[number];

/** A plain `gal` as the gallon that the person said it is. */
export const withGallon = <Unit extends string | null>(
  unit: Unit,
  gallon?: Gallon,
): Unit | Gallon => (unit === 'gal' && gallon ? gallon : unit);

/** What a unit measures, where the unit alone tells. */
export const kindOfUnit = (unit: string): Kind =>
  SCALES.get(unit)?.kind ?? 'other';

/** Rounding here keeps 46.4 °F exactly on a limit of 8 °C. */
const tidy = (value: number) => Math.round(value * 1e9) / 1e9;

/** A function from one unit to another, if both measure the same thing. */
export function converter(
  from: string,
  to: string,
): ((value: number) => number) | undefined {
  if (from === to) {
    return value => value;
  }
  const source = SCALES.get(from);
  const target = SCALES.get(to);
  if (!source || source.base !== target?.base) {
    return undefined;
  }
  const factor = target.per / source.per;
  const sourceZero = source.zero ?? 0;
  const targetZero = target.zero ?? 0;
  return value => tidy((value - sourceZero) * factor + targetZero);
}

/** Other ways to write a unit, in lower case and without spaces or dots. */
const SPELLINGS: [string, RegExp][] = [
  [
    '°C',
    /^(?:(?:â?[°\u030a*'?\ufffd]|o|deg(?:rees?)?_?|grad)?c(?:elsius|entigrade)?)$/,
  ],
  ['°F', /^(?:(?:â?[°\u030a*'?\ufffd]|o|deg(?:rees?)?_?)?f(?:ahrenheit)?)$/],
  ['K', /^°?k(?:elvin)?$/],
  ['%RH', /^(?:%(?:rh|rf|hr|rv)|rh%)$/],
  ['%', /^(?:%|pct|percent(?:age)?)$/],
  // A pressure given as a column of water (mWS, inH2O) is that depth.
  ['cm', /^(?:cm(?:h2o|w[cgs])?|centimet(?:er|re)s?)$/],
  ['mm', /^(?:mm(?:h2o|w[cgs])?|millimet(?:er|re)s?)$/],
  ['m', /^(?:m(?:h2o|w[cgs])?|met(?:er|re)s?(?:ofwater)?)$/],
  ['in', /^(?:in(?:h2o|w[cg])?|inch(?:es)?(?:ofwater)?)$/],
  ['ft', /^(?:ft(?:h2o|w[cg])?|feet(?:ofwater)?)$/],
  ['L', /^(?:l|ltr|lit(?:er|re|ro)s?)$/],
  ['m³', /^(?:m\^?3|cubicmet(?:er|re)s?)$/],
  ['kL', /^(?:kl|kilolit(?:er|re)s?)$/],
  ['US gal', /^(?:us[_-]?gal(?:lons?)?|gal(?:lons?)?[_(-]?us\)?)$/],
  [
    'imp gal',
    /^(?:(?:imp(?:erial)?|uk)[_-]?gal(?:lons?)?|gal(?:lons?)?[_(-]?(?:imp(?:erial)?|uk)\)?)$/,
  ],
  ['gal', /^gal(?:lons?)?$/],
  ['V', /^v(?:olts?)?$/],
  ['hPa', /^(?:hpa|mbar)$/],
  ['kPa', /^kpa$/],
  ['dBm', /^dbm$/],
];

const OUR_SPELLINGS = new Set(SPELLINGS.map(([unit]) => unit));

/** Our spelling of a unit as a file writes it (`Deg C`, `litres`), if we know it. */
export function knownUnit(text: string): string | undefined {
  // Every reading of every poll comes here.
  if (OUR_SPELLINGS.has(text)) {
    return text;
  }
  const plain = text.normalize('NFKC').toLowerCase().replace(/[\s.]/g, '');
  return SPELLINGS.find(([, spelling]) => spelling.test(plain))?.[0];
}
