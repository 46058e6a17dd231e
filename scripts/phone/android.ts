import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {nativeModules} from './modules';
import {expectNone, filesIn, inProject, read} from './project';

/** An element's attributes, without their prefixes, and its children by tag. */
interface Element {
  $?: Record<string, string>;
  [tag: string]: unknown;
}

const MAIN = 'android/app/src/main';

const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'CHANGE_NETWORK_STATE',
  'CHANGE_WIFI_MULTICAST_STATE',
  'CHANGE_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  attributeNamePrefix: '',
  attributesGroupName: '$',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});
const parse = (file: string): Element => parser.parse(read(file), true);

/** The attributes of every element at a path of tags. */
const find = (root: Element, tags: string) =>
  tags
    .split('/')
    .reduce(
      (parents, tag) => parents.flatMap(one => (one[tag] ?? []) as Element[]),
      [root],
    )
    .map(element => element.$ ?? {});

const isRemoved = ({node}: Record<string, string>) => node === 'remove';
const permissionsOf = (manifest: Element) =>
  find(manifest, 'manifest/uses-permission');

function checkPermissions(manifest: Element): void {
  const own = permissionsOf(manifest);
  assert.deepEqual(
    own.flatMap(one => (isRemoved(one) ? [] : one.name)).sort(),
    PERMISSIONS.map(name => `android.permission.${name}`),
  );
  expectNone(
    'A library adds a permission that the manifest neither keeps nor removes',
    nativeModules
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(file => existsSync(inProject(file)))
      .flatMap(file => permissionsOf(parse(file)).map(({name}) => name))
      .filter(name => !own.some(one => one.name === name)),
  );
}

function checkPrivacy(manifest: Element): void {
  const [application] = find(manifest, 'manifest/application');
  const resource = (name: string) => parse(`${MAIN}/res/${name.slice(1)}.xml`);
  assert.equal(application.allowBackup, 'false');
  for (const way of ['cloud-backup', 'device-transfer']) {
    const excluded = find(
      resource(application.dataExtractionRules),
      `data-extraction-rules/${way}/exclude`,
    ).map(({domain}) => domain);
    assert(excluded.includes('file') && excluded.includes('database'), way);
  }
  assert.deepEqual(
    find(
      resource(application.networkSecurityConfig),
      'network-security-config/base-config',
    ),
    [{cleartextTrafficPermitted: 'true'}],
  );
  assert(
    find(manifest, 'manifest/application/service').some(
      one => one.name.endsWith('.TransportBackendDiscovery') && isRemoved(one),
    ),
    'ML Kit can still send usage figures.',
  );
  const kotlin = (name: string) =>
    read(`${MAIN}/java/com/mondev/app/${name}.kt`);
  assert.match(
    kotlin('MainApplication'),
    /setOkHttpClientFactory\(SendOnceClient\)\s+loadReactNative/,
  );
  assert.match(kotlin('SendOnceClient'), /followRedirects\(false\)/);
}

/** Android ends the app if the service starts as a type that the manifest does not declare. */
function checkWatchService(manifest: Element): void {
  const library =
    'node_modules/react-native-background-actions/android/src/main/AndroidManifest.xml';
  const name =
    /package="(.+?)"/.exec(read(library))?.[1] +
    find(parse(library), 'manifest/application/service')[0].name;
  const type = /foregroundServiceType: \['(\w+)'\]/.exec(
    read('src/platform/background.android.ts'),
  )?.[1];
  assert.equal(type, 'connectedDevice');
  assert.deepEqual(
    find(manifest, 'manifest/application/service').filter(
      one => one.name === name,
    ),
    [{name, foregroundServiceType: type, exported: 'false'}],
  );
}

function checkResources(): void {
  const files = filesIn(MAIN).filter(file => file.endsWith('.xml'));
  const defined = new Set<string>();
  const used = [
    ...(
      read('src/platform/notifier.ts') +
      read('src/platform/background.android.ts')
    ).matchAll(/'(ic_\w+)'/g),
  ].map(([, name]) => `drawable/${name}`);
  for (const file of files) {
    parse(`${MAIN}/${file}`);
    const xml = read(`${MAIN}/${file}`);
    defined.add(file.replace(/^res\/([a-z]+)[^/]*\/(\w+)\.xml$/, '$1/$2'));
    for (const [, kind, name] of xml.matchAll(/<(\w+) name="(\w+)"/g)) {
      defined.add(`${kind}/${name}`);
    }
    // Names that begin with abc_ are AppCompat's.
    used.push(...(xml.match(/(?<=@)[a-z]+\/(?!abc_)\w+/g) ?? []));
  }
  expectNone(
    'No such resource',
    used.filter(name => !defined.has(name)),
  );
}

export function checkAndroidProject(): void {
  const manifest = parse(`${MAIN}/AndroidManifest.xml`);
  checkPermissions(manifest);
  checkPrivacy(manifest);
  checkWatchService(manifest);
  checkResources();
  const gradle = read('android/app/build.gradle');
  assert.doesNotMatch(
    gradle.slice(gradle.lastIndexOf('release {')),
    /signingConfigs\.debug/,
  );
  const assets = /assets\.srcDir "(.+)"/.exec(gradle)?.[1] ?? '';
  assert(filesIn(`android/app/${assets}`).includes('fonts/Roboto-Regular.ttf'));
  // The screens make their own room for the keyboard and the system's bars.
  assert.match(read('android/gradle.properties'), /^edgeToEdgeEnabled=true/m);
}
