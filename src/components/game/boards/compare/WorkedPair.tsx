import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import {compareFractions} from '../../../../engine/compare/fractions';
import {useMessages} from '../../../../hooks/useMessages';
import type {FractionPair, Relation} from '../../../../types/games/compare';
import type {Size} from '../../../../types/geometry';
import {clampNumber} from '../../../../utils/numbers';
import {Icon} from '../../../common/Icon';
import {getToneStyle} from '../../../common/toneStyle';
import {Typography} from '../../../common/Typography';
import {PairBar} from './PairBar';
import {PairCard} from './PairCard';
import {PairFraction} from './PairFraction';
import {RELATION_LABEL_KEYS, RelationSign} from './RelationSign';

const MIN_SELECTION_WIDTH = 46;

interface WorkedPairProps extends Size {
  pair: FractionPair;
  /** The child's sign, or null on a method card. */
  selection: Relation | null;
  isFocused: boolean;
  isRevealed: boolean;
}

/** A pair in a worked answer: its bars lie one above the other, so that their ends can be compared. */
export function WorkedPair({
  pair,
  selection,
  isFocused,
  isRevealed,
  width,
  height,
}: WorkedPairProps) {
  const {translate} = useMessages();
  const relation = compareFractions(pair);
  const fontSize = Math.min(height * 0.3, width * 0.056);
  const signSize = fontSize * 1.4;
  const barSize = {
    width: width * (selection ? 0.44 : 0.58),
    height: Math.min(height * 0.34, width * 0.08),
  };

  function renderSign(sign: Relation, size: number, color: string) {
    return (
      <View
        accessible
        role="img"
        aria-label={translate(RELATION_LABEL_KEYS[sign])}>
        <RelationSign relation={sign} size={size} color={color} />
      </View>
    );
  }

  function renderFraction(sideIndex: number) {
    return (
      <View style={[styles.centered, {width: fontSize * 2}]}>
        <PairFraction pair={pair} sideIndex={sideIndex} size={fontSize} />
      </View>
    );
  }

  return (
    <PairCard
      state={isFocused ? 'focused' : 'idle'}
      width={width}
      height={height}>
      <View style={styles.comparison}>
        {renderFraction(0)}
        {isRevealed ? (
          renderSign(relation, signSize, COLORS.greenDark)
        ) : (
          <View
            style={[styles.emptySign, {width: signSize, height: signSize}]}
          />
        )}
        {renderFraction(1)}
      </View>
      <View>
        <PairBar pair={pair} sideIndex={0} {...barSize} />
        <PairBar pair={pair} sideIndex={1} {...barSize} />
      </View>
      {selection && (
        <View
          style={[
            getToneStyle(selection === relation ? 'right' : 'retry'),
            styles.selection,
            {width: Math.max(MIN_SELECTION_WIDTH, width * 0.12)},
          ]}>
          <Typography size={clampNumber(width / 42, 10, 17)} isBold={false}>
            {translate('compare.chosen')}
          </Typography>
          <View style={styles.comparison}>
            {renderSign(selection, fontSize * 0.9, COLORS.primaryDark)}
            {selection === relation && (
              <Icon
                name="check"
                size={fontSize * 0.6}
                color={COLORS.greenDark}
                strokeWidth={4}
              />
            )}
          </View>
        </View>
      )}
    </PairCard>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center'},
  comparison: {flexDirection: 'row', alignItems: 'center'},
  emptySign: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.disabledBorder,
    borderRadius: RADII.small / 2,
  },
  selection: {
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 1.5,
    borderRadius: RADII.small,
  },
});
