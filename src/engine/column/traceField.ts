import type {Field} from '../../types/writtenMethod';
import {
  addColumn,
  createMultiplyRule,
  subtractColumn,
  traceColumns,
  type ColumnRule,
} from './arithmetic';

function traceWithRule(operands: number[], rule: ColumnRule) {
  return traceColumns(operands, rule).map(trace => ({
    ...trace,
    digitWithoutCarry: rule({...trace, carryIn: 0}).digit,
  }));
}

/** Lists the columns of a field's task from the right, which is the order of its cells except in a division. */
export function traceField({task}: Field) {
  switch (task?.operator) {
    case 'add':
      return traceWithRule(task.operands, addColumn);
    case 'subtract':
      return traceWithRule(task.operands, subtractColumn);
    case 'multiply': {
      const [multiplicand, factor] = task.operands;
      return traceWithRule([multiplicand], createMultiplyRule(factor));
    }
    default:
      return [];
  }
}
