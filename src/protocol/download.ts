import type {Disk} from 'platform/contracts';
import {fail, ok} from 'tools/result';
import type {JobOptions} from 'tools/steps';
import {SECOND} from 'tools/time';
import {withDeadline} from './deadline';
import type {Reply} from './failure';

/** A transfer that moves no byte for this long has failed. */
export const STALL_MS = 15 * SECOND;

/** A log may grow after it was listed, but not without end. */
const MAX_GROWTH_BYTES = 100_000_000;

export interface Download extends JobOptions {
  /** Where the bytes go. Give a temporary name, and move the file when whole. */
  path: string;
  listedBytes: number;
}

/** Downloads a whole file and gives its length. Any failure leaves no file. */
export async function downloadWhole(
  disk: Disk,
  url: () => Promise<string>,
  {path, listedBytes, signal, onProgress}: Download,
): Reply<number> {
  let received = 0;
  const result = await withDeadline<number>(
    STALL_MS,
    signal,
    async deadline => {
      if ((await disk.freeBytes()) < listedBytes) {
        return fail({reason: 'noSpace'});
      }
      const {status, announcedBytes} = await disk.download(await url(), path, {
        signal: deadline.signal,
        onProgress(done, total) {
          if (Math.max(done, total) > listedBytes + MAX_GROWTH_BYTES) {
            deadline.stop('tooLarge');
          } else if (done > received) {
            received = done;
            deadline.extend();
            onProgress?.(done, Math.max(done, total, listedBytes));
          }
        },
      });
      if (status !== 200) {
        return fail({reason: 'refused', status});
      }
      const size = await disk.size(path);
      return size === null || size < Math.max(listedBytes, announcedBytes ?? 0)
        ? fail({reason: 'cutOff'})
        : ok(size);
    },
  );
  if (result.ok) {
    return result;
  }
  await disk.remove(path);
  const {reason} = result.failure;
  return received > 0 && (reason === 'unreachable' || reason === 'timeout')
    ? fail({reason: 'cutOff'})
    : result;
}
