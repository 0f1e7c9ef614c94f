import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import {listCategoryIndices} from '../../../../engine/chart/chartValues';
import {useMessages} from '../../../../hooks/useMessages';
import {Typography} from '../../../common/Typography';
import type {ChartViewProps} from './chartAnnotations';
import {describeCategory} from './describeCategory';
import {SymbolRow} from './SymbolRow';
import {ValueTag} from './ValueTag';

const ROW_BORDER_WIDTH = 2;

/** Puts the labels beside the symbols or above them, whichever leaves the symbols larger. */
function computeRowLayout({
  question: {counts, scale},
  width,
  height,
  fontSize,
}: ChartViewProps) {
  const gap = fontSize * 0.25;
  const padding = fontSize * 0.4;
  const labelWidth = fontSize * 5.2;
  const innerWidth = width - 2 * (padding + ROW_BORDER_WIDTH);
  const innerHeight =
    (height + gap) / counts.length - gap - 2 * ROW_BORDER_WIDTH;
  const columnCount = Math.max(1, Math.ceil(Math.max(...counts) / scale));
  const sizeBeside = Math.min(
    (innerWidth - labelWidth) / columnCount,
    innerHeight * 0.92,
  );
  const sizeBelow = Math.min(
    innerWidth / columnCount,
    innerHeight - fontSize * 1.4,
  );
  return {
    gap,
    padding,
    labelWidth,
    isLabelBeside: sizeBeside >= sizeBelow,
    symbolSize: Math.floor(Math.max(sizeBeside, sizeBelow)),
  };
}

export const Pictogram = memo(function PictogramRows(props: ChartViewProps) {
  const {question, annotations, width, height, fontSize} = props;
  const {topic, counts, scale} = question;
  const {highlights, readIndices, surplus} = annotations;
  const {translate} = useMessages();
  const {gap, padding, labelWidth, isLabelBeside, symbolSize} =
    computeRowLayout(props);
  return (
    <View style={{width, height, gap}}>
      {listCategoryIndices(question).map(index => (
        <View
          key={index}
          accessible
          role="img"
          testID="chart-category"
          aria-label={describeCategory(question, index, translate)}
          style={[
            styles.category,
            isLabelBeside && styles.row,
            highlights.includes(String(index)) && styles.highlighted,
            {paddingHorizontal: padding},
          ]}>
          <View
            style={
              isLabelBeside
                ? [styles.labelColumn, {width: labelWidth}]
                : [styles.row, {gap: padding}]
            }>
            <Typography size={fontSize}>
              {translate(`chart.topics.${topic}.labels.${index}`)}
            </Typography>
            {readIndices.includes(index) && (
              <ValueTag value={counts[index]} fontSize={fontSize} />
            )}
          </View>
          <View
            style={[!isLabelBeside && styles.leading, {height: symbolSize}]}>
            {surplus?.index === index && (
              <View
                style={[
                  styles.surplus,
                  {left: (surplus.baseCount / scale) * symbolSize},
                ]}
              />
            )}
            {counts[index] > 0 && (
              <View>
                <SymbolRow
                  topic={topic}
                  categoryIndex={index}
                  size={symbolSize}
                  symbolCount={counts[index] / scale}
                />
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  category: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.small,
    borderWidth: ROW_BORDER_WIDTH,
    borderColor: COLORS.disabled,
    backgroundColor: COLORS.white,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  labelColumn: {alignItems: 'flex-start'},
  leading: {alignSelf: 'flex-start'},
  highlighted: {borderColor: COLORS.goldDark, backgroundColor: COLORS.goldTint},
  surplus: {
    position: 'absolute',
    top: 0,
    right: -2,
    bottom: 0,
    borderRadius: RADII.small / 2,
    borderWidth: 2,
    borderColor: COLORS.greenDark,
    backgroundColor: COLORS.greenTint,
  },
});
