import {expect, type Page} from '@playwright/test';
import {join} from 'node:path';
import {expectAxePasses, settledPicture} from '../rig/checks';

/** With SHOTS, every size is checked in both themes and its pictures are saved there. TEXT is a percentage. */
const {SHOTS, TEXT = '200'} = process.env;

const PHONE = {width: 360, height: 640};
const VIEWS = [
  [PHONE, ['dark', 'light']],
  [{width: 844, height: 390}, SHOTS ? ['light', 'dark'] : ['light']],
  [{width: 1024, height: 768}, SHOTS ? ['dark', 'light'] : ['dark']],
] as const;

/** Less than this leaves no room to read between a header and a footer. */
const LOWEST_SCROLLING_AREA = 120;

/** The smallest phone, with large text. Call it before the page loads. */
export async function withLargeText(page: Page): Promise<void> {
  await page.setViewportSize(PHONE);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', {
    fontSizes: {standard: (16 * Number(TEXT)) / 100},
  });
}

/** Runs in the page: text beyond the screen that no scrolling reaches, and scrolling areas too low to use. */
function findCutOff(lowest: number) {
  const scrolls = (element, way) =>
    /auto|scroll/.test(window.getComputedStyle(element)[way]);
  const isScrolled = (element, way) =>
    !!element &&
    (scrolls(element, way) || isScrolled(element.parentElement, way));
  const shown = selector =>
    [...window.document.querySelectorAll(selector)].filter(element =>
      element.checkVisibility({visibilityProperty: true}),
    );
  const texts = shown('[dir="auto"]').filter(text => {
    const {left, right, bottom} = text.getBoundingClientRect();
    return (
      !text.closest('[role="status"]') &&
      (((left < -1 || right > window.innerWidth + 1) &&
        !isScrolled(text, 'overflowX')) ||
        (bottom > window.innerHeight + 1 && !isScrolled(text, 'overflowY')))
    );
  });
  const areas = shown('div').filter(
    area =>
      area.clientHeight < lowest &&
      area.scrollHeight > area.clientHeight + 1 &&
      scrolls(area, 'overflowY'),
  );
  return [...texts, ...areas].map(({textContent}) => textContent.slice(0, 60));
}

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
    await expect.soft
      .poll(() => page.evaluate(findCutOff, LOWEST_SCROLLING_AREA), {
        message: `cut off in ${view}`,
        timeout: 3000,
      })
      .toEqual([]);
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
  await resize(page, PHONE);
}

/** A change reaches the app in one frame, is laid out in the next, and is measured in a third. */
const drawn = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(window.requestAnimationFrame);
    }
  });

async function resize(page: Page, size: typeof PHONE) {
  await page.setViewportSize(size);
  await drawn(page);
}
