/**
 * Wrote format-1/ for release 1.0.0: `npx tsx test/released/writeFormat1.ts FOLDER`.
 * Later releases must open those files as they are, so never write them again.
 */
import {makeBackup} from 'backup/makeBackup';
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {startApp} from 'app/startApp';
import {startSite} from '../../standin';
import {createNodePlatform} from '../nodePlatform';
import {FRIDGE, makeRecords, TANK} from '../records/site';

async function writeInto(folder) {
  const save = (path, content) => {
    mkdirSync(dirname(join(folder, path)), {recursive: true});
    writeFileSync(join(folder, path), content, {flag: 'wx'});
  };
  const site = await startSite();
  const platform = createNodePlatform(site);
  const {disk, storage} = platform;
  const {app, stop} = await startApp(platform);
  await makeRecords(app, time => (Date.now = () => time));

  save(
    'keyValues.json',
    `${JSON.stringify(Object.fromEntries(storage.entries), null, 2)}\n`,
  );
  for (const path of disk.paths()) {
    save(`disk/${path}`, await disk.read(path));
  }
  const backup = await makeBackup(app, [FRIDGE, TANK]);
  save('backup.mondev', await disk.read(backup.value.path));
  stop();
  await site.close();
}

void writeInto(process.argv[2]);
