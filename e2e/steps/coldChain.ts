import {execFileSync} from 'node:child_process';
import type {Page} from '@playwright/test';
import {expect} from '../rig';
import {button} from './devices';

/** Device Detail's cold chain card, whose name holds the verdict. */
export const coldChainCard = (page: Page) =>
  page.getByRole('button', {name: /^Cold chain/});

/** On the profile sheet, which it saves and closes. */
export async function saveProfiles(page: Page, initials = 'AB') {
  await page.getByLabel('Initials').fill(initials);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** On the profile sheet of a device with one probe. */
export async function unfoldProfiles(page: Page) {
  await page.getByRole('button', {name: /Change$/}).click();
}

/** From Device Detail, takes the profile that is suggested. Ends there. */
export async function pickProfile(page: Page) {
  await coldChainCard(page).click();
  await expect(page.getByText('Suggested').first()).toBeVisible();
  await saveProfiles(page);
  await expect(page.getByRole('button', {name: /^Cold chain\./})).toBeVisible();
}

/** From Device Detail. */
export async function openColdChain(page: Page) {
  await coldChainCard(page).click();
  await expect(button(page, 'Daily check')).toBeVisible();
}

/** From the cold chain screen, with one alarm waiting. Ends there. */
export async function reviewAlarm(page: Page, note: string, initials: string) {
  await button(page, 'Review alarm').click();
  await page.getByLabel('What happened, and what was done').fill(note);
  await page.getByLabel('Initials').fill(initials);
  await button(page, 'Save review').click();
  await expect(page.getByText('Review saved')).toBeVisible();
}

/** From the cold chain screen, with the initials used last. Ends there. */
export async function doDailyCheck(page: Page) {
  await button(page, 'Daily check').click();
  await button(page, 'Save check').click();
  await expect(page.getByText('Check saved')).toBeVisible();
}

/** From a report's screen. Gives the path of the PDF that was shared. */
export async function shareReport(page: Page): Promise<string> {
  const shared = page.waitForEvent('download');
  await button(page, 'Save and share PDF').click();
  return (await shared).path();
}

export const textOf = (pdf: string) =>
  execFileSync('pdftotext', ['-layout', pdf, '-'], {encoding: 'utf8'}).replace(
    /[ \t]+/g,
    ' ',
  );

/** From Devices, signs the round with a colleague's chip. Ends there. */
export async function doRound(page: Page, initials: string) {
  await page.getByRole('button', {name: /^Today's check/}).click();
  await page.getByRole('radio', {name: initials, exact: true}).click();
  await button(page, 'Sign all').click();
  await expect(page.getByText(/^Check signed for/)).toBeVisible();
}

/** From Devices. Gives the path of last month's PDF, and ends on each unit's result. */
export async function shareSiteReport(page: Page): Promise<string> {
  await button(page, 'Reports and audit pack').click();
  return shareReport(page);
}

/** From the cold chain screen, up to a filled form. */
export async function fillCertificate(
  page: Page,
  [number, date, expiry]: string[],
  scan?: string,
) {
  // The row moves down as the figures load.
  await expect(page.getByText('Mean', {exact: true})).toBeVisible();
  await page.getByRole('button', {name: /^Calibration certificate/}).click();
  await button(page, 'Add a certificate').click();
  await page.getByLabel('Certificate number').fill(number);
  await page.getByLabel('Laboratory').fill('Nordlab');
  await page.getByLabel('Date of calibration').fill(date);
  await page.getByLabel('Valid until').fill(expiry);
  if (scan) {
    const choosing = page.waitForEvent('filechooser');
    await page.getByRole('button', {name: /^Attach the file/}).click();
    const file = {name: 'scan.pdf', mimeType: 'application/pdf'};
    await (await choosing).setFiles({...file, buffer: Buffer.from(scan)});
    await expect(page.getByText('scan.pdf')).toBeVisible();
  }
}
