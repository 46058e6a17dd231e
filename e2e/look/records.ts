import {expect, test} from '../rig';
import {look} from './look';
import {
  addThroughDiscover,
  backToDevices,
  button,
  historyRow,
} from '../steps/devices';

const row = (page, name) => page.getByRole('button', {name});

async function openChart(page, site) {
  const fridge = await site.add({kind: 'fridge', logDays: 2});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await row(page, /^Temperature, /).click();
}

test('history holds', async ({page, site}) => {
  const fridge = await site.add({kind: 'fridge', logDays: 2});
  fridge.putFile(
    'extra.csv',
    'Time,Door,Fan,Light,Load,Defrost\n02/03/2024 10:00,0,1,0,3,0\n02/03/2024 10:10,1,1,1,4,0\n',
  );
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await button(page, 'Day first (03/04)').scrollIntoViewIfNeeded();
  await look(page, 'question');
  await button(page, 'Day first (03/04)').click();
  await expect(page.getByText('Only in the log')).toHaveCount(3);
  await button(page, 'Sync').scrollIntoViewIfNeeded();
  await look(page, 'history');
  await button(page, 'Show all 5 from the log').click();
  await expect(page.getByText('Only in the log')).toHaveCount(5);

  await historyRow(page).click();
  await look(page, 'history-settings');
  for (const sheet of ['Device clock', 'Temperature']) {
    await row(page, new RegExp(`^${sheet}`)).click();
    await look(page, sheet);
    await button(page, 'Close').click();
  }
});

test('a chart and its sheets hold', async ({page, site}) => {
  await openChart(page, site);
  await expect(page.getByRole('img', {name: /^Temperature:/})).toBeVisible();
  await look(page, 'chart');
  await look(page, 'dates', async () => {
    await page.keyboard.press('Escape');
    await page.getByRole('radio', {name: 'Dates'}).click();
  });
  await button(page, 'Close').click();
  await button(page, 'Adjust reading').click();
  await look(page, 'calibration');
  await button(page, 'Close').click();
  await row(page, /^Export/).click();
  await button(page, 'Share').scrollIntoViewIfNeeded();
  await look(page, 'export');
});

test('limits, alerts and backup hold', async ({page, site}) => {
  await openChart(page, site);
  await row(page, /^Alert limits/).click();
  await page.getByLabel('Alert above').fill('-5');
  await button(page, 'Save').click();
  await look(page, 'limits');
  await button(page, 'Save anyway').click();
  await backToDevices(page);
  await button(page, 'Alerts, 1 new').click();
  await page.getByText('Ongoing').scrollIntoViewIfNeeded();
  await look(page, 'alerts');

  await backToDevices(page);
  await page.getByRole('tab', {name: 'Settings'}).click();
  await row(page, /Backup and restore/).click();
  await look(page, 'backup');
  await button(page, 'Back up 1 device').click();
  await button(page, 'Share').scrollIntoViewIfNeeded();
  await look(page, 'backup-made');
});
