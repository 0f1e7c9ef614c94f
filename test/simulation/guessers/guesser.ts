import type {Random} from 'random';
import type {Draft, GameType, Question} from '../../../src/types/games';
import type {WrongMarking} from '../../../src/types/marking';

/** A simulated player who does no mathematics. Its drafts may be unfinished. */
export interface Guesser<Type extends GameType> {
  guessDraft(question: Question<Type>, random: Random): Draft<Type>;
  /** Builds a second try from the hint. Absent where the hint rules nothing out. */
  reviseDraft?(
    question: Question<Type>,
    random: Random,
    firstTry: {draft: Draft<Type>; marking: WrongMarking},
  ): Draft<Type>;
  /** Sets an upper bound: a hint that names a mistake is counted as revealing the answer. */
  isSolvedByDiagnosis?: boolean;
}
