import {encodeRow} from '../src/storage/rows';
import {expect, expectAccessible, takeShots, test} from './rig';
import {pickProfile} from './steps/coldChain';
import {
  addThroughDiscover,
  backToDevices,
  button,
  openDetail,
} from './steps/devices';

async function look(page, name) {
  await takeShots(page, name);
  await expectAccessible(page);
}

const row = (page, name) => page.getByRole('button', {name});

test("a fridge's record goes on with a new logger, and is deleted only with initials", async ({
  page,
  site,
}) => {
  const old = await site.add({kind: 'fridge', name: 'Ward 3', excursion: true});
  const spare = await site.add({kind: 'fridge', name: 'Spare', logDays: 1});
  await page.goto('/');
  await addThroughDiscover(page, old);
  await pickProfile(page);
  await row(page, /^Replace logger/).click();
  await expect(page.getByText('Add the new logger first')).toBeVisible();
  await button(page, 'Done').click();
  await addThroughDiscover(page, spare);
  await backToDevices(page);
  await openDetail(page, old);
  await row(page, /^Replace logger/).click();
  await page.getByRole('radio', {name: /^Spare/}).click();
  await button(page, 'Replace logger').click();
  await expect(page.getByLabel('Initials')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await page.getByLabel('Initials').fill('CD');
  await look(page, 'replace');
  await button(page, 'Replace logger').click();
  await expect(
    page.getByText(`The record carries on with ${spare.serial}`),
  ).toBeVisible();
  await expect(row(page, /^Cold chain.*Alarm/)).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Ward 3'})).toBeVisible();
  await look(page, 'replaced');

  await button(page, 'Remove device').click();
  await page.getByRole('checkbox', {name: /^Also delete/}).click();
  await button(page, 'Continue').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('No backup yet')).toBeVisible();
  await look(page, 'delete');
  const downloading = page.waitForEvent('download');
  await button(page, 'Back up now').click();
  const backup = await (await downloading).path();
  await page.getByLabel('Initials').fill('EF');
  await look(page, 'delete-backed-up');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('No devices yet')).toBeVisible();

  await page.getByRole('tab', {name: 'Settings'}).click();
  await row(page, /Backup and restore/).click();
  await expect(page.getByText(/Deleted on .* by EF/)).toBeVisible();
  await look(page, 'deleted');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a backup').click();
  await (await choosing).setFiles(backup);
  await expect(page.getByText('Restored 1 device.')).toBeVisible();
  await backToDevices(page);
  await openDetail(page, old);
  await expect(row(page, /^Cold chain.*Alarm/)).toBeVisible();
});

test('damage and a restore that was cut short are both told at the next start', async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge', logDays: 1});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await pickProfile(page);
  await page.goto('/stand-ins');
  await page.evaluate(
    async underWay => {
      const done = request =>
        new Promise<any>(
          resolve => (request.onsuccess = () => resolve(request.result)),
        );
      for (const {name} of await indexedDB.databases()) {
        const database = await done(indexedDB.open(name!));
        const store = database
          .transaction(database.objectStoreNames, 'readwrite')
          .objectStore(database.objectStoreNames[0]);
        const key = (await done(store.getAllKeys())).find(one =>
          `${one}`.startsWith('profiles:'),
        );
        if (key) {
          store.put('{"format":1,"ro', key);
          await done(store.put(underWay, 'restoreUnderWay/app'));
        }
      }
    },
    encodeRow(1, true),
  );

  await page.goto('/');
  const cut = page.getByText(/^The app closed before a restore had ended/);
  await expect(cut).toBeVisible();
  await look(page, 'restore-cut');
  await openDetail(page, fridge);
  await expect(
    page.getByText(/^Cold chain profile: 1 entry lost/),
  ).toBeVisible();
  await look(page, 'lost');
  await button(page, 'Restore a backup').click();
  await expect(button(page, 'Choose a backup')).toBeVisible();
  await look(page, 'restore-cut-card');
  await backToDevices(page);
  await expect(cut).toHaveCount(0);
});
