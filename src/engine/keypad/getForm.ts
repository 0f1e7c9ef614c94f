import type {KeypadTask, KeypadTaskKind} from '../../types/games/keypad';
import {decimalForm} from './forms/decimalForm';
import {divisionForm} from './forms/divisionForm';
import {productForm} from './forms/productForm';
import type {KeypadForm} from './keypadForm';

const FORMS: {[Kind in KeypadTaskKind]: KeypadForm<KeypadTask<Kind>>} = {
  product: productForm,
  division: divisionForm,
  decimal: decimalForm,
};

export function getForm<Kind extends KeypadTaskKind>(
  kind: Kind,
): KeypadForm<KeypadTask<Kind>> {
  return FORMS[kind];
}
