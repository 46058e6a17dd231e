import {counted} from 'tools/format';

export const tanks = {
  title: 'Tank',
  daysLeft: (days: number) =>
    days === 1 ? 'about 1 day left' : `about ${days} days left`,
  hoursLeft: (hours: number) =>
    hours < 1
      ? 'less than an hour left'
      : `about ${counted(hours, 'hour')} left`,
  tankfuls: (count: string) => `${count} tankfuls`,
  filling: {
    plain: 'filling',
    fullIn: (time: string) => `full in about ${time}`,
    fullNow: 'about to be full',
    rate: 'Filling at',
    aMinute: (amount: string) => `${amount} a minute`,
    anHour: (amount: string) => `${amount} an hour`,
    nearlyFull: 'Nearly full',
    stop: 'Be ready to stop the flow.',
  },
  orEcho: (title: string) => `${title}, or a false echo`,
  suddenDrop: {
    title: 'Sudden drop',
    body: (amount: string) =>
      `The level fell by ${amount} at once and stayed there. Look for a burst or an open valve. If the water is still there, the sensor is at fault.`,
  },
  underADay: 'less than a day left',
  overAYear: 'over a year left',
  noneLeft: 'none left to draw',
  badge: {
    needsSetup: 'Needs tank setup',
    outOfRange: 'Level outside the tank',
    noLowLevel: 'No low level set',
    lowLevel: (amount: string) => `Alerts below ${amount}`,
    was: (amount: string, when: string) => `${amount} on ${when}`,
  },
  panel: {
    asOf: (when: string) => `As of ${when}`,
    noDaysLeft: (reason: string) => `Days left unknown. ${reason}.`,
    unsteady:
      'Its readings jump about, so the level may be wrong and alerts wait. Check the sensor for drops, webs or a loose mount.',
    room: 'Room for a delivery',
    use: 'Average use, last 7 days',
    perDay: (amount: string) => `${amount} a day`,
    lowOn: 'Likely to run low',
    pumped: 'If the pump does not run again.',
    order: 'Order water',
    by: (day: string) => `by ${day}`,
    now: 'Now',
    loadFits: (load: string) => `A load of ${load} fits`,
    notYet: 'Not yet',
    from: (day: string) => `from about ${day}`,
    noLowLevel: 'No low level',
    needsLowLevel:
      'Nothing will tell you when this tank runs low. Give its size, or a level to alert at.',
    setLowLevel: 'Set a low level',
    whichGallon: 'Which gallons?',
    gallonsDiffer:
      'The device only says “gal”. An imperial gallon is a fifth larger than a US one.',
    reading: 'Sensor readings',
    readingDetail: 'Chart, alert limits and calibration',
    around: (day: string) => `around ${day}`,
    drawing: (percent: string) => `The tank, ${percent} full`,
    low: 'Low',
    high: 'High',
    open: 'Use, refills and leaks',
    edit: 'Tank setup',
    addCapacity: {
      '%': 'Give its size to see how much it holds',
      L: 'Give its size to see how full it is',
    },
    waiting: 'The level shows here once the device reports.',
    inviteTitle: 'See what is left',
    invite: 'Give the capacity and height from the tank’s label, once.',
    setUp: 'Set up tank',
  },
  reminders: {
    lowSoon: {
      title: 'Likely to run low today',
      body: 'This is an estimate from recent use. Open Mondev on the tank’s Wi-Fi to check.',
    },
    order: {
      title: 'Order water today',
      body: 'At recent use, a later order would come after the tank runs low.',
    },
    nearlyFull: {
      title: 'Nearly full',
      body: 'At the rate it was filling, the tank is full within 2 minutes.',
    },
  },
  setup: {
    title: 'Tank setup',
    shape: 'Shape',
    change: 'Change',
    changeShape: 'Change shape',
    byShape: 'Measure its shape',
    units: {
      L: 'Litres',
      'US gal': 'US gal',
      'imp gal': 'Imperial gal',
      cm: 'cm',
      in: 'Feet and inches',
      feet: 'ft, in',
    },
    gallon: 'The device’s gallons',
    /** Short enough for a tile. */
    tiles: {
      verticalCylinder: 'Upright cylinder',
      horizontalFlat: 'Lying, flat ends',
      horizontalEllipsoidal: 'Lying, dished ends',
      horizontalHemispherical: 'Lying, round ends',
      rectangular: 'Box',
      coneBottom: 'Cone bottom',
      sphere: 'Sphere',
      table: 'Other, by table',
      capacity: 'From the label',
    },
    size: 'Size',
    inside: 'Measure inside the tank, up to the overflow.',
    drawing: (shape: string) => `${shape}, with its measurements`,
    capacity: 'Capacity',
    labelOptional: 'Of one tank. Leave out what you do not know.',
    height: 'Height when full',
    label: 'Of one tank with upright sides. For any other, measure its shape.',
    count: 'Number of tanks',
    countHint: 'How many alike are linked, and so share one level.',
    holds: (litres: string) => `Holds ${litres}`,
    table: {
      hint: 'Copy levels and volumes from the maker’s chart. The highest row is a full tank.',
      level: (row: number) => `Level ${row}`,
      litres: (row: number) => `Volume ${row}`,
      remove: (row: number) => `Remove row ${row}`,
      add: 'Add a row',
    },
    outlet: 'Outlet height',
    outletHint: 'Optional. Water below it does not count towards days left.',
    sensor: 'What does the device measure?',
    depth: {title: 'Depth of the water', detail: 'Rises as the tank fills'},
    distance: {
      title: 'Distance down to the water',
      detail: 'Falls as the tank fills',
    },
    sensorToBottom: 'Sensor to tank bottom',
    reads: (reading: string, meaning: string) =>
      `The device reads ${reading} now. ${meaning}.`,
    means: (litres: string, percent: string) =>
      `That is ${litres}, ${percent} full`,
    alerts: 'Alerts',
    low: 'Low level',
    high: 'High level',
    levelsHint: 'Leave one empty for no alert.',
    levelsIn: 'Give levels in',
    percent: 'Percent',
    more: 'More',
    moreDetail: 'Deliveries, outlet and quiet hours',
    truck: 'Truck load',
    lead: 'Delivery takes',
    days: 'days',
    deliveryHint:
      'With these, the tank says by when to order and from when a load fits.',
    doubts: {
      title: 'Is this right?',
      save: 'Save anyway',
      edit: 'Keep editing',
      outside: (reading: string) =>
        `The device has read ${reading}, which lies outside a tank of this size.`,
      belowOutlet: (amount: string) =>
        `The tank has been down to ${amount}, which is below this outlet.`,
      lowBelowOutlet: (low: string, outlet: string) =>
        `The outlet runs dry at ${outlet}, before the low level of ${low} is reached.`,
      alwaysLow: (most: string) =>
        `The tank has held at most ${most} lately, so it would always be low.`,
      alwaysHigh: (least: string) =>
        `The tank has held at least ${least} lately, so it would always be high.`,
    },
    checkFailed:
      'The readings could not be read, so this setup was not checked against them.',
    quietFrom: 'Quiet hours from',
    quietTo: 'Quiet hours until',
    quietHint:
      'When nobody draws water. A steady fall in these hours points to a leak.',
    saved: 'Tank saved',
    problems: {
      notSaved: 'Not saved yet. Check the marked fields.',
      needsMeaning: 'Choose one',
      level: {
        '%': 'Enter a number between 0 and 100',
        L: 'Enter an amount above 0, with no thousands mark',
      },
      overCapacity: (capacity: string) => `The tank takes at most ${capacity}`,
      needsHeight: 'Enter the height, which turns a level into a volume',
      needsNumber: {
        plain: 'Enter a number, with no thousands mark',
        inches: `Enter inches, or feet and inches such as 5'3"`,
      },
      leadDays: 'Enter 0 to 90 days',
      outletTooHigh: (height: string) =>
        `Must be below the full level of ${height}`,
      sensorTooLow: (height: string) =>
        `The sensor would be under water: the full level is ${height}`,
      highNotAbove: 'Must be above the low level',
    },
  },
  level: 'Level',
  volume: 'Volume',
  shaded: 'Shaded: the sensor was unsteady.',
  use: {
    title: 'Use per day',
    summary: (total: string, days: number) =>
      `${total} over the ${counted(days, 'day')} shown.`,
    most: (amount: string, day: string) =>
      ` The most was ${amount}, on ${day}.`,
    chart: 'Bars of use per day',
    hint: 'Tap a bar for its day. Pale bars are part days or estimates.',
    partial: 'Part of the day',
    estimated: 'Partly estimated',
  },
  refills: {
    title: 'Refills',
    none: 'None in this period.',
    more: (count: number) => `Show ${count} more`,
    added: (amount: string) => `+${amount}`,
    billedRow: (amount: string) => `Billed ${amount}`,
    sheet: (amount: string) => `Refill of ${amount}`,
    start: 'Started',
    end: 'Ended',
    before: 'Before',
    after: 'After',
    measured: 'Measured',
    giveOrTake: (amount: string, margin: string) => `${amount} ± ${margin}`,
    margin:
      'The margin covers sensor noise and water drawn meanwhile, 95 times in 100. It does not cover a wrong tank size.',
    billed: 'Billed amount',
    difference: 'Difference',
    under: (amount: string) => `${amount} less than billed`,
    over: (amount: string) => `${amount} more than billed`,
    same: 'As billed',
    withinMargin: 'That is within the margin.',
    beyondMargin: 'That is more than the margin.',
    saved: 'Billed amount saved',
    tank: 'Tank',
    zone: 'Time zone',
    fileName: (date: string) => `Refill ${date}.txt`,
  },
  months: {
    title: 'Use by month',
    soFar: (month: string) => `${month} so far`,
    against: (amount: string, month: string) =>
      `${amount} by this time in ${month}`,
    change: (percent: number) =>
      percent === 0
        ? 'About the same as last month'
        : `${Math.abs(percent)}% ${percent > 0 ? 'more' : 'less'} than last month`,
    earlier: 'Earlier months',
    part: (month: string) => `${month} (part)`,
    all: 'All tanks',
    leftOut: (names: string[]) => `No figure for ${names.join(', ')}.`,
  },
  leak: {
    title: 'Leaks',
    possible: (amount: string) => `Possible leak: ${amount} an hour`,
    since: (day: string, perDay: string) =>
      `A steady fall in the quiet hours since ${day}, which makes about ${perDay} a day. Close the outlet for a night to tell the tank from the pipes.`,
    notSeen: 'The level has not fallen steadily night after night.',
    smallest: (amount: string) =>
      `A leak slower than about ${amount} an hour would not show in these readings.`,
    nights: (from: string, to: string) => `Quiet hours, ${from} to ${to}`,
    rate: (amount: string) => `, ${amount} an hour`,
  },
  exportUse: 'Export daily use as CSV',
  exportReadings: 'Export raw readings as CSV',
  csv: {
    name: 'Daily use',
    date: 'Date',
    used: (unit: string) => `Used (${unit})`,
    inflow: (unit: string) => `Inflow (${unit})`,
    note: 'Note',
  },
};
