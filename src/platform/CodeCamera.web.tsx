import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {CSSProperties} from 'react';
import {pause} from 'tools/steps';
import type {CodeCameraProps} from './contracts';
import {reportFailure} from './failures';

const LOOK_EVERY_MS = 80;
const REAR_CAMERA = {facingMode: 'environment', width: 1280, height: 720};

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function CodeCamera({active, torch, ...props}: CodeCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack | null>(null);
  const onCode = useEffectEvent(props.onCode);
  const onReady = useEffectEvent(props.onReady);
  const onUnavailable = useEffectEvent(props.onUnavailable);

  useEffect(() => {
    const view = video.current;
    if (!active || !view) {
      return;
    }
    let stopped = false;
    let track: MediaStreamTrack | undefined;

    async function scan(into: HTMLVideoElement) {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: REAR_CAMERA,
      });
      [track] = stream.getVideoTracks();
      if (stopped) {
        return;
      }
      into.srcObject = stream;
      const [{readCodes}] = await Promise.all([
        import('./browser/codeReader.web'),
        into.play(),
      ]);
      const hasTorch = 'torch' in (track.getCapabilities?.() ?? {});
      if (!stopped) {
        setTorchTrack(hasTorch ? track : null);
        onReady({hasTorch});
      }
      for (let look = 1; track.readyState === 'live'; look++) {
        const codes = await readCodes(into, look);
        codes.forEach(text => stopped || onCode(text));
        await pause(LOOK_EVERY_MS);
      }
    }

    // Scanning ends by itself only when the camera fails or is unplugged.
    const finish = () => {
      track?.stop();
      if (!stopped) {
        onUnavailable();
      }
    };
    scan(view).then(finish, finish);
    return () => {
      stopped = true;
      track?.stop();
      setTorchTrack(null);
    };
  }, [active]);

  useEffect(() => {
    const advanced = [{torch} as MediaTrackConstraintSet];
    torchTrack
      ?.applyConstraints({advanced})
      .catch(reportFailure('Switching the torch'));
  }, [torch, torchTrack]);

  return <video ref={video} style={FILL} muted playsInline aria-hidden />;
}
