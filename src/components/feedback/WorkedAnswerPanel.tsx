import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {useSpokenLine} from '../../hooks/useSpokenLine';
import type {Message, VoiceKey} from '../../types/message';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {MathText} from '../common/MathText';
import {Typography} from '../common/Typography';
import {StepControls, type StepControlsProps} from './StepControls';

/** The space before a final number, such as a remainder, which must not wrap alone. */
const LAST_NUMBER_SPACE_PATTERN = / (?=\d+$)/;

interface WorkedAnswerPanelProps extends StepControlsProps {
  answer?: Message;
  /** What Lumi says when the worked answer opens. */
  voiceKey?: VoiceKey;
}

export function WorkedAnswerPanel({
  answer,
  voiceKey,
  ...stepProps
}: WorkedAnswerPanelProps) {
  const {translate} = useMessages();
  const {scaleSize, spacing} = useMetrics();
  useSpokenLine(voiceKey ?? null);
  return (
    <Card testID="worked-answer" style={{padding: spacing}}>
      {voiceKey && (
        <Typography variant="caption" align="center" color={COLORS.inkMuted}>
          {translate(voiceKey)}
        </Typography>
      )}
      {answer && (
        <View style={styles.answer}>
          <Icon
            name="check"
            color={COLORS.greenDark}
            size={scaleSize(18, 28)}
            strokeWidth={3.2}
          />
          <View style={styles.answerText}>
            <MathText
              text={translate(answer.key, answer.values).replace(
                LAST_NUMBER_SPACE_PATTERN,
                '\u00A0',
              )}
              variant="heading"
              align="center"
              color={COLORS.greenDark}
            />
          </View>
        </View>
      )}
      {stepProps.stepCount > 1 && <StepControls {...stepProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  answerText: {flexShrink: 1},
});
