import {expect, test} from '../rig';
import {look} from './look';
import {addThroughDiscover, button} from '../steps/devices';
import {downloadFiles, fileRow, importFile, openMyFiles} from '../steps/files';
import {describeStandInTank, field, tankPicture} from '../steps/tanks';

async function openTank(page, site, options) {
  const tank = await site.add({kind: 'tank', fw: '1.2.0', ...options});
  await page.goto('/');
  await addThroughDiscover(page, tank);
}

test('the tank screens hold', async ({page, site}) => {
  await openTank(page, site, {logDays: 8, leakLitresPerHour: 10});
  await button(page, 'Set up tank').click();
  await look(page, 'tank-label');
  await describeStandInTank(page);
  await page.getByRole('button', {name: /^More/}).click();
  await look(page, 'tank-setup');
  await button(page, 'Save').click();
  await tankPicture(page).scrollIntoViewIfNeeded();
  await look(page, 'tank-panel');
  await page.getByRole('button', {name: /^Use, refills and leaks/}).click();
  await expect(page.getByText(/^Possible leak: /)).toBeInViewport({
    timeout: 70_000,
  });
  await look(page, 'tank');
  await page.getByRole('button', {name: /^\+1,\d{3} L/}).click();
  await field(page, 'Billed amount').fill('2000');
  await look(page, 'tank-refill');
  await button(page, 'Save').click();
  await button(page, 'Use by month').click();
  await expect(
    page.getByRole('heading', {name: /^\w{3} \d{4} /}),
  ).toBeVisible();
  await look(page, 'tank-months');
});

test('the file screens hold', async ({page, site}) => {
  await openTank(page, site, {logDays: 1, extraFiles: true});
  await downloadFiles(page, 'every-minute.csv');
  await look(page, 'device-files');
  await openMyFiles(page);
  await look(page, 'my-files');
  await look(page, 'rename-file', async () => {
    await page.keyboard.press('Escape');
    await button(page, 'More for every-minute.csv').click();
    await button(page, 'Rename').click();
  });
  await fileRow(page, 'every-minute.csv').click();
  await button(page, 'Jump to the end').click();
  await expect(button(page, 'Cold chain report')).toHaveCount(0);
  await look(page, 'preview');
  await openMyFiles(page);
  await importFile(page, 'empty.csv', '');
  await expect(button(page, 'Back')).toBeVisible();
  await look(page, 'import-failed');
});

test('Firmware and Settings hold', async ({page, site}) => {
  await openTank(page, site, {logDays: 1});
  await button(page, 'Firmware').click();
  await button(page, 'Update').click();
  await look(page, 'firmware-warning');
  await button(page, 'Start update').click();
  await expect(page.getByText('Update done')).toBeVisible({timeout: 45_000});
  await look(page, 'firmware');
  await openMyFiles(page);
  await page.getByRole('tab', {name: 'Settings'}).click();
  await look(page, 'settings');
  await page.getByRole('button', {name: /^Open-source notices/}).click();
  await look(page, 'notices');
});
