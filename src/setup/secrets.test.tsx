import {act, screen} from '@testing-library/react-native';
import {inspect} from 'node:util';
import {
  afterTest,
  eventually,
  startTestApp,
  startTestSite,
} from '../../test/app';
import {camera} from '../../test/native/camera';
import {press, renderApp, type} from '../../test/screens';

const KEY = 'MARKED-key';
const PASSWORD = 'MARKED-password';
const CONSOLE = ['log', 'info', 'warn', 'error', 'debug'] as const;

afterEach(() => jest.restoreAllMocks());

test('no success or failure leaves the key or the password anywhere', async () => {
  const site = await startTestSite({delays: {join: 0}});
  site.wifi.password = PASSWORD;
  const tank = await site.add({
    kind: 'tank',
    boxed: true,
    accessPoint: {key: KEY},
  });
  const started = await startTestApp({site});
  const {app, platform} = started;

  const traces: unknown[] = [];
  const spies = [
    ...CONSOLE.map(level => jest.spyOn(console, level)),
    jest.spyOn(platform.storage, 'write'),
  ];
  const files = (['write', 'append'] as const).map(call =>
    jest.spyOn(platform.disk, call),
  );
  const opened = jest.spyOn(app.services.setup, 'open');
  const posts = jest.spyOn(app.client, 'sendWifi');
  app.listen({
    predicate: () => true,
    effect(action) {
      traces.push(action, app.getState());
    },
  });
  const {navigation, open} = await renderApp(started);
  navigation.addListener('state', () => traces.push(navigation.getRootState()));
  await open('Scan');
  const setup = opened.mock.results[0].value;
  setup.subscribe(() => traces.push(setup.get()));

  await eventually(() => expect(camera.isRunning()).toBe(true));
  await act(async () => camera.show(`WIFI:S:Site;P:${PASSWORD};;`));
  jest.spyOn(platform.wifi, 'join').mockRejectedValueOnce(new Error(KEY));
  await act(async () => camera.show(tank.setupCode));
  await press('Join by hand');
  await screen.findByText(KEY);
  await press('Cancel');
  await act(async () => setup.repeatLast());

  async function send(faults, words, password = PASSWORD) {
    tank.heal();
    await type('Password', password);
    tank.set(faults);
    await press('Send');
    await screen.findByText(words);
  }
  const badReplyPath = '/api/wifi';
  await send({badReply: 'error', badReplyPath}, /HTTP 500/);
  await send({badReply: 'redirect', badReplyPath}, /HTTP 307/);
  await send({}, 'Wrong password', 'MARKED-but-wrong');
  await send({wifiResult: 'no_ap'}, /2\.4 GHz/);
  await send({wifiResult: 'failed'}, 'The device could not join');

  // The 45 s limit is the only timer that is hurried.
  const {setTimeout: wait} = global;
  afterTest(() => (global.setTimeout = wait));
  global.setTimeout = (call, ms, ...rest) =>
    wait(call, ms === 45_000 ? 100 : ms, ...rest);
  await send({wifiResult: 'connecting'}, 'Device did not confirm');
  global.setTimeout = wait;
  await press('Change network or password');
  await send({}, /^Connected, IP/);

  await press('Setup log');
  await press('Share with support');
  await eventually(() => expect(platform.sharing.shared).toHaveLength(1));
  await app.services.storage.save();
  const everything = inspect(
    [
      traces,
      spies.map(spy => spy.mock.calls),
      files.flatMap(spy =>
        spy.mock.calls.map(([, bytes]) => `${Buffer.from(bytes)}`),
      ),
      await Promise.all(posts.mock.results.map(({value}) => value)),
    ],
    {depth: null, maxArrayLength: null, maxStringLength: null},
  );
  expect(`${tank.sent('POST', '/api/wifi').at(-1).body}`).toContain(PASSWORD);
  for (const witness of ['devices/put', "name: 'Log'", 'Result: timedOut']) {
    expect(everything).toContain(witness);
  }
  expect(everything).not.toContain('MARKED');
}, 120_000);
