import {expect, test} from '../rig';
import {pickProfile} from '../steps/coldChain';
import {
  addAllThroughDiscover,
  backToDevices,
  button,
  openDetail,
} from '../steps/devices';
import {chooseSource} from '../steps/sites';
import {look} from './look';

test('the screens for several devices hold', async ({page, site}) => {
  const row = (name: RegExp) => page.getByRole('button', {name});
  for (const name of ['Fridge 1', 'Fridge 2']) {
    await site.add({kind: 'fridge', name, logDays: 1});
  }
  await page.goto('/');
  await addAllThroughDiscover(page, 2);
  await openDetail(page, {name: 'Fridge 1'});
  await pickProfile(page);
  await look(page, 'detail-cold');
  await row(/^Replace logger/).click();
  await look(page, 'replace');
  await backToDevices(page);

  await row(/^Today's check/).click();
  await expect(button(page, 'Sign all')).toBeEnabled();
  await look(page, 'today');
  await backToDevices(page);
  await row(/^Alerts only while/).click();
  await look(page, 'keep-watch');
  await button(page, 'Open watch screen').click();
  await look(page, 'watch');
  await backToDevices(page);

  await button(page, 'Select devices').click();
  await button(page, 'Select all').click();
  await look(page, 'selection', () =>
    expect(page.getByText('2 selected')).toBeVisible(),
  );
  await chooseSource(page, 'Fridge 1');
  await look(page, 'apply');
  await button(page, 'Back').click();
  await button(page, 'Export').click();
  await expect(page.getByText('2 of 2 done')).toBeVisible();
  await look(page, 'batch');
  await button(page, 'Done').click();
  await button(page, 'End the selection').click();

  await page.getByRole('tab', {name: 'Settings'}).click();
  await row(/^Site details/).click();
  await look(page, 'site');
  await button(page, 'Back').click();
  await row(/^Help/).click();
  await look(page, 'help');
  await row(/^App log/).click();
  await look(page, 'app-log');
});
