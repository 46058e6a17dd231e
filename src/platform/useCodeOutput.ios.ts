import {useCallback, useLayoutEffect, useRef} from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** A new array would make a new native output on every render. */
const TYPES: ScannedObjectType[] = ['qr'];

/** Reads QR codes with the system's scanner, which keeps ML Kit out of the iOS app. */
export function useCodeOutput(onCode: (text: string) => void): CameraOutput {
  const latest = useRef(onCode);
  useLayoutEffect(() => {
    latest.current = onCode;
  });
  // The library hands each new callback to the running native output.
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) =>
      objects
        .filter(isScannedCode)
        .forEach(({value}) => value && latest.current(value)),
    [],
  );
  return useObjectOutput({types: TYPES, onObjectsScanned});
}
