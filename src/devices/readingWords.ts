import {kindOfUnit} from 'analysis/units';
import type {IconName} from 'components';
import type {Display} from 'analysis/display';
import type {Reading} from 'protocol/replies';
import {strings} from 'strings';
import type {Kind, Tone} from 'types';

export interface Verdict {
  tone: Tone;
  word: string;
}

/** Numbers with no unit that pass through 0 and 1 without being switches. */
const NOT_A_SWITCH =
  /count|total|number|cycles|openings|starts|errors|code|index|factor|ratio|(^|[^a-z])(ph|uv|aqi)([^a-z]|$)/i;

/** So does a quantity whose unit was left out, unless it names a contact, as a flow switch does. */
const QUANTITY =
  /flow|\brate|speed|level|depth|volume|pressure|temp|humid|\brain/i;
const CONTACT = /switch|alarm|relay|valve|overflow/i;

const KIND_ICONS: Record<Kind, IconName> = {
  temperature: 'thermometer',
  humidity: 'water-percent',
  level: 'waves',
  other: 'chart-line',
};

/** By name or by unit. The first that fits counts, so "Battery level" is a battery. */
const QUANTITY_ICONS: [name: RegExp, unit: RegExp | null, IconName][] = [
  [/batt/i, null, 'battery-outline'],
  [/co2|co₂/i, null, 'molecule-co2'],
  [/pressure|baro/i, /^(m?bar|[hkM]?Pa|psi)$/, 'gauge'],
  [/volt|power|energy/i, /^(m?[VA]|k?Wh?)$/, 'flash-outline'],
  [/flow/i, /^(L|m³|m3|gal)\//i, 'pipe-valve'],
  [/\brain/i, null, 'weather-pouring'],
  [/\bwind(?!ow)/i, null, 'weather-windy'],
  [/\blight/i, /^(lx|lux)$/i, 'white-balance-sunny'],
  [/signal|rssi/i, /^dBm$/, 'wifi'],
  [/noise|sound/i, /^dBA?$/, 'volume-high'],
  [/humid|moisture/i, null, 'water-percent'],
  [/level/i, null, 'waves'],
];

const isSwitch = ({key, label, value, unit}: Reading) =>
  unit === '' &&
  (value === 0 || value === 1) &&
  !NOT_A_SWITCH.test(`${key} ${label}`) &&
  (!QUANTITY.test(`${key} ${label}`) || CONTACT.test(`${key} ${label}`));

export function readingIcon(reading: Reading): IconName {
  if (isSwitch(reading)) {
    return reading.value ? 'toggle-switch' : 'toggle-switch-off-outline';
  }
  const kind = kindOfUnit(reading.unit);
  const named = `${reading.key} ${reading.label}`;
  const found =
    kind === 'temperature' || kind === 'humidity'
      ? undefined
      : QUANTITY_ICONS.find(
          ([name, unit]) => name.test(named) || unit?.test(reading.unit),
        );
  return found?.[2] ?? KIND_ICONS[kind];
}

export function readingText(reading: Reading, display: Display): string {
  if (isSwitch(reading)) {
    return reading.value ? strings.common.on : strings.common.off;
  }
  return display.text(reading.value);
}
