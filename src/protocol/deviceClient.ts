import type {HttpRequest, Platform} from 'platform/contracts';
import {addressText, isLocalHost} from 'tools/address';
import {fail, ok} from 'tools/result';
import type {JobOptions} from 'tools/steps';
import {SECOND} from 'tools/time';
import type {Address, Unsubscribe} from 'types';
import type {ZodType} from 'zod';
import {withDeadline, type Deadline} from './deadline';
import {downloadWhole, type Download} from './download';
import type {Reply} from './failure';
import {isSuccess, MAX_LISTING_BYTES, readJson, send} from './http';
import {
  filesSchema,
  infoSchema,
  networksSchema,
  otaStatusSchema,
  statusSchema,
  type RemoteFile,
} from './replies';
import {createTurns, type CallOptions} from './turns';

const REPLY_MS = 3 * SECOND;
/** A radio scan, or listing a slow card. */
export const SLOW_REPLY_MS = 12 * SECOND;
/** Writing flash holds up both the upload and its reply. */
const FIRMWARE_STALL_MS = 30 * SECOND;

export type DeviceClient = ReturnType<typeof createDeviceClient>;

/** The device protocol. Calls never throw, and run one at a time for each address. */
export function createDeviceClient(
  {http, network, disk}: Pick<Platform, 'http' | 'network' | 'disk'>,
  lifetime?: AbortSignal,
) {
  const takeTurn = createTurns();
  const transferListeners = new Set<(address: Address) => void>();
  const moved = (address: Address) =>
    transferListeners.forEach(listener => listener(address));

  const inTurn = async <Value>(
    address: Address,
    options: CallOptions,
    call: (signal?: AbortSignal) => Reply<Value>,
  ): Reply<Value> => {
    if (lifetime?.aborted) {
      return fail({reason: 'cancelled'});
    }
    return isLocalHost(address.host)
      ? takeTurn(addressText(address), options, call)
      : fail({reason: 'notLocal'});
  };

  const urlOf = async (address: Address, path: string) =>
    `${await network.deviceOrigin(address)}/api/${path}`;

  const getter =
    <Value>(
      path: string,
      schema: ZodType<Value>,
      limitMs = REPLY_MS,
      maxBytes?: number,
    ) =>
    (address: Address, options: CallOptions & {limitMs?: number} = {}) =>
      inTurn(address, options, signal =>
        withDeadline(options.limitMs ?? limitMs, signal, async deadline =>
          readJson(
            await send(
              http,
              deadline,
              {url: await urlOf(address, path)},
              maxBytes,
            ),
            schema,
            maxBytes,
          ),
        ),
      );

  const post = (
    address: Address,
    path: string,
    options: CallOptions & {limitMs: number},
    request: (deadline: Deadline) => Omit<HttpRequest, 'url' | 'signal'>,
  ) =>
    inTurn(address, options, signal =>
      withDeadline<void>(options.limitMs, signal, async deadline => {
        const {status} = await send(http, deadline, {
          ...request(deadline),
          method: 'POST',
          url: await urlOf(address, path),
        });
        return isSuccess(status)
          ? ok(undefined)
          : fail({reason: 'refused', status});
      }),
    );

  const listFiles = getter(
    'files',
    filesSchema,
    SLOW_REPLY_MS,
    MAX_LISTING_BYTES,
  );

  return {
    info: getter('info', infoSchema),
    status: getter('status', statusSchema),
    networks: getter('wifi/scan', networksSchema, SLOW_REPLY_MS),
    async files(...asked: Parameters<typeof listFiles>): Reply<RemoteFile[]> {
      const reply = await listFiles(...asked);
      return !reply.ok && reply.failure.reason === 'tooLarge'
        ? fail({reason: 'tooManyFiles'})
        : reply;
    },
    otaStatus: getter('ota/status', otaStatusSchema),

    sendWifi: (
      address: Address,
      {ssid, password}: {ssid: string; password: string},
      options: CallOptions = {},
    ) =>
      post(address, 'wifi', {...options, limitMs: REPLY_MS}, () => ({
        data: {ssid, password},
      })),

    sendFirmware: (
      address: Address,
      {body, size, sha256}: {body: object; size: number; sha256: string},
      {signal, onProgress}: JobOptions = {},
    ) =>
      post(address, 'ota', {signal, limitMs: FIRMWARE_STALL_MS}, deadline => ({
        data: body,
        headers: {
          'Content-Type': 'application/octet-stream',
          'X-SHA256': sha256,
        },
        onUploadProgress({loaded}) {
          deadline.extend();
          moved(address);
          onProgress?.(loaded, size);
        },
      })),

    download: (
      address: Address,
      file: Pick<RemoteFile, 'name' | 'sizeBytes'>,
      options: CallOptions & Omit<Download, 'listedBytes'>,
    ) =>
      inTurn(address, options, signal =>
        downloadWhole(
          disk,
          () => urlOf(address, `files/${encodeURIComponent(file.name)}`),
          {
            path: options.path,
            listedBytes: file.sizeBytes,
            signal,
            onProgress(done, total) {
              moved(address);
              options.onProgress?.(done, total);
            },
          },
        ),
      ),

    /** Reports each sign of life from a download or upload. */
    onTransfer(listener: (address: Address) => void): Unsubscribe {
      transferListeners.add(listener);
      return () => transferListeners.delete(listener);
    },
  };
}
