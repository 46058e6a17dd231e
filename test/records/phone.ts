/** The whole app, with every service, on storage that a test can copy and spoil. */
import {makeBackup} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {afterTest, startTestApp} from '../app';
import {createNodePlatform} from '../nodePlatform';
import {FRIDGE, TANK} from './site';

export function mockClock() {
  const now = jest.spyOn(Date, 'now');
  afterTest(() => now.mockRestore());
  return time => now.mockImplementation(() => time);
}

/** All that an app has stored, as plain data. */
export async function storageOf({platform: {disk, storage}}) {
  const files = {};
  for (const path of disk.paths()) {
    files[path] = Buffer.from(await disk.read(path));
  }
  return {rows: Object.fromEntries(storage.entries), files};
}

export async function startOn(site, {rows = {}, files = {}} = {}) {
  const platform = createNodePlatform(site);
  await platform.storage.write(rows);
  for (const [path, bytes] of Object.entries(files)) {
    await platform.disk.write(path, bytes);
  }
  const phone = await startTestApp({site, platform});
  await phone.app.services.monitors.idle();
  return phone;
}

export async function backUp({app, platform}) {
  const made = await makeBackup(app, [FRIDGE, TANK]);
  return platform.disk.read(made.value.path);
}

export async function restore({app, platform}, backup) {
  await platform.disk.write('picked', backup);
  return restoreBackup(app, 'picked');
}
