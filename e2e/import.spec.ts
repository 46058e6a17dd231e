import {expect, expectAccessible, takeShots, test} from './rig';
import {shareReport, textOf} from './steps/coldChain';
import {button} from './steps/devices';
import {fileRow, importFile, openMyFiles} from './steps/files';

/** Six hours in a cooler, of which the third is too warm. It names no unit, and its date fits two orders. */
const TRIP = [
  'Time;Temperature;Humidity (%RH)',
  ...Array.from({length: 36}, (_, row) => {
    const time = `${10 + Math.floor(row / 6)}:${row % 6}0`;
    const degrees = (row >= 12 && row < 18 ? 12 : 4) + (row % 5) / 10;
    return `03/04/2026 ${time};${degrees.toFixed(1)};${50 + (row % 7)}`;
  }),
].join('\n');

async function review(page, name) {
  await takeShots(page, name);
  await expectAccessible(page);
}

test('with no device, an emailed log goes from Import to a PDF', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', {name: 'My Files'}).click();
  await takeShots(page, 'import-empty');
  await importFile(page, 'Cooler 7.csv', TRIP);

  await expect(page.getByRole('button', {name: /^Day first/})).toBeVisible();
  await takeShots(page, 'import-question');
  await page.getByRole('button', {name: /^Day first/}).click();
  await button(page, '°C').click();
  await expect(page.getByText('4.0 °C to 12.4 °C')).toBeVisible();
  await expect(page.getByText('3 Apr 2026, 10:00')).toBeVisible();
  await expect(page.getByText('3 Apr 2026, 15:50')).toBeVisible();
  await review(page, 'import-summary');

  await button(page, 'Cold chain report').click();
  await button(page, 'Choose a profile').click();
  await button(page, 'Save').click();
  const text = textOf(await shareReport(page));
  expect(text).toContain('Cooler 7.csv');
  expect(text).toContain('12.4 °C');
  await takeShots(page, 'import-report');

  await openMyFiles(page);
  await expect(fileRow(page, 'Cooler 7.csv')).toBeVisible();
  await expect(
    fileRow(page, 'Cooler 7 report 2026-04-03 to 2026-04-03.pdf'),
  ).toBeVisible();
  await review(page, 'import-list');
});

test('two files are joined and trimmed to a trip, which the PDF states', async ({
  page,
}) => {
  const [, ...rows] = TRIP.replaceAll('03/04/2026', '2026-04-03').split('\n');
  const logOf = part => ['Time;Probe (°C);Humidity (%RH)', ...part].join('\n');
  await page.goto('/');
  await page.getByRole('tab', {name: 'My Files'}).click();
  await importFile(page, 'out.csv', logOf(rows.slice(0, 24)));
  await button(page, 'Back').click();
  await importFile(page, 'back.csv', logOf(rows.slice(24)));
  await expect(page.getByText('4.0 °C to 4.4 °C')).toBeVisible();
  await button(page, 'Join with other files').click();
  await page.getByRole('checkbox', {name: 'out.csv'}).click();
  await review(page, 'import-join');
  await button(page, 'Done').click();
  await expect(page.getByText('4.0 °C to 12.4 °C')).toBeVisible();

  await button(page, 'Back').click();
  await importFile(page, 'out.csv', logOf(rows.slice(0, 24)));
  await expect(page.getByText('Joined with 1 other file')).toBeVisible();
  await expect(page.getByText('3 Apr 2026, 15:50')).toBeVisible();
  await review(page, 'import-joined');

  await button(page, 'Cold chain report').click();
  await button(page, 'Choose a profile').click();
  await button(page, 'Save').click();
  await expect(page.getByText('1 alarm', {exact: true})).toBeVisible();
  await page.getByRole('button', {name: /^Trip start/}).click();
  await expect(page.getByLabel('End date')).toHaveValue('2026-04-03');
  await expect(page.getByLabel('End time')).toHaveValue('16:00');
  await page.getByLabel('Start time').fill('09:00');
  await button(page, 'Save').click();
  await expect(
    page.getByText(/^The log runs from 3 Apr 2026, 10:00/),
  ).toBeVisible();
  await review(page, 'import-trip');
  await page.getByLabel('Start time').fill('13:30');
  await button(page, 'Save').click();
  await expect(page.getByText('No alarm').first()).toBeVisible();
  await expect(page.getByText(/^Trimmed by hand/)).toBeVisible();

  const text = textOf(await shareReport(page)).replace(/\s+/g, ' ');
  expect(text).toContain('3 Apr 2026, 13:30 to 3 Apr 2026, 16:00');
  expect(text).toContain(
    'Trimmed by hand. The log runs from 3 Apr 2026, 10:00',
  );
  expect(text).toContain('out.csv');
  expect(text).toContain('back.csv');
  await review(page, 'import-trimmed');
});
