import {createHash} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Platform} from 'platform/contracts';
import {test as base, expect, expectAccessible, takeShots} from '.';

declare const platform: Platform;
declare const seen: {codes: string[]; ready: boolean; unavailable: boolean};
declare const film: (active: boolean) => void;

const test = base.extend<{}, {probeFolder: string}>({
  probeFolder: [
    async ({}, provide) => {
      const outDir = mkdtempSync(join(tmpdir(), 'mondev-probe-'));
      const {build} = await import('vite');
      await build({
        root: join(__dirname, 'probe'),
        configFile: join(__dirname, '../../web/vite.config.mts'),
        logLevel: 'error',
        build: {outDir},
      });
      await provide(outDir);
      rmSync(outDir, {recursive: true});
    },
    {scope: 'worker'},
  ],
  appFolder: ({probeFolder}, provide) => provide(probeFolder),
});

test.beforeEach(({page}) => page.goto('/'));

test('the disk appends and reads across blocks, and survives a reload', async ({
  page,
}) => {
  await page.evaluate(async () => {
    const bytes = Uint8Array.from({length: 300_000}, (_, at) => at % 251);
    const cuts = [0, 1, 65_535, 65_536, 65_536, 200_000, 300_000];
    await platform.disk.write('a/b/log', new Uint8Array(400_000));
    await platform.disk.write('a/b/log', new Uint8Array());
    for (let at = 1; at < cuts.length; at++) {
      await platform.disk.append(
        'a/b/log',
        bytes.subarray(cuts[at - 1], cuts[at]),
      );
    }
    await platform.disk.write('a/taken', bytes.subarray(0, 3));
    await platform.disk.write('a0', bytes.subarray(0, 2));
  });
  await page.reload();
  const found = await page.evaluate(async () => {
    const {disk} = platform;
    const fails = (call: Promise<unknown>) =>
      call.then(
        () => false,
        () => true,
      );
    return {
      across: [...(await disk.read('a/b/log', 65_534, 4))],
      past: (await disk.read('a/b/log', 299_999, 10)).length,
      hash: await disk.sha256('a/b/log'),
      overwrite: await fails(disk.move('a/b/log', 'a/taken')),
      missing: await fails(disk.read('a/none')),
      listed: await disk.list('a'),
      moved: await disk.move('a/b/log', 'c/log').then(() => disk.size('c/log')),
      left: await disk.remove('a').then(() => disk.list('')),
    };
  });
  const whole = Uint8Array.from({length: 300_000}, (_, at) => at % 251);
  expect(found).toEqual({
    across: [...whole.subarray(65_534, 65_538)],
    past: 1,
    hash: createHash('sha256').update(whole).digest('hex'),
    overwrite: true,
    missing: true,
    listed: [
      {name: 'b', isFolder: true, size: 0},
      {name: 'taken', isFolder: false, size: 3},
    ],
    moved: 300_000,
    left: [
      {name: 'a0', isFolder: false, size: 2},
      {name: 'c', isFolder: true, size: 0},
    ],
  });
});

test('a download arrives whole, is shared, and fails when it is cut off', async ({
  page,
  site,
}) => {
  const device = await site.add({kind: 'fridge', extraFiles: true});
  const {bytes} = device.files().find(({name}) => name === 'every-minute.csv')!;
  const download = () =>
    page.evaluate(async address => {
      const origin = await platform.network.deviceOrigin(address);
      return platform.disk.download(
        `${origin}/api/files/every-minute.csv`,
        'f/log.csv',
        {},
      );
    }, device.address);

  expect(await download()).toEqual({status: 200, announcedBytes: bytes.length});
  const saving = page.waitForEvent('download');
  await page.evaluate(() => platform.sharing.share('f/log.csv', 'text/csv'));
  const saved = await saving;
  expect(saved.suggestedFilename()).toBe('log.csv');
  expect(readFileSync(await saved.path()).equals(bytes)).toBe(true);

  device.set({download: 'cutOff'});
  await expect(download()).rejects.toThrow();
});

test('a device that resets after an upload fails the request, sent once', async ({
  page,
  site,
}) => {
  const device = await site.add({
    kind: 'tank',
    faults: {ota: 'resetsAfterLastByte'},
  });
  const outcome = await page.evaluate(async address => {
    const origin = await platform.network.deviceOrigin(address);
    await fetch(`${origin}/api/info`, {headers: {'Cache-Control': 'no-store'}});
    return fetch(`${origin}/api/ota`, {
      method: 'POST',
      headers: {'X-SHA256': 'ab', 'Content-Type': 'application/octet-stream'},
      body: new Uint8Array(600_000),
    }).then(
      ({status}) => status,
      () => 'failed',
    );
  }, device.address);
  expect(outcome).toBe('failed');
  expect(device.sent('POST', '/api/ota').map(({body}) => body.length)).toEqual([
    600_000,
  ]);
});

test('a browse finds 200 devices, and live ones answer beside silent ones', async ({
  page,
  site,
}) => {
  for (let count = 0; count < 200; count++) {
    await site.add({kind: 'tank', faults: {silent: count < 50}});
  }
  const answered = await page.evaluate(
    () =>
      new Promise(resolve => {
        const asked = new Set<string>();
        let replies = 0;
        platform.mdns.browse(async ({txt, addresses: [host], port}) => {
          if (!asked.has(txt.serial)) {
            asked.add(txt.serial);
            const origin = await platform.network.deviceOrigin({host, port});
            await fetch(`${origin}/api/info`).catch(
              () => new Promise(() => {}),
            );
            if (++replies === 150) {
              resolve(replies);
            }
          }
        });
      }),
  );
  expect(answered).toBe(150);
});

test('a join needs the key, and a reload lets go of the network', async ({
  page,
  site,
}) => {
  const {accessPoint} = await site.add({kind: 'tank', boxed: true});
  const joinWith = (key: string) =>
    page.evaluate(
      ([ssid, text]) => platform.wifi.join(ssid, text),
      [accessPoint.ssid, key],
    );
  expect(await joinWith('not the key')).toEqual({
    ok: false,
    failure: 'refused',
  });
  expect(await joinWith(accessPoint.key)).toMatchObject({ok: true});
  expect(site.phone.bound).toBe(true);
  await page.reload();
  await expect.poll(() => site.phone.bound).toBe(false);
});

const POSES = {
  plain: {},
  tilted: {tilt: 35, lean: 35},
  'leaning far back': {tilt: 35, lean: 45, size: 0.25},
  small: {size: 0.09},
  dim: {brightness: 0.07},
  'tilted, small and dim': {tilt: 20, lean: 20, size: 0.14, brightness: 0.1},
};

for (const [name, pose] of Object.entries(POSES)) {
  test(`the camera reads a label that is ${name}`, async ({page, camera}) => {
    const code = 'DEV1;F:tank;S:TK-31009;AP:Mondev-TK-31009;K:key-12345678';
    await page.evaluate(() => film(true));
    await page.waitForFunction(() => seen.ready);
    camera.show(code, pose);
    await expect.poll(() => page.evaluate(() => seen.codes[0])).toBe(code);
    await page.evaluate(() => film(false));
    await page.waitForFunction(
      "!document.querySelector('video').srcObject.active",
    );
    expect(await page.evaluate(() => seen.unavailable)).toBe(false);
  });
}

test('the labels page shows each code and switches faults', async ({
  page,
  site,
  host,
}) => {
  const device = await site.add({kind: 'tank', name: '<b>Roof</b> & "yard"'});
  await page.goto(host.labelsUrl);
  const card = page.getByRole('region', {name: device.name});
  await expect(card).toContainText(device.setupCode);
  await expect(card).toContainText('160 cm across and 200 cm high');
  await card.getByText('Switches').click();
  await card.getByRole('button', {name: 'Power off'}).click();
  await expect(card.getByRole('button', {pressed: true})).toHaveText(
    'Power off',
  );
  expect(device.running).toBe(false);
  await expectAccessible(page);
  await takeShots(page, 'stand-ins');
});
