import type {Random} from 'random';
import {QUESTIONS_PER_ROUND} from '../../config/limits';
import type {Question} from '../../types/games';
import type {QuestionRequest} from '../../types/generator';
import type {MistakeId} from '../../types/message';
import type {Level, SubtractionMethod, TableFact} from '../../types/question';
import type {RoundItem} from '../../types/round';
import type {UnitId} from '../../types/unit';
import {createRange} from '../../utils/numbers';
import {filterUnambiguous} from '../diagnosis';
import {getRules} from '../gameRules';
import {getGenerator} from '../generators';

const CANDIDATE_COUNT = 3;
const MAX_DRAW_COUNT = 500;

/** The indices at which a review asks for a target mistake. The other four keep the round varied. */
const TARGETED_INDICES = [1, 2, 4, 5, 8, 9];

export interface RoundRequest {
  unitId: UnitId;
  random: Random;
  levels: Level[];
  subtractionMethod: SubtractionMethod;
  tables: number[];
  /** Facts that the round opens with, in the units whose questions have one. */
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

function listPredictions(question: Question) {
  return getRules(question.gameType).predictMistakes(question);
}

/** From 0, when no two mistakes give the same answer, to nearly 1. */
function measureAmbiguity(question: Question): number {
  const predictions = listPredictions(question);
  const ambiguousCount =
    predictions.length - filterUnambiguous(predictions).length;
  return ambiguousCount / (predictions.length + 1);
}

function findLeastAmbiguousQuestion(candidates: Question[]): Question {
  const ambiguities: number[] = [];
  for (const question of candidates) {
    const ambiguity = measureAmbiguity(question);
    // Prediction is the main cost of a round, so the remaining candidates are skipped.
    if (ambiguity === 0) {
      return question;
    }
    ambiguities.push(ambiguity);
  }
  return candidates[ambiguities.indexOf(Math.min(...ambiguities))];
}

function exposesMistake(question: Question, mistakeId: MistakeId): boolean {
  return listPredictions(question).some(
    prediction => prediction.mistakeId === mistakeId,
  );
}

/**
 * Draws once for every index, because generators tie content to an index: only
 * one index of unit 16, for example, has a zero inside the quotient.
 */
function findExposingQuestion(
  unitId: UnitId,
  request: QuestionRequest,
  mistakeId: MistakeId,
): Question | undefined {
  const {random, usedKeys} = request;
  for (const index of random.shuffle(createRange(QUESTIONS_PER_ROUND))) {
    const question = getGenerator(unitId).generateQuestion({...request, index});
    if (!usedKeys.has(question.key) && exposesMistake(question, mistakeId)) {
      return question;
    }
  }
  return undefined;
}

function selectQuestion(
  unitId: UnitId,
  request: QuestionRequest,
  targetMistakeId: MistakeId | undefined,
): Question {
  const question = findLeastAmbiguousQuestion(
    createRange(CANDIDATE_COUNT).map(() => drawUnusedQuestion(unitId, request)),
  );
  if (!targetMistakeId || exposesMistake(question, targetMistakeId)) {
    return question;
  }
  return findExposingQuestion(unitId, request, targetMistakeId) ?? question;
}

/** Assigns `mistakeIds` round-robin, so that a mistake that few questions expose gets its share. */
function getTargetMistakeId(
  mistakeIds: MistakeId[],
  index: number,
): MistakeId | undefined {
  const targetIndex = TARGETED_INDICES.indexOf(index);
  return targetIndex === -1 || mistakeIds.length === 0
    ? undefined
    : mistakeIds[targetIndex % mistakeIds.length];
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
    const question = selectQuestion(
      unitId,
      request,
      getTargetMistakeId(targetMistakeIds, index),
    );
    usedKeys.add(question.key);
    return {question, level};
  });
}
