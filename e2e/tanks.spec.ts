import {expect, expectAccessible, takeShots, test} from './rig';
import {
  addThroughDiscover,
  backToDevices,
  button,
  deviceRow,
} from './steps/devices';
import {
  describeStandInTank,
  field,
  setUpStandInTank,
  tankPicture,
} from './steps/tanks';

const AFTER_POLLS = {timeout: 70_000};

test('a tank goes from setup to a low-level alert', async ({page, site}) => {
  test.slow();
  const tank = await site.add({kind: 'tank', logDays: 12});
  await page.goto('/');
  await addThroughDiscover(page, tank);
  await button(page, 'Set up tank').click();
  await describeStandInTank(page);
  await expect(page.getByText('Holds 4,021 L')).toBeVisible();
  await field(page, 'Outlet height').fill('250');
  await field(page, 'Low level').fill('25');
  await expect(page.getByText(/below the full level of 200 cm/)).toBeVisible();
  await field(page, 'Outlet height').fill('7,5');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(tankPicture(page)).toHaveAccessibleName(/[56]\d% full/);
  await expect(page.getByText(/^about 1\d days left$/)).toBeVisible(
    AFTER_POLLS,
  );
  await takeShots(page, 'tank');

  tank.setReading('level', 40);
  await expect(
    page.getByText(/^The level fell to 80\d L, below your low level of 25%/),
  ).toBeVisible(AFTER_POLLS);
  await expect(tankPicture(page)).toHaveAccessibleName('The tank, 20% full');
  await expectAccessible(page);
  await takeShots(page, 'tank-low');
  await backToDevices(page);
  await expect(deviceRow(page, tank.name)).toContainText(
    /804 L.*Tank low · 20%/,
  );
  await takeShots(page, 'tank-list');
});

test('a leaking tank shows its use, refills and evidence', async ({
  page,
  site,
}) => {
  const tank = await site.add({
    kind: 'tank',
    logDays: 12,
    leakLitresPerHour: 10,
  });
  await page.goto('/');
  await addThroughDiscover(page, tank);
  await setUpStandInTank(page);
  await page.getByRole('button', {name: /^Use, refills and leaks/}).click();
  await expect(
    page.getByText(/^Possible leak: (9\.\d|1[01]) L an hour/),
  ).toBeVisible(AFTER_POLLS);
  await expect(page.getByText(/^\+1,\d{3} L$/)).toHaveCount(2);
  await page.getByRole('img', {name: 'Bars of use per day'}).click();
  await expect(page.getByText(/^\d+ \w{3} \d{4} · \d+ L$/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', {name: /^Export daily use/}).click();
  await expect(page.getByText(/^Saved to My Files as Daily use/)).toBeVisible();
});
