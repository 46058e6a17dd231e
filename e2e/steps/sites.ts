import type {Page} from '@playwright/test';
import {expect} from '@playwright/test';
import {button, deviceRow} from './devices';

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
