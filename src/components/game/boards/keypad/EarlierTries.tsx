import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import {clampNumber, sumNumbers} from '../../../../utils/numbers';
import {StackedFraction} from '../../../common/StackedFraction';
import {Typography} from '../../../common/Typography';
import type {Term} from './terms';

const LABEL_KEYS = ['keypad.tries.first', 'keypad.tries.second'] as const;

// Ratios to the text size.
const LABEL_WIDTH_RATIO = 6;
const CHARACTER_WIDTH_RATIO = 0.62;
const ROW_HEIGHT_RATIO = 1.9;
const MARGIN_WIDTH_RATIO = 6.8;
const STACKED_HEIGHT_RATIO = 3.3;

function getTextSize(boardWidth: number): number {
  return clampNumber(boardWidth / 32, 10, 20);
}

/** Estimates the width of all the chips, as a ratio to their text size. */
function estimateRowWidthRatio(tries: Term[][]): number {
  const characterCount = sumNumbers(
    tries.flat().map(term => (term.type === 'fraction' ? 0 : term.text.length)),
  );
  return (
    tries.length * LABEL_WIDTH_RATIO + characterCount * CHARACTER_WIDTH_RATIO
  );
}

function isStacked(answer: Term[]): boolean {
  return answer.some(term => term.type === 'fraction');
}

/** The height that the tries take under the equation. */
export function getTriesHeight(tries: Term[][], boardWidth: number): number {
  return tries.length === 0 || isStacked(tries[0])
    ? 0
    : getTextSize(boardWidth) * ROW_HEIGHT_RATIO;
}

/** Stacked fractions are tall and narrow, so their tries stand in a margin beside the equation. */
export function getTriesMargin(answer: Term[], boardWidth: number): number {
  return isStacked(answer) ? getTextSize(boardWidth) * MARGIN_WIDTH_RATIO : 0;
}

interface EarlierTriesProps {
  /** The child's wrong answers, oldest first. */
  tries: Term[][];
  boardWidth: number;
  /** Tries in the margin fit within it. */
  equationHeight: number;
}

export const EarlierTries = memo(function WrongAnswers({
  tries,
  boardWidth,
  equationHeight,
}: EarlierTriesProps) {
  const {translate} = useMessages();
  if (tries.length === 0) {
    return null;
  }
  const isInMargin = isStacked(tries[0]);
  const size = Math.min(
    getTextSize(boardWidth),
    boardWidth / estimateRowWidthRatio(tries),
    isInMargin
      ? equationHeight / (tries.length * STACKED_HEIGHT_RATIO)
      : Infinity,
  );

  function renderTerm(term: Term, index: number) {
    const isWord = term.type === 'word' || term.type === 'unit';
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
        size={isWord ? size * 0.9 : size * 1.15}
        color={isWord ? COLORS.inkMuted : COLORS.primaryDark}>
        {term.text.replace('\n', ' ')}
      </Typography>
    );
  }

  const hasLongLabel = tries.length === 1 && !isInMargin;
  const spacing = {columnGap: size * 0.3, paddingHorizontal: size * 0.5};
  return (
    <View
      style={
        isInMargin
          ? styles.margin
          : [styles.row, {height: getTriesHeight(tries, boardWidth)}]
      }>
      {tries.map((terms, index) => (
        <View
          key={index}
          accessible
          testID="earlier-try"
          style={[styles.chip, spacing]}>
          <Typography size={size} isBold={false} color={COLORS.goldDark}>
            {translate(hasLongLabel ? 'keypad.tries.only' : LABEL_KEYS[index])}
          </Typography>
          {terms.map(renderTerm)}
        </View>
      ))}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', columnGap: 6},
  margin: {position: 'absolute', top: 4, right: 0, rowGap: 4},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: COLORS.goldTint,
    borderColor: COLORS.gold,
    borderWidth: 1.5,
    borderRadius: RADII.small,
  },
});
