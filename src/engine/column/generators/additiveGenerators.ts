import type {Random} from 'random';
import {MAX_NUMBER} from '../../../config/limits';
import type {QuestionRequest} from '../../../types/generator';
import type {Level} from '../../../types/question';
import {chooseItem, drawUntil} from '../../../utils/random';
import {selectAdditiveOperator} from '../../round/selectAdditiveOperator';
import {addColumn, subtractColumn, type ColumnRule} from '../arithmetic';
import {
  createUnitGenerator,
  type IntegerCalculation,
} from './createUnitGenerator';

interface ColumnSpec {
  hasCarry: boolean;
  top?: number;
  bottom?: number;
  /** The column carries or borrows only because the previous one did. */
  isChained?: boolean;
}

/** A pattern has one of these characters for each column, from the left. */
const COLUMN_SPECS: Record<string, ColumnSpec> = {
  '.': {hasCarry: false},
  _: {hasCarry: false, bottom: 0},
  0: {hasCarry: false, top: 0, bottom: 0},
  c: {hasCarry: true},
  n: {hasCarry: true, isChained: true},
  z: {hasCarry: true, top: 0},
  9: {hasCarry: true, bottom: 9},
};

interface PatternTable {
  add: Record<Level, string[]>;
  subtract: Record<Level, string[]>;
  /** The content that every round holds, at any level. */
  byIndex: Partial<Record<number, string[]>>;
}

// prettier-ignore
const THREE_DIGITS: PatternTable = {
  add:      {1: ['...', '..c'], 2: ['..c', '.c.'], 3: ['.cc'], 4: ['.cc', '.nc'], 5: ['ccc', 'cc.', 'cnc']},
  subtract: {1: ['...'],        2: ['..c', '.c.'], 3: ['.cc'], 4: ['.cc', '.9c'], 5: ['.zc', '.9c', '.zz']},
  byIndex:  {0: ['...'], 2: ['..c', '.c.'], 6: ['.cc', '.nc'], 7: ['..z', '.z.', '.cz']},
};

// prettier-ignore
const FOUR_DIGITS: PatternTable = {
  add:      {1: ['....', '...c'], 2: ['..c.', '.c.c'], 3: ['..cc', '.cc.'], 4: ['.ccc', '_ccc'], 5: ['.ccc', '.cnc', '.ncc']},
  subtract: {1: ['....', '...c'], 2: ['...c', '.c.c'], 3: ['..cc', '.cc.'], 4: ['.ccc', '.c9c'], 5: ['.czc', '.zzz', '.z9c']},
  byIndex:  {4: ['_..c', '_.cc'], 5: ['_c..', '_c.c'], 6: ['..nc', '.nnc'], 7: ['..zc', '.zzc']},
};

// prettier-ignore
const SIX_DIGITS: PatternTable = {
  add:      {1: ['__.000', '_.c000'], 2: ['.c.c0', '_.cc00'], 3: ['.c.c.c', '_c..c.'], 4: ['.cc.cc', '_ncc.c'], 5: ['.ccccc', '.nnccc']},
  subtract: {1: ['__.000', '..c000'], 2: ['.c.c0', '_.cc00'], 3: ['.c.c.c', '_c..c.'], 4: ['.cc.cc', '_czc.c'], 5: ['.cc9cc', '.czzcc']},
  byIndex:  {5: ['.zz000', '.zzz00']},
};

const MILLION_QUESTION_INDEX = 9;

function drawOperands(random: Random, pattern: string, rule: ColumnRule) {
  let left = 0;
  let right = 0;
  let carryIn = 0;
  [...pattern].reverse().forEach((character, exponent) => {
    const {hasCarry, top, bottom, isChained} = COLUMN_SPECS[character];
    const isLast = exponent === pattern.length - 1;
    const [topDigit, bottomDigit] = drawUntil(
      () => [top ?? random.int(1, 9), bottom ?? random.int(1, 9)],
      digits =>
        rule({exponent, digits, carryIn, isLast}).carryOut ===
          Number(hasCarry) &&
        (!isChained ||
          rule({exponent, digits, carryIn: 0, isLast}).carryOut === 0),
    );
    left += topDigit * 10 ** exponent;
    right += bottomDigit * 10 ** exponent;
    carryIn = Number(hasCarry);
  });
  return {left, right};
}

function drawFromTable(
  table: PatternTable,
  {random, level, index}: QuestionRequest,
): IntegerCalculation {
  const operator = selectAdditiveOperator(index);
  const pattern = chooseItem(
    random,
    table.byIndex[index] ?? table[operator][level],
  );
  const rule = operator === 'add' ? addColumn : subtractColumn;
  return {operator, ...drawOperands(random, pattern, rule)};
}

function drawMillionSubtraction({
  random,
  level,
}: QuestionRequest): IntegerCalculation {
  const right =
    level < 5 ? random.int(111, 899) * 1000 : random.int(11_111, 89_999) * 10;
  return {operator: 'subtract', left: MAX_NUMBER, right};
}

export const additiveGenerators = {
  addSubtractThreeDigits: createUnitGenerator({
    storySetId: 'bridge',
    examples: [
      {operator: 'add', left: 457, right: 286},
      {operator: 'subtract', left: 532, right: 178},
    ],
    drawCalculation: request => drawFromTable(THREE_DIGITS, request),
  }),
  addSubtractFourDigits: createUnitGenerator({
    storySetId: 'lanterns',
    examples: [
      {operator: 'add', left: 2756, right: 1847},
      {operator: 'subtract', left: 4503, right: 1278},
    ],
    drawCalculation: request => drawFromTable(FOUR_DIGITS, request),
  }),
  addSubtractToMillion: createUnitGenerator({
    storySetId: 'door',
    examples: [
      {operator: 'add', left: 248_500, right: 136_700},
      {operator: 'subtract', left: 500_000, right: 236_400},
    ],
    drawCalculation: request =>
      request.index === MILLION_QUESTION_INDEX
        ? drawMillionSubtraction(request)
        : drawFromTable(SIX_DIGITS, request),
  }),
};
