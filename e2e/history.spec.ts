import {expect, expectAccessible, takeShots, test} from './rig';
import {
  addThroughDiscover,
  button,
  openDetail,
  historyRow,
} from './steps/devices';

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
  await historyRow(page).click();
  await expect(page.getByText('Shown in the Humidity chart')).toBeVisible();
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
  await historyRow(page).click();
  await expect(
    page.getByText(/Logged readings since [123] Mar 2024/),
  ).toBeVisible();
  await button(page, 'Back').click();

  await expect(page.getByText('Its last value is 41.')).toBeVisible();
  await historyRow(page).scrollIntoViewIfNeeded();
  await takeShots(page, 'history-unit-question');
  await button(page, '°F').click();
  await expect(page.getByText('Only in the log')).toHaveCount(1);
  await page.getByRole('button', {name: /^Door/}).click();
  await expect(button(page, 'Adjust reading')).toBeVisible();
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
    await button(page, 'Adjust reading').click();
    await button(page, 'Save offset').click();
    await expect(page.getByText('Enter a number, such as 4.5')).toBeVisible();
    await reference.fill(typed);
    await page.getByLabel('Initials').fill('AB');
    await button(page, 'Save offset').click();
  }
  await button(page, 'Adjust reading').click();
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

test('an offset far from the sensor is queried, and can be withdrawn', async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge', logDays: 2});
  fridge.setReading('temperature', 5, {from: 0});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await page.getByRole('button', {name: /^Temperature, /}).click();
  await button(page, 'Adjust reading').click();
  await page.getByLabel('Your reference instrument reads').fill('45');
  await page.getByLabel('Initials').fill('AB');
  await button(page, 'Save offset').click();
  await expect(page.getByText('That is far from the sensor')).toBeVisible();
  await takeShots(page, 'history-far-offset');
  await button(page, 'Save it anyway').click();

  await button(page, 'Adjust reading').click();
  await button(page, 'Withdraw the offset of +40.0 °C').click();
  await button(page, 'Withdraw offset').click();
  await expect(page.getByText('Say why it is withdrawn')).toBeVisible();
  await page.getByLabel('Reason').fill('Typed 45 for 4.5');
  await takeShots(page, 'history-withdrawal');
  await expectAccessible(page);
  await button(page, 'Withdraw offset').click();
  await button(page, 'Adjust reading').click();
  await expect(
    page.getByText(/was withdrawn on .* by AB: Typed 45/),
  ).toBeVisible();
});

test('a slow clock, an open zone and an unreadable log are named on the card', async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge'});
  fridge.clock = time => time - 15 * 60_000;
  const stamp = (minutes: number) =>
    new Date(Date.now() + (330 - minutes) * 60_000).toISOString().slice(0, 16);
  fridge.setFiles({
    'log.csv': `Time,Temperature (°C)\n${stamp(5)},5\n${stamp(0)},5\n`,
    'counter.csv': 'Uptime,Temp (°C)\n60,5.1\n120,5.2\n180,5.1\n',
  });
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await expect(page.getByText(/clock is 15 min behind/)).toBeVisible({
    timeout: 30_000,
  });
  await button(page, 'Sync').click();
  await expect(
    page.getByText('Synced, but not every log could be read'),
  ).toBeVisible();
  await historyRow(page).scrollIntoViewIfNeeded();
  await takeShots(page, 'history-notices');
  await expectAccessible(page);
  await button(page, 'It is not a log: counter.csv').click();
  await expect(page.getByText("Can't read counter.csv")).toBeHidden();

  await button(page, 'Choose the zone').click();
  await button(page, 'Another zone or a fixed offset').click();
  await page.getByLabel('Zone or offset').fill('+05:30');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(page.getByText('Which time zone?')).toBeHidden();
});
