import {PRESETS} from 'analysis/coldChain';
import {takeDifference} from 'backup/differences';
import {makeBackup} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {files, IMPORTED, saveToMyFiles} from 'files';
import {withdrawSetting} from 'monitors/settings';
import {saveReview, setProfile} from './actions';
import {openLogFile} from './fileSource';
import {selectProbes, selectReviews} from './selectors';
import {profiles} from './state';
import {alarmsToReview} from './summary';
import {csv, SERIAL, startWatched, steady, warmAt} from './testing/rig';
import {evaluatedProbe} from './useCase';

test("a file's own profile and review come back with My Files", async () => {
  const fridge = await startWatched(steady(0, 100));
  async function openLog() {
    const {app, state} = fridge;
    const all = Object.values(files.all(state()));
    const source = await fridge.finish(openLogFile(app, all, {}));
    const [probe] = selectProbes(state(), source);
    const reviews = selectReviews(state(), source, probe.key);
    const waiting =
      probe.profile &&
      alarmsToReview(evaluatedProbe(app, source, probe), reviews, Date.now());
    return {source, probe, reviews, waiting};
  }
  const {value: file}: any = await saveToMyFiles(fridge.app, {
    serial: IMPORTED,
    deviceName: 'Imported',
    fileName: 'van.csv',
    bytes: Buffer.from(csv(steady(0, 100, warmAt(30)))),
  });
  const {source, probe} = await openLog();
  setProfile(fridge.app, source, probe.key, PRESETS['vaccine-fridge-f']);
  const {waiting} = await openLog();
  expect(waiting).toHaveLength(1);
  await fridge.finish(
    saveReview(fridge.app, source, probe.key, waiting, {
      note: 'Unloading',
      initials: 'CD',
    }),
  );
  const made: any = await fridge.finish(
    makeBackup(fridge.app, [], {myFiles: [file]}),
  );
  const backup = await fridge.platform.disk.read(made.value.path);
  await fridge.changePhone();
  await fridge.restore(backup);
  expect(await openLog()).toMatchObject({
    probe: {profile: {id: 'vaccine-fridge-f'}},
    reviews: [{note: 'Unloading'}],
    waiting: [],
  });
});

test('a profile that is taken from a backup keeps the initials of who chose it', async () => {
  const fridge = await startWatched(steady(0, 100), 'who-fridge');
  const backup = await fridge.changePhone();
  await fridge.sync();
  const {app, platform} = fridge;
  setProfile(app, SERIAL, fridge.probeOf().key, PRESETS.room, 'CD');
  await platform.disk.write('restored', backup);
  const {value}: any = await fridge.finish(restoreBackup(app, 'restored'));
  value.differences.forEach(one => takeDifference(app, one));
  await fridge.settle();
  expect(fridge.probeOf().changes).toMatchObject([
    {profile: {id: 'room'}, initials: 'CD'},
    {profile: {id: 'who-fridge'}, initials: 'AB'},
  ]);
});

test("a colleague's withdrawal of a wrong profile is offered, and brings back the alarm that it hid", async () => {
  const fridge = await startWatched(steady(0, 100));
  await fridge.pick('who-fridge');
  await fridge.log(steady(0, 300, warmAt(200)));
  await fridge.pick('vaccine-fridge');
  const before = profiles.of(fridge.state(), SERIAL);
  withdrawSetting(fridge.app, profiles, SERIAL, before[1], {
    initials: 'CD',
    reason: 'Wrong unit',
  });
  const backup = await fridge.changePhone();
  const {app, platform} = fridge;
  app.dispatch(profiles.put(SERIAL, before));
  await platform.disk.write('restored', backup);
  const restore = async () =>
    ((await fridge.finish(restoreBackup(app, 'restored'))) as any).value
      .differences;
  const differences = await restore();
  await fridge.settle();
  expect(fridge.verdictOn(0, 290).verdict).toBe('noAlarm');
  expect(differences).toMatchObject([{table: 'profiles'}]);

  takeDifference(app, differences[0]);
  await fridge.settle();
  expect(fridge.verdictOn(0, 290).verdict).toBe('alarm');
  expect(await restore()).toEqual([]);
});
