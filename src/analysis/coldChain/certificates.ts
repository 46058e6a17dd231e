/** A logger's calibration certificates, and which was in force when. They have no part in a verdict. */
import {certificates as words} from 'strings/certificates';
import {report} from 'strings/report';
import {formatDate} from 'tools/format';
import {DAY} from 'tools/time';
import {toWall, UTC} from 'tools/zone';
import type {Period, Zone} from 'types';
import {z} from 'zod';
import {initialsSchema, noteSchema} from './reviews';

/** A correction or a withdrawal is a later entry with the same id. */
export const certificateSchema = z.object({
  id: z.string(),
  savedAt: z.number(),
  initials: initialsSchema,
  number: z.string().min(1).max(60),
  laboratory: z.string().min(1).max(80),
  /** Its first and last day, as `2026-04-03`. */
  date: z.iso.date(),
  expiry: z.iso.date(),
  file: z
    .object({name: z.string(), sha256: z.string().regex(/^[\da-f]{64}$/)})
    .optional(),
  /** Why it was a mistake. */
  withdrawn: noteSchema.optional(),
});
export type Certificate = z.infer<typeof certificateSchema>;

/** Days are counted from 1970. */
export const dayNumberOf = (date: string) => Date.parse(date) / DAY;

export const dayNumberAt = (time: number, zone: Zone) =>
  Math.floor(toWall(time, zone) / DAY);

const formatDayNumber = (day: number) => formatDate(day * DAY, UTC);

export const formatCertificateDate = (date: string) =>
  formatDayNumber(dayNumberOf(date));

/** The last entry of each certificate, the newest calibration first. `entries` are in the order of saving. */
export const latestEntries = (entries: readonly Certificate[]) =>
  [...new Map(entries.map(entry => [entry.id, entry])).values()].sort(
    (a, b) =>
      dayNumberOf(b.date) - dayNumberOf(a.date) || b.savedAt - a.savedAt,
  );

/** The newest calibration that is valid on a day, or else the one that expired last. */
export function certificateOn(entries: readonly Certificate[], day: number) {
  const issued = latestEntries(entries).filter(
    ({withdrawn, date}) => !withdrawn && dayNumberOf(date) <= day,
  );
  return (issued.find(({expiry}) => dayNumberOf(expiry) >= day) ??
    issued.sort((a, b) => dayNumberOf(b.expiry) - dayNumberOf(a.expiry))[0]) as
    Certificate | undefined;
}

/** A period's days in runs that share one certificate and its state. */
export function certificateTerms(
  entries: readonly Certificate[],
  {start, end}: Period,
  zone: Zone,
) {
  const first = dayNumberAt(start, zone);
  const last = Math.max(first, dayNumberAt(end - 1, zone));
  const turns = entries
    .flatMap(({date, expiry}) => [dayNumberOf(date), dayNumberOf(expiry) + 1])
    .filter(day => day > first && day <= last)
    .sort((a, b) => a - b);
  return [first, ...turns]
    .map(from => {
      const certificate = certificateOn(entries, from);
      const isExpired = !!certificate && dayNumberOf(certificate.expiry) < from;
      return {from, certificate, isExpired};
    })
    .filter(
      ({certificate, isExpired}, index, all) =>
        index === 0 ||
        certificate !== all[index - 1].certificate ||
        isExpired !== all[index - 1].isExpired,
    )
    .map((term, index, all) => ({
      ...term,
      to: (all[index + 1]?.from ?? last + 1) - 1,
    }));
}

/** A line of a report for each term. */
export const describeTerms = (terms: ReturnType<typeof certificateTerms>) =>
  terms.map(({from, to, certificate, isExpired}) => {
    const text = words.report;
    const span = report.span(formatDayNumber(from), formatDayNumber(to));
    if (!certificate) {
      return terms.length > 1 ? text.noneDuring(span) : text.none;
    }
    const name = text.named(certificate.number, certificate.laboratory);
    const expiry = formatCertificateDate(certificate.expiry);
    return isExpired
      ? text.expired(name, expiry, span)
      : text.inForce(name, formatCertificateDate(certificate.date), expiry);
  });
