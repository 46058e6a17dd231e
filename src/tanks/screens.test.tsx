import {act, screen} from '@testing-library/react-native';
import {
  SIMULATED_TANK,
  simulateTank,
  START,
} from 'analysis/tanks/testing/simulate';
import {DAY} from 'tools/time';
import {press, renderApp, type} from '../../test/screens';
import {tankSettings} from './state';
import {NOON, rowsUpTo, SERIAL, startTank} from './testing/rig';

jest.setTimeout(90_000);

async function show(tank, route = 'DeviceDetail') {
  const shown = await renderApp(tank);
  await shown.open(route, {serial: SERIAL});
}

test('a tank in cm is set up from Device Detail, then drawn and found low', async () => {
  const tank = await startTank('cm');
  await tank.poll([100, 100, 100, 100, 100]);
  await show(tank);
  await press('Set up tank');
  expect(screen.queryByRole('radio', {name: /Capacity only/})).toBeNull();
  await press(/Lying, flat ends/, 'radio');
  await type('Diameter', '120');
  await type('Straight length', '0');
  await press('Save');
  expect(screen.getByText('Must be more than 0')).toBeTruthy();
  expect(screen.getByText('Choose one')).toBeTruthy();

  await type('Straight length', '250,0');
  expect(screen.getByText('Holds 2,827 L')).toBeTruthy();
  await press(/Distance down/, 'radio');
  await type('Sensor to tank bottom', '130');
  expect(screen.getByText(/That is 553 L, 20% full/)).toBeTruthy();
  await press('Save');

  expect(await screen.findByText('Tank low')).toBeTruthy();
  expect(screen.getByLabelText('The tank, 20% full')).toBeTruthy();
  expect(screen.getByText('2,275 L')).toBeTruthy();
  expect(screen.getByText(/Days left unknown. Too little data/)).toBeTruthy();
});

test('a tank in percent needs no setup, and Back asks before dropping a capacity', async () => {
  const tank = await startTank('%');
  await tank.poll([62]);
  await show(tank);
  expect(await screen.findByLabelText('The tank, 62% full')).toBeTruthy();
  await press(/Give its size to see litres/);
  await type('Capacity', '5000');
  await press('Back');
  await press('Keep editing');
  expect(tankSettings.all(tank.app.getState())).toEqual({});
  await press('Save');
  expect(await screen.findByText('3,100 L')).toBeTruthy();
});

test('a setup that cannot be stored is not called saved, and is stored later', async () => {
  const tank = await startTank('%');
  await tank.poll([62]);
  await show(tank);
  await press(/Give its size to see litres/);
  await type('Capacity', '5000');
  tank.platform.storage.failing = 'writes';
  await press('Save');
  expect(await screen.findByText('3,100 L')).toBeTruthy();
  expect(await act(() => tank.app.services.storage.save())).toBe(false);
  expect(screen.queryByText('Tank saved')).toBeNull();
  tank.platform.storage.failing = false;
  await act(() => tank.app.services.storage.save());
  expect([...tank.platform.storage.entries.keys()]).toContain(
    `tankSettings/${SERIAL}`,
  );
});

test('the Tank screen gives use and refills, and exports each day', async () => {
  const tank = await startTank('L');
  await tank.setUp({shape: 'capacity', capacityLitres: 2500});
  await tank.log(
    rowsUpTo(NOON, DAY, [2100, 2080, 2060, 2460, 2440, 2420, 2400]),
  );
  await show(tank, 'Tank');
  expect(await screen.findByText('20 L a day')).toBeTruthy();
  expect(screen.getByText('+400 L')).toBeTruthy();
  expect(screen.getByText(/Needs three nights/)).toBeTruthy();

  await press(/Export daily use/);
  await screen.findByText(/Daily use 2026-03-10 to 2026-03-16\.csv/);
  await press('Share');
  const {disk, sharing} = tank.platform;
  const lines = Buffer.from(await disk.read(sharing.shared[0].path))
    .toString()
    .trim()
    .split('\r\n');
  expect(lines).toHaveLength(8);
  expect(lines.slice(0, 3)).toEqual([
    'Date,Used (L),Inflow (L),Note',
    '2026-03-10,10,0,Part of the day',
    '2026-03-11,20,0,',
  ]);
});

test('a leak shows with the nights that are its evidence', async () => {
  const {times, values} = simulateTank(7, {days: 8, leak: () => 6}).series;
  const tank = await startTank('cm', START);
  await tank.setUp(SIMULATED_TANK);
  await tank.log(
    Array.from(times, (time, row) => [time, values[row].toFixed(2)]),
  );
  await show(tank, 'Tank');
  expect(
    await screen.findByText(/^Possible leak: [56]\.\d L an hour/),
  ).toBeTruthy();
  expect(screen.getAllByText(/^Steady fall, /).length).toBeGreaterThan(2);
  expect(screen.getByText(/A leak slower than about/)).toBeTruthy();
  await act(async () => {});
});
