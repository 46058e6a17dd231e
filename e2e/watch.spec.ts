import type {Page} from '@playwright/test';
import {expect, expectAccessible, takeShots, test} from './rig';
import {pickProfile} from './steps/coldChain';
import {addThroughDiscover, backToDevices, button} from './steps/devices';

/** Notes every sound that the page plays. */
const listen = (page: Page) =>
  page.addInitScript(() => {
    const {play} = HTMLMediaElement.prototype;
    window.sounds = [];
    HTMLMediaElement.prototype.play = function () {
      window.sounds.push(this);
      return play.call(this);
    };
  });

/** How many sounds the browser has decoded and is looping now. */
const expectSounding = (page: Page, count: number) =>
  expect
    .poll(() =>
      page.evaluate(
        () =>
          window.sounds.filter(
            ({paused, loop, played}) => !paused && loop && played.length > 0,
          ).length,
      ),
    )
    .toBe(count);

test('the watch screen dims, sounds an alarm, and is silenced by a person', async ({
  page,
  site,
}) => {
  test.slow();
  const fridge = await site.add({
    kind: 'fridge',
    name: 'Ward fridge',
    logDays: 2,
  });
  const tank = await site.add({
    kind: 'tank',
    name: 'Roof tank',
    tankUnit: '%',
    logDays: 5,
  });
  await listen(page);
  await page.goto('/');
  await addThroughDiscover(page, tank);
  await button(page, 'Not now').click();
  await backToDevices(page);
  await addThroughDiscover(page, fridge);
  await pickProfile(page);
  await expect(page.getByText('Be woken by an alert?')).toBeHidden();
  await backToDevices(page);
  await takeShots(page, 'watch-line');

  await button(page, 'Alerts only while Mondev is open').click();
  await expect(
    page.getByText(/cannot watch with its screen off/),
  ).toBeVisible();
  await button(page, 'Test the sound').click();
  await expectSounding(page, 1);
  await button(page, 'Stop the test').click();
  await expectSounding(page, 0);
  await expectAccessible(page);
  await takeShots(page, 'keep-watch');

  await button(page, 'Open watch screen').click();
  const screen = page.getByTestId('watch');
  await expect(screen.getByRole('status')).toHaveText('2 in range');
  await expectAccessible(page);
  await takeShots(page, 'watch');
  await expect(screen).toHaveCSS('opacity', '0.45', {timeout: 40_000});

  fridge.setReading('temperature', 12);
  await expect(screen.getByRole('status')).toHaveText(
    '1 too warm · 1 in range',
  );
  await expect(screen.getByText('Ward fridge: Alarm, too warm')).toBeVisible();
  await expect(screen).toHaveCSS('opacity', '1');
  await expectSounding(page, 1);
  await takeShots(page, 'watch-alarm');

  await screen.getByRole('button', {name: 'Silence'}).click();
  await expectSounding(page, 0);
  await expect(screen.getByText(/^Too warm now/)).toBeVisible();
});
