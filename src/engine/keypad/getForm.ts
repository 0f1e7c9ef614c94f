import type {KeypadTask, KeypadTaskKind} from '../../types/games/keypad';
import {conversionForm} from './forms/conversionForm';
import {decimalForm} from './forms/decimalForm';
import {divisionForm} from './forms/divisionForm';
import {fractionForm} from './forms/fractionForm';
import {productForm} from './forms/productForm';
import {quantitySumForm} from './forms/quantitySumForm';
import type {KeypadForm} from './keypadForm';

const FORMS: {[Kind in KeypadTaskKind]: KeypadForm<KeypadTask<Kind>>} = {
  product: productForm,
  division: divisionForm,
  decimal: decimalForm,
  fraction: fractionForm,
  conversion: conversionForm,
  quantitySum: quantitySumForm,
};

export function getForm<Kind extends KeypadTaskKind>(
  kind: Kind,
): KeypadForm<KeypadTask<Kind>> {
  return FORMS[kind];
}
