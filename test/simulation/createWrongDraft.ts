import {Random} from 'random';
import {getRules} from '../../src/engine/gameRules';
import type {Draft, Question} from '../../src/types/games';
import {drawUntil} from '../../src/utils/random';
import {getGuesser} from './guessers/getGuesser';

/** Returns a random answer to `question` that is finished and wrong. */
export function createWrongDraft(
  question: Question,
  random = new Random(question.key),
): Draft {
  const {gameType} = question;
  return drawUntil(
    () => getGuesser(gameType).guessDraft(question, random),
    draft => getRules(gameType).markDraft(question, draft).verdict === 'wrong',
  );
}
