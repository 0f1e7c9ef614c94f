import {sumNumbers} from '../../../utils/numbers';
import {addColumn, type ColumnInput} from '../arithmetic';
import {
  dropCarry,
  listCarryFaults,
  swapCarry,
  writeWholeTotal,
  type FaultyAnswer,
  type FaultyRule,
} from './faultyAnswer';

function dropLastCarry(input: ColumnInput) {
  const {digit, carryOut} = addColumn(input);
  return {digit, carryOut: input.isLast ? 0 : carryOut};
}

function dropChainedCarry(input: ColumnInput) {
  return {
    digit: addColumn(input).digit,
    carryOut: Math.floor(sumNumbers(input.digits) / 10),
  };
}

function repeatCarry(input: ColumnInput) {
  const {digit, carryOut} = addColumn(input);
  return {digit, carryOut: Math.max(carryOut, input.carryIn)};
}

const FAULTY_RULES: FaultyRule[] = [
  ['add-last-carry-lost', dropLastCarry],
  ['add-chain-broken', dropChainedCarry],
  ['add-carry-dropped', dropCarry(addColumn)],
  ['add-whole-sums', writeWholeTotal(addColumn)],
  ['add-carry-swapped', swapCarry(addColumn)],
  ['add-carry-sticks', repeatCarry],
];

export function listAdditionFaults(addends: number[]): FaultyAnswer[] {
  return listCarryFaults(addends, addColumn, FAULTY_RULES);
}
