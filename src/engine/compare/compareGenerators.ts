import type {CompareQuestion, FractionPair} from '../../types/games/compare';
import type {QuestionRequest, UnitGenerator} from '../../types/generator';
import type {MessageKey} from '../../types/message';
import type {Level} from '../../types/question';
import {chooseItem} from '../../utils/random';
import {selectStory} from '../round/selectStory';
import {drawPair, type PairKind} from './drawPair';
import {createFraction, formatFraction} from './fractions';

const STORIES = ['melon', 'apple', 'pumpkin', 'juice'] as const;

/** With fewer equal pairs, a guesser who never picks "=" would pass too many rounds. */
const EQUAL_PAIR_PROBABILITY = 0.36;

/** After this many draws a pair of an earlier question is accepted. */
const MAX_REDRAW_COUNT = 8;

const EQUAL_KINDS: PairKind[] = ['equivalent', 'equivalent', 'equalsWhole'];

// prettier-ignore
const LEVELS: Record<Level, {maxDenominator: number; unequalKinds: PairKind[]}> = {
  1: {maxDenominator: 8,  unequalKinds: ['likeDenominators', 'likeDenominators', 'belowWhole']},
  2: {maxDenominator: 8,  unequalKinds: ['likeDenominators', 'likeNumerators']},
  3: {maxDenominator: 10, unequalKinds: ['likeDenominators', 'likeNumerators', 'likeNumerators', 'againstHalf']},
  4: {maxDenominator: 12, unequalKinds: ['likeNumerators', 'againstHalf', 'acrossHalf', 'aboveWhole']},
  5: {maxDenominator: 12, unequalKinds: ['likeNumerators', 'againstHalf', 'acrossHalf', 'onePieceMissing']},
};

const REQUIRED_KIND_BY_INDEX: Record<number, PairKind | undefined> = {
  0: 'likeDenominators',
  2: 'belowWhole',
  4: 'equivalent',
  5: 'likeNumerators',
  7: 'againstHalf',
};

function createPairKey(pair: FractionPair): string {
  return pair.map(formatFraction).sort().join('~');
}

function drawKind({random, level}: QuestionRequest): PairKind {
  const isEqual = random.float() < EQUAL_PAIR_PROBABILITY;
  return chooseItem(random, isEqual ? EQUAL_KINDS : LEVELS[level].unequalKinds);
}

function drawPairs(request: QuestionRequest): FractionPair[] {
  const {random, level, index, usedKeys} = request;
  const earlierKeys = [...usedKeys].flatMap(key => key.split(' '));
  const kinds = random.shuffle([
    REQUIRED_KIND_BY_INDEX[index] ?? drawKind(request),
    drawKind(request),
    drawKind(request),
  ]);
  const pairsByKey = new Map<string, FractionPair>();
  for (const [pairIndex, kind] of kinds.entries()) {
    for (let drawCount = 1; pairsByKey.size === pairIndex; drawCount++) {
      const pair = drawPair(kind, random, LEVELS[level].maxDenominator);
      const key = createPairKey(pair);
      if (drawCount > MAX_REDRAW_COUNT || !earlierKeys.includes(key)) {
        pairsByKey.set(key, pair);
      }
    }
  }
  return [...pairsByKey.values()];
}

function createQuestion(
  pairs: FractionPair[],
  promptKey: MessageKey = 'compare.prompt',
): CompareQuestion {
  const values = Object.fromEntries(
    pairs.flatMap(([left, right], index) => [
      [`left${index + 1}`, formatFraction(left)],
      [`right${index + 1}`, formatFraction(right)],
    ]),
  );
  return {
    gameType: 'compare',
    key: pairs.map(createPairKey).sort().join(' '),
    prompt: {key: promptKey},
    expression: {key: 'compare.expression', values},
    pairs,
  };
}

const compareFractions: UnitGenerator = {
  generateQuestion: request =>
    createQuestion(
      drawPairs(request),
      request.isStory
        ? `compare.stories.${selectStory(STORIES, request)}`
        : undefined,
    ),
  createExamples: () => [
    createQuestion([
      [createFraction(2, 5), createFraction(4, 5)],
      [createFraction(1, 3), createFraction(1, 8)],
      [createFraction(2, 4), createFraction(1, 2)],
    ]),
  ],
};

export const compareGenerators = {compareFractions};
