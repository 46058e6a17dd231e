import {concatBytes} from '@noble/hashes/utils.js';
import type {Disk, Notifier, Platform, Sharing} from 'platform/contracts';
import {createMemoryDisk, createMemoryStorage} from 'platform/memory';
import type {AppContext} from 'runtime/context';
import type {DirectLink, Site} from 'simulator';
import {TEMPORARY_FOLDER} from 'storage/temporaryFiles';
import {strings} from 'strings';
import {mdnsOf, networkOf, wifiOf} from './siteLinks';

const words = strings.samples;

/** On the real disk, where the next start clears what a kill leaves. */
export const HANDED_OVER = `${TEMPORARY_FOLDER}/Samples`;

const nothing = async () => {};
const never = () => () => {};

/** Sample alerts show inside the app only. */
const notifier: Notifier = {
  isAllowed: async () => true,
  ask: async () => true,
  show: nothing,
  schedule: nothing,
  scheduledIds: async () => [],
  cancel: nothing,
  onTap: never,
  onAction: never,
};

/** Puts the watermark on a text's first line, after any byte order mark. */
function marked(text: Uint8Array) {
  const start = text[0] === 0xef ? 3 : 0;
  return concatBytes(
    text.subarray(0, start),
    new TextEncoder().encode(`"${words.watermark}"\r\n`),
    text.subarray(start),
  );
}

/** Files leave marked, and none comes in. */
function sharingOf(
  real: AppContext,
  disk: Disk,
  tell: (text: string) => void,
): Sharing {
  async function copyOut(path: string, mimeType: string) {
    const name = words.fileName(path.slice(path.lastIndexOf('/') + 1));
    const copy = `${HANDED_OVER}/${name}`;
    const bytes = await disk.read(path);
    await real.platform.disk.write(
      copy,
      mimeType.startsWith('text/') ? marked(bytes) : bytes,
    );
    return copy;
  }
  const {sharing} = real.platform;
  return {
    share: async (path, type) => sharing.share(await copyOut(path, type), type),
    view: async (path, type) => sharing.view(await copyOut(path, type), type),
    async pick() {
      tell(words.noOwnFiles);
      return null;
    },
    onFileOpened: never,
  };
}

/** A phone that keeps everything in memory and reaches only `site`. Of the real one it takes only what is named here. */
export function samplePlatform(
  real: AppContext,
  site: Site,
  link: DirectLink,
  tell: (text: string) => void,
): Platform {
  const {appState, build, feedback, permissions, readRegion, siren} =
    real.platform;
  const disk: Disk = {
    ...createMemoryDisk().disk,
    download: (url, path, job) =>
      link.download(url, bytes => disk.write(path, bytes), job),
  };
  return {
    storage: createMemoryStorage(),
    disk,
    http: link,
    mdns: mdnsOf(site),
    wifi: wifiOf(site),
    network: networkOf(site),
    notifier,
    sharing: sharingOf(real, disk, tell),
    background: null,
    build: {
      ...build,
      watermark: words.watermark,
      catalogUrl: async () => site.catalog.url,
    },
    onFailure: never,
    appState,
    feedback,
    permissions,
    readRegion,
    siren,
  };
}
