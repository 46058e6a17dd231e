import {kindOfUnit} from 'analysis/units';
import type {IconName} from 'components';
import type {Display} from 'monitoring/display';
import {selectBounds} from 'monitoring/monitors';
import type {Reading} from 'protocol/replies';
import type {RootState} from 'store/parts';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {SECOND} from 'tools/time';
import type {Kind, Tone} from 'types';
import {isOldReading} from './health';

export interface Verdict {
  tone: Tone;
  word: string;
}

/** Numbers with no unit that pass through 0 and 1 without being switches. */
const NOT_A_SWITCH =
  /count|total|number|cycles|openings|starts|errors|code|index|factor|ratio|(^|[^a-z])(ph|uv|aqi)([^a-z]|$)/i;

const KIND_ICONS: Record<Kind, IconName> = {
  temperature: 'thermometer',
  humidity: 'water-percent',
  level: 'waves',
  other: 'gauge',
};

const isSwitch = ({key, label, value, unit}: Reading) =>
  unit === '' &&
  (value === 0 || value === 1) &&
  !NOT_A_SWITCH.test(`${key} ${label}`);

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

/** How a reading stands against its limits. An old one is only ever called old. */
export function selectVerdict(
  state: RootState,
  serial: string,
  {key, value}: Reading,
  now: number,
): Verdict {
  const words = strings.devices.reading;
  const status = state.statuses[serial];
  const online = state.presence[serial];
  if (status && (!online || isOldReading(status, now))) {
    const age = Math.max(SECOND, now - status.readingAt);
    const tone = online ? 'warning' : 'muted';
    return {tone, word: words.old(formatDuration(age))};
  }
  if (value === null) {
    return {tone: 'warning', word: words.unreadable};
  }
  const bounds = selectBounds(state, serial, key, status?.readingAt ?? now);
  const high = Math.min(...bounds.map(one => one.high ?? Infinity));
  const low = Math.max(...bounds.map(one => one.low ?? -Infinity));
  if (value > high || value < low) {
    return {tone: 'alarm', word: value > high ? words.above : words.below};
  }
  if (value === high || value === low) {
    return {tone: 'warning', word: words.atLimit};
  }
  return Number.isFinite(high) || Number.isFinite(low)
    ? {tone: 'good', word: words.inRange}
    : {tone: 'info', word: words.live};
}
