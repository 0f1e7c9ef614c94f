import {StyleSheet} from 'react-native';
import {recommendNextStep} from '../../../engine/learning/recommendNextStep';
import {countCompleted, sumStars} from '../../../engine/progress/rewards';
import {useMessages} from '../../../hooks/useMessages';
import type {ProfileRecords} from '../../../types/save';
import {sumNumbers} from '../../../utils/numbers';
import {Card} from '../../common/Card';
import {Typography} from '../../common/Typography';
import {Section} from '../Section';

interface NextStepProps {
  records: ProfileRecords;
}

export function NextStep({records}: NextStepProps) {
  const {translate} = useMessages();
  const {units} = records.progress;
  const {kind, unitId, score} = recommendNextStep(records);
  return (
    <Card tone={kind === 'stuck' ? 'retry' : 'lilac'} style={styles.card}>
      <Section testID="next-step" title={translate('adult.nextStep.title')}>
        <Typography>
          {translate(`adult.nextStep.${kind}.advice`, {
            unitTitle: translate(`units.${unitId}`),
            score,
          })}
        </Typography>
        <Typography testID="report-totals" variant="caption">
          {translate('adult.totals', {
            completedCount: countCompleted(units),
            unitCount: units.length,
            starCount: sumStars(units),
            roundCount: sumNumbers(units.map(({attempts}) => attempts)),
            abandonedCount: sumNumbers(
              units.map(({abandonedCount}) => abandonedCount),
            ),
          })}
        </Typography>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
});
