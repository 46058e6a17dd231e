import type {Page} from '@playwright/test';
import {expect, test} from '../rig';
import {look} from './look';
import {backToDevices, button, deviceRow, startAdding} from '../steps/devices';
import {sendPassword, typeCode} from '../steps/setup';

const LONG_NAME = 'Kühlraumtemperaturüberwachungsgerät-0001';
const ARABIC_NAME = 'خزان المياه 2 (الشمالي)';
const LONG_NETWORK = 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW';

async function lookOnceShown(page: Page, name: string, sign: string | RegExp) {
  await expect(page.getByText(sign).last()).toBeVisible();
  await look(page, name);
}

test('setting up holds', async ({page, site, camera}) => {
  site.wifi.ssid = LONG_NETWORK;
  const tank = await site.add({kind: 'tank', boxed: true, rssi: -82});
  const next = await site.add({kind: 'fridge', boxed: true});
  await page.goto('/');
  await lookOnceShown(page, 'empty', 'No devices yet');
  await startAdding(page, 'Scan QR');
  await lookOnceShown(page, 'scan', 'Point at');
  camera.show('https://example.com');
  await lookOnceShown(page, 'refused', 'Not a supported device code');
  camera.show(tank.setupCode);
  await sendPassword(page, 'not-the-password');
  await lookOnceShown(page, 'form', 'Wrong password');
  await sendPassword(page, site.wifi.password);
  await lookOnceShown(page, 'done', 'too weak');
  await button(page, 'Set up another').click();
  await lookOnceShown(page, 'next', 'Point at the next');
  next.set({wifiResult: 'connecting'});
  camera.show(next.setupCode);
  await lookOnceShown(page, 'waiting', 'This can take up to');
  await button(page, 'Setup log').click();
  await lookOnceShown(page, 'log', 'Share with support');
});

test('the ways round an obstacle hold', async ({page, site}) => {
  const tank = await site.add({kind: 'tank', boxed: true});
  const known = await site.add({kind: 'fridge'});
  tank.set({powerOff: true});
  await page.goto('/');
  await startAdding(page, 'Scan QR');
  await typeCode(page, 'DEV1');
  await lookOnceShown(page, 'typed', 'Not a supported device code');
  await typeCode(page, tank.setupCode);
  await lookOnceShown(page, 'blocked', 'The phone did not join the device');
  await button(page, 'Join by hand').click();
  await lookOnceShown(page, 'hand', tank.accessPoint.key);
  await button(page, 'Cancel').click();
  await typeCode(page, known.setupCode);
  await lookOnceShown(page, 'known', 'Already on this network');
});

test('finding and watching hold', async ({page, site}) => {
  const fridge = await site.add({kind: 'fridge', name: LONG_NAME});
  await site.add({kind: 'tank', name: ARABIC_NAME, batteryPct: 8});
  await site.add({kind: 'tank', name: 'Tank'});
  await site.add({kind: 'tank', name: 'Tank'});
  await page.goto('/');
  await startAdding(page, 'Discover');
  await lookOnceShown(page, 'discover', /\b4 (devices )?found$/);
  await button(page, 'Add by address').click();
  await button(page, 'Add').click();
  await lookOnceShown(page, 'address', 'Enter an address');
  await page.keyboard.press('Escape');
  await button(page, 'Add all').click();
  await lookOnceShown(page, 'list', '4 of 4 online');
  await look(page, 'add', async () => {
    await page.keyboard.press('Escape');
    await button(page, 'Add device').click();
  });

  await deviceRow(page, LONG_NAME).click();
  await lookOnceShown(page, 'detail', 'Mains power');
  await button(page, 'Rename').click();
  await lookOnceShown(page, 'rename', 'Rename device');
  await page.keyboard.press('Escape');
  await button(page, 'Remove device').click();
  await lookOnceShown(page, 'remove', 'The device keeps running');
  await button(page, 'Cancel').click();
  fridge.set({powerOff: true});
  await button(page, 'Why?').click();
  await lookOnceShown(page, 'why', 'It has probably lost power');
  await page.keyboard.press('Escape');
  await backToDevices(page);
  await lookOnceShown(page, 'offline', '3 of 4 online');
});

test('the page of labels holds', async ({page, site, host}) => {
  await site.add({kind: 'tank', name: LONG_NAME, boxed: true});
  await page.goto(host.labelsUrl);
  await page.getByText('Switches').first().click();
  await lookOnceShown(page, 'labels', 'In its box');
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(360);
});
