import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Build, Platform} from 'platform/contracts';
import {version} from '../../package.json';
import type {Site} from '../../standin';
import {createMemoryDisk} from './memoryDisk';
import {createMemoryKeyValues} from './memoryKeyValues';
import {
  createHandset,
  createNotifier,
  createPermissions,
  createSharing,
} from './recorders';
import {createMdns, createNetwork, createWifi} from './siteLinks';

export {createMemoryDisk, createMemoryKeyValues};
export type {MemoryDisk} from './memoryDisk';
export type {MemoryKeyValues} from './memoryKeyValues';

const FONTS = join(__dirname, '../../src/assets/fonts');

/**
 * A whole `Platform` on a stand-in site, with controls on each part. To restart
 * the app, pass the earlier platform as the second argument: its disk and its
 * key-values carry over.
 */
export function createNodePlatform(
  site: Site,
  {disk = createMemoryDisk(), keyValues = createMemoryKeyValues()} = {},
) {
  const build: Build = {
    version,
    catalogUrl: async () => site.catalog.url,
    font: async name => new Uint8Array(await readFile(`${FONTS}/${name}.ttf`)),
  };
  return {
    disk,
    keyValues,
    mdns: createMdns(site),
    wifi: createWifi(site),
    network: createNetwork(site),
    permissions: createPermissions(),
    notifier: createNotifier(),
    sharing: createSharing(disk),
    handset: createHandset(),
    build,
  } satisfies Platform;
}

export type NodePlatform = ReturnType<typeof createNodePlatform>;
