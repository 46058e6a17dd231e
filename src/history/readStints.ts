import {mergePieces} from 'analysis/history/merge';
import {reaching} from 'analysis/history/overlay';
import {within, type Series} from 'analysis/series';
import type {AppContext} from 'runtime/context';
import {runInSlices, type JobOptions} from 'tools/steps';
import {FIRST_REAL_DATE} from 'tools/time';
import type {Period} from 'types';
import {selectStints, type Stint} from './loggers';
import {selectKeyInStint} from './selectors';

/** Joins the readings of a record's loggers, each within its own stint. */
export async function readStints(
  app: AppContext,
  source: string,
  key: string,
  {signal, ...period}: Period & JobOptions,
  readOwn: (serial: string, ownKey: string, part: Period) => Promise<Series>,
): Promise<Series> {
  const stints = selectStints(app.getState(), source);
  // Nobody can tell in which stint a clock was reset, so what it dated counts.
  const undated = stints
    .slice(1)
    .map(stint => ({...stint, start: -Infinity, end: FIRST_REAL_DATE}));
  const pieces: Series[] = [];
  let before = -Infinity;
  for (const stint of [...undated, ...stints].reverse()) {
    if (stint.start < period.end && stint.end > before) {
      const piece = await readStint(stint);
      pieces.unshift(piece);
      if (piece.times[0] < period.start) {
        before = Math.max(before, piece.times[0]);
      }
    }
  }
  return reaching(await runInSlices(mergePieces(pieces), {signal}), period);

  async function readStint(stint: Stint) {
    await app.services.history.ready(stint.serial);
    const ownKey = selectKeyInStint(app.getState(), source, stint, key) ?? '';
    const wanted = {
      start: Math.min(Math.max(period.start, stint.start), stint.end),
      end: Math.min(period.end, stint.end),
    };
    return within(await readOwn(stint.serial, ownKey, wanted), stint);
  }
}
