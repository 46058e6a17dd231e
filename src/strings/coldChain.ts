import {counted} from 'tools/format';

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
    now: {high: 'Too warm now', low: 'Too cold now'},
    lasted: (time: string) => `for ${time}`,
    probe: (name: string) => `Probe: ${name}`,
    invite: 'Pick a profile for alarms',
    startAfresh: 'If the gap stays, a daily check starts afresh.',
    notYet: 'No alarm yet',
    inRange: (asOf: string) => `In range as of ${asOf}`,
    dated: (alarm: string, start: string) => `${alarm}, from ${start}`,
    undated: (alarm: string) => `${alarm}, while the logger's clock was wrong`,
    catchUp: 'Mondev catches up from the log when it reaches the device.',
    window: (since: string | false, asOf: string) =>
      since ? `Since ${since}, as of ${asOf}` : `As of ${asOf}`,
    unjudged: {
      noProfile: 'Pick a profile for this probe, or mark it as not in use.',
      notInUse: 'This probe is not judged.',
      unit: 'Nothing is judged until you say whether the log is in °C or °F.',
      noProbe:
        'This probe has no readings on this phone. Sync, or mark it as not in use under Profile.',
    },
    unreadable: {
      title: "Can't read the history",
      text: 'There is no verdict until it can be read. Check that the phone has free space.',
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
    anyReading: (range: string) => `${range}. Alarm on any reading outside.`,
    withRules: (range: string, rules: string[]) =>
      `${range}. Alarm: ${rules.map(rule => rule[0].toLowerCase() + rule.slice(1)).join(', or ')}.`,
    summary: (name: string, limits: string, basis: string) =>
      `${name}, ${limits} ${basis}.`,
    heading: (probe: string, reading: string | false) =>
      reading ? `${probe}, about ${reading}` : probe,
    custom: 'Your own range, limits and delays',
    notInUse: 'No alarms. If you use it again, the time between is judged too.',
    choose: 'Choose a profile',
    change: 'Change',
    suggested: 'Suggested',
    noChoice: 'Choose a profile, or Not in use',
    reviewFirst: "Review this probe's alarms first",
    far: {
      title: 'These limits are far from the readings',
      text: (probe: string, reading: string, limits: string) =>
        `${probe} usually reads ${reading}, and you chose ${limits} Check the profile and the unit.`,
      confirm: 'Save anyway',
    },
  },
  profileHistory: {
    title: 'Profile history',
    confirm: 'Withdraw profile',
  },
  record: {
    call: 'What the call asks for',
    optional: 'Stock, case number and outcome are optional.',
    covers: (unit: string) => `Also cover ${unit}`,
    close: 'Record the advice',
    share: 'Share as one page',
    fileName: (name: string, day: string) => `${name} excursion ${day}.pdf`,
  },
  stuck: {
    title: 'Probe may be stuck',
    stood: (value: string, time: string) => `Stood at ${value} for ${time}`,
    review: 'Review the stuck reading',
    hint: 'A working probe seldom stands this still. Accept the stretch only if another thermometer or record shows that the temperature was right.',
    accept: 'Accept these readings',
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
    use: 'Use these limits',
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
    outgrown: 'Longer or worse than reviewed',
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
    failed: 'The review could not be saved. Try again.',
  },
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
    changed:
      'The result has changed since it was shown. Look at it, and sign again.',
    failed:
      'The check could not be stored. Make sure that the phone has free space.',
    none: 'No check yet',
    last: (time: string, initials: string) =>
      `Last check ${time} by ${initials}`,
    figures: (verdict: string, current: string, min: string, max: string) =>
      `${verdict}. Read ${current}, range ${min} to ${max}`,
  },
  today: {
    title: "Today's check",
    count: (done: number, all: number) => `${done} of ${all}`,
    signed: (time: string, initials: string) =>
      `Signed at ${time} by ${initials}`,
    colleagues: 'Sign as',
    sign: 'Sign all',
    saved: (amount: number) => `Check signed for ${counted(amount, 'unit')}`,
    open: (name: string) => `Open ${name}`,
    emptyTitle: 'Nothing to check',
    emptyText:
      'Pick a profile for a fridge or freezer, and it joins the round.',
  },
  reminder: {
    row: 'Daily reminder',
    at: (days: string, times: string[]) => `${days} at ${times.join(' and ')}`,
    everyDay: 'Every day',
    weekdays: [
      'Monday',
      'Tuesday',
      'Wednesday',
      'Thursday',
      'Friday',
      'Saturday',
      'Sunday',
    ],
    hint: 'One reminder serves all the units here. It skips a round that is already done.',
    first: 'Time',
    second: 'Second round',
    none: 'None',
    days: 'Days',
    noDays: 'Choose at least one day',
    title: 'Daily temperature check',
    body: (names: string[]) =>
      `Time to check ${names.length > 1 ? `${names.length} units` : names[0]}.`,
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
    noProbe:
      'No probe is judged in this period, so there is nothing to report. Choose another period, or a profile.',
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
      'A verdict needs a column of temperatures. If one was not recognised, correct it under Clock and columns.',
    askProfile: 'Pick a profile to get a verdict',
    calibrated: "The device's calibration is applied to these readings.",
    leftOut: (skipped: number, unreadable: number) =>
      `Rows with no valid time: ${skipped}. Rows with no reading: ${unreadable}.`,
  },
};
