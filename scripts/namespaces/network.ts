import {execFileSync, spawn} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';

const COMPUTER_IP = '10.77.0.2';
const DEVICE = 'device';

const run = (command: string, ...args: string[]) =>
  execFileSync(command, args, {encoding: 'utf8'});
const ip = (line: string) => run('ip', ...line.split(' '));

/** Everything below changes the network, so it refuses one that has a link. */
function checkIsolated(): void {
  const links: {flags: string[]}[] = JSON.parse(ip('-json link'));
  if (process.pid !== 1 || links.some(({flags}) => flags.includes('UP'))) {
    throw new Error('Start this check with scripts/namespaces/index.ts.');
  }
}

/** Joins this namespace by a virtual cable to a new one for the device. */
export function layCable(deviceIp: string): void {
  checkIsolated();
  run('mount', '-t', 'tmpfs', 'tmpfs', '/run');
  ip(`netns add ${DEVICE}`);
  ip(`link add site type veth peer name site netns ${DEVICE}`);
  for (const [side, address] of [
    ['', COMPUTER_IP],
    [`-n ${DEVICE} `, deviceIp],
  ]) {
    ip(`${side}link set lo up`);
    ip(`${side}address add ${address}/24 dev site`);
    ip(`${side}link set site up`);
  }
}

export function changeDeviceIp(from: string, to: string): void {
  ip(`-n ${DEVICE} address delete ${from}/24 dev site`);
  ip(`-n ${DEVICE} address add ${to}/24 dev site`);
}

export const runOnDevice = (...command: string[]) =>
  spawn('ip', ['netns', 'exec', DEVICE, ...command], {stdio: 'inherit'});

const AVAHI_SETTINGS = `[server]
host-name=coldroom
enable-dbus=no
[publish]
publish-workstation=no
publish-hinfo=no
`;

/** Has Avahi advertise port 80 of the device's namespace, from settings seen only here. */
export function advertise(name: string, txt: Record<string, string>) {
  const records = Object.entries(txt).map(
    ([key, value]) => `<txt-record>${key}=${value}</txt-record>`,
  );
  run('mount', '-t', 'tmpfs', 'tmpfs', '/etc/avahi');
  mkdirSync('/etc/avahi/services');
  writeFileSync('/etc/avahi/avahi-daemon.conf', AVAHI_SETTINGS);
  writeFileSync(
    '/etc/avahi/services/mondev.service',
    `<?xml version="1.0"?><service-group><name>${name}</name><service><type>_mondev._tcp</type><port>80</port>${records.join('')}</service></service-group>`,
  );
  return runOnDevice(
    'avahi-daemon',
    '--no-drop-root',
    '--no-chroot',
    '--no-rlimits',
  );
}
