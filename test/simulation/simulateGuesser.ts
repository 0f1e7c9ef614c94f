import isEqual from 'fast-deep-equal';
import {Random} from 'random';
import {getRules} from '../../src/engine/gameRules';
import {countStars} from '../../src/engine/round/scoring';
import type {Draft, GameType, Question} from '../../src/types/games';
import {drawUntil} from '../../src/utils/random';
import {getGuesser} from './guessers/getGuesser';
import type {Guesser} from './guessers/guesser';

/** Bounds the search for a different second try, since a tile may have only one placement. */
const MAX_REVISION_COUNT = 20;

/** An unfinished draft costs no try, and the second try never repeats the first. */
function isSolvedByGuessing(
  question: Question,
  guesser: Guesser<GameType>,
  random: Random,
): boolean {
  const {guessDraft, reviseDraft = guessDraft, isSolvedByDiagnosis} = guesser;
  const createTry = (draft: Draft) => ({
    draft,
    marking: getRules(question.gameType).markDraft(question, draft),
  });
  const {draft, marking} = drawUntil(
    () => createTry(guessDraft(question, random)),
    firstTry => firstTry.marking.verdict !== 'unfinished',
  );
  if (
    marking.verdict !== 'wrong' ||
    (isSolvedByDiagnosis && marking.mistakeIds.length > 0)
  ) {
    return true;
  }
  for (
    let revisionCount = 0;
    revisionCount < MAX_REVISION_COUNT;
    revisionCount++
  ) {
    const secondTry = createTry(
      reviseDraft(question, random, {draft, marking}),
    );
    if (
      secondTry.marking.verdict !== 'unfinished' &&
      !isEqual(secondTry.draft, draft)
    ) {
      return secondTry.marking.verdict === 'right';
    }
  }
  return false;
}

/** Returns the share of `rounds`, all of one game type, in which `guesser` earns a star. */
export function simulatePassRate(
  rounds: Question[][],
  guesser = getGuesser(rounds[0][0].gameType),
): number {
  const random = new Random('guesser');
  const passedRounds = rounds.filter(questions => {
    const solvedQuestions = questions.filter(question =>
      isSolvedByGuessing(question, guesser, random),
    );
    return countStars(solvedQuestions.length) > 0;
  });
  return passedRounds.length / rounds.length;
}
