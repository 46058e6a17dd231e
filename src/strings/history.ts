import {counted} from 'tools/format';

export const history = {
  title: 'History',
  sync: 'Sync',
  cancelSync: 'Cancel sync',
  syncing: "Reading the device's log",
  neverSynced: 'Not synced yet',
  notSyncedHere: 'Not synced on this phone yet',
  synced: (when: string) => `Synced ${when}`,
  since: (date: string) => `Logged readings since ${date}`,
  firstSync: "Sync copies the device's log to this phone.",
  noLog: 'No logged readings yet',
  taken: (files: number) =>
    files === 0
      ? 'History is up to date'
      : `Synced ${counted(files, 'log file')}`,
  notAllRead: 'Synced, but not every log could be read',
  syncFailed: 'Sync did not finish',
  unread: (name: string) => `Can't read ${name}`,
  oversized: (limit: string) =>
    `It is larger than ${limit}, so Sync leaves it out. Have the device begin a new log file.`,
  ignore: 'It is not a log',
  ignoreLabel: (name: string) => `It is not a log: ${name}`,
  drift: (time: string, isFast: boolean) =>
    `The device's clock is ${time} ${isFast ? 'ahead of' : 'behind'} this phone's`,
  driftText:
    'Its readings and alarms are timed by its own clock. Set whichever clock is wrong.',
  zoneQuestion: {
    title: 'Which time zone?',
    text: "The log states no zone, and its times fit neither this phone's nor UTC. Until you choose one, alarms may be shown at the wrong time.",
    choose: 'Choose the zone',
  },
  garbled: 'It did not arrive as a whole log file. Tap Sync to fetch it again.',
  recoveredTime: 'Time',
  logOnly: 'Only in the log',
  showAll: (count: number) => `Show all ${count} from the log`,
  showFewer: 'Show fewer',
  dateQuestion: {
    title: 'Day or month first?',
    text: (name: string) =>
      `The dates in ${name} can be read in more than one way. How does this device write 3 April?`,
  },
  dateOrders: {dmy: 'Day first', mdy: 'Month first', ymd: 'Year first'},
  dateExamples: {dmy: '03/04', mdy: '04/03', ymd: '26-04-03'},
  unitQuestion: {
    title: 'Which unit?',
    text: (name: string) =>
      `The log gives no unit for “${name}”, so it is not checked against limits yet.`,
    sample: (value: number) => `Its last value is ${value}.`,
  },
  settings: {
    times: 'Times in the log',
    clock: 'Device clock',
    timesHint:
      'These apply when a log does not state them. A change reads the stored files again.',
    noZone: 'Not known yet',
    phoneZone: "This phone's time zone",
    otherClock: 'Another zone or a fixed offset',
    zoneLabel: 'Zone or offset',
    zoneHint: 'Such as Europe/Berlin or +02:00',
    unknownZone:
      'Enter a zone such as Europe/Berlin, or an offset such as +02:00',
    dateOrder: 'Date order',
    askDateOrder: 'Ask when it is unclear',
    columns: 'Columns',
    noUnit: 'no unit',
    joins: (label: string) => `Shown in the ${label} chart`,
    ownSeries: 'Shown in a chart of its own',
    kind: 'What it measures',
    unit: 'Unit in the log',
    reading: 'Chart that shows it',
    noReading: 'A chart of its own',
    kinds: {
      temperature: 'Temperature',
      humidity: 'Humidity',
      level: 'Level',
      other: 'Other',
    },
    sources: 'Source files',
    noSources: 'No log files yet. Tap Sync while the device is online.',
    readingSources: 'Reading the stored files',
    sourcesFailed:
      "Can't read the stored files. Check that the phone has free space.",
    showOlder: 'Show older files',
    skipped: (rows: number) => `${counted(rows, 'row')} skipped`,
    joined: 'Joined from versions of a log that drops its oldest rows',
    recovered: 'Readings saved from a copy that was damaged',
    span: (first: string, last: string) =>
      first === last ? first : `${first} to ${last}`,
  },
  calibration: {
    title: (label: string) => `Adjust reading: ${label}`,
    sensorReads: (time: string) => `The sensor at ${time}, with no offset`,
    reference: 'Your reference instrument reads',
    hint: 'Let both settle side by side first.',
    preview: (offset: string) =>
      `The offset will be ${offset} from this reading on. Earlier readings stay as they are.`,
    save: 'Save offset',
    saved: (offset: string) => `Offset set to ${offset}`,
    farTitle: 'That is far from the sensor',
    far: (offset: string) =>
      `Every reading from now on would change by ${offset}. Check the number, its unit and its decimal point.`,
    saveAnyway: 'Save it anyway',
    withdraw: 'Withdraw',
    withdrawLabel: (offset: string) => `Withdraw the offset of ${offset}`,
    withdrawText: (offset: string) =>
      `Was the offset of ${offset} a mistake? Past readings will be shown and judged without it, and reports will list the withdrawal.`,
    withdrawConfirm: 'Withdraw offset',
    withdrawn: 'Offset withdrawn',
    withdrawal: (
      offset: string,
      date: string,
      initials: string,
      reason: string,
    ) => `${offset} was withdrawn on ${date} by ${initials}: ${reason}`,
    remove: 'Stop using an offset',
    current: (date: string) => `Offset since ${date}`,
    earlier: (date: string) => `Earlier, from ${date}`,
    noReading:
      'Adjusting needs a reading from the last hour. Bring the device online, or sync it.',
    noUnit: "Confirm this temperature's unit first, on the device's page.",
  },
};
