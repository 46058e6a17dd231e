import {removeDevice} from 'devices/saved';
import {clearAllFiles, pathOfAttachment} from 'files';
import {formatDateTime} from 'tools/format';
import {localZone} from 'tools/zone';
import {selectCertificates, selectCertificateStatus} from './certificates';
import {reportOn} from './testing/pdf';
import {DAY, SERIAL, startWatched, steady} from './testing/rig';

/** 2 and 3 March 2026. */
const start = () => startWatched(steady(0, 2 * DAY));

const kept = fridge =>
  selectCertificates(fridge.state(), SERIAL).map(({number, file}) => [
    number,
    file && fridge.platform.disk.text(pathOfAttachment(file)),
  ]);

test('reminders come 60 and 30 days ahead, and a renewal moves them', async () => {
  const fridge = await start();
  const planned = async () => {
    await fridge.pass(100);
    return [...fridge.platform.notifier.scheduled.values()]
      .filter(({id}) => id.startsWith('certificate/'))
      .map(({at, title}) => [formatDateTime(at, localZone()), title]);
  };
  await fridge.certify('C-1', '2025-06-30', '2026-06-30');
  expect(await planned()).toEqual([
    ['1 May 2026, 09:00', 'A certificate expires in 60 days'],
    ['31 May 2026, 09:00', 'A certificate expires in 30 days'],
  ]);
  await fridge.certify('C-2', '2026-03-01', '2027-03-01');
  expect((await planned()).map(([when]) => when)).toEqual([
    '31 Dec 2026, 09:00',
    '30 Jan 2027, 09:00',
  ]);
  removeDevice(fridge.app, SERIAL, {withRecords: false});
  await fridge.pass(3000);
  expect(await planned()).toEqual([]);
});

test('a report prints the one in force, or that it had expired, and its verdict stands', async () => {
  const fridge = await start();
  expect(await reportOn(fridge, 0, DAY)).toContain(
    'Certificate None on record',
  );
  await fridge.certify('C-1', '2025-02-20', '2026-02-20');
  const expired = await reportOn(fridge, 0, DAY);
  expect(expired).toMatch(/^Ward fridge No alarm .*certificate had expired/);
  expect(expired).toContain(
    'Expired: C-1 from Acme Lab was valid until 20 Feb',
  );
  expect(selectCertificateStatus(fridge.state(), SERIAL, Date.now())).toEqual({
    text: 'Certificate expired on 20 Feb 2026',
    tone: 'alarm',
  });
  await fridge.certify('C-2', '2026-02-21', '2027-02-21');
  const renewed = await reportOn(fridge, 0, DAY);
  expect(renewed).toContain(
    'Certificate C-2 from Acme Lab, dated 21 Feb 2026, valid until 21 Feb 2027',
  );
  expect(renewed).not.toMatch(/expired/i);
});

test("two phones' certificates merge with their files, and a withdrawn one stays out", async () => {
  const fridge = await start();
  await fridge.certify('C-1', '2025-02-20', '2026-02-20', 'first scan');
  await fridge.certify('Slip', '2024-01-01', '2030-01-01');
  const backup = await fridge.changePhone();
  await fridge.certify('C-2', '2026-02-21', '2027-02-21', 'second scan');
  await fridge.restore(backup);
  await fridge.certify('Slip', '2024-01-01', '2030-01-01', undefined, {
    withdrawn: 'Wrong unit',
  });
  await fridge.restore(backup);
  await fridge.finish(clearAllFiles(fridge.app));
  await fridge.reopen();
  expect(kept(fridge)).toEqual([
    ['C-2', 'second scan'],
    ['C-1', 'first scan'],
  ]);

  removeDevice(fridge.app, SERIAL, {withRecords: true});
  await fridge.pass(1000);
  expect(fridge.platform.disk.paths().join()).not.toContain('Attachments');
});
