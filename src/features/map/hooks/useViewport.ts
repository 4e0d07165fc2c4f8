import { useState } from 'react';
import {
  fitCamera,
  moveCamera,
  type Camera,
  type Point,
  type Size,
  type Viewport,
} from '../application/viewport';

export interface ViewportControls {
  view: Viewport;
  resize(size: Size): void;
  move(from: Point, to: Point, zoomSteps: number): void;
  zoomBy(steps: number): void;
  reset(): void;
}

/** Follows `points` until the user moves the map. */
export function useViewport(
  points: readonly Point[],
  closestZoom: number,
): ViewportControls {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [chosen, setChosen] = useState<Camera | null>(null);
  const camera = chosen ?? fitCamera(points, size, closestZoom);
  const middle = { x: size.width / 2, y: size.height / 2 };
  const move: ViewportControls['move'] = (from, to, steps) =>
    setChosen(latest =>
      moveCamera({ ...(latest ?? camera), ...size }, from, to, steps),
    );
  return {
    view: { ...camera, ...size },
    resize: ({ width, height }) => setSize({ width, height }),
    move,
    zoomBy: steps => move(middle, middle, steps),
    reset: () => setChosen(null),
  };
}
