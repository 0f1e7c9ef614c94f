import type {ProductTask} from '../../../types/games/keypad';
import type {Message} from '../../../types/message';
import type {KeypadForm} from '../keypadForm';
import {predictProductMistakes} from '../mistakes/predictProductMistakes';

/** The number of groups in the easier fact (×5, ×2 or ×1) that a worked answer starts from. */
export function getKnownGroupCount(groupCount: number): number {
  return [5, 2].find(knownCount => knownCount < groupCount) ?? 1;
}

function listCaptions({left, right}: ProductTask): Message[] {
  if (left === 1 || right === 1) {
    const values = {left, right, product: left * right};
    return [{key: 'keypad.steps.product.timesOne', values}];
  }
  const knownCount = getKnownGroupCount(left);
  const values = {
    left,
    right,
    knownCount,
    knownProduct: knownCount * right,
    restCount: left - knownCount,
    restProduct: (left - knownCount) * right,
    product: left * right,
  };
  return [
    {key: 'keypad.steps.product.meaning', values},
    {key: 'keypad.steps.product.known', values},
    {key: 'keypad.steps.product.rest', values},
    {key: 'keypad.steps.product.total', values},
  ];
}

export const productForm: KeypadForm<ProductTask> = {
  listBoxIds: () => ['answer'],
  maxLength: 4,
  solveTask: ({left, right}) => [String(left * right)],
  predictMistakes: ({left, right}) => predictProductMistakes(left, right),
  getDefaultHintKey: () => 'hints.keypad.product',
  describeTask: ({left, right}) => ({
    key: 'expressions.multiply',
    values: {left, right},
  }),
  describeAnswer: ({left, right}) => ({
    key: 'expressions.integer',
    values: {value: left * right},
  }),
  listCaptions,
};
