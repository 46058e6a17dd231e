import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** A new array would make a new native output on every render. */
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Reads QR codes on Android, with ML Kit. iOS has a file of its own. */
export const useCodeOutput = (onCode: (text: string) => void): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: codes =>
      codes.forEach(({rawValue}) => rawValue && onCode(rawValue)),
    // One frame could not be read, and the next is on its way.
    onError: () => {},
  });
