/** What release 1.0.0 stored must open in every later one. Change the code, never these files. */
import {readFile as readMyFile} from 'files/myFiles';
import {PRESETS} from 'analysis/coldChain';
import {describeAlert} from 'monitors/alerts/kinds';
import {encodeRow} from 'storage/rows';
import {selectDeviceZone} from 'history/selectors';
import {listSources} from 'history/sources';
import {selectSettings} from 'storage/preferences';
import {startTestApp, startTestSite} from '../app';
import {createNodePlatform} from '../nodePlatform';
import {mockClock, restore, startOn, storageOf} from '../records/phone';
import {at, FRIDGE, readingsOf, TANK} from '../records/site';
import {released} from './read';

const {read, readStore} = released('format-1');

const openStore = async (more = {}) =>
  startOn(await startTestSite(), readStore(more));

async function openKilled(call) {
  const site = await startTestSite();
  const {rows, files} = readStore();
  const platform = createNodePlatform(site);
  await platform.storage.write(rows);
  platform.storage[call] = () => Promise.reject(new Error('Killed'));
  const killed = await startTestApp({site, platform});
  await killed.app.services.storage.save();
  killed.stop();
  const left = (await storageOf(killed)).rows;
  expect(left).toHaveProperty(['coldChainChecks/LG-1']);
  return startOn(site, {rows: left, files});
}

async function openBackup() {
  const phone = await startOn(await startTestSite());
  expect(await restore(phone, read('backup.mondev'))).toEqual({
    ok: true,
    value: {devices: 2, removed: 0, files: 0, differences: []},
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
    [
      'store whose migration was killed before it wrote',
      () => openKilled('write'),
    ],
    [
      'store whose migration was killed before it removed',
      () => openKilled('remove'),
    ],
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

    await app.services.monitors.evaluate(FRIDGE);
    const state = app.getState();
    expect(selectDeviceZone(state, FRIDGE).name).toBe('+02:00');
    expect(state).toMatchObject({
      storageHealth: {damaged: 0},
      devices: {
        [FRIDGE]: {name: 'Ward fridge', model: 'L200'},
        [TANK]: {name: 'Rain tank', family: 'tank'},
      },
      alertLimits: {
        [FRIDGE]: [{reading: 'temp', low: 1, high: 10, from: at(0)}],
      },
      profiles: {
        [FRIDGE]: [{reading: 'temp', profile: PRESETS['vaccine-fridge']}],
      },
      reviews: {
        [FRIDGE]: [
          {note: 'Door left ajar, stock checked', initials: 'AB', at: at(60)},
        ],
      },
      checks: {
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
      coldChainSummaries: {[FRIDGE]: {probes: [{unreviewed: 0}]}},
      coldChainReminders: {[FRIDGE]: {hours: [9], days: [0, 1, 2, 3, 4, 5, 6]}},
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
    expect(
      state.alerts[FRIDGE].map(alert => ({
        ...alert,
        ...describeAlert(alert, selectSettings(state)),
      })),
    ).toMatchObject([
      {
        body: 'Reached 11.5 °C against a limit of 8.0 °C. Out for 20 min from 2 Mar 2026, 02:20.',
        seen: false,
      },
      {title: 'Temperature high', start: at(30), end: at(40), seen: false},
      {title: 'Alarm, too warm', start: at(20), end: at(40), seen: true},
    ]);
    expect(app.platform.notifier.shown).toEqual([]);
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

test('no row of a former table is left once the store has been saved', async () => {
  const phone = await openStore();
  await phone.app.services.storage.save();
  expect(
    [...phone.platform.storage.entries.keys()].filter(key =>
      /^(limits|coldChain(Setups|Notes|Checks|Alarms|Standings))\//.test(key),
    ),
  ).toEqual([]);
});

test('alerts that were stored as words keep their words, and get their figures back', async () => {
  const worded = [
    [
      'tank/low',
      'alarm',
      'Tank low',
      'The level fell to 1,380 L, below your low level of 25%.',
    ],
    [
      'tank/fastFall',
      'alarm',
      'Falling fast',
      '320 L went in 2 h 5 min, far more than usual. Look for an open tap or a burst pipe.',
    ],
    [
      'tank/leak',
      'warning',
      'Possible leak',
      'The level falls by about 5.1 L an hour in the quiet hours, night after night.',
    ],
    [
      'battery',
      'warning',
      'Battery low',
      '18% is left. Charge or replace it soon.',
    ],
    [
      'files/cutShort',
      'warning',
      'Download not finished',
      'Mondev closed before a.csv was saved.',
    ],
  ];
  const row = worded.map(([condition, tone, title, body], index) => ({
    ...{
      condition,
      tone,
      title,
      body,
      figures: [],
      at: at(9 - index),
      endedAt: at(10),
      seen: true,
    },
  }));
  const {app} = await openStore({[`alerts/${TANK}`]: encodeRow(1, row)});
  const list = app.getState().alerts[TANK];
  expect(list.map(({kind}) => kind)).toEqual([
    'tankLevel',
    'fastFall',
    'leak',
    'battery',
    'message',
  ]);
  expect(
    list.map(alert => describeAlert(alert, selectSettings(app.getState()))),
  ).toEqual(worded.map(([, tone, title, body]) => ({tone, title, body})));
});

test('a profile that was stopped stays stopped, and one saved with the clock set back stays the later', async () => {
  const {
    changes: [first],
    ...setup
  } = JSON.parse(readStore().rows['coldChainSetups/LG-1'].split('\t')[0]).row;
  const changes = [first, {from: 0, profile: {...first.profile, id: 'custom'}}];
  const {app} = await openStore({
    'coldChainSetups/LG-1': encodeRow(1, {...setup, changes, stopped: true}),
  });
  expect(
    app.getState().profiles[FRIDGE].map(({profile}) => profile?.id),
  ).toEqual(['vaccine-fridge', 'custom', undefined]);
});
