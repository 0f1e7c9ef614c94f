import type {Calculation} from '../../../types/games/column';
import type {WrittenMethod} from '../../../types/writtenMethod';
import {listColumnOperands} from './cells';
import {createAdditiveLayout} from './createAdditiveLayout';
import {createCarryRow} from './createCarryRow';

export function createAddition(calculation: Calculation): WrittenMethod {
  const {grid, operands, resultRow, cellCount} = createAdditiveLayout(
    calculation,
    true,
  );
  const {field, steps} = createCarryRow({
    ...resultRow,
    task: {operator: 'add', operands},
    cellCount,
    carryRowIndex: 1,
    listOperandIds: index => listColumnOperands(grid.printedCells, -index),
  });
  return {...grid, fields: [field], steps};
}
