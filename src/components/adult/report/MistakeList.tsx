import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../config/tokens';
import {
  listFrequentMistakes,
  type FrequentMistake,
} from '../../../engine/learning/frequentMistakes';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import type {Attempt} from '../../../types/save';
import {Card} from '../../common/Card';
import {MathText} from '../../common/MathText';
import {Typography} from '../../common/Typography';
import {PaperSheet} from '../../game/PaperSheet';
import {QuestionPrompt} from '../../game/QuestionPrompt';
import {SolvedBoard} from '../../game/SolvedBoard';
import {Columns} from '../Columns';
import {Section} from '../Section';

const RECENT_ROUND_COUNT = 10;

interface MistakeCardProps {
  mistake: FrequentMistake;
}

function MistakeCard({mistake: {mistakeId, count, example}}: MistakeCardProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  return (
    <View testID="frequent-mistake">
      <Columns>
        <>
          <MathText
            variant="heading"
            text={translate(`mistakes.${mistakeId}.name`)}
          />
          <Typography variant="caption" color={COLORS.inkMuted}>
            {translate('adult.mistakes.count', {
              count,
              unitTitle: translate(`units.${example.unitId}`),
            })}
          </Typography>
          <Card tone="right">
            <Typography variant="caption" isBold color={COLORS.greenDark}>
              {translate('adult.mistakes.tip')}
            </Typography>
            <MathText text={translate(`mistakes.${mistakeId}.tip`)} />
          </Card>
        </>
        <View style={[styles.example, {height: scaleSize(280, 380)}]}>
          <PaperSheet>
            <QuestionPrompt question={example.question} />
            <SolvedBoard question={example.question} draft={example.draft} />
          </PaperSheet>
        </View>
      </Columns>
    </View>
  );
}

interface MistakeListProps {
  attempts: Attempt[];
}

export const MistakeList = memo(function RecentMistakes({
  attempts,
}: MistakeListProps) {
  const {translate} = useMessages();
  const answeredAttempts = attempts.filter(
    attempt => attempt.outcomes.length > 0,
  );
  const mistakes = listFrequentMistakes(
    answeredAttempts.slice(-RECENT_ROUND_COUNT),
  );
  return (
    <Section
      title={translate('adult.mistakes.title')}
      description={translate(
        mistakes.length > 0
          ? 'adult.mistakes.description'
          : 'adult.mistakes.empty',
      )}>
      {mistakes.map(mistake => (
        <MistakeCard key={mistake.mistakeId} mistake={mistake} />
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({
  example: {alignSelf: 'stretch'},
});
