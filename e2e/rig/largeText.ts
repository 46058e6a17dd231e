import {expect, type Page} from '@playwright/test';

export const SMALL_PHONE = {width: 360, height: 640};

/** Less than this leaves no room to read between a header and a footer. */
const LOWEST_SCROLLING_AREA = 120;

/** The smallest phone, with the browser's text at 200%, or at $TEXT percent. Call it before the page loads. */
export async function withLargeText(page: Page): Promise<void> {
  await page.setViewportSize(SMALL_PHONE);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', {
    fontSizes: {standard: (16 * Number(process.env.TEXT ?? 200)) / 100},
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

export const expectFitsScreen = (page: Page, view = 'the screen') =>
  expect.soft
    .poll(() => page.evaluate(findCutOff, LOWEST_SCROLLING_AREA), {
      message: `cut off in ${view}`,
      timeout: 3000,
    })
    .toEqual([]);
