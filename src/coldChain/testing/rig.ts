/** The whole app with one simulated fridge, whose log and live readings the test writes. */
import {findVerdict, PRESETS} from 'analysis/coldChain';
import {makeBackup} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {saveDevice} from 'devices/saved';
import {keepAttachment, pickAttachment} from 'files';
import {syncNow} from 'history/sync';
import {at, csv, pairs, SERIAL} from 'history/testing/rig';
import {alerts} from 'monitors/alerts/state';
import {MINUTE} from 'tools/time';
import {startSimulatedApp} from '../../../test/simulatedApp';
import {startTestApp} from '../../../test/app';
import {saveReview, setProfile, signCheck} from '../actions';
import {saveCertificate} from '../certificates';
import {selectBadges, selectHeadline} from '../headline';
import {selectCircumstances, selectProbes, selectReviews} from '../selectors';
import {checks} from '../state';
import {alarmsToReview} from '../summary';
import {evaluatedProbe} from '../useCase';

export {at, csv, SERIAL};

/** In minutes, as every time here is. */
export const HOUR = 60;
export const DAY = 24 * HOUR;
export const TWO_PROBES = 'Time,Fridge (°C),Freezer (°C)';

/** In range, and never still for long enough to look stuck. */
export const calm = minute => (Math.floor(minute / (6 * HOUR)) % 2 ? 5.1 : 5);

export const warmAt =
  (...minutes) =>
  minute =>
    minutes.includes(minute) ? 9 : calm(minute);

/** Rows every `step` minutes from `from` up to `to`. A function may give one value for each probe. */
export const steady = (from, to, value: any = calm, step = 10) =>
  Array.from({length: Math.ceil((to - from) / step)}, (_, index) => {
    const minute = from + index * step;
    return [minute, typeof value === 'function' ? value(minute) : value].flat();
  });

/** The clock moves only with the readings that the test gives, or by `setMinute`. */
export async function startFridge(minute = 0) {
  const rig = await startSimulatedApp({now: at(minute), delays: {reply: 0}});
  const device = await rig.plugIn({serial: SERIAL, name: 'Ward fridge'});
  device.setFiles({});
  device.setReadings([]);
  device.clock = time => time - (time % MINUTE);
  const save = ({app}) =>
    saveDevice(app, {info: device.info, address: device.address});
  save(rig);

  const state = () => rig.app.getState();
  const probeOf = (label = undefined) =>
    selectProbes(state(), SERIAL).find(
      ({series}) => !label || series?.label.startsWith(label),
    );
  const evaluated = (label = undefined) =>
    evaluatedProbe(rig.app, SERIAL, probeOf(label));

  const fridge = Object.assign(rig, {
    device,
    state,
    probeOf,
    evaluated,
    setMinute: next => rig.jumpTo(at(next)),
    /** Lets the app finish what it has begun. */
    async settle() {
      await rig.finish(rig.app.services.poller.pollNow());
      await rig.pass(1);
      await rig.finish(rig.app.services.monitors.evaluate(SERIAL));
    },
    sync: () => rig.finish(syncNow(rig.app, SERIAL)),

    /** Puts a log on the device and syncs, at the minute of its last row unless that is past. */
    async log(rows, name = 'log.csv', header = undefined) {
      const all = typeof rows === 'string' ? pairs(rows) : rows;
      rig.jumpTo(Math.max(Date.now() + 1, at(all.at(-1)[0])));
      device.putFile(name, csv(all, header));
      await fridge.sync();
      await fridge.settle();
    },
    /** One poll at each `minute:value`. */
    async polls(text, label = 'Temp') {
      for (const [next, value] of pairs(text)) {
        rig.jumpTo(Math.max(Date.now(), at(next)));
        device.setReadings([{key: 'temp', label, value, unit: '°C'}]);
        await fridge.settle();
      }
      device.setReadings([]);
    },
    async pick(profile: any = 'vaccine-fridge', label = undefined) {
      const {key} = probeOf(label);
      setProfile(rig.app, SERIAL, key, PRESETS[profile] ?? profile, 'AB');
      await fridge.settle();
    },

    badge: () => selectBadges(state(), SERIAL)[0],
    headline: () => selectHeadline(state(), SERIAL),
    notified: () => rig.platform.notifier.shown,
    alerts: () => alerts.one(state(), SERIAL) ?? [],
    verdictOn: (from, to, label = undefined) =>
      findVerdict(
        evaluated(label),
        {start: at(from), end: at(to)},
        selectCircumstances(state(), SERIAL, probeOf(label).key, Date.now()),
      ),
    waiting: (label = undefined) =>
      alarmsToReview(
        evaluated(label),
        selectReviews(state(), SERIAL, probeOf(label).key),
        Date.now(),
      ),
    review: (note = 'Door left open', label = undefined) =>
      rig.finish(
        saveReview(rig.app, SERIAL, probeOf(label).key, fridge.waiting(label), {
          note,
          initials: 'AB',
        }),
      ),
    /** Gives the lines that it signed. */
    async check(initials = 'AB') {
      const before = checks.of(state(), SERIAL);
      const synced = (await fridge.sync()).ok;
      await rig.finish(signCheck(rig.app, SERIAL, {initials, synced}));
      return checks.of(state(), SERIAL).filter(one => !before.includes(one));
    },

    /** Saves a certificate, with a file if `content` is given. */
    async certify(number, date, expiry, content = undefined, more = {}) {
      const {app, platform} = rig;
      platform.sharing.toPick = content ? Buffer.from(content) : null;
      platform.sharing.nameToPick = `${number}.pdf`;
      const {value: picked}: any = await rig.finish(pickAttachment(app));
      picked && (await keepAttachment(app, picked, picked.path));
      const file = picked && {name: picked.name, sha256: picked.sha256};
      await rig.finish(
        saveCertificate(app, SERIAL, {
          ...{id: number, number, date, expiry, ...(file && {file})},
          ...{laboratory: 'Acme Lab', initials: 'AB', ...more},
        }),
      );
    },

    async reopen() {
      await rig.restart();
      await fridge.settle();
    },
    /** Ends the app, and starts one on an empty phone. Gives the old phone's backup. */
    async changePhone() {
      const made: any = await rig.finish(makeBackup(rig.app, [SERIAL]));
      const backup = await rig.platform.disk.read(made.value.path);
      rig.stop();
      const {app, store, stop, platform} = await startTestApp({site: rig.site});
      save(Object.assign(rig, {app, store, stop, platform}));
      await fridge.settle();
      return backup;
    },
    async restore(backup) {
      await rig.platform.disk.write('restored', backup);
      await rig.finish(restoreBackup(rig.app, 'restored'));
      await fridge.settle();
    },
  });
  await fridge.settle();
  return fridge;
}

/** A fridge with a log and a profile. */
export async function startWatched(rows, profile = undefined) {
  const fridge = await startFridge();
  await fridge.log(rows);
  await fridge.pick(profile);
  return fridge;
}
