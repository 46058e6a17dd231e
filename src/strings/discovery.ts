import {counted} from 'tools/format';

export const discovery = {
  title: 'Discover',
  searching: 'Searching this network',
  foundSoFar: (count: number) => `Searching, ${count} found`,
  found: (count: number) => `${counted(count, 'device')} found`,
  lookingText: 'Devices appear here as they answer.',
  searchAgain: 'Search again',
  saved: 'Saved',
  notResponding: 'Not responding',
  unsupported: 'Unsupported',
  add: (name: string) => `Add ${name}`,
  retry: (name: string) => `Retry ${name}`,
  addAll: 'Add all',
  added: 'Added, not stored yet',
  notAllAdded: ({saved, failed}: {saved: number; failed: number}) =>
    `${counted(saved, 'device')} added. ${failed} could not be added: the list says why.`,
  unsupportedFamily: 'This app does not support that kind of device.',
  noWifi: {
    title: 'Not on Wi-Fi',
    text: 'Connect this phone to the same Wi-Fi as your devices. The search then starts by itself.',
  },
  nothing: {
    title: 'No devices found',
    sameWifi: 'Is this phone on the same Wi-Fi?',
    sameWifiDetail: 'Guest networks often keep devices apart.',
    powered: 'Is the device powered?',
    poweredDetail: 'Give it a minute after switching it on.',
    tryQr: 'New device? Try its QR code',
    tryQrDetail: 'It must be set up before it can be found.',
    localNetwork:
      'Mondev may not be allowed to use the local network. Turn on Local Network in its settings.',
  },
  byAddress: {
    action: 'Add by address',
    label: 'IP address or host name',
    hint: "Such as 192.168.1.40 or tank.local:8080. Your router's list of devices shows it.",
    invalid: 'Enter an address such as 192.168.1.40 or tank.local',
    badPort: 'The port must be from 1 to 65535',
  },
  why: {
    title: 'Why is it offline?',
    checkAgain: 'Check again',
    running: 'Checking',
    checks: {
      wifi: 'Wi-Fi',
      address: 'Address',
      mdns: 'Announcement (mDNS)',
      reply: 'Reply',
    },
    skipped: 'Not checked',
    onWifi: 'This phone is on Wi-Fi',
    offWifi: 'This phone is not on Wi-Fi',
    noAddress: 'No address is known yet',
    addressKnown: (address: string) => `Last known at ${address}`,
    addressHere: (address: string) => `${address} is on this network`,
    addressElsewhere: (address: string) => `${address} is on another network`,
    announced: (address: string) => `Announced at ${address}`,
    notAnnounced: 'Not announced on this network',
    answers: (address: string) => `Answers at ${address}`,
    noAnswer: 'No answer',
    causes: {
      back: {
        title: 'It answers again',
        text: 'Its readings are back.',
      },
      moved: {
        title: 'It moved to a new address',
        text: 'The app has followed it, and its readings are back.',
      },
      offWifi: {
        title: 'This phone is not on Wi-Fi',
        text: 'Connect it to the same Wi-Fi as the device.',
      },
      otherNetwork: {
        title: 'This phone seems to be on another network',
        text: "Connect it to the device's Wi-Fi. If the router was replaced, use Reconfigure Wi-Fi.",
      },
      neverFound: {
        title: 'It has not been found on this network',
        text: "Connect this phone to the Wi-Fi that you gave the device. If it is on that already, find the device's address in the router and use Add by address in Discover.",
      },
      addressTaken: {
        title: 'Another device has its address',
        text: 'Check that it is powered. If it is, find its new address in the router and use Add by address in Discover.',
      },
      badReply: {
        title: 'Its replies cannot be read',
        text: 'Switch the device off and on again. Something else may also have taken its address.',
      },
      announcedOnly: {
        title: 'It is announced, but does not answer',
        text: 'It may have just lost power, or the router keeps devices apart (client isolation). Switch it off and on again.',
      },
      flatBattery: {
        title: 'Its battery has probably run out',
        text: 'The battery was almost empty when it last answered. Charge or replace it.',
      },
      weakSignal: {
        title: 'It is probably out of Wi-Fi range',
        text: 'Its signal was very weak when it last answered. Move it or the router closer.',
      },
      localNetwork: {
        title: 'Local network access may be off',
        text: 'No device can be seen from this phone. Turn on Local Network in the settings for Mondev, and check that the device is powered.',
      },
      allSilent: {
        title: 'None of your devices answers',
        text: 'Check that the router is on, and that this phone is not on a guest network or a VPN.',
      },
      noPower: {
        title: 'It has probably lost power or Wi-Fi',
        text: 'Check its power. If the Wi-Fi name or password has changed, use Reconfigure Wi-Fi.',
      },
    },
  },
};
