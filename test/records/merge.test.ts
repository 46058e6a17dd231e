import {PRESETS} from 'analysis/coldChain';
import {selectBackupDevices} from 'backup/makeBackup';
import {deviceRemoved, devices} from 'devices/state';
import {setProfile} from 'coldChain/actions';
import {choose} from 'history/choices';
import {selectChoices} from 'history/selectors';
import {tables} from 'app/store';
import type {Table} from 'storage/table';
import {startTestApp} from '../app';
import {backUp, mockClock, restore, startOn, storageOf} from './phone';
import {
  at,
  FRIDGE,
  FRIDGE_LOG,
  logOf,
  makeRecords,
  readingsOf,
  reviewAlarms,
  signCheck,
  take,
  TANK,
} from './site';

const fridgeLog = (...more) =>
  logOf('Temperature (°C)', [...FRIDGE_LOG, ...more]);

async function startSite() {
  const phone = await startTestApp();
  const setClock = mockClock();
  await makeRecords(phone.app, setClock);
  return {phone, site: phone.site, setClock};
}

test("a backup carries every table, but for this phone's own and those that are worked out again", async () => {
  const {phone, site} = await startSite();
  const fresh = await startOn(site);
  await restore(fresh, await backUp(phone));
  await fresh.app.services.monitors.idle();
  // Sites belong to no one device, and have entries of their own.
  const isCarried = ({merge, name}: Table) => !!merge || name === 'sites';
  const leftOut = tables
    .filter(table => !isCarried(table))
    .map(({name}) => name);
  expect(leftOut.sort()).toEqual([
    'coldChainSummaries',
    'downloadsUnderWay',
    'fileMoves',
    'files',
    'historySummaries',
    'lastBackups',
    'lastHealth',
    'lostRows',
    'previousAddresses',
    'restoreUnderWay',
    'savedLog',
    'settings',
    'tankFigures',
    'updatesUnderWay',
    'watch',
  ]);
  for (const {name} of tables.filter(isCarried)) {
    expect({[name]: fresh.app.getState()[name]}).toEqual({
      [name]: phone.app.getState()[name],
    });
  }
  expect(fresh.platform.notifier.shown).toEqual([]);
});

test("two phones that swap backups both hold each one's reviews and checks, and keep their own profiles", async () => {
  const {phone: one, site, setClock} = await startSite();
  const other = await startOn(site, await storageOf(one));

  setClock(at(90));
  await take(one.app, FRIDGE, fridgeLog(5, 5, 1, 5), at(90));
  await reviewAlarms(one.app, 'Thermostat turned down', 'AB');
  await signCheck(one.app, 'AB');
  setProfile(one.app, FRIDGE, 'temp', PRESETS['who-fridge']);

  setClock(at(100));
  await take(other.app, FRIDGE, fridgeLog(5, 5, 1, 5, 5), at(100));
  await reviewAlarms(other.app, 'Moved off the back wall', 'CD');
  await signCheck(other.app, 'CD');
  setProfile(other.app, FRIDGE, 'temp', PRESETS['food-chilled']);

  const backups = [await backUp(one), await backUp(other)];
  for (const phone of [one, other]) {
    for (const backup of [...backups, ...backups]) {
      await restore(phone, backup);
    }
    await phone.app.services.monitors.evaluate(FRIDGE);
    const state = phone.app.getState();
    expect(state.reviews[FRIDGE].map(({note}) => note)).toEqual([
      'Door left ajar, stock checked',
      'Thermostat turned down',
      'Moved off the back wall',
    ]);
    expect(
      state.checks[FRIDGE].map(check => [check.at, check.initials]),
    ).toEqual([
      [at(60), 'AB'],
      [at(90), 'AB'],
      [at(100), 'CD'],
    ]);
    expect(state.profiles[FRIDGE].map(({profile}) => profile.id)).toEqual([
      'vaccine-fridge',
      phone === one ? 'who-fridge' : 'food-chilled',
    ]);
    expect(state.coldChainSummaries[FRIDGE].probes[0].unreviewed).toBe(0);
    expect(await readingsOf(phone.app, FRIDGE, 'temp')).toMatch(
      / 70:4.5 80:0.5 90:4.5 100:4.5$/,
    );
  }
});

test("a new phone that synced first takes the backup's device clock, unless its own was chosen", async () => {
  const {phone, site} = await startSite();
  const backup = await backUp(phone);
  const fresh = await startOn(site);
  await take(fresh.app, FRIDGE, fridgeLog(), at(50));
  await restore(fresh, backup);
  expect(selectChoices(fresh.app.getState(), FRIDGE).zone).toBe('+02:00');
  expect(await readingsOf(fresh.app, FRIDGE, 'temp')).toBe(
    await readingsOf(phone.app, FRIDGE, 'temp'),
  );

  choose(fresh.app, FRIDGE, {zone: 'UTC'});
  await restore(fresh, backup);
  expect(selectChoices(fresh.app.getState(), FRIDGE).zone).toBe('UTC');
});

test('the kept records of a removed device can be backed up', async () => {
  const {phone, site} = await startSite();
  phone.app.dispatch(devices.drop(FRIDGE));
  phone.app.dispatch(deviceRemoved({serial: FRIDGE, withRecords: false}));
  expect(selectBackupDevices(phone.app.getState())).toEqual([
    {
      id: TANK,
      name: 'Rain tank',
      detail: expect.stringMatching(/^TK-1\nDeleted on/),
    },
    {id: FRIDGE, name: 'Records of a removed device', detail: FRIDGE},
  ]);
  const fresh = await startOn(site);
  await restore(fresh, await backUp(phone));
  expect(fresh.app.getState().checks[FRIDGE]).toHaveLength(1);
  expect(await readingsOf(fresh.app, FRIDGE, 'temp')).toMatch(/^0:5 10:5.5 /);
});
