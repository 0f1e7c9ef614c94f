import {StyleSheet, View} from 'react-native';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {IconButton} from '../common/IconButton';
import {Typography} from '../common/Typography';

export interface StepControlsProps {
  stepIndex: number;
  stepCount: number;
  onSelectStep(stepIndex: number): void;
}

/** Moves through a worked answer. The last step offers to start again. */
export function StepControls({
  stepIndex,
  stepCount,
  onSelectStep,
}: StepControlsProps) {
  const {translate} = useMessages();
  const {isPhone, scaleSize} = useMetrics();
  const isLastStep = stepIndex === stepCount - 1;
  const stepValues = {number: stepIndex + 1, total: stepCount};
  return (
    <View style={styles.row}>
      <IconButton
        activation="everyTap"
        testID="step-previous"
        icon="left"
        tone="lilac"
        label={translate('round.previousStep')}
        disabled={stepIndex === 0}
        onPress={() => onSelectStep(stepIndex - 1)}
      />
      <Typography
        testID="step-index"
        size={scaleSize(13, 20)}
        align="center"
        style={styles.label}>
        {translate(isPhone ? 'round.shortStep' : 'round.step', stepValues)}
      </Typography>
      <IconButton
        activation="everyTap"
        testID={isLastStep ? 'step-restart' : 'step-next'}
        icon={isLastStep ? 'rotate' : 'right'}
        tone={isLastStep ? 'lilac' : 'gold'}
        label={translate(isLastStep ? 'round.firstStep' : 'round.nextStep')}
        onPress={() => onSelectStep(isLastStep ? 0 : stepIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
});
