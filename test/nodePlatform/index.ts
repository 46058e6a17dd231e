import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {onFailure} from 'platform/failures';
import {http} from 'platform/http';
import type {Build, Platform} from 'platform/contracts';
import {DirectLink, type Site} from 'simulator';
import {DEFAULT_REGION, type Region} from 'tools/region';
import {version} from '../../package.json';
import {createMemoryDisk} from './memoryDisk';
import {createMemoryStorage} from './memoryStorage';
import {
  createAppState,
  createBackground,
  createFeedback,
  createSiren,
  createNotifier,
  createPermissions,
  createSharing,
} from './recorders';
import {createMdns, createNetwork, createWifi} from './siteLinks';

export {createMemoryDisk, createMemoryStorage};
export type {MemoryDisk} from './memoryDisk';
export type {MemoryStorage} from './memoryStorage';

const FONTS = join(__dirname, '../../src/assets/fonts');

/**
 * A whole `Platform` on a site, with sockets or without, with controls on each part. To restart
 * the app, pass the earlier platform as the second argument: its disk, its
 * key-values and its region carry over.
 */
export function createNodePlatform(
  site: Site,
  {
    disk = createMemoryDisk(),
    storage = createMemoryStorage(),
    region = DEFAULT_REGION,
  } = {},
) {
  const build: Build = {
    version,
    catalogUrl: async () => site.catalog.url,
    font: async name => new Uint8Array(readFileSync(`${FONTS}/${name}.ttf`)),
  };
  const link = site.transport instanceof DirectLink ? site.transport : null;
  if (link) {
    disk.download = (url, path, job) =>
      link.download(url, bytes => disk.write(path, bytes), job);
  }
  return {
    disk,
    storage,
    mdns: createMdns(site),
    wifi: createWifi(site),
    network: createNetwork(site),
    permissions: createPermissions(),
    notifier: createNotifier(),
    sharing: createSharing(disk),
    appState: createAppState(),
    feedback: createFeedback(),
    background: createBackground(),
    siren: createSiren(),
    http: link ?? http,
    build,
    region,
    readRegion: () => region,
    onFailure,
  } satisfies Platform & {region: Region};
}

export type NodePlatform = ReturnType<typeof createNodePlatform>;
