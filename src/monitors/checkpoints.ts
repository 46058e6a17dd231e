/** Evaluates a monitor from where it left off, so that a new reading costs the same however long the record is. */
import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {
  advance,
  type Checkpoint,
  evaluate,
  type Evaluation,
} from 'analysis/episodes';
import {readSeries, recordVersion, hashedName, selectPlan} from 'history';
import type {AppContext} from 'runtime/context';
import {decodeRow, encodeRow} from 'storage/rows';
import {runInSlices} from 'tools/steps';
import {DAY, HOUR, MINUTE} from 'tools/time';
import type {Monitor} from './useCase';

export const CHECKPOINT_FOLDER = 'Checkpoints';
/** Raise it with any change to how episodes are found. */
const VERSION = 1;
/** Polls may still change the points of the last minutes, and a sync the log's last rows. */
const LIVE_SETTLES = 5 * MINUTE;
const LOG_SETTLES = HOUR;
/** A log that has not come for this long is not waited for. */
const LONGEST_WAIT = 3 * DAY;
/** A checkpoint with more would hold up the screen while it is written, so it is worked out again at each start. */
const MOST_SAVED_EPISODES = 5000;

export const checkpointFolder = (serial: string) =>
  `${CHECKPOINT_FOLDER}/${hashedName(serial)}`;

export type Evaluator = ReturnType<typeof createEvaluator>;

/** For one monitor, as long as its rules stay the same. Run one `evaluate` at a time. */
export function createEvaluator(
  app: AppContext,
  serial: string,
  {id, reading, timelines}: Monitor,
) {
  const {disk} = app.platform;
  const path = `${checkpointFolder(serial)}/${hashedName(id)}`;
  /** From before anything that the next sync should bring. It is saved. */
  let synced: Checkpoint | undefined;
  /** A few minutes old. */
  let recent: Checkpoint | undefined;
  let savedKey: string | undefined;
  let changedFrom = Infinity;
  let isLive = true;

  const keyNow = async () =>
    hashedName(JSON.stringify([await recordVersion(app, serial), timelines]));

  async function load() {
    savedKey = await keyNow();
    if ((await disk.size(path)) !== null) {
      const {version, row} = decodeRow(
        utf8toStringLoose(await disk.read(path)),
      );
      const saved = row as {key: string; checkpoint: Checkpoint};
      synced =
        version === VERSION && saved.key === savedKey
          ? saved.checkpoint
          : undefined;
    }
  }

  /** When the newest logged row of this reading can no longer change. */
  function logSettledAt(now: number) {
    const lasts = selectPlan(app.getState(), serial)
      .columns.filter(({seriesKey}) => seriesKey === reading)
      .map(({last}) => Math.min(last, now) - LOG_SETTLES);
    return Math.max(now - LONGEST_WAIT, ...lasts);
  }

  return {
    reading,
    timelines,

    noteChange(from: number, live: boolean) {
      changedFrom = Math.min(changedFrom, from);
      isLive &&= live;
    },

    async evaluate(now: number): Promise<Evaluation> {
      if (savedKey === undefined) {
        await load().catch(app.log.failure('Reading a checkpoint', serial));
      }
      const stands = (checkpoint?: Checkpoint) =>
        checkpoint && checkpoint.next < changedFrom ? checkpoint : undefined;
      synced = stands(synced);
      recent =
        isLive &&
        (recent?.next ?? 0) -
          (synced?.next ?? recent?.evidence.span?.start ?? 0) <
          2 * LONGEST_WAIT
          ? stands(recent)
          : undefined;
      changedFrom = Infinity;
      isLive = true;

      const key = recent ? undefined : await keyNow();
      const start = (recent ?? synced)?.next ?? -Infinity;
      const series = await readSeries(
        app,
        serial,
        reading,
        {start, end: Infinity},
        app,
      );
      if (key) {
        const before = synced;
        synced = await runInSlices(
          advance(series, timelines, synced, logSettledAt(now)),
          app,
        );
        const isSmall =
          synced && synced.episodes.flat().length <= MOST_SAVED_EPISODES;
        // While the record changes under it, the key may be newer than what was read.
        if (isSmall && isLive && (synced !== before || key !== savedKey)) {
          savedKey = key;
          await disk
            .write(
              path,
              utf8fromStringLoose(
                encodeRow(VERSION, {key, checkpoint: synced}),
              ),
            )
            .catch(app.log.failure('Saving a checkpoint', serial));
        }
      }
      recent = await runInSlices(
        advance(series, timelines, recent ?? synced, now - LIVE_SETTLES),
        app,
      );
      return runInSlices(
        evaluate(series, timelines, {now, checkpoint: recent}),
        app,
      );
    },
  };
}
