import {counted} from 'tools/format';

import {common} from './common';

export const files = {
  device: {
    left: (count: number) => `Downloading: ${counted(count, 'file')} left`,
    failed: (count: number) => `${counted(count, 'download')} failed`,
    title: 'Files on device',
    listing: 'Asking the device for its files',
    notListed: "Can't list the files",
    empty: 'No files on this device',
    emptyHint: 'Its logs appear here once it has recorded some readings.',
    refresh: 'Refresh',
    choose: 'Select files to download',
    chosen: (count: number, size: string) => `${count} selected · ${size}`,
    selectAll: 'Select all',
    selectNone: 'Select none',
    download: 'Download',
    downloading: (name: string) => `Downloading ${name}`,
    waiting: 'Waiting',
    progress: (done: string, total: string) => `${done} of ${total}`,
    saved: 'Saved to My Files',
    savedAs: (name: string) => `Saved as ${name}`,
  },
  mine: {
    empty: 'Downloaded files appear here',
    emptyHint:
      "Open a device and tap Files to get its logs, or import any logger's file from this phone.",
    search: 'Search files',
    sortBy: 'Sort by',
    byDate: 'Date',
    byName: 'Name',
    noMatch: 'No files match',
    noMatchHint: "Try part of a file's name, or its device's.",
    more: (name: string) => `More for ${name}`,
  },
  import: {
    button: 'Import a file',
    working: 'Importing',
    group: 'Imported',
    failed: "Can't import this file",
  },
  join: {
    title: 'Join with other files',
    joined: (others: number) =>
      `Joined with ${others === 1 ? '1 other file' : `${others} other files`}`,
    hint: 'Choose only files from the same logger. Columns with the same name become one reading.',
    done: 'Done',
  },
  summary: {
    title: 'What was read',
    check: 'Check these against the logger before you rely on a verdict.',
    kept: 'The file is kept in My Files.',
    first: 'First reading',
    last: 'Last reading',
    zone: 'Time zone',
    skipped: 'Rows skipped',
    series: 'Readings',
    range: (low: string, high: string) =>
      low === high ? low : `${low} to ${high}`,
    unitInFile: (unit: string) => `${unit} in the file`,
  },
  actions: {
    rename: 'Rename',
    fileName: 'File name',
    deleteTitle: (name: string) => `Delete ${name}?`,
    deleteBody:
      'This cannot be undone. Files on the device and its history are not affected.',
    deleted: (name: string) => `Deleted ${name}`,
    removeMissing: 'Remove from My Files',
  },
  preview: {
    chart: 'Chart',
    report: 'Cold chain report',
    empty: 'This file is empty',
    none: 'No preview for this kind of file',
    noneHint: 'Share it to open it in another app.',
    missing: 'This file has gone missing',
    unreadable: "Can't read this file",
    shareFile: 'Share file',
    missingHint: 'If the device still has it, you can download it again.',
    backup: 'This is a Mondev backup',
    restore: 'Restore this backup',
    preamble: 'Details above the table',
    table: (name: string) => `Rows of ${name}`,
    toEnd: 'Jump to the end',
    toStart: 'Jump to the start',
    moreColumns: (shown: number) =>
      `Only the first ${shown} columns are shown. Share the file to see all of it.`,
  },
  cutShort: {
    title: 'Download not finished',
    failed: (name: string, count: number) =>
      `${count > 1 ? `${counted(count, 'file')} were` : `${name} was`} not saved. Open the device's Files to see why, and tap Retry.`,
    body: (names: string[]) =>
      `Mondev closed before ${names.length > 1 ? `${names.length} files were` : `${names[0]} was`} saved. Open the device's Files and tap Retry.`,
  },
  failures: {
    appClosed: 'Mondev closed during this download.',
    noSpace: common.failures.noSpace,
    notSaved:
      'The file could not be saved. Check that this phone has free space.',
    goneFromDevice: 'The device no longer has this file.',
    missing: 'This file is no longer on this phone.',
    unreadable: 'This file could not be read.',
    emptyFile: 'The file is empty. Export or download it again.',
    notImported:
      'It could not be copied. Check that it has finished downloading and is not empty, and that this phone has free space.',
    notShared: 'This file could not be shared.',
    noViewer: 'No app on this phone opens this file. You can still share it.',
    notRenamed: 'This file could not be renamed. Try again.',
    notDeleted: 'This file could not be deleted. Try again.',
    notCleared: 'Some files could not be deleted. Try again.',
    empty: 'Enter a name',
    tooLong: 'That name is too long',
    unsafe:
      'A name cannot begin or end with a dot, or hold any of / \\ : * ? " < > |',
    taken: 'Another file already has that name',
  },
};
