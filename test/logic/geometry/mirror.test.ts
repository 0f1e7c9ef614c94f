import * as v from 'valibot';
import {
  MIRROR_EXAMPLE,
  MIRROR_PUZZLES,
} from '../../../src/config/puzzles/mirrorPuzzles';
import {createMirrorQuestion} from '../../../src/engine/mirror/mirrorGenerators';
import {mirrorRules} from '../../../src/engine/mirror/mirrorRules';
import {
  countCellsFromAxis,
  findWrongCell,
  getCountingRoute,
  listMirrorSteps,
} from '../../../src/engine/mirror/mirrorSteps';
import {
  startPaintStroke,
  toggleCell,
} from '../../../src/engine/mirror/painting';
import {
  createReflection,
  getGridSize,
  hasSlantedAxis,
  listPaintedCells,
} from '../../../src/engine/mirror/reflection';
import {
  mirrorDraftSchema,
  mirrorQuestionSchema,
} from '../../../src/storage/games/mirrorSchema';
import type {
  MirrorAxis,
  MirrorQuestion,
  PaintedCell,
} from '../../../src/types/games/mirror';
import type {Point} from '../../../src/types/geometry';
import {createRange} from '../../../src/utils/numbers';
import {parsePoints} from '../../../src/utils/pathData';
import {computeRecall, listMistakeIds} from '../support/markings';
import {playStroke} from './playStroke';

/** Each puzzle from both sides. `hiddenCells` is read from the whole picture, not from the engine's reflection. */
const CASES = [...MIRROR_PUZZLES, MIRROR_EXAMPLE].flatMap(puzzle =>
  ([1, -1] as const).map(hiddenSign => {
    const question = createMirrorQuestion(puzzle, hiddenSign);
    const hiddenCells = listPaintedCells(puzzle).filter(
      ({x, y}) => question.rows[y][x] === '.',
    );
    return {key: `${puzzle.key} ${hiddenSign}`, question, hiddenCells};
  }),
);
const STRAIGHT_CASES = CASES.filter(({question}) => !hasSlantedAxis(question));

function createQuestion(axis: MirrorAxis, rows: string[]): MirrorQuestion {
  return {
    gameType: 'mirror',
    key: 'test',
    prompt: {key: 'common.empty'},
    axis,
    rows,
  };
}

function parseCells(points: string): PaintedCell[] {
  return parsePoints(points).map(point => ({...point, paint: 'p'}));
}

function markCells(question: MirrorQuestion, cells: PaintedCell[]) {
  return mirrorRules.markDraft(question, {
    cells: cells.filter(createReflection(question).isPaintable),
  });
}

function moveCells(
  cells: PaintedCell[],
  move: (cell: Point) => Partial<Point>,
) {
  return cells.map(cell => ({...cell, ...move(cell)}));
}

const CORNER = createQuestion('vertical', [
  '.p......',
  '.pp.....',
  '........',
  '........',
]);

describe('puzzles', () => {
  test.each([1, 2, 3, 4, 5])('level %i has at least five', level => {
    expect(
      MIRROR_PUZZLES.filter(puzzle => puzzle.level === level).length,
    ).toBeGreaterThanOrEqual(5);
  });

  test.each(CASES)(
    '$key is solved by its hidden half',
    ({question, hiddenCells}) => {
      expect(markCells(question, hiddenCells).verdict).toBe('right');
    },
  );

  test('all four axes occur', () => {
    expect(new Set(MIRROR_PUZZLES.map(puzzle => puzzle.axis)).size).toBe(4);
  });

  test('some figures touch the axis and some do not', () => {
    const touchesAxis = ({question, hiddenCells}) =>
      hiddenCells.some(cell => countCellsFromAxis(question, cell) === 1);
    expect(new Set(STRAIGHT_CASES.map(touchesAxis))).toEqual(
      new Set([true, false]),
    );
  });

  test('every grid fits 8 × 6 or 7 × 7', () => {
    const oversized = MIRROR_PUZZLES.map(getGridSize).filter(
      ({width, height}) => width > 8 || height > 7 || width + height > 14,
    );
    expect(oversized).toEqual([]);
  });

  test('no puzzle needs more than four paints', () => {
    const paintCounts = CASES.map(
      ({hiddenCells}) => new Set(hiddenCells.map(cell => cell.paint)).size,
    );
    expect(Math.max(...paintCounts)).toBeLessThanOrEqual(4);
  });
});

describe('marking', () => {
  test('any part of the right answer is unfinished', () => {
    const verdicts = CASES.flatMap(({question, hiddenCells}) =>
      hiddenCells.map(
        (_, count) => markCells(question, hiddenCells.slice(0, count)).verdict,
      ),
    );
    expect(new Set(verdicts)).toEqual(new Set(['unfinished']));
  });

  test('an extra cell is highlighted, with no mistake named', () => {
    expect(markCells(CORNER, parseCells('5,1 6,0 6,1 4,3'))).toMatchObject({
      mistakeIds: [],
      hintKey: 'hints.mirror.extra',
      highlights: ['4,3'],
    });
  });

  test('a misplaced cell highlights its source, not its right position', () => {
    expect(markCells(CORNER, parseCells('4,3 6,0 6,1'))).toMatchObject({
      highlights: ['2,1'],
    });
  });

  test.each([
    ['sym-translation', '5,0 5,1 6,1'],
    ['sym-distance', '4,1 5,0 5,1'],
    ['sym-half-turn', '5,0 6,0 6,1'],
  ])('%s is named for %s', (mistakeId, points) => {
    expect(listMistakeIds(markCells(CORNER, parseCells(points)))).toEqual([
      mistakeId,
    ]);
  });

  test('sym-slanted-axis is named when (1,3) goes to (5,3)', () => {
    const rows = createRange(7).map(y => (y === 3 ? '.p.....' : '.......'));
    const marking = markCells(
      createQuestion('diagonal', rows),
      parseCells('5,3'),
    );
    expect(listMistakeIds(marking)).toContain('sym-slanted-axis');
  });
});

describe('simulated children', () => {
  test('one who translates the figure', () => {
    const markings = STRAIGHT_CASES.map(({question}) => {
      const {width, height} = getGridSize(question);
      return markCells(
        question,
        moveCells(listPaintedCells(question), ({x, y}) =>
          question.axis === 'vertical'
            ? {x: (x + width / 2) % width}
            : {y: (y + height / 2) % height},
        ),
      );
    });
    expect(computeRecall(markings, 'sym-translation')).toBeGreaterThanOrEqual(
      0.95,
    );
  });

  test('one who rotates the figure', () => {
    const markings = CASES.map(({question}) => {
      const rows = question.rows
        .map(row => [...row].reverse().join(''))
        .reverse();
      return markCells(question, listPaintedCells({...question, rows}));
    });
    expect(computeRecall(markings, 'sym-half-turn')).toBeGreaterThanOrEqual(
      0.95,
    );
  });

  test('one who closes the gap to the axis', () => {
    const markings = STRAIGHT_CASES.map(({question, hiddenCells}) => {
      const coordinate = question.axis === 'vertical' ? 'x' : 'y';
      const step = Math.sign(
        listPaintedCells(question)[0][coordinate] - hiddenCells[0][coordinate],
      );
      const moved = moveCells(hiddenCells, cell => ({
        [coordinate]: cell[coordinate] + step,
      }));
      return markCells(
        question,
        moved.every(createReflection(question).isPaintable)
          ? moved
          : hiddenCells,
      );
    });
    expect(computeRecall(markings, 'sym-distance')).toBeGreaterThanOrEqual(
      0.95,
    );
  });

  test('one who mirrors left to right across a slanted axis', () => {
    const markings = CASES.filter(({question}) => hasSlantedAxis(question)).map(
      ({question}) => {
        const rows = question.rows.map(row => [...row].reverse().join(''));
        return markCells(question, listPaintedCells({...question, rows}));
      },
    );
    expect(computeRecall(markings, 'sym-slanted-axis')).toBeGreaterThanOrEqual(
      0.95,
    );
  });

  test('one who never changes paint', () => {
    const markings = CASES.map(({question, hiddenCells}) =>
      markCells(
        question,
        hiddenCells.map(cell => ({...cell, paint: hiddenCells[0].paint})),
      ),
    );
    expect(computeRecall(markings, 'sym-colours')).toBeGreaterThanOrEqual(0.95);
  });
});

describe('painting', () => {
  const paintRoute = (route: string, cells: PaintedCell[] = []) =>
    playStroke(
      start => startPaintStroke(CORNER, {cells}, 'p', start),
      parsePoints(route),
    ).cells;

  test('a second tap erases a cell', () => {
    const cells = parseCells('5,1');
    expect(toggleCell({cells}, cells[0]).cells).toEqual([]);
  });

  test('a tap with another paint repaints a cell', () => {
    const blueCell: PaintedCell = {x: 5, y: 1, paint: 'b'};
    expect(toggleCell({cells: parseCells('5,1')}, blueCell).cells).toEqual([
      blueCell,
    ]);
  });

  test('a stroke paints only the paintable half of the grid', () => {
    expect(paintRoute('1,2 9,2')).toEqual(parseCells('4,2 5,2 6,2 7,2'));
  });

  test('a stroke that drifts over the edge of a row does not paint the next row', () => {
    expect(paintRoute('4,1 5,1 5.2,1.55 6,1')).toEqual(
      parseCells('4,1 5,1 6,1'),
    );
  });

  test('a tap with jitter on a painted cell erases it', () => {
    expect(paintRoute('5.3,1 5.7,1', parseCells('5,1'))).toEqual([]);
  });
});

describe('worked answer', () => {
  test('the first count is for a cell that the child missed', () => {
    const steps = listMirrorSteps(CORNER, {cells: parseCells('5,1 6,1 4,3')});
    expect(steps[1]).toEqual({kind: 'count', source: {x: 1, y: 0, paint: 'p'}});
  });

  test('an extra cell is the wrong cell', () => {
    const cells = parseCells('5,1 6,0 6,1 4,3');
    expect(findWrongCell(CORNER, cells)).toBe(cells[3]);
  });

  test('a cell of the right hue with a wrong spot is the wrong cell', () => {
    const cell = {x: 5, y: 1, paint: 'P' as const};
    expect(findWrongCell(CORNER, [cell])).toBe(cell);
  });

  test('counting turns at a slanted axis', () => {
    const question = createQuestion('diagonal', ['...', '...', 'p..']);
    const {countedCells} = getCountingRoute(question, {x: 0, y: 2, paint: 'p'});
    expect(
      countedCells.map(({count, position}) => [count, position.x, position.y]),
    ).toEqual([
      [2, 0, 2],
      [1, 1, 2],
      [2, 2, 0],
      [1, 2, 1],
    ]);
  });
});

describe('schemas', () => {
  test('every question and right draft is accepted unchanged', () => {
    for (const {question, hiddenCells} of CASES) {
      expect(v.parse(mirrorQuestionSchema, question)).toEqual(question);
      expect(v.parse(mirrorDraftSchema, {cells: hiddenCells})).toEqual({
        cells: hiddenCells,
      });
    }
  });

  test.each([
    ['no rows', createQuestion('vertical', [])],
    ['ragged rows', createQuestion('vertical', ['p...', 'p.'])],
    ['an unknown paint', createQuestion('vertical', ['pz..'])],
    [
      'a diagonal on an oblong grid',
      createQuestion('diagonal', ['...', 'p..']),
    ],
  ])('a question with %s is refused', (_, question) => {
    expect(v.is(mirrorQuestionSchema, question)).toBe(false);
  });
});
