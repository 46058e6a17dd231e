import {displayOf} from 'analysis/display';
import type {Badge} from 'monitors';
import type {RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {formatClock, formatDay} from 'tools/format';
import {localZone} from 'tools/zone';
import {amountAtLevel} from './levels';
import {
  selectIsTank,
  selectTankAlerts,
  selectTankNow,
  selectTankSettings,
} from './selectors';
import {outlookText, unitOf} from './wording';

const words = strings.tanks.badge;
const joined = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

function selectLevelBadge(state: RootState, serial: string): Badge | undefined {
  const tank = selectTankNow(state, serial);
  if (!tank) {
    return undefined;
  }
  const {contents, asOf, unsteady} = tank;
  if (!contents.ok) {
    if (
      contents.failure === 'needsShape' ||
      contents.failure === 'whichGallon'
    ) {
      return {tone: 'info', icon: 'ruler', text: words.needsSetup};
    }
    return contents.failure === 'outOfRange'
      ? {tone: 'warning', text: words.outOfRange}
      : undefined;
  }
  const {amount, litres, percent} = contents.value;
  const unit = unitOf(contents.value);
  const units = selectSettings(state);
  const {rounded} = displayOf(unit, units);
  const value = rounded(amount);
  if (asOf !== null) {
    const zone = localZone();
    const when = `${formatDay(asOf, zone)}, ${formatClock(asOf, zone)}`;
    return {tone: 'muted', icon: 'history', text: words.was(value, when)};
  }
  const low = amountAtLevel(selectTankSettings(state, serial), 'low', unit);
  const text = joined(
    unsteady && strings.tankFindings.missing.unsteady,
    litres !== null &&
      percent !== null &&
      displayOf('%', units).rounded(percent),
    outlookText(tank),
    percent === null && low === null && words.noLowLevel,
  );
  return unsteady
    ? {tone: 'warning', text, value}
    : {
        tone: 'info',
        icon: 'water',
        text:
          text ||
          (low === null ? words.noLowLevel : words.lowLevel(rounded(low))),
        value,
      };
}

export function selectBadges(state: RootState, serial: string): Badge[] {
  if (!selectIsTank(state, serial)) {
    return [];
  }
  const level = selectLevelBadge(state, serial);
  const open = selectTankAlerts(state, serial);
  if (open.length === 0) {
    return level ? [level] : [];
  }
  return [
    {
      tone: open[0].tone,
      text: joined(...open.map(({title}) => title), level?.text),
      value: level?.value,
      isNow: level?.value !== undefined,
    },
  ];
}
