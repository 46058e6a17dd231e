import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef} from 'react-native-vision-camera';
import type {CodeCameraProps} from './contracts';
import {useCodeOutput} from './useCodeOutput';

export function CodeCamera({
  active,
  torch,
  onCode,
  onReady,
  onUnavailable,
}: CodeCameraProps) {
  const camera = useRef<CameraRef>(null);
  const [running, setRunning] = useState<{hasTorch: boolean} | null>(null);
  const output = useCodeOutput(text => active && onCode(text));
  // Setting the torch fails on a camera that has none or is not running.
  const canSetTorch = active && running?.hasTorch;

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={active}
      outputs={[output]}
      torchMode={canSetTorch ? (torch ? 'on' : 'off') : undefined}
      onStarted={() => {
        const hasTorch = camera.current?.controller?.device.hasTorch ?? false;
        setRunning({hasTorch});
        onReady({hasTorch});
      }}
      onStopped={() => setRunning(null)}
      // A running camera also reports small failures here, and goes on scanning.
      onError={() => active && !running && onUnavailable()}
    />
  );
}
