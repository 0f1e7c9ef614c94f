import {Random} from 'random';
import {TRACING_PUZZLES} from '../../../src/config/puzzles/tracingPuzzles';
import {
  EMPTY_TRACING_DRAFT,
  startTraceStroke,
  tapStar,
} from '../../../src/engine/tracing/drawing';
import {listFigureLines, listStars} from '../../../src/engine/tracing/figures';
import {markTracing} from '../../../src/engine/tracing/markTracing';
import type {TracingTask} from '../../../src/types/games/tracing';
import type {Point} from '../../../src/types/geometry';
import {createRange} from '../../../src/utils/numbers';
import {parsePoints} from '../../../src/utils/pathData';
import {searchShape} from '../../driver/solvers/shapeOracle';
import {computeShare} from '../support/markings';
import {playStroke} from './playStroke';

const OPEN_TASK: TracingTask = {
  shape: 'triangle',
  givenLine: [],
  sampleCorners: [],
};
const GIVEN_TASK: TracingTask = {
  ...OPEN_TASK,
  givenLine: parsePoints('0,2 0,0 2,0'),
};

function tapStars(task: TracingTask, stars: string) {
  return parsePoints(stars).reduce(
    (draft, star) => tapStar(task, draft, star),
    EMPTY_TRACING_DRAFT,
  ).lines;
}

function traceRoute(
  task: TracingTask,
  route: Point[],
  getJitter?: () => number,
) {
  return playStroke(
    start => startTraceStroke(task, EMPTY_TRACING_DRAFT, start),
    route,
    getJitter,
  );
}

function isSolvedByStroke(
  task: TracingTask,
  getJitter?: () => number,
): boolean {
  const route = [...task.sampleCorners, task.sampleCorners[0]];
  return (
    markTracing(task, traceRoute(task, route, getJitter)).verdict === 'right'
  );
}

describe('taps', () => {
  test.each(TRACING_PUZZLES)(
    'taps on a solution found by search solve $key',
    ({task}) => {
      const figureLines = task.figureId ? listFigureLines(task.figureId) : [];
      const corners = searchShape({
        ...task,
        stars: listStars(task),
        figureLines,
      });
      const draft = [...corners, corners[0]].reduce(
        (current, star) => tapStar(task, current, star),
        EMPTY_TRACING_DRAFT,
      );
      expect(markTracing(task, draft).verdict).toBe('right');
    },
  );

  test('a double tap adds one star', () => {
    expect(tapStars(OPEN_TASK, '0,0 2,1 2,1')).toEqual([
      parsePoints('0,0 2,1'),
    ]);
  });

  test('the first tap continues the given line', () => {
    expect(tapStars(GIVEN_TASK, '2,2')).toEqual([parsePoints('2,0 2,2')]);
  });

  test('the drawing can start at the other end of the given line', () => {
    expect(tapStars(GIVEN_TASK, '0,2 2,2')).toEqual([parsePoints('0,2 2,2')]);
  });

  test('taps on both ends of the given line join them', () => {
    expect(tapStars(GIVEN_TASK, '2,0 0,2')).toEqual([parsePoints('2,0 0,2')]);
  });

  test('one tap after a closed shape keeps the shape', () => {
    expect(tapStars(OPEN_TASK, '0,0 2,0 2,2 0,0 5,5')).toEqual([
      parsePoints('0,0 2,0 2,2 0,0'),
      parsePoints('5,5'),
    ]);
  });

  test('two taps after a closed shape start a new drawing', () => {
    expect(tapStars(OPEN_TASK, '0,0 2,0 2,2 0,0 5,5 6,5')).toEqual([
      parsePoints('5,5 6,5'),
    ]);
  });
});

describe('strokes', () => {
  test('a slanted side skips the stars that it passes', () => {
    const route = parsePoints('0,0 7,1');
    expect(traceRoute(OPEN_TASK, route).lines).toEqual([route]);
  });

  test('a tap with jitter between two stars draws no line', () => {
    expect(traceRoute(OPEN_TASK, parsePoints('1.3,1 1.7,1')).lines).toEqual([
      parsePoints('1,1'),
    ]);
  });

  test('a tap away from every star of a figure draws nothing', () => {
    const {task} = TRACING_PUZZLES.find(({key}) => key === 'plane');
    const start = {x: 0, y: 1};
    expect(listStars(task)).not.toContainEqual(start);
    expect(traceRoute(task, [start, start]).lines).toEqual([]);
  });

  test('overshooting the first star adds no extra segment', () => {
    expect(traceRoute(OPEN_TASK, parsePoints('2,2 5,2 5,5 1,1')).lines).toEqual(
      [parsePoints('2,2 5,2 5,5 2,2')],
    );
  });

  test('a stroke released just short of its first star closes', () => {
    expect(
      traceRoute(OPEN_TASK, parsePoints('2,2 5,2 2,5 2,2.6')).lines,
    ).toEqual([parsePoints('2,2 5,2 2,5 2,2')]);
  });

  test('a stroke that draws no side keeps a closed shape', () => {
    const triangle = parsePoints('0,0 2,0 2,2 0,0');
    const {lines} = playStroke(
      start => startTraceStroke(OPEN_TASK, {lines: [triangle]}, start),
      parsePoints('4.6,4.6 5.3,5.3'),
    );
    expect(lines).toEqual([triangle, parsePoints('5,5')]);
  });

  test('a stroke that draws a side replaces a closed shape', () => {
    const triangle = parsePoints('0,0 2,0 2,2 0,0');
    const side = parsePoints('4,4 6,4');
    const {lines} = playStroke(
      start => startTraceStroke(OPEN_TASK, {lines: [triangle]}, start),
      side,
    );
    expect(lines).toEqual([side]);
  });

  test("a stroke that passes inside a figure's short side keeps both of its corners", () => {
    const {task} = TRACING_PUZZLES.find(({key}) => key === 'balloon');
    expect(
      traceRoute(task, parsePoints('2,0 5,0 6,2 4,3.8 3,3.8 1,2 2,0')).lines,
    ).toEqual([parsePoints('2,0 5,0 6,2 4,4 3,4 1,2 2,0')]);
  });

  test('a side bowed by 0.3 cells gains no corner', () => {
    expect(
      traceRoute(OPEN_TASK, parsePoints('6,3 4.9,3.3 3.87,3.73 2.9,4.3 2,5'))
        .lines,
    ).toEqual([parsePoints('6,3 2,5')]);
  });

  test.each(TRACING_PUZZLES)('one stroke solves $key', ({task}) => {
    expect(isSolvedByStroke(task)).toBe(true);
  });

  test('a stroke with jitter of a fifth of a cell still solves 99% of puzzles', () => {
    const random = new Random('jitter');
    const tasks = createRange(20).flatMap(() =>
      TRACING_PUZZLES.map(puzzle => puzzle.task),
    );
    const solvedShare = computeShare(tasks, task =>
      isSolvedByStroke(task, () => random.float(-0.2, 0.2)),
    );
    expect(solvedShare).toBeGreaterThanOrEqual(0.99);
  });
});
