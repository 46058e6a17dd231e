import {settingsChanged} from 'storage/preferences';
import {eventually, startTestApp} from '../../test/app';
import {devices, presenceChanged, statusReceived} from './state';

describe.each([
  ['and say who they are', {}, false],
  ['and give no serial in their status', {noDeviceId: true}, false],
  ['where multicast is blocked', {}, true],
])('two devices swap addresses %s', (_, faults, blocked) => {
  test("neither shows the other's readings, and both are found again", async () => {
    const {app, site, platform, addSaved} = await startTestApp();
    platform.mdns.blocked = blocked;
    const seen = new Set();
    app.listen({
      actionCreator: statusReceived,
      effect: ({payload: {serial, status}}) =>
        seen.add(`${serial} ${status.readings[0].key}`),
    });
    const fridge = await addSaved({kind: 'fridge', serial: 'F', faults});
    const tank = await addSaved({kind: 'tank', serial: 'T', faults});
    await app.services.poller.pollNow();

    site.swap(fridge, tank, {announce: false});
    await app.services.poller.pollNow();
    await eventually(() => {
      const state = app.getState();
      expect(devices.one(state, 'F').port).toBe(fridge.address.port);
      expect(devices.one(state, 'T').port).toBe(tank.address.port);
      expect(state.misses).toEqual({});
    });
    expect(seen).toEqual(new Set(['F temperature', 'T level']));
  });
});

test.each([
  ['notJson', 'notProtocol'],
  ['wrongShape', 'notProtocol'],
  ['oversized', 'tooLarge'],
  ['error', 'refused'],
  ['redirect', 'refused'],
])('a %s status is a miss that harms nothing', async (badReply, reason) => {
  const {app, addSaved} = await startTestApp();
  const fridge = await addSaved({kind: 'fridge', serial: 'F'});
  await app.services.poller.pollNow();
  fridge.set({badReply, badReplyPath: '/api/status'});
  await app.services.poller.pollNow();
  const good = app.getState().statuses.F;
  await app.services.poller.pollNow();
  expect(app.getState().misses.F).toBe(reason);
  expect(app.getState().statuses.F).toBe(good);
  expect(good.readings).toHaveLength(2);
});

test('a download that outlasts 3 intervals keeps its device online, on one connection', async () => {
  const {app, addSaved} = await startTestApp();
  app.dispatch(settingsChanged(app.getState(), {refreshSeconds: 2}));
  const faults = {oneAtATime: true, downloadMs: 7000};
  const fridge = await addSaved({kind: 'fridge', serial: 'F', faults});
  fridge.putFile('long.csv', 'x'.repeat(200_000));
  await app.services.poller.pollNow();
  const changes = jest.fn();
  app.listen({actionCreator: presenceChanged, effect: changes});

  const file = {name: 'long.csv', sizeBytes: 200_000};
  const done = await app.client.download(fridge.address, file, {
    path: 'long.csv',
  });
  expect(done.ok).toBe(true);
  expect(changes).not.toHaveBeenCalled();
  expect([app.getState().presence.F, fridge.mostAtOnce]).toEqual([true, 1]);
});
