/** What release 1.0.0 stored must open in every later one. Change the code, never these files. */
import {readFile as readMyFile} from 'files/myFiles';
import {judgeDevice} from 'coldChain/judging';
import {selectDeviceZone} from 'history/selectors';
import {listSources} from 'history/sources';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join, sep} from 'node:path';
import {selectSettings} from 'storage/preferences';
import {startTestSite} from '../app';
import {mockClock, restore, startOn} from '../records/phone';
import {at, FRIDGE, readingsOf, TANK} from '../records/site';

const FOLDER = join(__dirname, 'format-1');
const read = path => readFileSync(join(FOLDER, path));

async function openStore() {
  const files = readdirSync(join(FOLDER, 'disk'), {recursive: true})
    .filter(path => statSync(join(FOLDER, 'disk', path)).isFile())
    .map(path => [path.replaceAll(sep, '/'), read(join('disk', path))]);
  return startOn(await startTestSite(), {
    rows: JSON.parse(read('keyValues.json').toString()),
    files: Object.fromEntries(files),
  });
}

async function openBackup() {
  const phone = await startOn(await startTestSite());
  expect(await restore(phone, read('backup.mondev'))).toEqual({
    ok: true,
    value: {devices: 2},
  });
  return phone;
}

describe.each([
  ['the next day', at(1440)],
  ['ten years on', Date.UTC(2036, 6, 1)],
])('%s', (_, now) => {
  test.each([
    ['store', openStore],
    ['backup', openBackup],
  ])('the %s opens with all its records', async (__, open) => {
    mockClock()(now);
    const {app} = await open();
    const logged = '0:5 10:5.5 20:9 30:11.5 40:6 50:5 60:5';
    expect(await readingsOf(app, FRIDGE, 'temp')).toBe(`${logged} 61:5 62:4`);
    expect(await readingsOf(app, FRIDGE, 'temp', {raw: true})).toBe(
      `${logged} 61:5.5 62:4.5`,
    );
    expect(await readingsOf(app, TANK, 'log:Level (cm)')).toBe(
      '0:150 10:150 20:149.5 30:149.5',
    );
    expect(await listSources(app, FRIDGE)).toMatchObject([
      {name: 'log.csv', modifiedAt: at(50)},
    ]);

    await judgeDevice(app, FRIDGE);
    const state = app.getState();
    expect(selectDeviceZone(state, FRIDGE).name).toBe('+02:00');
    expect(state).toMatchObject({
      storageHealth: {damaged: 0},
      devices: {
        [FRIDGE]: {name: 'Ward fridge', model: 'L200'},
        [TANK]: {name: 'Rain tank', family: 'tank'},
      },
      limits: {[FRIDGE]: [{seriesKey: 'temp', low: 1, high: 10}]},
      coldChainSetups: {
        [FRIDGE]: {
          changes: [{profile: {id: 'vaccine-fridge', minC: 2, maxC: 8}}],
        },
      },
      coldChainNotes: {
        [FRIDGE]: [
          {note: 'Door left ajar, stock checked', initials: 'AB', at: at(60)},
        ],
      },
      coldChainChecks: {
        [FRIDGE]: [
          {
            at: at(60),
            initials: 'AB',
            verdict: 'alarm',
            currentC: 5,
            minC: 5,
            maxC: 11.5,
          },
        ],
      },
      coldChainStandings: {[FRIDGE]: {unreviewed: 0}},
      coldChainReminders: {[FRIDGE]: 9},
      tankSettings: {
        [TANK]: {
          setup: {
            shape: 'rectangular',
            dims: {lengthCm: 100, widthCm: 100, heightCm: 200},
            outletCm: 10,
          },
          levels: {unit: '%', low: 25, high: null},
        },
      },
    });
    expect(state.alerts[FRIDGE]).toContainEqual(
      expect.objectContaining({
        title: 'Temperature high',
        at: at(30),
        endedAt: at(40),
      }),
    );
  });
});

test("the store keeps the app's settings and My Files", async () => {
  const {app} = await openStore();
  expect(selectSettings(app.getState()).refreshSeconds).toBe(10);
  const [file] = Object.values(app.getState().files);
  expect(Buffer.from((await readMyFile(app, file)).value).toString()).toContain(
    '2026-03-02T03:02:00+02:00,4,4.5\r\n',
  );
});
