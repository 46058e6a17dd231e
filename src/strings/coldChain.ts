/** The cold chain screens. The words of the rules themselves are in `report`. */
export const coldChain = {
  title: 'Cold chain',
  start: 'Pick what is stored here, for alarms and reports',
  sync: 'Sync now',
  reading: 'Reading the history',
  mkt: (window: string) => `Mean kinetic, over ${window}`,
  notWatched: 'This device is not being watched',
  headline: {
    checking: 'Checking the log',
    reviewed: 'Alarm, reviewed',
    stillOut: 'Alarm, still out of range',
    outOfRange: 'Out of range',
    notYet: 'No alarm yet',
    inRange: (asOf: string) => `In range as of ${asOf}`,
    dated: (alarm: string, start: string) => `${alarm}, from ${start}`,
    undated: (alarm: string) => `${alarm}, while the logger's clock was wrong`,
    catchUp: 'Mondev catches up from the log when it reaches the device.',
    window: (since: string | false, asOf: string) =>
      since ? `Since ${since}, as of ${asOf}` : `As of ${asOf}`,
    blocked: {
      unit: {
        title: 'Unit not confirmed',
        text: 'Nothing is judged until you say whether the log is in °C or °F.',
      },
      noProbe: {
        title: 'No temperature',
        text: 'The chosen probe has no readings on this phone. Sync, or choose another under Profile.',
      },
      unreadable: {
        title: "Can't read the history",
        text: 'There is no verdict until it can be read. Check that the phone has free space.',
      },
    },
  },
  liveOnly: {
    text: (probe: string) =>
      `No column of the log is matched to ${probe}, so the time when Mondev is closed stays unknown.`,
    match: 'Match a column',
  },
  profile: {
    title: 'Profile',
    ask: 'What is stored here?',
    probe: 'Probe',
    first: 'Earlier readings are judged too.',
    later: 'A change counts from now, and the report lists it.',
    otherProbe: 'Another probe is judged from its first reading.',
    anyReading: (range: string) => `${range}. Alarm on any reading outside.`,
    withRules: (range: string, rules: string[]) =>
      `${range}. Alarm: ${rules.map(rule => rule[0].toLowerCase() + rule.slice(1)).join(', or ')}.`,
    summary: (
      name: string,
      limits: string,
      probe: string | undefined,
      basis: string,
    ) => `${name}, ${limits} ${basis}.${probe ? ` Probe: ${probe}.` : ''}`,
    custom: 'Your own range, limits and delays',
    unlikely: {
      title: (name: string) => `Use ${name}?`,
      body: (reading: string, range: string) =>
        `The probe reads ${reading}, and this range is ${range}. The first profile also judges earlier readings, and its alarms stay on record.`,
      confirm: 'Use this profile',
    },
    stop: {
      title: 'Stop watching',
      blocked: 'Review every alarm first',
      ask: 'Stop watching?',
      body: 'There will be no cold chain alarms or reminders for this device. Its history, notes and checks are kept. If you start again, the time between is judged too.',
    },
  },
  rules: {
    title: 'Custom limits',
    range: 'Storage range',
    rangeHint: 'Leave an end empty if it has no limit.',
    ends: {low: 'Lowest', high: 'Highest'},
    rule: (number: number) => `Alarm ${number}`,
    remove: (number: number) => `Remove alarm ${number}`,
    add: 'Add an alarm',
    side: 'Side',
    sides: {low: 'Too cold', high: 'Too warm'},
    limit: 'Limit',
    delay: 'Only after',
    minutes: 'min',
    mode: 'How the time counts',
    modes: {single: 'At a stretch', cumulative: 'In total'},
    totalHint: 'Adds up every excursion since the first reading.',
    limitIsOut: 'Exactly on the limit counts too',
    fix: 'Correct the marked fields',
    implausible: 'That is not a storage temperature',
    badDelay: 'Enter minutes, such as 30',
    order: 'Must be below the highest',
    noRange: 'Enter at least one end',
    wrongSide: 'The whole range would be an alarm',
    unwatched: {
      low: 'Add a "Too cold" alarm, or leave this empty',
      high: 'Add a "Too warm" alarm, or leave this empty',
    },
  },
  excursion: {
    lasted: (limit: string, time: string) => `${limit} for ${time}`,
    brief: (start: string, peak: string) => `${start} · peak ${peak}`,
    none: 'None in this period',
    reviewed: 'Reviewed',
    withdrawn: 'No longer in the readings',
    withdrawnWhy:
      'The probe, the log or its settings changed after this alarm was raised. Say what happened to close it.',
    showMore: (left: number) => `Show more (${left})`,
    peak: (value: string, time: string) => `${value} at ${time}`,
    facts: {start: 'Start', end: 'End', peak: 'Peak', rule: 'Rule'},
  },
  review: {
    toReview: 'To review',
    title: 'Review',
    next: (waiting: number) =>
      waiting > 1 ? 'Review the latest alarm' : 'Review alarm',
    all: (amount: number) => `Review all ${amount} with one note`,
    many: (amount: number) => `${amount} alarms`,
    longest: (excursion: string, start: string) =>
      `Longest: ${excursion}, from ${start}.`,
    manyHint: 'Your note is recorded on each of them.',
    notes: 'Notes',
    note: 'What happened, and what was done',
    noNote: 'Write a short note',
    save: 'Save review',
    saveNote: 'Add note',
    saved: 'Review saved',
  },
  initials: 'Initials',
  noInitials: 'Enter your initials',
  check: {
    title: 'Daily check',
    syncing: "Reading the device's log",
    current: 'Now',
    since: (time: string) => `Since ${time}`,
    unreviewed: 'Saving this check does not clear an alarm.',
    notSynced: 'The log could not be read',
    incomplete: (why: string) =>
      `${why} A check saved now is marked incomplete.`,
    save: 'Save check',
    saved: 'Check saved',
    none: 'No check yet',
    last: (time: string, initials: string) =>
      `Last check ${time} by ${initials}`,
    figures: (verdict: string, current: string, min: string, max: string) =>
      `${verdict}. Read ${current}, range ${min} to ${max}`,
  },
  reminder: {
    row: 'Daily reminder',
    at: (time: string) => `Every day at ${time}`,
    hint: 'You are not reminded on a day when the check is already done.',
    title: 'Daily temperature check',
    body: (device: string) => `Time to check ${device}.`,
  },
  report: {
    title: 'Report',
    period: 'Period',
    periods: {
      lastMonth: 'Last month',
      thisMonth: 'This month',
      lastWeek: 'Last 7 days',
      dates: 'Other dates',
    },
    useDates: 'Use these dates',
    preview: 'The report will say',
    make: 'Save and share PDF',
    making: 'Making the report',
    saved: 'Saved to My Files',
    failed: 'The report could not be made. Try again.',
    fileName: (name: string, first: string, last: string) =>
      `${name} report ${first} to ${last}.pdf`,
  },
  log: {
    title: 'Cold chain report',
    noTemperature: 'No temperature in this log',
    noTemperatureHelp:
      'A verdict needs a column of temperatures. If one was not recognised, correct it in the history settings of its device.',
    column: 'Column',
    askUnit: (column: string) => `Is ${column} in °C or °F?`,
    whyUnit: 'The file does not say, and nothing is judged until you do.',
    unit: 'Unit',
    askProfile: 'Pick a profile to get a verdict',
    failed: 'The log could not be judged.',
    calibrated: "The device's calibration is applied to these readings.",
    judging: 'Judging the log',
    leftOut: (skipped: number, unreadable: number) =>
      `Rows with no valid time: ${skipped}. Rows with no reading: ${unreadable}.`,
  },
  alert: {
    title: {high: 'Alarm, too warm', low: 'Alarm, too cold'},
    ongoing: (start: string) =>
      `Reached {0} against a limit of {1}. Out since ${start}.`,
    undated:
      "Reached {0} against a limit of {1}, while the logger's clock was wrong.",
    ended: (start: string, time: string) =>
      `Reached {0} against a limit of {1}. Out for ${time} from ${start}.`,
    more: (latest: string, others: number) =>
      `${latest} The log shows ${others} more before it.`,
  },
};
