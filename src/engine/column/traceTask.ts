import type {Field} from '../../types/writtenMethod';
import {
  addColumn,
  createMultiplyRule,
  subtractColumn,
  traceColumns,
  type ColumnRule,
} from './arithmetic';

/** Lists the columns of `task` from the right, which is the order of a field's cells except in a division. */
export function traceTask(task: Field['task'], minColumnCount = 1) {
  function traceWithRule(operands: number[], rule: ColumnRule) {
    return traceColumns(operands, rule, minColumnCount).map(trace => ({
      ...trace,
      digitWithoutCarry: rule({...trace, carryIn: 0}).digit,
    }));
  }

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
