import {counted} from 'tools/format';

export const sites = {
  first: 'First site',
  unnamed: 'Unnamed site',
  title: 'Sites',
  here: 'Here',
  notHere: 'Not here',
  count: (devices: number) => counted(devices, 'device'),
  alarms: (devices: number) => `${devices} with an alarm`,
  named: (site: string, text: string) => `${site}: ${text}`,
  details: {
    title: 'Site details',
    row: 'Name, address and programme number for reports',
    none: 'Add a device first',
    name: 'Site name',
    address: 'Address',
    programme: 'Programme number',
    hint: 'Reports print these on their first page.',
    taken: 'Another site has this name',
    saved: 'Site details saved',
  },
  offer: {
    title: 'Are you at a new site?',
    text: (count: number, site: string) =>
      `${counted(count, 'new device')} ${count === 1 ? 'answers' : 'answer'} here, and nothing else of ${site} does.`,
    create: 'New site',
    keep: 'Same site',
  },
};
