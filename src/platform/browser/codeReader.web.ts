import {BarcodeDetector, prepareZXingModule} from 'barcode-detector/ponyfill';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm?url';

// By default the library would fetch this from a CDN.
prepareZXingModule({overrides: {locateFile: () => wasm}});

const detector = new BarcodeDetector({formats: ['qr_code']});
const closeUp = document.createElement('canvas');

/** Draws the middle of the frame at twice the size, stretched from black to white. */
function enhanced(video: HTMLVideoElement): ImageData | null {
  const {videoWidth: width, videoHeight: height} = video;
  const side = Math.round(Math.min(width, height) * 0.75);
  closeUp.width = closeUp.height = 2 * side;
  const pen = closeUp.getContext('2d', {willReadFrequently: true});
  if (!pen) {
    return null;
  }
  pen.scale(2, 2);
  pen.drawImage(video, (side - width) / 2, (side - height) / 2);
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

/** The texts of the QR codes in a frame. A close look finds small and dim ones. */
export async function readCodes(video: HTMLVideoElement, lookClosely: boolean) {
  const codes = await detector.detect(
    (lookClosely && enhanced(video)) || video,
  );
  return codes.map(({rawValue}) => rawValue);
}
