import {decimalsGenerator} from './generators/decimalsGenerator';
import {fractionsGenerator} from './generators/fractionsGenerator';
import {quantitiesGenerator} from './generators/quantitiesGenerator';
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
  addSubtractFractions: fractionsGenerator,
  compoundQuantities: quantitiesGenerator,
};
