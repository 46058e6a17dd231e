import {BarcodeDetector, prepareZXingModule} from 'barcode-detector/ponyfill';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm?url';

// By default the library would fetch this from a CDN.
prepareZXingModule({overrides: {locateFile: () => wasm}});

/** A close look costs more, so most looks are plain ones. */
const CLOSE_LOOK_EVERY = 3;
/** In radians. A leaning label that is missed at one angle is found at another. */
const TURN_EACH_LOOK = 0.2;

const detector = new BarcodeDetector({formats: ['qr_code']});
const closeUp = document.createElement('canvas');

/** Draws the middle of the frame turned, at twice the size, and stretched from black to white. */
function enhanced(video: HTMLVideoElement, turn: number): ImageData | null {
  const {videoWidth: width, videoHeight: height} = video;
  const side = Math.round(Math.min(width, height) * Math.SQRT1_2);
  closeUp.width = closeUp.height = 2 * side;
  const pen = closeUp.getContext('2d', {willReadFrequently: true});
  if (!pen) {
    return null;
  }
  pen.translate(side, side);
  pen.rotate(turn);
  pen.scale(2, 2);
  pen.drawImage(video, -width / 2, -height / 2);
  const image = pen.getImageData(0, 0, 2 * side, 2 * side);
  const {data} = image;
  let darkest = 255;
  let lightest = 0;
  for (let green = 1; green < data.length; green += 4) {
    darkest = Math.min(darkest, data[green]);
    lightest = Math.max(lightest, data[green]);
  }
  const gain = 255 / Math.max(1, lightest - darkest);
  for (let at = 0; at < data.length; at += 4) {
    data[at] = data[at + 1] = data[at + 2] = (data[at + 1] - darkest) * gain;
  }
  return image;
}

/** The texts of the QR codes in a frame. `look` counts the frames read so far. */
export async function readCodes(video: HTMLVideoElement, look: number) {
  const isClose = look % CLOSE_LOOK_EVERY === 0;
  const picture = isClose && enhanced(video, look * TURN_EACH_LOOK);
  const codes = await detector.detect(picture || video);
  return codes.map(({rawValue}) => rawValue);
}
