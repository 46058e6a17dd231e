import {expect, expectAccessible, takeShots, test} from './rig';
import {addThroughDiscover, backToDevices, button} from './steps/devices';

test('a double tap is one tap, whatever takes the place of the button', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', {name: 'Settings'}).click();
  // The sheet that opens puts its backdrop, which closes it, under the second tap.
  await page.getByRole('button', {name: /^Theme/}).dblclick({delay: 60});
  await expect(page.getByRole('radio', {name: 'Dark'})).toBeVisible();
  await page.getByRole('radio', {name: 'Light'}).click();

  await page.getByRole('button', {name: /^Clear all files/}).click();
  // This button lies over the tabs.
  await button(page, 'Cancel').dblclick({delay: 60});
  await page.getByRole('button', {name: /^Clear all files/}).click();
  await button(page, 'Clear').click();
  const snackbar = page.getByRole('status');
  await expect(snackbar).toHaveText('My Files is empty');
  await expect(snackbar).toBeInViewport({ratio: 1});
  await takeShots(page, 'snackbar');
  await expect(snackbar).toBeHidden();
});

test('chips and switches are large enough, and a switch follows its row', async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge'});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await page.getByRole('button', {name: /^Temperature/}).click();
  for (const name of ['24 h', 'Year']) {
    const box = await page.getByRole('radio', {name}).boundingBox();
    expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(48);
  }
  const dewPoint = page.getByRole('switch', {name: 'Show dew point'});
  await page.getByText('Show dew point').click();
  await expect(dewPoint).toBeChecked();
  await dewPoint.click();
  await expect(dewPoint).not.toBeChecked();
  await expectAccessible(page);
});

test('Help answers a question, and leads to the log', async ({page, site}) => {
  const fridge = await site.add({kind: 'fridge', logDays: 1});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await expect(page.getByText(/^Synced/)).toBeVisible({timeout: 40_000});
  await backToDevices(page);
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /^Help/}).click();
  await button(page, 'When will I get an alert?').click();
  await takeShots(page, 'help');
  await expectAccessible(page);
  await page.getByRole('button', {name: /^App log/}).click();
  await expect(page.getByText('Sync finished')).toBeVisible();
  await takeShots(page, 'app-log');
  await expectAccessible(page);
});
