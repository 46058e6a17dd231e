import type {Page} from '@playwright/test';
import {join} from 'node:path';
import {expectAxePasses, settledPicture} from '../rig/checks';
import {expectFitsScreen, SMALL_PHONE} from '../rig/largeText';

/** With SHOTS, every size is checked in both themes and its pictures are saved there. */
const {SHOTS} = process.env;

const VIEWS = [
  [SMALL_PHONE, ['dark', 'light']],
  [{width: 844, height: 390}, SHOTS ? ['light', 'dark'] : ['light']],
  [{width: 1024, height: 768}, SHOTS ? ['dark', 'light'] : ['dark']],
] as const;

/**
 * Checks the open screen on a small phone, a turned phone and a tablet: nothing
 * is cut off, and axe passes. `prepare` runs at each size.
 */
export async function look(
  page: Page,
  name: string,
  prepare?: () => Promise<unknown>,
) {
  await settledPicture(page);
  for (const [size, themes] of VIEWS) {
    const view = `${name}-${size.width}`;
    await resize(page, size);
    await prepare?.();
    await expectFitsScreen(page, view);
    for (const colorScheme of themes) {
      await page.emulateMedia({colorScheme});
      await drawn(page);
      await expectAxePasses(page, `${view}-${colorScheme}`);
      if (SHOTS) {
        await page.screenshot({
          path: join(SHOTS, `${view}-${colorScheme}.png`),
        });
      }
    }
  }
  await resize(page, SMALL_PHONE);
}

/** A change reaches the app in one frame, is laid out in the next, and is measured in a third. */
const drawn = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(window.requestAnimationFrame);
    }
  });

async function resize(page: Page, size: typeof SMALL_PHONE) {
  await page.setViewportSize(size);
  await drawn(page);
}
