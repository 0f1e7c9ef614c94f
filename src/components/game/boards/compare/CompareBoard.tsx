import {View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {compareRules} from '../../../../engine/compare/compareRules';
import {useAudio} from '../../../../hooks/useAudio';
import type {BoardProps} from '../../../../types/board';
import type {
  CompareDraft,
  CompareQuestion,
  Relation,
} from '../../../../types/games/compare';
import type {PairCardState} from './PairCard';
import {PairPicker} from './PairPicker';
import {WorkedPair} from './WorkedPair';

const GAP_RATIO = 0.016;

export function CompareBoard({
  question,
  draft,
  marking,
  explanationIndex,
  width,
  height,
  isLocked,
  onChangeDraft,
}: BoardProps<CompareQuestion, CompareDraft>) {
  const audio = useAudio();
  const {pairs} = question;
  const gap = height * GAP_RATIO;
  const rowSize = {width, height: height / pairs.length - gap};

  const handleSelect = useLatestCallback(
    (pairIndex: number, selection: Relation) => {
      onChangeDraft({
        relations: draft.relations.map((relation, index) =>
          index === pairIndex ? selection : relation,
        ),
      });
      audio.playEffect('snap');
    },
  );

  function getState(pairIndex: number): PairCardState {
    if (marking?.verdict === 'wrong') {
      return marking.highlights.includes(String(pairIndex)) ? 'retry' : 'idle';
    }
    return marking?.verdict === 'right' ? 'right' : 'idle';
  }

  if (explanationIndex !== null) {
    // The last steps explain one pair each. An earlier step names the mistake.
    const {captions} = compareRules.explainAnswer(question, draft);
    const focusIndex = explanationIndex - (captions.length - pairs.length);
    return (
      <View style={{gap}}>
        {pairs.map((pair, index) => (
          <WorkedPair
            key={index}
            pair={pair}
            selection={draft.relations[index]}
            isFocused={index === focusIndex}
            isRevealed={index <= focusIndex}
            {...rowSize}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={{gap}}>
      {pairs.map((pair, index) => (
        <PairPicker
          key={index}
          pair={pair}
          pairIndex={index}
          selection={draft.relations[index]}
          state={getState(index)}
          isLocked={isLocked}
          onSelect={handleSelect}
          {...rowSize}
        />
      ))}
    </View>
  );
}
