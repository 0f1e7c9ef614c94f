import {getLineRange, listCoins} from '../../../../engine/match/quantities';
import type {MatchQuestion, Quantity} from '../../../../types/games/match';
import type {Language} from '../../../../types/language';
import type {Translate} from '../../../../types/message';
import {formatHundredths} from '../../../../utils/notation';

/** Tells a screen reader what is drawn. A picture's value is left for the child to work out. */
export function describeQuantity(
  quantity: Quantity,
  arrangement: MatchQuestion['arrangement'],
  {language, translate}: {language: Language; translate: Translate},
): string {
  if (quantity.form === 'fraction') {
    return `${quantity.numerator}/${quantity.denominator}`;
  }
  const {hundredths} = quantity;
  switch (quantity.form) {
    case 'decimal':
      return formatHundredths(hundredths, language, quantity.decimalCount);
    case 'square':
      return translate('match.labels.square', {
        columnCount: Math.floor(hundredths / 10),
        cellCount: hundredths % 10,
      });
    case 'coins':
      return translate('match.labels.coins', {
        coins: listCoins(hundredths)
          .map(cents =>
            cents < 100
              ? translate('match.labels.cents', {count: cents})
              : translate('match.euroCoin', {value: cents / 100}),
          )
          .join(', '),
      });
    case 'line': {
      const {start, end} =
        arrangement === 'pairs'
          ? getLineRange(hundredths)
          : {start: 0, end: 100};
      const stepCount = arrangement === 'pairs' ? 10 : 100;
      const step = (stepCount * (hundredths - start)) / (end - start);
      return translate('match.labels.line', {start, end, stepCount, step});
    }
  }
}
