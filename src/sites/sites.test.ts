import {PRESETS} from 'analysis/coldChain';
import {writeReport} from 'analysis/reports';
import {fonts, linesOf} from 'analysis/reports/testing/sample';
import {selectListEntries, selectRow} from 'app/devices/list';
import {makeBackup} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {setProfile} from 'coldChain/actions';
import {readReportInput} from 'coldChain/reportInput';
import {setNote} from 'devices/placing';
import {removeDevice, renameDevice, saveDevice} from 'devices/saved';
import {
  FIRST_SITE,
  selectCurrentSite,
  selectSiteMates,
  selectSiteName,
  selectSiteOf,
  selectUnsure,
} from 'devices/sites';
import {placements, sites} from 'devices/state';
import {selectAlertList} from 'monitors/alerts/selectors';
import {setLimit} from 'monitors/limits/limits';
import {selectTankSerials} from 'tanks/selectors';
import {runAtOnce} from 'tools/steps';
import {HOUR, MINUTE, SECOND} from 'tools/time';
import {selectStatusText} from 'watch/status';
import {requestsFromNow, simulatedAppPerTest} from '../../test/simulatedApp';
import {createSite, saveDetails} from './details';

const rig = simulatedAppPerTest();
const state = () => rig.app.getState();
const serialsOf = list => list.map(({serial}) => serial);
const power = (list, on) => list.forEach(one => one.set({powerOff: !on}));
const currentName = () => selectSiteName(state(), selectCurrentSite(state()));
const silent = () =>
  serialsOf(
    selectAlertList(state()).filter(({kind}) => kind === 'silent'),
  ).sort();
const CLINIC = {name: 'Clinic', address: '1 High Street', programme: 'V-17'};

async function addWatched(count, options = {}) {
  const added = [];
  while (added.length < count) {
    const device = await rig.addSaved(options);
    setLimit(rig.app, device.serial, {
      reading: 'temperature',
      unit: '°C',
      low: null,
      high: 30,
      delayMin: 0,
    });
    added.push(device);
  }
  await rig.pass(10 * SECOND);
  return added;
}

async function walk(from, to, ip) {
  power(from, false);
  power(to, true);
  rig.platform.network.set({ip});
  await rig.pass(20 * SECOND);
}

/** Ends at the farm. */
async function twoSites(clinicSize = 2, farmSize = 2) {
  const clinic = await addWatched(clinicSize);
  saveDetails(rig.app, FIRST_SITE, CLINIC);
  await walk(clinic, [], '127.9.0.2');
  const farm = await addWatched(farmSize);
  expect(selectUnsure(state())).toEqual(serialsOf(farm));
  createSite(rig.app, 'Farm', selectUnsure(state()));
  return {clinic, farm};
}

test('the site that was left is quiet, and a power cut of the present one is not', async () => {
  const {clinic, farm} = await twoSites();
  await walk(farm, clinic, '127.9.0.1');
  expect(currentName()).toBe('Clinic');
  await rig.pass(35 * MINUTE);
  expect(silent()).toEqual([]);
  expect(
    selectListEntries(rig.app, state()).map(({concern}) => concern),
  ).toEqual(Array(4).fill('none'));
  expect(selectStatusText(rig.app, state())).toBe('2 in range · 2 not here');
  power(clinic, false);
  await rig.pass(32 * MINUTE);
  expect(silent()).toEqual(serialsOf(clinic));
});

const isAway = ({serial}) => selectRow(rig.app, state(), serial).isAway;

test.each([
  ['off Wi-Fi', (on: boolean) => rig.platform.network.set({onWifi: on})],
  [
    'with the app off screen',
    (on: boolean) => rig.platform.appState.setActive(on),
  ],
])(
  'a walk %s to a site that gives the same address leaves the first',
  async (_, turn) => {
    const {clinic, farm} = await twoSites();
    turn(false);
    power(farm, false);
    await rig.pass(3 * MINUTE);
    power(clinic, true);
    turn(true);
    await rig.pass(20 * SECOND);
    expect(currentName()).toBe('Clinic');
    expect([...farm, ...clinic].map(isAway)).toEqual([
      true,
      true,
      false,
      false,
    ]);
    await rig.pass(32 * MINUTE);
    expect(silent()).toEqual([]);
  },
);

test('a new site that gives the same address is offered, and the first is then left', async () => {
  const clinic = await addWatched(2);
  rig.platform.network.set({onWifi: false});
  power(clinic, false);
  await rig.pass(3 * MINUTE);
  rig.platform.network.set({onWifi: true});
  const farm = await addWatched(2);
  expect(selectUnsure(state())).toEqual(serialsOf(farm));
  createSite(rig.app, 'Farm', serialsOf(farm));
  await rig.pass(32 * MINUTE);
  expect([clinic.map(isAway), silent()]).toEqual([[true, true], []]);
});

test('two sites on one network are both here, and a power cut of one alerts, also across a break in Wi-Fi', async () => {
  const {clinic, farm} = await twoSites(1, 1);
  power(clinic, true);
  await rig.pass(2 * MINUTE);
  rig.platform.network.set({onWifi: false});
  power(farm, false);
  await rig.pass(MINUTE);
  rig.platform.network.set({onWifi: true});
  await rig.pass(MINUTE);
  createSite(rig.app, 'Annex', serialsOf(clinic));
  await rig.pass(32 * MINUTE);
  expect(silent()).toEqual(serialsOf(farm));
});

test('with Wi-Fi lost the present site is offline, as an only site is, and others stay away', async () => {
  const {clinic, farm} = await twoSites(1, 1);
  rig.platform.network.set({onWifi: false});
  await rig.pass(MINUTE);
  const rowOf = ({serial}) => selectRow(rig.app, state(), serial);
  expect(rowOf(farm[0])).toMatchObject({isAway: false, concern: 'offline'});
  expect(rowOf(clinic[0])).toMatchObject({isAway: true, concern: 'none'});
  await rig.pass(32 * MINUTE);
  expect(silent()).toEqual([]);
  removeDevice(rig.app, clinic[0].serial, {withRecords: true});
  expect(rowOf(farm[0])).toMatchObject({isAway: false, concern: 'offline'});
});

test('a device that is dead on arrival alerts half an hour later', async () => {
  const {clinic, farm} = await twoSites();
  await rig.pass(40 * MINUTE);
  await walk(farm, [clinic[0]], '127.9.0.1');
  await rig.pass(28 * MINUTE);
  expect(silent()).toEqual([]);
  await rig.pass(4 * MINUTE);
  expect(silent()).toEqual([clinic[1].serial]);
});

test('another site costs under a tenth of the requests, and is all asked on arrival with no multicast', async () => {
  const {clinic, farm} = await twoSites(8, 2);
  rig.platform.mdns.blocked = true;
  await rig.pass(MINUTE);
  const asked = [
    jest.spyOn(rig.app.client, 'info'),
    jest.spyOn(rig.app.client, 'status'),
  ];
  const here = farm.map(device => requestsFromNow(device, '/api/status'));
  await rig.pass(20 * MINUTE);
  const all = asked.flatMap(({mock}) => mock.calls).length;
  expect(here.flatMap(times => times()).length).toBeGreaterThan(0.9 * all);
  await walk(farm, clinic, '127.9.0.1');
  expect(clinic.map(rig.isOnline)).toEqual(Array(8).fill(true));
  await rig.restart();
  await rig.pass(2 * SECOND);
  expect([currentName(), clinic.every(rig.isOnline)]).toEqual(['Clinic', true]);
});

test('a site is found within half a minute though only its last device lives', async () => {
  const {clinic, farm} = await twoSites(5, 1);
  rig.platform.mdns.blocked = true;
  await rig.pass(2 * MINUTE);
  const last = selectSiteMates(state(), clinic[0].serial).at(-1);
  await walk(
    farm,
    clinic.filter(({serial}) => serial === last),
    '127.9.0.1',
  );
  await rig.pass(11 * SECOND);
  expect(currentName()).toBe('Clinic');
});

test('a fridge elsewhere keeps its last verdict with its time, and its report names the site', async () => {
  const [fridge] = await addWatched(1, {logDays: 2});
  setProfile(rig.app, fridge.serial, 'temperature', Object.values(PRESETS)[0]);
  await rig.pass(2 * MINUTE);
  const texts = () =>
    selectRow(rig.app, state(), fridge.serial).badges.map(({text}) => text);
  expect(texts()).toEqual([expect.stringMatching(/^No alarm as of/)]);
  saveDetails(rig.app, FIRST_SITE, CLINIC);
  await walk([fridge], [], '127.9.0.2');
  createSite(rig.app, 'Farm', serialsOf(await addWatched(1)));
  await rig.restart(5 * HOUR);
  await rig.pass(MINUTE);
  expect(selectRow(rig.app, state(), fridge.serial)).toMatchObject({
    isAway: true,
    badges: [
      {
        tone: 'muted',
        text: expect.stringMatching(/^No alarm as of \d\d:\d\d$/),
      },
    ],
  });
  const period = {start: 0, end: Date.now()};
  const input = await rig.finish(
    readReportInput(rig.app, fridge.serial, period, {}),
  );
  expect(linesOf(runAtOnce(writeReport(input, fonts)))).toContain(
    'Clinic · 1 High Street · Programme number V-17',
  );
});

test('devices that are added together, or beside known ones, raise no question', async () => {
  await addWatched(3);
  expect(selectUnsure(state())).toEqual([]);
  expect(Object.values(placements.all(state()))).toEqual([{}, {}, {}]);
});

test('tanks are added up by site, and two sites cannot share a name', async () => {
  const [a, b, c] = serialsOf(await addWatched(3, {kind: 'tank'}));
  expect(createSite(rig.app, 'Café', [c])).toBeUndefined();
  expect(createSite(rig.app, ' cafe', [b])).toBe('Another site has this name');
  expect(selectTankSerials(state(), a)).toEqual([a, b]);
});

test("a backup brings sites and notes, and changes none of this phone's", async () => {
  const {clinic, farm} = await twoSites(1, 1);
  const [left, kept] = serialsOf([...clinic, ...farm]);
  setNote(rig.app, left, 'Pharmacy');
  const made = await rig.finish(makeBackup(rig.app, [left, kept]));
  rig.app.dispatch(sites.drop(selectSiteOf(state(), left)));
  removeDevice(rig.app, left, {withRecords: true});
  saveDetails(rig.app, selectSiteOf(state(), kept), {...CLINIC, name: 'Barn'});
  await rig.pass(SECOND);
  expect((await rig.finish(restoreBackup(rig.app, made.value.path))).ok).toBe(
    true,
  );
  expect(sites.one(state(), selectSiteOf(state(), left))).toEqual(CLINIC);
  expect(placements.one(state(), left).note).toBe('Pharmacy');
  expect(selectSiteName(state(), selectSiteOf(state(), kept))).toBe('Barn');
});

test("a site's only device that is removed and added again has its name and its site back", async () => {
  const {farm} = await twoSites(1, 1);
  const [{serial, info, address}] = farm;
  renameDevice(rig.app, serial, 'Dairy');
  removeDevice(rig.app, serial, {withRecords: false});
  expect(saveDevice(rig.app, {info, address})).toMatchObject({
    name: 'Dairy',
    renamed: true,
  });
  await rig.pass(10 * SECOND);
  expect(currentName()).toBe('Farm');
  expect(selectUnsure(state())).toEqual([serial]);

  removeDevice(rig.app, serial, {withRecords: true});
  await rig.pass(SECOND);
  expect(saveDevice(rig.app, {info, address}).name).toBe(info.name);
});
