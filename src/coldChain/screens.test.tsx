import {act, fireEvent, screen} from '@testing-library/react-native';
import {PRESETS} from 'analysis/coldChain';
import {syncNow} from 'history/sync';
import {linesOf} from 'analysis/reports/testing/sample';
import {deleteFile, saveToMyFiles} from 'files/myFiles';
import {files} from 'files/state';
import {addCalibration} from 'history/choices';
import {settingsChanged} from 'storage/preferences';
import {setProfile} from './actions';
import {selectBadges} from './headline';
import {checks, profiles, reviews} from './state';
import {
  at,
  calm,
  csv,
  SERIAL,
  startFridge,
  steady,
  DAY,
  TWO_PROBES,
} from './testing/rig';
import {reportOn} from './testing/pdf';
import {open, press, showApp, type} from './testing/screens';

// Jest has no dynamic import, and cannot read jspdf's ES build.
jest.mock('jspdf', () => require('jspdf/dist/jspdf.node.min.js'));

const NOTE = 'What happened, and what was done';
const warmAt =
  (...minutes) =>
  minute =>
    minutes.includes(minute) ? 9.5 : calm(minute);

async function show(route, rows = steady(0, 100, warmAt(30, 40))) {
  const fridge = await startFridge();
  await fridge.polls('0:5');
  await fridge.log(rows);
  if (route === 'ColdChain') {
    await fridge.pick();
  }
  await showApp(fridge);
  await open(route, route === 'Tabs' ? undefined : {serial: SERIAL});
  return fridge;
}

async function showLog(text, started = undefined) {
  const fridge = started ?? (await startFridge());
  const saved: any = await saveToMyFiles(fridge.app, {
    serial: SERIAL,
    deviceName: 'Van',
    fileName: 'trip.csv',
    bytes: Buffer.from(text),
  });
  await showApp(fridge);
  await open('LogReport', {fileId: saved.value.id});
  return fridge;
}

describe('the profile sheet', () => {
  async function openCustom(from = /^Vaccine fridge/) {
    await press(/^Cold chain/);
    await press(from);
    await press(/^Custom limits/, 'radio');
  }

  test('is one tap from the list, suggests a profile, and needs initials', async () => {
    const {probeOf} = await show('Tabs');
    await press('Pick a profile for alarms');
    expect(screen.getByText('Suggested')).toBeTruthy();
    await press('Save');
    expect(screen.getByText('Enter your initials')).toBeTruthy();
    await type('Initials', 'AB');
    await press('Save');
    expect(probeOf().changes).toMatchObject([
      {profile: {id: 'vaccine-fridge'}, initials: 'AB'},
    ]);
    expect(screen.getByText(/^Above 8 °C for 20 min, from /)).toBeTruthy();
  });

  test('settles every probe at once, and the screen opens on the worst', async () => {
    const fridge = await startFridge();
    await fridge.log(
      steady(0, 100, minute => [5, minute === 30 ? -6 : -20, 90]),
      'log.csv',
      `${TWO_PROBES},Spare (°C)`,
    );
    await showApp(fridge);
    await open('ColdChain', {serial: SERIAL});
    await type('Initials', 'AB');
    await press('Save');
    expect(screen.getByText('Choose a profile, or Not in use')).toBeTruthy();
    expect(fridge.headline()).toBeUndefined();
    await act(async () =>
      fireEvent.press(
        screen.getAllByRole('button', {name: 'Choose a profile'}).at(-1),
      ),
    );
    await press(/^Not in use/, 'radio');
    await press('Save');
    expect(
      ['Fridge', 'Freezer', 'Spare'].map(
        name => fridge.probeOf(name).profile?.id,
      ),
    ).toEqual(['vaccine-fridge', 'vaccine-freezer', undefined]);
    expect(screen.getByRole('radio', {name: /^Freezer/})).toBeChecked();
    expect(screen.getByText('Review alarm')).toBeTruthy();
    await press(/^Fridge/, 'radio');
    expect(screen.queryByText('Review alarm')).toBeNull();
  });

  test.each([
    ['waits', steady(0, 100, warmAt(30, 40))],
    ['is still only on the logger', steady(0, 30)],
  ])('does not retire a probe whose alarm %s', async (_, synced) => {
    const fridge = await show('ColdChain', synced);
    fridge.setMinute(100);
    fridge.device.putFile('log.csv', csv(steady(0, 100, warmAt(30, 40))));
    await press(/^Vaccine fridge, /);
    await press(/^Vaccine fridge(?!,)/);
    await press(/^Not in use/, 'radio');
    await act(() => fridge.pass(1000));
    await press('Save');
    expect(screen.getByText("Review this probe's alarms first")).toBeTruthy();
    expect(fridge.probeOf().profile).not.toBeNull();
  });

  test('queries a later profile that does not fit the readings', async () => {
    const {probeOf} = await show('ColdChain');
    await press(/^Vaccine fridge, /);
    await press(/^Vaccine fridge(?!,)/);
    await press(/^Vaccine freezer/, 'radio');
    await press('Save');
    expect(screen.getByText(/usually reads 5.0 °C/)).toBeTruthy();
    expect(probeOf().profile.id).toBe('vaccine-fridge');
    await press('Save anyway');
    expect(probeOf().profile.id).toBe('vaccine-freezer');
  });

  test('queries 36 and 46 typed in °C, which can then be withdrawn', async () => {
    const fridge = await show('DeviceDetail', steady(0, 100));
    await openCustom();
    await type('Lowest', '36');
    await type('Highest', '46');
    await press('Use these limits');
    await type('Initials', 'AB');
    await press('Save');
    expect(screen.getByText(/you chose 36 °C to 46 °C/)).toBeTruthy();
    await press('Save anyway');
    expect(fridge.badge().tone).toBe('alarm');

    await press(/^Cold chain/);
    await press(/^Profile history/);
    await press(/^Withdraw Custom limits/);
    await press('Withdraw profile');
    expect(screen.getByText('Say why it is withdrawn')).toBeTruthy();
    await type('Reason', 'Meant °F');
    await press('Withdraw profile');
    expect(screen.getByText(/^Withdrawn .* by AB: Meant °F$/)).toBeTruthy();
    expect(fridge.probeOf().profile).toBeUndefined();
  });

  test('takes custom limits in °F, and marks a slip', async () => {
    const {app, state, probeOf} = await show('DeviceDetail');
    await act(async () =>
      app.dispatch(settingsChanged(state(), {temperatureUnit: '°F'})),
    );
    await openCustom(/^Vaccine fridge \(°F\)/);
    await type('Lowest', '35.6');
    await type('Highest', '30');
    await press('Use these limits');
    expect(screen.getByText('Must be below the highest')).toBeTruthy();
    await type('Highest', '48.2');
    await act(async () =>
      fireEvent.changeText(screen.getAllByLabelText('Only after')[1], '15'),
    );
    expect(
      screen.getByText('Above 48.2 °F for 15 min at a stretch'),
    ).toBeTruthy();
    await press('Close');
    await press('Keep editing');
    await press('Use these limits');
    await type('Initials', 'AB');
    await press('Save');
    expect(probeOf().profile).toMatchObject({
      minC: 2,
      maxC: 9,
      rules: [{limit: 2}, {limit: 9, delayMin: 15}],
    });
  });

  test('accepts an empty end, and leaves alone an alarm that was set apart from the range', async () => {
    const {probeOf} = await show('DeviceDetail');
    await openCustom();
    await act(async () =>
      fireEvent.changeText(screen.getAllByLabelText('Limit')[0], '1'),
    );
    for (const typed of ['', '1', '1.', '1.5']) {
      await type('Lowest', typed);
    }
    await type('Highest', '');
    await press('Use these limits');
    await type('Initials', 'AB');
    await press('Save');
    expect(probeOf().profile).toMatchObject({
      minC: 1.5,
      maxC: null,
      rules: [{side: 'low', limit: 1}],
    });
  });
});

test('a vaccine screen leaves out MKT, and coverage while it is whole', async () => {
  const fridge = await show('ColdChain', steady(0, 2 * DAY));
  expect(screen.getByText('Mean')).toBeTruthy();
  expect(screen.queryByText(/^Mean kinetic|^Coverage/)).toBeNull();
  await press('7 days', 'radio');
  expect(screen.getByText('Coverage')).toBeTruthy();
  expect(await act(() => reportOn(fridge, 0, DAY))).toContain(
    'Mean kinetic temperature (MKT)',
  );
});

describe('an excursion record', () => {
  const powerCut = steady(0, 400, minute =>
    minute === 20 ? 1 : minute >= 200 && minute < 330 ? 12.5 : 5,
  );

  async function openLatest() {
    const fridge = await startFridge();
    await fridge.log(powerCut);
    await fridge.pick();
    const other = await fridge.addSaved({name: 'Back fridge'});
    other.setFiles({'log.csv': csv(powerCut)});
    other.setReadings([]);
    await fridge.finish(syncNow(fridge.app, other.serial));
    setProfile(
      fridge.app,
      other.serial,
      'log:Temp (°C)',
      PRESETS['vaccine-fridge'],
      'AB',
    );
    await showApp(fridge);
    await open('ColdChain', {serial: SERIAL});
    await press('Review the latest alarm');
    return {fridge, other};
  }

  test('opens with what to do and what the call asks for, and shares as one page', async () => {
    const {fridge} = await openLatest();
    expect(screen.getByText(/^1. Mark the stock "Do not use"/)).toBeTruthy();
    await press('Share as one page');
    const page = linesOf(fridge.platform.sharing.shared[0].bytes).join(' ');
    for (const fact of [
      /Ward fridge · Temp[^·]* · L200 · Serial L-1/,
      /5.0 °C \/ 41.0 °F on \d+ Mar 2026, \d\d:[14]0/,
      /12.5 °C \/ 54.5 °F on /,
      /1, for 10 min in total, since /,
    ]) {
      expect(screen.getByText(fact)).toBeTruthy();
      expect(page).toMatch(fact);
    }
    expect(page).toContain('Duration 2 h 10 min');
    expect(page).toContain('Back fridge: Above 8 °C for 2 h 10 min');
    expect(page).toContain('Page 1 of 1');
  });

  test('covers the units that are ticked, and waits for advice until an outcome closes it', async () => {
    const {fridge, other} = await openLatest();
    const badgesOf = serial =>
      selectBadges(fridge.state(), serial).map(({text}) => text);
    const flagged = ['1 alarm not reviewed', 'Waiting for advice'];
    await type(NOTE, 'Power cut');
    await type('Case number', 'C-17');
    await press('Waiting for advice', 'radio');
    await press(/^Also cover Back fridge/, 'checkbox');
    await press('Save review');
    expect([badgesOf(SERIAL), badgesOf(other.serial)]).toEqual([
      flagged,
      flagged,
    ]);
    expect(await act(() => reportOn(fridge, 0, DAY))).toMatch(
      /1 alarm waiting for advice .*Power cut Case number: C-17 Outcome: Waiting for advice/,
    );

    await press('Record the advice');
    await type(NOTE, 'Called again');
    await press('Add note');
    expect(badgesOf(SERIAL)).toEqual(flagged);
    await press('Record the advice');
    await type(NOTE, 'Maker called back');
    await press('Told to discard the stock', 'radio');
    await press('Add note');
    expect([badgesOf(SERIAL), badgesOf(other.serial)]).toEqual([
      [flagged[0]],
      flagged,
    ]);
    expect(reviews.of(fridge.state(), SERIAL).at(-1)).toMatchObject({
      caseNumber: 'C-17',
      outcome: 'discard',
    });
  });

  test('is not asked of food', async () => {
    const fridge = await startFridge();
    await fridge.log(steady(0, 100, minute => (minute === 30 ? 9 : 3)));
    await fridge.pick('food-chilled');
    await showApp(fridge);
    await open('ColdChain', {serial: SERIAL});
    await press('Review alarm');
    expect(screen.queryByText(/Do not use|Case number/)).toBeNull();
  });
});

test('a stuck stretch is accepted from the verdict', async () => {
  const fridge = await show('ColdChain', steady(10, 2 * DAY, 4.62));
  await press('Review the stuck reading');
  await type(NOTE, 'Reference agrees');
  await press('Accept these readings');
  expect(fridge.badge().tone).toBe('good');
});

test('a check that was left open signs the figures of now, and shows a changed result first', async () => {
  const fridge = await show('ColdChain', steady(0, 100, 4));
  await press('Daily check');
  const warmer = [...steady(0, 100, 4), ...steady(100, 280, 7.6)];
  fridge.setMinute(271);
  fridge.device.putFile('log.csv', csv(warmer));
  await press('Save check');
  expect(checks.of(fridge.state(), SERIAL)).toMatchObject([
    {verdict: 'noAlarm', currentC: 7.6, maxC: 7.6},
  ]);

  await press('Daily check');
  fridge.setMinute(601);
  fridge.device.putFile('log.csv', csv([...warmer, [590, 5], [600, 5]]));
  await press('Save check');
  expect(screen.getByText(/^The result has changed/)).toBeTruthy();
  expect(checks.of(fridge.state(), SERIAL)).toHaveLength(1);
  await press('Save check');
  expect(checks.of(fridge.state(), SERIAL)[1]).toMatchObject({
    verdict: 'incomplete',
    doubts: ['gap'],
  });
});

test('a review needs a note and initials, and the check remembers the initials', async () => {
  const {state, device} = await show('ColdChain');
  await press('Review alarm');
  expect(screen.getByText('Above 8 °C for 20 min')).toBeTruthy();
  await type(NOTE, '  ');
  await type('Initials', '');
  await press('Save review');
  expect(screen.getByText('Write a short note')).toBeTruthy();
  expect(screen.getByText('Enter your initials')).toBeTruthy();
  expect(reviews.of(state(), SERIAL)).toEqual([]);

  await type(NOTE, 'Door left open');
  await press('Back');
  await press('Keep editing');
  await type('Initials', 'AB');
  await press('Save review');
  expect(screen.getByText('Alarm, reviewed')).toBeTruthy();
  expect(screen.getByText(/^AB, .*: Door left open$/)).toBeTruthy();

  device.set({powerOff: true});
  await press('Daily check');
  expect(screen.getByText('The log could not be read')).toBeTruthy();
  await press('Save check');
  expect(checks.of(state(), SERIAL)).toMatchObject([
    {initials: 'AB', synced: false, verdict: 'alarm', minC: 5, maxC: 9.5},
  ]);
});

test('one note for all leaves out an alarm that came while it was typed', async () => {
  const fridge = await show('ColdChain', steady(0, 100, warmAt(20, 60)));
  await press('Review all 2 with one note');
  expect(screen.getByText(/^Longest: Above 8 °C for 10 min/)).toBeTruthy();
  await act(() => fridge.polls('95:12 96:5'));
  await type(NOTE, 'Restocking');
  await type('Initials', 'AB');
  await press('Save review');
  expect(screen.getByText('1 alarm not reviewed')).toBeTruthy();
  expect(fridge.badge().text).toBe('1 alarm not reviewed');
});

test('the chart opens on an older spike that waits for review, and so does its day', async () => {
  const rows = steady(0, 48 * 60, minute =>
    minute === 18 * 60 ? 15 : calm(minute),
  );
  await show('ColdChain', rows);
  expect(screen.getByText('15.0 °C')).toBeTruthy();
  await press('24 h', 'radio');
  expect(screen.queryAllByText('15.0 °C').length).toBe(0);
  await press(/2026, Alarm$/);
  expect(screen.getByText('10 min outside the range')).toBeTruthy();
});

test('one tap saves and shares the report; a full disk is said, and nothing is shared', async () => {
  const {platform, state} = await show('ColdChain');
  await press('Report');
  await press(/^Last 7 days/, 'radio');
  const {capacity} = platform.disk;
  platform.disk.capacity = 0;
  await press('Save and share PDF');
  expect(screen.getByText(/Not enough storage/)).toBeTruthy();
  expect(platform.sharing.shared).toEqual([]);

  platform.disk.capacity = capacity;
  await press('Save and share PDF');
  expect(screen.getByText('Saved to My Files')).toBeTruthy();
  await press('Share');
  expect(Object.values(files.all(state()))).toMatchObject([
    {type: 'pdf', fileName: expect.stringMatching(/^Ward fridge report 2026-/)},
  ]);
  expect(
    platform.sharing.shared.map(({bytes}) =>
      Buffer.from(bytes).toString('latin1', 0, 5),
    ),
  ).toEqual(['%PDF-', '%PDF-']);
});

test('a log in My Files gets a verdict only with a unit and a profile, and keeps its own reviews', async () => {
  const {app, platform, state, finish} = await showLog(
    csv('0:41 10:50 20:41', 'Time,Temperature'),
  );
  expect(screen.queryByText(/^(No alarm|Alarm)$/)).toBeNull();
  await press('°F');
  await press('Choose a profile');
  await press('Save');
  expect(screen.getByText('10 min outside the range')).toBeTruthy();
  await press(/^Above 8 °C for 10 min/);
  await type(NOTE, 'Loading bay');
  await type('Initials', 'AB');
  await press('Save review');
  expect(screen.queryByText('1 alarm not reviewed')).toBeNull();
  await press('Save and share PDF');
  expect(linesOf(platform.sharing.shared[0].bytes).join(' ')).toMatch(
    /^trip.csv Alarm .*: Loading bay/,
  );
  expect(platform.notifier.shown).toEqual([]);
  expect(profiles.of(state(), SERIAL)).toEqual([]);

  const log = Object.values(files.all(state())).find(
    ({type: kind}) => kind !== 'pdf',
  );
  await act(() => finish(deleteFile(app, log.id)));
  expect([profiles.all(state()), reviews.all(state())]).toEqual([{}, {}]);
});

test('rows with no reading at the end of a log in My Files are a gap', async () => {
  await showLog(csv(steady(0, 200, minute => (minute < 100 ? 5 : -127))));
  await press('Choose a profile');
  await press('Save');
  expect(screen.getByText('Incomplete')).toBeTruthy();
  expect(screen.getByText('1 h 40 min with no readings')).toBeTruthy();
});

test("a device's log in My Files is judged with that device's calibration", async () => {
  const fridge = await startFridge();
  await fridge.polls('0:7');
  await fridge.log(steady(0, 100, 7));
  addCalibration(fridge.app, SERIAL, 'temp', {time: at(0), value: 7}, 8.5);
  await fridge.pick();
  await showLog(csv(steady(0, 200, 7)), fridge);
  expect(screen.getByText('1 alarm')).toBeTruthy();
});

test('a log with no temperature says so', async () => {
  await showLog(csv('0:40 10:41', 'Time,Humidity (%RH)'));
  expect(screen.getByText('No temperature in this log')).toBeTruthy();
  expect(screen.queryByText('Save and share PDF')).toBeNull();
});
