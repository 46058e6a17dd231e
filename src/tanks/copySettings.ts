import {displayOf} from 'analysis/display';
import {fullAmountOf} from 'analysis/tanks';
import deepEqual from 'fast-deep-equal';
import type {CopiedSetting, UseCase} from 'monitors';
import type {RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {saveTankSettings} from './save';
import {
  selectIsTank,
  selectLevelReading,
  selectTankSettings,
} from './selectors';
import type {TankSettings} from './state';
import {shapeName} from './wording';

const words = strings.sites.copy;

function levelsLine(state: RootState, {levels}: TankSettings) {
  const {exact} = displayOf(levels.unit, selectSettings(state));
  const [low, high] = [levels.low, levels.high].map(level =>
    level === null ? words.noLevel : exact(level),
  );
  return words.levels(low, high);
}

function sizeLine(state: RootState, {setup}: TankSettings) {
  const litres = fullAmountOf(setup, 'L');
  const size =
    litres === null
      ? []
      : displayOf('L', selectSettings(state)).rounded(litres);
  return strings.sites.named(
    words.size,
    [shapeName(setup.shape), size].flat().join(', '),
  );
}

/** Why one tank's size cannot be taken for another's, if so. */
function sizeObstacle(state: RootState, from: string, to: string) {
  const {setup} = selectTankSettings(state, from);
  if (selectTankSettings(state, to).setup.shape !== 'none') {
    return words.ownSize;
  }
  if (setup.shape !== 'none' && setup.sensorToBottomCm !== undefined) {
    return words.sensorHeight;
  }
  const [one, other] = [from, to].map(serial =>
    selectLevelReading(state, serial, true),
  );
  return other && one?.key === other.key && one.unit === other.unit
    ? undefined
    : words.otherLevel;
}

export const tankSettingsCopy: UseCase['settings'] = {
  describe(state, serial) {
    const own = selectTankSettings(state, serial);
    return selectIsTank(state, serial)
      ? [
          ...(own.setup.shape === 'none' ? [] : [sizeLine(state, own)]),
          levelsLine(state, own),
        ]
      : [];
  },

  copy(state, from, to) {
    if (!selectIsTank(state, from)) {
      return [];
    }
    if (!selectIsTank(state, to)) {
      return [{text: words.skipped(words.tank, words.notATank)}];
    }
    const [theirs, own] = [from, to].map(one => selectTankSettings(state, one));
    const found: CopiedSetting[] = [];
    const change = (text: string, part: Partial<TankSettings>) =>
      found.push({
        text,
        apply: app =>
          saveTankSettings(app, to, {
            ...selectTankSettings(app.getState(), to),
            ...part,
          }),
      });

    const sizeOf = ({setup}: TankSettings) => ({
      ...setup,
      quietHours: undefined,
    });
    let isSameSize = deepEqual(sizeOf(theirs), sizeOf(own));
    if (!isSameSize && theirs.setup.shape !== 'none') {
      const why = sizeObstacle(state, from, to);
      const {quietHours} = own.setup;
      if (why) {
        found.push({text: words.skipped(words.size, why)});
      } else {
        change(sizeLine(state, theirs), {
          setup: {...theirs.setup, ...(quietHours && {quietHours})},
        });
        isSameSize = true;
      }
    }
    if (!deepEqual(theirs.levels, own.levels)) {
      // A level in litres means something else in a tank of another size.
      if (theirs.levels.unit === '%' || isSameSize) {
        change(levelsLine(state, theirs), {levels: theirs.levels});
      } else {
        found.push({text: words.skipped(words.litres, words.otherSize)});
      }
    }
    return found;
  },
};
