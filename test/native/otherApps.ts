/** The native sides of the share sheet, the file viewer and the document picker. */
import {fileCalls, storage} from './fileSystem';
import {emit, isAndroid, nativeError} from './system';

const defaults = () => ({
  /** What other apps were handed. */
  received: [] as {name: string; type?: string; text: string}[],
  dismissesSheet: false,
  hasViewer: true,
  /** The text of the file that the person picks, or null if they pick none. */
  picked: null as string | null,
});

export const otherApps = {
  ...defaults(),
  reset: () => {
    Object.assign(otherApps, defaults());
  },
};

const receive = (path: string, type?: string) =>
  otherApps.received.push({
    name: path.split('/').pop()!,
    type,
    text: storage.get(path).toString(),
  });

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async (url: string) => url.startsWith('data:'),
  async open({url, urls = [url], type}) {
    const path = decodeURIComponent(new URL(urls[0]).pathname);
    // Android's provider covers only the cache folder, and fails without a word.
    if (
      !otherApps.dismissesSheet &&
      (!isAndroid || path.startsWith('/caches'))
    ) {
      receive(path, type);
    }
    return {success: !otherApps.dismissesSheet, message: ''};
  },
};

export const RNFileViewer = {
  open(path: string, id: number) {
    // Android's MimeTypeMap finds no extension in a name with other characters.
    const isTyped = !isAndroid || /\/[\w.()%-]+\.pdf$/.test(path);
    if (otherApps.hasViewer) {
      receive(path, isTyped ? 'application/pdf' : undefined);
    }
    const error = otherApps.hasViewer ? undefined : 'No app for this type';
    emit('RNFileViewerDidOpen', {id, error});
  },
  addListener() {},
  removeListeners() {},
};

export const RNDocumentPicker = {
  async pick() {
    if (otherApps.picked === null) {
      throw nativeError('OPERATION_CANCELED');
    }
    return [
      {uri: 'content://picked/1', name: 'a.zip', type: 'application/zip'},
    ];
  },
  async keepLocalCopy({files: [{uri, fileName}]}) {
    const path = `/caches/a copy/${fileName}`;
    try {
      await fileCalls.mkdir('/caches/a copy');
      storage.put(path, Buffer.from(otherApps.picked!));
    } catch (error: any) {
      return [{status: 'error', sourceUri: uri, copyError: error.message}];
    }
    const localUri = `file://${encodeURI(path)}`;
    return [{status: 'success', sourceUri: uri, localUri}];
  },
};
