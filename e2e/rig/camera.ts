import {writeFileSync} from 'node:fs';
import QRCode from 'qrcode';

const WIDTH = 1280;
const HEIGHT = 720;
const HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
const QUIET_MODULES = 4;
/** The light that each surface gives back, from 0 to 1. */
const WALL = 0.45;
const PAPER = 0.92;
const INK = 0.08;
/** Each pixel is the mean of four points, which softens edges as a lens does. */
const SAMPLES = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.75, 0.75],
];

export interface Pose {
  /** Degrees that the label is turned in the picture. */
  tilt?: number;
  /** Degrees that it leans away from the camera. */
  lean?: number;
  /** The code's side, as a share of the picture's height. */
  size?: number;
  /** From 0 to 1, which is good light. */
  brightness?: number;
}

function labelShade(text: string, {tilt = 0, lean = 0, size = 0.5}: Pose) {
  const {modules} = QRCode.create(text);
  const [turn, away] = [tilt, lean].map(angle => (angle * Math.PI) / 180);
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const [upright, depth] = [Math.cos(away), Math.sin(away) / WIDTH];
  const perPixel = modules.size / (size * HEIGHT);
  const middle = modules.size / 2;
  return (x: number, y: number) => {
    const scale = perPixel / (upright + y * depth);
    const [across, down] = [x * upright * scale, y * scale];
    const column = across * cos + down * sin;
    const row = down * cos - across * sin;
    const outside = Math.max(Math.abs(column), Math.abs(row)) - middle;
    if (outside >= 0) {
      return outside < QUIET_MODULES ? PAPER : WALL;
    }
    const inked = modules.get(
      Math.floor(row + middle),
      Math.floor(column + middle),
    );
    return inked ? INK : PAPER;
  };
}

function frame(shade: (x: number, y: number) => number, brightness = 1) {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 1.5, 128);
  let grain = 1;
  for (let at = 0; at < WIDTH * HEIGHT; at++) {
    const x = (at % WIDTH) - WIDTH / 2;
    const y = Math.floor(at / WIDTH) - HEIGHT / 2;
    let light = 0;
    for (const sample of SAMPLES) {
      light += shade(x + sample[0], y + sample[1]) / SAMPLES.length;
    }
    grain = (grain * 48271) % 2147483647;
    pixels[at] = 16 + 219 * light * brightness + (grain % 3);
  }
  return Buffer.concat([Buffer.from(HEADER), pixels]);
}

/** Chromium rereads the file for every frame, so the picture can change while it films. */
export function createCamera(file: string) {
  const wall = frame(() => WALL);
  writeFileSync(file, wall);
  const put = (picture: Buffer) => writeFileSync(file, picture, {flag: 'r+'});
  return {
    file,
    /** Holds a QR label in front of the camera. */
    show: (text: string, pose: Pose = {}) =>
      put(frame(labelShade(text, pose), pose.brightness)),
    hide: () => put(wall),
  };
}

export type Camera = ReturnType<typeof createCamera>;
