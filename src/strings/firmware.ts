const UNCHANGED = 'Nothing was sent to the device.';
const CLOSED_BEFORE = `Mondev closed during the update. ${UNCHANGED}`;
const CLOSED_AFTER =
  'Mondev closed while the device was installing it. Keep the device powered, and check its version under Firmware.';

export const firmware = {
  title: 'Firmware',
  current: 'Current',
  latest: 'Latest',
  unknown: 'Unknown',
  checking: 'Checking for updates',
  available: 'Update available',
  upToDate: 'Up to date',
  updating: 'Updating',
  notes: (version: string) => `What is new in ${version}`,
  cantCheck: "Can't check for updates",
  needsInternet: 'Check that this phone is on the internet.',
  noCatalog: 'This build of the app has no firmware catalog.',
  notListed: (model: string) =>
    `The catalog has no firmware for ${model || 'this model'}.`,
  unknownVersion:
    'The device did not give a version that can be compared, so no update is offered.',
  update: 'Update',
  warning: 'Keep the phone near and the device powered',
  question: (version: string) => `Update to ${version}?`,
  whatHappens:
    'Its logs are synced to this phone first. Then it restarts, so it may miss a few readings.',
  start: 'Start update',
  withoutSync: 'Update without syncing',
  stages: {
    syncing: 'Syncing logs',
    downloading: 'Downloading',
    transferring: 'Transferring',
    verifying: 'Verifying',
    rebooting: 'Rebooting',
  },
  stageStates: {
    passed: 'finished',
    now: 'in progress',
    failed: 'failed',
    ahead: 'not started',
  },
  percent: (pct: number) => `${pct}%`,
  underWay: (stage: string, pct: number | null) =>
    `Updating: ${stage.toLowerCase()}${pct === null ? '' : `, ${pct}%`}`,
  done: 'Update done',
  doneBody: (version: string) => `The device now runs ${version}.`,
  failed: 'Update failed',
  failedAway: (version: string) =>
    `The update to ${version} did not finish. Open Firmware to see why, and to try again.`,
  failures: {
    batteryLow: {
      title: 'Battery too low to update',
      text: 'Charge the device to 30% or more, or put it on mains power.',
    },
    batteryUnknown: {
      title: 'Battery charge unknown',
      text: 'An update needs 30% or more. Put the device on mains power.',
    },
    notSynced: {
      title: 'The logs were not synced',
      text: 'An update may erase readings that are only on the device. Try again, or update without them.',
    },
    unsafeUrl: {
      title: "Can't download the update",
      text: `The catalog gives no secure address for it. ${UNCHANGED}`,
    },
    corrupt: {
      title: 'Corrupt firmware',
      text: `The download does not match the catalog's checksum. ${UNCHANGED}`,
    },
    notOffered: {
      title: 'This update is not for the device',
      text: `Its model or version has changed. ${UNCHANGED}`,
    },
    rejected: {
      title: 'The device rejected the update',
      text: 'It still runs the version that it had.',
    },
    notBack: {
      title: 'The device did not come back',
      text: 'It did not answer within 2 minutes. Keep it powered, and check that it is on the Wi-Fi.',
    },
    phoneFailed: {
      title: "Can't store the update",
      text: `Check that this phone has free space. ${UNCHANGED}`,
    },
  },
  cutShort: 'Update not finished',
  closedDuring: {
    syncing: CLOSED_BEFORE,
    downloading: CLOSED_BEFORE,
    transferring:
      "Mondev closed while sending the update. Check the device's version under Firmware, and update again if it is the old one.",
    verifying: CLOSED_AFTER,
    rebooting: CLOSED_AFTER,
  },
  notDownloaded: "Can't download the update",
  downloadCauses: {
    noSpace: 'Not enough storage. Free some space on this phone.',
    tooLarge: 'It is larger than this app can send.',
    refused: 'The server refused the download. Try again later.',
  },
  unchanged: UNCHANGED,
  notReached: 'The update did not start',
  refused: 'The device refused the update',
  mayBeBusy: (status?: number) =>
    `It may be busy (HTTP ${status}), and still runs the version that it had. Try again in a minute.`,
  otherVersion: 'The update was not installed',
  stillRuns: (version: string) =>
    `The device runs ${version || 'an unknown version'}.`,
};
