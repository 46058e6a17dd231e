import {execFile} from 'node:child_process';
import {readFileSync, readdirSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

/** Throws if something is wrong, and may return a line of detail. */
export type Check = () => Promise<string | void> | string | void;

export const ROOT = path.resolve(__dirname, '../..');
export const SYSTEMS = ['android', 'ios'] as const;
export type System = (typeof SYSTEMS)[number];

export const inProject = (...parts: string[]) => path.resolve(ROOT, ...parts);
export const read = (file: string) => readFileSync(inProject(file), 'utf8');

/** Paths from `folder`, with forward slashes. */
export const filesIn = (folder: string) =>
  readdirSync(inProject(folder), {recursive: true, encoding: 'utf8'}).map(
    file => file.replaceAll('\\', '/'),
  );

export const packageJson: {
  version: string;
  dependencies: Record<string, string>;
} = JSON.parse(read('package.json'));

export async function run(program: string, args: string[]): Promise<string> {
  const options = {cwd: ROOT, maxBuffer: 1e8};
  return (await promisify(execFile)(program, args, options)).stdout;
}

export const reactNative = (...args: string[]) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

export async function inScratchFolder<Value>(
  job: (folder: string) => Promise<Value>,
): Promise<Value> {
  const folder = await mkdtemp(path.join(tmpdir(), 'mondev-phone-'));
  try {
    return await job(folder);
  } finally {
    await rm(folder, {recursive: true});
  }
}

export function expectNone(what: string, found: unknown[]): void {
  if (found.length > 0) {
    throw new Error(`${what}: ${found.join(', ')}`);
  }
}
