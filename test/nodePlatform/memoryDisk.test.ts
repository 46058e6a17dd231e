import {createMemoryDisk} from '.';
import {startSite} from '../../standin';

const bytes = (text: string) => Buffer.from(text);

test('a move never overwrites, and takes a folder whole', async () => {
  const disk = createMemoryDisk();
  await disk.write('a/one', bytes('1'));
  await disk.write('a/two', bytes('2'));
  await expect(disk.move('a/one', 'a/two')).rejects.toThrow('EEXIST');
  await disk.move('a', 'b/c');
  expect(disk.paths()).toEqual(['b/c/one', 'b/c/two']);
  expect(await disk.list('b')).toEqual([{name: 'c', isFolder: true, size: 0}]);
  await expect(disk.write('b/../x', bytes(''))).rejects.toThrow('EINVAL');
});

test('a full disk keeps what fitted, and works again after a removal', async () => {
  const disk = createMemoryDisk({capacity: 4});
  await expect(disk.write('a', bytes('123456'))).rejects.toThrow('ENOSPC');
  expect(disk.text('a')).toBe('1234');
  await disk.remove('a');
  expect(await disk.freeBytes()).toBe(4);
});

test('death leaves the partial write, and fails every call until revived', async () => {
  const disk = createMemoryDisk();
  disk.dieAfter({bytes: 5});
  await disk.write('a', bytes('123'));
  await expect(disk.append('a', bytes('456'))).rejects.toThrow('killed');
  await expect(disk.remove('a')).rejects.toThrow('killed');
  disk.revive();
  disk.dieAfter({calls: 1});
  await disk.move('a', 'b');
  await expect(disk.remove('b')).rejects.toThrow('killed');
  expect(disk.text('b')).toBe('12345');
});

test('a download that is cut off resolves short, and a stalled one can be cancelled', async () => {
  const site = await startSite();
  const device = await site.add({kind: 'tank'});
  const url = `${device.origin}/api/files/log.csv`;
  const disk = createMemoryDisk();
  device.setFiles({'log.csv': '0123456789'});
  try {
    for (const [download, announcedBytes] of [
      ['cutOff', 10],
      ['cutOffUnannounced', null],
    ] as const) {
      device.set({download});
      expect(await disk.download(url, 'part', {})).toEqual({
        status: 200,
        announcedBytes,
      });
      expect(disk.text('part')).toBe('0123');
    }
    device.set({download: 'stalls'});
    const stop = new AbortController();
    await expect(
      disk.download(url, 'part', {
        signal: stop.signal,
        onProgress: () => stop.abort(),
      }),
    ).rejects.toMatchObject({name: 'Cancelled'});
  } finally {
    await site.close();
  }
});
