import {ALL_TABLES} from '../../config/limits';
import type {QuestionRequest} from '../../types/generator';
import type {Level, TableFact} from '../../types/question';
import {selectPuzzle} from './selectPuzzle';

interface GradedFact {
  key: string;
  level: Level;
  /** The table, then the other factor. */
  fact: TableFact;
}

export function createFactKey(fact: TableFact): string {
  return `${Math.min(...fact)}x${Math.max(...fact)}`;
}

/** Every story needs one number above 1, for its plural noun. */
export function hasStory(fact: TableFact): boolean {
  return Math.max(...fact) > 1;
}

export function gradeFacts(getLevel: (fact: TableFact) => Level): GradedFact[] {
  return ALL_TABLES.flatMap(table =>
    ALL_TABLES.map(factor => {
      const fact: TableFact = [table, factor];
      return {key: createFactKey(fact), level: getLevel(fact), fact};
    }),
  );
}

/** Returns `request.fact` if it is unused, or else an unused fact of `request.tables` near the requested level. */
export function selectFact(
  gradedFacts: GradedFact[],
  request: QuestionRequest,
): TableFact {
  if (request.fact && !request.usedKeys.has(createFactKey(request.fact))) {
    return request.fact;
  }
  // Levels 4 and 5 hold few facts each, so they also draw from the level below.
  const levelOffset = request.level >= 4 ? request.random.int(0, 1) : 0;
  const facts = gradedFacts.filter(
    ({key, fact}) =>
      request.tables.includes(fact[0]) && !request.usedKeys.has(key),
  );
  const storyFacts = facts.filter(({fact}) => hasStory(fact));
  return selectPuzzle(
    request.isStory && storyFacts.length > 0 ? storyFacts : facts,
    {...request, level: (request.level - levelOffset) as Level},
  ).fact;
}
