import {counted} from 'tools/format';

export const setup = {
  titles: {
    scan: 'Scan QR',
    connect: 'Connect',
    wifi: 'Wi-Fi Setup',
    log: 'Setup log',
  },
  scan: {
    aim: "Point at the device's QR code",
    aimNext: "Point at the next device's QR code",
    aimAt: (name: string) => `Point at the QR code on ${name}`,
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    manual: 'Enter code manually',
    manualHint: 'Type the whole line, from DEV1 to the end of the key.',
    manualExample: 'DEV1;F:tank;S:…;AP:…;K:…',
    useCamera: 'Use the camera',
    connect: 'Connect',
    editCode: 'Edit code',
    mayBeMistyped: 'The code may be mistyped.',
    repeatAction: 'Use it again',
    deniedTitle: 'Mondev needs the camera',
    denied:
      "It only reads the QR code on the device's label, and keeps no pictures. Allow the camera in settings, or type the code below.",
    noCameraTitle: 'The camera did not start',
    noCamera: 'Close other apps that use it, or type the code below.',
  },
  kept: {
    next: (ssid: string) => `Next device joins ${ssid}`,
    current: (ssid: string) => `This device joins ${ssid}`,
    dropped: 'You will be asked for the network',
    change: 'Change',
    changeLabel: 'Change the network',
  },
  known: {
    title: 'Already on this network',
    text: (ip: string) => `This device answers at ${ip}, so it needs no setup.`,
    again: 'Set up again',
  },
  connect: {
    stages: {joining: 'Joining', reading: 'Reading', ready: 'Ready'},
    joining: (ssid: string) => `If the phone asks to join ${ssid}, agree.`,
    reading: 'Checking that this is the device on the label.',
    ready: 'The device is looking for Wi-Fi networks.',
    states: {done: 'done', active: 'in progress', ahead: 'not started'},
  },
  /** What can stop setup. The device's own states keep their protocol names. */
  errors: {
    unsupportedCode: {title: 'Not a supported device code'},
    otherLabel: {title: "That is another device's label"},
    repeatedLabel: {title: 'This label was just scanned'},
    byHandOnly: {title: 'Join by hand'},
    locationDenied: {
      title: 'Allow precise location',
      text: "Android lets an app join a device's Wi-Fi only with this permission. Mondev never reads where you are.",
    },
    locationOff: {
      title: 'Turn on location',
      text: "Android finds the device's Wi-Fi only while location is on. You can turn it off again afterwards.",
    },
    wifiOff: {
      title: 'Turn on Wi-Fi',
      text: 'The phone talks to the device over Wi-Fi. Setup carries on when you come back.',
    },
    perhapsWifiOff: {
      title: 'Is Wi-Fi turned on?',
      text: "The phone is on no Wi-Fi, not even the device's. Turn Wi-Fi on, and check that the device is powered.",
    },
    refused: {
      title: 'The phone did not join the device',
      text: 'Check that the device is powered, close by and in setup mode, and agree when the phone asks to join.',
    },
    localNetwork: {
      title: 'Allow the local network',
      text: 'The phone joined the device but gets no answer. Most likely Local Network is turned off for Mondev in settings.',
    },
    silent: {
      title: 'The device does not answer',
      text: 'Move closer, and turn off any VPN. If that does not help, switch the device off and on.',
    },
    unreadable: {
      title: "The device's answer cannot be read",
      text: 'Nothing was sent. Switch the device off and on. If that does not help, share the setup log with support.',
    },
    otherDevice: {
      title: 'A different device answered',
      text: 'Nothing was sent. Check the label, and switch off other new devices nearby.',
    },
    inService: {
      title: 'This device has been set up before',
      text: 'It may be in use on another network, so nothing was sent. Tap Send to move it, or go back to leave it as it is.',
    },
    httpError: {title: 'The device did not take the details'},
    notReceived: {
      title: 'The device did not take the details',
      text: 'The link dropped while sending. Stay close and try again.',
    },
    wrong_password: {title: 'Wrong password'},
    no_ap: {
      title: 'Network not found',
      text: 'The device cannot find this network. It needs 2.4 GHz Wi-Fi within range: check the name, or move it closer to the router.',
    },
    failed: {
      title: 'The device could not join',
      text: 'It gave no reason. Check that the router is working and takes new devices.',
    },
  },
  details: {
    code: {
      scanned: "Look for the QR code on the device's own label.",
      start: 'It must start with DEV1. Type the whole line from the label.',
      length: 'It is too long. Type only the line that starts with DEV1.',
      family: 'After DEV1 comes ;F:tank or ;F:logger.',
      serial:
        'Check the serial, which follows ;S: and has up to 64 characters.',
      apSsid: 'Check the network name, which follows ;AP: and ends at ;K:.',
      apKey: 'Check the key, which follows ;K: and has 8 to 63 characters.',
    },
    otherLabel: (read: string, name: string, serial: string) =>
      `It belongs to ${read}. Use the label of ${name}, serial ${serial}.`,
    repeat: (serial: string) => `${serial} is the label you just scanned.`,
    serials: (inCode: string, answered: string) =>
      `The code says ${inCode}, but the device says ${answered}.`,
  },
  byHand: {
    title: 'Join by hand',
    text: 'Join this network in your Wi-Fi settings, then come back. If you are told that it has no internet, stay connected.',
    network: 'Network',
    key: 'Key',
    joined: 'I have joined',
    silent: (ssid: string) =>
      `The device does not answer yet. Check that you are on ${ssid}, then try again.`,
    localNetwork: 'Local Network must also be on for Mondev in settings.',
    goBack: 'Now switch back to your usual Wi-Fi, if that has not happened.',
  },
  form: {
    name: 'Network name',
    namePlaceholder: 'Choose below, or type it',
    password: 'Password',
    show: 'Show password',
    hide: 'Hide password',
    send: 'Send',
    noName: 'Choose a network, or type its name',
    longName:
      'Too long for a Wi-Fi name: 32 plain letters at most, fewer with accents',
    noPassword: "Enter this network's password",
    badLength: 'A Wi-Fi password has 8 to 63 characters',
    edgeSpace: 'This begins or ends with a space, which is sent too.',
    smartPunctuation:
      'This has a curly quote or a long dash. If you meant \' " or -, hold that key to choose it.',
    privacy: 'It goes only to this device, and is not saved.',
    maybeOpen: 'Leave empty if the network is open.',
    keptPassword: 'Leave empty to use the same password as before.',
    open: 'This network is open, so it needs no password.',
    notOpen:
      'Wrong password: this network wants one after all. Rescan, or choose another.',
  },
  networks: {
    title: 'Networks the device sees',
    rescan: 'Rescan',
    none: 'The device sees no networks. Rescan, or type the name above.',
    failed:
      'The device could not list networks. Rescan, or type the name above.',
    other: 'Other network',
    otherDetail: 'Hidden, or not in the list',
    phones: 'This phone uses it',
    phonesUnseen: (ssid: string) =>
      `The device does not see ${ssid}, which this phone uses. It may be 5 GHz or hidden: choose its 2.4 GHz twin, or type the name.`,
    spaced: 'Has a space at one end',
    weak: 'Weak here',
    secured: 'secured',
    open: 'open',
  },
  wait: {
    sending: 'Sending',
    sendingDetail: 'Stay close to the device.',
    joining: (ssid: string) => `Device joins ${ssid}`,
    joiningDetail: 'This can take up to 45 seconds.',
    searchingDetail: "Looking for the device on this phone's network.",
    locating: 'Finding its address',
    locatingDetail: 'The device is connected.',
    timedOut: 'Device did not confirm',
    timedOutText: (ssid: string) =>
      `It may still be joining ${ssid}. Check that it is powered and in range of the router.`,
    offWifi:
      'This phone is on no Wi-Fi, so it cannot hear the device. Turn Wi-Fi on, then check again.',
    checkAgain: 'Check again',
    edit: 'Change network or password',
    stopTitle: 'Stop waiting?',
    stopBody:
      'The device may still join. If it does, you can add it with Discover.',
    stop: 'Stop',
    keepWaiting: 'Keep waiting',
  },
  result: {
    connected: (ip: string) => `Connected, IP ${ip}`,
    unseen: 'Connected, but not found from this phone',
    apart: (ssid: string, phoneSsid: string) =>
      `The device is on ${ssid} and this phone uses ${phoneSsid}. It shows up once both are on one network.`,
    isolated: (ssid: string) =>
      `This phone may not be on ${ssid}, or that network keeps its devices apart, as guest Wi-Fi does. Mondev keeps looking.`,
    unconfirmed: 'New network not confirmed',
    unconfirmedText: (ssid: string, ip: string | null) =>
      `The device is connected${ip ? ` at ${ip}` : ''}, but does not say to which network, and after a wrong password it may go back to its earlier one. To be sure that it is on ${ssid}, switch the earlier network off and see that it still reports.`,
    on: (ssid: string) => `It is on ${ssid}.`,
    saved: 'The device is saved.',
    notSaved: {
      title: 'The device is not saved yet',
      text: 'Free some space on this phone before you close Mondev, which keeps trying.',
    },
    nameIt: (name: string) => `Name it ${name}`,
    takeSettings: (last: string) => `Use the settings of ${last}`,
    takeBoth: (name: string, last: string) =>
      `Name it ${name}, set like ${last}`,
    nameHint: 'Name it after its place, so that it is easy to find.',
    awaitingReading: 'Waiting for the first reading',
    quietTitle: 'It is not reporting',
    quiet: 'Check that it is powered, and move it nearer the router.',
    unreadable: 'Its replies cannot be read. Switch it off and on.',
    offWifi: 'This phone is not on Wi-Fi, so it cannot hear the device.',
    signal: 'Signal',
    strongEnough: 'Strong enough',
    weakTitle: 'Move it before you fix it in place',
    weak: 'The signal is too weak here for steady reports. Try nearer the router, away from metal and water.',
    another: 'Set up another',
    open: 'Open device',
  },
  finished: {
    title: (count: number) => `${counted(count, 'device')} set up`,
    reporting: 'Reporting',
    silent: 'Not reporting',
    checking: 'Checking',
    unseen: 'Not found yet',
    show: 'Show',
    showLabel: 'Show the devices that are set up',
    weak: (rssi: number) => `Weak signal, ${rssi} dBm`,
    summary: (
      counts: Record<
        'total' | 'reporting' | 'silent' | 'weak' | 'unconfirmed',
        number
      >,
    ) =>
      [
        `${counts.total} set up`,
        `${counts.reporting} reporting`,
        counts.silent && `${counts.silent} not reporting`,
        counts.weak && counted(counts.weak, 'weak signal'),
        counts.unconfirmed && `${counts.unconfirmed} not confirmed`,
      ]
        .filter(Boolean)
        .join(', '),
  },
  events: {
    unsupported: 'Refused a code that is not supported',
    otherLabel: 'Refused the label: another device is being reconfigured',
    codeRead: 'Read the code',
    known: (address: string) => `Already answers at ${address}`,
    joining: 'Joining the setup network',
    joinedByHand: 'Using the network that was joined by hand',
    joined: 'Asking for the serial',
    answered: (address: string, model: string, fw: string) =>
      `Answered at ${address}: model ${JSON.stringify(model)}, firmware ${JSON.stringify(fw)}`,
    linkLost: (cause: string) =>
      `No longer answers on its own network: ${cause}`,
    notRejoined: (cause: string) => `Could not join it again: ${cause}`,
    stopped: (cause: string) => `Stopped: ${cause}`,
    listed: (count: number) => `Networks listed: ${count}`,
    notListed: (cause: string) => `No list of networks: ${cause}`,
    sending: (state: string | null) =>
      `Sending the network's details; state before: ${state ?? 'unknown'}`,
    accepted: 'The device took them',
    unanswered: 'No reply; they may have arrived',
    refused: (status?: number) => `The device refused them: HTTP ${status}`,
    state: (state: string) => `State: ${state}`,
    missed: 'No answer to a poll',
    searching: "Looking for it on the phone's network",
    result: (kind: string) => `Result: ${kind}`,
    saved: (address?: string) => `Saved, at ${address ?? 'no address yet'}`,
    leaving: 'Leaving the setup network',
    cancelled: 'Cancelled',
  },
};
