/** A device's cold chain in words: the worst of its probes. */
import {adviseOn, isMisdated, VERDICT_TONES} from 'analysis/coldChain';
import {selectIsAway} from 'devices';
import {selectDeviceTime, selectDeviceZone} from 'history';
import {type Badge, selectEvaluationState} from 'monitors';
import type {RootState} from 'runtime/context';
import {selectUnusableTables} from 'storage/health';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {MINUTE} from 'tools/time';
import type {Tone} from 'types';
import {
  obstacleOf,
  type Probe,
  selectAwaitsProfile,
  selectProbeName,
  selectProbes,
  selectProbesInUse,
} from './selectors';
import {profiles, summaries} from './state';
import {describeExcursion, formatMoment} from './wording';

const words = strings.coldChain.headline;
const {report} = strings;

/** `title` is shown large, and `brief` in lists. */
export interface Headline {
  tone: Tone;
  title: string;
  brief: string;
  lines: string[];
  /** The latest reading is fresh, and out of range. */
  isNow?: boolean;
}

const plain = (tone: Tone, title: string, ...lines: string[]): Headline => ({
  tone,
  title,
  brief: title,
  lines,
});

const UNREADABLE = plain(
  'warning',
  words.unreadable.title,
  words.unreadable.text,
);

/** What is known of one probe: an episode now, alarms not yet reviewed, or else the verdict since the last check. */
function selectProbeHeadline(
  state: RootState,
  serial: string,
  probe: Probe,
): Headline {
  const {status} = selectEvaluationState(state, serial);
  const {evaluatedAt = 0, probes = []} = summaries.one(state, serial) ?? {};
  const summary = probes.find(({reading}) => reading === probe.key);
  const obstacle = obstacleOf(probe);
  if (obstacle) {
    return plain(
      'warning',
      report.unjudged[obstacle],
      words.unjudged[obstacle],
    );
  }
  if (!summary) {
    return status === 'failed' ? UNREADABLE : plain('muted', words.checking);
  }

  const {
    verdict,
    doubts,
    reasons,
    ongoing,
    lastReadingAt,
    freshUntil,
    outsideMs,
    unreviewed,
    newestUnreviewed,
  } = summary;
  const now = selectDeviceTime(state, serial, Date.now());
  const when = (time: number) =>
    formatMoment(time, selectDeviceZone(state, serial), now);
  const online = state.presence[serial];
  // A verdict from before the clock was set back is not fresh either.
  const fresh =
    online !== false &&
    status !== 'failed' &&
    now <= (freshUntil ?? -Infinity) &&
    now > evaluatedAt - MINUTE;
  const asOf = lastReadingAt === null ? '' : when(lastReadingAt);
  const silence =
    status === 'failed'
      ? words.unreadable.title
      : lastReadingAt === null
        ? report.reason.noData
        : report.noDataSince(asOf);
  const window = words.window(
    summary.since < (lastReadingAt ?? 0) && when(summary.since),
    asOf,
  );

  const waiting: string[] = [];
  if (newestUnreviewed) {
    const {start} = newestUnreviewed;
    const what = describeExcursion(
      newestUnreviewed,
      selectSettings(state).temperatureUnit,
    );
    waiting.push(
      report.facts.unreviewed(unreviewed),
      isMisdated(start, now)
        ? words.undated(what)
        : words.dated(what, when(start)),
    );
  }

  if (ongoing && fresh) {
    const title = words.now[ongoing.side];
    const lasted = words.lasted(
      formatDuration(Math.max(MINUTE, now - ongoing.start)),
    );
    const outcome = ongoing.alarm ? report.verdict.alarm : words.notYet;
    return {
      tone: 'alarm',
      title,
      brief: `${title}, ${lasted}`,
      lines: [`${outcome}, ${lasted}`, ...waiting, window],
      isNow: true,
    };
  }
  if (newestUnreviewed) {
    return {
      tone: 'alarm',
      title: report.verdict.alarm,
      brief: waiting[0],
      lines: [...waiting, fresh ? words.inRange(asOf) : silence],
    };
  }
  if (status === 'failed') {
    return UNREADABLE;
  }
  if (lastReadingAt === null) {
    return plain('warning', report.verdict.noData, silence, words.catchUp);
  }
  if (!online && !ongoing && selectIsAway(state, serial)) {
    const brief = `${report.verdict[summary.lastVerdict ?? verdict]} ${report.asOf(asOf)}`;
    return {
      tone: 'muted',
      title: strings.sites.notHere,
      brief,
      lines: [brief, words.catchUp],
    };
  }
  if (!fresh) {
    const title = ongoing?.alarm
      ? report.verdict.alarm
      : verdict === 'noData'
        ? report.verdict.noData
        : report.verdict.incomplete;
    const lines = [silence, ongoing ? report.endedBy.endOfData : words.catchUp];
    return {
      tone: ongoing?.alarm ? 'alarm' : 'warning',
      title,
      brief: silence,
      lines,
    };
  }
  if (verdict === 'alarm') {
    return plain('warning', words.reviewed, ...reasons, window);
  }
  if (verdict !== 'noAlarm') {
    const [doubt] = doubts;
    const title = report.verdict[verdict];
    return {
      tone: VERDICT_TONES[verdict],
      title,
      brief: doubt ? `${title}: ${report.doubts[doubt].brief}` : title,
      lines: [
        ...reasons,
        ...adviseOn(summary),
        ...(doubts.includes('gap') ? [words.startAfresh] : []),
        window,
      ],
    };
  }
  if (status === 'due' || !online) {
    return plain('muted', words.checking);
  }
  const brief = [
    `${report.verdict.noAlarm} ${report.asOf(asOf)}`,
    outsideMs > 0 && report.reason.outside(formatDuration(outsideMs)),
  ];
  return {
    tone: 'good',
    title: report.verdict.noAlarm,
    brief: brief.filter(Boolean).join(', '),
    lines: [...reasons, window],
  };
}

const GRAVEST_FIRST: Tone[] = ['alarm', 'warning', 'muted', 'info', 'good'];
/** A probe that is not judged comes before those that it makes Incomplete. */
const rank = ({tone, isNow, probe}: Headline & {probe: Probe}) =>
  isNow ? -1 : GRAVEST_FIRST.indexOf(tone) - (obstacleOf(probe) ? 0.5 : 0);

/** One for each probe that is not marked as not in use, in the order of the probes. */
export const selectProbeHeadlines = (state: RootState, serial: string) =>
  selectProbes(state, serial)
    .filter(({profile}) => profile !== null)
    .map(probe => ({...selectProbeHeadline(state, serial, probe), probe}));

/** The worst of a device's probes, by name where it has several. One that has no profile yet keeps it from being green. */
export function selectHeadline(
  state: RootState,
  serial: string,
): (Headline & {probe: Probe}) | undefined {
  if (selectProbesInUse(state, serial).length === 0) {
    return undefined;
  }
  const [worst] = selectProbeHeadlines(state, serial).sort(
    (a, b) => rank(a) - rank(b),
  );
  const name =
    worst.tone === 'good'
      ? undefined
      : selectProbeName(state, serial, worst.probe.key);
  return name
    ? {
        ...worst,
        brief: report.named(name, worst.brief),
        lines: [words.probe(name), ...worst.lines],
      }
    : worst;
}

export const selectAwaitsAdvice = (state: RootState, serial: string) =>
  !!summaries.one(state, serial)?.probes.some(({awaitsAdvice}) => awaitsAdvice);

export function selectBadges(state: RootState, serial: string): Badge[] {
  const headline = selectHeadline(state, serial);
  if (headline) {
    return [
      {
        tone: headline.tone,
        text: headline.brief,
        isNow: headline.isNow,
        ...(headline.isNow && {reading: headline.probe.key}),
      },
      ...(selectAwaitsAdvice(state, serial)
        ? [{tone: 'warning', text: report.record.outcomes.waiting} as const]
        : []),
    ];
  }
  if (selectUnusableTables(state, serial).includes(profiles.name)) {
    return [{tone: 'warning', text: report.reason.settingLost}];
  }
  return selectAwaitsProfile(state, serial)
    ? [
        {
          tone: 'info',
          icon: 'snowflake',
          text: words.invite,
          opens: 'ColdChain',
        },
      ]
    : [];
}
