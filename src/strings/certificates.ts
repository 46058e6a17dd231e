import {counted} from 'tools/format';

/** A logger's calibration certificates, on screens and in reports. */
export const certificates = {
  title: 'Certificates',
  one: 'Certificate',
  row: 'Calibration certificate',
  emptyTitle: 'No certificate yet',
  emptyText:
    'Add the one that came with the logger. Reports print it, and you are reminded 60 and 30 days before it expires.',
  add: 'Add a certificate',
  status: {
    valid: (date: string) => `Valid until ${date}`,
    expiring: (days: number) =>
      days === 0
        ? 'Certificate expires today'
        : `Certificate expires in ${counted(days, 'day')}`,
    expired: (date: string) => `Certificate expired on ${date}`,
  },
  detail: (laboratory: string, span: string) => `${laboratory} · ${span}`,
  form: {
    number: 'Certificate number',
    laboratory: 'Laboratory',
    date: 'Date of calibration',
    expiry: 'Valid until',
    noNumber: 'Enter the number on the certificate',
    noLaboratory: "Enter the laboratory's name",
    inFuture: 'That day has not come yet',
    notAfter: 'It must be after the date of calibration',
    attach: 'Attach the file',
    attachHint: 'A PDF or a photo. It goes into audit packs and backups.',
    replace: 'Replace',
    saved: 'Certificate saved',
  },
  failures: {
    emptyFile: 'That file is empty. Choose another.',
    tooLarge: 'That file is over 25 MB. Choose a smaller one.',
    notAttached: 'The file could not be copied. Check the free space.',
    notSaved:
      'The certificate could not be stored. Make sure that the phone has free space.',
    missing:
      'The file is not on this phone. Attach it again, or restore a backup.',
  },
  withdraw: {
    row: 'Withdraw this certificate',
    text: 'For one that was entered by mistake. Reports no longer print it. Keep one that has expired: reports of its time need it.',
    confirm: 'Withdraw certificate',
    saved: 'Certificate withdrawn',
    done: (initials: string, reason: string) =>
      `Withdrawn by ${initials}: ${reason}`,
  },
  reminder: {
    title: (days: number) => `A certificate expires in ${days} days`,
    body: (names: string[], date: string) =>
      `${names.join(', ')}: valid until ${date}. Book a calibration.`,
  },
  report: {
    named: (number: string, laboratory: string) =>
      `${number} from ${laboratory}`,
    inForce: (name: string, date: string, expiry: string) =>
      `${name}, dated ${date}, valid until ${expiry}`,
    expired: (name: string, expiry: string, span: string) =>
      `Expired: ${name} was valid until ${expiry}. None in force from ${span}`,
    none: 'None on record',
    noneDuring: (span: string) => `None on record from ${span}`,
    hadExpired: 'The calibration certificate had expired',
  },
};
