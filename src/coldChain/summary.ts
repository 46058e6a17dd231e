import {
  alarmsOf,
  awaitingAdvice,
  type Evaluated,
  type Excursion,
  explainVerdict,
  findVerdict,
  freshUntil,
  indexReviews,
  type Review,
} from 'analysis/coldChain';
import {ongoingEpisode} from 'analysis/episodes';
import type {RootState} from 'runtime/context';
import {type Probe, selectCircumstances, selectSince} from './selectors';
import type {ProbeSummary} from './state';

/** Remembered while no alarm rule has a new episode, so that a calm reading does not go through years of them. */
const known = new WeakMap<
  object,
  {inputs: unknown[]; open: {alarm: Excursion; outgrown: boolean}[]}
>();

/** The alarms that wait for a review, by start. One that outgrew its review waits only once it has ended. */
export function alarmsToReview(
  probe: Evaluated,
  reviews: readonly Review[],
  now: number,
): Excursion[] {
  const {episodes, alarmRules, evidence} = probe;
  const inputs = [
    ...episodes.slice(0, alarmRules),
    evidence.conflicts.length,
    ...reviews,
  ];
  let found = known.get(episodes[0]);
  if (
    found?.inputs.length !== inputs.length ||
    found.inputs.some((input, index) => input !== inputs[index])
  ) {
    const {stateOf} = indexReviews(reviews);
    const open = alarmsOf(probe).flatMap(alarm => {
      const state = stateOf(alarm);
      return state === 'reviewed'
        ? []
        : {alarm, outgrown: state === 'outgrown'};
    });
    known.set(episodes[0], (found = {inputs, open}));
  }
  const goesOn = ({endedBy}: Excursion) =>
    endedBy === 'endOfData' && now <= freshUntil(probe);
  return found.open
    .filter(({alarm, outgrown}) => !outgrown || !goesOn(alarm))
    .map(({alarm}) => alarm);
}

export function summarise(
  state: RootState,
  serial: string,
  probe: Probe,
  evaluated: Evaluated,
  now: number,
): ProbeSummary {
  const circumstances = selectCircumstances(state, serial, probe.key, now);
  const finding = findVerdict(
    evaluated,
    {start: selectSince(state, serial, probe, now), end: now},
    circumstances,
  );
  const {verdict, doubts, period, outsideMs} = finding;
  const {latest, episodes, alarmRules} = evaluated;
  const [ongoing] = episodes
    .flatMap((list, index) => {
      const episode = ongoingEpisode(evaluated, list);
      return episode
        ? {
            side: episode.rule.side,
            start: episode.start,
            alarm: index < alarmRules && episode.alarmAt !== null,
          }
        : [];
    })
    .sort((a, b) => Number(b.alarm) - Number(a.alarm) || a.start - b.start);
  const waiting = alarmsToReview(evaluated, circumstances.reviews, now);
  const [newest] = waiting
    .slice(-1)
    .map(({rule, start, durationMs}) => ({rule, start, durationMs}));
  return {
    reading: probe.key,
    verdict,
    ...(latest &&
      now > freshUntil(evaluated) && {
        lastVerdict: findVerdict(
          evaluated,
          {
            start: Math.min(
              selectSince(state, serial, probe, latest.time),
              latest.time,
            ),
            end: latest.time,
          },
          {...circumstances, now: latest.time},
        ).verdict,
      }),
    doubts,
    reasons: explainVerdict(finding),
    since: period.start,
    outsideMs,
    lastReadingAt: latest?.time ?? null,
    // A reading that is dated ahead vouches for no longer than one taken now.
    freshUntil:
      latest && freshUntil(evaluated) - Math.max(0, latest.time - now),
    ongoing: ongoing ?? null,
    awaitsAdvice: awaitingAdvice(evaluated, circumstances.reviews).length > 0,
    unreviewed: waiting.length,
    newestUnreviewed: newest ?? null,
  };
}
