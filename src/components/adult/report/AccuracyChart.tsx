import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../config/tokens';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import type {AccuracyCount, Learning} from '../../../types/learning';
import {formatDayAndMonth} from '../../../utils/dates';
import {Typography} from '../../common/Typography';
import {Section} from '../Section';

function getPercentage({firstTryCount, questionCount}: AccuracyCount): number {
  return Math.round((100 * firstTryCount) / Math.max(1, questionCount));
}

interface AccuracyChartProps {
  learning: Learning;
}

export function AccuracyChart({learning}: AccuracyChartProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  const title = translate('adult.accuracy.title');
  if (learning.days.length === 0) {
    return (
      <Section title={title} description={translate('adult.accuracy.empty')} />
    );
  }

  const bars = learning.days.slice(-scaleSize(7, 11)).map(day => ({
    date: formatDayAndMonth(day.startedAt),
    percentage: getPercentage(day),
  }));
  const maxBarHeight = scaleSize(70, 110);
  const fontSize = scaleSize(11, 14);
  return (
    <Section
      title={title}
      description={translate('adult.accuracy.total', {
        percentage: getPercentage(learning.total),
        questionCount: learning.total.questionCount,
      })}>
      <View
        accessible
        role="img"
        testID="accuracy-chart"
        aria-label={bars
          .map(bar => `${bar.date}: ${bar.percentage}%`)
          .join(', ')}
        style={styles.chart}>
        {bars.map(({date, percentage}, index) => (
          <View key={index} style={styles.column}>
            <Typography
              size={fontSize}
              align="center">{`${percentage}%`}</Typography>
            <View style={[styles.track, {height: maxBarHeight}]}>
              <View style={[styles.bar, {height: `${percentage}%`}]} />
            </View>
            <Typography
              size={fontSize}
              isBold={false}
              align="center"
              color={COLORS.inkMuted}>
              {date}
            </Typography>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row'},
  column: {flex: 1, maxWidth: 72},
  track: {
    marginHorizontal: 5,
    justifyContent: 'flex-end',
    borderRadius: 6,
    backgroundColor: COLORS.primaryTint,
  },
  bar: {borderRadius: 6, backgroundColor: COLORS.primary},
});
