import {customProfile, rangeRules} from 'analysis/coldChain/profiles';
import type {Monitor} from 'monitors/useCase';
import {selectHeadline} from './headline';
import {selectKeyOf, selectSetup} from './selectors';

export const coldChainMonitor: Monitor = {
  watches: (state, serial) => selectSetup(state, serial) !== undefined,
  glance(state, serial) {
    const headline =
      selectSetup(state, serial) && selectHeadline(state, serial);
    return headline && {tone: headline.tone, text: headline.brief};
  },
  bounds(state, serial, seriesKey) {
    const setup = selectSetup(state, serial);
    if (!setup || selectKeyOf(state, serial, setup.probe) !== seriesKey) {
      return [];
    }
    return setup.changes.map(({from, profile}) => {
      // An alarm limit may lie inside the storage range: the tighter one counts.
      const tightest = customProfile([
        ...profile.rules,
        ...rangeRules(profile),
      ]);
      return {from, low: tightest.minC, high: tightest.maxC};
    });
  },
};
