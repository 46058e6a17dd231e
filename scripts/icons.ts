/** Redraws both phone apps' icons from the logo: `npx tsx scripts/icons.ts`. */
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {XMLParser} from 'fast-xml-parser';
import {chromiumOptions} from '../e2e/rig/chromium';

type Shape = Record<string, string>;

const ROOT = path.resolve(__dirname, '..');
const ANDROID = path.join(ROOT, 'android/app/src/main/res');
const IOS = path.join(ROOT, 'ios/Mondev/Images.xcassets');
const XMLNS = 'xmlns:android="http://schemas.android.com/apk/res/android"';

// The logo is a disc of 48 units, with a drop and a pulse line on it.
const logo = readFileSync(path.join(ROOT, 'src/assets/logo.svg'), 'utf8');
const {
  circle: disc,
  path: [drop, pulse],
}: {circle: Shape; path: Shape[]} = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
}).parse(logo).svg;

const filled = (d: string, colour: string) =>
  `<path android:pathData="${d}" android:fillColor="${colour}" />`;
const stroked = (d: string, colour: string, width: string) =>
  `<path android:pathData="${d}" android:strokeColor="${colour}" android:strokeWidth="${width}" android:strokeLineCap="round" android:strokeLineJoin="round" />`;

const mark = [
  filled(drop.d, drop.fill),
  stroked(pulse.d, pulse.stroke, pulse['stroke-width']),
];
/** Android keeps only the shape of these icons, so the drop is an outline. */
const outline = [drop, pulse].map(({d}) => stroked(d, '#fff', '2.8'));

function save(file: string, lines: string[]): void {
  const target = path.join(ANDROID, file);
  mkdirSync(path.dirname(target), {recursive: true});
  writeFileSync(
    target,
    ['<!-- Drawn by scripts/icons.ts. -->', ...lines, ''].join('\n'),
  );
}

/** `span` is how many of the logo's units the picture is wide. */
function saveVector(file: string, dp: number, span: number, paths: string[]) {
  const margin = (span - 48) / 2;
  save(file, [
    `<vector ${XMLNS} android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${span}" android:viewportHeight="${span}">`,
    `  <group android:translateX="${margin}" android:translateY="${margin}">`,
    ...paths.map(line => `    ${line}`),
    '  </group>',
    '</vector>',
  ]);
}

function drawAndroid(): void {
  saveVector('mipmap-anydpi/ic_launcher.xml', 48, 48, [
    filled('M0 24a24 24 0 1 0 48 0a24 24 0 1 0 -48 0z', disc.fill),
    ...mark,
  ]);
  // A launcher shows the middle two thirds of an adaptive icon.
  saveVector('drawable/ic_launcher_background.xml', 108, 48, [
    filled('M0 0h48v48h-48z', disc.fill),
  ]);
  saveVector('drawable/ic_launcher_foreground.xml', 108, 76, mark);
  saveVector('drawable/ic_launcher_monochrome.xml', 108, 84, outline);
  saveVector('drawable/ic_notification.xml', 24, 38, outline);
  save('mipmap-anydpi-v26/ic_launcher.xml', [
    `<adaptive-icon ${XMLNS}>`,
    ...['background', 'foreground', 'monochrome'].map(
      layer =>
        `  <${layer} android:drawable="@drawable/ic_launcher_${layer}" />`,
    ),
    '</adaptive-icon>',
  ]);
}

async function drawIos(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  const draw = async (file: string, size: number, ground?: string) => {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(
      `<body style="margin:0;display:grid;background:${ground ?? 'none'}">${logo}`,
    );
    await page.screenshot({
      path: path.join(IOS, file),
      omitBackground: !ground,
    });
  };
  // The App Store refuses an icon with any transparency.
  await draw('AppIcon.appiconset/icon.png', 1024, disc.fill);
  await draw('Logo.imageset/logo@2x.png', 192);
  await draw('Logo.imageset/logo@3x.png', 288);
  await browser.close();
}

drawAndroid();
void drawIos();
