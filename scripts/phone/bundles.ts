import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import path from 'node:path';
import {
  ROOT,
  expectNone,
  inProject,
  inScratchFolder,
  reactNative,
  read,
  run,
  type System,
} from './project';
import {tryBundle} from './trial';

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = inProject(
  'node_modules/hermes-compiler/hermesc',
  COMPILERS[process.platform] ?? 'linux64-bin/hermesc',
);

const NOT_FOR_A_PHONE = [
  /\.web\.[jt]sx?$/,
  /(\.node(\.min)?\.c?js$|\/node\.cjs$|\/dist\/node\/|jschardet\/build\/)/,
  /node_modules\/(react-dom|react-native-web|canvg|html2canvas|dompurify)\//,
  /^(bench|cli|e2e|scripts|standin|test|web)\/|^src\/.*\/testing\//,
];

/** Node and browsers have these, and a phone has none or a poor one, so no other test would miss them. */
const NOT_IN_HERMES =
  /\.toSorted\(|\b(Object|Map)\.groupBy\(|\bstructuredClone\(|\bUint8Array\.fromBase64\(|\bAbortSignal\.(any|timeout|abort)\(|\bsignal\??\.(throwIfAborted|reason)\b|\bnew (Worker|URL)\(|\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)[A-Z]/;

function checkSources(system: System, sources: string[]): void {
  expectNone(
    'Not for a phone',
    sources.filter(file => NOT_FOR_A_PHONE.some(kind => kind.test(file))),
  );
  expectNone(
    'Calls what Hermes lacks',
    sources.filter(
      file => file.startsWith('src/') && NOT_IN_HERMES.test(read(file)),
    ),
  );
  if (system === 'ios') {
    expectNone(
      'Needs ML Kit, which iOS does not link',
      sources.filter(file => file.includes('barcode-scanner/')),
    );
  }
  assert(
    sources.includes('src/app/App.tsx'),
    'The bundle does not hold the app.',
  );
}

/** Makes the bundle that a release build makes, compiles it as that build does, and runs it. */
export const checkBundle = (system: System) =>
  inScratchFolder(async folder => {
    const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map(ending =>
      path.join(folder, `index.${ending}`),
    );
    await reactNative(
      'bundle',
      `--platform=${system}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${map}`,
      `--assets-dest=${folder}`,
    );
    const {sources}: {sources: string[]} = JSON.parse(read(map));
    checkSources(
      system,
      sources.map(file => path.relative(ROOT, file).replaceAll('\\', '/')),
    );
    await run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
    const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
    return `${sources.length} modules, ${megabytes} MB of bytecode, ${await tryBundle(system, bundle, folder)}`;
  });
