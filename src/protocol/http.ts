import type {Http, HttpRequest} from 'platform/contracts';
import {fail, ok} from 'tools/result';
import type {Result} from 'types';
import type {ZodType} from 'zod';
import type {Deadline} from './deadline';
import type {CallFailure} from './failure';

const MAX_REPLY_BYTES = 1_000_000;
/** Room for about 20,000 files. */
export const MAX_LISTING_BYTES = 2_000_000;

/** One request, whatever its status. It throws if the link fails, so it runs in `withDeadline`. */
export const send = (
  http: Http,
  deadline: Deadline,
  request: Omit<HttpRequest, 'signal'>,
  maxBytes = MAX_REPLY_BYTES,
) =>
  http.request({
    ...request,
    signal: deadline.signal,
    onDownloadProgress({loaded, total}) {
      if (Math.max(loaded, total ?? 0) > maxBytes) {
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
      /nan|inf/i.test(text)
        ? text.replace(STRING_OR_NAN, (_, quoted?: string) => quoted ?? 'null')
        : text,
    );
  } catch {
    return undefined;
  }
}

export function readJson<Value>(
  {status, data}: {status: number; data: string},
  schema: ZodType<Value>,
  maxBytes = MAX_REPLY_BYTES,
): Result<Value, CallFailure> {
  if (!isSuccess(status)) {
    return fail({reason: 'refused', status});
  }
  if (data.length > maxBytes) {
    return fail({reason: 'tooLarge'});
  }
  const parsed = schema.safeParse(parseJson(data));
  return parsed.success ? ok(parsed.data) : fail({reason: 'notProtocol'});
}
