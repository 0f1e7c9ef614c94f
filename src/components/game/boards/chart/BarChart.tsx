import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {listCategoryIndices} from '../../../../engine/chart/chartValues';
import {useMessages} from '../../../../hooks/useMessages';
import {Typography} from '../../../common/Typography';
import {computeBarLayout} from './barLayout';
import {BarPlot} from './BarPlot';
import type {ChartViewProps} from './chartAnnotations';
import {describeCategory} from './describeCategory';
import {SymbolRow} from './SymbolRow';
import {ValueTag} from './ValueTag';

/** The width of the longest category label, in font sizes. */
const LABEL_WIDTH_RATIO = 5;

export const BarChart = memo(function LabelledBars(props: ChartViewProps) {
  const {question, annotations, width, height, fontSize} = props;
  const {topic, counts, scale} = question;
  const {translate} = useMessages();
  const {left, bottom, slotWidth, symbolSize, gridValues, getY} =
    computeBarLayout(props);
  const axisFontSize = Math.min(fontSize, getY(0) - getY(scale));
  const labelFontSize = Math.min(fontSize, slotWidth / LABEL_WIDTH_RATIO);
  const centerOnValue = (value: number) => [
    styles.centeredRow,
    {top: getY(value) - fontSize, height: fontSize * 2},
  ];

  return (
    <View style={{width, height}}>
      <BarPlot {...props} />
      <View
        accessible
        role="img"
        testID="chart-scale"
        aria-label={translate('chart.bars.scaleLabel', {scale})}
        style={[styles.column, styles.axis, {width: left}]}>
        {gridValues.map(value => (
          <View key={value} style={centerOnValue(value)}>
            <Typography size={axisFontSize}>{value}</Typography>
          </View>
        ))}
      </View>
      {listCategoryIndices(question).map(index => (
        <View
          key={index}
          accessible
          role="img"
          testID="chart-category"
          aria-label={describeCategory(question, index, translate)}
          style={[
            styles.column,
            {
              left: left + index * slotWidth,
              width: slotWidth,
              paddingTop: bottom + fontSize * 0.25,
            },
          ]}>
          {symbolSize > 0 && (
            <SymbolRow topic={topic} categoryIndex={index} size={symbolSize} />
          )}
          <Typography size={labelFontSize}>
            {translate(`chart.topics.${topic}.labels.${index}`)}
          </Typography>
          {annotations.readIndices.includes(index) && (
            <View style={centerOnValue(counts[index])}>
              <ValueTag value={counts[index]} fontSize={fontSize * 1.1} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  column: {position: 'absolute', top: 0, bottom: 0, alignItems: 'center'},
  axis: {left: 0},
  centeredRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
