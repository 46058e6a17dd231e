import {expect, expectAccessible, takeShots, test} from './rig';
import {
  coldChainCard,
  doDailyCheck,
  openColdChain,
  pickProfile,
  reviewAlarm,
  saveProfiles,
  shareReport,
  textOf,
  unfoldProfiles,
} from './steps/coldChain';
import {
  addThroughDiscover,
  backToDevices,
  button,
  deviceRow,
  openDetail,
} from './steps/devices';

const NAME = 'Ψυγείο Łódź Холод';
const NOTE = 'Power cut. Stock set aside, maker called.';

/** The excursion as plain arithmetic on the stand-in's own files finds it. */
async function truthOf({address: {host, port}}) {
  const base = `http://${host}:${port}/api/files`;
  const listed: any = await (await fetch(base)).json();
  const logs: string[] = [];
  for (const {name} of listed) {
    logs.push(await (await fetch(`${base}/${name}`)).text());
  }
  const warm = logs
    .flatMap(log => log.trim().split('\n').slice(1))
    .map(row => Number(row.split(',')[1]))
    .filter(celsius => celsius > 8);
  const minutes = warm.length * 5;
  return {
    peak: `${Math.max(...warm).toFixed(1)} °C`,
    time: `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`,
  };
}

test('an overnight excursion becomes a reviewed alarm and a report', async ({
  page,
  site,
}) => {
  const fridge = await site.add({
    kind: 'fridge',
    name: NAME,
    excursion: true,
    logDays: 10,
  });
  const {peak, time} = await truthOf(fridge);
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await pickProfile(page);
  await expect(coldChainCard(page)).toContainText('1 alarm not reviewed');

  await page.reload();
  await expect(deviceRow(page, NAME)).toContainText('1 alarm not reviewed');
  await openDetail(page, fridge);
  await openColdChain(page);
  await page.getByRole('radio', {name: '7 days'}).click();
  await expect(
    page.getByText(`Above 8 °C for ${time}`, {exact: true}),
  ).toBeVisible();
  await expectAccessible(page);
  await takeShots(page, 'cold-chain');

  await button(page, 'Report').click();
  await page.getByRole('radio', {name: 'Last 7 days'}).click();
  expect(textOf(await shareReport(page))).toContain('Alarm, not reviewed');
  await expectAccessible(page);
  await button(page, 'Back').click();

  await reviewAlarm(page, NOTE, 'ÅB');
  await doDailyCheck(page);
  await button(page, 'Report').click();
  await page.getByRole('radio', {name: 'Last 7 days'}).click();
  const text = textOf(await shareReport(page));
  const [firstPage] = text.split('\f');
  expect(firstPage).toContain(NAME);
  expect(firstPage).toContain(fridge.serial);
  expect(firstPage).toMatch(/^ ?Alarm\b/m);
  expect(firstPage).toContain(`${time} outside the range`);
  expect(firstPage).toContain(`°C ${peak} ${time}`);
  expect(firstPage).toContain('100%');
  expect(text).toContain(`Above 8 °C ${time} ${peak} Alarm`);
  expect(text).toMatch(new RegExp(`ÅB, .*: ${NOTE}`));
  expect(text).toMatch(/\d\d:\d\d ÅB( \d+\.\d °C){3}/);
  expect(text).toMatch(/SHA-256 [\da-f]{64}/);
  expect(text).not.toMatch(/not reviewed|log not read first/i);
  expect(text.match(/\d{4} No alarm/g).length).toBeGreaterThanOrEqual(5);

  await backToDevices(page);
  await expect(deviceRow(page, NAME)).toContainText('No alarm');
  await page.getByRole('tab', {name: 'My Files'}).click();
  await expect(page.getByText(/ report .*\.pdf$/)).toHaveCount(2);
});

test('the forms can be used by everyone', async ({page, site}) => {
  const fridge = await site.add({kind: 'fridge', excursion: true, logDays: 3});
  await page.setViewportSize({width: 360, height: 640});
  await page.goto('/');
  await addThroughDiscover(page, fridge);
  await coldChainCard(page).click();
  await expectAccessible(page);
  await unfoldProfiles(page);
  await page.getByRole('radio', {name: 'Custom limits'}).click();
  await page.getByLabel('Only after').last().fill('30');
  await expectAccessible(page);
  await button(page, 'Use these limits').click();
  await saveProfiles(page);
  await openColdChain(page);
  await button(page, 'Review alarm').click();
  await expect(
    page.getByText('Above 8 °C for 30 min at a stretch').last(),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Daily check').click();
  await expect(button(page, 'Save check')).toBeEnabled();
  await expectAccessible(page);
});
