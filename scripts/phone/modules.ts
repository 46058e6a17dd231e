/** Checks of the native modules that both builds take from node_modules. */
import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {
  SYSTEMS,
  expectNone,
  filesIn,
  inProject,
  inScratchFolder,
  packageJson,
  reactNative,
  read,
  run,
  type System,
} from './project';

const ANDROID_ONLY = [
  'react-native-background-actions',
  'react-native-vision-camera-barcode-scanner',
];

/** Found by their podspecs, so as not to take autolinking's word for it. */
export const nativeModules = Object.keys(packageJson.dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(inProject('node_modules', name)).some(file =>
      file.endsWith('.podspec'),
    ),
);

export async function checkAutolinking(): Promise<string> {
  const config: {
    dependencies: Record<string, {platforms: Record<System, unknown>}>;
  } = JSON.parse(await reactNative('config'));
  for (const system of SYSTEMS) {
    const linked = Object.entries(config.dependencies)
      .filter(([, {platforms}]) => platforms[system])
      .map(([name]) => name);
    assert.deepEqual(
      linked.sort(),
      nativeModules
        .filter(name => system === 'android' || !ANDROID_ONLY.includes(name))
        .sort(),
    );
  }
  return `${nativeModules.length} modules`;
}

export const checkCodegen = () =>
  inScratchFolder(async folder => {
    const specs: string[] = nativeModules
      .map(name => JSON.parse(read(`node_modules/${name}/package.json`)))
      .flatMap(({codegenConfig}) => codegenConfig?.name ?? []);
    for (const system of SYSTEMS) {
      const output = path.join(folder, system);
      await run(process.execPath, [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '--path=.',
        `--targetPlatform=${system}`,
        `--outputPath=${output}`,
      ]);
      const generated = filesIn(output).join('\n');
      expectNone(
        `Nothing was generated on ${system} for`,
        specs.filter(spec => !generated.includes(spec)),
      );
    }
    return `${specs.length} specs`;
  });

export function checkPatches(): void {
  for (const patch of filesIn('patches')) {
    const changes = read(`patches/${patch}`).split(/^\+\+\+ b\//m);
    for (const change of changes.slice(1)) {
      const [file, ...lines] = change.split(/\r?\n/);
      const source = existsSync(inProject(file)) ? read(file) : '';
      assert(
        lines.every(line => line[0] !== '+' || source.includes(line.slice(1))),
        `${file} is not patched. Run npx patch-package.`,
      );
    }
  }
}
