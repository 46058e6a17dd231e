import type {Page} from '@playwright/test';
import {strFromU8, unzipSync} from 'fflate';
import {readFileSync, writeFileSync} from 'node:fs';
import {expect, expectAccessible, takeShots, test} from './rig';
import {expectFitsScreen, withLargeText} from './rig/largeText';
import {
  openColdChain,
  pickProfile,
  reviewAlarm,
  shareReport,
  textOf,
} from './steps/coldChain';
import {
  addThroughDiscover,
  backToDevices,
  button,
  deviceRow,
  openDetail,
  startAdding,
} from './steps/devices';

const bar = (page: Page) => page.getByText('Samples, not real');

/** Refuses all but the app's own code and fonts, which a phone has in its bundle. Gives what was refused. */
async function blockRequests(page: Page) {
  const refused: string[] = [];
  await page.route('**', route => {
    const {pathname} = new URL(route.request().url());
    if (/^\/assets\/.*\.(js|ttf)$/.test(pathname)) {
      return route.continue();
    }
    refused.push(pathname);
    return route.abort();
  });
  return refused;
}

const stored = async (page: Page) =>
  JSON.stringify(await page.context().storageState({indexedDB: true}));

test.use({permissions: []});

test('the sample site works with every request blocked, and leaves nothing behind', async ({
  page,
}) => {
  test.slow();
  await page.goto('/');
  await expect(page.getByText('No devices yet')).toBeVisible();
  const refused = await blockRequests(page);
  await takeShots(page, 'samples-offer');
  await button(page, 'Try sample devices').click();
  await expect(deviceRow(page, 'Vaccine fridge')).toContainText('1 alarm');
  await expect(deviceRow(page, 'Pharmacy fridge')).toContainText('No alarm');
  await expect(deviceRow(page, 'Fridge and freezer')).toContainText('No alarm');
  await expect(deviceRow(page, 'Rain tank')).toContainText('days left');
  await expect(deviceRow(page, 'Barn tank')).toContainText(/leak/i);
  await expectAccessible(page);
  await takeShots(page, 'samples-list');

  await openDetail(page, {name: 'Vaccine fridge'});
  await openColdChain(page);
  await expect(bar(page)).toBeInViewport();
  await takeShots(page, 'samples-coldChain');
  await reviewAlarm(page, 'Power cut', 'AB');
  await page.getByRole('button', {name: /^Report/}).click();
  const pages = textOf(await shareReport(page))
    .split('\f')
    .slice(0, -1);
  expect(pages.length).toBeGreaterThan(1);
  for (const text of pages) {
    expect(text).toContain('SAMPLE: made-up readings');
  }

  await backToDevices(page);
  await startAdding(page, 'Scan QR');
  await takeShots(page, 'samples-labels');
  await expectAccessible(page);
  await deviceRow(page, 'New fridge logger').click();
  await button(page, 'Send').click();
  await expect(page.getByText(/^Connected, IP 10\./)).toBeVisible();
  await takeShots(page, 'samples-setUp');
  await button(page, 'Open device').click();
  await page.getByRole('button', {name: /^Firmware/}).click();
  await button(page, 'Update').click();
  await button(page, 'Start update').click();
  await expect(page.getByText('The device now runs 1.3.0.')).toBeVisible({
    timeout: 30_000,
  });

  await button(page, 'Leave the sample devices').click();
  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect(bar(page)).toHaveCount(0);
  await expect.poll(() => stored(page)).not.toMatch(/sample/i);
  // The real app, behind the samples, goes on asking which network it is on.
  expect(refused.filter(path => path !== '/host/network')).toEqual([]);
});

test('all that an audit pack of samples holds is marked', async ({
  page,
}, info) => {
  test.slow();
  await page.goto('/');
  await button(page, 'Try sample devices').click();
  await expect(deviceRow(page, 'Vaccine fridge')).toContainText('1 alarm');
  await button(page, 'Reports and audit pack').click();
  await page.getByRole('radio', {name: /^12 months/}).click();
  const shared = page.waitForEvent('download', {timeout: 90_000});
  await button(page, 'Share audit pack').click();
  expect((await shared).suggestedFilename()).toMatch(/^SAMPLE /);
  const entries = Object.entries(
    unzipSync(readFileSync(await (await shared).path())),
  );
  expect(entries.length).toBeGreaterThan(3);
  for (const [name, bytes] of entries) {
    const path = info.outputPath('entry');
    writeFileSync(path, bytes);
    expect
      .soft(
        name.endsWith('.pdf') ? textOf(path) : name + strFromU8(bytes),
        name,
      )
      .toContain('SAMPLE');
  }
});

test('a real alarm shows over the samples, also at 200% text', async ({
  page,
  site,
}) => {
  test.slow();
  const fridge = await site.add({
    kind: 'fridge',
    name: 'Ward fridge',
    logDays: 1,
  });
  await withLargeText(page);
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await pickProfile(page);
  await backToDevices(page);
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /Try sample devices/}).click();
  await expect(page.getByText('5 of 5 online')).toBeAttached();
  await takeShots(page, 'samples-large');
  fridge.setReading('temperature', 15);
  await expect(
    page.getByText(/^Ward fridge: /).filter({visible: true}),
  ).toBeVisible({timeout: 30_000});
  await takeShots(page, 'samples-realAlarm');
  await expectAccessible(page);
  await expectFitsScreen(page);
  await button(page, 'Show').click();
  await expect(page.getByRole('heading', {name: 'Alerts'})).toBeVisible();
  await expect(bar(page)).toHaveCount(0);
  await backToDevices(page);
  await expect(deviceRow(page, 'Ward fridge')).toBeVisible();
});
