import fc from 'fast-check';
import {ALL_TABLES} from '../../../src/config/limits';
import {LEVEL_PLANS} from '../../../src/engine/learning/skill';
import type {Question} from '../../../src/types/games';
import type {MistakeId} from '../../../src/types/message';
import {computeShare} from '../support/markings';
import {
  generateQuestions,
  generateRounds,
  listPredictedMistakeIds,
  UNIT_IDS,
} from '../support/rounds';

const ROUND_COUNT = 12;

/** Above this exposure rate in ordinary rounds, sampling noise exceeds what a review can add. */
const SATURATED_EXPOSURE_RATE = 0.7;

const factorArbitrary = fc.constantFrom(...ALL_TABLES);

/** The share of the questions for which `mistakeId` gives a wrong answer. */
function computeExposureRate(
  rounds: Question[][],
  mistakeId: MistakeId,
): number {
  return computeShare(rounds.flat(), question =>
    listPredictedMistakeIds(question).includes(mistakeId),
  );
}

/** Every mistake of every unit, with its exposure rate in ordinary rounds. */
const UNIT_MISTAKES = UNIT_IDS.flatMap(unitId => {
  const rounds = generateRounds(unitId, ROUND_COUNT);
  const mistakeIds = new Set(rounds.flat().flatMap(listPredictedMistakeIds));
  return [...mistakeIds].map(mistakeId => ({
    unitId,
    mistakeId,
    ordinaryRate: computeExposureRate(rounds, mistakeId),
  }));
});

test.each(UNIT_IDS)(
  'a review of unit %i has ten distinct questions for any facts, mistakes, tables and level plan',
  unitId => {
    const mistakeIds = UNIT_MISTAKES.filter(
      mistake => mistake.unitId === unitId,
    ).map(mistake => mistake.mistakeId);
    const requestArbitrary = fc.record({
      facts: fc.array(fc.tuple(factorArbitrary, factorArbitrary), {
        maxLength: 6,
      }),
      // A row of a written method can be diagnosed with a mistake that its unit does not predict.
      targetMistakeIds: fc.shuffledSubarray<MistakeId>(
        [...mistakeIds, 'tab-neighbour'],
        {maxLength: 3},
      ),
      tables: fc.subarray(ALL_TABLES, {minLength: 1}),
    });
    fc.assert(
      fc.property(fc.nat(), requestArbitrary, (seed, request) => {
        for (const levels of LEVEL_PLANS) {
          const questions = generateQuestions(unitId, seed, {
            ...request,
            levels,
          });
          expect(new Set(questions.map(question => question.key)).size).toBe(
            10,
          );
        }
      }),
      {seed: 1, numRuns: 8},
    );
  },
);

test.each(
  UNIT_MISTAKES.filter(
    ({ordinaryRate}) => ordinaryRate < SATURATED_EXPOSURE_RATE,
  ),
)(
  'a review of unit $unitId exposes $mistakeId more often than an ordinary round',
  ({unitId, mistakeId, ordinaryRate}) => {
    const rounds = generateRounds(unitId, ROUND_COUNT, {
      targetMistakeIds: [mistakeId],
    });
    expect(computeExposureRate(rounds, mistakeId)).toBeGreaterThan(
      ordinaryRate,
    );
  },
);

test('a mistake that every question exposes does not displace a rare one', () => {
  const rounds = generateRounds(16, ROUND_COUNT, {
    targetMistakeIds: ['ldiv-stops-early', 'ldiv-middle-zero'],
  });
  expect(computeExposureRate(rounds, 'ldiv-middle-zero')).toBeGreaterThan(0.35);
});

test('a review of a subtraction mistake still has additions', () => {
  const questions = generateQuestions<'column'>(3, 1, {
    targetMistakeIds: ['sub-adds'],
  });
  expect(
    questions.filter(question => question.operator === 'add'),
  ).toHaveLength(2);
});

test('a fact that is requested twice is asked once', () => {
  const questions = generateQuestions(1, 1, {
    facts: [
      [7, 8],
      [8, 7],
    ],
  });
  expect(questions.filter(question => question.key === '7x8')).toHaveLength(1);
});
