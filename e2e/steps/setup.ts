import {expect, type Page} from '@playwright/test';
import type {Site, StandIn} from '../../standin';

const tap = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true}).click();

/** From the Scan QR screen. */
export async function typeCode(page: Page, code: string): Promise<void> {
  const field = page.getByRole('textbox', {name: 'Enter code manually'});
  const button = page.getByRole('button', {name: 'Enter code manually'});
  await expect(async () => {
    if (await button.isVisible()) {
      await button.click({timeout: 2000});
    }
    await field.fill(code, {timeout: 2000});
  }).toPass();
  await tap(page, 'Connect');
}

/** From the Wi-Fi Setup form, which has the phone's network chosen already. */
export async function sendPassword(page: Page, password: string) {
  await page.getByLabel('Password', {exact: true}).fill(password);
  await tap(page, 'Send');
}

/** From the Devices tab to the Device Detail of a boxed stand-in, by its typed code. */
export async function setUpDevice(page: Page, site: Site, device: StandIn) {
  await tap(page, 'Scan QR');
  await typeCode(page, device.setupCode);
  await sendPassword(page, site.wifi.password);
  await expect(
    page.getByText(`Connected, IP ${device.address.host}`),
  ).toBeVisible();
  await tap(page, 'Open device');
}
