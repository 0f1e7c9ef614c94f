import {
  MIRROR_EXAMPLE,
  MIRROR_PUZZLES,
} from '../../config/puzzles/mirrorPuzzles';
import {EMPTY_CELL} from '../../config/puzzles/paints';
import type {MirrorPuzzle, MirrorQuestion} from '../../types/games/mirror';
import type {UnitGenerator} from '../../types/generator';
import {selectPuzzle} from '../round/selectPuzzle';
import {getAxisOffset} from './reflection';

const MIN_LEVEL_FOR_EITHER_SIDE = 3;

/** `hiddenSign` is the sign of the axis offset of the half that the child paints. */
export function createMirrorQuestion(
  puzzle: MirrorPuzzle,
  hiddenSign: 1 | -1,
): MirrorQuestion {
  const rows = puzzle.rows.map((row, y) =>
    row
      .split('')
      .map((paint, x) =>
        getAxisOffset(puzzle, {x, y}) * hiddenSign > 0 ? EMPTY_CELL : paint,
      )
      .join(''),
  );
  return {
    gameType: 'mirror',
    key: puzzle.key,
    prompt: {key: `mirror.prompts.${puzzle.key}`},
    expression: {key: `mirror.axes.${puzzle.axis}`},
    axis: puzzle.axis,
    rows,
  };
}

const generator: UnitGenerator = {
  generateQuestion(request) {
    const puzzle = selectPuzzle(MIRROR_PUZZLES, request);
    // The upper half is always the given one: some pictures are reflections in water.
    const canSwapSides =
      request.level >= MIN_LEVEL_FOR_EITHER_SIDE &&
      puzzle.axis !== 'horizontal';
    return createMirrorQuestion(
      puzzle,
      canSwapSides && request.random.bool() ? -1 : 1,
    );
  },
  createExamples: () => [createMirrorQuestion(MIRROR_EXAMPLE, 1)],
};

export const mirrorGenerators = {symmetry: generator};
