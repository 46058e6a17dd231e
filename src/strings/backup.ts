import {counted} from 'tools/format';

export const backup = {
  title: 'Backup and restore',
  row: 'Devices, history and records in one file',
  fileName: (date: string) => `Mondev backup ${date}.mondev`,
  save: {
    title: 'Back up',
    text: 'One file with each chosen device, its settings, history, reviews and checks. Keep it off this phone, or hand it to the next owner. It holds no Wi-Fi password.',
    none: 'Add a device first, and it can be backed up.',
    all: 'All devices',
    removed: 'Records of a removed device',
    button: (devices: number) =>
      devices ? `Back up ${counted(devices, 'device')}` : 'Back up',
    myFiles: (count: number, size: string) =>
      `${counted(count, 'file')}, ${size}: downloads, exports and saved reports`,
    working: 'Making the backup',
    done: (size: string) =>
      `The backup is ready (${size}). It is safe only once a copy is off this phone.`,
    notShared:
      'The backup has not left this phone. Share it to a place where it will be kept.',
    failed: 'The backup could not be made. Check the free space and try again.',
  },
  last: {
    none: 'No backup yet',
    made: (date: string) => `Last backup: ${date}`,
    without: (count: number) => `${counted(count, 'device')} never backed up`,
  },
  offer: {
    text: 'Your records are only on this phone until you back them up.',
    button: 'Back up now',
  },
  reminder: {
    title: 'Back up your records',
    body: 'A month of records is only on this phone. Open Settings, then Backup and restore.',
  },
  restore: {
    title: 'Restore',
    text: 'Adds what a backup holds to this phone. Nothing here is removed, and where both have a setting, this phone keeps its own.',
    button: 'Choose a backup',
    working: 'Restoring',
    underWay: 'A backup is being restored. Keep the app open.',
    stop: 'Stop restoring',
    done: ({devices, removed, files}: Record<string, number>) =>
      `Restored ${[
        counted(devices, 'device'),
        ...(removed
          ? [`the records of ${counted(removed, 'removed device')}`]
          : []),
        ...(files ? [`${counted(files, 'file')} in My Files`] : []),
      ]
        .join(', ')
        .replace(/, ([^,]*)$/, ' and $1')}.`,
    differs: 'Some settings differ in the backup, and this phone kept its own.',
    take: "Use the backup's",
    taken: 'Taken from the backup',
    failures: {
      stopped:
        'The restore was stopped part of the way. Restore the backup again to get the rest.',
      appClosed:
        'The app closed before a restore had ended. Restore the backup again to get the rest.',
      notABackup:
        'This file is not a Mondev backup. Nothing was changed. If it is a handover ZIP, unpack it and choose the .mondev file inside.',
      tooNew:
        'This backup is from a newer Mondev. Update the app, then restore it.',
      damaged:
        'This backup is damaged or cut short. All before the damage was restored. Try another copy.',
      notSaved:
        'The backup could not be restored in full. Check the free space and restore it again.',
    },
  },
};
