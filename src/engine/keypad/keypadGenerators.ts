import {decimalsGenerator} from './generators/decimalsGenerator';
import {
  remainderByOneDigitGenerator,
  remainderByTwoDigitsGenerator,
} from './generators/remainderGenerators';
import {tablesGenerator} from './generators/tablesGenerator';

export const keypadGenerators = {
  tables: tablesGenerator,
  remainderByOneDigit: remainderByOneDigitGenerator,
  addSubtractDecimals: decimalsGenerator,
  remainderByTwoDigits: remainderByTwoDigitsGenerator,
  addSubtractFractions: decimalsGenerator,
  compoundQuantities: decimalsGenerator,
};
