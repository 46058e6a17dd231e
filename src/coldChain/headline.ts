import {VERDICT_TONES} from 'analysis/coldChain/judge';
import {isMisdated} from 'analysis/coldChain/wrongClock';
import {selectDeviceZone} from 'history/selectors';
import {selectSettings} from 'storage/preferences';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {MINUTE} from 'tools/time';
import type {Tone} from 'types';
import {selectHeld, selectObstacle} from './selectors';
import {standings, type Standing} from './state';
import {describeExcursion, formatMoment} from './wording';

const words = strings.coldChain.headline;
const {report} = strings;

/** A fridge's state in words: `title` is shown large, and `brief` in lists. */
interface Headline {
  tone: Tone;
  title: string;
  brief: string;
  lines: string[];
}

/** A verdict from before the phone's clock was set back is not fresh either. */
export const isFresh = ({freshUntil, judgedAt}: Standing, now: number) =>
  freshUntil !== null && now <= freshUntil && now > judgedAt - MINUTE;

const plain = (tone: Tone, title: string, ...lines: string[]): Headline => ({
  tone,
  title,
  brief: title,
  lines,
});

function verdictOf(state: RootState, serial: string): Headline {
  const standing = standings.one(state, serial);
  const obstacle = selectObstacle(state, serial);
  if (obstacle || standing?.work === 'failed') {
    const {title, text} = words.blocked[obstacle ?? 'unreadable'];
    return plain('warning', title, text);
  }
  if (!standing) {
    return plain('muted', words.checking);
  }
  const {verdict, reasons, ongoing, lastReadingAt, outsideMs} = standing;
  const now = Date.now();
  const when = (time: number) =>
    formatMoment(time, selectDeviceZone(state, serial), now);
  if (lastReadingAt === null) {
    return plain('warning', report.verdict.noData, report.reason.noData);
  }
  const fresh = isFresh(standing, now);
  const silence = report.noDataSince(when(lastReadingAt));
  const since = standing.since < lastReadingAt && when(standing.since);
  const window = fresh ? words.window(since, when(lastReadingAt)) : silence;
  const title = report.verdict[verdict];
  if (verdict === 'alarm') {
    return ongoing === 'alarm'
      ? {
          tone: 'alarm',
          title,
          brief: fresh ? words.stillOut : silence,
          lines: [report.endedBy.endOfData, ...reasons, window],
        }
      : {
          ...plain('warning', words.reviewed, ...reasons, window),
          brief: fresh ? words.reviewed : silence,
        };
  }
  if (!fresh) {
    return {
      tone: 'warning',
      title: verdict === 'noData' ? title : report.verdict.incomplete,
      brief: silence,
      lines: [silence, words.catchUp],
    };
  }
  if (ongoing) {
    return plain('warning', words.outOfRange, words.notYet, ...reasons, window);
  }
  if (verdict === 'noAlarm' && standing.work === 'due') {
    return plain('muted', words.checking);
  }
  return {
    tone: VERDICT_TONES[verdict],
    title,
    brief: outsideMs
      ? `${title}, ${report.reason.outside(formatDuration(outsideMs))}`
      : title,
    lines: [...reasons, window],
  };
}

/** How the fridge stands at this moment, whatever went before. */
function presentOf(state: RootState, serial: string, now: number): string {
  const standing = standings.one(state, serial);
  if (
    !standing?.lastReadingAt ||
    standing.work === 'failed' ||
    selectObstacle(state, serial)
  ) {
    return verdictOf(state, serial).brief;
  }
  const last = formatMoment(
    standing.lastReadingAt,
    selectDeviceZone(state, serial),
    now,
  );
  if (!isFresh(standing, now)) {
    return report.noDataSince(last);
  }
  return standing.ongoing ? report.endedBy.endOfData : words.inRange(last);
}

export const selectUnreviewed = (state: RootState, serial: string) =>
  Math.max(
    selectHeld(state, serial).length,
    standings.one(state, serial)?.unreviewed ?? 0,
  );

/** Any alarm not yet reviewed, or else the verdict since the last check. */
export function selectHeadline(state: RootState, serial: string): Headline {
  const unreviewed = selectUnreviewed(state, serial);
  if (unreviewed === 0) {
    return verdictOf(state, serial);
  }
  const now = Date.now();
  const brief = report.facts.unreviewed(unreviewed);
  const latest = selectHeld(state, serial)
    .slice(-1)
    .map(alarm => {
      const what = describeExcursion(
        alarm,
        selectSettings(state).temperatureUnit,
      );
      return isMisdated(alarm.start, now)
        ? words.undated(what)
        : words.dated(
            what,
            formatMoment(alarm.start, selectDeviceZone(state, serial), now),
          );
    });
  return {
    tone: 'alarm',
    title: report.verdict.alarm,
    brief,
    lines: [brief, ...latest, presentOf(state, serial, now)],
  };
}
