import {expect, type Page} from '@playwright/test';
import type {Site, StandIn} from '../../standin';
import {button, startAdding} from './devices';

/** From the Scan QR screen. */
export async function typeCode(page: Page, code: string): Promise<void> {
  const field = page.getByRole('textbox', {name: 'Enter code manually'});
  const manual = button(page, 'Enter code manually');
  await expect(async () => {
    if (await manual.isVisible()) {
      await manual.click({timeout: 2000});
    }
    await field.fill(code, {timeout: 2000});
  }).toPass();
  await button(page, 'Connect').click();
}

/** From the Wi-Fi Setup form, which has the phone's network chosen already. */
export async function sendPassword(page: Page, password: string) {
  await page.getByLabel('Password', {exact: true}).fill(password);
  await button(page, 'Send').click();
}

/** From the Devices tab to the Device Detail of a boxed stand-in, by its typed code. */
export async function setUpDevice(page: Page, site: Site, device: StandIn) {
  await startAdding(page, 'Scan QR');
  await typeCode(page, device.setupCode);
  await sendPassword(page, site.wifi.password);
  await expect(
    page.getByText(`Connected, IP ${device.address.host}`),
  ).toBeVisible();
  await button(page, 'Open device').click();
}
