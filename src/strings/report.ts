import {counted} from 'tools/format';

/** The words of the cold chain rules, and the texts of the report. */
export const report = {
  verdict: {
    alarm: 'Alarm',
    incomplete: 'Incomplete',
    noAlarm: 'No alarm',
    noData: 'No data',
  },
  reason: {
    alarms: (amount: number) => counted(amount, 'alarm'),
    possibleAlarms: (amount: number) => counted(amount, 'possible alarm'),
    gaps: (time: string) => `${time} with no readings`,
    conflicts: (amount: number) =>
      `${counted(amount, 'conflicting row')} outside the limits`,
    sparse: (spacing: string) =>
      `Readings are ${spacing} apart, which is too sparse`,
    stuck: (time: string) => `The probe may be stuck: one value for ${time}`,
    zoneUnknown: "The log's time zone is not confirmed",
    logUnread: 'A log file could not be read',
    settingLost: 'A saved setting was lost',
    otherProbe: 'Another probe of this device is not judged',
    clockReset: "The logger's clock was reset, so some dates are wrong",
    clockAhead: "The log's clock is ahead: check the device's time and zone",
    outside: (time: string) => `${time} outside the range`,
    neverOutside: 'No recorded time outside the range',
    noData: 'No readings in this period',
  },
  /** `brief` stands beside the verdict, and `advice` says what to do. */
  doubts: {
    gap: {
      brief: 'readings are missing',
      advice:
        "Sync, or find the missing log. If there is none, check the logger's power.",
    },
    sparse: {
      brief: 'too few readings',
      advice: 'Set the logger to record more often.',
    },
    stuck: {
      brief: 'probe may be stuck',
      advice:
        'Check the probe against another thermometer. If it is right, accept the stretch with a review.',
    },
    clock: {
      brief: 'wrong clock',
      advice: "Set the logger's clock, or correct its zone under History.",
    },
    conflict: {
      brief: 'rows disagree',
      advice:
        "Look at the conflicting rows in the report, and check the logger's clock.",
    },
    zoneUnknown: {
      brief: 'time zone not confirmed',
      advice: "Say which zone the logger's clock is in.",
    },
    logUnread: {
      brief: 'a log is not read',
      advice: 'Sync again, or look at the file under History.',
    },
    settingLost: {
      brief: 'a setting was lost',
      advice:
        "Check this device's settings, then dismiss the notice on its screen.",
    },
    otherProbe: {
      brief: 'another probe is not judged',
      advice: 'Give every probe a profile, or mark it as not in use.',
    },
  },
  /** Why a probe has no verdict. */
  unjudged: {
    noProfile: 'No profile',
    notInUse: 'Not in use',
    unit: 'Unit not confirmed',
    noProbe: 'No temperature',
  },
  named: (probe: string, words: string) => `${probe}: ${words}`,
  asOf: (time: string) => `as of ${time}`,
  noDataSince: (time: string) => `No data since ${time}`,
  notReviewed: 'Not reviewed',
  wrongDate: "The logger's clock was wrong, so the true time is unknown",
  suspect: 'Suspect reading: check the probe',
  outcome: {
    alarm: 'Alarm',
    possible: 'Possible alarm',
    notYet: 'No alarm yet',
    short: 'Too short for an alarm',
  },
  endedBy: {
    inRange: 'Back inside the limit',
    gap: 'Ran into a gap',
    limitsChanged: 'Limits were changed',
    endOfData: 'Still out at the last reading',
  },
  profile: {
    'vaccine-fridge': {
      name: 'Vaccine fridge',
      basis: 'Limits based on CDC vaccine storage guidance',
    },
    'vaccine-fridge-f': {
      name: 'Vaccine fridge (°F)',
      basis:
        'Limits based on CDC vaccine storage guidance, as °F forms print it',
    },
    'who-fridge': {
      name: 'Vaccine fridge (WHO)',
      basis: 'Limits based on the WHO 30-day recorder',
    },
    'vaccine-freezer': {
      name: 'Vaccine freezer',
      basis: 'Limits based on CDC vaccine storage guidance',
    },
    'ultra-cold': {
      name: 'Ultra-cold freezer',
      basis: 'Limits based on ultra-cold vaccine storage',
    },
    'food-chilled': {
      name: 'Chilled food',
      basis: 'Limits based on the FDA Food Code',
    },
    'food-frozen': {
      name: 'Frozen food',
      basis: 'Limits based on EU rules for quick-frozen food',
    },
    'food-frozen-transport': {
      name: 'Frozen food in transport',
      basis: 'Limits based on EU rules for quick-frozen food in transport',
    },
    room: {
      name: 'Room temperature',
      basis: 'Limits based on USP controlled room temperature',
    },
    custom: {name: 'Custom limits', basis: 'Limits set by the user'},
  },
  range: {
    between: (min: string, max: string) => `${min} to ${max}`,
    upTo: (max: string) => `${max} or colder`,
    from: (min: string) => `${min} or warmer`,
    open: 'Any temperature',
  },
  limit: {
    high: {
      beyond: (limit: string) => `Above ${limit}`,
      atOrBeyond: (limit: string) => `At or above ${limit}`,
    },
    low: {
      beyond: (limit: string) => `Below ${limit}`,
      atOrBeyond: (limit: string) => `At or below ${limit}`,
    },
  },
  rule: {
    atOnce: (limit: string) => `${limit}, even for one reading`,
    single: (limit: string, delay: string) =>
      `${limit} for ${delay} at a stretch`,
    cumulative: (limit: string, delay: string) =>
      `${limit} for ${delay} in total`,
  },

  title: 'Temperature report',
  trimmed: (span: string) =>
    `Trimmed by hand. The log runs from ${span}, and readings outside the period are not judged.`,
  span: (start: string, end: string) => `${start} to ${end}`,
  none: '–',
  facts: {
    site: 'Site',
    programme: (number: string) => `Programme number ${number}`,
    device: 'Device',
    file: 'Log file',
    serial: (serial: string) => `Serial ${serial}`,
    probe: 'Probe',
    period: 'Period',
    trimmed: 'Trip',
    zone: 'Time zone',
    limits: 'Storage range',
    rules: 'Alarm rules',
    profile: 'Profile',
    clock: 'Clock',
    drift: (time: string, isAhead: boolean) =>
      `The device's clock is ${time} ${isAhead ? 'ahead of' : 'behind'} the phone's. Readings are dated by the device's.`,
    retired: (probe: string, time: string) =>
      `${probe}, marked as not in use on ${time}`,
    advice: 'What to do',
    changed: 'Changes',
    changes: (amount: number) =>
      `The limits were changed ${amount === 1 ? 'once' : `${amount} times`} in this period. The latest are above; see "Changes of limits".`,
    unreviewed: (amount: number) => `${counted(amount, 'alarm')} not reviewed`,
  },
  figures: {
    min: 'Minimum',
    max: 'Maximum',
    mean: 'Mean',
    byTime: 'Weighted by time',
    mkt: 'Mean kinetic temperature (MKT)',
    mktWindow: (time: string) => `Over ${time} of readings`,
    coverage: 'Coverage',
    gaps: (amount: number) => (amount ? counted(amount, 'gap') : 'No gaps'),
    outside: 'Outside the range',
    belowAbove: (below: string, above: string) =>
      `${below} below, ${above} above`,
  },
  chart: {
    title: (unit: string) => `Temperature, ${unit}`,
    empty: 'No readings',
    range: 'Storage range',
    limit: 'Alarm limit',
    alarm: 'Alarm',
    excursion: 'Other excursion',
    gap: 'No readings',
  },
  record: {
    title: 'Excursion record',
    steps: [
      'Mark the stock "Do not use".',
      'Keep it cold, in a unit that works. Do not throw it away.',
      'Call the maker or the immunisation programme.',
    ],
    unit: 'Unit',
    lastGood: 'Last good reading',
    noGood: 'None on record',
    reading: (value: string, time: string) => `${value} on ${time}`,
    out: 'Out of range',
    stillOut: 'the last reading, and still out',
    peak: {high: 'Warmest', low: 'Coldest'},
    duration: 'Duration',
    lasted: (time: string, unknown: string | false) =>
      unknown ? `${time}, plus ${unknown} with no readings` : time,
    earlier: 'Earlier excursions',
    earlierCount: (amount: number, total: string, since: string) =>
      `${amount > 0 ? `${amount}, for ${total} in total,` : 'None'} since ${since}`,
    together: 'Out at the same time',
    note: 'Latest note',
    noNote: 'Not reviewed yet',
    stock: 'Stock',
    caseNumber: 'Case number',
    outcome: 'Outcome',
    outcomes: {
      waiting: 'Waiting for advice',
      keep: 'Told to keep the stock',
      discard: 'Told to discard the stock',
      noStock: 'No stock was affected',
    },
    awaiting: (amount: number) =>
      `${counted(amount, 'alarm')} waiting for advice`,
    noRuling:
      'This page records temperatures. Only the maker or the programme can say whether the stock may be used.',
  },
  probes: {
    title: 'Probes',
    head: [
      'Probe',
      'Profile',
      'Minimum',
      'Maximum',
      'Outside range',
      'Verdict',
    ],
  },
  withdrawals: {
    title: 'Settings that were withdrawn',
    head: ['Saved', 'Setting', 'Withdrawn'],
    count: (amount: number) =>
      `${counted(amount, 'setting')} withdrawn as a mistake`,
    profile: (name: string, limits: string) => `Profile: ${name}. ${limits}`,
    limit: (sides: string[]) => `Alert limit: ${sides.join('; ') || 'None'}`,
    offset: (offset: string) => `Offset: ${offset}`,
    reason: (initials: string, reason: string) => `${initials}: ${reason}`,
  },
  withdrawnAlerts: {
    title: 'Alerts that a correction took away',
    head: ['Start', 'End', 'Alert'],
    count: (amount: number) =>
      `${counted(amount, 'alert')} taken away by a correction`,
  },
  doubtful: {
    title: 'Sparse or stuck readings',
    head: ['From', 'To', 'Length', 'Doubt'],
    sparse: (spacing: string) => `Too sparse: readings are ${spacing} apart`,
    stuck: (value: string) => `Probe may be stuck at ${value}`,
    accepted: (value: string) => `Stood at ${value}, accepted by a review`,
  },
  changes: {
    title: 'Changes of limits',
    head: [
      'In force from',
      'Profile',
      'Storage range',
      'Alarm rules',
      'Initials',
    ],
    before: 'Start of the period',
  },
  excursions: {
    title: 'Excursions',
    head: ['Start', 'End', 'Limit', 'Time out', 'Peak', 'Result'],
    empty: 'No reading was beyond an alarm limit.',
    open: 'Still open',
    awaitsReview: 'Alarm, not reviewed',
    alarmAt: (time: string) => `Alarm raised ${time}`,
    unknown: (time: string) => `Plus ${time} with no readings`,
    crossesEdge: 'Runs beyond this period and is shown whole',
    review: (initials: string, time: string, note: string) =>
      `${initials}, ${time}: ${note}`,
    outgrown: (review: string) =>
      `Does not cover this alarm, which grew after it was written. ${review}`,
  },
  misdated: {
    title: 'Alarms with a wrong date',
    count: (amount: number) =>
      `${counted(amount, 'alarm')} with a wrong date may belong in a gap`,
  },
  otherNotes: {
    title: 'Notes on excursions that the readings no longer show',
    head: ['Excursion began', 'Note'],
    count: (amount: number) =>
      `${counted(amount, 'review')} of alarms that are no longer in the readings`,
  },
  gaps: {
    title: 'Gaps',
    head: ['From', 'To', 'Length'],
    empty: 'Readings cover the whole period.',
  },
  conflicts: {
    title: 'Conflicting rows outside the limits',
    head: ['Time', 'Earlier row', 'Last row'],
  },
  days: {
    title: 'Day by day',
    checkedBy: 'Checked by',
    sparseTitle: 'Day by day, without the days that have no readings',
    head: [
      'Day',
      'Verdict',
      'Minimum',
      'Maximum',
      'Mean',
      'Below range',
      'Above range',
      'Coverage',
    ],
  },
  checks: {
    title: 'Daily checks',
    head: [
      'Time',
      'Initials',
      'Current',
      'Minimum',
      'Maximum',
      'Covers from',
      'Verdict',
    ],
    empty: 'No check was recorded in this period.',
    notSynced: 'log not read first',
  },
  calibration: {
    title: 'Adjusted readings',
    head: ['Adjusted on', 'Offset added to readings from then on', 'Initials'],
    empty: 'No offset was applied.',
  },
  sources: {
    title: 'Source files',
    head: ['File', 'Bytes', 'Skipped rows'],
    andMore: (name: string, more: number) =>
      more > 0 ? `${name} and ${counted(more, 'more file')}` : name,
    hash: (sha256: string) => `SHA-256 ${sha256}`,
    joined:
      'Joined from several downloads of a log that drops its oldest rows. The size and SHA-256 are those of the joined copy, not of a file on the device.',
    unread: (why: string) => `Not judged. ${why}`,
    empty: 'No log file: live readings only.',
    unreadable: (amount: number, probe: string) =>
      `In these files, ${counted(amount, 'row')} held no reading from ${probe}.`,
  },
  more: (amount: number) =>
    `${amount} more are not listed. They count in every figure. A report on a shorter period lists them.`,
  liveReadings:
    'Live readings taken by the phone count beside the rows of the log.',
  method:
    'A reading holds until the next one if that comes within two and a half logging intervals. Any other time is a gap, which is unknown and never counted as in range. Readings are not smoothed. Mean kinetic temperature (MKT) uses ΔH/R = 10000 K and has no part in the verdict. The limits come from published summaries of the standards, and this report is no certificate.',
  missingGlyphs:
    'A character that the font lacks is printed as its Unicode number, such as [U+51B7].',
  signing: {title: 'Sign-off', lines: ['Name', 'Signature', 'Date']},
  madeBy: (version: string, time: string) =>
    `Made by Mondev ${version} on ${time}`,
  page: (page: number, pages: number) => `Page ${page} of ${pages}`,
};
