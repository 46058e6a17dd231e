import type {Page} from '@playwright/test';
import type {StandIn} from '../../standin';
import {expect} from '../rig';

export const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});

/** A device's row on Devices, or a saved device's on Discover. */
export const deviceRow = (page: Page, name: string) =>
  page.getByRole('button').filter({has: page.getByText(name, {exact: true})});

const expectDetail = (page: Page, name: string) =>
  expect(page.getByRole('heading', {name, exact: true})).toBeVisible();

/** From any screen, goes back until the tabs show, and opens Devices. */
export async function backToDevices(page: Page): Promise<void> {
  const tab = page.getByRole('tab', {name: 'Devices'});
  await expect(async () => {
    if (!(await tab.isVisible())) {
      await button(page, 'Back').click({timeout: 2000});
    }
    await tab.click({timeout: 1000});
  }).toPass();
}

/** From Devices, opens Scan QR or Discover. With devices in the list they are behind the add button. */
export async function startAdding(page: Page, way: 'Scan QR' | 'Discover') {
  const add = button(page, 'Add device');
  const choice = page.getByRole('button', {name: new RegExp(`^${way}`)});
  await expect(add.or(choice)).toBeVisible();
  if (await add.isVisible()) {
    await add.click();
  }
  await choice.click();
}

/** Device Detail's row that opens History, and says how the sync stands. */
export const historyRow = (page: Page) =>
  page.getByRole('button', {name: /^History/});

/** From Devices, adds a stand-in through Discover. Ends on its Device Detail. */
export async function addThroughDiscover(page: Page, device: StandIn) {
  await startAdding(page, 'Discover');
  await button(page, `Add ${device.name}`).click();
  await expectDetail(page, device.name);
}

/** From Devices, waits for `count` stand-ins and adds the unsaved ones. Ends on Devices. */
export async function addAllThroughDiscover(page: Page, count: number) {
  await startAdding(page, 'Discover');
  await expect(
    page.getByText(new RegExp(`\\b${count} (devices )?found$`)),
  ).toBeVisible();
  await button(page, 'Add all').click();
  await expect(page.getByRole('tab', {name: 'Devices'})).toBeVisible();
}

/** From Devices, opens a saved device's Device Detail. */
export async function openDetail(page: Page, {name}: {name: string}) {
  await deviceRow(page, name).click();
  await expectDetail(page, name);
}

/** From Device Detail, removes the device. Ends on Devices. */
export async function removeOpenDevice(page: Page): Promise<void> {
  await button(page, 'Remove device').click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('tab', {name: 'Devices'})).toBeVisible();
}
