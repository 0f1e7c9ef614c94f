import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PRESSED_SCALE} from '../../../../config/motion';
import {COLORS, MIN_TARGET_SIZE} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {GridCell} from '../../../../types/writtenMethod';
import {HighlightButton} from '../../../common/HighlightButton';
import {Typography} from '../../../common/Typography';
import {CellBadge} from './CellBadge';
import {getCellBox} from './cellBox';
import type {GridGeometry} from './gridGeometry';
import type {CellTone} from './gridState';
import {formatCellLabel} from './cellLabels';

const APPEARANCE_BY_TONE: Record<
  CellTone,
  {ink: string; fill?: string; border?: string}
> = {
  printed: {ink: COLORS.ink},
  faint: {ink: COLORS.inkMuted},
  worked: {ink: COLORS.primaryDark},
  source: {ink: COLORS.blueDark, fill: COLORS.blueTint},
  hint: {ink: COLORS.ink, fill: COLORS.goldTint, border: COLORS.goldLight},
  empty: {ink: COLORS.ink, fill: COLORS.white, border: COLORS.disabledBorder},
  written: {
    ink: COLORS.primaryDark,
    fill: COLORS.white,
    border: COLORS.primaryLight,
  },
  cursor: {
    ink: COLORS.primaryDark,
    fill: COLORS.primaryTint,
    border: COLORS.primary,
  },
  wrong: {ink: COLORS.ink, fill: COLORS.goldLight, border: COLORS.orange},
  right: {ink: COLORS.greenDark, fill: COLORS.greenTint, border: COLORS.green},
};

interface DigitCellProps {
  cell: GridCell;
  geometry: GridGeometry;
  digit: number | undefined;
  tone: CellTone;
  hasCursor: boolean;
  hasTick: boolean;
  /** Makes the cell a button, if it is large enough to be one. */
  onSelect?(cellId: string): void;
}

export const DigitCell = memo(function GridDigitCell({
  cell,
  geometry,
  digit,
  tone,
  hasCursor,
  hasTick,
  onSelect,
}: DigitCellProps) {
  const {translate} = useMessages();
  const {ink, fill, border = 'transparent'} = APPEARANCE_BY_TONE[tone];
  const box = getCellBox(geometry, cell);
  const hasBadge = hasTick || tone === 'wrong';
  const style = [
    styles.cell,
    box,
    {backgroundColor: fill, borderColor: border},
    tone === 'empty' && styles.dashed,
    hasBadge && styles.aboveLines,
  ];
  const label = [
    formatCellLabel(cell, digit, translate),
    tone === 'wrong' && translate('column.cellStates.wrong'),
    hasCursor && translate('column.cellStates.cursor'),
  ]
    .filter(Boolean)
    .join(', ');
  const sharedProps = {testID: `cell-${cell.id}`, 'aria-label': label};
  const content = (
    <>
      {digit !== undefined && (
        <Typography
          size={Math.min(box.height * 0.8, box.width * 1.2)}
          color={ink}
          isBold={tone !== 'faint'}
          style={styles.digit}>
          {digit}
        </Typography>
      )}
      {hasBadge && (
        <CellBadge isRight={hasTick} rowHeight={geometry.rowHeight} />
      )}
    </>
  );

  return onSelect && Math.min(box.width, box.height) >= MIN_TARGET_SIZE ? (
    <HighlightButton
      {...sharedProps}
      onPress={() => onSelect(cell.id)}
      style={style}
      pressedStyle={styles.pressed}>
      {content}
    </HighlightButton>
  ) : (
    <View accessible role="img" {...sharedProps} style={[style, styles.inert]}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  // The line box is taller than the cell; out of the flow, it is not cut to fit.
  digit: {position: 'absolute'},
  aboveLines: {zIndex: 1},
  dashed: {borderStyle: 'dashed'},
  pressed: {transform: [{scale: PRESSED_SCALE}]},
  inert: {pointerEvents: 'none'},
});
