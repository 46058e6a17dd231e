import {HOUR} from 'tools/time';
import {tray} from '../../test/native/notifications';
import {emit, isAndroid, system} from '../../test/native/system';

const NOW = Date.UTC(2026, 2, 1, 12);
const notice = {id: 'a', title: 'Fridge', body: 'Too warm', serial: 'L1'};

jest.useFakeTimers({now: NOW});
tray.initial = {data: {serial: 'started-by'}};
const {notifier} = require('./notifier');

beforeEach(() => {
  system.reset();
  tray.reset();
  return notifier.ask();
});

test('the tap that started the app waits for a listener, once', () => {
  if (!isAndroid) {
    emit('app.notifee.notification-event', {
      type: 1,
      detail: {notification: {data: {serial: 'started-by'}}},
    });
  }
  const listener = jest.fn();
  notifier.onTap(listener)();
  notifier.onTap(listener)();
  expect(listener.mock.calls).toEqual([[{serial: 'started-by'}]]);
});

test('does nothing, and asks nothing, until it is allowed', async () => {
  system.reset();
  await notifier.show(notice);
  await notifier.schedule(notice, NOW + HOUR);
  expect(await notifier.isAllowed()).toBe(false);
  expect([tray.shown.size, tray.scheduled.size]).toEqual([0, 0]);
  expect(system.prompts).toEqual([]);
  system.answer = 'deny';
  expect(await notifier.ask()).toBe(false);
});

test('alerts count as denied while their Android channel is off', async () => {
  tray.blocked.add('alerts');
  expect(await notifier.isAllowed()).toBe(!isAndroid);
});

test('a button that is pressed before the app has started waits for it', () => {
  emit('app.notifee.notification-event', {
    type: 2,
    detail: {notification: {id: 'a'}},
  });
  const listener = jest.fn();
  notifier.onAction(listener)();
  expect(listener.mock.calls).toEqual([['a']]);
});

test('a tap names the device, or a screen', async () => {
  const listener = jest.fn();
  const stop = notifier.onTap(listener);
  await notifier.show(notice);
  tray.tap('a');
  await notifier.show({...notice, id: 'b', serial: '', screen: 'TodaysCheck'});
  tray.tap('b');
  stop();
  expect(listener.mock.calls).toEqual([
    [{serial: 'L1'}],
    [{serial: '', screen: 'TodaysCheck'}],
  ]);
});

test('a name stays text', async () => {
  await notifier.show({...notice, title: 'A&B <b>', body: 'Low: <2 °C'});
  expect(tray.shown.get('a')).toMatchObject(
    isAndroid
      ? {title: 'A&amp;B &lt;b>', body: 'Low: &lt;2 °C'}
      : {title: 'A&B <b>', body: 'Low: <2 °C'},
  );
});

test('a shown notice replaces a scheduled one', async () => {
  await notifier.schedule(notice, NOW + HOUR);
  await notifier.show(notice);
  expect([tray.shown.size, tray.scheduled.size]).toEqual([1, 0]);
});

test('a cancel does not overtake the notices before it', async () => {
  notifier.show(notice);
  notifier.schedule(notice, NOW + HOUR);
  await notifier.cancel('a');
  await jest.advanceTimersByTimeAsync(0);
  expect([tray.shown.size, tray.scheduled.size]).toEqual([0, 0]);
});

test.each([
  [HOUR, HOUR],
  [-HOUR, 2000],
])('a notice for %i ms from now fires in %i', async (ms, due) => {
  await notifier.schedule(notice, NOW + ms);
  expect(await notifier.scheduledIds()).toEqual(['a']);
  expect(tray.scheduled.get('a')!.trigger).toMatchObject({
    timestamp: NOW + due,
    alarmManager: {type: 1},
  });
});
