import type {QuestionRequest} from '../../types/generator';
import type {Level} from '../../types/question';
import {chooseItem} from '../../utils/random';

/** Picks an unused puzzle nearest the requested level. Its `key` must become the question's key. */
export function selectPuzzle<Puzzle extends {key: string; level: Level}>(
  puzzles: readonly Puzzle[],
  {random, level, usedKeys}: QuestionRequest,
): Puzzle {
  const getDistance = (puzzle: Puzzle) => Math.abs(puzzle.level - level);
  const unusedPuzzles = puzzles.filter(puzzle => !usedKeys.has(puzzle.key));
  const minDistance = Math.min(...unusedPuzzles.map(getDistance));
  return chooseItem(
    random,
    unusedPuzzles.filter(puzzle => getDistance(puzzle) === minDistance),
  );
}
