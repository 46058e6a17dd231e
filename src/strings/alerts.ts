export const alerts = {
  title: 'Alerts',
  button: (unseen: number) => (unseen ? `Alerts, ${unseen} new` : 'Alerts'),
  empty: 'No alerts',
  emptyHelp:
    'Set limits on a reading, pick a cold chain profile or set up a tank, and what needs you is listed here.',
  ongoing: 'Ongoing',
  unseen: 'New',
  ended: (when: string) => `ended ${when}`,
  more: (title: string, others: number) =>
    others ? `${title}, and ${others} more` : title,
  noticeTitle: (device: string, title: string) => `${device}: ${title}`,
  deniedTitle: 'Notifications are off',
  denied: 'Alerts are still listed here, but the phone will not tell you.',
  allow: 'Turn on',
  withdrawn: 'No longer in the readings',
  named: (title: string, probe?: string) =>
    probe ? `${title} (${probe})` : title,
  since: (start: string) => `Out of range since ${start}.`,
  lasted: (start: string, time: string) =>
    `Out of range for ${time} from ${start}.`,
  undated: "The logger's clock was wrong at the time.",
  earlier: (others: number) => `The log shows ${others} more before it.`,
  excursion: {
    title: {high: 'Alarm, too warm', low: 'Alarm, too cold'},
    body: (peak: string, limit: string) =>
      `Reached ${peak} against a limit of ${limit}.`,
  },
  stuck: {
    title: 'Probe may be stuck',
    body: (value: string) =>
      `It has read exactly ${value} for a day or more. Check it against another thermometer.`,
  },
  limit: {
    title: {
      high: (label: string) => `${label} high`,
      low: (label: string) => `${label} low`,
    },
    body: {
      high: (peak: string, limit: string) =>
        `Reached ${peak}, above the limit of ${limit}.`,
      low: (peak: string, limit: string) =>
        `Reached ${peak}, below the limit of ${limit}.`,
    },
  },
  tankLevel: {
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
  unsteady: {
    title: 'Sensor unsteady',
    body: 'Its readings jump about, so no low level or leak can be told until it settles. Look at the tank, and clean or adjust the sensor.',
  },
  battery: {
    title: 'Battery low',
    body: (percent: number) =>
      `${Math.round(percent)}% is left. Charge or replace it soon.`,
  },
  mains: {
    lost: {
      title: 'Mains power lost',
      body: 'The device is running on its battery. Whatever shares its supply may be off.',
    },
    restored: {
      title: 'Mains power is back',
      body: 'The device is on mains power again.',
    },
  },
  silent: {
    title: 'Not reporting',
    body: 'No answer for 30 minutes on its own network. Check its power and Wi-Fi.',
  },
  overdue: {
    title: 'Time to sync',
    body: (device: string) =>
      `${device} has not been synced for 3 days. Open Mondev on its network to catch up.`,
  },
  settings: {
    hint: 'Withdraw one that was saved by mistake',
    saved: (time: string, initials?: string) =>
      `Saved ${time}${initials ? ` by ${initials}` : ''}.`,
    withdraw: 'Withdraw',
    withdrawLabel: (setting: string, saved: string) =>
      `Withdraw ${setting}. ${saved}`,
    ask: (setting: string) =>
      `Withdraw ${setting}? The past is judged as if it had never been saved. Reports of that time list the withdrawal, and any alarm that it takes away.`,
    withdrawn: (time: string, initials: string, reason: string) =>
      `Withdrawn ${time} by ${initials}: ${reason}`,
  },
  form: {
    title: 'Alert limits',
    intro: (label: string) =>
      `Get an alert when ${label} leaves these limits. Leave a field empty for no limit.`,
    high: 'Alert above',
    low: 'Alert below',
    delay: 'Only after it lasts',
    delayHint: 'A delay lets a short event, such as an open door, pass.',
    minutes: 'min',
    order: 'The low limit must be below the high one',
    badDelay: 'Enter 0 to 1440 minutes',
    unknownUnit:
      "Confirm this reading's unit on the device's screen before you set limits.",
    queryTitle: 'Are these limits right?',
    beyond: (label: string, value: string) =>
      `${label} last read ${value}, which is already beyond them.`,
    far: (label: string, value: string) =>
      `${label} last read ${value}, so far from a limit that it may never alert.`,
    saveAnyway: 'Save anyway',
    tankLevels: "The tank's own levels",
    history: 'Earlier limits',
    withdraw: 'Withdraw limits',
    saved: 'Limits saved',
    none: 'None set',
    summary: (sides: string[], delay: string | undefined) =>
      `${sides.join(' or ')}${delay ? ` for ${delay}` : ''}`,
    over: (limit: string) => `Over ${limit}`,
    under: (limit: string, first: boolean) =>
      `${first ? 'Under' : 'under'} ${limit}`,
  },
};
