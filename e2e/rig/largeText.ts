import {expect, type Page} from '@playwright/test';

/** The smallest phone, with the browser's text at 200%. Call it before the page loads. */
export async function withLargeText(page: Page): Promise<void> {
  await page.setViewportSize({width: 360, height: 640});
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', {fontSizes: {standard: 32}});
}

/** Fails on text that runs off the side of the screen, unless it is in something that scrolls sideways. */
export async function expectFitsScreen(page: Page): Promise<void> {
  const cutOff = await page.evaluate(() => {
    const scrolls = element =>
      !!element &&
      (/auto|scroll/.test(window.getComputedStyle(element).overflowX) ||
        scrolls(element.parentElement));
    return [...window.document.querySelectorAll('[dir="auto"]')]
      .filter(text => {
        const {left, right} = text.getBoundingClientRect();
        return (
          text.checkVisibility({visibilityProperty: true}) &&
          (left < -1 || right > window.innerWidth + 1) &&
          !scrolls(text)
        );
      })
      .map(text => text.textContent);
  });
  expect(cutOff, 'text beyond the edge of the screen').toEqual([]);
}
