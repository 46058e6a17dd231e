/** Takes each CSV in the folder that MONDEV_LOGS names from a device of `mondev demo` to the screen. */
import {readdirSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {expect, takeShots, test as base} from '../rig';
import {withDemo} from '../rig/demo';
import {addThroughDiscover, button} from '../steps/devices';
import {openMyFile, startDownload, tableRow} from '../steps/files';

const folder = process.env.MONDEV_LOGS && resolve(process.env.MONDEV_LOGS);
const CLI = join(__dirname, '../../dist/cli.mjs');

const test = base.extend({
  // Playwright reads a fixture's needs from this pattern.
  baseURL: ({}, provide) =>
    withDemo(CLI, ['--files', folder], ({url}) => provide(url)),
});

/** Digits and letters only, which read the same in any encoding and with any separator. */
const bare = text => text.replace(/[^a-z\d]/gi, '');

test.skip(!folder, 'Set MONDEV_LOGS to a folder of logger files.');

test("a real logger's CSV goes from the device to a table on screen", async ({
  page,
}) => {
  const names = readdirSync(folder).filter(name => /\.csv$/i.test(name));
  expect(names).not.toEqual([]);
  test.setTimeout(60_000 + names.length * 20_000);
  await page.goto('/');
  await addThroughDiscover(page, {name: 'Vaccine fridge'});
  await button(page, 'Files').click();
  // Both lists draw only the rows in view.
  await page.setViewportSize({width: 390, height: 6000});
  await startDownload(page, ...names);
  await expect(page.getByText('Saved to My Files')).toHaveCount(names.length, {
    timeout: 60_000,
  });

  for (const name of names) {
    await test.step(name, async () => {
      await openMyFile(page, name);
      await page.setViewportSize({width: 390, height: 844});
      const lines = readFileSync(join(folder, name), 'latin1')
        .split(/[\r\n]+/)
        .map(bare);
      await expect(tableRow(page, 2).nth(1)).toBeAttached();
      for (const index of [0, 1, 2]) {
        const cells = await tableRow(page, index).allTextContents();
        expect(lines).toContain(bare(cells.join('')));
      }
      await takeShots(page, name);
      await page.setViewportSize({width: 390, height: 6000});
    });
  }
});
