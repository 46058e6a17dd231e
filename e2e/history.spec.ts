import {expect, expectAccessible, takeShots, test} from './rig';
import {addThroughDiscover, button, openDetail} from './steps/devices';

test('a new device syncs by itself, and its history outlasts a restart', async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge', logDays: 40});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await expect(page.getByText('Synced just now')).toBeVisible({
    timeout: 30_000,
  });

  await page.reload();
  await openDetail(page, fridge);
  await button(page, 'Sync').click();
  await expect(
    page.getByText(/^(History is up to date|Synced \d log)/),
  ).toBeVisible();
  await button(page, 'History settings').click();
  await expect(page.getByText('Joins the live reading Humidity')).toBeVisible();
  await expect(page.getByText(/^log-.*\.csv$/).first()).toBeVisible();
  await takeShots(page, 'history-settings');
  await expectAccessible(page);

  await page.getByRole('button', {name: /^Temperature \(°C\)/}).click();
  await takeShots(page, 'history-column');
  await expectAccessible(page);
});

test('a sync can be cancelled, and a failed one says why', async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge', faults: {download: 'stalls'}});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await button(page, 'Cancel sync').scrollIntoViewIfNeeded();
  await takeShots(page, 'history-syncing');
  await button(page, 'Cancel sync').click();
  await expect(page.getByText('Not synced yet')).toBeVisible();

  fridge.set({download: 'notFound'});
  await button(page, 'Sync').click();
  await expect(page.getByText('Sync did not finish')).toBeVisible();
  fridge.heal();
  await button(page, 'Sync').click();
  await expect(page.getByText('Synced just now')).toBeVisible({
    timeout: 30_000,
  });
  await expect(page.getByText('Sync did not finish')).toBeHidden();
});

test('an open date order and a missing unit are asked on the card', async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge'});
  fridge.setFiles({
    'log.csv':
      'Time,Temp,Door\n02/03/2024 10:00,41,0\n02/03/2024 10:10,42,1\n02/03/2024 10:20,41,0\n',
  });
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await button(page, 'Day first (03/04)').scrollIntoViewIfNeeded();
  await takeShots(page, 'history-date-question');
  await expectAccessible(page);
  await button(page, 'Day first (03/04)').click();
  await expect(
    page.getByText(/Logged readings since [123] Mar 2024/),
  ).toBeVisible();

  await expect(page.getByText('Its last value is 41.')).toBeVisible();
  await button(page, 'History settings').scrollIntoViewIfNeeded();
  await takeShots(page, 'history-unit-question');
  await button(page, '°F').click();
  await expect(page.getByText('Only in the log')).toHaveCount(1);
  await page.getByRole('button', {name: /^Door/}).click();
  await expect(button(page, 'Calibrate')).toBeVisible();
});

test('a second calibration replaces the first, which stays listed', async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge', logDays: 2});
  fridge.setReading('temperature', 5, {from: 0});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await page.getByRole('button', {name: /^Temperature, /}).click();

  const reference = page.getByLabel('Your reference instrument reads');
  for (const typed of ['4,5', '4']) {
    await button(page, 'Calibrate').click();
    await button(page, 'Save offset').click();
    await expect(page.getByText('Enter a number, such as 4.5')).toBeVisible();
    await reference.fill(typed);
    await button(page, 'Save offset').click();
  }
  await button(page, 'Calibrate').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('-1.0 °C', {exact: true})).toBeVisible();
  await expect(sheet.getByText('-0.5 °C', {exact: true})).toBeVisible();
  await reference.fill('4.2');
  await takeShots(page, 'history-calibration');
  await expectAccessible(page);

  await button(page, 'Close').click();
  // The log from before the first offset, which the open chart gets from the sync, stays as it was.
  await expect(page.getByText('5.0 °C', {exact: true}).first()).toBeVisible();
  await button(page, 'Back').click();
  await expect(
    page.getByRole('button', {name: /^Temperature, 4\.0 °C/}),
  ).toBeVisible();
});
