import {test as base, expect} from '@playwright/test';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {startHost, type Host} from '../../cli/host/host';
import {standInWorld} from '../../cli/host/standInWorld';
import {startSite, type Site, type SiteOptions} from '../../standin';
import {createCamera, type Camera} from './camera';
import {chromiumOptions} from './chromium';

export {expect};
export {expectAccessible, takeShots} from './checks';

const STAYS_HERE =
  /^(https?:\/\/(127(\.\d+){3}|localhost)[:/]|blob:|data:|chrome(-extension)?:)/;

interface Fixtures {
  /** Set with `test.use`. */
  siteOptions: SiteOptions;
  appFolder: string;
  /** This test's own site, with no devices yet. */
  site: Site;
  /** Serves the app for the site; `page.goto('/')` opens it. */
  host: Host;
  camera: Camera;
}

export const test = base.extend<Fixtures, {workerCamera: Camera}>({
  siteOptions: [{}, {option: true}],
  appFolder: [join(__dirname, '../../dist/web'), {option: true}],
  permissions: ['camera'],

  workerCamera: [
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'mondev-camera-'));
      await provide(createCamera(join(folder, 'picture.y4m')));
      rmSync(folder, {recursive: true});
    },
    {scope: 'worker'},
  ],

  launchOptions: [
    ({workerCamera}, provide) => provide(chromiumOptions(workerCamera.file)),
    {scope: 'worker'},
  ],

  async camera({workerCamera}, provide) {
    await provide(workerCamera);
    workerCamera.hide();
  },

  async site({siteOptions}, provide) {
    const mdns = process.platform === 'linux';
    const site = await startSite({mdns, ...siteOptions});
    await provide(site);
    await site.close();
  },

  async host({site, appFolder}, provide) {
    const app = {folder: appFolder, world: standInWorld(site)};
    const host = await startHost({port: 0, app, site});
    await provide(host);
    await host.close();
  },

  baseURL: ({host}, provide) => provide(host.url),

  async context({context}, provide) {
    const faults: string[] = [];
    context.on('weberror', fault => {
      faults.push(fault.error().stack || fault.error().message);
    });
    context.on('request', request => {
      if (!STAYS_HERE.test(request.url())) {
        faults.push(`A request left loopback: ${request.url()}`);
      }
    });
    // The page's policy stops such a request before it is made.
    context.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        faults.push(message.text());
      }
    });
    await provide(context);
    expect(faults, 'page errors and requests beyond loopback').toEqual([]);
  },
});
