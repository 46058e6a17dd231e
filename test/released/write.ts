/**
 * Writes a release's store and backup: `npx tsx test/released/write.ts test/released/format-N`.
 * Later releases must open those files as they are, so never write them again.
 */
import {makeBackup} from 'backup/makeBackup';
import {saveCertificate, selectCertificates} from 'coldChain/certificates';
import {keepAttachment} from 'files/attachments';
import {settingsChanged} from 'storage/preferences';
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

  const scan = Buffer.from('A scan of the certificate');
  await disk.write('scan', scan);
  const file = {name: 'C-1.txt', sha256: await disk.sha256('scan')};
  await keepAttachment(app, file, 'scan');
  const [certificate] = selectCertificates(app.getState(), FRIDGE);
  await saveCertificate(app, FRIDGE, {...certificate, file});
  const units = {temperatureUnit: '°F', volumeUnit: 'US gal'};
  app.dispatch(settingsChanged(app.getState(), units));
  await app.services.storage.save();

  save(
    'keyValues.json',
    `${JSON.stringify(Object.fromEntries(storage.entries), null, 2)}\n`,
  );
  for (const path of disk.paths()) {
    save(`disk/${path}`, await disk.read(path));
  }
  const backup = await makeBackup(app, [FRIDGE, TANK], {
    myFiles: Object.values(app.getState().files),
  });
  save('backup.mondev', await disk.read(backup.value.path));
  stop();
  await site.close();
}

void writeInto(process.argv[2]);
