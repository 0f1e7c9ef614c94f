import type {Random} from 'random';
import {QUESTIONS_PER_ROUND} from '../../config/limits';
import type {Question} from '../../types/games';
import type {QuestionRequest} from '../../types/generator';
import type {MistakeId} from '../../types/message';
import type {Level, SubtractionMethod, TableFact} from '../../types/question';
import type {RoundItem} from '../../types/round';
import type {UnitId} from '../../types/unit';
import {createRange, findMaxBy} from '../../utils/numbers';
import {filterUnambiguous} from '../diagnosis';
import {getRules} from '../gameRules';
import {getGenerator} from '../generators';

export const DEFAULT_LEVELS: Level[] = [1, 1, 2, 2, 3, 3, 4, 4, 5, 5];

const CANDIDATE_COUNT = 3;
const TARGETED_CANDIDATE_COUNT = 8;
const MAX_DRAW_COUNT = 500;

export interface RoundRequest {
  unitId: UnitId;
  random: Random;
  levels: Level[];
  subtractionMethod: SubtractionMethod;
  tables: number[];
  /** Distinct facts that the round opens with. */
  facts?: TableFact[];
  /** Mistakes that the questions should make possible. */
  targetMistakeIds?: MistakeId[];
}

function drawUnusedQuestion(unitId: UnitId, request: QuestionRequest) {
  for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount++) {
    const question = getGenerator(unitId).generateQuestion(request);
    if (!request.usedKeys.has(question.key)) {
      return question;
    }
  }
  throw new Error(
    `Unit ${unitId} has no unused question at level ${request.level}, index ${request.index}.`,
  );
}

/** Ranks by target mistakes exposed first, then by fewest ambiguous mistakes. */
function scoreQuestion(question: Question, targetMistakeIds: MistakeId[]) {
  const predictions = getRules(question.gameType).predictMistakes(question);
  const ambiguousCount =
    predictions.length - filterUnambiguous(predictions).length;
  const exposesTarget = predictions.some(({mistakeId}) =>
    targetMistakeIds.includes(mistakeId),
  );
  return Number(exposesTarget) - ambiguousCount / (predictions.length + 1);
}

function selectQuestion(
  unitId: UnitId,
  request: QuestionRequest,
  targetMistakeIds: MistakeId[],
) {
  const candidates = createRange(
    targetMistakeIds.length > 0 ? TARGETED_CANDIDATE_COUNT : CANDIDATE_COUNT,
  ).map(() => drawUnusedQuestion(unitId, request));
  return findMaxBy(candidates, question =>
    scoreQuestion(question, targetMistakeIds),
  );
}

export function generateRound({
  unitId,
  random,
  levels,
  subtractionMethod,
  tables,
  facts = [],
  targetMistakeIds = [],
}: RoundRequest): RoundItem[] {
  // Index 0 is never a story problem, so that a round starts with little to read.
  const storyIndices = random.sample(
    createRange(QUESTIONS_PER_ROUND - 1, 1),
    random.int(2, 3),
  );
  const usedKeys = new Set<string>();
  return levels.map((level, index) => {
    const request = {
      random,
      level,
      index,
      isStory: storyIndices.includes(index),
      usedKeys,
      subtractionMethod,
      tables,
      fact: facts[index],
    };
    const question = selectQuestion(unitId, request, targetMistakeIds);
    usedKeys.add(question.key);
    return {question, level};
  });
}
