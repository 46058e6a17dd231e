import {makeBackup} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {devices} from 'devices';
import {saveToMyFiles, shareFile} from 'files';
import {alerts} from 'monitors';
import {selectSettings, settingsChanged} from 'storage/preferences';
import {HOUR, MINUTE, SECOND} from 'tools/time';
import {afterTest} from '../../../test/app';
import {startSimulatedApp} from '../../../test/simulatedApp';
import {startSamples} from './startSamples';

async function open(now = undefined) {
  const rig = await startSimulatedApp({now});
  rig.app.dispatch(
    settingsChanged(rig.app.getState(), {temperatureUnit: '°F'}),
  );
  await rig.pass(MINUTE);
  const traces = () => {
    const {storage, disk, notifier, mdns} = rig.platform;
    return [
      [...storage.entries],
      disk.paths(),
      notifier.shown.length,
      notifier.scheduled.size,
      mdns.browses,
      rig.app.getState(),
    ];
  };
  const before = traces();
  const tell = jest.fn();
  const {app, stop} = await rig.finish(startSamples(rig.app, tell));
  afterTest(stop);
  await rig.pass(5 * SECOND);
  return {rig, app, stop, tell, before, traces};
}

async function shareCsv({rig, app}) {
  const bytes = new TextEncoder().encode('\ufeffTime,Level\r\n');
  const saved: any = await rig.finish(
    saveToMyFiles(app, {
      serial: 'SAMPLE-4',
      deviceName: 'Rain tank',
      fileName: 'level.csv',
      bytes,
    }),
  );
  await rig.finish(shareFile(app, saved.value));
  return rig.platform.sharing.shared.at(-1);
}

test.each([2, 4.5, 19])(
  'opened %s hours into a day, they have one alarm and one leak',
  async hours => {
    const {app} = await open(+new Date(2026, 2, 1) + hours * HOUR);
    const kinds = Object.entries(alerts.all(app.getState())).flatMap(
      ([serial, list]) => list.map(({kind}) => `${serial} ${kind}`),
    );
    expect(kinds.sort()).toEqual(['SAMPLE-1 excursion', 'SAMPLE-5 leak']);
  },
);

test("they take the person's units, and change nothing of the real app", async () => {
  const {rig, app, before, traces} = await open();
  expect(selectSettings(app.getState()).temperatureUnit).toBe('°F');
  app.dispatch(settingsChanged(app.getState(), {theme: 'dark'}));
  await rig.pass(MINUTE);
  expect(traces()).toEqual(before);
});

test('a shared file is marked in its name and its text, and its copy goes with the samples', async () => {
  const samples = await open();
  const {path, bytes} = await shareCsv(samples);
  expect(path).toMatch(/\/SAMPLE level\.csv$/);
  expect(Buffer.from(bytes).toString()).toBe(
    '\ufeff"SAMPLE: made-up readings, not a record"\r\nTime,Level\r\n',
  );
  samples.stop();
  await samples.rig.pass(SECOND);
  expect(samples.traces()).toEqual(samples.before);
});

test('the next start removes a copy that a kill left', async () => {
  const samples = await open();
  const {path} = await shareCsv(samples);
  await samples.rig.kill();
  await samples.rig.pass(SECOND);
  expect(samples.rig.platform.disk.paths()).not.toContain(path);
});

test('no backup passes between the samples and the real app', async () => {
  const {rig, app, tell} = await open();
  const made: any = await rig.finish(makeBackup(app, ['SAMPLE-1']));
  await app.platform.sharing.share(made.value.path, 'application/octet-stream');
  const [{path, bytes}] = rig.platform.sharing.shared;
  expect(await rig.finish(restoreBackup(rig.app, path))).toEqual({
    ok: false,
    failure: 'notABackup',
  });
  expect(devices.all(rig.app.getState())).toEqual({});

  rig.platform.sharing.toPick = bytes;
  expect(await app.platform.sharing.pick('picked')).toBeNull();
  expect(tell).toHaveBeenCalledWith(expect.stringMatching(/^Leave the sample/));
});
