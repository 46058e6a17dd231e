import {expect, expectAccessible, takeShots, test} from './rig';
import {
  addAllThroughDiscover,
  addThroughDiscover,
  backToDevices,
  button,
  deviceRow,
  startAdding,
} from './steps/devices';

test('acceptance 6: both devices are found, and the saved one says so', async ({
  page,
  site,
}) => {
  const fridge = await site.add({kind: 'fridge'});
  const tank = await site.add({kind: 'tank'});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await backToDevices(page);
  await takeShots(page, 'devices');

  await startAdding(page, 'Discover');
  await expect(page.getByText('Searching, 2 found')).toBeVisible();
  await expect(deviceRow(page, fridge.name)).toContainText('Saved');
  await expect(deviceRow(page, fridge.name)).toContainText(fridge.address.host);
  await expect(button(page, `Add ${tank.name}`)).toBeVisible();
  await expect(page.getByText('Saved', {exact: true})).toHaveCount(1);
  await takeShots(page, 'discover');
  await expectAccessible(page);
});

test('a stale record cannot be added until its device has power', async ({
  page,
  site,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  const dead = await site.add({
    kind: 'fridge',
    faults: {record: 'stale', powerOff: true},
  });
  await site.add({kind: 'fridge', family: 'kettle', name: 'Kettle'});
  await site.add({kind: 'tank'});
  await site.add({kind: 'industrial'});
  await page.goto('/');
  await startAdding(page, 'Discover');
  await expect(page.getByText('Not responding')).toBeVisible();
  await expect(page.getByText('Unsupported')).toBeVisible();
  await button(page, `Add ${dead.name}`).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the device");
  await button(page, 'Add all').click();
  await expect(page.getByText(/^2 devices added. 1 could not/)).toBeVisible();
  await takeShots(page, 'discover-trouble');
  await expectAccessible(page);

  dead.heal();
  await button(page, `Retry ${dead.name}`).click();
  await expect(page.getByRole('heading', {name: dead.name})).toBeVisible();
});

test('where multicast is blocked, hints show and a device is added by address', async ({
  page,
  site,
}) => {
  const tank = await site.add({kind: 'tank', faults: {record: 'absent'}});
  await page.goto('/');
  await startAdding(page, 'Discover');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText('No devices found')).toBeVisible();
  await takeShots(page, 'discover-nothing');
  await expectAccessible(page);

  await button(page, 'Add by address').click();
  const field = page.getByRole('textbox', {name: 'IP address or host name'});
  await field.fill('192.168.1');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter an address');
  await takeShots(page, 'discover-address');
  await field.fill(tank.origin);
  await button(page, 'Add').click();
  await expect(page.getByRole('button', {name: /^Level, /})).toBeVisible();
});

test('a saved device is followed to a new address with no tap', async ({
  page,
  site,
}) => {
  const tank = await site.add({kind: 'tank'});
  await page.goto('/');
  await addThroughDiscover(page, tank);
  await tank.move();
  const {host, port} = tank.address;
  await expect(page.getByText(`${host}:${port}`).last()).toBeVisible();
  await expect.poll(() => tank.received.at(-1)?.path).toBe('/api/status');
});

test('after a router restart, devices of one name are each back under their own serial', async ({
  page,
  site,
}) => {
  const fridges = [];
  for (const temperature of [3, 4, 5]) {
    const fridge = await site.add({kind: 'fridge', name: 'Fridge'});
    fridge.setReading('temperature', temperature);
    fridges.push(fridge);
  }
  await page.goto('/');
  await addAllThroughDiscover(page, 3);
  await expect(page.getByText('3 of 3 online')).toBeVisible();

  site.phone.update({onWifi: false});
  await expect(page.getByText('This phone is not on Wi-Fi')).toBeVisible();
  site.swap(fridges[0], fridges[1]);
  await fridges[2].move();
  fridges.forEach((one, index) => one.setReading('temperature', 6 + index));
  site.phone.update({onWifi: true});
  for (const [index, {serial}] of fridges.entries()) {
    await expect(deviceRow(page, serial)).toContainText(`${6 + index}.0 °C`);
  }
});
