import {act, screen} from '@testing-library/react-native';
import {PRESETS} from 'analysis/coldChain';
import {setProfile} from 'coldChain/actions';
import {saveToMyFiles} from 'files/myFiles';
import {settingsChanged} from 'storage/preferences';
import {HOUR, MINUTE} from 'tools/time';
import {startTestApp} from '../../test/app';
import {press, renderApp, type} from '../../test/screens';
import {selectLimit} from 'monitors/limits/limits';
import {selectChoices} from 'history/selectors';
import {calibrations, fileSourceId} from 'history/state';
import {syncNow} from 'history/sync';

const seriesKey = 'log:Temp (°C)';
const expectChart = name => screen.findByRole('img', {name});

/** 48 hours at 5 °C, with one reading of 15 °C 30 hours ago. */
async function openChart(offsets = []) {
  const running = await startTestApp();
  const device = await running.addSaved({kind: 'fridge'});
  const {serial} = device;
  device.setReadings([]);
  const rows = Array.from(
    {length: 288},
    (_, row) =>
      `${new Date(Date.now() - 48 * HOUR + row * 10 * MINUTE).toISOString()},${row === 108 ? 15 : 5}\n`,
  );
  device.setFiles({'log.csv': `Time,Temp (°C)\n${rows.join('')}`});
  running.app.dispatch(calibrations.put(serial, offsets));
  await syncNow(running.app, serial);
  const shown = await renderApp(running);
  await shown.open('ReadingChart', {serial, seriesKey});
  return {...shown, serial, device};
}

test("the figures are of what is in view, in the person's unit", async () => {
  const {app} = await openChart();
  await expectChart(/maximum 5\.0 °C/);
  await press('7 days', 'radio');
  await expectChart(/maximum 15\.0 °C/);
  act(() => {
    app.dispatch(settingsChanged(app.getState(), {temperatureUnit: '°F'}));
  });
  expect(await expectChart(/maximum 59\.0 °F/)).toBeOnTheScreen();
});

test('a chart says when a failed sync leaves it behind the device', async () => {
  const {app, serial, device} = await openChart();
  device.putFile('new.csv', 'Time,Temp (°C)\n');
  device.set({download: 'notFound'});
  await act(() => syncNow(app, serial));
  expect(await screen.findByText('Sync did not finish')).toBeOnTheScreen();
});

test('an empty period says so, and is not exported', async () => {
  const {app} = await openChart();
  for (let step = 0; step < 7; step++) {
    await press('Earlier');
  }
  expect(await expectChart(/no readings/)).toBeOnTheScreen();
  await press(/Export this period/);
  expect(await screen.findByText(/^No readings in this/)).toBeOnTheScreen();
  expect(app.getState().files).toEqual({});
});

test('only an export of the period shown can be shared', async () => {
  const {platform} = await openChart();
  await press(/Export this period/);
  await screen.findByRole('button', {name: 'Share'});
  await press('30 days', 'radio');
  expect(screen.queryByRole('button', {name: 'Share'})).toBeNull();
  await press(/Export this period/);
  await press('Share');
  const text = Buffer.from(platform.sharing.shared[0].bytes).toString();
  expect(text.trim().split('\r\n')).toHaveLength(1 + 288);
});

test('the export has the calibrated values with the raw ones beside them', async () => {
  const {platform} = await openChart([
    {key: seriesKey, from: 0, offset: -1, madeAt: 0, initials: 'AB'},
  ]);
  await expectChart(/maximum 4\.0 °C.* Calibrated\./);
  expect(screen.getByText('Calibrated')).toBeOnTheScreen();
  await press(/Export this period/);
  await press('Share');
  const [header, first] = Buffer.from(platform.sharing.shared[0].bytes)
    .toString()
    .split('\r\n');
  expect(header).toBe('\ufeffTime,Temp (°C),Temp uncalibrated (°C)');
  expect(first).toMatch(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[-+]\d\d:\d\d),4,5$/);
});

test('limits are checked beside their field, then shown on the chart screen', async () => {
  const {app, serial} = await openChart();
  await press(/Alert limits/);
  await type('Alert above', '8,5');
  await type('Alert below', '9');
  await press('Save');
  expect(
    screen.getByText('The low limit must be below the high one'),
  ).toBeOnTheScreen();
  await press('Back');
  await press('Keep editing');
  await type('Alert below', '-2');
  await press('Save');
  await screen.findByText('Over 8.5 °C or under -2.0 °C');
  expect(selectLimit(app.getState(), serial, seriesKey)).toMatchObject({
    low: -2,
    high: 8.5,
  });
  // Both lines are drawn at once, not when the chart next moves on.
  const {d} = screen.UNSAFE_getByProps({strokeDasharray: '5 4'}).props;
  expect(d.match(/M/g)).toHaveLength(2);
});

test.each([
  ['4', /last read 5\.0 °C, which is already beyond them/],
  ['80', /so far from a limit that it may never alert/],
])(
  'a high limit of %s is queried, and can be withdrawn',
  async (high, query) => {
    const {app, serial} = await openChart();
    const saved = () => selectLimit(app.getState(), serial, seriesKey);
    await press(/Alert limits/);
    await type('Alert above', high);
    await press('Save');
    await screen.findByText(query);
    expect(saved()).toBeUndefined();
    await press('Save anyway');
    await screen.findByText(`Over ${high}.0 °C`);

    await press(/Alert limits/);
    await press(/Earlier limits/);
    await press(/^Withdraw Over/);
    await type('Reason', 'Typed wrongly');
    await type('Initials', 'AB');
    await press('Withdraw limits');
    await screen.findByText(/by AB: Typed wrongly/);
    expect(saved()).toBeUndefined();
  },
);

test('a limit of 2.125 is accepted', async () => {
  const {app, serial} = await openChart();
  await press(/Alert limits/);
  await type('Alert below', '2.125');
  await press('Save');
  await screen.findByText(/^Under 2\.1/);
  expect(selectLimit(app.getState(), serial, seriesKey).low).toBe(2.125);
});

test("a reading's profile is shown beside its alert limits", async () => {
  const {app, serial} = await openChart();
  act(() => {
    setProfile(app, serial, seriesKey, PRESETS['vaccine-fridge'], 'AB');
  });
  await press(/Alert limits/);
  expect(
    await screen.findByRole('button', {name: /2 °C to 8 °C/}),
  ).toBeOnTheScreen();
});

test.each([
  ['a saved device', true],
  ['a removed device', false],
])(
  'a log whose dates fit either order asks first, for %s',
  async (_, isSaved) => {
    const running = await startTestApp();
    if (isSaved) {
      await running.addSaved({kind: 'fridge', serial: 'L'});
    }
    const {app, open} = await renderApp(running);
    const text =
      'Date,Temp (°F)\n01/01/2026,41\n01/02/2026,50\n01/03/2026,41\n';
    const {value: file} = await saveToMyFiles(app, {
      serial: 'L',
      deviceName: 'L',
      fileName: 'a.csv',
      bytes: Buffer.from(text),
    });
    await open('LogChart', {fileId: file.id});
    await press(/Day first/);
    expect(
      await expectChart(/maximum 10\.0 °C on 1 Feb 2026/),
    ).toBeOnTheScreen();
    expect(selectChoices(app.getState(), fileSourceId(file.id)).dateOrder).toBe(
      'dmy',
    );
  },
);
