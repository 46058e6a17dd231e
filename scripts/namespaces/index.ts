/**
 * Shows `mondev open` finding a device that Avahi advertises on port 80, and
 * following it to a new address. It needs root on Linux, avahi-daemon,
 * iproute2, Chromium and a built app. Its namespaces have no link to
 * any real network, and end with the check.
 */
import {spawnSync} from 'node:child_process';
import {join} from 'node:path';

const OWN_WORLD = ['--net', '--mount', '--uts', '--pid', '--mount-proc'];

const check = [...process.execArgv, join(__dirname, 'check.ts')];

const env = {...process.env, PATH: `${process.env.PATH}:/usr/sbin:/sbin`};

const missing = ['unshare', 'ip', 'avahi-daemon'].filter(
  tool => spawnSync(tool, ['-V'], {env}).error,
);
if (process.getuid?.() !== 0) {
  missing.push('root');
}
if (missing.length > 0) {
  console.error(`This check needs Linux with ${missing.join(', ')}.`);
  process.exit(1);
}

const {status} = spawnSync(
  'unshare',
  [...OWN_WORLD, '--kill-child', process.execPath, ...check],
  {stdio: 'inherit', env},
);

process.exitCode = status ?? 1;
