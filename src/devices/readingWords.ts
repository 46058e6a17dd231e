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
  other: 'gauge',
};

const isSwitch = ({key, label, value, unit}: Reading) =>
  unit === '' &&
  (value === 0 || value === 1) &&
  !NOT_A_SWITCH.test(`${key} ${label}`) &&
  (!QUANTITY.test(`${key} ${label}`) || CONTACT.test(`${key} ${label}`));

export function readingIcon(reading: Reading): IconName {
  if (isSwitch(reading)) {
    return reading.value ? 'toggle-switch' : 'toggle-switch-off-outline';
  }
  return /level/i.test(reading.key)
    ? KIND_ICONS.level
    : KIND_ICONS[kindOfUnit(reading.unit)];
}

export function readingText(reading: Reading, display: Display): string {
  if (isSwitch(reading)) {
    return reading.value ? strings.common.on : strings.common.off;
  }
  return display.text(reading.value);
}
