import {existsSync, realpathSync} from 'node:fs';
import {networkInterfaces} from 'node:os';
import {join} from 'node:path';
import openInBrowser from 'open';
import settings from '../../build-settings.json';
import type {Site} from '../../standin';
import {isCatalogAddress} from './catalogRelay';
import {keptEpoch, startDemoSite} from './demoSite';
import {startHost, type Host} from './host';
import {realWorld} from './realWorld';
import {standInWorld} from './standInWorld';

export interface ServeOptions {
  port: number;
  open?: boolean;
  files?: string;
  catalog?: string;
  interface?: string;
}

const inDist = (name: string) =>
  join(realpathSync(process.argv[1]), '../../dist', name);

function builtApp(): string {
  if (!existsSync(inDist('web/index.html'))) {
    throw new Error('The app is not built yet. Run "npm run build".');
  }
  return inDist('web');
}

async function hostOrExplain(options: Parameters<typeof startHost>[0]) {
  try {
    return await startHost(options);
  } catch (error) {
    await options.site?.close();
    throw (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
      ? new Error(
          `Port ${options.port} is in use. Stop what is using it, or choose another with --port.`,
        )
      : error;
  }
}

function describe(site: Site, host: Host): string[] {
  const {ssid, password} = site.wifi;
  return [
    `Labels and fault switches: ${host.labelsUrl}`,
    `Firmware catalog: ${site.catalog.url}`,
    `Site Wi-Fi: ${ssid}`,
    `Password: ${password}`,
    ...site.devices.flatMap(({name, onSite, address, setupCode}) => [
      '',
      `${name}, ${onSite ? `at ${address.host}:${address.port}` : 'in its box'}`,
      `  ${setupCode}`,
    ]),
  ];
}

async function announce(lines: string[], urlToOpen?: string | false) {
  console.log([...lines, '', 'Press Ctrl+C to stop.'].join('\n'));
  if (urlToOpen) {
    // With no browser to start, the printed address will do.
    const browser = await openInBrowser(urlToOpen).catch(() => null);
    browser?.on('error', () => {});
  }
}

function addressOf(name: string): string {
  const links = Object.entries(networkInterfaces()).flatMap(([key, all = []]) =>
    all.filter(({family}) => family === 'IPv4').map(link => ({key, ...link})),
  );
  const link = links.find(({key, address}) => [key, address].includes(name));
  if (!link) {
    const known = links.map(({key}) => key).join(', ');
    throw new Error(
      `No interface "${name}" has an IPv4 address. Try ${known}.`,
    );
  }
  return link.address;
}

export async function runDemo({port, files, open}: ServeOptions) {
  const folder = builtApp();
  const site = await startDemoSite({
    files,
    boxed: true,
    epoch: await keptEpoch(inDist('demo-epoch.txt')),
    // Elsewhere an mDNS socket cannot be kept to loopback.
    mdns: process.platform === 'linux',
  });
  const app = {folder, world: standInWorld(site)};
  const host = await hostOrExplain({port, app, site});
  await announce(
    [`Mondev: ${host.url}`, ...describe(site, host)],
    open && host.url,
  );
}

export async function runOpen({port, open, ...options}: ServeOptions) {
  const catalog: string | null =
    options.catalog ?? (settings.catalogUrl || null);
  if (catalog !== null && !isCatalogAddress(catalog)) {
    throw new Error('The catalog needs an https:// address. Check --catalog.');
  }
  const app = {folder: builtApp(), world: realWorld(catalog)};
  const host = await hostOrExplain({port, app});
  await announce([`Mondev: ${host.url}`], open && host.url);
}

export async function runStandIns({port, files, ...options}: ServeOptions) {
  const site = await startDemoSite({
    files,
    boxed: false,
    epoch: await keptEpoch(inDist('demo-epoch.txt')),
    host: options.interface && addressOf(options.interface),
    mdns: options.interface !== undefined || process.platform === 'linux',
  });
  await announce(describe(site, await hostOrExplain({port, site})));
}
