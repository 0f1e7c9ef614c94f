import type {Point} from '../../types/geometry';
import {getDistance, getDistanceToSegment} from '../../utils/vectors';
import {createCoverageCheck} from './outline';

/** In cells. Even spacing makes the fit independent of the finger's speed. */
const SAMPLE_SPACING = 0.2;
/** An additional side must reduce the summed squared error by its cost. A side along a printed line is more probable, so it costs less. */
const PRINTED_SIDE_COST = 0.3;
const FREE_SIDE_COST = 0.9;
/** In cells. A side that misses a sample by more than this is rejected. */
const MAX_DEVIATION = 1.5;
/** A side across the whole board spans fewer samples than this. */
const MAX_SIDE_SAMPLE_COUNT = 60;

/** The cheapest polyline through stars that explains a stroke up to one sample. */
interface Fit {
  corners: Point[];
  cost: number;
  sampleIndex: number;
}

export function findNearestStar(stars: Point[], position: Point): Point {
  return stars.reduce((nearest, star) =>
    getDistance(star, position) < getDistance(nearest, position)
      ? star
      : nearest,
  );
}

function getLastCorner({corners}: Fit): Point {
  return corners[corners.length - 1];
}

function computeSquaredError(
  samples: Point[],
  start: Point,
  end: Point,
): number {
  let error = 0;
  for (const sample of samples) {
    const deviation = getDistanceToSegment(sample, start, end);
    if (deviation > MAX_DEVIATION) {
      return Infinity;
    }
    error += deviation ** 2;
  }
  return error;
}

/**
 * Finds the stars at which a stroke turns, by segmented least squares. Stars
 * that it merely passes do not count, so a slanted side or input jitter adds
 * no false corner.
 */
export function createCornerDetector(
  stars: Point[],
  printedLines: Point[][],
  start: Point,
) {
  const isPrinted = createCoverageCheck(printedLines);
  const samples = [start];
  /** One fit for each star that the stroke has passed, at its closest approach. */
  const fits: Fit[] = [
    {corners: [findNearestStar(stars, start)], cost: 0, sampleIndex: 0},
  ];

  /** The fit that is cheapest when one more side joins it to `end`. */
  function findBestFit(end: Point) {
    const endStar = findNearestStar(stars, end);
    let best = {fit: fits[fits.length - 1], cost: Infinity};
    for (const fit of fits.filter(
      ({sampleIndex}) => samples.length - sampleIndex <= MAX_SIDE_SAMPLE_COUNT,
    )) {
      const cost =
        fit.cost +
        (isPrinted(getLastCorner(fit), endStar)
          ? PRINTED_SIDE_COST
          : FREE_SIDE_COST) +
        computeSquaredError(
          samples.slice(fit.sampleIndex + 1),
          getLastCorner(fit),
          end,
        );
      if (cost < best.cost) {
        best = {fit, cost};
      }
    }
    // Far from every star no side fits, and the stroke continues from the last one.
    return {
      corners: best.fit.corners,
      cost: Number.isFinite(best.cost)
        ? best.cost
        : best.fit.cost + FREE_SIDE_COST,
    };
  }

  function addSample(position: Point) {
    if (getDistance(samples[samples.length - 1], position) < SAMPLE_SPACING) {
      return;
    }
    samples.push(position);
    const star = findNearestStar(stars, position);
    const lastFit = fits[fits.length - 1];
    if (getLastCorner(lastFit) === star) {
      const isCloser =
        getDistance(star, position) <
        getDistance(star, samples[lastFit.sampleIndex]);
      if (!isCloser || fits.length === 1) {
        return;
      }
      fits.pop();
    }
    const {corners, cost} = findBestFit(star);
    fits.push({
      corners: [...corners, star],
      cost,
      sampleIndex: samples.length - 1,
    });
  }

  return {
    addSample,
    listCornersBefore: (end: Point) => findBestFit(end).corners,
  };
}
