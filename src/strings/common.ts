import {typedText} from 'tools/typed';

/** What each stored table holds for a device. */
const TABLE_NAMES: Record<string, string> = {
  devices: 'Device name and details',
  placements: 'Site and place',
  alerts: 'Past alerts',
  alertLimits: 'Alert limits',
  profiles: 'Cold chain profile',
  reviews: 'Alarm reviews',
  checks: 'Daily checks',
  certificates: 'Calibration certificates',
  coldChainReminders: 'Daily check reminder',
  tankSettings: 'Tank setup and levels',
  tankBills: 'Billed refills',
  historyChoices: 'Clock and log columns',
  replacements: 'Changes of logger',
  deletions: 'Notes of deleted records',
  calibrations: 'Calibration',
  calibrationWithdrawals: 'Withdrawn calibrations',
};

export const common = {
  appName: 'Mondev',
  choose: {Devices: 'Choose a device', MyFiles: 'Choose a file'},
  tabs: {devices: 'Devices', files: 'My Files', settings: 'Settings'},
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  open: 'Open',
  openSettings: 'Open settings',
  retry: 'Retry',
  save: 'Save',
  share: 'Share',
  clearSearch: 'Clear search',
  noReading: 'No reading',
  on: 'On',
  off: 'Off',
  justNow: 'just now',
  ago: (span: string) => `${span} ago`,
  notChosen: 'Choose',
  clear: (label: string) => `Clear ${label}`,
  noDate: 'Choose a date',
  noTime: 'Choose a time',
  get notANumber() {
    return `Enter a number, such as ${typedText(4.5)}`;
  },
  ambiguousNumber: (large: string, small: string) =>
    `Enter ${large} or ${small}, whichever you mean`,
  signature: {
    initials: 'Initials',
    noInitials: 'Enter your initials',
    reason: 'Reason',
    noReason: 'Say why it is withdrawn',
  },
  unsaved: {
    title: 'Discard your changes?',
    body: 'What you entered has not been saved.',
    discard: 'Discard',
    keep: 'Keep editing',
  },
  crash: {
    title: 'This screen stopped working',
    body: 'Your devices and records are safe. Try again, or go back.',
  },
  storage: {
    nameOf: (table: string) => TABLE_NAMES[table] ?? 'Other data',
    lost: {
      title: 'Saved data was damaged',
      line: (name: string, count: number) =>
        `${name}: ${count === 1 ? '1 entry' : `${count} entries`} lost.`,
      advice: 'Restore a backup, or enter what is missing again.',
      restore: 'Restore a backup',
      dismiss: 'Dismiss',
      question: 'Is this device set up as it should be?',
      consequence:
        'It is judged by the settings that it has now. A limit that was lost and not entered again raises no alert.',
      confirm: 'Yes, dismiss',
    },
    newer:
      'Some data was saved by a newer Mondev. Update the app to see or change it.',
    unreadableTitle: "Can't open your saved data",
    unreadableBody:
      'Nothing was changed. Check that the phone has free space, then try again.',
    notSaved:
      'Your latest changes are not saved yet. Free some space on this phone and keep the app open.',
    damaged: (count: number) =>
      `${count === 1 ? 'One saved record was' : `${count} saved records were`} damaged and set aside. Everything else opened. Each device says what it lost, and a backup can restore it.`,
  },
  failures: {
    unreachable:
      "Can't reach the device. Check that it is powered and on the same Wi-Fi.",
    timeout:
      'The device did not answer in time. Check that it is powered and in range.',
    refused: 'The device refused the request.',
    notProtocol: 'The reply was not from a supported device.',
    tooManyFiles:
      'The device lists more files than Mondev can take, which is about 20,000. Move old ones off its card.',
    tooLarge: 'The reply was too large to be from a supported device.',
    notLocal: 'That address is not on a local network.',
    otherDevice: 'A different device now answers at this address.',
    noAddress: 'This device has not been found on the network yet.',
    cutOff: 'The download was cut off.',
    noSpace: 'Not enough storage',
    notStored: 'The log could not be stored on this phone. Try again.',
    cancelled: 'Cancelled',
  },
};
