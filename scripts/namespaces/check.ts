/** Runs as the first process of the namespaces that index.ts makes. Its end ends all others. */
import {chromium, expect as plainExpect, type Page} from '@playwright/test';
import {spawn} from 'node:child_process';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {chromiumOptions} from '../../e2e/rig/chromium';
import {advertise, changeDeviceIp, layCable, runOnDevice} from './network';

const [SERIAL, NAME] = ['LG-7001', 'Cold room'];
const [FIRST_IP, SECOND_IP] = ['10.77.0.20', '10.77.0.31'];

const expect = plainExpect.configure({timeout: 60_000});

async function mondevOpen(): Promise<string> {
  const cli = join(__dirname, '../../dist/cli.mjs');
  const {stdout} = spawn(
    process.execPath,
    [cli, 'open', '--port', '0', '--no-open'],
    {stdio: ['ignore', 'pipe', 'inherit']},
  );
  for await (const line of createInterface(stdout)) {
    const url = /http:\/\/\S+/.exec(line);
    if (url) {
      return url[0];
    }
  }
  throw new Error('mondev open did not start. Run "npm run build" first.');
}

async function findAndFollow(page: Page): Promise<void> {
  const button = (name: string) => page.getByRole('button', {name});
  const text = (words: string) => page.getByText(words, {exact: true}).last();

  await button('Discover').click();
  await expect(async () => {
    await button('Search again').click();
    await expect(text(FIRST_IP)).toBeVisible({timeout: 5000});
    await button(`Add ${NAME}`).click({timeout: 1000});
    await expect(text('Online')).toBeVisible({timeout: 5000});
  }).toPass({timeout: 60_000});
  await expect(text('coldroom.local')).toBeVisible();
  console.log(`Found ${NAME} at ${FIRST_IP}, port 80, through Avahi.`);

  // The app's first browse is over, so it must notice the loss by itself.
  await page.reload();
  await button(NAME).click();
  await page.waitForTimeout(12_000);
  changeDeviceIp(FIRST_IP, SECOND_IP);
  const movedAt = Date.now();
  await expect(text(SECOND_IP)).toBeVisible();
  await page.waitForResponse(
    reply => reply.ok() && reply.url().endsWith('/api/status'),
  );
  await expect(text('Online')).toBeVisible();
  const seconds = Math.round((Date.now() - movedAt) / 1000);
  console.log(`Followed it to ${SECOND_IP}, with no tap, within ${seconds} s.`);
}

async function main(): Promise<void> {
  layCable(FIRST_IP);
  const device = join(__dirname, 'device.ts');
  runOnDevice(process.execPath, ...process.execArgv, device, SERIAL, NAME);
  advertise(NAME, {
    serial: SERIAL,
    family: 'logger',
    model: 'L200',
    fw: '1.2.0',
  });
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({
      locale: 'en-GB',
      viewport: {width: 390, height: 844},
    });
    await page.goto(await mondevOpen());
    await findAndFollow(page);
  } finally {
    await browser.close();
  }
}

main().then(
  () => process.exit(0),
  error => {
    console.error(error);
    process.exit(1);
  },
);
