import {displayOf} from 'analysis/display';
import {
  cleanLevel,
  contentsOf,
  fullAmountOf,
  geometryOf,
  NO_SETUP,
} from 'analysis/tanks';
import type {AppContext} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {type JobOptions, runInSlices} from 'tools/steps';
import {DAY} from 'tools/time';
import {amountAtLevel} from '../levels';
import {selectLevelReading, selectTankOptions} from '../selectors';
import type {TankSettings} from '../state';
import {unitOf} from '../wording';

const words = strings.tanks.setup.doubts;
/** A tank may simply be low, or high, for less time than this. */
const TELLING_SPAN = 7 * DAY;
/** As a share of the tank. Noise and a pipe's width reach this far below an outlet. */
const BELOW_OUTLET = 0.05;

/** How a setup contradicts itself or the last weeks' readings, in sentences. */
export async function findDoubts(
  app: AppContext,
  serial: string,
  settings: TankSettings,
  {signal}: JobOptions = {},
): Promise<string[]> {
  const state = app.getState();
  const {setup} = settings;
  const units = selectSettings(state);
  const {rounded} = displayOf('L', units);
  const geometry = geometryOf(setup);
  const outlet =
    geometry?.litresAt(('outletCm' in setup && setup.outletCm) || 0) ?? 0;
  const lowLitres = amountAtLevel(settings, 'low', 'L');
  const doubts =
    lowLitres !== null && lowLitres < outlet
      ? [words.lowBelowOutlet(rounded(lowLitres), rounded(outlet))]
      : [];

  const reading = selectLevelReading(state, serial, !!geometry);
  if (!reading) {
    return doubts;
  }
  const options = selectTankOptions(state, serial, reading);
  const {times, values} = await runInSlices(
    cleanLevel(await app.services.tanks.readLevel(serial, reading), {
      ...options,
      setup: NO_SETUP,
    }),
    {signal},
  );
  if (values.length === 0) {
    return doubts;
  }
  const {unit} = reading;
  const ends = [Math.min, Math.max].map(pick => {
    const value = values.reduce((one, other) => pick(one, other));
    return {value, contents: contentsOf(setup, {value, unit})};
  });
  const outside = ends
    .filter(({contents}) => !contents.ok && contents.failure === 'outOfRange')
    .pop();
  if (outside) {
    return [
      words.outside(displayOf(unit, units).text(outside.value)),
      ...doubts,
    ];
  }
  const [least, most] = ends
    .flatMap(({contents}) => (contents.ok ? contents.value : []))
    .sort((a, b) => a.amount - b.amount);
  if (!most) {
    return doubts;
  }
  const amounts = unitOf(most);
  const text = displayOf(amounts, units).rounded;
  if (
    least.amount <
    outlet - (fullAmountOf(setup, amounts) ?? 0) * BELOW_OUTLET
  ) {
    doubts.push(words.belowOutlet(text(least.amount)));
  }
  if (times[times.length - 1] - times[0] >= TELLING_SPAN) {
    if (most.amount < (amountAtLevel(settings, 'low', amounts) ?? -Infinity)) {
      doubts.push(words.alwaysLow(text(most.amount)));
    }
    if (least.amount > (amountAtLevel(settings, 'high', amounts) ?? Infinity)) {
      doubts.push(words.alwaysHigh(text(least.amount)));
    }
  }
  return doubts;
}
