import type {Point} from '../../types/geometry';
import {
  getDistance,
  getDistanceToSegment,
  isSamePoint,
} from '../../utils/vectors';

/** In cells. The gentlest turn between neighbouring stars leaves its chord by 0.45. */
const WOBBLE_TOLERANCE = 0.4;
/** In cells. A stroke that returns this near its first star closes the shape. */
const CLOSING_RADIUS = 0.35;

export function findNearestStar(stars: Point[], position: Point): Point {
  return stars.reduce((nearest, star) =>
    getDistance(star, position) < getDistance(nearest, position)
      ? star
      : nearest,
  );
}

/**
 * Finds the stars at which a stroke turns. Stars that it merely passes do not
 * count, so a slanted side or a shaky finger picks up no stray corner.
 */
export function createCornerDetector(stars: Point[], start: Point) {
  const samples = [start];
  const corners = [{star: findNearestStar(stars, start), sampleIndex: 0}];
  let isClosed = false;

  /** True if the stroke ran straight from corner `cornerIndex` to `star`, ignoring its approach to each. */
  function isStraightRun(
    cornerIndex: number,
    star: Point,
    sampleIndex: number,
  ) {
    const origin = corners[cornerIndex];
    return samples
      .slice(origin.sampleIndex, sampleIndex)
      .filter(
        sample =>
          getDistanceToSegment(sample, origin.star, star) > WOBBLE_TOLERANCE,
      )
      .map(sample => findNearestStar(stars, sample))
      .every(nearest => nearest === origin.star || nearest === star);
  }

  function addCorner(sampleIndex: number) {
    const star = findNearestStar(stars, samples[sampleIndex]);
    // A wobble can look like a turn until the next corner shows that the side went straight on.
    while (
      corners.length > 1 &&
      isStraightRun(corners.length - 2, star, sampleIndex)
    ) {
      corners.pop();
    }
    if (isSamePoint(corners[corners.length - 1].star, star)) {
      corners.pop();
    }
    corners.push({star, sampleIndex});
  }

  function addSample(position: Point) {
    if (isClosed) {
      return;
    }
    samples.push(position);
    const {star, sampleIndex} = corners[corners.length - 1];
    const deviations = samples
      .slice(sampleIndex + 1)
      .map(sample => getDistanceToSegment(sample, star, position));
    const maxDeviation = Math.max(...deviations);
    if (maxDeviation > WOBBLE_TOLERANCE) {
      addCorner(sampleIndex + 1 + deviations.indexOf(maxDeviation));
    }
    if (
      corners.length > 2 &&
      getDistance(position, corners[0].star) < CLOSING_RADIUS
    ) {
      addCorner(samples.length - 1);
      isClosed = true;
    }
  }

  return {
    addSample,
    addLastCorner: () => addCorner(samples.length - 1),
    listCorners: () => corners.map(corner => corner.star),
  };
}
