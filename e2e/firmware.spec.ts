import {expect, expectAccessible, takeShots, test} from './rig';
import {addThroughDiscover, button} from './steps/devices';

async function openFirmware(page, site, options = {}) {
  const device = await site.add({
    kind: 'fridge',
    name: 'Vaccine fridge',
    fw: '1.2.0',
    logDays: 2,
    ...options,
  });
  await page.goto('/');
  await addThroughDiscover(page, device);
  await button(page, 'Firmware').click();
  return device;
}

const shown = (page, name) => page.getByRole('group', {name, exact: true});

test('acceptance 9: an update goes through its states to done, and Device Detail shows 1.3.0', async ({
  page,
  site,
}) => {
  const device = await openFirmware(page, site);
  let letRestart;
  const restart = device.restart.bind(device);
  const mayRestart = new Promise(resolve => (letRestart = resolve));
  device.restart = meanwhile => restart(() => mayRestart.then(meanwhile));
  await expect(shown(page, 'Current 1.2.0')).toBeVisible();
  await expect(shown(page, 'Latest 1.3.0')).toBeVisible();
  await expect(page.getByText('Rejoins Wi-Fi sooner')).toBeVisible();
  await takeShots(page, 'firmware-offer');
  await expectAccessible(page);

  await button(page, 'Update').click();
  await expect(
    page.getByText('Keep the phone near and the device powered'),
  ).toBeVisible();
  await takeShots(page, 'firmware-warning');
  await button(page, 'Start update').click();
  await expect(shown(page, 'Rebooting, in progress')).toBeVisible();
  for (const stage of [
    'Syncing logs',
    'Downloading',
    'Transferring',
    'Verifying',
  ]) {
    await expect(shown(page, `${stage}, finished`)).toBeVisible();
  }
  await takeShots(page, 'firmware-running');
  await expectAccessible(page);
  letRestart();

  await expect(page.getByText('Update done')).toBeVisible();
  await takeShots(page, 'firmware-done');
  await button(page, 'Done').click();
  await expect(button(page, 'Done')).toHaveCount(0);
  await expect(page.getByText('Firmware version').locator('..')).toContainText(
    '1.3.0',
  );
  expect(device.sent('POST', '/api/ota')).toHaveLength(1);
});

test('a device that resets the link after the last byte is updated, and sent it once', async ({
  page,
  site,
}) => {
  const device = await openFirmware(page, site, {
    faults: {ota: 'resetsAfterLastByte'},
  });
  await button(page, 'Update').click();
  await button(page, 'Start update').click();
  await expect(page.getByText('Update done')).toBeVisible();
  expect(device.sent('POST', '/api/ota')).toHaveLength(1);
});

test('an update that outlives the app is told afterwards, and is done once the device is back', async ({
  page,
  site,
}) => {
  const device = await openFirmware(page, site, {
    faults: {ota: 'neverReturns'},
  });
  await button(page, 'Update').click();
  await button(page, 'Start update').click();
  await expect(shown(page, 'Rebooting, in progress')).toBeVisible();
  await expect.poll(() => device.running).toBe(false);
  await page.reload();

  await page.getByRole('button', {name: /^Alerts(,|$)/}).click();
  await page.getByText(/closed while the device was installing/).click();
  device.fw = '1.3.0';
  device.heal();
  await page.getByRole('button', {name: /^Firmware Update done/}).click();
  await expect(page.getByText('Update done')).toBeVisible();
  expect(device.sent('POST', '/api/ota')).toHaveLength(1);
});

test.describe('on a small phone', () => {
  test.use({viewport: {width: 360, height: 640}});

  test('acceptance 10: a wrong hash fails with "Corrupt firmware", and nothing is sent', async ({
    page,
    site,
  }) => {
    site.catalog.set({corruptHash: true});
    const device = await openFirmware(page, site);
    await button(page, 'Update').click();
    await button(page, 'Start update').click();
    await expect(page.getByText('Corrupt firmware')).toBeVisible();
    await expect(page.getByText('Update failed')).toBeVisible();
    await takeShots(page, 'small-firmware-corrupt');
    await expectAccessible(page);
    expect(site.catalog.received).toContain('/l200-1.3.0.bin');
    expect(device.received.filter(({method}) => method !== 'GET')).toEqual([]);
    expect(device.fw).toBe('1.2.0');
  });

  test('with no catalog the current version stays in view, and Retry checks again', async ({
    page,
    site,
  }) => {
    site.catalog.set({unreachable: true});
    await openFirmware(page, site, {batteryPct: 29});
    await expect(page.getByText("Can't check for updates")).toBeVisible();
    await expect(shown(page, 'Current 1.2.0')).toBeInViewport();
    await takeShots(page, 'small-firmware-offline');

    site.catalog.set({unreachable: false});
    await button(page, 'Retry').click();
    await expect(page.getByText('Battery too low to update')).toBeVisible();
    await expect(button(page, 'Update')).toBeDisabled();
    await takeShots(page, 'small-firmware-battery');
    await expectAccessible(page);
  });
});
