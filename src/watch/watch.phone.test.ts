/** The whole app with no screen mounted, on the phone's own adapters. */
import {readSeries} from 'history/read';
import {PROBE, SERIAL, startFridge} from 'monitors/testing/rig';
import {background} from 'platform/background';
import {notifier} from 'platform/notifier';
import {siren} from 'platform/siren';
import {AppState, Image} from 'react-native';
import {HOUR, MINUTE, SECOND} from 'tools/time';
import {NotifeeApiModule, tray} from '../../test/native/notifications';
import {isAndroid, system} from '../../test/native/system';
import {service} from '../../test/native/watch';

const onAndroid = isAndroid ? test : test.skip;

beforeEach(() => {
  [system, tray, service].forEach(fake => fake.reset());
  AppState.currentState = 'active';
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({uri: 'src_assets_siren'});
});

async function startWatching() {
  const fridge = await startFridge({adapters: {background, notifier, siren}});
  fridge.setProfile();
  await fridge.finish(fridge.app.services.watch.setEnabled(true));
  await fridge.pass(10 * SECOND);
  return fridge;
}

function setActive({platform}, active) {
  AppState.currentState = active ? 'active' : 'background';
  platform.appState.setActive(active);
}

test('the siren loops on a channel that the silent switch leaves alone, and is released', async () => {
  const stop = await siren.start();
  expect(service.sounding()).toEqual([
    {
      file: 'src_assets_siren',
      category: isAndroid ? 'Alarm' : 'Playback',
      loops: true,
      playing: true,
    },
  ]);
  stop();
  expect(service.players.size).toBe(0);
});

test('only Android has a background service', () =>
  expect(background !== null).toBe(isAndroid));

onAndroid(
  'a week of nights raises each alarm once',
  async () => {
    const fridge = await startWatching();
    const display = jest.spyOn(NotifeeApiModule, 'displayNotification');
    const alarms = () =>
      display.mock.calls
        .map(([{title}]) => title)
        .filter(title => title.startsWith('Ward'));
    const nights = [12, null, 0, 9, null, null, 14];
    setActive(fridge, false);

    for (const [night, celsius] of nights.entries()) {
      const dusk = night * 24 * 60;
      if (celsius !== null) {
        fridge.hold(celsius, dusk + 40, dusk + 80);
      }
      await fridge.until(dusk + 2 * 60);
      expect(service.sounding()).toHaveLength(celsius === null ? 0 : 1);
      if (celsius !== null) {
        tray.pressAction('watch/alarm');
      }
      // By day the phone is out, and nothing happens that the test needs to wait for.
      fridge.platform.network.set({onWifi: false});
      await fridge.pass(5 * SECOND);
      fridge.jumpTo(fridge.at(dusk + 24 * 60));
      fridge.platform.network.set({onWifi: true});
    }
    expect(alarms()).toEqual(
      ['too warm', 'too cold', 'too warm', 'too warm'].map(
        side => `Ward: Alarm, ${side}`,
      ),
    );
    expect(service).toMatchObject({
      tasks: 1,
      notification: {foregroundServiceType: ['connectedDevice']},
    });
  },
  240_000,
);

onAndroid(
  'a killed service leaves its warning to fire, and reopening starts one service and loses no reading',
  async () => {
    const fridge = await startWatching();
    setActive(fridge, false);
    await fridge.until(30);
    fridge.hold(12, 50, 70);

    // With its headless task gone, Android runs no timer of the app.
    service.kill();
    expect(
      tray.scheduled.get('watch/stopped').trigger.timestamp - Date.now(),
    ).toBeLessThan(15 * MINUTE);
    fridge.jumpTo(Date.now() + 2 * HOUR);
    setActive(fridge, true);
    await fridge.pass(MINUTE);
    [false, true, false, true].forEach(active => setActive(fridge, active));
    await fridge.pass(MINUTE);

    expect([service.tasks, service.notification?.taskTitle]).toEqual([
      1,
      'Mondev is keeping watch',
    ]);
    expect(fridge.listed()).toEqual([['Alarm, too warm', 50, 70, 12]]);
    const {times} = await fridge.finish(
      readSeries(fridge.app, SERIAL, PROBE, {
        start: fridge.at(0),
        end: Infinity,
      }),
    );
    expect(
      Math.max(...times.subarray(1).map((time, index) => time - times[index])),
    ).toBeLessThanOrEqual(5 * MINUTE);
  },
);
