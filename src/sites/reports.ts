/** The site report and the audit pack. `serials` are the units of one site. */
import {VERDICT_TONES} from 'analysis/coldChain';
import {monthOf, periodCsv} from 'charts';
import {
  catchUp,
  selectCertificates,
  selectMonthOn,
  selectUnitName,
  writeSiteReport,
} from 'coldChain';
import {devices, selectSiteOf, sites} from 'devices';
import {mimeTypeOf, pathOfAttachment, saveToMyFiles, splitName} from 'files';
import {selectLoggers, selectPlan} from 'history';
import PQueue from 'p-queue';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {throwIfCancelled} from 'tools/steps';
import {isoInZone, localZone} from 'tools/zone';
import type {Period} from 'types';
import {type Batch, type ReportPeriod, SYNCS_AT_ONCE} from './batch';
import {DiskFull, writeZip, type ZipWriter} from './zipFile';

const words = strings.siteReport;
const {folders} = words.pack;

/** The first and last month, counted from this one. The long ones run up to today. */
const MONTHS: Record<ReportPeriod, [number, number]> = {
  lastMonth: [-1, -1],
  thisMonth: [0, 0],
  year: [-12, 0],
  threeYears: [-36, 0],
};

export function monthsOf(period: ReportPeriod, now: number): Period[] {
  const [first, last] = MONTHS[period];
  return Array.from({length: last - first + 1}, (_, index) =>
    monthOf(now, localZone(), first + index),
  );
}

/** `2026-12` */
const nameOfMonth = ({start}: Period) =>
  isoInZone(start, localZone()).slice(0, 7);

const nameOfUnit = (app: AppContext, serial: string, logger = serial) =>
  `${selectUnitName(app.getState(), serial)} ${logger}`;

/** Syncs the units. `problems` gathers what each one's result must say. */
async function prepare(
  app: AppContext,
  serials: string[],
  {period = 'lastMonth', signal}: Parameters<Batch>[2],
) {
  const state = app.getState();
  const site = selectSiteOf(state, serials[0]);
  const months = monthsOf(period, Date.now());
  const problems = new Map<string, string>();
  await new PQueue({concurrency: SYNCS_AT_ONCE}).addAll(
    serials.map(serial => async () => {
      const {end} = selectMonthOn(state, serial, months[months.length - 1]);
      const isSaved = !!devices.one(state, serial);
      if (isSaved && !signal.aborted && !(await catchUp(app, serial, end))) {
        problems.set(serial, words.notSynced);
      }
    }),
  );
  throwIfCancelled(signal);
  const name = sites.one(state, site)?.name ?? strings.common.appName;
  return {site, name, months, problems};
}

/** It is kept in My Files, under the site's name. */
export const siteReport: Batch = async (app, serials, job) => {
  const {site, name, months, problems} = await prepare(app, serials, job);
  const {bytes, units} = await writeSiteReport(app, serials, months[0], job);
  const saved = await saveToMyFiles(app, {
    serial: `site-${site}`,
    deviceName: name,
    fileName: words.report.fileName(name, nameOfMonth(months[0])),
    type: 'pdf',
    bytes,
  });
  if (!saved.ok) {
    throw saved.failure === 'noSpace'
      ? new DiskFull()
      : new Error('The site report was not saved.');
  }
  for (const {serial, verdict, why} of units) {
    const problem = problems.get(serial);
    const said = why
      ? words.pdf.absent[why]
      : strings.report.verdict[verdict ?? 'noData'];
    job.onResult(serial, {
      ok: !problem && why !== 'unreadable',
      text: problem ? `${said}. ${problem}` : said,
      tone: VERDICT_TONES[verdict ?? 'noData'],
    });
  }
  return {path: saved.value.path, mimeType: mimeTypeOf(saved.value)};
};

/** Gives the numbers of those whose file is not on this phone. */
async function addCertificates(
  app: AppContext,
  zip: ZipWriter,
  serial: string,
) {
  const missing: string[] = [];
  const all = selectLoggers(app.getState(), serial).flatMap(logger =>
    selectCertificates(app.getState(), logger).map(one => ({...one, logger})),
  );
  for (const {number, file, logger} of all) {
    if (file) {
      const path = pathOfAttachment(file);
      const size = await app.platform.disk.size(path);
      const name = `${nameOfUnit(app, serial, logger)} ${number}${splitName(file.name).extension}`;
      if (size === null) {
        missing.push(number);
      } else {
        await zip.addFile([folders.certificates, name], {path, size});
      }
    }
  }
  return missing;
}

/** It holds one month at a time in memory, however long the period. */
export const auditPack: Batch = async (app, serials, job) => {
  const {signal, onProgress} = job;
  const {name, months, problems} = await prepare(app, serials, job);
  const evaluations = new Map();

  async function addMonth(zip: ZipWriter, month: Period, done: number) {
    const {bytes, units} = await writeSiteReport(app, serials, month, {
      signal,
      evaluations,
      onProgress: part => onProgress(done + 0.8 * part, months.length),
    });
    const title = nameOfMonth(month);
    await zip.addBytes(
      [folders.reports, words.report.fileName(name, title)],
      bytes,
    );
    for (const {serial, why} of units) {
      const state = app.getState();
      const csv = await periodCsv(
        app,
        serial,
        selectPlan(state, serial).list,
        selectMonthOn(state, serial, month),
        {signal},
      ).catch(error => app.log.failure('Exporting', serial)(error) ?? null);
      throwIfCancelled(signal);
      if (csv) {
        const unit = nameOfUnit(app, serial);
        await zip.addBytes([folders.readings, unit, `${title}.csv`], csv);
      }
      if (csv === null || why === 'unreadable') {
        problems.set(serial, strings.sites.batch.failed);
      }
    }
    onProgress(done + 1, months.length);
  }

  const titles = months.map(nameOfMonth);
  const file = await writeZip(
    app,
    words.pack.fileName(name, titles[0], titles[titles.length - 1]),
    signal,
    async zip => {
      for (const [done, month] of months.entries()) {
        await addMonth(zip, month, done);
      }
      for (const serial of serials) {
        const [missing] = await addCertificates(app, zip, serial);
        if (missing && !problems.has(serial)) {
          problems.set(serial, words.pack.noFile(missing));
        }
      }
    },
  );
  for (const serial of serials) {
    const problem = problems.get(serial);
    job.onResult(
      serial,
      problem
        ? {ok: false, text: problem}
        : {ok: true, text: words.pack.included, tone: 'info'},
    );
  }
  return file;
};
