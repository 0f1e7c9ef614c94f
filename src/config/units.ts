import type {Unit, UnitId} from '../types/unit';

// prettier-ignore
export const UNITS: Unit[] = [
  {id: 1,  grade: 3, regionId: 'valley',   gameType: 'keypad',   generatorKey: 'tables'},
  {id: 2,  grade: 3, regionId: 'valley',   gameType: 'choice',   generatorKey: 'exactDivision'},
  {id: 3,  grade: 3, regionId: 'valley',   gameType: 'column',   generatorKey: 'addSubtractThreeDigits'},
  {id: 4,  grade: 3, regionId: 'valley',   gameType: 'column',   generatorKey: 'multiplyByOneDigit'},
  {id: 5,  grade: 3, regionId: 'valley',   gameType: 'keypad',   generatorKey: 'remainderByOneDigit'},
  {id: 6,  grade: 3, regionId: 'forest',   gameType: 'compare',  generatorKey: 'compareFractions'},
  {id: 7,  grade: 3, regionId: 'forest',   gameType: 'column',   generatorKey: 'addSubtractFourDigits'},
  {id: 8,  grade: 3, regionId: 'forest',   gameType: 'column',   generatorKey: 'multiplyByTwoDigits'},
  {id: 9,  grade: 3, regionId: 'forest',   gameType: 'match',    generatorKey: 'matchDecimals'},
  {id: 10, grade: 3, regionId: 'city',     gameType: 'keypad',   generatorKey: 'addSubtractDecimals'},
  {id: 11, grade: 3, regionId: 'city',     gameType: 'tiling',   generatorKey: 'tessellations'},
  {id: 12, grade: 3, regionId: 'city',     gameType: 'mirror',   generatorKey: 'symmetry'},
  {id: 13, grade: 3, regionId: 'city',     gameType: 'column',   generatorKey: 'divideTwoDigitsByOne'},
  {id: 14, grade: 4, regionId: 'islands',  gameType: 'tracing',  generatorKey: 'shapes'},
  {id: 15, grade: 4, regionId: 'islands',  gameType: 'chart',    generatorKey: 'charts'},
  {id: 16, grade: 4, regionId: 'islands',  gameType: 'column',   generatorKey: 'divideByOneDigit'},
  {id: 17, grade: 4, regionId: 'islands',  gameType: 'keypad',   generatorKey: 'remainderByTwoDigits'},
  {id: 18, grade: 4, regionId: 'islands',  gameType: 'keypad',   generatorKey: 'addSubtractFractions'},
  {id: 19, grade: 4, regionId: 'mountain', gameType: 'keypad',   generatorKey: 'compoundQuantities'},
  {id: 20, grade: 4, regionId: 'mountain', gameType: 'column',   generatorKey: 'multiplyByThreeDigits'},
  {id: 21, grade: 4, regionId: 'mountain', gameType: 'column',   generatorKey: 'divideByTwoDigits'},
  {id: 22, grade: 4, regionId: 'mountain', gameType: 'ordering', generatorKey: 'orderToMillion'},
  {id: 23, grade: 4, regionId: 'mountain', gameType: 'column',   generatorKey: 'addSubtractToMillion'},
];

export function getUnit(unitId: UnitId): Unit {
  return UNITS[unitId - 1];
}
