export const watch = {
  title: 'Keep watch',
  row: 'Alerts that wake you, from a phone or tablet on site',
  line: {
    on: 'Keeping watch, also with the screen off',
    off: 'Alerts only while Mondev is open',
  },
  intro:
    'Leave this phone or tablet on the devices’ Wi-Fi and on charge. An urgent alert then sounds until someone silences it.',
  background: {
    title: 'Keep watch with the screen off',
    detail: 'Reads your devices once a minute, and pauses away from the site',
    none: 'Mondev cannot watch with its screen off here. Leave the watch screen open instead.',
  },
  screen: {
    title: 'Watch screen',
    open: 'Open watch screen',
    empty: 'Nothing to watch yet',
    emptyHelp:
      'Pick a cold chain profile, set alert limits or add a tank first.',
  },
  offer: {
    title: 'Be woken by an alert?',
    text: 'Mondev alerts you only while it is open, unless you keep watch.',
    later: 'Not now',
  },
  notification: 'Mondev is keeping watch',
  status: {
    tooWarm: (count: number) => `${count} too warm`,
    tooCold: (count: number) => `${count} too cold`,
    outOfRange: (count: number) => `${count} out of range`,
    notAnswering: (count: number) => `${count} not answering`,
    attention: (count: number) => `${count} to look at`,
    checking: (count: number) => `${count} being checked`,
    inRange: (count: number) => `${count} in range`,
    notHere: (count: number) => `${count} not here`,
    nothing: 'No device has alerts set',
    away: 'Paused: no device answers on this network',
  },
  stopped: {
    title: 'Mondev has stopped keeping watch',
    body: 'No alert will sound until you open it again.',
  },
  alarm: {
    title: 'Alert sounding',
    silence: 'Silence',
    noReview: 'Silencing does not review an alarm.',
    noWifi: 'Wi-Fi is lost, so nothing is being watched',
  },
  test: {
    section: 'Will it wake you?',
    start: 'Test the sound',
    stop: 'Stop the test',
    failed: 'The sound could not be played. Try again.',
    notifications: {
      on: 'Notifications are on',
      off: 'Notifications are off',
      detail: 'Without them, nothing tells you if the watch stops',
    },
    battery: {
      on: 'Battery optimisation is on',
      off: 'Battery optimisation is off',
      detail: 'Turn it off for Mondev, or the phone may end the watch',
    },
    doNotDisturb: {
      title: 'Do Not Disturb',
      detail: 'It must let alarms and Mondev through',
    },
    sound: {title: 'Volume', detail: 'Turn it up while the test plays'},
  },
};
