import {memo} from 'react';
import {COLORS} from '../../../../config/tokens';
import {getLineRange} from '../../../../engine/match/quantities';
import {useMessages} from '../../../../hooks/useMessages';
import type {Quantity} from '../../../../types/games/match';
import type {Size} from '../../../../types/geometry';
import {formatHundredths} from '../../../../utils/notation';
import {StackedFraction} from '../../../common/StackedFraction';
import {Typography} from '../../../common/Typography';
import {HundredSquare} from '../../pictures/HundredSquare';
import {NumberLine} from '../../pictures/NumberLine';
import {EuroCoins} from './EuroCoins';

interface QuantityViewProps extends Size {
  quantity: Quantity;
  textColor?: string;
}

/** Draws a quantity in its form, as large as `width` and `height` allow. */
export const QuantityView = memo(function QuantityPicture({
  quantity,
  width,
  height,
  textColor = COLORS.ink,
}: QuantityViewProps) {
  const {language} = useMessages();
  switch (quantity.form) {
    case 'fraction':
      return (
        <StackedFraction
          numerator={quantity.numerator}
          denominator={quantity.denominator}
          size={Math.min(width * 0.32, height * 0.3)}
          color={textColor}
        />
      );
    case 'decimal':
      return (
        <Typography
          size={Math.min(width * 0.35, height * 0.5)}
          color={textColor}>
          {formatHundredths(
            quantity.hundredths,
            language,
            quantity.decimalCount,
          )}
        </Typography>
      );
    case 'square':
      return (
        <HundredSquare
          hundredths={quantity.hundredths}
          width={width}
          height={height}
        />
      );
    case 'line':
      return (
        <NumberLine
          {...getLineRange(quantity.hundredths)}
          marker={quantity.hundredths}
          width={width}
          height={Math.min(height, width * 0.6)}
        />
      );
    case 'coins':
      return (
        <EuroCoins cents={quantity.hundredths} width={width} height={height} />
      );
  }
});
