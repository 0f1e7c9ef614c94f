import type {Zone} from '../types/drag';
import type {Point, Rectangle, Size} from '../types/geometry';

export function getFrameCenter({x, y, width, height}: Rectangle): Point {
  return {x: x + width / 2, y: y + height / 2};
}

export function createCenteredFrame(
  center: Point,
  {width, height}: Size,
): Rectangle {
  return {x: center.x - width / 2, y: center.y - height / 2, width, height};
}

export function createZone(center: Point, size: Size): Zone {
  return {center, frame: createCenteredFrame(center, size)};
}

/** Returns the distance from `point` to the zone's center, or Infinity outside its frame. */
export function measureZoneDistance({frame, center}: Zone, point: Point) {
  'worklet';
  const isInside =
    point.x >= frame.x &&
    point.x <= frame.x + frame.width &&
    point.y >= frame.y &&
    point.y <= frame.y + frame.height;
  return isInside
    ? Math.hypot(point.x - center.x, point.y - center.y)
    : Infinity;
}

/** Returns the index of the smallest finite distance, or null when there is none. */
export function findNearestIndex(distances: number[]): number | null {
  'worklet';
  const minDistance = Math.min(...distances);
  return minDistance === Infinity ? null : distances.indexOf(minDistance);
}

/** Returns the index of the nearest zone that contains `point`, or null. */
export function findZoneIndex(zones: Zone[], point: Point): number | null {
  'worklet';
  return findNearestIndex(zones.map(zone => measureZoneDistance(zone, point)));
}
