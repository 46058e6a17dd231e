import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import axios, {type AxiosRequestConfig} from 'axios';
import {fail, ok} from 'tools/result';
import type {Result} from 'types';
import type {ZodType} from 'zod';
import type {Deadline} from './deadline';
import type {CallFailure} from './failure';

const MAX_REPLY_BYTES = 1_000_000;

const http = axios.create({
  // As text, React Native drops a whole packet for one byte that is not UTF-8,
  // such as in the name of a neighbour's network.
  responseType: 'arraybuffer',
  transformResponse: (bytes: ArrayBuffer) =>
    new TextDecoder().decode(new Uint8Array(bytes)),
  // React Native would open the system's cookie store.
  withCredentials: false,
  validateStatus: null,
  maxRedirects: 0,
  proxy: false,
  // A cached reply would make a dead device look online.
  headers: {'Cache-Control': 'no-cache, no-store'},
});

/** One request, whatever its status. It throws if the link fails, so it runs in `withDeadline`. */
export const send = (deadline: Deadline, request: AxiosRequestConfig) =>
  http.request<string>({
    ...request,
    signal: deadline.signal,
    onDownloadProgress({loaded, total}) {
      if (Math.max(loaded, total ?? 0) > MAX_REPLY_BYTES) {
        deadline.stop('tooLarge');
      }
    },
  });

export const isSuccess = (status: number) => status >= 200 && status < 300;

/** A JSON string, or outside one what C's printf writes for a failed sensor. */
const STRING_OR_NAN =
  /("[^"\\]*(?:\\.[^"\\]*)*"?)|[-+]?(?:nan|inf(?:inity)?)/gi;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(
      text.replace(STRING_OR_NAN, (_, quoted?: string) => quoted ?? 'null'),
    );
  } catch {
    return undefined;
  }
}

export function readJson<Value>(
  {status, data}: {status: number; data: string},
  schema: ZodType<Value>,
): Result<Value, CallFailure> {
  if (!isSuccess(status)) {
    return fail({reason: 'refused', status});
  }
  if (data.length > MAX_REPLY_BYTES) {
    return fail({reason: 'tooLarge'});
  }
  const parsed = schema.safeParse(parseJson(data));
  return parsed.success ? ok(parsed.data) : fail({reason: 'notProtocol'});
}
