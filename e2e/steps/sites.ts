import {expect, type Page} from '@playwright/test';
import type {Site, StandIn} from '../../standin';
import {pickProfile} from './coldChain';
import {button, deviceRow, startAdding} from './devices';
import {sendPassword, typeCode} from './setup';

/** From Devices, holds a device's row, then selects them all. */
export async function selectAll(page: Page, first: string, count: number) {
  await deviceRow(page, first).click({delay: 900});
  await expect(page.getByText('1 selected')).toBeVisible();
  await button(page, 'Select all').click();
  await expect(page.getByText(`${count} selected`)).toBeVisible();
}

/** From a selection, up to the list of what will change. */
export async function chooseSource(page: Page, name: string) {
  await button(page, 'Apply settings').click();
  await deviceRow(page, name).click();
}

/** From Devices, sets up one boxed fridge as Fridge 3 with a profile, and then another. Ends on its result. */
export async function beginBoxRun(
  page: Page,
  site: Site,
  first: StandIn,
  second: StandIn,
) {
  await startAdding(page, 'Scan QR');
  await typeCode(page, first.setupCode);
  await sendPassword(page, site.wifi.password);
  await button(page, 'Rename').click();
  await page.getByLabel('Name', {exact: true}).fill('Fridge 3');
  await button(page, 'Save').click();
  await button(page, 'Open device').click();
  await pickProfile(page);
  await button(page, 'Back').click();
  await startAdding(page, 'Scan QR');
  await typeCode(page, second.setupCode);
  await sendPassword(page, site.wifi.password);
}
