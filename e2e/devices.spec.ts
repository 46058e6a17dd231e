import {expect, expectAccessible, takeShots, test} from './rig';
import {
  addAllThroughDiscover,
  addThroughDiscover,
  backToDevices,
  button,
  deviceRow,
  openDetail,
  removeOpenDevice,
} from './steps/devices';

const INTERVAL_MS = 5000;

test('acceptance 1: a fresh install has no devices and no files', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect(button(page, 'Scan QR')).toBeVisible();
  await expect(button(page, 'Discover')).toBeVisible();
  await takeShots(page, 'devices-empty');
  await expectAccessible(page);

  await page.getByRole('tab', {name: 'My Files'}).click();
  await expect(page.getByText('Downloaded files appear here')).toBeVisible();
});

test('acceptance 11: a device that loses power shows offline within 3 intervals', async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge'});
  await page.clock.install();
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  const temperature = page.getByRole('button', {name: /^Temperature, /});
  await expect(temperature).toHaveAccessibleName(/°C, Live$/);

  fridge.set({powerOff: true});
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.clock.runFor(2 * INTERVAL_MS);
  const offline = page.getByText('Offline', {exact: true});
  await expect(offline.last()).toBeVisible();
  await expect(temperature).toHaveAccessibleName(/°C, \d+ s old$/);
  await page.clock.resume();
  await takeShots(page, 'detail-offline');
  await expectAccessible(page);

  await button(page, 'Why?').click();
  await expect(
    page.getByText('It has probably lost power or Wi-Fi'),
  ).toBeVisible();
  await takeShots(page, 'detail-why');
  await expectAccessible(page);

  fridge.heal();
  await button(page, 'Check again').click();
  await button(page, 'Done').click();
  await expect(temperature).toHaveAccessibleName(/°C, Live$/);
});

test('a device is shown in full, renamed, kept over a restart and removed', async ({
  page,
  site,
}) => {
  const plant = await site.add({kind: 'industrial', batteryPct: 24, rssi: -75});
  plant.setReadings([
    {key: 'pressure', label: 'Pressure', value: 4.21, unit: 'bar'},
    {key: 'co2', label: 'CO2', value: NaN, unit: 'ppm'},
    {key: 'pump', label: 'Pump', value: 1, unit: ''},
  ]);
  await page.goto('/');
  await addThroughDiscover(page, plant);
  await expect(button(page, 'Pressure, 4.21 bar, Live')).toBeVisible();
  await expect(button(page, 'CO2, No reading, Check sensor')).toBeVisible();
  await expect(button(page, 'Pump, On, Live')).toBeVisible();
  await expect(page.getByText('Weak signal')).toBeVisible();
  await expect(page.getByText('Battery low, 24%')).toBeVisible();
  await takeShots(page, 'detail');
  await expectAccessible(page);

  await button(page, 'Rename').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Boiler room');
  await button(page, 'Save').click();
  await backToDevices(page);
  await expect(deviceRow(page, 'Boiler room')).toContainText('4.21 bar');
  await page.reload();
  await openDetail(page, {name: 'Boiler room'});

  await button(page, 'Remove device').click();
  await takeShots(page, 'detail-remove');
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await removeOpenDevice(page);
  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('a tablet shows the list beside the device, and asks before it drops a form', async ({
  page,
  site,
}) => {
  await page.setViewportSize({width: 1024, height: 768});
  const fridge = await site.add({kind: 'fridge', logDays: 1});
  const tank = await site.add({kind: 'tank', logDays: 1});
  await page.goto('/');
  await addAllThroughDiscover(page, 2);
  await openDetail(page, fridge);
  await page.getByRole('button', {name: /^Temperature, /}).click();
  await page.getByRole('button', {name: /^Alert limits/}).click();
  await page.getByLabel('Alert above').fill('8');
  await page.getByRole('tab', {name: 'Settings'}).click();
  await button(page, 'Keep editing').click();
  await page.setViewportSize({width: 768, height: 1024});
  await expect(deviceRow(page, tank.name)).toBeHidden();
  await expect(page.getByLabel('Alert above')).toHaveValue('8');

  await page.setViewportSize({width: 1024, height: 768});
  await deviceRow(page, tank.name).click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', {name: tank.name})).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Choose a device')).toBeVisible();

  await openDetail(page, fridge);
  await page.getByRole('tab', {name: 'Settings'}).click();
  await expect(page.getByText('Status refresh interval')).toBeVisible();
  await page.getByRole('tab', {name: 'Devices'}).click();
  await openDetail(page, tank);
  await removeOpenDevice(page);
  await expect(page.getByText('1 of 1 online')).toBeVisible();

  await deviceRow(page, fridge.name).click({delay: 900});
  await button(page, 'Remove').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Remove'}).click();
  await expect(button(page, 'Scan QR')).toBeVisible();
});

test('a long list puts trouble first, and can be searched and filtered', async ({
  page,
  site,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  const roof = await site.add({kind: 'tank', name: 'Roof tank', tankUnit: '%'});
  await site.add({
    kind: 'tank',
    name: 'Cistern behind the old north-east stable',
  });
  for (const number of [10, 2, 1, 3, 4]) {
    await site.add({kind: 'fridge', name: `Fridge ${number}`});
  }
  await page.goto('/');
  await addAllThroughDiscover(page, 7);
  await expect(page.getByText('7 of 7 online')).toBeVisible();

  roof.set({frozenAt: Date.now() - 2 * 3600_000});
  await button(page, 'Refresh').click();
  await expect(deviceRow(page, 'Roof tank')).toContainText(
    'Reading is 2 h old',
  );
  const topOf = async (name: string) =>
    (await deviceRow(page, name).boundingBox())!.y;
  await expect
    .poll(async () => (await topOf('Roof tank')) < (await topOf('Fridge 1')))
    .toBe(true);
  await takeShots(page, 'devices-long');
  await expectAccessible(page);

  await page.getByRole('radio', {name: 'Water tank'}).click();
  await expect(deviceRow(page, 'Fridge 1')).toBeHidden();
  await page.getByRole('textbox', {name: 'Search devices'}).fill('fridge');
  await expect(page.getByText('No devices match')).toBeVisible();
  await button(page, 'Show all').click();
  await expect(deviceRow(page, 'Fridge 1')).toBeVisible();
});
