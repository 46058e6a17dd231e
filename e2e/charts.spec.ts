import type {Page} from '@playwright/test';
import {expect, expectAccessible, takeShots, test} from './rig';
import {addThroughDiscover, backToDevices, button} from './steps/devices';

const plot = (page: Page) => page.getByRole('img', {name: /^Temperature:/});
const range = (page: Page) => page.getByText(/\d\d:\d\d to \d/);

async function openChart(page: Page, site) {
  const fridge = await site.add({kind: 'fridge', excursion: true});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await page.getByRole('button', {name: /^Temperature/}).click();
  await page.getByRole('radio', {name: '7 days'}).click();
  await expect(plot(page)).toHaveAccessibleName(/maximum 1\d\.\d °C/, {
    timeout: 40_000,
  });
  return fridge;
}

test.describe('by touch', () => {
  test.use({hasTouch: true});

  test('the chart reads values, pans and pinches', async ({page, site}) => {
    await openChart(page, site);
    const touches = await page.context().newCDPSession(page);
    const box = await plot(page).boundingBox();
    const y = box.y + 120;
    async function slide(...fingers: [number, number][]) {
      for (let step = 0; step <= 10; step++) {
        await touches.send('Input.dispatchTouchEvent', {
          type: step ? 'touchMove' : 'touchStart',
          touchPoints: fingers.map(([from, to], id) => ({
            id,
            y,
            x: from + ((to - from) * step) / 10,
          })),
        });
      }
      await touches.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });
    }
    const shown = async () => {
      const [start, end] = (await range(page).innerText())
        .split(' to ')
        .map(Date.parse);
      return {end, days: (end - start) / 864e5};
    };

    const whole = await shown();
    await slide([180, 100], [240, 320]);
    await expect
      .poll(async () => (await shown()).days)
      .toBeLessThan(whole.days / 1.5);
    const closer = await shown();
    await slide([100, 300]);
    await expect.poll(async () => (await shown()).end).toBeLessThan(closer.end);

    await page.touchscreen.tap(200, y);
    await expect(range(page)).toBeHidden();
    await page.getByRole('switch', {name: 'Show dew point'}).click();
    await expect(plot(page)).toHaveAccessibleName(/Dew point: minimum/);
    await plot(page).scrollIntoViewIfNeeded();
    await takeShots(page, 'chart-cursor');
    await expectAccessible(page);
  });
});

test('a chart fills a turned phone, and names its device', async ({
  page,
  site,
}) => {
  const {name} = await openChart(page, site);
  await page.setViewportSize({width: 844, height: 390});
  const drawing = plot(page).locator('svg');
  await expect
    .poll(async () => (await drawing.boundingBox()).width)
    .toBeGreaterThan(760);
  await expect(drawing).toBeInViewport({ratio: 1});
  expect((await drawing.boundingBox()).height).toBeGreaterThan(220);
  await expect(page.getByText(name).filter({visible: true})).toHaveCount(1);
});

test('a limit raises an alert, and any dates export to My Files', async ({
  page,
  site,
}) => {
  const fridge = await openChart(page, site);
  await page.getByRole('button', {name: /Alert limits/}).click();
  await page.getByLabel('Alert above').fill('8');
  await takeShots(page, 'limits');
  await expectAccessible(page);
  await button(page, 'Save').click();
  fridge.setReading(fridge.readings()[0].key, 9.5);

  await page.getByRole('radio', {name: '24 h'}).click();
  await takeShots(page, 'chart');
  await page.getByRole('radio', {name: 'Dates'}).click();
  const lastMonth = new Date(new Date().setUTCDate(0))
    .toISOString()
    .slice(0, 7);
  await page.getByLabel('First day').fill(`${lastMonth}-22`);
  await page.getByLabel('Last day').fill(`${lastMonth}-27`);
  await takeShots(page, 'dates');
  await expectAccessible(page);
  await button(page, 'Show').click();
  await page.getByRole('button', {name: /Export this period/}).click();
  await expect(
    page.getByText(/Saved to My Files as Temperature .*-22 to .*-27\.csv/),
  ).toBeVisible();

  await backToDevices(page);
  await button(page, 'Alerts, 1 new').click();
  await expect(
    page.getByRole('button', {
      name: /Reached 9\.5 °C, above the limit of 8\.0 °C/,
    }),
  ).toBeVisible();
  await takeShots(page, 'alerts');
  await expectAccessible(page);
});
