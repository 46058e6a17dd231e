import {act, screen} from '@testing-library/react-native';
import {PRESETS} from 'analysis/coldChain';
import {placements} from 'devices/state';
import {syncNow} from 'history/sync';
import {startSimulatedApp} from '../../test/simulatedApp';
import {setProfile} from './actions';
import {checks, reminders} from './state';
import {pick, press, showApp, type, wait} from './testing/screens';

async function startSite(...units) {
  const rig = await startSimulatedApp();
  const fridges = [];
  for (const options of units) {
    const fridge = await rig.addSaved({logDays: 2, ...options});
    await rig.pass(1000);
    await rig.finish(syncNow(rig.app, fridge.serial));
    setProfile(
      rig.app,
      fridge.serial,
      'temperature',
      PRESETS['vaccine-fridge'],
      'AB',
    );
    fridges.push(fridge);
  }
  await rig.addSaved({kind: 'tank'});
  await showApp(rig);
  const signed = () =>
    fridges.map(({serial}) => checks.of(rig.app.getState(), serial));
  return {rig, fridges, signed};
}

test('healthy units are signed in three taps, and nobody is preselected', async () => {
  const {signed} = await startSite({}, {}, {});
  expect(screen.getByText('0 of 3')).toBeTruthy();
  await press(/^Today's check/);
  expect(screen.getByRole('radio', {name: 'AB'})).not.toBeChecked();
  expect(screen.getAllByText('Maximum')).toHaveLength(3);
  await press('AB', 'radio');
  await press('Sign all');
  expect(signed()).toMatchObject(
    Array(3).fill([{initials: 'AB', verdict: 'noAlarm', synced: true}]),
  );
  expect(screen.getByText('3 of 3')).toBeTruthy();
});

test('a unit with an alarm or an unread log comes first, and is signed as what it is', async () => {
  const {fridges, signed} = await startSite(
    {name: 'A'},
    {name: 'B'},
    {name: 'C', excursion: true},
  );
  fridges[1].set({powerOff: true});
  await wait(30_000);
  await press(/^Today's check/);
  expect(
    screen
      .getAllByRole('heading', {name: /^[ABC]$/})
      .map(({props}) => props.children),
  ).toEqual(['C', 'B', 'A']);
  expect(screen.getByText('The log could not be read')).toBeTruthy();
  await press('Sign all');
  expect(screen.getByText('Enter your initials')).toBeTruthy();
  await type('Initials', 'CD');
  await press('Sign all');
  expect(signed()).toMatchObject([
    [{verdict: 'noAlarm'}],
    [{verdict: 'incomplete', synced: false, currentC: null}],
    [{verdict: 'alarm', initials: 'CD'}],
  ]);
  expect(screen.getByText('1 alarm not reviewed')).toBeTruthy();
});

test('a unit whose result changes before the signature is shown again, and the others are signed once', async () => {
  const {rig, fridges, signed} = await startSite({}, {});
  await press(/^Today's check/);
  fridges[1].setReading('temperature', 12);
  await act(() => rig.pass(20_000));
  await press('AB', 'radio');
  await press('Sign all');
  expect(screen.getByText(/^The result has changed/)).toBeTruthy();
  expect(signed()).toMatchObject([[{verdict: 'noAlarm'}], []]);
  await press('Sign all');
  expect(signed()).toMatchObject([
    [{verdict: 'noAlarm'}],
    [{verdict: 'alarm', currentC: 12}],
  ]);
});

test('the reminder is set for every unit, on chosen days and with a second round', async () => {
  const {rig} = await startSite({}, {});
  await press(/^Today's check/);
  await press(/^Daily reminder/);
  await pick('Time', '08:30');
  await pick('Second round', '07:00');
  await press('Save');
  screen.getByText('Choose a time after the first round');
  await pick('Second round', '16:00');
  await press('Sunday', 'checkbox');
  await press('Save');
  expect(Object.values(reminders.all(rig.app.getState()))).toEqual(
    Array(2).fill({hours: [8.5, 16], days: [0, 1, 2, 3, 4, 5]}),
  );
  expect(
    screen.getByText('Mon, Tue, Wed, Thu, Fri, Sat at 08:30 and 16:00'),
  ).toBeTruthy();

  await press('Back');
  const {notifier} = rig.platform;
  const [reminder] = [...notifier.scheduled.values()].filter(({id}) =>
    id.startsWith('check/'),
  );
  await act(async () => notifier.tap(reminder));
  await wait();
  expect(screen.getByRole('button', {name: 'Sign all'})).toBeTruthy();
});

test("the round leaves out another site's units", async () => {
  const {rig, fridges, signed} = await startSite({}, {}, {});
  fridges[2].set({isolated: true});
  await act(async () => {
    rig.app.dispatch(
      placements.put(fridges[2].serial, {site: 'clinic'} as any),
    );
  });
  await wait(30_000);
  expect(screen.getByText('0 of 2')).toBeTruthy();
  await press(/^Today's check/);
  await press('AB', 'radio');
  await press('Sign all');
  expect(signed().map(({length}) => length)).toEqual([1, 1, 0]);
});
