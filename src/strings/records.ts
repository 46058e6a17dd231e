import {counted} from 'tools/format';

export const records = {
  replace: {
    title: 'Replace logger',
    row: 'The record carries on with a new one',
    text: (serial: string) =>
      `The new logger takes over this unit's name, place, history, profile, reviews and checks. ${serial} leaves the list, and its offset and certificate stay with it. Reports show the change.`,
    none: 'Add the new logger first',
    noneHint:
      'Add it on Devices, put its probe in the unit, and come back here once it shows a steady temperature.',
    next: 'New logger',
    offline: (syncedAt: string | 0 | null) =>
      `The old logger does not answer. What it logged${syncedAt ? ` since ${syncedAt}` : ''} may be missing from the record. Switch it on first if you can.`,
    unmatched: (probes: string[]) =>
      `The new logger has no probe like ${probes.join(' and ')}. Those readings stay in the record, which is Incomplete until you mark ${probes.length === 1 ? 'that probe' : 'them'} as Not in use.`,
    date: 'In the unit since',
    time: 'Time of the change',
    timeHint:
      "The old logger's readings count up to then, and the new one's from then.",
    inFuture: 'Choose a time that has passed',
    beforeLast: 'Choose a time after the last change of logger',
    hasOwnPast:
      'That logger has signed records from before this time, so it may belong to another unit. Choose another logger, or an earlier time.',
    working: 'Syncing both loggers',
    failed: 'The logger was not replaced. Check the free space and try again.',
    done: (serial: string) => `The record carries on with ${serial}`,
    report: {
      label: 'Logger replaced',
      line: (
        time: string,
        {
          serial,
          next,
          initials,
        }: Record<'serial' | 'next' | 'initials', string>,
      ) => `${time}: serial ${serial} by serial ${next} (${initials})`,
    },
  },
  deletion: {
    title: (names: string[]) =>
      `Delete the records of ${names.length === 1 ? names[0] : counted(names.length, 'device')}?`,
    text: 'Every reading, alarm, review, check and certificate is deleted for good. An auditor may ask for the last three years. The date of the deletion and your initials are kept.',
    offer: 'Only a backup can bring them back.',
    confirm: 'Delete for good',
    next: 'Continue',
    inUse: (name: string) =>
      `The record of ${name} holds readings of a logger that it replaced. That logger's records are kept.`,
    label: 'Records deleted',
    line: (date: string, initials: string) =>
      `Deleted on ${date} by ${initials}`,
  },
};
