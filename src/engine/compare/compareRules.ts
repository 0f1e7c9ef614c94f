import type {CompareDraft, CompareQuestion} from '../../types/games/compare';
import type {Message} from '../../types/message';
import type {GameRules} from '../../types/rules';
import {filterUnambiguous} from '../diagnosis';
import {explainPair} from './explainPair';
import {
  diagnoseRelations,
  findFirstWrongIndex,
  markRelations,
} from './markRelations';
import {predictCompareMistakes} from './predictCompareMistakes';

function listMistakeCaptions(
  {pairs}: CompareQuestion,
  {relations}: CompareDraft,
): Message[] {
  const {mistakeIds, hintKey} = diagnoseRelations(pairs, relations);
  return mistakeIds.length > 0 ? [{key: hintKey}] : [];
}

export const compareRules: GameRules<CompareQuestion, CompareDraft> = {
  createDraft: ({pairs}) => ({relations: pairs.map(() => null)}),
  markDraft: ({pairs}, {relations}) => markRelations(pairs, relations),
  prepareRetry({pairs}, {relations}) {
    const wrongIndex = findFirstWrongIndex(pairs, relations);
    return {
      relations: relations.map((relation, index) =>
        index === wrongIndex ? null : relation,
      ),
    };
  },
  explainAnswer: (question, draft) => ({
    captions: [
      ...listMistakeCaptions(question, draft),
      ...question.pairs.map(explainPair),
    ],
  }),
  // Rounds avoid questions with ambiguous predictions, which would make "=" rare and guessing easier.
  predictMistakes: ({pairs}) =>
    filterUnambiguous(predictCompareMistakes(pairs)),
};
