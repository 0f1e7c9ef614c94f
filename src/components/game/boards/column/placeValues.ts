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
