/** A body seen from a little above and fitted into a frame, as SVG path data. */
import {polygonHull} from 'd3-polygon';
import type {Body, Spot} from './bodies';

export type Pixel = [x: number, y: number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const TILT = 0.24;
const LEG_LENGTH = 0.09;

export const lineThrough = (pixels: Pixel[]) =>
  `M${pixels.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

const hull = (pixels: Pixel[]) => polygonHull(pixels) ?? pixels;
const shapeOf = (pixels: Pixel[]) => `${lineThrough(hull(pixels))}Z`;

function boxOf(pixels: Pixel[]): Box {
  const [xs, ys] = [0, 1].map(axis => pixels.map(pixel => pixel[axis]));
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

export function viewOf(body: Body, frame: Box) {
  const [cos, sin] = [Math.cos(body.turn), Math.sin(body.turn)];
  const seen = ([x, y, z]: Spot): Pixel => [
    x * cos - z * sin,
    (x * sin + z * cos) * Math.sin(TILT) - y * Math.cos(TILT),
  ];
  const ground = body.legs.length > 0 ? -LEG_LENGTH : 0;
  const down = ([x, , z]: Spot): Spot => [x, ground, z];
  const shell = hull(body.heights.flatMap(body.slice).map(seen));
  const whole = boxOf([...shell, ...body.legs.map(down).map(seen)]);
  const scale = Math.min(
    (frame.right - frame.left) / (whole.right - whole.left),
    (frame.bottom - frame.top) / (whole.bottom - whole.top),
  );
  const fitted = ([x, y]: Pixel): Pixel => [
    (frame.left + frame.right) / 2 +
      (x - (whole.left + whole.right) / 2) * scale,
    (frame.top + frame.bottom) / 2 +
      (y - (whole.top + whole.bottom) / 2) * scale,
  ];
  const place = (spot: Spot) => fitted(seen(spot));
  const sliceAt = (y: number) => body.slice(y).map(place);

  /** The near edge of a slice, from left to right. */
  function frontAt(y: number): Pixel[] {
    const edge = hull(sliceAt(y)).sort((a, b) => a[0] - b[0]);
    const [[x0, y0], [x1, y1]] = [edge[0], edge[edge.length - 1]];
    return edge.filter(
      pixel =>
        (pixel[1] - y0) * (x1 - x0) >= (y1 - y0) * (pixel[0] - x0) - 1e-6,
    );
  }

  return {
    place,
    frontAt,
    /** Pixels to the tank's height. */
    scale,
    box: boxOf(shell.map(fitted)),
    outline: shapeOf(shell.map(fitted)),
    seams: body.seams.map(seam => lineThrough(seam.map(place))).join(''),
    ribs: body.ribs.map(y => lineThrough(frontAt(y))).join(''),
    legs: body.legs
      .map(leg => lineThrough([place(leg), place(down(leg))]))
      .join(''),
    shadow: boxOf(body.slice(0.5).map(down).map(place)),
    waterTo: (level: number) =>
      shapeOf([...body.heights.filter(y => y < level), level].flatMap(sliceAt)),
    surfaceAt: (level: number) => ({
      path: shapeOf(sliceAt(level)),
      box: boxOf(sliceAt(level)),
    }),
  };
}

export type TankView = ReturnType<typeof viewOf>;
