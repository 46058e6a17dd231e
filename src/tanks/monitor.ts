import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {formatClock, formatDay} from 'tools/format';
import {localZone} from 'tools/zone';
import type {Glance, Monitor} from 'monitors/useCase';
import {
  selectIsTank,
  selectTankAlerts,
  selectTankNow,
  type TankNow,
} from './selectors';
import {tankSettings} from './state';
import {amountText, daysLeftText, unitOf} from './wording';

const words = strings.tanks.glance;
const joined = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

function levelGlance(tank: TankNow): Glance | undefined {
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

function glance(state: RootState, serial: string): Glance | undefined {
  if (!selectIsTank(state, serial)) {
    return undefined;
  }
  const tank = selectTankNow(state, serial);
  const level = tank && levelGlance(tank);
  const open = selectTankAlerts(state, serial);
  return open.length > 0
    ? {
        tone: open[0].tone,
        text: joined(...open.map(({title}) => title), level?.text),
        value: level?.value,
      }
    : level;
}

export const tanksMonitor: Monitor = {
  watches: (state, serial) => !!tankSettings.one(state, serial),
  glance,
  // The low and high levels apply to the despiked volume, never to one raw reading.
  bounds: () => [],
};
