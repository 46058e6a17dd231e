import type {Page} from '@playwright/test';
import {strFromU8, unzipSync} from 'fflate';
import {readFileSync, writeFileSync} from 'node:fs';
import {expect, expectAccessible, takeShots, test} from './rig';
import {pickProfile, textOf} from './steps/coldChain';
import {
  addAllThroughDiscover,
  addThroughDiscover,
  backToDevices,
  button,
  deviceRow,
  openDetail,
} from './steps/devices';
import {beginBoxRun, chooseSource, selectAll} from './steps/sites';

async function review(page: Page, name: string) {
  await expectAccessible(page);
  await takeShots(page, `sites-${name}`);
}

async function sharedZip(page: Page, name: string | RegExp) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', {name}).click();
  return unzipSync(readFileSync(await (await downloading).path()));
}

test('the list follows a walk between two sites, and only the present one alerts', async ({
  page,
  site,
}) => {
  test.slow();
  let ahead = 0;
  site.now = () => Date.now() + ahead;
  async function skipMinutes(...steps: number[]) {
    for (const minutes of steps) {
      ahead += minutes * 60_000;
      await page.clock.fastForward(minutes * 60_000);
    }
  }
  const home = site.phoneNetwork();
  function walkTo(here, ip) {
    site.devices.forEach(one => one.set({powerOff: one !== here}));
    site.phoneNetwork = () => ({...home, ip});
  }

  const fridge = await site.add({kind: 'fridge', name: 'Vaccines', logDays: 2});
  await page.clock.install();
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await pickProfile(page);
  await backToDevices(page);
  await expect(deviceRow(page, 'Vaccines')).toContainText('No alarm as of');
  await expect(page.getByText(/\bsite\b/i).filter({visible: true})).toHaveCount(
    0,
  );

  const tank = await site.add({
    kind: 'tank',
    name: 'Barn tank',
    tankUnit: '%',
    logDays: 1,
  });
  walkTo(tank, '127.9.0.2');
  await expect(deviceRow(page, 'Vaccines')).toContainText('Offline', {
    timeout: 40_000,
  });
  await addThroughDiscover(page, tank);
  await backToDevices(page);
  await expect(page.getByText('Are you at a new site?')).toBeVisible();
  await review(page, 'offer');
  await button(page, 'New site').click();
  await page.getByLabel('Site name').fill('Farm');
  await button(page, 'Save').click();
  await expect(deviceRow(page, 'Vaccines')).toBeHidden();

  await deviceRow(page, 'Farm').click();
  await review(page, 'picker');
  await page.getByRole('radio', {name: /First site/}).click();
  await expect(deviceRow(page, 'Vaccines')).toContainText(
    /Not here.*No alarm as of/,
  );
  await review(page, 'away');
  await deviceRow(page, 'First site').click();
  await page.getByRole('radio', {name: /Farm/}).click();
  await expect(deviceRow(page, 'Barn tank')).toContainText('Online');

  walkTo(fridge, home.ip);
  await expect(deviceRow(page, 'Vaccines')).toContainText('Online', {
    timeout: 40_000,
  });
  await expect(deviceRow(page, 'Barn tank')).toBeHidden();
  await skipMinutes(1, 1, 31, 1);
  await expect(deviceRow(page, 'Vaccines')).toContainText('Online');

  fridge.set({powerOff: true});
  await expect(deviceRow(page, 'Vaccines')).toContainText('Offline', {
    timeout: 40_000,
  });
  await skipMinutes(31, 1);
  await expect(deviceRow(page, 'Vaccines')).toContainText('Not reporting');
  await button(page, 'Alerts, 1 new').click();
  await expect(
    page.getByText(/Not reporting/).filter({visible: true}),
  ).toHaveCount(1);
  await expect(page.getByText(/Barn tank/).filter({visible: true})).toHaveCount(
    0,
  );
});

test('a selection is set up, synced, exported, backed up, moved, handed over and removed', async ({
  page,
  site,
}) => {
  test.slow();
  for (const name of ['Fridge 1', 'Fridge 2', 'Fridge 3']) {
    await site.add({kind: 'fridge', name, logDays: 1});
  }
  const tank = await site.add({kind: 'tank', name: 'Roof tank', logDays: 1});
  await page.goto('/');
  await addAllThroughDiscover(page, 4);
  await openDetail(page, {name: 'Fridge 1'});
  await pickProfile(page);
  await page.getByRole('button', {name: /Place or note/}).click();
  await page.getByLabel('Where it is').fill('Pharmacy, left of the door');
  await button(page, 'Save').click();
  await backToDevices(page);

  await selectAll(page, 'Fridge 1', 4);
  await review(page, 'selection');
  await chooseSource(page, 'Fridge 1');
  await expect(page.getByText(/^Skipped Temperature/)).toHaveCount(1);
  await review(page, 'apply');
  await button(page, 'Apply to 2 devices').click();
  await expect(page.getByText('Applied to 2 devices')).toBeVisible();
  await button(page, 'Done').click();

  tank.set({powerOff: true});
  await button(page, 'Sync').click();
  await expect(page.getByText('3 of 4 done')).toBeVisible({timeout: 40_000});
  await review(page, 'results');
  await button(page, 'Done').click();
  const csvs = Object.values(await sharedZip(page, 'Export'));
  expect(csvs).toHaveLength(4);
  expect(strFromU8(csvs[0])).toMatch(/^Time,/i);
  await button(page, 'Done').click();
  await button(page, 'Back up').click();
  await expect(page.getByText('In the backup')).toHaveCount(4);
  await button(page, 'Done').click();

  await page.getByRole('checkbox', {name: /Roof tank/}).click();
  await button(page, 'Move to site').click();
  await page.getByLabel('Site name').fill('Clinic');
  await button(page, 'Save').click();
  await expect(page.getByText('3 of 3 online')).toBeVisible();
  await deviceRow(page, 'Clinic').click();
  await deviceRow(page, 'Site details').click();
  await page.getByLabel('Address').fill('1 High Street');
  await button(page, 'Save').click();
  await review(page, 'details');
  const [pdf] = Object.values(await sharedZip(page, /Handover/));
  const path = test.info().outputPath('handover.pdf');
  writeFileSync(path, pdf);
  expect(textOf(path)).toMatch(
    /Clinic.*1 High Street.*Fridge 1 Pharmacy.*Fridge 3.*2 °C to 8 °C/s,
  );
  await backToDevices(page);

  await button(page, 'Select devices').click();
  await button(page, 'Select all').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Remove 3 devices?')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', {name: 'Remove'}).click();
  await expect(deviceRow(page, 'Roof tank')).toBeVisible();
  await expect(button(page, 'Add device')).toBeVisible();
});

test("a further boxed device takes the next name and the last one's settings in one tap", async ({
  page,
  site,
}) => {
  test.slow();
  const first = await site.add({kind: 'fridge', boxed: true});
  const second = await site.add({kind: 'fridge', boxed: true});
  await page.goto('/');
  await beginBoxRun(page, site, first, second);
  await expect(page.getByText(/Signed AB/)).toBeVisible();
  await review(page, 'box');
  await button(page, 'Name it Fridge 4, set like Fridge 3').click();
  await button(page, 'Open device').click();
  await expect(page.getByRole('heading', {name: 'Fridge 4'})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Cold chain\./})).toBeVisible();
});
