import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {expect, expectAccessible, takeShots, test} from './rig';
import {button, startAdding} from './steps/devices';
import {sendPassword, setUpDevice, typeCode} from './steps/setup';

const heading = (page: Page, name: string) =>
  page.getByRole('heading', {name, exact: true});
const connected = (page: Page, device) =>
  page.getByText(`Connected, IP ${device.address.host}`);

async function openScan(page: Page) {
  await page.goto('/');
  await startAdding(page, 'Scan QR');
}

async function review(page: Page, name: string) {
  await expectAccessible(page);
  await takeShots(page, `setup-${name}`);
}

test('acceptance 2: a valid QR code leads to the networks that the device sees', async ({
  page,
  site,
  camera,
}) => {
  const tank = await site.add({kind: 'tank', boxed: true});
  tank.delays.reply = 500;
  await openScan(page);
  await review(page, 'scan');
  camera.show(tank.setupCode);
  await expect(heading(page, 'Connect')).toBeVisible();
  for (const stage of ['Joining', 'Reading', 'Ready']) {
    await expect(page.getByText(stage, {exact: true})).toBeVisible();
  }
  await expect(heading(page, 'Wi-Fi Setup')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([
    /^Site Wi-Fi/,
    /^Guest/,
    /^Next door/,
  ]);
  await expect(page.getByRole('radio', {name: /^Site Wi-Fi/})).toBeChecked();
  await expect(page.locator('video')).toHaveCount(0);
  await review(page, 'form');
});

test('acceptance 3: a malformed QR code is refused, and scanning goes on', async ({
  page,
  site,
  camera,
}) => {
  const tank = await site.add({kind: 'tank', boxed: true});
  camera.show('WIFI:T:WPA;S:Site;P:12345678;;');
  await openScan(page);
  await expect(page.getByText('Not a supported device code')).toBeVisible();
  await expect(heading(page, 'Scan QR')).toBeVisible();
  await review(page, 'refused');
  camera.show(tank.setupCode);
  await expect(heading(page, 'Wi-Fi Setup')).toBeVisible();
});

test('acceptance 4: a wrong password marks the field and saves nothing', async ({
  page,
  site,
  camera,
}) => {
  const tank = await site.add({kind: 'tank', boxed: true});
  camera.show(tank.setupCode);
  await openScan(page);
  await sendPassword(page, 'not-the-password');
  await expect(page.getByText('Wrong password')).toBeVisible();
  const field = page.getByLabel('Password', {exact: true});
  await expect(field).toHaveAttribute('aria-invalid', 'true');
  await expect(field).toHaveValue('not-the-password');
  await review(page, 'wrong');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Use it again')).toBeVisible();
  await review(page, 'repeat');
  await button(page, 'Back').click();
  await expect(page.getByText('No devices yet')).toBeVisible();
  expect(site.phone.bound).toBe(false);
});

test('acceptance 5: the right password saves the device, which is then online', async ({
  page,
  site,
  camera,
}) => {
  const tank = await site.add({kind: 'tank', boxed: true, tankUnit: '%'});
  tank.setReading('level', 64);
  camera.show(tank.setupCode);
  await openScan(page);
  await sendPassword(page, site.wifi.password);
  await expect(connected(page, tank)).toBeVisible();
  await expect(page.getByText('64%').last()).toBeVisible();
  await review(page, 'done');

  tank.rssi = -82;
  await expect(page.getByText('-82 dBm')).toBeVisible();
  await expect(page.getByText(/too weak/)).toBeVisible();
  await review(page, 'weak');

  await button(page, 'Open device').click();
  await expect(button(page, 'Reconfigure Wi-Fi')).toBeVisible();
  await button(page, 'Back').click();
  await expect(
    page.getByRole('button', {name: new RegExp(`${tank.name}.*Online`)}),
  ).toBeVisible({timeout: 10_000});
});

test('a box takes at most 3 taps for its first device and 1 for each further one', async ({
  page,
  site,
  camera,
}) => {
  const box = [];
  for (const kind of ['tank', 'fridge', 'fridge'] as const) {
    box.push(await site.add({kind, boxed: true}));
  }
  await openScan(page);
  await page.evaluate(`
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);`);
  const taps = [];
  for (const device of box) {
    if (device === box[0]) {
      camera.show(device.setupCode);
      await page.getByLabel('Password', {exact: true}).click();
      await sendPassword(page, site.wifi.password);
    } else {
      await button(page, 'Set up another').click();
      await expect(page.getByText('Point at the next')).toBeVisible();
      await expect(page.getByText('Next device joins')).toBeVisible();
      await review(page, 'next');
      camera.show(device.setupCode);
    }
    await expect(connected(page, device)).toBeVisible();
    taps.push(await page.evaluate('[window.taps, (window.taps = 0)][0]'));
  }
  expect(taps).toEqual([2, 1, 1]);
  expect(box.map(one => one.sent('POST', '/api/wifi').length)).toEqual([
    1, 1, 1,
  ]);
  await expect(page.getByText(/^Reporting/)).toHaveCount(3);
  await review(page, 'box');
});

for (const [name, pose] of Object.entries({
  tilted: {tilt: 35, lean: 35},
  small: {size: 0.16},
  dim: {brightness: 0.15},
  'tilted, small and dim': {tilt: 20, lean: 20, size: 0.25, brightness: 0.3},
})) {
  test(`a label reads when it is ${name}`, async ({page, site, camera}) => {
    const tank = await site.add({kind: 'tank', boxed: true});
    camera.show(tank.setupCode, pose);
    await openScan(page);
    await expect(heading(page, 'Wi-Fi Setup')).toBeVisible();
  });
}

test('a mistyped code can be edited, and a box run names its devices and flags the weak one', async ({
  page,
  site,
}) => {
  const first = await site.add({kind: 'fridge', boxed: true});
  const weak = await site.add({kind: 'fridge', boxed: true, rssi: -79});
  const inService = await site.add({kind: 'tank', faults: {isolated: true}});
  const mistyped = first.setupCode.replace('S:LG-1001', 'S:LG-1007');
  await openScan(page);
  await typeCode(page, mistyped);
  await expect(
    page.getByText(/says LG-1007, but the device says LG-1001/),
  ).toBeVisible();
  await review(page, 'mistyped');
  await button(page, 'Edit code').click();
  await expect(page.getByRole('textbox')).toHaveValue(mistyped);
  await typeCode(page, first.setupCode);
  await sendPassword(page, `${site.wifi.password} `);
  await expect(page.getByText('Wrong password')).toBeVisible();
  await expect(page.getByText(/ends with a space/)).toBeVisible();
  await review(page, 'space');
  await sendPassword(page, site.wifi.password);
  await button(page, 'Rename').click();
  await page.getByLabel('Name', {exact: true}).fill('Fridge 3');
  await button(page, 'Save').click();

  await button(page, 'Set up another').click();
  await typeCode(page, weak.setupCode);
  await expect(
    page.getByText('2 set up, 2 reporting, 1 weak signal'),
  ).toBeVisible();
  await review(page, 'name');
  await button(page, 'Name it Fridge 4').click();
  await button(page, 'Open device').click();
  await expect(heading(page, 'Fridge 4')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Set up another').click();
  await typeCode(page, inService.setupCode);
  await expect(page.getByText('has been set up before')).toBeVisible();
  expect(inService.sent('POST', '/api/wifi')).toEqual([]);
  await review(page, 'in-service');
  inService.heal();
  await button(page, 'Send').click();
  await expect(
    page.getByText('New network not confirmed', {exact: true}),
  ).toBeVisible();
  await expect(page.getByText(/^Name it Fridge/)).toHaveCount(0);
  await review(page, 'unconfirmed');
});

test('a refused join can be made by hand, and the log is shared without secrets', async ({
  page,
  site,
}) => {
  const tank = await site.add({kind: 'tank', boxed: true});
  const {ssid, key} = tank.accessPoint;
  tank.set({powerOff: true, wifiResult: 'connecting'});
  await openScan(page);
  await typeCode(page, tank.setupCode);
  await expect(
    heading(page, 'The phone did not join the device'),
  ).toBeVisible();
  await review(page, 'blocked');

  await button(page, 'Join by hand').click();
  await expect(page.getByText(key)).toBeVisible();
  await review(page, 'hand');
  tank.set({powerOff: false});
  await site.join(ssid, key, {byHand: true});
  await button(page, 'I have joined').click();
  await sendPassword(page, site.wifi.password);
  await expect(page.getByText('This can take up to')).toBeVisible();
  await review(page, 'waiting');

  await button(page, 'Setup log').click();
  await review(page, 'log');
  const shared = page.waitForEvent('download');
  await button(page, 'Share with support').click();
  const log = await readFile(await (await shared).path(), 'utf8');
  expect(log).toMatch(/T\d\d:\d\d:\d\d\S+ {2}TK-1001 {2}State: connecting/);
  expect(log).not.toContain(key);
  expect(log).not.toContain(site.wifi.password);
});

test.describe('with the camera denied', () => {
  test.use({permissions: []});

  test('the code is typed, and a device that is set up is offered as it is', async ({
    page,
    site,
  }) => {
    const fridge = await site.add({kind: 'fridge', boxed: true});
    await page.goto('/');
    await setUpDevice(page, site, fridge);
    await button(page, 'Back').click();

    await startAdding(page, 'Scan QR');
    await expect(page.getByText('Mondev needs the camera')).toBeVisible();
    await review(page, 'denied');
    await typeCode(page, fridge.setupCode);
    await expect(heading(page, 'Already on this network')).toBeVisible();
    await review(page, 'known');
    await button(page, 'Open').click();
    await expect(button(page, 'Reconfigure Wi-Fi')).toBeVisible();
  });
});
