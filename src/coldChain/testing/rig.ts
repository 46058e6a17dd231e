import {PRESETS} from 'analysis/coldChain';
import {devices} from 'devices/state';
import {at, csv, pairs, SERIAL, withHelpers} from 'history/testing/rig';
import {historyWatchers} from 'history/watchers';
import {afterTest, startTestApp} from '../../../test/app';
import {pickProfile, saveNote} from '../actions';
import {backlogOf, selectRecords} from '../backlog';
import {followLedger, judgeDevice} from '../judging';
import {coldChainMonitor} from '../monitor';
import {selectProbes} from '../selectors';
import {coldChainWatchers} from '../watchers';

export {at, csv, SERIAL};

/** Rows every `step` minutes from `from` up to `to`. */
export const steady = (from, to, value = 5, step = 10) =>
  Array.from({length: Math.ceil((to - from) / step)}, (_, index) => {
    const minute = from + index * step;
    return [minute, typeof value === 'function' ? value(minute) : value];
  });

function withFridge(running, clock) {
  const {app, platform} = running;
  const judged = () => judgeDevice(app, SERIAL);
  const fridge = {
    ...running,
    judged,
    shown: platform.notifier.shown,
    setMinute: minute => (clock.minute = minute),
    restart: async () => withFridge(await running.restart(), clock),
    glance: () => coldChainMonitor.glance(app.getState(), SERIAL),
    /** Takes a log at the minute of its last row, unless that is past. */
    async log(rows, name = 'log.csv', header = undefined) {
      const all = typeof rows === 'string' ? pairs(rows) : rows;
      clock.minute = Math.max(clock.minute, all.at(-1)[0]);
      await running.take(name, csv(all, header));
      await judged();
    },
    async polls(text, options = undefined) {
      for (const [minute, value] of pairs(text)) {
        clock.minute = minute;
        running.poll(minute, value, options);
        await judged();
      }
    },
    async pick(profile: any = 'vaccine-fridge', probe = undefined) {
      const key = probe ?? selectProbes(app.getState(), SERIAL)[0].key;
      pickProfile(app, SERIAL, key, PRESETS[profile] ?? profile);
      await judged();
    },
    async record() {
      const letGo = followLedger(app, SERIAL, () => {});
      return judged().finally(letGo);
    },
    async waiting() {
      const record = await fridge.record();
      const records = selectRecords(app.getState(), SERIAL);
      const {shown, absent} = backlogOf(records, record, Date.now());
      return [...absent, ...shown];
    },
    review: async (note = 'Door left open') =>
      saveNote(app, SERIAL, await fridge.waiting(), {note, initials: 'AB'}),
  };
  return fridge;
}

/** A saved fridge that is fed by hand, on a clock that moves only with its readings. */
export async function startFridge(minute = 0) {
  const clock = {minute};
  const now = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => at(clock.minute));
  afterTest(() => now.mockRestore());
  const running = await startTestApp({
    watchers: [...coldChainWatchers, ...historyWatchers],
  });
  running.app.dispatch(
    devices.put(SERIAL, {
      id: SERIAL,
      name: 'Ward fridge',
      family: 'logger',
      model: 'L200',
      firmwareVersion: '1.2.0',
      ip: null,
      port: 80,
      hostname: null,
      lastSeenAt: null,
      addedAt: at(0),
      setupSsid: null,
    }),
  );
  return withFridge(withHelpers(running), clock);
}
