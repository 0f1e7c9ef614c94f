import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {BORDER_WIDTH, COLORS, RADII} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {Paint} from '../../../../types/games/mirror';
import {Icon} from '../../../common/Icon';
import {SpringButton} from '../../../common/SpringButton';
import {PaintedCells} from './PaintedCells';

interface PaintButtonProps {
  paint: Paint;
  size: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(paint: Paint): void;
}

export const PaintButton = memo(function PaintChoice({
  paint,
  size,
  isSelected,
  isDisabled,
  onSelect,
}: PaintButtonProps) {
  const {translate} = useMessages();
  const tileSize = size * 0.72;
  return (
    <SpringButton
      activation="touchStart"
      role="radio"
      testID="paint"
      aria-label={translate(`mirror.paints.${paint}`)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(paint)}
      style={[
        styles.button,
        isSelected && styles.selected,
        {width: size, height: size},
      ]}>
      <Svg
        aria-hidden
        width={tileSize}
        height={tileSize}
        viewBox="-0.5 -0.5 1 1">
        <PaintedCells cells={[{x: 0, y: 0, paint}]} />
      </Svg>
      {isSelected && (
        <View style={styles.badge}>
          <Icon name="pencil" size={size * 0.3} color={COLORS.white} />
        </View>
      )}
    </SpringButton>
  );
});

const styles = StyleSheet.create({
  button: {
    borderRadius: RADII.small,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.disabled,
    backgroundColor: COLORS.white,
  },
  selected: {
    borderColor: COLORS.primaryDark,
    backgroundColor: COLORS.primaryLight,
  },
  badge: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    padding: 2,
    borderTopLeftRadius: RADII.small / 2,
    borderBottomRightRadius: RADII.small / 2,
    backgroundColor: COLORS.primaryDark,
  },
});
