export const tanks = {
  title: 'Tank',
  daysLeft: (days: number) =>
    days === 1 ? 'about 1 day left' : `about ${days} days left`,
  underADay: 'less than a day left',
  overAYear: 'over a year left',
  noneLeft: 'none left to draw',
  glance: {
    needsSetup: 'Needs tank setup',
    outOfRange: 'Level outside the tank',
    was: (amount: string, when: string) => `${amount} on ${when}`,
  },
  panel: {
    asOf: (when: string) => `As of ${when}`,
    noDaysLeft: (reason: string) => `Days left unknown. ${reason}.`,
    unsteady:
      'Its readings jump about, so the level may be wrong and alerts wait. Check the sensor for drops, webs or a loose mount.',
    room: 'Room for a delivery',
    use: 'Use in the last 7 days',
    perDay: (amount: string) => `${amount} a day`,
    lowOn: 'Should run low',
    around: (day: string) => `around ${day}`,
    drawing: (percent: string) => `The tank, ${percent} full`,
    low: 'Low',
    high: 'High',
    open: 'Use, refills and leaks',
    edit: 'Tank setup',
    addCapacity: {
      '%': 'Give its size to see litres',
      L: 'Give its size to see how full it is',
    },
    waiting: 'The level shows here once the device reports.',
    inviteTitle: 'See litres and days',
    invite: 'Give the tank’s shape and size, once.',
    setUp: 'Set up tank',
  },
  alerts: {
    low: {
      title: 'Tank low',
      body: (amount: string, level: string) =>
        `The level fell to ${amount}, below your low level of ${level}.`,
    },
    high: {
      title: 'Tank high',
      body: (amount: string, level: string) =>
        `The level rose to ${amount}, above your high level of ${level}.`,
    },
    fastFall: {
      title: 'Falling fast',
      body: (amount: string, span: string) =>
        `${amount} went in ${span}, far more than usual. Look for an open tap or a burst pipe.`,
    },
    leak: {
      title: 'Possible leak',
      body: (amount: string) =>
        `The level falls by about ${amount} an hour in the quiet hours, night after night.`,
    },
    lowSoon: {
      title: 'Should run low today',
      body: 'This is an estimate from recent use. Open Mondev on the tank’s Wi-Fi to check.',
    },
  },
  setup: {
    title: 'Tank setup',
    shape: 'Shape',
    change: 'Change',
    changeShape: 'Change shape',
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
      capacity: 'Capacity only',
    },
    size: 'Size',
    inside: 'Measure inside the tank, up to the overflow.',
    drawing: (shape: string) => `${shape}, with its measurements`,
    capacity: 'Capacity',
    capacityHint: 'What a full tank holds. Leave it empty if you do not know.',
    holds: (litres: string) => `Holds ${litres}`,
    capacityToCome: 'The capacity shows here as you type',
    table: {
      hint: 'Copy levels and litres from the maker’s chart. The highest row is a full tank.',
      level: (row: number) => `Level ${row}`,
      litres: (row: number) => `Litres ${row}`,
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
        L: 'Enter litres above 0, with no thousands mark',
      },
      highNotAbove: 'Must be above the low level',
    },
  },
  level: 'Level',
  volume: 'Volume',
  shaded: 'Shaded: the sensor was unsteady.',
  use: {
    title: 'Use per day',
    summary: (total: string, days: number, most: string, day: string) =>
      `${total} over the ${days} days shown. The most was ${most}, on ${day}.`,
    chart: 'Bars of use per day',
    hint: 'Tap a bar for its day. Pale bars are part days or estimates.',
    partial: 'Part of the day',
    estimated: 'Estimated across a gap',
  },
  refills: {
    title: 'Refills',
    none: 'None in this period.',
    more: (count: number) => `Show ${count} more`,
  },
  leak: {
    title: 'Leak check',
    possible: (amount: string) => `Possible leak: ${amount} an hour`,
    since: (day: string, perDay: string) =>
      `A steady fall in the quiet hours since ${day}, which makes about ${perDay} a day. Close the outlet for a night to tell the tank from the pipes.`,
    notSeen: 'No run of nights shows a steady fall.',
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
