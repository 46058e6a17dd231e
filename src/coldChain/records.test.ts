import {PRESETS} from 'analysis/coldChain';
import {removeDevice, renameDevice} from 'devices/saved';
import {FIRST_SITE} from 'devices/sites';
import {HOUR as HOUR_MS, MINUTE} from 'tools/time';
import {localZone, startOfDay} from 'tools/zone';
import {setProfile} from './actions';
import {setSiteReminder} from './reminders';
import {selectLastInitials} from './selectors';
import {checks, EVERY_DAY, reviews} from './state';
import {
  at,
  DAY,
  HOUR,
  SERIAL,
  startFridge,
  startWatched,
  steady,
  warmAt,
} from './testing/rig';

const ROWS = steady(0, 100, warmAt(20, 60));

describe('a daily check', () => {
  test('takes the live reading, not the last row', async () => {
    const fridge = await startWatched(steady(0, 100, 4));
    await fridge.polls('93:7.6');
    expect(await fridge.check()).toMatchObject([
      {currentC: 7.6, minC: 4, maxC: 7.6},
    ]);
  });

  test('of an offline fridge has no current value, and does not close its days', async () => {
    const friday = steady(0, DAY);
    const fridge = await startWatched(friday);
    await fridge.polls(`${3 * DAY}:5`);
    fridge.device.set({powerOff: true});
    await fridge.pass(MINUTE);
    expect(await fridge.check()).toMatchObject([
      {synced: false, verdict: 'incomplete', currentC: null},
    ]);
    fridge.device.heal();
    await fridge.polls(`${3 * DAY + 2}:5`);
    expect(fridge.badge().text).toMatch(/^Incomplete/);
    await fridge.log([
      ...friday,
      ...steady(DAY, 3 * DAY, minute => (minute % 60 ? 7 : 7.1)),
    ]);
    expect(await fridge.check()).toMatchObject([
      {verdict: 'noAlarm', maxC: 7.1},
    ]);
  });

  test('made while a log is over 100 MB clears no gap', async () => {
    const fridge = await startWatched([...steady(0, 100), ...steady(600, 700)]);
    fridge.device.putFile('huge.csv', new Uint8Array(105 * 2 ** 20));
    expect(await fridge.check()).toMatchObject([
      {synced: false, verdict: 'incomplete'},
    ]);
    fridge.device.setFiles({});
    await fridge.log([...steady(0, 100), ...steady(600, 720)]);
    expect(fridge.badge().text).toBe('Incomplete: readings are missing');
  });

  test('made while a log is over 100 MB clears no alarm that it held', async () => {
    const earlier = steady(0, 100);
    const fridge = await startWatched(earlier);
    await fridge.log(steady(600, 700), 'later.csv');
    fridge.device.putFile('huge.csv', new Uint8Array(105 * 2 ** 20));
    await fridge.check();
    await fridge.log(steady(100, 600, warmAt(300)), 'huge.csv');
    expect(fridge.badge().text).toBe('1 alarm not reviewed');
    await fridge.review();
    expect(await fridge.check()).toMatchObject([{verdict: 'alarm', maxC: 9}]);
  });

  test.each([
    ['at once', 0],
    ['after a few polls', 3],
  ])(
    'made while the phone is a day ahead, %s, clears no alarm that came after',
    async (_, polls) => {
      const fridge = await startWatched(steady(0, 100));
      const {clock} = fridge.device;
      fridge.device.clock = time => clock(time - DAY * MINUTE);
      fridge.setMinute(DAY + 90);
      for (let poll = 1; poll <= polls; poll++) {
        await fridge.polls(`${DAY + 90 + poll}:5`);
      }
      await fridge.check();
      fridge.device.clock = clock;
      fridge.setMinute(95);
      await fridge.log(steady(0, 2 * DAY, warmAt(5 * HOUR)));
      expect(fridge.badge().text).toBe('1 alarm not reviewed');
      await fridge.review();
      expect(await fridge.check()).toMatchObject([{verdict: 'alarm', maxC: 9}]);
    },
  );

  test('made while the phone is a day ahead clears nothing that came after', async () => {
    const fridge = await startWatched(steady(0, 100));
    const {clock} = fridge.device;
    fridge.device.clock = time => clock(time - DAY * MINUTE);
    fridge.setMinute(DAY + 90);
    await fridge.check();
    fridge.device.clock = clock;
    fridge.setMinute(95);
    await fridge.log([...steady(0, 5 * HOUR), ...steady(10 * HOUR, 2 * DAY)]);
    expect(fridge.badge().text).toBe('Incomplete: readings are missing');
  });
});

describe('a restore', () => {
  test("keeps both phones' reviews and checks once each, and this phone's profile", async () => {
    const fridge = await startWatched(ROWS.slice(0, 5), 'who-fridge');
    await fridge.check('AB');
    const backup = await fridge.changePhone();
    await fridge.log(ROWS);
    await fridge.pick();
    await fridge.check('CD');
    await fridge.restore(backup);
    await fridge.restore(backup);
    expect(checks.of(fridge.state(), SERIAL)).toMatchObject([
      {initials: 'AB'},
      {initials: 'CD'},
    ]);
    expect(fridge.probeOf().changes).toMatchObject([
      {profile: PRESETS['vaccine-fridge']},
    ]);
    expect(fridge.waiting()).toHaveLength(2);
    expect(selectLastInitials(fridge.state())).toBe('CD');
    await fridge.polls('95:12');
    expect(fridge.notified()).toHaveLength(2);
  });

  test('does not start a watch that this phone stopped, nor stop one that is on', async () => {
    const fridge = await startWatched(ROWS);
    const watching = await fridge.changePhone();
    await fridge.log(ROWS);
    await fridge.pick();
    await fridge.pick(null);
    await fridge.restore(watching);
    expect(fridge.probeOf().profile).toBeNull();

    const stopped = await fridge.changePhone();
    await fridge.log(ROWS);
    await fridge.pick();
    await fridge.restore(stopped);
    expect(fridge.badge().text).toBe('2 alarms not reviewed');
  });

  test('onto an empty phone brings the alarms and their reviews', async () => {
    const fridge = await startWatched(ROWS.slice(0, 5));
    await fridge.review('First');
    await fridge.log(ROWS);
    const backup = await fridge.changePhone();
    await fridge.restore(backup);
    await fridge.restore(backup);
    expect(reviews.of(fridge.state(), SERIAL)).toMatchObject([{note: 'First'}]);
    expect(fridge.waiting()).toMatchObject([{start: at(60)}]);
    expect(fridge.badge().text).toBe('1 alarm not reviewed');
  });
});

describe('one damaged character', () => {
  async function damage(fridge, table) {
    await fridge.finish(fridge.app.services.storage.save());
    const {storage} = fridge.platform;
    const key = [...storage.entries.keys()]
      .filter(one => one.startsWith(`${table}:`))
      .sort()
      .at(-1);
    storage.entries.set(key, storage.entries.get(key).replace('row', 'rox'));
    await fridge.reopen();
  }

  test('costs one check at most', async () => {
    const fridge = await startWatched(steady(0, 100));
    await fridge.check('AB');
    fridge.setMinute(95);
    await fridge.check('CD');
    await damage(fridge, 'checks');
    expect(checks.of(fridge.state(), SERIAL)).toMatchObject([{initials: 'AB'}]);
  });

  test.each([
    ['a later profile', ['who-fridge', 'vaccine-fridge']],
    ['the only profile', ['vaccine-fridge']],
  ])('in %s is told, and leaves nothing green', async (_, ids) => {
    const fridge = await startFridge();
    await fridge.log(steady(0, 100));
    for (const id of ids) {
      await fridge.pick(id);
    }
    await damage(fridge, 'profiles');
    await fridge.reopen();
    expect(fridge.badge()).toMatchObject({
      tone: 'warning',
      text: expect.stringMatching(/setting was lost/),
    });
  });
});

test('the reminder skips a day that is done, and follows its device', async () => {
  const midnight = startOfDay(at(2 * DAY), localZone());
  const fridge = await startFridge((midnight + 6 * HOUR_MS - at(0)) / MINUTE);
  await fridge.log(ROWS);
  await fridge.pick();
  async function next() {
    await fridge.finish(fridge.app.services.reminders.plan());
    return [...fridge.platform.notifier.scheduled.values()]
      .filter(({id}) => id.startsWith('check/'))
      .sort((a, b) => a.at - b.at)[0];
  }
  fridge.platform.notifier.permission = 'unasked';
  await fridge.finish(
    setSiteReminder(fridge.app, FIRST_SITE, {hours: [9], days: EVERY_DAY}),
  );
  expect(await next()).toMatchObject({
    at: midnight + 9 * HOUR_MS,
    serial: SERIAL,
  });

  await fridge.check();
  await fridge.reopen();
  renameDevice(fridge.app, SERIAL, 'Clinic');
  expect(await next()).toMatchObject({
    at: midnight + 33 * HOUR_MS,
    body: 'Time to check Clinic.',
  });
  removeDevice(fridge.app, SERIAL, {withRecords: false});
  expect(await next()).toBeUndefined();
});

test('one reminder serves the site on its days, and a morning check leaves the second round due', async () => {
  const monday = startOfDay(at(7 * DAY + 12 * HOUR), localZone());
  const fridge = await startFridge((monday + 7 * HOUR_MS - at(0)) / MINUTE);
  await fridge.log(ROWS);
  await fridge.pick();
  await fridge.finish(
    setSiteReminder(fridge.app, FIRST_SITE, {hours: [9, 17], days: [0, 2]}),
  );
  const later = await fridge.addSaved({name: 'Added later'});
  await fridge.settle();
  setProfile(
    fridge.app,
    later.serial,
    'temperature',
    PRESETS['vaccine-fridge'],
  );
  await fridge.check();
  await fridge.finish(fridge.app.services.reminders.plan());
  expect(
    [...fridge.platform.notifier.scheduled.values()]
      .filter(({id}) => id.startsWith('check/'))
      .sort((a, b) => a.at - b.at)
      .slice(0, 4)
      .map(reminder => [(reminder.at - monday) / HOUR_MS, reminder.body]),
  ).toEqual([
    [9, 'Time to check Added later.'],
    [17, 'Time to check 2 units.'],
    [48 + 9, 'Time to check 2 units.'],
    [48 + 17, 'Time to check 2 units.'],
  ]);
});
