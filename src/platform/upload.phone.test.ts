import {Platform} from 'react-native';
import {storage} from '../../test/native/fileSystem';
import {platform} from '.';
import {locate} from './appFolder';

/** As React Native's: it holds an id, not bytes, and has no tag by which axios could know it. */
class NativeBlob {
  size = 1000;
}

/** Counts as Android's `ProgressRequestBody` does: each byte twice. */
class FakeRequest {
  static sent;
  upload = {addEventListener: (name, call) => (this.upload[name] = call)};
  onloadend = null;
  open() {}
  setRequestHeader() {}
  getAllResponseHeaders = () => '';
  send(body) {
    FakeRequest.sent = body;
    const loaded = 750 * (Platform.OS === 'android' ? 2 : 1);
    this.upload.progress({lengthComputable: true, loaded, total: 1000});
    Object.assign(this, {status: 202, response: new ArrayBuffer(0)});
    this.onloadend();
  }
}

jest.mock('axios', () => {
  global.XMLHttpRequest = function () {
    return new global.FakeRequest();
  };
  return jest.requireActual('axios');
});

test('a file is sent without its bytes entering JavaScript, and its progress is true', async () => {
  global.FakeRequest = FakeRequest;
  await platform.disk.write('image', new Uint8Array(1000));
  storage.longestCrossing = 0;
  const blob = new NativeBlob();
  const fetch = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue({blob: async () => blob});
  const onUploadProgress = jest.fn();

  await platform.http.request({
    url: 'http://127.0.0.1:1/api/ota',
    method: 'POST',
    headers: {'Content-Type': 'application/octet-stream'},
    data: await platform.disk.asRequestBody('image'),
    signal: new AbortController().signal,
    onUploadProgress,
  });
  expect(fetch.mock.calls).toEqual([[`file://${locate('image')}`]]);
  expect(FakeRequest.sent).toBe(blob);
  expect(storage.longestCrossing).toBe(0);
  expect(onUploadProgress.mock.calls).toEqual([[{loaded: 750}]]);
});
