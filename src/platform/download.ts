import {
  DocumentDirectoryPath,
  downloadFile,
  mkdir,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import {isHttps, MOST_REDIRECTS, redirectOf} from 'tools/links';
import {Cancelled, throwIfCancelled, type JobOptions} from 'tools/steps';
import {discard, takeIn} from './appFolder';
import type {Disk} from './contracts';
import {reportFailure} from './failures';

/**
 * Android goes on writing for a while after a download is stopped. So each
 * transfer has a file of its own here, which a retry cannot collide with.
 */
const INCOMING = `${DocumentDirectoryPath}/Incoming`;
const PROGRESS_MS = 200;

interface Head {
  statusCode: number;
  headers?: Record<string, string> | null;
}

const header = ({headers}: Head, name: string) =>
  Object.entries(headers ?? {}).find(
    ([key]) => key.toLowerCase() === name,
  )?.[1];

const isSuccess = ({statusCode}: Head) => statusCode >= 200 && statusCode < 300;

/** A gzipped body is inflated on the way, so its announced length says nothing. */
function announcedBytes(head: Head): number | null {
  const length = header(head, 'content-length') ?? '';
  const isPacked = /gzip/i.test(header(head, 'content-encoding') ?? '');
  return /^\d+$/.test(length) && !isPacked ? Number(length) : null;
}

/** One request. The library is patched to follow no redirect by itself. */
function transfer(url: string, file: string, {signal, onProgress}: JobOptions) {
  throwIfCancelled(signal);
  let cancel = () => {};
  return new Promise<Head>((resolve, reject) => {
    let total = 0;
    let isDropped = false;
    const drop = () => {
      isDropped = true;
      stopDownload(jobId);
    };
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile: file,
      cacheable: false,
      headers: {'Accept-Encoding': 'identity', Connection: 'close'},
      progressInterval: PROGRESS_MS,
      begin(head) {
        if (!isSuccess(head)) {
          // The body of an error would be gathered in memory, however long it is.
          drop();
          resolve(head);
        } else if (!isDropped) {
          total = announcedBytes(head) ?? 0;
          onProgress?.(0, total);
        }
      },
      progress({bytesWritten}) {
        if (!isDropped) {
          onProgress?.(bytesWritten, total);
        }
      },
      // When iOS could resume a broken transfer, it says only this and never settles.
      resumable: () => reject(new Error('The connection was lost.')),
    });
    cancel = () => {
      drop();
      reject(new Cancelled());
    };
    signal?.addEventListener('abort', cancel);
    promise
      .then(
        head => {
          resolve(head);
          return isDropped ? discard(file) : undefined;
        },
        error => {
          reject(error);
          return discard(file);
        },
      )
      .catch(reportFailure('Removing a partial download'));
  }).finally(() => signal?.removeEventListener('abort', cancel));
}

let swept: Promise<void> | undefined;
let transfers = 0;

async function freshFile(): Promise<string> {
  // What is there at first was left by an app that was killed.
  await (swept ??= discard(INCOMING).catch(
    reportFailure('Removing a partial download'),
  ));
  await mkdir(INCOMING);
  return `${INCOMING}/${++transfers}`;
}

export const download: Disk['download'] = async (firstUrl, path, job) => {
  for (let url = firstUrl, redirects = 0; ; redirects++) {
    const file = await freshFile();
    const head = await transfer(url, file, job);
    // A device speaks plain HTTP, so its redirect is never followed.
    const next =
      isHttps(url) && redirects < MOST_REDIRECTS
        ? redirectOf(url, head.statusCode, header(head, 'location'))
        : null;
    if (next === null) {
      if (isSuccess(head)) {
        await takeIn(file, path);
      }
      return {status: head.statusCode, announcedBytes: announcedBytes(head)};
    }
    url = next;
  }
};
