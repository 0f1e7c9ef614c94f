import type {Translate} from '../../../../types/message';
import type {GridCell} from '../../../../types/writtenMethod';

const PLACE_VALUE_IDS = [
  'hundredths',
  'tenths',
  'ones',
  'tens',
  'hundreds',
  'thousands',
  'tenThousands',
  'hundredThousands',
  'millions',
] as const;

export function getPlaceValueKey(exponent: number, form: 'heading' | 'name') {
  const placeValueId =
    PLACE_VALUE_IDS[PLACE_VALUE_IDS.indexOf('ones') + exponent];
  return `column.placeValues.${placeValueId}.${form}` as const;
}

/** Names a cell for screen readers: its number, its place value and its digit. */
export function formatCellLabel(
  {name, exponent}: GridCell,
  digit: number | undefined,
  translate: Translate,
): string {
  const placeValues =
    exponent === null ? [] : [translate(getPlaceValueKey(exponent, 'name'))];
  return [
    translate(`column.numbers.${name}`),
    ...placeValues,
    digit ?? translate('common.empty'),
  ].join(', ');
}
