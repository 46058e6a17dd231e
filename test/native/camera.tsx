/** Stands in for react-native-vision-camera and its barcode scanner. */
import {useEffect, useImperativeHandle, useMemo, useRef} from 'react';
import {Platform, View} from 'react-native';

const mounted = new Set<{current: any}>();
const running = () => [...mounted].filter(({current}) => current.isRunning);

export const camera = {
  exists: true,
  hasTorch: true,
  /** How many native outputs were built. */
  outputsMade: 0,
  /** How often iOS's native output was handed a callback. */
  callbacksSet: 0,
  isRunning: () => running().length > 0,
  isTorchOn: () => running().some(({current}) => current.torchMode === 'on'),
  /** One frame that holds these QR codes; `undefined` is one with no text. Call it in `act`. */
  show(...texts: (string | undefined)[]) {
    for (const {current} of running()) {
      current.outputs.forEach(output => output.see(texts));
    }
  },
  /** An error from the camera's session. Call it in `act`. */
  fail() {
    mounted.forEach(({current}) => current.onError(new Error('Camera error')));
  },
  reset() {
    Object.assign(camera, {
      exists: true,
      hasTorch: true,
      outputsMade: 0,
      callbacksSet: 0,
    });
  },
};

function Camera({ref, ...props}: any) {
  const latest = useRef<any>({});
  Object.assign(latest.current, props);
  useImperativeHandle(ref, () => ({
    controller: {device: {hasTorch: camera.hasTorch}},
  }));
  useEffect(() => {
    mounted.add(latest);
    return () => {
      mounted.delete(latest);
    };
  }, []);
  useEffect(() => {
    const session = latest.current;
    if (props.torchMode && !(camera.hasTorch && session.isRunning)) {
      session.onError(new Error('The torch cannot be set'));
    }
  }, [props.torchMode]);
  useEffect(() => {
    const session = latest.current;
    if (!camera.exists) {
      session.onError(new Error('No camera at this position'));
    } else if (props.isActive !== Boolean(session.isRunning)) {
      session.isRunning = props.isActive;
      (props.isActive ? session.onStarted : session.onStopped)?.();
    }
  }, [props.isActive]);
  return <View testID="camera" />;
}

/** As in the library, an output is rebuilt whenever its list of formats is a new array. */
function useOutput(formats: string[], qr: string, onFrame: any) {
  const latest = useRef(onFrame);
  latest.current = onFrame;
  return useMemo(() => {
    camera.outputsMade++;
    return {see: texts => formats.includes(qr) && latest.current(texts)};
  }, [formats, qr]);
}

export const visionCamera = {
  Camera,
  isScannedCode: object => 'value' in object,
  useObjectOutput({types, onObjectsScanned}) {
    if (Platform.OS === 'android') {
      throw new Error('CameraObjectOutput is not available on Android!');
    }
    useEffect(() => {
      camera.callbacksSet++;
    }, [onObjectsScanned]);
    return useOutput(types, 'qr', texts =>
      onObjectsScanned(texts.map(value => ({type: 'qr', value}))),
    );
  },
};

export const barcodeScanner = {
  useBarcodeScannerOutput({barcodeFormats, onBarcodeScanned}) {
    if (Platform.OS === 'ios') {
      throw new Error('The barcode scanner is not linked on iOS.');
    }
    return useOutput(barcodeFormats, 'qr-code', texts =>
      onBarcodeScanned(texts.map(rawValue => ({format: 'qr-code', rawValue}))),
    );
  },
};
