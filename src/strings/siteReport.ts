import {counted} from 'tools/format';

/** The report on a whole site, and the audit pack. */
export const siteReport = {
  title: 'Reports',
  row: 'Reports and audit pack',
  units: (amount: number) => counted(amount, 'unit'),
  removed: (name: string) => `${name} (removed)`,
  noDetails: "Add the site's name and address",
  report: {
    title: 'Site report',
    hint: 'One PDF: a summary page, then each unit.',
    make: 'Save and share PDF',
    fileName: (site: string, month: string) => `${site} report ${month}.pdf`,
  },
  pack: {
    title: 'Audit pack',
    hint: 'One ZIP file: a PDF for each month, all readings as CSV, and the certificates.',
    make: 'Share audit pack',
    fileName: (site: string, first: string, last: string) =>
      `${site} audit pack ${first === last ? first : `${first} to ${last}`}.zip`,
    folders: {
      reports: 'Reports',
      readings: 'Readings',
      certificates: 'Certificates',
    },
    included: 'In the audit pack',
    noFile: (number: string) =>
      `The file of certificate ${number} is not on this phone. Attach it again.`,
  },
  periods: {
    lastMonth: 'Last month',
    thisMonth: 'This month',
    year: '12 months',
    threeYears: '3 years',
  },
  notSynced:
    'It could not be synced, so time that is only in its log is printed as a gap.',
  emptyTitle: 'Nothing to report',
  emptyText: 'Pick a profile for a fridge or freezer, and it is reported on.',

  pdf: {
    table: 'Units',
    head: [
      'Unit',
      'Storage range',
      'Minimum',
      'Maximum',
      'Outside range',
      'Days checked',
      'Verdict',
    ],
    daysChecked: (checked: number, all: number) => `${checked} of ${all}`,
    count: (amount: number, verdict: string) =>
      `${verdict}: ${counted(amount, 'unit')}`,
    /** Why a unit has no pages. */
    absent: {
      notYet: 'No records yet',
      notInUse: 'Not in use',
      noProfile: 'No profile, not judged',
      notJudged: 'Not judged',
      unreadable: "Can't read the history",
    },
    clocks: "Each unit's days are those of its own clock.",
  },
};
