import {expect, test, type Page} from '@playwright/test';
import axe from 'axe-core';
import {join} from 'node:path';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Resolves once the page has drawn the same picture twice running. */
async function settledPicture(page: Page): Promise<void> {
  let last: Buffer = Buffer.alloc(0);
  for (let tries = 0; tries < 8; tries++) {
    const picture = await page.screenshot();
    if (picture.equals(last)) {
      return;
    }
    last = picture;
  }
}

async function inBothThemes(page: Page, job: (theme: string) => Promise<void>) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await settledPicture(page);
    await job(colorScheme);
  }
}

/** Fails on anything that axe finds against WCAG AA, in either theme. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  await inBothThemes(page, async theme => {
    const {violations} = await page.evaluate<axe.AxeResults>(
      `axe.run({runOnly: ${JSON.stringify(WCAG_AA)}})`,
    );
    const found = violations.flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${html.slice(0, 200)}\n${failureSummary}`,
      ),
    );
    expect(found, `accessibility in the ${theme} theme`).toEqual([]);
  });
}

/** Saves NAME-light.png and NAME-dark.png in $SHOTS, or else in the test's own folder. */
export const takeShots = (page: Page, name: string) =>
  inBothThemes(page, async theme => {
    const folder = process.env.SHOTS ?? test.info().outputDir;
    await page.screenshot({path: join(folder, `${name}-${theme}.png`)});
  });
