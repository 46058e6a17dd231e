import {expect, expectAccessible, takeShots, test} from './rig';
import {
  addThroughDiscover,
  backToDevices,
  button,
  openDetail,
} from './steps/devices';

async function openBackup(page) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /Backup and restore/}).click();
}

test("a backup brings a device's history to an empty app", async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge', excursion: true});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await expect(page.getByText(/^Synced/)).toBeVisible({timeout: 40_000});
  await backToDevices(page);
  await openBackup(page);
  const downloading = page.waitForEvent('download');
  await button(page, 'Back up 1 device').click();
  const backup = await (await downloading).path();
  await takeShots(page, 'backup');
  await expectAccessible(page);

  // The new phone can show history only from the backup.
  fridge.setFiles({});
  const origin = new URL(page.url()).origin;
  await page.goto('/stand-ins');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'all',
  });
  await page.goto('/');
  await expect(page.getByText('No devices yet')).toBeVisible();
  await openBackup(page);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a backup').click();
  await (await choosing).setFiles(backup);
  await expect(page.getByText('Restored 1 device.')).toBeVisible();

  await backToDevices(page);
  await openDetail(page, fridge);
  await page.getByRole('button', {name: /^Temperature/}).click();
  await page.getByRole('radio', {name: '7 days'}).click();
  await expect(
    page.getByRole('img', {name: /^Temperature:.*maximum 1\d\.\d °C/}),
  ).toBeVisible();
});

test("a restore keeps this phone's limit, and offers the backup's", async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge', logDays: 1});
  async function setLimit(high: string) {
    await page.getByRole('button', {name: /^Temperature/}).click();
    // The rows below move down as the charts arrive.
    await expect(page.getByRole('img', {name: /^Humidity/})).toBeVisible();
    await page.getByRole('button', {name: /Alert limits/}).click();
    await page.getByLabel('Alert above').fill(high);
    await button(page, 'Save').click();
    await page.getByRole('button', {name: /Export this period/}).click();
    await expect(page.getByText(/^Saved to My Files/)).toBeVisible();
    await backToDevices(page);
    await openBackup(page);
  }
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await setLimit('12.125');
  const downloading = page.waitForEvent('download');
  await button(page, 'Back up 1 device').click();
  const backup = await (await downloading).path();

  await backToDevices(page);
  await openDetail(page, fridge);
  await setLimit('20');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a backup').click();
  await (await choosing).setFiles(backup);
  await expect(
    page.getByText(/^Restored 1 device and 1 file in My Files\. Some settings/),
  ).toBeVisible();
  await takeShots(page, 'restore-differs');
  await expectAccessible(page);
  await page.getByRole('button', {name: /^Use the backup's: Alert/}).click();
  await expect(page.getByText('Taken from the backup')).toBeVisible();
});
