/** What release 2.0.0 stored must open in every later one. Change the code, never these files. */
import {PRESETS} from 'analysis/coldChain';
import {selectCertificates} from 'coldChain/certificates';
import {selectSiteName, selectSiteOf} from 'devices';
import {pathOfAttachment} from 'files/attachments';
import {readFile as readMyFile} from 'files/myFiles';
import {selectSettings} from 'storage/preferences';
import {startTestSite} from '../app';
import {mockClock, restore, startOn} from '../records/phone';
import {at, FRIDGE, readingsOf, TANK} from '../records/site';
import {released} from './read';

const {read, readStore} = released('format-2');

const openStore = async () => startOn(await startTestSite(), readStore());

async function openBackup() {
  const phone = await startOn(await startTestSite());
  expect(await restore(phone, read('backup.mondev'))).toMatchObject({
    ok: true,
    value: {devices: 2, files: 1, differences: []},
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
    const {app, platform} = await open();
    expect(await readingsOf(app, FRIDGE, 'temp')).toBe(
      '0:5 10:5.5 20:9 30:11.5 40:6 50:5 60:5 61:5 62:4',
    );
    expect(await readingsOf(app, TANK, 'log:Level (cm)')).toBe(
      '0:150 10:150 20:149.5 30:149.5',
    );

    await app.services.monitors.evaluate(FRIDGE);
    const state = app.getState();
    expect(selectSiteName(state, selectSiteOf(state, FRIDGE))).toBe('Clinic');
    expect(state).toMatchObject({
      storageHealth: {damaged: 0},
      devices: {[FRIDGE]: {name: 'Ward fridge'}, [TANK]: {name: 'Rain tank'}},
      placements: {[FRIDGE]: {note: 'Ward 2'}},
      historyChoices: {[FRIDGE]: {zone: '+02:00'}},
      deletions: {[TANK]: [{name: 'Spare', initials: 'AB'}]},
      replacements: {[FRIDGE]: [{serial: 'LG-0', until: at(-1440)}]},
      calibrations: {[FRIDGE]: [{offset: -0.5, from: at(61)}, {offset: 49}]},
      calibrationWithdrawals: {[FRIDGE]: [{key: 'log:Door', reason: 'A slip'}]},
      alertLimits: {[FRIDGE]: [{reading: 'temp', low: 1, high: 10}]},
      profiles: {[FRIDGE]: [{profile: PRESETS['vaccine-fridge']}]},
      reviews: {[FRIDGE]: [{note: 'Door left ajar, stock checked'}]},
      checks: {[FRIDGE]: [{at: at(60), initials: 'AB', maxC: 11.5}]},
      coldChainReminders: {[FRIDGE]: {hours: [9, 16], days: [0, 1, 2, 3, 4]}},
      coldChainSummaries: {[FRIDGE]: {probes: [{unreviewed: 0}]}},
      tankSettings: {[TANK]: {setup: {outletCm: 10}, levels: {low: 25}}},
      tankBills: {[TANK]: [{litres: 900}]},
    });
    expect(state.alerts[FRIDGE]).toMatchObject([
      {kind: 'limit', start: at(30), end: at(40)},
      {kind: 'excursion', start: at(20), end: at(40)},
    ]);
    expect(platform.notifier.shown).toEqual([]);

    const [certificate] = selectCertificates(state, FRIDGE);
    expect(certificate).toMatchObject({number: 'C-1', expiry: '2027-01-05'});
    expect(platform.disk.text(pathOfAttachment(certificate.file))).toBe(
      'A scan of the certificate',
    );
    const [file] = Object.values(state.files);
    expect(
      Buffer.from((await readMyFile(app, file)).value).toString(),
    ).toContain('2026-03-02T03:02:00+02:00,4,4.5\r\n');
  });
});

test("the store keeps the app's settings", async () => {
  const {app} = await openStore();
  expect(selectSettings(app.getState())).toMatchObject({
    refreshSeconds: 10,
    temperatureUnit: '°F',
    volumeUnit: 'US gal',
  });
});
