import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {formatClock, formatDay} from 'tools/format';
import {localZone} from 'tools/zone';
import type {Badge} from 'monitors/useCase';
import {
  selectIsTank,
  selectTankAlerts,
  selectTankNow,
  type TankNow,
} from './selectors';
import {amountText, daysLeftText, unitOf} from './wording';

const words = strings.tanks.badge;
const joined = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

function levelBadge(tank: TankNow): Badge | undefined {
  const {contents, daysLeft, asOf, unsteady} = tank;
  if (!contents.ok) {
    if (contents.failure === 'needsShape') {
      return {tone: 'info', icon: 'ruler', text: words.needsSetup};
    }
    return contents.failure === 'outOfRange'
      ? {tone: 'warning', text: words.outOfRange}
      : undefined;
  }
  const {amount, litres, percent} = contents.value;
  const value = amountText(amount, unitOf(contents.value));
  if (asOf !== null) {
    const zone = localZone();
    const when = `${formatDay(asOf, zone)}, ${formatClock(asOf, zone)}`;
    return {tone: 'muted', icon: 'history', text: words.was(value, when)};
  }
  const text = joined(
    unsteady && strings.tankFindings.missing.unsteady,
    litres !== null && percent !== null && amountText(percent, '%'),
    daysLeft?.ok && daysLeftText(daysLeft.value),
  );
  if (unsteady) {
    return {tone: 'warning', text, value};
  }
  return text ? {tone: 'info', icon: 'water', text, value} : undefined;
}

export function selectBadges(state: RootState, serial: string): Badge[] {
  if (!selectIsTank(state, serial)) {
    return [];
  }
  const tank = selectTankNow(state, serial);
  const level = tank && levelBadge(tank);
  const open = selectTankAlerts(state, serial);
  return open.length > 0
    ? [
        {
          tone: open[0].tone,
          text: joined(...open.map(({title}) => title), level?.text),
          value: level?.value,
        },
      ]
    : level
      ? [level]
      : [];
}
