import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** A new array would make a new native output on every render. */
const TYPES: ScannedObjectType[] = ['qr'];

/** Reads QR codes with the system's scanner, which keeps ML Kit out of the iOS app. */
export const useCodeOutput = (onCode: (text: string) => void): CameraOutput =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects =>
      objects
        .filter(isScannedCode)
        .forEach(({value}) => value && onCode(value)),
  });
