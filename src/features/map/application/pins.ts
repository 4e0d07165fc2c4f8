import type { Coordinates } from '../../../shared/application/ports/location';
import type { StatusTone } from '../../../shared/ui';
import { toScreen, toWorld, type Point, type Viewport } from './viewport';

export const PIN_SIDE = 44;

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  tone: StatusTone;
}

export interface PinGroup extends Point {
  pins: [MapPin, ...MapPin[]];
}

/** The pins in view. Those too close to tap apart become one. */
export function groupPins(view: Viewport, pins: readonly MapPin[]): PinGroup[] {
  const groups: PinGroup[] = [];
  for (const pin of pins) {
    const { x, y } = toScreen(view, toWorld(pin));
    if (x < 0 || y < 0 || x > view.width || y > view.height) {
      continue;
    }
    const near = groups.find(
      group => Math.hypot(group.x - x, group.y - y) < PIN_SIDE,
    );
    if (near) {
      near.pins.push(pin);
    } else {
      groups.push({ x, y, pins: [pin] });
    }
  }
  return groups;
}
