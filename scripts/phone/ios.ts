import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {expectNone, filesIn, inProject, packageJson, read} from './project';

const APP = 'ios/Mondev';
const REASONS = ['Camera', 'LocalNetwork', 'LocationWhenInUse'];
const PNG_COLOUR_TYPE = 25;
const PNG_WITHOUT_ALPHA = 2;

interface Info {
  NSAppTransportSecurity: {
    NSAllowsArbitraryLoads: boolean;
    NSAllowsLocalNetworking: boolean;
  };
  UIAppFonts: string[];
  UILaunchScreen: {UIColorName: string; UIImageName: string};
  [key: string]: unknown;
}

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string>;
}

async function readPlist<Content>(file: string): Promise<Content> {
  const {parse} = await import('plist');
  return parse(read(file)) as Content;
}

function checkInfo(info: Info): void {
  assert.deepEqual(info.NSBonjourServices, ['_mondev._tcp']);
  expectNone(
    'Info.plist gives no reason for',
    REASONS.filter(topic => !info[`NS${topic}UsageDescription`]),
  );
  assert.equal(
    info.LSSupportsOpeningDocumentsInPlace,
    false,
    "Open with moves its file, which must be a copy and not the person's own.",
  );
  for (const device of ['', '~ipad']) {
    assert.match(
      String(info[`UISupportedInterfaceOrientations${device}`]),
      /LandscapeLeft.*LandscapeRight/,
    );
  }
  assert.equal(info.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(
    info.UIUserInterfaceStyle,
    undefined,
    'Dark mode is overridden.',
  );
}

function checkImages({UILaunchScreen: launch}: Info): void {
  const assets = `${APP}/Images.xcassets`;
  const icon = readFileSync(inProject(assets, 'AppIcon.appiconset/icon.png'));
  assert.equal(icon[PNG_COLOUR_TYPE], PNG_WITHOUT_ALPHA);
  for (const set of [
    'AppIcon.appiconset',
    `${launch.UIImageName}.imageset`,
    `${launch.UIColorName}.colorset`,
  ]) {
    const {images = []}: {images?: {filename?: string}[]} = JSON.parse(
      read(`${assets}/${set}/Contents.json`),
    );
    expectNone(
      `${set} lacks`,
      images
        .flatMap(({filename}) => filename ?? [])
        .filter(name => !existsSync(inProject(assets, set, name))),
    );
  }
}

async function checkXcodeProject(info: Info): Promise<void> {
  const file = `${APP}.xcodeproj/project.pbxproj`;
  const {objects} = await readPlist<{objects: Record<string, XcodeObject>}>(
    file,
  );
  const all = Object.values(objects);
  expectNone(
    'The Xcode project names objects that it lacks',
    (read(file).match(/\b[0-9A-F]{24}\b/g) ?? []).filter(id => !objects[id]),
  );
  const built = (phase: string) =>
    all
      .flatMap(({isa, files = []}) =>
        isa === `PBX${phase}BuildPhase` ? files : [],
      )
      .map(id => objects[objects[id].fileRef ?? ''].path ?? '');
  expectNone(
    'The Xcode project names files that are missing',
    [...built('Sources'), ...built('Resources')].filter(
      name => !existsSync(inProject('ios', name)),
    ),
  );
  expectNone(
    'Not compiled',
    filesIn(APP)
      .filter(name => /\.(m|swift)$/.test(name))
      .filter(name => !built('Sources').includes(`Mondev/${name}`)),
  );
  // The icon font is copied in by its own pod.
  const copied = built('Resources').map(name => path.basename(name));
  expectNone(
    'A font is not both copied and declared',
    filesIn('src/assets/fonts')
      .filter(name => name.endsWith('.ttf'))
      .filter(
        name => !copied.includes(name) || !info.UIAppFonts.includes(name),
      ),
  );
  assert(info.UIAppFonts.includes('MaterialDesignIcons.ttf'));

  const targets = all.filter(
    ({buildSettings}) => buildSettings?.INFOPLIST_FILE,
  );
  assert.equal(targets.length, 2);
  for (const {buildSettings = {}} of targets) {
    assert.equal(buildSettings.TARGETED_DEVICE_FAMILY, '1,2');
    assert.equal(buildSettings.MARKETING_VERSION, packageJson.version);
    assert.deepEqual(
      await readPlist(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`),
      {
        'com.apple.developer.networking.HotspotConfiguration': true,
        'com.apple.developer.networking.wifi-info': true,
      },
    );
  }
}

export async function checkIosProject(): Promise<void> {
  const info = await readPlist<Info>(`${APP}/Info.plist`);
  checkInfo(info);
  checkImages(info);
  await checkXcodeProject(info);
  assert.match(read('ios/Podfile'), /setup_permissions\(\['Camera'\]\)/);
  assert.match(read(`${APP}/AppDelegate.swift`), /isExcludedFromBackup = true/);
  // Xcode 27 builds nothing without the first, and its app won't start without the others.
  assert.match(read('ios/Podfile'), /resource_bundle_targets/);
  assert.match(
    JSON.stringify(info.UIApplicationSceneManifest),
    /"\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate"/,
  );
  assert.match(
    read(`${APP}/AppDelegate.swift`),
    /class SceneDelegate[^]*UIWindow\(windowScene:[^]*startReactNative/,
  );
  // Networking.m leans on these, so an upgrade of React Native must keep them.
  assert.match(
    read(
      'node_modules/react-native/Libraries/Network/RCTHTTPRequestHandler.mm',
    ),
    /void RCTSetCustomNSURLSessionConfigurationProvider\(NSURLSessionConfigurationProvider provider\)[^]*willPerformHTTPRedirection:/,
  );
}
