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
  await page.getByRole('button', {name: /^More/}).click();
  await field(page, 'Outlet height').fill('250');
  await field(page, 'Low level').fill('25');
  await field(page, 'Truck load').fill('2500');
  await field(page, 'Delivery takes').fill('3');
  await button(page, 'Save').click();
  await expect(page.getByText(/below the full level of 200 cm/)).toBeVisible();
  await field(page, 'Outlet height').fill('7,5');
  await takeShots(page, 'tank-more');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(tankPicture(page)).toHaveAccessibleName(/[56]\d% full/);
  await expect(page.getByText(/^about 1\d days left$/)).toBeVisible(
    AFTER_POLLS,
  );
  await page.getByText('A load of 2,500 L fits').scrollIntoViewIfNeeded();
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

  await page
    .getByRole('button', {name: /^\+1,\d{3} L/})
    .first()
    .scrollIntoViewIfNeeded();
  await takeShots(page, 'tank-refills');
  await page
    .getByRole('button', {name: /^\+1,\d{3} L/})
    .first()
    .click();
  await field(page, 'Billed amount').fill('2400');
  await expect(page.getByText(/ L less than billed$/)).toBeVisible();
  await expectAccessible(page);
  await takeShots(page, 'tank-refill');
  await button(page, 'Save').click();
  await expect(page.getByText(/Billed 2,400 L$/)).toBeVisible();
});

test('a tank is set up from a US label, and watched as it fills', async ({
  page,
  site,
}) => {
  test.slow();
  const tank = await site.add({kind: 'tank', logDays: 70});
  await page.goto('/');
  await addThroughDiscover(page, tank);
  await button(page, 'Set up tank').click();
  await page.getByRole('radio', {name: 'US gal'}).click();
  await page.getByRole('radio', {name: 'Feet and inches'}).click();
  await field(page, 'Capacity').fill('1062');
  await field(page, 'Height when full').fill(`4'7"`);
  await page.getByRole('radio', {name: /^Depth of the water/}).click();
  await button(page, 'Save').click();
  await expect(
    page.getByText(/which lies outside a tank of this size/),
  ).toBeVisible();
  await takeShots(page, 'tank-query');
  await button(page, 'Keep editing').click();
  await field(page, 'Height when full').fill(`6'7"`);
  await expectAccessible(page);
  await takeShots(page, 'tank-label');
  await button(page, 'Save').click();
  await expect(page.getByText(/^about 1\d days left$/)).toBeVisible(
    AFTER_POLLS,
  );

  // 10 cm, or 5% of the tank, a minute.
  const from = Date.now();
  const level = tank.readings()[0].value;
  const filling = setInterval(() => {
    const value = level + (Date.now() - from) / 6000;
    tank.setReadings([{key: 'level', label: 'Level', unit: 'cm', value}]);
  }, 200);
  try {
    await expect(page.getByText(/^5\d US gal a minute$/)).toBeVisible({
      timeout: 100_000,
    });
    await expect(page.getByText(/^full in about \d min$/)).toBeVisible();
    await expectAccessible(page);
    await takeShots(page, 'tank-filling');
  } finally {
    clearInterval(filling);
  }

  await page.getByRole('button', {name: /^Use, refills and leaks/}).click();
  await button(page, 'Use by month').click();
  await expect(page.getByText(/^1,[345]\d\d US gal$/).last()).toBeVisible();
  await expectAccessible(page);
  await takeShots(page, 'tank-months');
});
