export const logs = {
  unnamedColumn: (position: number) => `Column ${position}`,
  tooLarge: 'The file is over the limit of 100 MB. Export a shorter period.',
  lineTooLong:
    'This is not a log that can be read: a line or record is over 250,000 characters long.',
  tooManyColumns: (limit: number) =>
    `The file has more than ${limit} columns or sensors. Export fewer.`,
  tooManyValues:
    'The file has too many rows for its number of sensors. Export fewer sensors or a shorter period.',
  mostlyUntimed:
    'This is not a log that can be read: over 100,000 of its rows have no valid time, and few have one.',
  tooManyDates:
    'The date changes over a million times from one row to the next. Sort the rows by time, or export fewer.',
  nestedTooDeep: (limit: number) =>
    `This is not a log that can be read: its JSON is nested more than ${limit} deep.`,
  empty: 'The file is empty.',
  noTimes:
    'This is not a log: it has no rows with a date and a reading. Export it as CSV or JSON with full dates.',
  noReadings:
    'This is not a log: its rows have times, but no column holds numbers.',
  dateOrderUnknown: (date: string) =>
    `The date ${date} could be day first or month first, and nothing in the file tells which.`,
  mixedDateOrder: (one: string, other: string) =>
    `The file mixes day-first and month-first dates, such as ${one} and ${other}. Save it with one date format.`,
  commaUnclear: (column: string, value: string) =>
    `In "${column}", the comma of ${value} could mark decimals or thousands. Save the file without thousands separators, or with decimal points.`,
  commaSplitsNumbers:
    'The rows have more cells than the header, so commas seem to mark decimals as well as columns. Save the file with semicolons or decimal points.',
  headerChanges: (header: string) =>
    `The columns change partway through the file, at the header "${header}". Save each part as a file of its own.`,
};
