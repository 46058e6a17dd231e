import type {Page} from '@playwright/test';
import {TANK} from '../../standin';
import {expect} from '../rig';
import {button} from './devices';

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

export const tankPicture = (page: Page) =>
  page.getByRole('img', {name: /^The tank, /});

/** On Tank setup, describes the stand-in tank, which reports depth. Its sizes may be typed another way. */
export async function describeStandInTank(
  page: Page,
  {diameter, height} = {
    diameter: `${TANK.diameterCm}`,
    height: `${TANK.heightCm}`,
  },
): Promise<void> {
  await button(page, 'Measure its shape').click();
  await page.getByRole('radio', {name: 'Upright cylinder'}).click();
  await field(page, 'Diameter').fill(diameter);
  await field(page, 'Height').fill(height);
  await page.getByRole('radio', {name: /^Depth of the water/}).click();
}

/** From the Device Detail of a stand-in tank that reports cm, sets it up. Ends there. */
export async function setUpStandInTank(page: Page): Promise<void> {
  await button(page, 'Set up tank').click();
  await describeStandInTank(page);
  await button(page, 'Save').click();
  await expect(tankPicture(page)).toBeVisible();
}
