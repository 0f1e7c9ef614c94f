import type {Point} from '../../../src/types/geometry';
import type {StrokeRecorder} from '../../../src/types/stroke';
import {createRange} from '../../../src/utils/numbers';

const SAMPLES_PER_CELL = 8;

/** Samples a stroke along `route`, with `getJitter` added to each sample. */
export function playStroke<Draft>(
  startStroke: (start: Point) => StrokeRecorder<Draft>,
  route: Point[],
  getJitter = () => 0,
): Draft {
  const addJitter = (x: number, y: number) => ({
    x: x + getJitter(),
    y: y + getJitter(),
  });
  const recorder = startStroke(addJitter(route[0].x, route[0].y));
  route.slice(1).forEach((end, index) => {
    const {x, y} = route[index];
    const sampleCount = Math.ceil(
      Math.hypot(end.x - x, end.y - y) * SAMPLES_PER_CELL,
    );
    for (const sampleIndex of createRange(sampleCount, 1)) {
      const ratio = sampleIndex / sampleCount;
      recorder.addSample(
        addJitter(x + (end.x - x) * ratio, y + (end.y - y) * ratio),
      );
    }
  });
  return recorder.finishStroke();
}
