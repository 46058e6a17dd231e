import {expect, test} from '../rig';
import {look} from './look';
import {
  coldChainCard,
  fillCertificate,
  openColdChain,
  pickProfile,
  saveProfiles,
  shareReport,
  unfoldProfiles,
} from '../steps/coldChain';
import {addThroughDiscover, backToDevices, button} from '../steps/devices';
import {downloadFiles, openMyFile} from '../steps/files';

async function openFridge(page, site) {
  const fridge = await site.add({kind: 'fridge', excursion: true, logDays: 3});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  return fridge;
}

test('the cold chain screens hold', async ({page, site}) => {
  await openFridge(page, site);
  await coldChainCard(page).click();
  await look(page, 'profiles');
  await unfoldProfiles(page);
  await look(page, 'profile-list');
  await page.getByRole('radio', {name: 'Custom limits'}).click();
  await look(page, 'limits');
  await button(page, 'Use these limits').click();
  await saveProfiles(page);
  await openColdChain(page);
  await expect(button(page, 'Review alarm')).toBeVisible();
  await look(page, 'cold-chain');
  await button(page, 'Review alarm').click();
  await look(page, 'review');
  await button(page, 'Back').click();
  const day = page
    .getByRole('button', {name: /\d{4}, (No alarm|Alarm)$/})
    .last();
  await day.scrollIntoViewIfNeeded();
  await look(page, 'month');
  await day.click();
  await look(page, 'day');
  await button(page, 'Back').click();
  await button(page, 'Report').click();
  await shareReport(page);
  await look(page, 'report');
  await button(page, 'Back').click();
  await button(page, 'Daily check').click();
  await expect(button(page, 'Save check')).toBeEnabled();
  await look(page, 'check');
});

test('certificates and site reports hold', async ({page, site}) => {
  await openFridge(page, site);
  await pickProfile(page);
  await openColdChain(page);
  await fillCertificate(page, ['C-100', '2020-02-01', '2021-02-01'], 'Scan');
  await look(page, 'certificate');
  await button(page, 'Save').click();
  await expect(page.getByText('Certificate saved')).toBeVisible();
  await look(page, 'certificates');
  await backToDevices(page);
  await button(page, 'Reports and audit pack').click();
  await look(page, 'site-reports');
  await shareReport(page);
  await look(page, 'site-report');
});

test("a log's report holds", async ({page, site}) => {
  const [{name}] = (await openFridge(page, site)).files();
  await downloadFiles(page, name);
  await openMyFile(page, name);
  await button(page, 'Cold chain report').click();
  await expect(page.getByText('First reading')).toBeVisible();
  await look(page, 'log-summary');
  await button(page, 'Chart').click();
  await expect(page.getByRole('img', {name: /^Temperature/})).toBeVisible();
  await look(page, 'log-chart');
  await button(page, 'Back').click();
  await button(page, 'Cold chain report').click();
  await button(page, 'Choose a profile').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Save and share PDF')).toBeVisible();
  await look(page, 'log-report');
});
