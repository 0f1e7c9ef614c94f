import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BORDER_WIDTH, COLORS, TONES} from '../../../../config/tokens';
import type {Size} from '../../../../types/geometry';
import {clampNumber} from '../../../../utils/numbers';
import {StatusBadge, type BadgeStatus} from './StatusBadge';

export type CardState =
  'idle' | 'selected' | 'hint' | 'right' | 'rightAttempt' | 'wrongAttempt';

const APPEARANCE_BY_STATE: Record<
  CardState,
  {fill: string; border: string; badge?: BadgeStatus}
> = {
  idle: {fill: COLORS.white, border: COLORS.primary},
  selected: {fill: COLORS.primaryLight, border: COLORS.primaryDark},
  hint: {...TONES.retry, badge: 'hint'},
  right: {...TONES.right, badge: 'right'},
  rightAttempt: {...TONES.lilac, badge: 'attempt'},
  wrongAttempt: {...TONES.retry, badge: 'attempt'},
};

export function getCardRadius({width, height}: Size): number {
  return Math.min(width, height) * 0.2;
}

interface CardFaceProps {
  size: Size;
  state: CardState;
  children?: ReactNode;
}

export function CardFace({size, state, children}: CardFaceProps) {
  const {fill, border, badge} = APPEARANCE_BY_STATE[state];
  const shortSide = Math.min(size.width, size.height);
  const borderWidth = Math.min(BORDER_WIDTH, shortSide / 24);
  const badgeSize = clampNumber(shortSide * 0.34, 10, 32);
  const cardStyle = {
    backgroundColor: fill,
    borderColor: border,
    borderWidth,
    borderBottomWidth: 2 * borderWidth,
    borderRadius: getCardRadius(size),
  };
  return (
    <View style={[styles.card, size, cardStyle]}>
      {children}
      {badge && (
        <StatusBadge
          status={badge}
          size={badgeSize}
          style={[styles.badge, {top: -badgeSize / 3, right: -badgeSize / 3}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', justifyContent: 'center'},
  badge: {position: 'absolute'},
});
