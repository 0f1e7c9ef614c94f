import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import {clampNumber} from '../../../../utils/numbers';
import {StackedFraction} from '../../../common/StackedFraction';
import {Typography} from '../../../common/Typography';
import type {Term} from './terms';

const LABEL_KEYS = ['keypad.tries.first', 'keypad.tries.second'] as const;

function getTextSize(boardWidth: number): number {
  return clampNumber(boardWidth / 32, 11, 20);
}

export function getTriesHeight(tries: Term[][], boardWidth: number): number {
  if (tries.length === 0) {
    return 0;
  }
  const isStacked = tries[0].some(term => term.type === 'fraction');
  return getTextSize(boardWidth) * (isStacked ? 3.2 : 1.9);
}

interface EarlierTriesProps {
  /** The child's wrong answers, oldest first. */
  tries: Term[][];
  boardWidth: number;
}

export function EarlierTries({tries, boardWidth}: EarlierTriesProps) {
  const {translate} = useMessages();
  const size = getTextSize(boardWidth);
  if (tries.length === 0) {
    return null;
  }

  function renderTerm(term: Term, index: number) {
    return term.type === 'fraction' ? (
      <StackedFraction
        key={index}
        numerator={term.numerator.text}
        denominator={term.denominator.text}
        size={size}
        color={COLORS.primaryDark}
      />
    ) : (
      <Typography
        key={index}
        size={term.type === 'word' ? size * 0.9 : size * 1.15}
        color={term.type === 'word' ? COLORS.inkMuted : COLORS.primaryDark}>
        {term.text.split('\n').pop()}
      </Typography>
    );
  }

  const spacing = {columnGap: size * 0.3, paddingHorizontal: size * 0.5};
  return (
    <View style={[styles.row, {height: getTriesHeight(tries, boardWidth)}]}>
      {tries.map((terms, index) => (
        <View
          key={index}
          accessible
          testID="earlier-try"
          style={[styles.chip, spacing]}>
          <Typography size={size} isBold={false} color={COLORS.goldDark}>
            {translate(
              tries.length === 1 ? 'keypad.tries.only' : LABEL_KEYS[index],
            )}
          </Typography>
          {terms.map(renderTerm)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', columnGap: 6},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: COLORS.goldTint,
    borderColor: COLORS.gold,
    borderWidth: 1.5,
    borderRadius: RADII.small,
  },
});
