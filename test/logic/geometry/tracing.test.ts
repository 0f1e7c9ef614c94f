import fc from 'fast-check';
import {Random} from 'random';
import * as v from 'valibot';
import {
  TRACING_EXAMPLE,
  TRACING_PUZZLES,
} from '../../../src/config/puzzles/tracingPuzzles';
import {markTracing} from '../../../src/engine/tracing/markTracing';
import {createTracingQuestion} from '../../../src/engine/tracing/tracingGenerators';
import {tracingQuestionSchema} from '../../../src/storage/games/tracingSchema';
import type {
  FigureId,
  ShapeName,
  TracingTask,
} from '../../../src/types/games/tracing';
import type {Point} from '../../../src/types/geometry';
import {createRange} from '../../../src/utils/numbers';
import {parsePoints} from '../../../src/utils/pathData';
import {
  isSimplePolygon,
  listShapeNames,
} from '../../driver/solvers/shapeOracle';
import {createWrongDraft} from '../../simulation/createWrongDraft';
import {computeRecall, computeShare, listMistakeIds} from '../support/markings';

const QUESTIONS = [...TRACING_PUZZLES, TRACING_EXAMPLE].map(
  createTracingQuestion,
);
const SHAPE_NAMES = [...new Set(QUESTIONS.map(question => question.shape))];
const OPEN_BOARD_QUESTIONS = QUESTIONS.filter(question => !question.figureId);

function createTask(shape: ShapeName, givenLine?: string): TracingTask {
  return {
    shape,
    givenLine: givenLine ? parsePoints(givenLine) : [],
    sampleCorners: [],
  };
}

function createFigureTask(shape: ShapeName, figureId: FigureId): TracingTask {
  return {...createTask(shape), figureId};
}

function markLines(task: TracingTask, ...lines: string[]) {
  return markTracing(task, {lines: lines.map(parsePoints)});
}

function markLoop(task: TracingTask, corners: Point[]) {
  return markTracing(task, {lines: [[...corners, corners[0]]]});
}

describe('puzzles', () => {
  test.each([1, 2, 3, 4, 5])('level %i has at least five', level => {
    expect(
      TRACING_PUZZLES.filter(puzzle => puzzle.level === level).length,
    ).toBeGreaterThanOrEqual(5);
  });

  test.each(QUESTIONS)(
    '$key is solved from every corner, in both directions',
    question => {
      const verdicts = [
        question.sampleCorners,
        [...question.sampleCorners].reverse(),
      ].flatMap(corners =>
        corners.map(
          (_, index) =>
            markLoop(question, [
              ...corners.slice(index),
              ...corners.slice(0, index),
            ]).verdict,
        ),
      );
      expect(new Set(verdicts)).toEqual(new Set(['right']));
    },
  );

  test('an untouched puzzle is unfinished', () => {
    expect(
      new Set(QUESTIONS.map(question => markLines(question).verdict)),
    ).toEqual(new Set(['unfinished']));
  });

  test('the schema accepts every question unchanged', () => {
    expect(v.parse(v.array(tracingQuestionSchema), QUESTIONS)).toEqual(
      QUESTIONS,
    );
  });

  test('the schema refuses a sample with too few corners', () => {
    expect(
      v.is(tracingQuestionSchema, {...QUESTIONS[0], sampleCorners: []}),
    ).toBe(false);
  });
});

describe('marking', () => {
  test('agrees with an independent classifier on simple polygons', () => {
    const star = fc.record({x: fc.nat(3), y: fc.nat(3)});
    const polygon = fc
      .array(star, {minLength: 3, maxLength: 6})
      .filter(isSimplePolygon);
    fc.assert(
      fc.property(polygon, corners => {
        const accepted = SHAPE_NAMES.filter(
          shape => markLoop(createTask(shape), corners).verdict === 'right',
        );
        expect(accepted.sort()).toEqual(listShapeNames(corners).sort());
      }),
      {seed: 14, numRuns: 1500},
    );
  });

  test.each(['square', 'rectangle', 'rhombus', 'parallelogram'] as const)(
    'a turned square is a %s',
    shape => {
      expect(markLines(createTask(shape), '2,0 4,2 2,4 0,2 2,0').verdict).toBe(
        'right',
      );
    },
  );

  test.each([
    ['stars along a side', ['1,0 2,0 2,1 2,2 0,2 0,0 1,0']],
    ['separate strokes', ['0,0 2,0', '0,2 2,2', '0,0 0,2', '2,2 2,0']],
    ['a side traced twice', ['0,0 2,0 2,2 0,2 0,0 2,0']],
  ])('a square with %s is right', (_, lines) => {
    expect(markLines(createTask('square'), ...lines).verdict).toBe('right');
  });

  test.each([
    ['three sides', '0,0 2,0 2,2 0,2'],
    ['an extra segment', '0,0 2,0 2,2 0,2 0,0 3,0'],
  ])('a square with %s is unfinished', (_, line) => {
    expect(markLines(createTask('square'), line).verdict).toBe('unfinished');
  });

  test('a square that leaves out the given side is not right', () => {
    expect(
      markLines(createTask('square', '4,4 6,4'), '0,0 2,0 2,2 0,2 0,0').verdict,
    ).toBe('unfinished');
  });

  test('a shape off the lines of the figure is wrong', () => {
    expect(
      markLines(createFigureTask('triangle', 'plane'), '0,0 2,0 2,2 0,0'),
    ).toMatchObject({
      mistakeIds: [],
      hintKey: 'hints.tracing.followLines',
    });
  });

  test.each([
    [
      'shape-rotated-square',
      createTask('square', '1,3 3,1'),
      '3,1 5,1 5,3 1,3',
    ],
    [
      'shape-square-not-rectangle',
      createFigureTask('rectangle', 'dog'),
      '2,2 6,2 5,4 1,4 2,2',
    ],
    ['shape-open-polygon', createTask('square'), '0,0 3,0 3,3 0,3 1,1'],
    ['shape-no-right-angle', createTask('rightTriangle'), '0,0 4,0 1,4 0,0'],
    ['shape-no-right-angle', createTask('square'), '0,1 2,0 4,1 2,2 0,1'],
    ['shape-parallel-sides', createTask('trapezoid'), '1,0 4,0 3,2 0,2 1,0'],
    ['shape-crossing-sides', createTask('square'), '0,0 1,1 1,0 0,1 0,0'],
  ])('%s is named (case %#)', (mistakeId, task, line) => {
    expect(listMistakeIds(markLines(task, line))).toEqual([mistakeId]);
  });
});

describe('simulated children', () => {
  const AXIS_ALIGNED_SHAPES: Partial<Record<ShapeName, string>> = {
    square: '4,2 6,2 6,4 4,4',
    rectangle: '3,2 7,2 7,4 3,4',
    rightTriangle: '4,2 4,5 7,5',
    parallelogram: '4,3 7,3 6,5 3,5',
    trapezoid: '4,3 6,3 7,5 3,5',
  };
  const extendSide = (start: Point, end: Point) => ({
    x: 2 * end.x - start.x,
    y: 2 * end.y - start.y,
  });

  test.each<[string, ShapeName[], (corners: Point[]) => Point[]]>([
    [
      'shape-crossing-sides',
      ['square', 'rectangle', 'rhombus'],
      ([a, b, c, d]) => [a, b, d, c, a],
    ],
    [
      'shape-side-count',
      ['square', 'pentagon', 'hexagon'],
      corners => [...corners.slice(0, -1), corners[0]],
    ],
    [
      'shape-unequal-sides',
      ['square', 'rhombus'],
      ([a, b, c, d]) => [a, b, extendSide(b, c), extendSide(a, d), a],
    ],
    [
      'shape-no-right-angle',
      ['square', 'rectangle'],
      ([a, b, c, d]) => [a, b, c, extendSide(c, d), a],
    ],
    [
      'shape-parallel-sides',
      ['parallelogram'],
      ([a, b, c, d]) => [a, b, c, extendSide(c, d), a],
    ],
    [
      'shape-open-polygon',
      ['square', 'rhombus'],
      ([a, b, c, d]) => [a, b, c, d, extendSide(b, a)],
    ],
  ])('%s', (mistakeId, shapes, drawLine) => {
    const markings = OPEN_BOARD_QUESTIONS.filter(({shape}) =>
      shapes.includes(shape),
    ).map(question =>
      markTracing(question, {lines: [drawLine(question.sampleCorners)]}),
    );
    expect(computeRecall(markings, mistakeId)).toBeGreaterThanOrEqual(0.95);
  });

  test.each<[string, ShapeName[]]>([
    ['shape-rotated-square', ['square', 'rectangle']],
    ['shape-prototype', ['rightTriangle', 'parallelogram', 'trapezoid']],
  ])(
    '%s: draws the shape axis-aligned although the given side slants',
    (mistakeId, shapes) => {
      const markings = OPEN_BOARD_QUESTIONS.filter(
        ({shape, givenLine: [start, end]}) =>
          shapes.includes(shape) &&
          start &&
          start.x !== end.x &&
          start.y !== end.y,
      ).map(question =>
        markLoop(
          question,
          parsePoints(AXIS_ALIGNED_SHAPES[question.shape] ?? ''),
        ),
      );
      expect(computeRecall(markings, mistakeId)).toBeGreaterThanOrEqual(0.95);
    },
  );

  test('under 5% of random wrong drawings are diagnosed as a misconception', () => {
    // The other identifiers state a measured fact about the drawing and claim no cause.
    const misconceptionIds = [
      'shape-rotated-square',
      'shape-prototype',
      'shape-square-not-rectangle',
      'shape-open-polygon',
    ];
    const random = new Random('stars');
    const markings = OPEN_BOARD_QUESTIONS.flatMap(question =>
      createRange(60).map(() =>
        markTracing(question, createWrongDraft(question, random)),
      ),
    );
    const share = computeShare(markings, marking =>
      listMistakeIds(marking).some(id => misconceptionIds.includes(id)),
    );
    expect(share).toBeLessThan(0.05);
  });
});
