import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const HOLD_MS = 250;
const SIDEWAYS = 8;
const UP_OR_DOWN = 14;

interface Handlers {
  /** Each takes pixels from the chart's left edge. Without `onPan` a drag moves the cursor. */
  onPoint(x: number): void;
  onPan?(by: number): void;
  onPinch?(factor: number, x: number): void;
}

/** Drag pans, pinch zooms, and a tap or a held drag reads values. The page still scrolls. */
export function useChartGestures({onPoint, onPan, onPinch}: Handlers) {
  const point = ({x}: {x: number}) => onPoint(x);
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: SIDEWAYS,
    onActivate: point,
  });
  const scrub = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activateAfterLongPress: HOLD_MS,
    onActivate: point,
    onUpdate: point,
  });
  const drag = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    activeOffsetX: [-SIDEWAYS, SIDEWAYS],
    failOffsetY: [-UP_OR_DOWN, UP_OR_DOWN],
    onUpdate: event => (onPan ? onPan(event.changeX) : point(event)),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    enabled: !!onPinch,
    onUpdate: ({scaleChange, focalX}) => onPinch?.(scaleChange, focalX),
  });
  return useCompetingGestures(scrub, useSimultaneousGestures(drag, pinch), tap);
}
