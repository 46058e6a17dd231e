import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  readdir,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {Linking, Platform} from 'react-native';
import FileViewer from 'react-native-file-viewer';
import Share from 'react-native-share';
import {HOUR} from 'tools/time';
import {discard, locate, makeRoomFor, takeIn} from './appFolder';
import type {IncomingFile, Sharing} from './contracts';

/** Android's share sheet can read only the cache folder, so other apps get a copy there. */
const OUTGOING = `${CachesDirectoryPath}/Outgoing`;
/** The other app may read its copy some time after the sheet has closed. */
const KEEP_COPIES_MS = HOUR;

const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

let copies = 0;

async function copyOut(path: string, name: string): Promise<string> {
  const now = Date.now();
  const folder = `${OUTGOING}/${now}-${++copies}`;
  await mkdir(folder);
  for (const earlier of await readdir(OUTGOING)) {
    if (Math.abs(now - parseInt(earlier, 10)) > KEEP_COPIES_MS) {
      await discard(`${OUTGOING}/${earlier}`);
    }
  }
  await copyFile(locate(path), `${folder}/${name}`);
  return `${folder}/${name}`;
}

const pathOfUrl = (url: string) =>
  decodeURIComponent(url.replace(/^file:\/*/, '/'));

/** Android lends a file, and `MainActivity` puts its name after a `#`. */
const lentFile =
  (url: string): IncomingFile =>
  async path => {
    const [uri, name = nameOf(uri)] = url.split('#');
    await copyFile(uri, await makeRoomFor(path));
    return decodeURIComponent(name);
  };

/** iOS leaves a copy in the app's inbox. React Native names the first again when the screens are made anew. */
const inboxFile =
  (url: string): IncomingFile =>
  async path => {
    const file = pathOfUrl(url);
    if (!(await exists(file))) {
      return null;
    }
    await takeIn(file, path);
    return nameOf(file);
  };

/** On Android a `file:` URL could name one of the app's own files, so it is not taken. */
const OPENED =
  Platform.OS === 'android'
    ? {scheme: 'content:', fileAt: lentFile}
    : {scheme: 'file:', fileAt: inboxFile};

export const sharing: Sharing = {
  async share(path, mimeType) {
    const copy = await copyOut(path, nameOf(path));
    const {success} = await Share.open({
      url: `file://${copy.split('/').map(encodeURIComponent).join('/')}`,
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },

  async view(path) {
    const name = nameOf(path);
    // Android finds a file's type only in a name of plain letters, digits and dots.
    const file =
      Platform.OS === 'android'
        ? await copyOut(path, name.replace(/[^\w.()-]/g, '_'))
        : locate(path);
    await FileViewer.open(file, {displayName: name});
  },

  async pick(path) {
    let uri: string;
    let name: string | null;
    try {
      [{uri, name}] = await pick();
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: 'picked'}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(copy.copyError);
    }
    await takeIn(pathOfUrl(copy.localUri), path);
    return name ?? '';
  },

  onFileOpened(listener) {
    const hear = (url?: string | null) =>
      url?.startsWith(OPENED.scheme) && listener(OPENED.fileAt(url));
    // A failure is told as that of a file which cannot be copied.
    Linking.getInitialURL().then(hear, error =>
      listener(() => Promise.reject(error)),
    );
    const subscription = Linking.addEventListener('url', ({url}) => hear(url));
    return () => subscription.remove();
  },
};
