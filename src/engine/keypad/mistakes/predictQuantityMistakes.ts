import {MEASURE_BASES} from '../../../config/measures';
import type {
  ConversionTask,
  Measure,
  QuantitySumTask,
} from '../../../types/games/keypad';
import type {MistakePrediction} from '../../../types/marking';
import {createRange} from '../../../utils/numbers';
import {applyOperator} from '../applyOperator';
import {createPredictions, type MistakeCandidate} from '../../predictions';
import {splitQuantity} from '../splitQuantity';

/** The base that children assume for every measure. */
const ASSUMED_BASE = 100;

const MAJOR_UNIT_HIGHLIGHTS = ['majorUnit'];

function listUnregroupedAnswers(
  measure: Measure,
  total: number,
): MistakeCandidate[] {
  return createRange(splitQuantity(measure, total).major).map(major => ({
    mistakeId: 'unit-not-regrouped',
    answer: [major, total - major * MEASURE_BASES[measure]],
    highlights: ['minor'],
  }));
}

function regroupAtAssumedBase(
  measure: Measure,
  major: number,
  minor: number,
): MistakeCandidate {
  return {
    mistakeId: measure === 'time' ? 'time-100-split' : 'unit-kilo-100',
    answer: [major + Math.floor(minor / ASSUMED_BASE), minor % ASSUMED_BASE],
    highlights: MAJOR_UNIT_HIGHLIGHTS,
  };
}

export function predictConversionMistakes({
  measure,
  total,
  target,
}: ConversionTask): MistakePrediction[] {
  const {major, minor} = splitQuantity(measure, total);
  if (target === 'compound') {
    return createPredictions(
      [major, minor],
      [
        regroupAtAssumedBase(measure, 0, total),
        ...listUnregroupedAnswers(measure, total),
      ],
    );
  }
  return createPredictions(
    [total],
    [
      {
        mistakeId: measure === 'time' ? 'time-100-convert' : 'unit-kilo-100',
        answer: [major * ASSUMED_BASE + minor],
        highlights: MAJOR_UNIT_HIGHLIGHTS,
      },
      {
        mistakeId: 'unit-concatenates',
        answer: [`${major}${minor}`],
        highlights: MAJOR_UNIT_HIGHLIGHTS,
        isApplicable: measure !== 'time' && minor > 0,
      },
    ],
  );
}

export function predictQuantitySumMistakes(
  task: QuantitySumTask,
): MistakePrediction[] {
  const {measure, operator} = task;
  const left = splitQuantity(measure, task.left);
  const right = splitQuantity(measure, task.right);
  const total = applyOperator(operator, task.left, task.right);
  const {major, minor} = splitQuantity(measure, total);
  const minorSum = left.minor + right.minor;
  const additionMistakes =
    minorSum >= ASSUMED_BASE
      ? [regroupAtAssumedBase(measure, left.major + right.major, minorSum)]
      : [];
  const subtractionMistakes: MistakeCandidate[] = [
    {
      mistakeId: 'time-100-borrow',
      answer: [major, ASSUMED_BASE + left.minor - right.minor],
      highlights: MAJOR_UNIT_HIGHLIGHTS,
      isApplicable: measure === 'time',
    },
    {
      mistakeId:
        measure === 'time' ? 'time-hour-not-taken' : 'unit-borrow-not-taken',
      answer: [major + 1, minor],
      highlights: MAJOR_UNIT_HIGHLIGHTS,
    },
  ];
  return createPredictions(
    [major, minor],
    [
      ...(operator === 'add' ? additionMistakes : subtractionMistakes),
      ...listUnregroupedAnswers(measure, total),
    ],
  );
}
