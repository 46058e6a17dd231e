import {PRESETS} from 'analysis/coldChain';
import {removeDevice, renameDevice} from 'devices/saved';
import {HOUR} from 'tools/time';
import {localZone, startOfDay} from 'tools/zone';
import {draftCheck, saveCheck} from './actions';
import {setReminder} from './reminder';
import {selectLastInitials} from './selectors';
import {checks, notes, setups, tables} from './state';
import {at, SERIAL, startFridge, steady} from './testing/rig';

const ROWS = steady(0, 100, minute => ([20, 60].includes(minute) ? 9 : 5));

async function check({app}, initials) {
  await saveCheck(app, SERIAL, {
    ...(await draftCheck(app, SERIAL, true)),
    initials,
  });
}

/** The rows that a backup holds, as they come out of its file. */
const backUp = ({app}) =>
  tables.flatMap((table: any) => {
    const row = table.merge && table.one(app.getState(), SERIAL);
    return row
      ? [[table, table.schema.parse(JSON.parse(JSON.stringify(row)))]]
      : [];
  });

async function restore(fridge, rows) {
  for (const [table, theirs] of rows) {
    const mine = table.one(fridge.app.getState(), SERIAL);
    fridge.app.dispatch(
      table.put(SERIAL, mine ? table.merge(mine, theirs) : theirs),
    );
  }
  await fridge.judged();
}

describe('backups', () => {
  test("both phones' notes, checks and profiles are kept, and each only once", async () => {
    const old = await startFridge();
    await old.log(ROWS.slice(0, 5));
    await old.pick();
    await old.review('First');
    await check(old, 'AB');
    const rows = backUp(old);

    const fridge = await startFridge();
    await fridge.log(ROWS);
    await fridge.pick('who-fridge');
    await check(fridge, 'CD');
    await restore(fridge, rows);
    await restore(fridge, [...rows, ...backUp(fridge)]);

    const state = fridge.app.getState();
    expect(notes.one(state, SERIAL)).toMatchObject([{note: 'First'}]);
    expect(checks.one(state, SERIAL)).toMatchObject([
      {initials: 'AB'},
      {initials: 'CD'},
    ]);
    expect(setups.one(state, SERIAL).changes).toEqual([
      {from: at(40), profile: PRESETS['vaccine-fridge']},
      {from: at(90), profile: PRESETS['who-fridge']},
    ]);
    expect(await fridge.waiting()).toMatchObject([{start: at(60)}]);
    expect(selectLastInitials(state)).toBe('CD');
  });

  test('an unreviewed alarm is flagged even where its readings did not come along', async () => {
    const old = await startFridge();
    await old.log(ROWS);
    await old.pick();
    const fridge = await startFridge();
    await restore(fridge, backUp(old));
    expect(fridge.glance().text).toBe('2 alarms not reviewed');
    await fridge.review();
    expect(fridge.glance().text).toBe('No temperature');
  });
});

test('the reminder skips a day that is done, and follows its device', async () => {
  const zone = localZone();
  const midnight = startOfDay(at(2 * 1440), zone);
  const fridge = await startFridge((midnight + 6 * HOUR - at(0)) / 60_000);
  await fridge.log(ROWS);
  await fridge.pick();
  const scheduled = ({platform}) => [...platform.notifier.scheduled.values()];
  fridge.platform.notifier.permission = 'unasked';
  await setReminder(fridge.app, SERIAL, 9);
  expect(scheduled(fridge)).toMatchObject([
    {at: midnight + 9 * HOUR, repeat: 'daily', serial: SERIAL},
  ]);

  await check(fridge, 'AB');
  const again = await fridge.restart();
  renameDevice(again.app, SERIAL, 'Clinic');
  expect(scheduled(again)).toMatchObject([
    {at: midnight + 33 * HOUR, body: 'Time to check Clinic.'},
  ]);
  removeDevice(again.app, SERIAL, {withRecords: false});
  expect(scheduled(again)).toEqual([]);
});
