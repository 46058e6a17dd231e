/** The file library's downloads, with our patch. A test plays the server. */
import {storage} from './fileSystem';
import {isAndroid, nativeError} from './system';

const listeners = {Begin: new Set(), Progress: new Set(), Resumable: new Set()};
const on = (set: Set<unknown>) => listener => {
  set.add(listener);
  return {remove: () => set.delete(listener)};
};

function startTransfer(options, resolve, reject) {
  const {jobId, toFile, fromUrl, headers: requestHeaders, cacheable} = options;
  const tell = (name: string, event = {}) =>
    options[`has${name}Callback`] &&
    listeners[name].forEach(listener => listener({jobId, ...event}));
  let head = {statusCode: 0, headers: {}, contentLength: -1};
  let body = Buffer.alloc(0);
  let hasBegun = false;
  let isOver = false;
  const isSuccess = () => head.statusCode >= 200 && head.statusCode < 300;
  const begin = () => {
    hasBegun = true;
    tell('Begin', head);
  };
  const breakOff = (message: string) => {
    isOver = true;
    // iOS has resume data once some bytes came from a server that names a version.
    if (!isAndroid && body.length > 0 && 'ETag' in head.headers) {
      tell('Resumable');
    } else {
      reject(nativeError('RNFS', message));
    }
  };

  const transfer = {
    jobId,
    url: fromUrl,
    requestHeaders,
    cacheable,
    isStopped: false,
    /** Android only notes a stop, and sees it after its next read. */
    stop() {
      transfer.isStopped = true;
      if (!isAndroid && !isOver) {
        breakOff('Download has been aborted');
      }
    },
    answer(statusCode: number, headers: Record<string, string> = {}) {
      const contentLength = Number(headers['Content-Length'] ?? -1);
      head = {statusCode, headers, contentLength};
      if (isAndroid) {
        begin();
        if (isSuccess()) {
          storage.put(toFile, body);
        }
      }
      return transfer;
    },
    send(text: string) {
      if (isAndroid && transfer.isStopped && isSuccess()) {
        breakOff('Download has been aborted');
      }
      if (!isOver) {
        body = Buffer.concat([body, Buffer.from(text)]);
        if (isAndroid && isSuccess()) {
          storage.put(toFile, body);
        }
        // On iOS the first piece of a body is reported only as the beginning.
        if (!hasBegun) {
          begin();
        } else if (isSuccess()) {
          tell('Progress', {...head, bytesWritten: body.length});
        }
      }
      return transfer;
    },
    /** The server closes the connection. Nothing compares the length. */
    end() {
      if (isOver) {
        return;
      }
      isOver = true;
      if (isAndroid && !isSuccess() && head.statusCode < 400) {
        return reject(nativeError('RNFS', 'Stream closed'));
      }
      if (!isAndroid && isSuccess()) {
        storage.put(toFile, body);
      }
      const {statusCode, headers} = head;
      resolve({jobId, statusCode, headers, bytesWritten: body.length});
    },
    drop: () => breakOff('The network connection was lost.'),
  };
  return transfer;
}

type Transfer = ReturnType<typeof startTransfer>;
const all: Transfer[] = [];
const unseen: Transfer[] = [];
let wake = () => {};

/** The next request that the app makes. */
export async function nextTransfer(): Promise<Transfer> {
  while (unseen.length === 0) {
    await new Promise<void>(resolve => (wake = resolve));
  }
  return unseen.shift()!;
}

export const downloadCalls = {
  onDownloadBegin: on(listeners.Begin),
  onDownloadProgress: on(listeners.Progress),
  onDownloadResumable: on(listeners.Resumable),
  downloadFile: options =>
    new Promise((resolve, reject) => {
      const transfer = startTransfer(options, resolve, reject);
      all.push(transfer);
      unseen.push(transfer);
      wake();
    }),
  stopDownload: jobId => all.find(one => one.jobId === jobId)?.stop(),
};
