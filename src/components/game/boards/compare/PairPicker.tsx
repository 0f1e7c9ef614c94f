import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE} from '../../../../config/tokens';
import {formatFraction, RELATIONS} from '../../../../engine/compare/fractions';
import {useMessages} from '../../../../hooks/useMessages';
import type {FractionPair, Relation} from '../../../../types/games/compare';
import type {Size} from '../../../../types/geometry';
import {Balance} from './Balance';
import {PairBar} from './PairBar';
import {PairCard, type PairCardState} from './PairCard';
import {PairFraction} from './PairFraction';
import {RELATION_LABEL_KEYS} from './RelationSign';
import {SignKey} from './SignKey';

const MIN_BALANCE_HEIGHT = 24;

interface PairPickerProps extends Size {
  pair: FractionPair;
  pairIndex: number;
  selection: Relation | null;
  state: PairCardState;
  isLocked: boolean;
  onSelect(pairIndex: number, relation: Relation): void;
}

/** Two fractions with their bars, and the three signs between them. */
export const PairPicker = memo(function PairSignPicker({
  pair,
  pairIndex,
  selection,
  state,
  isLocked,
  width,
  height,
  onSelect,
}: PairPickerProps) {
  const {translate} = useMessages();
  const keySize = Math.max(
    MIN_TARGET_SIZE,
    Math.min(height * 0.42, width * 0.11),
  );
  const keyGap = keySize * 0.08;
  const sideWidth = (width - 3 * keySize - 2 * keyGap) * 0.43;
  const fontSize = Math.min(height * 0.225, sideWidth * 0.3);
  const balanceHeight = Math.min(height * 0.84 - keySize, keySize * 1.1);
  const selectedTone = state === 'right' ? 'green' : 'primary';
  const [left, right] = pair.map(formatFraction);

  const handleSelect = useCallback(
    (relation: Relation) => onSelect(pairIndex, relation),
    [onSelect, pairIndex],
  );

  function renderSide(sideIndex: number) {
    return (
      <View style={styles.centered}>
        <View style={[styles.centered, {height: fontSize * 2.7}]}>
          <PairFraction pair={pair} sideIndex={sideIndex} size={fontSize} />
        </View>
        <PairBar
          pair={pair}
          sideIndex={sideIndex}
          width={sideWidth}
          height={fontSize}
        />
      </View>
    );
  }

  function renderKey(relation: Relation) {
    const isSelected = relation === selection;
    return (
      <SignKey
        key={relation}
        relation={relation}
        label={`${left} ${translate(RELATION_LABEL_KEYS[relation])} ${right}`}
        size={keySize}
        tone={isSelected ? selectedTone : 'lilac'}
        isSelected={isSelected}
        isLocked={isLocked}
        onSelect={handleSelect}
      />
    );
  }

  return (
    <PairCard state={state} width={width} height={height}>
      {renderSide(0)}
      <View style={[styles.centered, {gap: keyGap}]}>
        {balanceHeight >= MIN_BALANCE_HEIGHT && (
          <Balance relation={selection} height={balanceHeight} />
        )}
        <View
          role="radiogroup"
          aria-label={translate(
            state === 'retry' ? 'compare.retryPair' : 'compare.pair',
            {left, right},
          )}
          style={[styles.keys, {gap: keyGap}]}>
          {RELATIONS.map(renderKey)}
        </View>
      </View>
      {renderSide(1)}
    </PairCard>
  );
});

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  keys: {flexDirection: 'row'},
});
