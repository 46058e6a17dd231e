import type {Profile} from 'analysis/coldChain';
import deepEqual from 'fast-deep-equal';
import {type CopiedSetting, saveSetting, type UseCase} from 'monitors';
import type {RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {
  nameOfProbe,
  type Probe,
  selectLastInitials,
  selectProbes,
  selectProbesInUse,
} from './selectors';
import {profiles} from './state';
import {describeProfile, nameOfProfile} from './wording';

const words = strings.sites.copy;

const lineOf = (state: RootState, probe: Probe, profile: Profile) =>
  strings.sites.named(
    nameOfProbe(probe),
    `${nameOfProfile(profile)}, ${describeProfile(profile, selectSettings(state).temperatureUnit)}`,
  );

/** A profile goes to the probe with the same key, or from an only probe to an only probe. "Not in use" is never copied or undone. */
export const profileSettings: UseCase['settings'] = {
  describe: (state, serial) =>
    selectProbesInUse(state, serial).map(probe =>
      lineOf(state, probe, probe.profile),
    ),

  copy(state, from, to) {
    const targets = selectProbes(state, to);
    const areSingle =
      targets.length === 1 && selectProbes(state, from).length === 1;
    return selectProbesInUse(state, from).flatMap((source): CopiedSetting[] => {
      const {profile} = source;
      const target = targets.find(({key}) => areSingle || key === source.key);
      if (!target || target.profile === null) {
        const why = target ? words.notInUse : words.noReading;
        return [{text: words.skipped(nameOfProbe(source), why)}];
      }
      return deepEqual(target.profile, profile)
        ? []
        : [
            {
              text: words.change(
                lineOf(state, target, profile),
                target.profile && nameOfProfile(target.profile),
              ),
              initials: selectLastInitials(state),
              apply: (app, initials) =>
                saveSetting(app, profiles, to, {
                  reading: target.key,
                  profile,
                  ...(initials && {initials}),
                }),
            },
          ];
    });
  },
};
