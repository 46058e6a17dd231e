import {copyFileSync} from 'node:fs';
import {expect, expectAccessible, takeShots, test} from './rig';
import {
  doDailyCheck,
  saveProfiles,
  shareReport,
  textOf,
} from './steps/coldChain';
import {
  addThroughDiscover,
  backToDevices,
  button,
  deviceRow,
} from './steps/devices';

const STEP = 5 * 60_000;
const ROWS_A_DAY = 288;

/** Four days of a fridge whose probe sticks for the last two, and of a freezer that thaws for three hours. */
function combinedUnit(device) {
  const last = Math.floor(Date.now() / STEP) * STEP;
  const rows = Array.from({length: 4 * ROWS_A_DAY}, (_, row) => {
    const wobble = (row % 7) / 10;
    const time = new Date(last - (4 * ROWS_A_DAY - 1 - row) * STEP);
    const fridge = row < 2 * ROWS_A_DAY ? 4.5 + wobble : 4.62;
    const freezer = row >= 900 && row < 936 ? -6 : -20 - wobble;
    return `${time.toISOString()},${fridge},${freezer}\n`;
  });
  device.setFiles({
    'log.csv': `Time,Fridge (°C),Freezer (°C)\n${rows.join('')}`,
  });
  device.setReadings([
    {key: 'fridge', label: 'Fridge', value: 4.62, unit: '°C'},
    {key: 'freezer', label: 'Freezer', value: -20, unit: '°C'},
  ]);
}

test('a unit with two probes is set up, reviewed, checked and reported on as one', async ({
  page,
  site,
}, info) => {
  test.slow();
  async function look(name) {
    await expectAccessible(page);
    await takeShots(page, name);
  }
  const unit = await site.add({kind: 'fridge', name: 'Ward unit'});
  combinedUnit(unit);
  await page.goto('/');
  await addThroughDiscover(page, unit);
  await backToDevices(page);
  await look('invitation');
  await button(page, 'Pick a profile for alarms').click();
  await expect(page.getByText('Suggested')).toHaveCount(2);
  await look('sheet');

  await page
    .getByRole('group', {name: /^Fridge/})
    .getByRole('button')
    .click();
  await page.getByRole('radio', {name: 'Custom limits'}).click();
  await page.getByLabel('Lowest').fill('36');
  await page.getByLabel('Highest').fill('46');
  await look('limits');
  await button(page, 'Use these limits').click();
  await page.getByLabel('Initials').fill('AB');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Fridge usually reads 4.6 °C/)).toBeVisible();
  await look('query');
  await button(page, 'Save anyway').click();
  await expect(page.getByText('Too cold now', {exact: true})).toBeVisible();
  await look('too-cold');

  await page.getByRole('button', {name: /^Profile history/}).click();
  await page.getByRole('button', {name: /^Withdraw Fridge/}).click();
  await page.getByLabel('Reason').fill('Typed in °F');
  await look('withdraw');
  await button(page, 'Withdraw profile').click();
  await look('history');
  await button(page, 'Close').click();
  await button(page, 'Choose a profile').click();
  await expect(page.getByText('Suggested')).toHaveCount(1);
  await saveProfiles(page);

  await button(page, 'Review the stuck reading').scrollIntoViewIfNeeded();
  await look('stuck');
  await button(page, 'Review the stuck reading').click();
  await page
    .getByLabel('What happened, and what was done')
    .fill('Reference read 4.6 too.');
  await look('accept');
  await button(page, 'Accept these readings').click();
  await page.getByRole('radio', {name: /^Freezer/}).click();
  await button(page, 'Review alarm').click();
  await look('record');
  await page
    .getByLabel('What happened, and what was done')
    .fill('Door ajar.\nLot 12 set aside.');
  await page.getByLabel('Case number').fill('C-17');
  await page.getByRole('radio', {name: 'Waiting for advice'}).click();
  await look('record-form');
  await button(page, 'Save review').click();
  await expect(button(page, 'Record the advice')).toBeVisible();
  await look('waiting');
  await button(page, 'Record the advice').click();
  const shared = page.waitForEvent('download');
  await button(page, 'Share as one page').click();
  const record = await (await shared).path();
  copyFileSync(record, info.outputPath('record.pdf'));
  expect(textOf(record)).toMatch(
    /-6.0 °C \/ 21.2 °F[^]*Case number: C-17[^]*Page 1 of 1/,
  );
  await button(page, 'Back').click();
  await button(page, 'Daily check').click();
  await expect(page.getByRole('dialog').getByText('Maximum')).toHaveCount(2);
  await look('check');
  await button(page, 'Close').click();
  await doDailyCheck(page);

  await button(page, 'Report').click();
  await page.getByRole('radio', {name: 'Last 7 days'}).click();
  await expect(page.getByText('Freezer: Alarm', {exact: true})).toBeVisible();
  await look('report');
  const pdf = await shareReport(page);
  copyFileSync(pdf, info.outputPath('report.pdf'));
  const text = textOf(pdf);
  expect(text.split('\f')[0]).toMatch(/Freezer: Alarm\s[^]*Fridge: Incomplete/);
  expect(text).toMatch(/Above -15 °C 3 ?h -6.0 °C Alarm/);
  expect(text).toMatch(/Door ajar\.\n ?Lot 12 set aside\./);
  expect(text).toContain('AB: Typed in °F');
  expect(text).toContain('accepted by a review');
  await backToDevices(page);
  await expect(deviceRow(page, 'Ward unit')).toContainText('No alarm');
});
