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
import {createAppState} from '../../test/nodePlatform/recorders';

const onAndroid = isAndroid ? test : test.skip;

beforeEach(async () => {
  await background?.stop();
  [system, tray, service].forEach(fake => fake.reset());
  AppState.currentState = 'active';
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({uri: 'src_assets_siren'});
});

async function startWatching() {
  const fridge = await startFridge({
    adapters: {background, notifier, siren, appState: createAppState()},
  });
  fridge.setProfile();
  await fridge.finish(fridge.app.services.watch.setEnabled(true));
  await fridge.pass(10 * SECOND);
  return fridge;
}

const warningIn = () =>
  tray.scheduled.get('watch/stopped')?.trigger.timestamp - Date.now();
const isWatching = ({app}) => app.getState().watchRunning.inBackground;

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

test('a siren that the system paused sounds again', async () => {
  jest.useFakeTimers();
  const stop = await siren.start();
  service.interrupt();
  jest.advanceTimersByTime(5 * SECOND);
  expect(service.sounding()).toHaveLength(1);
  stop();
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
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

    // With the wake lock gone, the phone sleeps.
    service.kill();
    // Android may hold an inexact alarm back by three quarters of its delay.
    expect(1.75 * warningIn()).toBeLessThan(15 * MINUTE);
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

onAndroid(
  'a service that ended a moment ago runs again when the app is opened',
  async () => {
    const fridge = await startWatching();
    setActive(fridge, false);
    service.kill();
    await fridge.pass(MINUTE);
    setActive(fridge, true);
    await fridge.pass(5 * SECOND);
    expect([service.tasks, service.notification?.taskDesc]).toEqual([
      1,
      '1 in range',
    ]);
  },
);

onAndroid(
  'when Android restarts the service after a kill, the watch goes on with no screen',
  async () => {
    const fridge = await startWatching();
    setActive(fridge, false);
    fridge.hold(12, 20);
    await fridge.restart(10 * SECOND);
    service.redeliver();
    // The notification comes back with its first text, however old that is.
    expect(service.notification.taskDesc).not.toMatch(/in range/);

    await fridge.until(23);
    expect(service.notification?.taskDesc).toBe('1 too warm');
    expect(service.sounding()).toHaveLength(1);
    expect(warningIn()).toBeGreaterThan(5 * MINUTE);

    await fridge.finish(fridge.app.services.watch.setEnabled(false));
    await fridge.pass(SECOND);
    expect([service.notification, service.tasks]).toEqual([null, 0]);
  },
);

onAndroid(
  'a start that Android refuses is not shown as a watch, and leaves the warning',
  async () => {
    service.refuses = true;
    const fridge = await startWatching();
    setActive(fridge, false);
    await fridge.pass(MINUTE);
    expect(isWatching(fridge)).toBe(false);
    expect(warningIn()).toBeGreaterThan(0);

    service.refuses = false;
    setActive(fridge, true);
    await fridge.pass(SECOND);
    expect([isWatching(fridge), service.tasks]).toEqual([true, 1]);
  },
);

onAndroid(
  'turning it on and off at once neither crashes nor leaves a task',
  async () => {
    const fridge = await startWatching();
    const {setEnabled} = fridge.app.services.watch;
    await fridge.finish(setEnabled(false));
    await fridge.finish(setEnabled(true).then(() => setEnabled(false)));
    await fridge.pass(SECOND);
    expect(service).toMatchObject({
      crashed: false,
      tasks: 0,
      notification: null,
    });
  },
);
