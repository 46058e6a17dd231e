import {readFile} from 'node:fs/promises';
import {expect, expectAccessible, takeShots, test} from './rig';
import {
  addThroughDiscover,
  backToDevices,
  button,
  deviceRow,
  openDetail,
  removeOpenDevice,
} from './steps/devices';
import {
  downloadFiles,
  fileRow,
  openMyFile,
  openMyFiles,
  startDownload,
  tableRow,
} from './steps/files';

const LOG =
  'time,Temperature (°C)\n2026-01-01T00:00:00Z,5.0\n2026-01-01T00:10:00Z,5.5\n';

async function withDevice(page, site, files = undefined) {
  const device = await site.add({
    kind: 'fridge',
    name: 'Vaccine fridge',
    logDays: 2,
    extraFiles: true,
  });
  if (files) {
    device.setFiles(files);
  }
  await page.goto('/');
  await addThroughDiscover(page, device);
  return device;
}

async function review(page, name) {
  await takeShots(page, name);
  await expectAccessible(page);
}

const heading = (page, name) => page.getByRole('heading', {name, exact: true});

test('acceptance 7: a 2 MB CSV appears in My Files under its device, and previews as a table', async ({
  page,
  site,
}) => {
  const device = await withDevice(page, site);
  const {bytes} = device.files().find(({name}) => name === 'every-minute.csv');
  const rows = Buffer.from(bytes)
    .toString()
    .split(/\r?\n/)
    .map(line => line.split(','));
  expect(bytes.length).toBeGreaterThan(2e6);

  await downloadFiles(page, 'every-minute.csv');
  await openMyFiles(page);
  await expect(heading(page, device.name)).toBeVisible();
  await fileRow(page, 'every-minute.csv').click();
  await expect(tableRow(page, 0)).toHaveText(rows[0]);
  await expect(tableRow(page, 1)).toHaveText(rows[1]);
  await review(page, 'preview-table');

  const body = page.getByRole('rowgroup');
  const height = () => body.evaluate(list => list.scrollHeight);
  const firstHeight = await height();
  await body.evaluate(list => (list.scrollTop = list.scrollHeight));
  await expect.poll(height).toBeGreaterThan(1.5 * firstHeight);
  await expect(tableRow(page, 0).first()).toBeInViewport();

  await button(page, 'Jump to the end').click();
  const cell = ([time]) => page.getByRole('cell', {name: time});
  await expect(cell(rows.at(-2))).toBeInViewport();
  const lastHeight = await height();
  await body.evaluate(list => (list.scrollTop = 100));
  await expect.poll(height).toBeGreaterThan(1.5 * lastHeight);
  await expect
    .poll(() => body.evaluate(list => list.scrollTop))
    .toBeGreaterThan(lastHeight / 2);
  await button(page, 'Jump to the start').click();
  await expect(cell(rows[1])).toBeInViewport();

  await button(page, 'Chart').click();
  await expect(page.getByText(/Readings: 64,801/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Cold chain report').click();
  await expect(page.getByText('First reading')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Cold chain report').click();
  await expect(heading(page, 'Cold chain report')).toBeVisible();
  await button(page, 'Back').click();

  const shared = page.waitForEvent('download');
  await button(page, 'Share').click();
  expect((await readFile(await (await shared).path())).equals(bytes)).toBe(
    true,
  );
});

test('acceptance 8: the same file again is saved with "(2)"', async ({
  page,
  site,
}) => {
  await withDevice(page, site, {'log.csv': LOG});
  await downloadFiles(page, 'log.csv');
  await startDownload(page, 'log.csv');
  await expect(page.getByText('Saved as log (2).csv')).toBeVisible();
  await openMyFiles(page);
  await expect(fileRow(page, 'log.csv')).toBeVisible();
  await expect(fileRow(page, 'log (2).csv')).toBeVisible();
});

test('acceptance 12: a removed device leaves Devices, and its files stay in My Files', async ({
  page,
  site,
}) => {
  const device = await withDevice(page, site, {'log.csv': LOG});
  await downloadFiles(page, 'log.csv');
  await backToDevices(page);
  await openDetail(page, device);
  await removeOpenDevice(page);
  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect(deviceRow(page, device.name)).toHaveCount(0);

  await page.reload();
  await openMyFiles(page);
  await expect(heading(page, device.name)).toBeVisible();
  await fileRow(page, 'log.csv').click();
  await expect(tableRow(page, 2)).toHaveText(['2026-01-01T00:10:00Z', '5.5']);
});

test('each download has its bar and Cancel, and one that is cut off has Retry', async ({
  page,
  site,
}) => {
  const device = await withDevice(page, site);
  await downloadFiles(page, 'self-test.txt');
  device.set({download: 'cutOff'});
  await startDownload(page, 'settings.json');
  await expect(page.getByRole('alert')).toHaveText('The download was cut off.');

  device.set({download: 'stalls'});
  await startDownload(page, 'every-minute.csv', 'certificate.pdf');
  await expect(page.getByRole('progressbar')).toHaveCount(2);
  await expect(page.getByText(/^[1-9]\d* KB of /)).toBeVisible();
  await takeShots(page, 'device-files');
  device.heal();
  await button(page, 'Cancel every-minute.csv').click();
  await button(page, 'Retry settings.json').click();
  await expect(page.getByText('Saved to My Files')).toHaveCount(3);
  await expectAccessible(page);

  await openMyFiles(page);
  await expect(page.getByRole('button', {name: /^More for /})).toHaveCount(3);
  await review(page, 'my-files');
  const viewer = page.waitForEvent('popup');
  await fileRow(page, 'certificate.pdf').click();
  await (await viewer).close();
  await fileRow(page, 'settings.json').click();
  await expect(page.getByText(`"serial": "${device.serial}",`)).toBeVisible();
  await review(page, 'preview-json');
});

test('a download that ends with the app is told afterwards, and Retry gets it', async ({
  page,
  site,
}) => {
  const device = await withDevice(page, site);
  await button(page, 'Files').click();
  await expect(page.getByText('every-minute.csv')).toBeVisible();
  device.set({downloadMs: 8000});
  await startDownload(page, 'every-minute.csv');
  await expect(page.getByText(/^[1-9]\d* KB of /)).toBeVisible({
    timeout: 60_000,
  });
  await page.reload();
  device.heal();

  await page.getByRole('button', {name: /^Alerts(,|$)/}).click();
  await page.getByText(/closed before every-minute.csv was saved/).click();
  await button(page, 'Files 1 download failed').click();
  await button(page, 'Retry every-minute.csv').click();
  await expect(page.getByText('Saved to My Files')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({viewport: {width: 360, height: 640}});

  test('a long press offers Share, Rename and Delete', async ({page, site}) => {
    await withDevice(page, site, {'log.csv': LOG, 'dump.bin': 'xx'});
    await downloadFiles(page, 'log.csv', 'dump.bin');
    await review(page, 'small-device-files');
    await openMyFiles(page);
    await fileRow(page, 'log.csv').click({delay: 1000});
    await expect(button(page, 'Share')).toBeVisible();
    await review(page, 'small-file-menu');

    const longName = 'Vaccine fridge in the back room, January audit';
    await button(page, 'Rename').click();
    await page.getByLabel('File name').fill(longName);
    await button(page, 'Save').click();
    await expect(fileRow(page, `${longName}.csv`)).toBeVisible();
    await takeShots(page, 'small-my-files');

    await button(page, `More for ${longName}.csv`).click();
    await button(page, 'Delete').click();
    await expect(heading(page, `Delete ${longName}.csv?`)).toBeVisible();
    await button(page, 'Delete').click();
    await expect(fileRow(page, `${longName}.csv`)).toHaveCount(0);

    await fileRow(page, 'dump.bin').click();
    await review(page, 'small-no-preview');
    const shared = page.waitForEvent('download');
    await button(page, 'Share file').click();
    expect((await shared).suggestedFilename()).toBe('dump.bin');
  });

  test('a wide, ragged table scrolls sideways with its header', async ({
    page,
    site,
  }) => {
    const cells = (count, cell) =>
      Array.from({length: count}, (_, n) => cell(n)).join(',');
    const wide = [
      `time,${cells(30, n => `Probe ${n + 1} (°C)`)}`,
      ...[30, 30, 12, 31, 30].map(
        (count, row) =>
          `2026-01-01 0${row}:00,${cells(count, n => `${n}.${row}`)}`,
      ),
    ];
    await withDevice(page, site, {
      'wide.csv': `Cold store 4\n${wide.join('\n')}\n`,
    });
    await downloadFiles(page, 'wide.csv');
    await openMyFile(page, 'wide.csv');
    await expect(tableRow(page, 0)).toHaveCount(32);
    await review(page, 'small-wide-table');
    await tableRow(page, 1).nth(30).scrollIntoViewIfNeeded();
    await expect(
      page.getByRole('columnheader', {name: 'Probe 30 (°C)'}),
    ).toBeInViewport();
    await button(page, 'Details above the table').click();
    await expect(page.getByText('Cold store 4')).toBeVisible();
  });
});
