import {act, screen, waitFor} from '@testing-library/react-native';
import {HOUR} from 'tools/time';
import {startTestApp} from '../../../test/app';
import {press, renderApp, type} from '../../../test/screens';
import {removeDevice} from 'devices/saved';
import * as marks from 'devices/familyMark';
import {
  deviceRemoved,
  devices,
  presenceChanged,
  statusReceived,
} from 'devices/state';

// Every row draws one mark, so its calls tell which rows were drawn.
const FamilyMark = jest.spyOn(marks, 'FamilyMark');

async function showDevices(...all) {
  const started = await startTestApp();
  const standIns = [];
  for (const options of all) {
    standIns.push(await started.addSaved(options));
  }
  await started.app.services.poller.pollNow();
  return {...(await renderApp(started)), standIns};
}

async function showDetail(options) {
  const shown = await showDevices({serial: 'A', name: 'Vaccines', ...options});
  await press(/Vaccines/);
  return shown;
}

test('one status reply redraws one row', async () => {
  const started = await startTestApp({polling: false});
  const {app} = started;
  const reply = (serial, value) => {
    const readings = [{key: 't', label: 'T', value, unit: '°C'}];
    const status = {readings, readingAt: Date.now(), receivedAt: Date.now()};
    app.dispatch(statusReceived({serial, status}));
  };
  for (const [serial, kind] of [
    ['A', 'fridge'],
    ['B', 'tank'],
    ['C', 'fridge'],
  ]) {
    await started.addSaved({serial, kind});
    reply(serial, 4);
  }
  await renderApp(started);
  expect(await screen.findAllByText('4.0 °C')).toHaveLength(3);

  FamilyMark.mockClear();
  await act(async () => reply('B', 6));
  expect(await screen.findByText('6.0 °C')).toBeTruthy();
  expect(FamilyMark.mock.calls.map(([{family}]) => family)).toEqual(['tank']);
});

test('what needs attention comes first, then names in natural order', async () => {
  const {app} = await showDevices(
    ...[10, 2, 30, 4].map(number => ({
      kind: 'fridge',
      serial: `S${number}`,
      name: `Fridge ${number}`,
      faults: number === 4 ? {frozenAt: Date.now() - 2 * HOUR} : {},
    })),
  );
  app.services.poller.pause();
  act(() => {
    app.dispatch(presenceChanged({serial: 'S30', online: false}));
  });
  await screen.findByText('3 of 4 online · 2 to look at');
  const list = screen.UNSAFE_getByProps({refreshing: false});
  expect(list.props.data.map(({serial}) => serial)).toEqual([
    'S30',
    'S4',
    'S2',
    'S10',
  ]);
  expect(screen.getAllByText(/°C$/)).toHaveLength(3);
});

test('pulling the list down asks every device again', async () => {
  const {app, standIns} = await showDevices({kind: 'fridge', serial: 'A'});
  standIns[0].fw = '2.0.0';
  await act(screen.UNSAFE_getByProps({refreshing: false}).props.onRefresh);
  await waitFor(() =>
    expect(devices.one(app.getState(), 'A').firmwareVersion).toBe('2.0.0'),
  );
});

test.each(['nan', 'null'])(
  'a %s beside a good reading spoils only its own card',
  async badReading => {
    await showDetail({kind: 'fridge', faults: {badReading}});
    await screen.findByRole('button', {name: /^Temperature, No reading/});
    expect(
      screen.getByRole('button', {name: /^Humidity, \d+ %RH, Live/}),
    ).toBeTruthy();
  },
);

test("a reading from 1970 gives a clock warning, and the phone's time is used", async () => {
  const before = Date.now();
  const {app} = await showDetail({
    kind: 'fridge',
    faults: {wrongClock: '1970'},
  });
  await screen.findByText("The device's clock is wrong");
  expect(screen.getByText(/^Last reading /)).toBeTruthy();
  expect(devices.one(app.getState(), 'A').lastSeenAt).toBeGreaterThanOrEqual(
    before,
  );
});

test('a device that repeats a reading from two hours ago is online, and says so', async () => {
  await showDetail({
    kind: 'tank',
    tankUnit: '%',
    faults: {frozenAt: Date.now() - 2 * HOUR},
  });
  await screen.findByRole('button', {name: /^Level, .*, 2 h( 1 min)? old$/});
  expect(screen.getByText('Online')).toBeTruthy();
  expect(screen.getByText(/^Reading is 2 h( 1 min)? old$/)).toBeTruthy();
});

test("a card opens its reading's chart", async () => {
  const {navigation} = await showDetail({kind: 'fridge'});
  await press(/^Humidity, /);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ReadingChart',
    params: {serial: 'A', seriesKey: 'humidity'},
  });
});

test('4.12 bar adjusted to 412 is queried, marked on its card and chart, and can be withdrawn', async () => {
  const {app, standIns} = await showDetail({kind: 'fridge', logDays: 0});
  standIns[0].setReadings([
    {key: 'pressure', label: 'Pressure', value: 4.12, unit: 'bar'},
    {key: 'flow', label: 'Flow', value: 0, unit: ''},
  ]);
  await act(() => app.services.poller.pollNow());
  await press('Pressure, 4.12 bar, Live');
  await press(/^Adjust reading/);
  await type('Your reference instrument reads', '412');
  await type('Initials', 'AB');
  await press('Save offset');
  await screen.findByText('That is far from the sensor');
  expect(app.getState().calibrations).toEqual({});
  await press('Save it anyway');
  await screen.findByText('Calibrated');
  await press('Back');
  expect(screen.getByRole('button', {name: 'Flow, 0, Live'})).toBeTruthy();
  expect(screen.getByText('Calibrated')).toBeTruthy();

  await press(/^Pressure, 412.* bar, Live, Calibrated$/);
  await press(/^Adjust reading/);
  await press(/^Withdraw the offset/);
  await type('Reason', 'Left out the point');
  await press('Withdraw offset');
  await press('Back');
  await screen.findByRole('button', {name: 'Pressure, 4.12 bar, Live'});
});

test('a log with no dates is named after Sync, which does not say that it is up to date', async () => {
  const {standIns} = await showDetail({kind: 'fridge', logDays: 0});
  standIns[0].setFiles({
    'log.csv': 'Uptime,Temp (°C)\n60,5.1\n120,5.2\n180,5.1\n',
  });
  await press('Sync');
  await screen.findByText('Synced, but not every log could be read');
  expect(screen.getByText("Can't read log.csv")).toBeTruthy();
  expect(screen.queryByText('History is up to date')).toBeNull();
});

test('an empty name is refused beside its field', async () => {
  const {app} = await showDetail({kind: 'fridge'});
  await press('Rename');
  await type('Name', ' ');
  await press('Save');
  await screen.findByText('Enter a name');
  await type('Name', 'Pharmacy');
  await press('Save');
  expect(devices.one(app.getState(), 'A').name).toBe('Pharmacy');
});

test.each([false, true])(
  'removal asks first, and deletes records: %s',
  async withRecords => {
    const {app} = await showDetail({kind: 'fridge'});
    const removals = [];
    app.listen({
      actionCreator: deviceRemoved,
      effect: ({payload}) => removals.push(payload),
    });
    await press('Remove device');
    if (withRecords) {
      await press(/Also delete/, 'checkbox');
    }
    expect(removals).toEqual([]);
    await press('Remove');
    await screen.findByText('No devices yet');
    expect(removals).toEqual([{serial: 'A', withRecords}]);
  },
);

test('a search finds a name before an address, ignores accents, and ends with a removal or an addition', async () => {
  const started = await startTestApp({polling: false});
  const {app, addSaved} = started;
  for (let number = 8; number <= 14; number++) {
    await addSaved({
      kind: 'fridge',
      serial: `S12-${number}`,
      name: `Fridge ${number}`,
      logDays: 0,
    });
  }
  await addSaved({
    kind: 'fridge',
    serial: 'K',
    name: 'Kühlschrank',
    logDays: 0,
  });
  await renderApp(started);
  const listed = () =>
    screen
      .UNSAFE_getByProps({refreshing: false})
      .props.data.map(({serial}) => serial);
  for (const [query, serial] of [
    ['Fridge 12', 'S12-12'],
    ['s12-9', 'S12-9'],
    ['kuhl', 'K'],
  ]) {
    await type('Search devices', query);
    expect(listed()).toEqual([serial]);
  }
  await act(async () => removeDevice(app, 'K', {withRecords: false}));
  await waitFor(() => expect(listed()).toHaveLength(7));
  await type('Search devices', 'Fridge 12');
  await act(() => addSaved({kind: 'tank', logDays: 0}));
  await waitFor(() => expect(listed()).toHaveLength(8));
});
