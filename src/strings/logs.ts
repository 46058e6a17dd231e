const ORDERS = {dmy: 'day first', mdy: 'month first', ymd: 'year first'};

export const logs = {
  unnamedColumn: (position: number) => `Column ${position}`,
  untitledBlock: (position: number) => `Block ${position}`,
  tooLarge: 'The file is over the limit of 100 MB. Export a shorter period.',
  lineTooLong:
    'A line or record is over 250,000 characters long. Export the log as CSV with one reading to a row.',
  tooManyColumns: (limit: number) =>
    `The file has more than ${limit} columns or sensors. Export fewer.`,
  tooManyValues:
    'The file has too many rows for its number of sensors. Export fewer sensors or a shorter period.',
  mostlyUntimed:
    'Over 100,000 rows have no valid time, and few have one. Export the log again with a date and time on each row.',
  tooManyDates:
    'The date changes over a million times from one row to the next. Sort the rows by time, or export fewer.',
  nestedTooDeep: (limit: number) =>
    `The JSON is nested more than ${limit} deep. Export the log as a plain list of records.`,
  empty: 'The file is empty.',
  noTimes:
    'This is not a log: it has no rows with a date and a reading. Export it as CSV or JSON with full dates.',
  noReadings:
    'The rows have times, but no column holds any readings as plain numbers.',
  noRowsYet: 'The file has a header, but no rows yet.',
  timeIsACount: (cell: string) =>
    `The times, such as ${cell}, are counts and not dates. Set the logger's clock, and export the log with full dates.`,
  timeHasNoDate: (cell: string) =>
    `The times, such as ${cell}, have no date. Export the log with full dates.`,
  unknownTimeForm: (cell: string) =>
    `The time "${cell}" is not a full date in a known form. Export the log with times such as 2026-03-14 08:00.`,
  unknownRowForm: (line: string) =>
    `A time and a reading cannot be told apart in rows such as "${line}". Export the log as CSV.`,
  rowsHaveNoTime: (line: string) =>
    `Rows such as "${line}" have no date and time in a known form. Export the log with a time such as 2026-03-14 08:00 on each row.`,
  timesAcross:
    'The times run across the top of the table. Save it with a row for each time.',
  noRecords: 'The file holds no records with a time and a reading.',
  onlySummaries:
    'The file holds only daily summaries, and no single readings. Export the readings themselves, if the logger keeps them.',
  damagedJson:
    'The JSON is damaged in too many places, or outside its records. Fetch or export the file again.',
  notText:
    "The file is in a binary format. Export it from the logger's own program as CSV or .xlsx.",
  markup:
    'The file is XML, rich text or a web page. Export the log as CSV, JSON or .xlsx instead.',
  pdf: 'Readings cannot be taken from a PDF. Export the log as CSV or .xlsx instead.',
  archive:
    'The file is an archive, or a document other than an .xlsx workbook. Unpack it, or save it as .xlsx or CSV.',
  oldWorkbook:
    'This is an old .xls workbook, or one with a password. Save it as .xlsx with no password, or as CSV.',
  damagedWorkbook:
    'The workbook is damaged or cut off. Fetch or export it again.',
  workbookTooLarge:
    'The workbook is over the limit of 100 MB when unpacked. Export a shorter period, or save it as CSV.',
  tooManySheets: (limit: number) =>
    `The workbook has more than ${limit} sheets. Export fewer.`,
  dateOrderUnknown: (date: string, orders: (keyof typeof ORDERS)[]) =>
    `The date ${date} could be ${orders.map(order => ORDERS[order]).join(' or ')}, and nothing in the file tells which.`,
  mixedDateOrder: (one: string, other: string) =>
    `The file mixes day-first and month-first dates, such as ${one} and ${other}. Save it with one date format.`,
  commaUnclear: (column: string, value: string) =>
    `In "${column}", the comma of ${value} could mark decimals or thousands. Save the file without thousands separators, or with decimal points.`,
  commaSplitsNumbers:
    'The rows have more cells than the header, so commas seem to mark decimals as well as columns. Save the file with semicolons or decimal points.',
  nameMissing: (position: number, cell: string) =>
    `The header is a name short, and column ${position} always holds ${cell}, so the names may stand over the wrong columns. Give every column a name.`,
  cellsLost: (line: string) =>
    `Rows such as "${line}" lack a cell, so their readings stand in the wrong columns. Save the file with an empty cell for each missing reading.`,
  tablesSideBySide:
    'The file has several tables side by side, each with times of its own. Save each as a file of its own.',
  headerChanges: (header: string) =>
    `The columns change partway through the file, at the line "${header}". Save each part as a file of its own.`,
};
