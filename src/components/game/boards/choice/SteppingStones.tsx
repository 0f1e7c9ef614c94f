import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../../../config/tokens';
import {useAudio} from '../../../../hooks/useAudio';
import {useMessages} from '../../../../hooks/useMessages';
import type {ChoiceDraft} from '../../../../types/games/choice';
import type {Size} from '../../../../types/geometry';
import {createRange} from '../../../../utils/numbers';
import {River} from './River';
import {Stone, type StoneState} from './Stone';

const STONES_PER_ROW = 5;
const STONE_COUNT = 10;
const MAX_STONE_STRETCH = 1.2;

// Ratios to the river's size. The second row is shifted, as stones in a ford are.
const STONE_WIDTH_RATIO = 0.18;
const ROW_HEIGHT_RATIO = 0.42;
const ROW_LEFT_RATIOS = [0.02, 0.08];

interface SteppingStonesProps extends Size {
  draft: ChoiceDraft;
  isSolved: boolean;
  isLocked: boolean;
  onChangeDraft(draft: ChoiceDraft): void;
}

export function SteppingStones({
  draft: {choice, firstChoice},
  isSolved,
  isLocked,
  width,
  height,
  onChangeDraft,
}: SteppingStonesProps) {
  const {translate} = useMessages();
  const audio = useAudio();
  const stoneWidth = width * STONE_WIDTH_RATIO;
  const rowHeight = height * ROW_HEIGHT_RATIO;
  const stoneHeight = Math.min(rowHeight, stoneWidth * MAX_STONE_STRETCH);

  const handleSelect = useCallback(
    (value: number) => {
      onChangeDraft({choice: value, firstChoice});
      audio.playEffect('snap');
    },
    [audio, firstChoice, onChangeDraft],
  );

  function getState(value: number): StoneState {
    if (value === choice) {
      return isSolved ? 'right' : 'selected';
    }
    return value === firstChoice ? 'tried' : 'idle';
  }

  return (
    <View
      role="radiogroup"
      aria-label={translate('choice.stones')}
      style={[styles.river, {width, height}]}>
      <River width={width} height={height} />
      {createRange(STONE_COUNT).map(index => {
        const row = Math.floor(index / STONES_PER_ROW);
        return (
          <Stone
            key={index}
            value={index + 1}
            state={getState(index + 1)}
            isLocked={isLocked}
            x={
              width * ROW_LEFT_RATIOS[row] +
              (index % STONES_PER_ROW) * stoneWidth
            }
            y={(height - stoneHeight) / 2 + (row - 0.5) * rowHeight}
            width={stoneWidth}
            height={stoneHeight}
            onSelect={handleSelect}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  river: {borderRadius: RADII.small, overflow: 'hidden'},
});
