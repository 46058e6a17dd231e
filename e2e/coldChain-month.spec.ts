import {strFromU8, unzipSync} from 'fflate';
import {copyFileSync, readFileSync, writeFileSync} from 'node:fs';
import {expect, expectAccessible, takeShots, test} from './rig';
import {
  doRound,
  fillCertificate,
  openColdChain,
  pickProfile,
  shareSiteReport,
  textOf,
} from './steps/coldChain';
import {
  addAllThroughDiscover,
  backToDevices,
  button,
  openDetail,
} from './steps/devices';
import {logOf, november, startPharmacy, UNITS} from './steps/pharmacy';

test.use({timezoneId: 'Europe/Berlin'});

const DAYS = Array.from({length: 30}, (_, index) => index + 1);
/** The pharmacy is closed on Sundays, and CD takes over on the 16th. */
const signerOn = day => (day % 7 === 1 ? '' : day < 16 ? 'AB' : 'CD');
const CERTIFICATES = {
  'Front fridge': ['C-100', '2026-02-01', '2027-01-15'],
  Freezer: ['C-200', '2025-11-10', '2026-11-10'],
};

/** A probe's rows of some days, read back from the text of its log. */
const rowsOf = (name, probe, first, last = first) =>
  logOf(name, november(31, 8))
    .trim()
    .split('\n')
    .slice(1)
    .map(line => line.split(','))
    .map(cells => [Date.parse(cells[0]), Number(cells[probe + 1])])
    .filter(([time]) => time >= november(first) && time < november(last + 1));

function extremes(rows) {
  const values = rows.map(([, value]) => value);
  return [Math.min(...values), Math.max(...values)]
    .map(value => `${value.toFixed(1)} °C`)
    .join(' ');
}

const verdictOf = (name, first, last = first) =>
  /^(Back|Front)/.test(name) && first <= 12 && last >= 12
    ? 'Alarm'
    : name === 'Freezer' && first <= 20 && last >= 20
      ? 'Incomplete'
      : 'No alarm';

function expectTrueToLogs(text: string, serials: Record<string, string>) {
  const [summary, ...pages] = text.split('\f');
  expect(summary).toMatch(
    /Lindenhof Pharmacy[^]*Alarm: 2 units[^]*Incomplete: 1 unit[^]*No alarm: 2 units[^]*4 Linden Street[^]*V-1729[^]*1 Nov 2026 to 30 Nov 2026/,
  );
  for (const [name, probes] of Object.entries(UNITS)) {
    probes.forEach(([label], probe) => {
      const named = probes.length > 1 ? `${name}: ${label}` : name;
      expect(summary).toMatch(
        new RegExp(
          `${named} \\S+ °C to \\S+ °C ${extremes(rowsOf(name, probe, 1, 30))} (0 min|2 ?h) 25 of 30 ${verdictOf(name, 1, 30)}\n`,
        ),
      );
      const head = [serials[name], ...(probes.length > 1 ? [label] : [])];
      const own = pages
        .filter(page => page.split('\n')[0].includes(head.join(' · ')))
        .join('');
      for (const day of DAYS) {
        expect(own).toMatch(
          new RegExp(
            `^ ?${day} Nov 2026 ${verdictOf(name, day)} ${extremes(rowsOf(name, probe, day))} .*% ?${signerOn(day)}$`,
            'm',
          ),
        );
      }
      expect(own.includes('Power cut, stock set aside.')).toBe(
        verdictOf(name, 12) === 'Alarm',
      );
    });
  }
  expect(text).toContain(
    'C-100 from Nordlab, dated 1 Feb 2026, valid until 15 Jan 2027',
  );
  expect(text).toContain('Expired: C-200 from Nordlab was valid until 10 Nov');
  expect(text).toMatch(/20 Nov 2026, 10:00 20 Nov 2026, 15:00 5 ?h/);
  expect(text).not.toMatch(/not reviewed|complian/i);
}

test('a month of rounds for five units ends in reports that agree with the logs', async ({
  page,
  site,
}, info) => {
  test.setTimeout(20 * 60_000);
  async function look(name) {
    await expectAccessible(page);
    await takeShots(page, name);
  }
  const openAt = await startPharmacy(page, site);
  await openAt(november(0, 16));
  await addAllThroughDiscover(page, 5);
  for (const name of Object.keys(UNITS)) {
    await openDetail(page, {name});
    await pickProfile(page);
    if (CERTIFICATES[name]) {
      await openColdChain(page);
      await fillCertificate(page, CERTIFICATES[name], `Scan for ${name}`);
      await look('certificate');
      await button(page, 'Save').click();
      await expect(page.getByText('Certificate saved')).toBeVisible();
      await look(`certificates-${name}`);
    }
    await backToDevices(page);
  }
  await button(page, 'Reports and audit pack').click();
  await page.getByRole('button', {name: /^Add the site's name/}).click();
  await page.getByLabel('Site name').fill('Lindenhof Pharmacy');
  await page.getByLabel('Address').fill('4 Linden Street');
  await page.getByLabel('Programme number').fill('V-1729');
  await button(page, 'Save').click();
  await expect(page.getByText('Site details saved')).toBeVisible();
  await look('site');

  for (const day of DAYS.filter(signerOn)) {
    await openAt(november(day, 8));
    if (day === 12) {
      await page.getByRole('button', {name: /^Today's check/}).click();
      await expect(button(page, 'Sign all')).toBeEnabled();
      await look('morning-after');
      await button(page, 'Open Front fridge').click();
      await button(page, 'Review alarm').click();
      await look('review');
      await page
        .getByLabel('What happened, and what was done')
        .fill('Power cut, stock set aside.');
      await page.getByRole('checkbox', {name: /Back fridge/}).click();
      await button(page, 'Save review').click();
      await expect(page.getByText('Review saved')).toBeVisible();
      await backToDevices(page);
    }
    if (day === 16) {
      await page.getByRole('button', {name: /^Today's check/}).click();
      await page.getByLabel('Initials').fill('CD');
      await button(page, 'Sign all').click();
    } else {
      await doRound(page, signerOn(day));
    }
    await expect(page.getByText('5 of 5', {exact: true})).toBeVisible();
  }

  await openAt(november(31, 8));
  await expect(page.getByText('0 of 5', {exact: true})).toBeVisible();
  await look('devices');
  const serials = Object.fromEntries(
    site.devices.map(({name, serial}) => [name, serial]),
  );
  const report = await shareSiteReport(page);
  copyFileSync(report, info.outputPath('site.pdf'));
  await expect(page.getByText('5 of 5 done')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Back up/})).toBeVisible();
  await look('site-report');
  expectTrueToLogs(textOf(report), serials);
  await button(page, 'Done').click();

  await button(page, 'Reports and audit pack').click();
  await page.getByRole('radio', {name: /^12 months/}).click();
  await look('reports');
  const shared = page.waitForEvent('download', {timeout: 180_000});
  await button(page, 'Share audit pack').click();
  const entries = unzipSync(readFileSync(await (await shared).path()));
  await look('audit-pack');
  const pdfOf = month => {
    const path = info.outputPath(`${month}.pdf`);
    writeFileSync(
      path,
      entries[`Reports/Lindenhof Pharmacy report ${month}.pdf`],
    );
    return textOf(path);
  };
  expect(
    Object.keys(entries).filter(name => name.startsWith('Reports/')),
  ).toHaveLength(13);
  expectTrueToLogs(pdfOf('2026-11'), serials);
  expect(pdfOf('2026-09')).toContain('No records yet: 5 units');
  expect(pdfOf('2026-12')).toContain('1 Dec 2026 No alarm');
  for (const [name, probes] of Object.entries(UNITS)) {
    const unit = `${name} ${serials[name]}`;
    const [header, ...lines] = strFromU8(
      entries[`Readings/${unit}/2026-11.csv`],
    )
      .trim()
      .split('\r\n')
      .map(line => line.split(','));
    probes.forEach(([label], probe) => {
      const column = header.indexOf(`${label} (°C)`);
      expect(
        lines.map(cells => [Date.parse(cells[0]), Number(cells[column])]),
      ).toEqual(rowsOf(name, probe, 1, 30));
    });
    if (CERTIFICATES[name]) {
      expect(
        strFromU8(entries[`Certificates/${unit} ${CERTIFICATES[name][0]}.pdf`]),
      ).toBe(`Scan for ${name}`);
    }
  }
});
