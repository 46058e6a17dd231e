import {Linking, Platform} from 'react-native';
import {HOUR} from 'tools/time';
import {storage} from '../../test/native/fileSystem';
import {otherApps} from '../../test/native/otherApps';
import {disk} from './disk';
import {sharing} from './sharing';

const NAME = 'a+b&c#1%? é (2).pdf';
const PATH = `Fridge #1/${NAME}`;

jest.useFakeTimers();
beforeEach(() => {
  storage.reset();
  otherApps.reset();
  return disk.write(PATH, new Uint8Array(Buffer.from('report')));
});

test('shares a file under its own name', async () => {
  expect(await sharing.share(PATH, 'application/pdf')).toBe(true);
  expect(otherApps.received).toEqual([
    {name: NAME, type: 'application/pdf', text: 'report'},
  ]);
});

test('a dismissed sheet is no error, and a missing file is one', async () => {
  otherApps.dismissesSheet = true;
  await expect(sharing.share(PATH, 'text/csv')).resolves.toBe(false);
  await expect(sharing.share('none.csv', 'text/csv')).rejects.toThrow();
});

test('copies stay for the other app, and go after an hour', async () => {
  await sharing.share(PATH, 'application/pdf');
  await sharing.share(PATH, 'application/pdf');
  expect(storage.files('/caches')).toHaveLength(2);
  jest.advanceTimersByTime(HOUR + 1);
  await sharing.share(PATH, 'application/pdf');
  expect(storage.files('/caches')).toHaveLength(1);
});

test('the viewer knows the type whatever the name, and its absence rejects', async () => {
  await sharing.view(PATH, 'application/pdf');
  expect(otherApps.received).toMatchObject([
    {type: 'application/pdf', text: 'report'},
  ]);
  otherApps.hasViewer = false;
  await expect(sharing.view(PATH, 'application/pdf')).rejects.toThrow('No app');
});

test('a picked file replaces the last one and leaves no copy', async () => {
  expect(await sharing.pick('in/backup')).toBeNull();
  for (const picked of ['first', 'second']) {
    otherApps.picked = picked;
    expect(await sharing.pick('in/backup')).toBe('a.zip');
  }
  expect(Buffer.from(await disk.read('in/backup')).toString()).toBe('second');
  expect(storage.files('/caches')).toEqual([]);
});

test('a picked file that cannot be copied rejects', async () => {
  otherApps.picked = 'too big';
  storage.capacity = 8;
  await expect(sharing.pick('in/backup')).rejects.toThrow('No space');
});

describe('Open with', () => {
  const isAndroid = Platform.OS === 'android';

  /** The URL that the system, and on Android `MainActivity`, makes of a file. */
  async function sent(name, text) {
    const folder = isAndroid ? 'content://mail/7' : '/documents/Inbox';
    storage.entries.set(folder, storage.entries.get('/caches'));
    storage.put(`${folder}/${isAndroid ? 'a%2Fb' : name}`, Buffer.from(text));
    return isAndroid
      ? `${folder}/a%2Fb#${encodeURIComponent(name)}`
      : `file://${folder}/${encodeURIComponent(name)}`;
  }
  async function listen(initialUrl) {
    const heard = [];
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(initialUrl);
    sharing.onFileOpened(file => heard.push(file));
    await Promise.resolve();
    const [, tell] = jest.mocked(Linking.addEventListener).mock.lastCall;
    return {heard, tell};
  }
  const textAt = async path => Buffer.from(await disk.read(path)).toString();

  test('the file that opened the app and a later one arrive under their names', async () => {
    const {heard, tell} = await listen(await sent(NAME, 'first'));
    expect(await heard[0]('in/1')).toBe(NAME);
    tell({url: await sent('trip.csv', 'second')});
    expect(await heard[1]('in/2')).toBe('trip.csv');
    expect([await textAt('in/1'), await textAt('in/2')]).toEqual([
      'first',
      'second',
    ]);
    expect(storage.files('/documents/Inbox')).toEqual([]);
  });

  // React Native keeps its launch options, and iOS can make the screens anew in one process.
  (isAndroid ? test.skip : test)(
    'the file that opened the app is not taken twice',
    async () => {
      const url = await sent(NAME, 'first');
      expect(await (await listen(url)).heard[0]('in/1')).toBe(NAME);
      expect(await (await listen(url)).heard[0]('in/2')).toBeNull();
    },
  );

  test('no other kind of URL is taken', async () => {
    const {heard, tell} = await listen(null);
    tell({url: 'https://example.com/log.csv'});
    tell({url: isAndroid ? 'file:///documents/Mondev/a' : 'content://a/b'});
    expect(heard).toEqual([]);
  });
});
