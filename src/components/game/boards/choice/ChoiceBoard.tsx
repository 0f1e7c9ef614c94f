import {StyleSheet, View} from 'react-native';
import type {BoardProps} from '../../../../types/board';
import type {ChoiceDraft, ChoiceQuestion} from '../../../../types/games/choice';
import {createRange} from '../../../../utils/numbers';
import {SpringButton} from '../../../common/SpringButton';
import {getToneStyle} from '../../../common/toneStyle';
import {Typography} from '../../../common/Typography';

export function ChoiceBoard({
  draft,
  isLocked,
  onChangeDraft,
}: BoardProps<ChoiceQuestion, ChoiceDraft>) {
  return (
    <View style={styles.stones}>
      {createRange(10, 1).map(choice => (
        <SpringButton
          key={choice}
          isRepeatable
          testID={`choice-${choice}`}
          disabled={isLocked}
          style={getToneStyle(draft.choice === choice ? 'gold' : 'paper')}
          onPress={() => onChangeDraft({...draft, choice})}>
          <Typography size={24}>{choice}</Typography>
        </SpringButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stones: {flexDirection: 'row', flexWrap: 'wrap'},
});
