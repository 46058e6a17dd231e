import {act, renderHook, screen, waitFor} from '@testing-library/react-native';
import {RunningAppContext} from 'hooks';
import {press, renderApp, type} from '../../test/screens';
import {selectChoices, selectSeriesList} from './selectors';
import {at, csv, SERIAL, startHistory, written} from './testing/rig';
import {useSeries} from './useSeries';

test('useSeries follows live points and a moving period without reading the past again', async () => {
  const {app, take, poll, disk, read} = await startHistory();
  poll(30000, 5);
  await take(
    'a.csv',
    csv(Array.from({length: 30000}, (_, minute) => [minute, minute % 70])),
  );
  disk.bytesRead = 0;
  const {result, rerender} = renderHook(
    ({key, from}) =>
      useSeries(SERIAL, key, {start: at(from), end: at(from + 30005)}),
    {
      initialProps: {key: 'temp', from: 0},
      wrapper: ({children}) => (
        <RunningAppContext value={app}>{children}</RunningAppContext>
      ),
    },
  );
  const reaches = count =>
    waitFor(() => expect(result.current.value?.times.length).toBe(count), {
      timeout: 20000,
    });
  await reaches(30001);
  const whole = disk.bytesRead;

  await act(async () => poll(30001, 6));
  await reaches(30002);
  rerender({key: 'temp', from: 10});
  await reaches(29993);
  expect(disk.bytesRead - whole).toBeLessThan(whole / 2);
  expect(written(result.current.value)).toBe(
    written(await read('temp', {start: at(10), end: at(30015)})),
  );

  rerender({key: 'other', from: 10});
  expect(result.current).toMatchObject({value: undefined, running: true});
  await reaches(0);
}, 60000);

test('History changes the clock and a column, and lists skipped rows', async () => {
  const running = await startHistory();
  const state = running.app.getState;
  running.poll(100, 5);
  await running.take(
    'a.csv',
    `${csv('0:41 10:42 20:43', 'Time,Probe')}junk,1\n`,
  );
  const {open} = await renderApp(running);
  await open('HistorySettings', {serial: SERIAL});
  expect(await screen.findByText('1 row skipped')).toBeTruthy();

  await press(/Device clock/);
  await press('Another zone or a fixed offset');
  await type('Zone or offset', 'Mars');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a zone/);
  await type('Zone or offset', 'utc+2');
  await press('Save');
  expect(selectChoices(state(), SERIAL).zone).toBe('+02:00');

  await press(/Probe/);
  await press('Temperature', 'radio');
  await press('°F', 'radio');
  await press('Fridge', 'radio');
  await press('Save');
  expect(selectSeriesList(state(), SERIAL)).toMatchObject([
    {key: 'temp', first: at(0)},
  ]);
}, 60000);
