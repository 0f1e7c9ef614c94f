import {memo} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {GridSymbol} from '../../../../types/writtenMethod';
import {getOperatorSign} from '../../../../utils/calculation';
import {NOTATION} from '../../../../utils/notation';
import {Typography} from '../../../common/Typography';
import {getFrame, type GridGeometry} from './gridGeometry';
import {getPlaceValueKey} from './cellLabels';

/** `x` and `y` locate the centre as fractions of the cell; `size` is a fraction of the row height. */
const PLACEMENTS = {
  heading: {x: 0.5, y: 0.5, size: 0.36, color: COLORS.tealDark},
  sign: {x: 0.5, y: 0.5, size: 0.66, color: COLORS.ink},
  separator: {x: 1, y: 0.58, size: 0.56, color: COLORS.ink},
  regrouped: {x: 0.5, y: 0.56, size: 0.42, color: COLORS.pinkDark},
  borrowedTen: {x: 0.22, y: 0.33, size: 0.4, color: COLORS.pinkDark},
  plusOne: {x: 0.86, y: 0.24, size: 0.3, color: COLORS.pinkDark},
  strike: {x: 0.5, y: 0.5, size: 0.8, color: COLORS.pinkDark},
  tonos: {x: 0.87, y: 0.17, size: 0.24, color: COLORS.pinkDark},
};

type Placement = (typeof PLACEMENTS)[keyof typeof PLACEMENTS];

type SymbolViewProps = GridSymbol & {geometry: GridGeometry};

/** Takes the symbol's properties as separate props, so that an equal symbol does not re-render. */
export const SymbolView = memo(function GridSymbolView({
  geometry,
  ...symbol
}: SymbolViewProps) {
  const {language, translate} = useMessages();
  const {rowHeight, cellWidth} = geometry;
  const frame = getFrame(geometry, symbol);
  const thickness = Math.max(2, Math.round(rowHeight * 0.045));

  function getCenter({x, y}: Placement) {
    return {x: frame.left + frame.width * x, y: frame.top + frame.height * y};
  }

  function renderText(text: string, placement: Placement) {
    const {x, y} = getCenter(placement);
    const size = Math.min(
      rowHeight * placement.size,
      (cellWidth * 1.25) / text.length,
    );
    const width = size * text.length;
    const lineHeight = Math.round(size * 1.25);
    return (
      <Typography
        size={size}
        color={placement.color}
        align="center"
        style={[
          styles.symbol,
          {left: x - width / 2, top: y - lineHeight / 2, width, lineHeight},
        ]}>
        {text}
      </Typography>
    );
  }

  function renderLine(style: ViewStyle) {
    return (
      <View
        style={[
          styles.symbol,
          styles.line,
          {borderRadius: thickness / 2},
          style,
        ]}
      />
    );
  }

  function renderSlash(placement: Placement, rotate: string) {
    const {x, y} = getCenter(placement);
    const height = rowHeight * placement.size;
    return renderLine({
      left: x - thickness / 2,
      top: y - height / 2,
      width: thickness,
      height,
      backgroundColor: placement.color,
      transform: [{rotate}],
    });
  }

  switch (symbol.kind) {
    case 'heading':
      return renderText(
        translate(getPlaceValueKey(symbol.exponent, 'heading')),
        PLACEMENTS.heading,
      );
    case 'sign':
      return renderText(
        getOperatorSign(symbol.operator, language),
        PLACEMENTS.sign,
      );
    case 'separator':
      return renderText(
        NOTATION[language].decimalSeparator,
        PLACEMENTS.separator,
      );
    case 'regrouped':
      return renderText(String(symbol.value), PLACEMENTS.regrouped);
    case 'borrowedTen':
      return renderText('1', PLACEMENTS.borrowedTen);
    case 'plusOne':
      return renderText('+1', PLACEMENTS.plusOne);
    case 'strike':
      return renderSlash(PLACEMENTS.strike, '42deg');
    case 'tonos':
      return renderSlash(PLACEMENTS.tonos, '18deg');
    case 'underline':
      return renderLine({
        left: frame.left,
        top: frame.top + frame.height - thickness / 2,
        width: cellWidth * symbol.columnCount,
        height: thickness,
      });
    case 'divider':
      return renderLine({
        left: frame.left - thickness / 2,
        top: frame.top,
        width: thickness,
        height: rowHeight * symbol.rowCount,
      });
  }
});

const styles = StyleSheet.create({
  symbol: {position: 'absolute'},
  line: {backgroundColor: COLORS.ink},
});
