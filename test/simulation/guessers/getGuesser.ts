import type {GameType} from '../../../src/types/games';
import {mirrorGuesser, tracingGuesser} from './drawingGuessers';
import type {Guesser} from './guesser';
import {choiceGuesser, createCompareGuesser} from './selectionGuessers';
import {matchGuesser, orderingGuesser} from './slotGuessers';
import {tilingGuesser} from './tilingGuesser';
import {chartGuesser, columnGuesser, keypadGuesser} from './typingGuessers';

const GUESSERS: {[Type in GameType]: Guesser<Type>} = {
  chart: chartGuesser,
  choice: choiceGuesser,
  column: columnGuesser,
  compare: createCompareGuesser(['<', '=', '>']),
  keypad: keypadGuesser,
  match: matchGuesser,
  mirror: mirrorGuesser,
  ordering: orderingGuesser,
  tiling: tilingGuesser,
  tracing: tracingGuesser,
};

export function getGuesser<Type extends GameType>(
  gameType: Type,
): Guesser<Type> {
  return GUESSERS[gameType];
}
