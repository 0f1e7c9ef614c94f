import {View} from 'react-native';
import {COLORS} from '../../config/tokens';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import type {Message} from '../../types/message';
import {Card} from '../common/Card';
import {MathText} from '../common/MathText';
import {Typography} from '../common/Typography';
import {StepControls, type StepControlsProps} from './StepControls';

interface WorkedAnswerPanelProps extends StepControlsProps {
  answer?: Message;
}

export function WorkedAnswerPanel({
  answer,
  ...stepProps
}: WorkedAnswerPanelProps) {
  const {translate} = useMessages();
  const {spacing} = useMetrics();
  return (
    <Card testID="worked-answer" style={{padding: spacing}}>
      {answer && (
        <View>
          <Typography variant="caption" align="center" color={COLORS.inkMuted}>
            {translate('round.rightAnswer')}
          </Typography>
          <MathText
            text={translate(answer.key, answer.values)}
            variant="heading"
            align="center"
            color={COLORS.greenDark}
          />
        </View>
      )}
      <StepControls {...stepProps} />
    </Card>
  );
}
