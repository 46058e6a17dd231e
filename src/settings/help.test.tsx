import {screen} from '@testing-library/react-native';
import {devices} from 'devices/state';
import {syncNow} from 'history/sync';
import {createLog} from 'runtime/log';
import {eventually, startTestApp} from '../../test/app';
import {press, renderApp} from '../../test/screens';

test('the log is kept across a restart, and is shared from Help', async () => {
  const first = await startTestApp();
  const device = await first.addSaved({
    kind: 'fridge',
    logDays: 1,
    faults: {download: 'cutOff'},
  });
  await syncNow(first.app, device.serial);
  device.heal();
  await syncNow(first.app, device.serial);
  await syncNow(first.app, device.serial);
  await eventually(() =>
    expect(first.platform.storage.entries.get('savedLog/app')).toMatch(
      'Sync finished',
    ),
  );
  device.set({powerOff: true});

  const {open, platform} = await renderApp(await first.restart());
  await open('Tabs', {screen: 'Settings'});
  await press(/^Help/);
  await press(/new phone/);
  screen.getByText(/make a backup/);
  await press(/^App log/);
  await press('Share with support');
  const [{bytes}] = await eventually(() => {
    expect(platform.sharing.shared).toHaveLength(1);
    return platform.sharing.shared;
  });
  const syncs = Buffer.from(bytes)
    .toString()
    .match(/\S+ {2}Sync .*/g);
  expect(syncs).toEqual([
    `${device.serial}  Sync failed: cutOff`,
    `${device.serial}  Sync finished`,
  ]);
});

test('a device that moves is logged', async () => {
  const {app, addSaved} = await startTestApp();
  const {serial} = await addSaved({kind: 'fridge', logDays: 1});
  app.dispatch(
    devices.put(serial, {
      ...devices.one(app.getState(), serial),
      ip: '127.0.0.250',
    }),
  );
  expect(app.log.entries().at(-1)).toMatchObject({
    serial,
    text: 'Found at a new address, 127.0.0.250',
  });
});

test("the log is bounded, and drops a link's credentials", () => {
  const log = createLog();
  for (let count = 0; count < 1200; count++) {
    log.add(null, 'x'.repeat(5000));
  }
  log.failure('Downloading')(
    'no reply\nfrom https://me:pw@127.0.0.1/a.bin?sig=abc today',
  );
  expect(log.entries()).toHaveLength(1000);
  expect(log.entries()[0].text).toHaveLength(300);
  expect(log.entries().at(-1).text).toBe(
    'Downloading failed: no reply from https://127.0.0.1/a.bin today',
  );
});
