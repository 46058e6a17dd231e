import {createHash} from 'node:crypto';
import fc from 'fast-check';
import {storage} from '../../test/native/fileSystem';
import {disk} from './disk';

const bytes = (text: string) => new Uint8Array(Buffer.from(text));
const text = async (path: string) =>
  Buffer.from(await disk.read(path)).toString();

beforeEach(storage.reset);

test('a big file crosses in small pieces and comes back whole', async () => {
  const big = Uint8Array.from({length: 1_000_003}, (_, i) => (i * 31) % 251);
  await disk.write('a/b/big.bin', big.subarray(0, 500_001));
  await disk.append('a/b/big.bin', big.subarray(500_001));
  const read = await disk.read('a/b/big.bin');
  expect(Buffer.compare(read, big)).toBe(0);
  expect(read.buffer.byteLength).toBe(big.length);
  expect(storage.longestCrossing).toBeLessThanOrEqual(64 * 1024);
  expect(await disk.sha256('a/b/big.bin')).toBe(
    createHash('sha256').update(big).digest('hex'),
  );
});

test('any range reads as a slice of the file', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uint8Array({maxLength: 12}),
      fc.nat(15),
      fc.option(fc.nat(15), {nil: undefined}),
      async (content, start, length) => {
        await disk.write('file', content);
        expect([...(await disk.read('file', start, length))]).toEqual([
          ...content.slice(start, start + (length ?? 99)),
        ]);
      },
    ),
    {seed: 1},
  ));

test('a missing file is an error only to read', async () => {
  await expect(disk.read('none')).rejects.toThrow();
  await expect(disk.remove('none')).resolves.toBeUndefined();
  expect(await disk.size('none')).toBeNull();
  expect(await disk.list('none')).toEqual([]);
});

test('a move makes the folder, and never replaces a file', async () => {
  await disk.write('one', bytes('1'));
  await disk.append('two', bytes('22'));
  await expect(disk.move('one', 'two')).rejects.toThrow('exists');
  await disk.move('one', 'Café/a+b&c#1%.csv');
  expect(await text('Café/a+b&c#1%.csv')).toBe('1');
  expect(await disk.list('')).toEqual([
    {name: 'two', isFolder: false, size: 2},
    {name: 'Café', isFolder: true, size: 0},
  ]);
  await disk.remove('Café');
  expect(storage.files()).toEqual(['/documents/Mondev/two']);
});

test('a full disk fails the write', async () => {
  storage.capacity = 3;
  expect(await disk.freeBytes()).toBe(3);
  await expect(disk.write('file', bytes('1234'))).rejects.toThrow('No space');
});

test.each(['../x', 'a/../../x', 'a\0b'])('refuses the path %j', async path => {
  await expect(disk.write(path, bytes('x'))).rejects.toThrow('not inside');
  await expect(disk.remove(path)).rejects.toThrow('not inside');
  await expect(disk.size(path)).rejects.toThrow('not inside');
});
