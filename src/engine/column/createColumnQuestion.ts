import type {Calculation, ColumnQuestion} from '../../types/games/column';
import type {Message} from '../../types/message';
import type {SubtractionMethod} from '../../types/question';

interface ColumnQuestionOptions extends Omit<Calculation, 'hasDecimals'> {
  /** When true, `left` and `right` are counts of hundredths. */
  hasDecimals?: boolean;
  subtractionMethod?: SubtractionMethod;
}

function createExpression({
  operator,
  left,
  right,
  hasDecimals,
}: Calculation): Message {
  const decimalKey = operator === 'add' ? 'addDecimals' : 'subtractDecimals';
  return {
    key: `expressions.${hasDecimals ? decimalKey : operator}`,
    values: {left, right},
  };
}

/** The calculation must be one for which findRangeError returns null. */
export function createColumnQuestion({
  operator,
  left,
  right,
  hasDecimals = false,
  subtractionMethod = 'equalAdditions',
}: ColumnQuestionOptions): ColumnQuestion {
  const calculation = {operator, left, right, hasDecimals};
  const isCommutative = operator === 'add' || operator === 'multiply';
  const operands =
    isCommutative && left < right ? [right, left] : [left, right];
  return {
    gameType: 'column',
    key: [operator, ...operands].join(hasDecimals ? ',' : ':'),
    prompt: {key: `column.prompts.${operator}`},
    expression: createExpression(calculation),
    ...calculation,
    subtractionMethod,
  };
}
