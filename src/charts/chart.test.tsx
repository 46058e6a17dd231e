import {render, screen} from '@testing-library/react-native';
import {toSeries} from 'analysis/series';
import {Text as SvgText} from 'react-native-svg';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {UTC} from 'tools/zone';
import {startTestApp} from '../../test/app';
import {Chart} from './chart';

const SECOND_OF_JAN = Date.UTC(2026, 0, 2);

/** Charts 2 January of an hourly log that starts at 23:30 the day before. */
async function show(unit, values) {
  const {store} = await startTestApp();
  const times = values.map(
    (_, row) => SECOND_OF_JAN - 30 * MINUTE + row * HOUR,
  );
  const series = toSeries(times, values);
  render(
    <Provider store={store}>
      <GestureHandlerRootView>
        <Chart
          lines={[{label: 'Probe', unit, series}]}
          period={{start: SECOND_OF_JAN, end: SECOND_OF_JAN + DAY}}
          zone={UTC}
        />{' '}
      </GestureHandlerRootView>
    </Provider>,
  );
  return (await screen.findByRole('img')).props['aria-label'];
}

test('a maximum from before the period says that it is carried over', async () => {
  const note = /Maximum carried over from 1 Jan 2026, 23:30/;
  expect(await show('°C', [99, 5, 4, 5])).toMatch(note);
  expect(screen.getByText(note, {includeHiddenElements: true})).toBeTruthy();
  expect(await show('°C', [4.5, 5, 4, 5])).not.toMatch(/carried/);
});

test('figures and axis have the digits that tell them apart, and room for them', async () => {
  expect(await show('hPa', [1013.3, 1013.25, 1013.41, 1013.35])).toMatch(
    /minimum 1,013.3 hPa.*maximum 1,013.4 hPa.*mean 1,013.33 hPa/,
  );
  const labels = screen
    .UNSAFE_getAllByType(SvgText)
    .map(({props}) => props)
    .filter(({textAnchor}) => textAnchor === 'end');
  expect(labels.map(({children}) => children)).toEqual([
    '1,013.25',
    '1,013.30',
    '1,013.35',
    '1,013.40',
  ]);
  // Roboto's digits are 6.7 wide at this size, and its marks 3.2 at most.
  expect(labels[0].x).toBeGreaterThan(6 * 6.7 + 2 * 3.2);
});
