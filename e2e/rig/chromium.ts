import type {LaunchOptions} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync,
    );
  if (!path) {
    throw new Error('Install Chromium, or set CHROMIUM to its path.');
  }
  return path;
}

/** Chromium with no traffic of its own, and a file in place of a camera. */
export const chromiumOptions = (cameraFile?: string): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.*, EXCLUDE localhost',
    '--use-fake-device-for-media-stream',
    ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
  ],
});
