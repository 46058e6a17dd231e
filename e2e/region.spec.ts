import {execFileSync} from 'node:child_process';
import {copyFileSync} from 'node:fs';
import {expect, expectAccessible, takeShots, test} from './rig';
import {
  openColdChain,
  pickProfile,
  reviewAlarm,
  shareReport,
  textOf,
} from './steps/coldChain';
import {addThroughDiscover, button} from './steps/devices';
import {setUpDevice} from './steps/setup';
import {describeStandInTank, tankPicture} from './steps/tanks';

const DAY_FIRST = /\d+ [A-Z][a-z]{2} \d{4}, \d\d:\d\d(?! [AP]M)/;
const METRIC_TANK = {diameter: '160', height: '200', holds: '4,021 L'};

const HABITS = {
  'en-US': {
    reading: /\d\d\.\d °F/,
    limit: '46.5',
    shownLimit: '46.5 °F',
    range: '46 °F',
    when: /[A-Z][a-z]{2} \d+, \d{4}, \d+:\d\d [AP]M/,
    evening: '10:30 PM',
    foreign: /°C|\d (L|cm)\b|\d\d:\d\d(?!\d| [AP]M)/,
    week: 'SMTWTFS',
    paper: 'letter',
    tank: {diameter: `5'3"`, height: `6'6.5"`, holds: '1,059 US gal'},
  },
  'en-GB': {
    reading: /\d\.\d °C/,
    limit: '7.5',
    shownLimit: '7.5 °C',
    range: '8 °C',
    when: DAY_FIRST,
    evening: '22:30',
    foreign: /°F|\d US gal|\d [AP]M/,
    week: 'MTWTFSS',
    paper: 'A4',
    tank: METRIC_TANK,
  },
  'de-DE': {
    reading: /\d,\d °C/,
    limit: '7,5',
    shownLimit: '7,5 °C',
    range: '8 °C',
    when: DAY_FIRST,
    evening: '22:30',
    foreign: /°F|\d [AP]M|\d\.\d\d? ?(°C|L\b|cm|%)/,
    week: 'MTWTFSS',
    paper: 'A4',
    tank: {diameter: '160,5', height: '200', holds: '4.046 L'},
  },
};

for (const [locale, habits] of Object.entries(HABITS)) {
  test.describe(locale, () => {
    test.use({locale});

    /** Nothing on the screen is written in another region's way. */
    async function look(page, name) {
      expect(await page.locator('body').innerText()).not.toMatch(
        habits.foreign,
      );
      await takeShots(page, `${locale}-${name}`);
    }

    test('a device is set up and given a limit with a decimal', async ({
      page,
      site,
    }) => {
      const fridge = await site.add({kind: 'fridge', boxed: true, logDays: 2});
      await page.goto('/');
      await setUpDevice(page, site, fridge);
      const card = page.getByRole('button', {name: /^Temperature/});
      await expect(card).toContainText(habits.reading);
      await look(page, 'detail');
      await card.click();

      const limits = page.getByRole('button', {name: /Alert limits/});
      const above = page.getByLabel('Alert above');
      await limits.click();
      for (const unclear of ['1,500', '1.500']) {
        await above.fill(unclear);
        await button(page, 'Save').click();
        await expect(page.getByText(/^Enter 1500 or 1[.,]5/)).toBeVisible();
      }
      await above.fill(habits.limit);
      await button(page, 'Save').click();
      await expect(limits).toContainText(habits.shownLimit);
      await look(page, 'chart');
      await limits.click();
      await expect(above).toHaveValue(habits.limit);
    });

    test('an alarm is reviewed and printed', async ({page, site}) => {
      const fridge = await site.add({
        kind: 'fridge',
        excursion: true,
        logDays: 10,
      });
      await page.goto('/');
      await addThroughDiscover(page, fridge);
      await pickProfile(page);
      await openColdChain(page);
      await reviewAlarm(page, 'Door left open', 'AB');
      await page.getByRole('radio', {name: '7 days'}).click();
      await look(page, 'cold-chain');
      await expect(page.locator('body')).toContainText(habits.week);

      await button(page, 'Report').click();
      await page.getByRole('radio', {name: 'Last 7 days'}).click();
      const pdf = await shareReport(page);
      copyFileSync(pdf, test.info().outputPath('report.pdf'));
      expect(execFileSync('pdfinfo', [pdf], {encoding: 'utf8'})).toContain(
        `(${habits.paper})`,
      );
      const text = textOf(pdf);
      expect(text).toMatch(/^ ?Alarm\b/m);
      expect(text).toContain(`Above ${habits.range}`);
      expect(text).toMatch(habits.reading);
      expect(text).not.toMatch(habits.foreign);
      expect(text).toMatch(
        new RegExp(`AB, ${habits.when.source}: Door left open`),
      );
    });

    test('a tank is set up', async ({page, site}) => {
      const tank = await site.add({
        kind: 'tank',
        logDays: 12,
        leakLitresPerHour: 10,
      });
      await page.goto('/');
      await addThroughDiscover(page, tank);
      await button(page, 'Set up tank').click();
      await describeStandInTank(page, habits.tank);
      await expect(page.getByText(`Holds ${habits.tank.holds}`)).toBeVisible();
      await page.getByRole('button', {name: /^More/}).click();
      await page.getByLabel('Quiet hours from').fill('22:30');
      await page.getByLabel('Quiet hours from').blur();
      await expect(page.getByText(habits.evening, {exact: true})).toBeVisible();
      await look(page, 'tank-setup');
      await expectAccessible(page);
      await button(page, 'Save').click();

      await expect(tankPicture(page)).toHaveAccessibleName(/\d+% full/);
      await look(page, 'tank');
      await page.getByRole('button', {name: /^Use, refills and leaks/}).click();
      await expect(
        page.getByText(`Quiet hours, ${habits.evening} to`),
      ).toBeAttached();
      await look(page, 'tank-use');
    });
  });
}
