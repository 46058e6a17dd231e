import {screen} from '@testing-library/react-native';
import {pick} from '../../test/screens';
import {selectCertificates} from './certificates';
import {SERIAL, startWatched, steady} from './testing/rig';
import {open, press, showApp, type} from './testing/screens';

test('a certificate is refused until it makes sense, then opened, corrected and withdrawn', async () => {
  const fridge = await startWatched(steady(0, 100));
  const {sharing} = fridge.platform;
  const saved = () => selectCertificates(fridge.state(), SERIAL);
  await showApp(fridge);
  await open('Certificates', {serial: SERIAL});
  await press('Add a certificate');
  await type('Laboratory', 'Nordlab');
  await pick('Date of calibration', '2026-06-01');
  await press('Save');
  for (const message of [
    /^Enter the number/,
    /not come yet/,
    /^Choose a date/,
  ]) {
    expect(screen.getByText(message)).toBeTruthy();
  }
  await type('Certificate number', 'C-1');
  await pick('Date of calibration', '2025-04-01');
  await pick('Valid until', '2025-04-01');
  await press('Save');
  expect(screen.getByText(/^It must be after/)).toBeTruthy();
  sharing.toPick = Buffer.alloc(0);
  await press(/^Attach the file/);
  expect(screen.getByText(/^That file is empty/)).toBeTruthy();
  expect(saved()).toEqual([]);

  await pick('Valid until', '2026-04-01');
  Object.assign(sharing, {toPick: Buffer.from('scan'), nameToPick: '../a.pdf'});
  await press(/^Attach the file/);
  await press('Save');
  expect(screen.getByText(/^Certificate expires in 3[01] days/)).toBeTruthy();

  await press(/^C-1/);
  await press('a.pdf');
  expect(Buffer.from(sharing.viewed[0].bytes).toString()).toBe('scan');
  await type('Certificate number', 'C-7');
  await press('Save');
  expect(saved()).toMatchObject([
    {number: 'C-7', initials: 'AB', file: {name: 'a.pdf'}},
  ]);

  await press(/^C-7/);
  await press('Withdraw this certificate');
  await type('Reason', 'Wrong unit');
  await press('Withdraw certificate');
  expect(screen.getByText('Withdrawn by AB: Wrong unit')).toBeTruthy();
  expect(saved()).toEqual([]);
});
