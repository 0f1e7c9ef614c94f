import {StyleSheet, View} from 'react-native';
import {CHART_CATEGORIES} from '../../../../config/charts';
import {RADII} from '../../../../config/tokens';
import {listCategoryIndices} from '../../../../engine/chart/chartValues';
import {useMessages} from '../../../../hooks/useMessages';
import type {ChartQuestion} from '../../../../types/games/chart';
import {getToneStyle} from '../../../common/toneStyle';
import {Typography} from '../../../common/Typography';
import {SymbolRow} from './SymbolRow';

interface PictogramKeyProps {
  question: ChartQuestion;
  fontSize: number;
  isHighlighted: boolean;
}

export function PictogramKey({
  question,
  fontSize,
  isHighlighted,
}: PictogramKeyProps) {
  const {translate} = useMessages();
  const {topic, scale} = question;
  const hasOneSymbol =
    new Set(CHART_CATEGORIES[topic].map(([symbolId]) => symbolId)).size === 1;
  return (
    <View
      accessible
      role="img"
      testID="chart-scale"
      aria-label={translate('chart.pictogram.scaleLabel', {scale})}
      style={[
        styles.card,
        getToneStyle(isHighlighted ? 'gold' : 'lilac'),
        {paddingVertical: fontSize * 0.25},
      ]}>
      {hasOneSymbol ? (
        <SymbolRow
          isNeutral
          topic={topic}
          categoryIndex={0}
          size={fontSize * 3.2}
        />
      ) : (
        <View style={styles.symbols}>
          {listCategoryIndices(question).map(index => (
            <SymbolRow
              key={index}
              topic={topic}
              categoryIndex={index}
              size={fontSize * 1.9}
            />
          ))}
        </View>
      )}
      <Typography size={fontSize * 0.9}>
        {translate('chart.pictogram.each')}
      </Typography>
      <Typography size={fontSize * 1.5}>{`= ${scale}`}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {alignSelf: 'stretch', alignItems: 'center', borderRadius: RADII.small},
  symbols: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
