import type { Coordinates } from '../../../shared/application/ports/location';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The middle of the view on a Mercator world one unit wide. Each step of zoom doubles the scale. */
export interface Camera extends Point {
  zoom: number;
}

export type Viewport = Camera & Size;

export const ZOOM = {
  world: 1,
  region: 5,
  lastWithTiles: 8,
  site: 18,
  closest: 22,
};

const EQUATOR_METRES = 40_075_017;
const FARTHEST_LATITUDE = 85;
const FIT_MARGIN = 72;
const SMALLEST_SQUARE = 48;

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

export const worldPixels = (zoom: number): number => 256 * 2 ** zoom;

export function toWorld({ lat, lng }: Coordinates): Point {
  const radians =
    (clamp(lat, -FARTHEST_LATITUDE, FARTHEST_LATITUDE) * Math.PI) / 180;
  return {
    x: 0.5 + lng / 360,
    y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI),
  };
}

export const toScreen = (view: Viewport, { x, y }: Point): Point => ({
  x: view.width / 2 + (x - view.x) * worldPixels(view.zoom),
  y: view.height / 2 + (y - view.y) * worldPixels(view.zoom),
});

/** Zooms by `steps`, and brings what was under the pixel `from` to the pixel `to`. */
export function moveCamera(
  view: Viewport,
  from: Point,
  to: Point,
  steps: number,
): Camera {
  const zoom = clamp(view.zoom + steps, ZOOM.world, ZOOM.closest);
  const along = (axis: keyof Point, middle: number): number =>
    clamp(
      view[axis] +
        (from[axis] - middle) / worldPixels(view.zoom) -
        (to[axis] - middle) / worldPixels(zoom),
      0,
      1,
    );
  return {
    zoom,
    x: along('x', view.width / 2),
    y: along('y', view.height / 2),
  };
}

/** The closest view, up to `closestZoom`, that holds every point. */
export function fitCamera(
  points: readonly Point[],
  size: Size,
  closestZoom: number,
): Camera {
  const along = (
    axis: keyof Point,
    pixels: number,
  ): { middle: number; zoom: number } => {
    const values = points.map(point => point[axis]);
    const least = values.reduce((a, b) => Math.min(a, b));
    const most = values.reduce((a, b) => Math.max(a, b));
    const room = Math.max(FIT_MARGIN, pixels - 2 * FIT_MARGIN);
    return {
      middle: (least + most) / 2,
      zoom: Math.log2(room / worldPixels(0) / (most - least)),
    };
  };
  const [across, down] = [along('x', size.width), along('y', size.height)];
  return {
    x: across.middle,
    y: down.middle,
    zoom: clamp(Math.min(across.zoom, down.zoom), ZOOM.world, closestZoom),
  };
}

/** Mercator stretches the ground towards the poles. */
export const metresPerUnitAt = ({ y }: Point): number =>
  EQUATOR_METRES / Math.cosh(2 * Math.PI * (0.5 - y));

/** The smallest round distance whose square is large enough to read. */
export function gridSquare(
  site: Point,
  zoom: number,
): { metres: number; pixels: number } {
  const metresPerPixel = metresPerUnitAt(site) / worldPixels(zoom);
  const least = Math.max(1, SMALLEST_SQUARE * metresPerPixel);
  const decade = 10 ** Math.floor(Math.log10(least));
  const metres =
    decade * ([1, 2, 5].find(factor => factor * decade >= least) ?? 10);
  return { metres, pixels: metres / metresPerPixel };
}
