import {memo} from 'react';
import {View} from 'react-native';
import {useMessages} from '../../hooks/useMessages';
import type {QuestionBase} from '../../types/question';
import {MathText} from '../common/MathText';

const MAX_HEADING_LENGTH = 44;

interface QuestionPromptProps {
  question: QuestionBase;
  isCompact?: boolean;
  testID?: string;
}

export const QuestionPrompt = memo(function PromptText({
  question: {prompt, expression},
  isCompact = false,
  testID,
}: QuestionPromptProps) {
  const {translate} = useMessages();
  const text = translate(prompt.key, prompt.values);
  const label = expression
    ? `${text} ${translate(expression.key, expression.values)}`
    : text;
  const variant =
    isCompact || text.length > MAX_HEADING_LENGTH ? 'body' : 'heading';
  return (
    <View accessible role="heading" aria-label={label} testID={testID}>
      <MathText text={text} variant={variant} isBold align="center" />
    </View>
  );
});
