import {common} from './common';

export const files = {
  mine: {
    empty: 'Downloaded files appear here',
    emptyHint: 'Open a device and tap Files to get its logs and reports.',
  },
  failures: {
    noSpace: common.failures.noSpace,
    notSaved:
      'The file could not be saved. Check that this phone has free space.',
    missing: 'This file is no longer on this phone.',
    unreadable: 'This file could not be read.',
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
