import {MINUTE} from 'tools/time';
import {readFile} from './browser/fileStore.web';
import type {Sharing} from './contracts';
import {disk} from './disk.web';

/** A new tab has the app's origin, so it shows only types that run no script there. */
const VIEWABLE = ['application/pdf', 'text/plain', 'application/json'];

async function urlOf(path: string, type: string): Promise<string> {
  const url = URL.createObjectURL(new Blob([await readFile(path)], {type}));
  setTimeout(() => URL.revokeObjectURL(url), 10 * MINUTE);
  return url;
}

export const sharing: Sharing = {
  async share(path, mimeType) {
    const link = document.createElement('a');
    link.href = await urlOf(path, mimeType);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    return true;
  },

  async view(path, mimeType) {
    const opened =
      VIEWABLE.includes(mimeType) && window.open(await urlOf(path, mimeType));
    if (!opened) {
      throw new Error('The browser did not open the file.');
    }
  },

  async pick(path) {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (file) {
      await disk.write(path, new Uint8Array(await file.arrayBuffer()));
    }
    return file?.name ?? null;
  },

  /** A browser has no "Open with". */
  onFileOpened: () => () => {},
};
