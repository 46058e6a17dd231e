import {screen} from '@testing-library/react-native';
import {setProfile} from 'coldChain/actions';
import {removeDevice} from 'devices';
import {DAY, SERIAL, startWatched, steady} from 'coldChain/testing/rig';
import {press, showApp, wait} from 'coldChain/testing/screens';

// Jest has no dynamic import, and cannot read jspdf's ES build.
jest.mock('jspdf', () => require('jspdf/dist/jspdf.node.min.js'));

test('a full disk is said and nothing is shared, and a report that is made is followed by the offer of a backup', async () => {
  const fridge = await startWatched(steady(0, 100));
  const {disk, sharing} = fridge.platform;
  await showApp(fridge);
  await press('Reports and audit pack');
  expect(screen.getByRole('radio', {name: /^This month/})).toBeChecked();
  disk.capacity = disk.usedBytes() + 10_000;
  await press('Save and share PDF');
  await wait(3000);
  expect(
    screen.getByText(/^Not enough storage. No file was kept/),
  ).toBeTruthy();
  expect(screen.queryByRole('button', {name: /^Back up/})).toBeNull();
  expect(sharing.shared).toEqual([]);

  disk.capacity = Infinity;
  await press('Retry');
  await wait(3000);
  expect(sharing.shared).toMatchObject([
    {path: 'Files/Mondev/Mondev report 2026-03.pdf'},
  ]);
  expect(screen.getByRole('button', {name: /^Back up/})).toBeTruthy();
});

test.each([
  [
    'marked as not in use',
    fridge => setProfile(fridge.app, SERIAL, fridge.probeOf().key, null),
  ],
  ['removed', fridge => removeDevice(fridge.app, SERIAL, {withRecords: false})],
])(
  'the audit pack can be made months after the last unit was %s',
  async (_, retire) => {
    const fridge = await startWatched(steady(0, 100));
    retire(fridge);
    await fridge.restart(100 * DAY * 60_000);
    await showApp(fridge);
    await press('Reports and audit pack');
    await press(/^12 months/, 'radio');
    await press('Share audit pack');
    await wait(10_000);
    expect(screen.getByText('In the audit pack')).toBeTruthy();
  },
);
