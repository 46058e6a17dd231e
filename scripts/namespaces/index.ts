/**
 * Shows `mondev open` finding a device that Avahi advertises on port 80, and
 * following it to a new address. It needs Linux with `unshare`, `ip`,
 * avahi-daemon and Chromium, and a built app. Its namespaces have no link to
 * any real network, and end with the check.
 */
import {spawnSync} from 'node:child_process';
import {join} from 'node:path';

const OWN_WORLD = ['--net', '--mount', '--uts', '--pid', '--mount-proc'];
const asRoot = process.getuid?.() === 0 ? [] : ['--map-root-user'];
const check = [...process.execArgv, join(__dirname, 'check.ts')];

const {status, error} = spawnSync(
  'unshare',
  [...asRoot, ...OWN_WORLD, '--kill-child', process.execPath, ...check],
  {
    stdio: 'inherit',
    env: {...process.env, PATH: `${process.env.PATH}:/usr/sbin:/sbin`},
  },
);
if (error) {
  console.error(`This check needs Linux and unshare: ${error.message}`);
}
process.exitCode = status ?? 1;
