import {expect, test, type Page} from '@playwright/test';
import axe from 'axe-core';
import {join} from 'node:path';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Resolves once the page has drawn the same picture twice running. */
export async function settledPicture(page: Page): Promise<void> {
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

/** Fails on anything that axe finds against WCAG AA in the page as it stands. */
export async function expectAxePasses(page: Page, view: string) {
  if (await page.evaluate('!window.axe')) {
    await page.evaluate(axe.source);
  }
  const found = await page.evaluate<string[]>(
    `axe.run({runOnly: ${JSON.stringify(WCAG_AA)}, resultTypes: ['violations']})
      .then(({violations}) => violations.flatMap(({id, nodes}) =>
        nodes.map(node => id + ': ' + node.html.slice(0, 200) + ' ' + node.failureSummary)))`,
  );
  expect.soft(found, `accessibility of ${view}`).toEqual([]);
}

/** The same in either theme. */
export const expectAccessible = (page: Page) =>
  inBothThemes(page, theme => expectAxePasses(page, `the ${theme} theme`));

/** Saves NAME-light.png and NAME-dark.png in $SHOTS, or else in the test's own folder. */
export const takeShots = (page: Page, name: string) =>
  inBothThemes(page, async theme => {
    const folder = process.env.SHOTS ?? test.info().outputDir;
    await page.screenshot({path: join(folder, `${name}-${theme}.png`)});
  });
