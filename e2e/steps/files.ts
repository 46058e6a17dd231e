import type {Page} from '@playwright/test';
import {expect} from '../rig';
import {backToDevices, button} from './devices';

const titled = (page: Page, role: 'button' | 'checkbox', name: string) =>
  page.getByRole(role).filter({has: page.getByText(name, {exact: true})});

/** A file's row in My Files. */
export const fileRow = (page: Page, name: string) =>
  titled(page, 'button', name);

/** On Files on device, selects these files and taps Download. */
export async function startDownload(page: Page, ...names: string[]) {
  for (const name of names) {
    await titled(page, 'checkbox', name).click();
  }
  await button(page, 'Download').click();
}

/** From Device Detail, downloads these files. Ends on Files on device. */
export async function downloadFiles(page: Page, ...names: string[]) {
  await button(page, 'Files').click();
  await startDownload(page, ...names);
  for (const name of names) {
    await expect(button(page, `Open ${name}`)).toBeVisible();
  }
}

/** From any screen, opens the My Files tab. */
export async function openMyFiles(page: Page): Promise<void> {
  await backToDevices(page);
  await page.getByRole('tab', {name: 'My Files'}).click();
}

/** From any screen, opens a file of My Files. */
export async function openMyFile(page: Page, name: string): Promise<void> {
  await openMyFiles(page);
  await fileRow(page, name).click();
}

/** The cells of one row of the table on screen; row 0 is its header. */
export const tableRow = (page: Page, index: number) =>
  page.getByRole('table').getByRole('row').nth(index).locator('> *');

/** From My Files. */
export async function importFile(page: Page, name: string, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import a file').click();
  await (
    await chooser
  ).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(text)});
}
