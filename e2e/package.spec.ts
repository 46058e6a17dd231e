/** Installs the package into an empty project, and does the main job in its demo. */
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import {expect, test} from './rig';
import {withDemo} from './rig/demo';
import {
  addThroughDiscover,
  backToDevices,
  button,
  startAdding,
} from './steps/devices';
import {downloadFiles, openMyFile, tableRow} from './steps/files';
import {sendPassword, typeCode} from './steps/setup';

const CHECKOUT = resolve(__dirname, '..');
const npm = (cwd, ...args) => execFileSync('npm', args, {cwd, stdio: 'pipe'});

const SOURCES = {
  "npm pack's file"(folder) {
    npm(CHECKOUT, 'pack', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find(name => name.endsWith('.tgz')),
    );
  },
  'a git URL': () => `git+${pathToFileURL(CHECKOUT)}`,
};

let project;
test.beforeEach(() => {
  project = mkdtempSync(join(tmpdir(), 'mondev-installed-'));
});
test.afterEach(() => rmSync(project, {recursive: true}));

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the demo runs the main job`, async ({page}) => {
    test.setTimeout(15 * 60_000);
    writeFileSync(join(project, 'package.json'), '{"private": true}');
    npm(project, 'install', source(project));

    await withDemo(
      join(project, 'node_modules/.bin/mondev'),
      [],
      async ({url, lines}) => {
        const code =
          lines[lines.findIndex(line => line.endsWith('in its box')) + 1];
        const password = lines
          .find(line => line.startsWith('Password: '))
          .replace('Password: ', '');
        await page.goto(url);
        await startAdding(page, 'Scan QR');
        await typeCode(page, code.trim());
        await sendPassword(page, password);
        await expect(page.getByText(/^Connected, IP 127\./)).toBeVisible();
        await button(page, 'Open device').click();

        await backToDevices(page);
        await addThroughDiscover(page, {name: 'Pharmacy fridge'});
        await downloadFiles(page, 'every-minute.csv');
        await openMyFile(page, 'every-minute.csv');
        await expect(tableRow(page, 0)).toHaveText([
          /Time/,
          /Temperature/,
          /Humidity/,
        ]);
      },
    );
  });
}
