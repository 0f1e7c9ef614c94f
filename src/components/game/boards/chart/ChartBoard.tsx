import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import {listChartSteps} from '../../../../engine/chart/chartSteps';
import {
  computeAnswer,
  SCALE_HIGHLIGHT,
} from '../../../../engine/chart/chartValues';
import {useMessages} from '../../../../hooks/useMessages';
import type {BoardProps} from '../../../../types/board';
import type {ChartDraft, ChartQuestion} from '../../../../types/games/chart';
import {clampNumber} from '../../../../utils/numbers';
import {Typography} from '../../../common/Typography';
import {AnswerBox, type AnswerBoxState} from '../../AnswerBox';
import {BarChart} from './BarChart';
import {getChartAnnotations} from './chartAnnotations';
import {Pictogram} from './Pictogram';
import {PictogramKey} from './PictogramKey';

const MIN_FONT_SIZE = 10;
const MAX_FONT_SIZE = 23;

type ChartBoardProps = BoardProps<ChartQuestion, ChartDraft>;

function getAnswerContent({
  question,
  draft,
  marking,
  explanationIndex,
}: ChartBoardProps): {text: string; state: AnswerBoxState} {
  if (explanationIndex !== null) {
    return explanationIndex === listChartSteps(question).length - 1
      ? {text: String(computeAnswer(question)), state: 'right'}
      : {text: '', state: 'idle'};
  }
  return {
    text: draft.digits,
    state: marking?.verdict === 'right' ? 'right' : 'active',
  };
}

export function ChartBoard(board: ChartBoardProps) {
  const {question, draft, marking, explanationIndex, width, height, isExample} =
    board;
  const {translate} = useMessages();
  const annotations = useMemo(
    () => getChartAnnotations(question, marking, explanationIndex),
    [question, marking, explanationIndex],
  );
  const fontSize = Math.floor(
    clampNumber(
      Math.min(width / 28, height / 15),
      MIN_FONT_SIZE,
      MAX_FONT_SIZE,
    ),
  );
  const gap = fontSize * 0.5;
  const sideWidth = fontSize * 5.4;
  const isPictogram = question.chartKind === 'pictogram';
  const Chart = isPictogram ? Pictogram : BarChart;

  return (
    <View style={[styles.board, {gap}]}>
      <Chart
        question={question}
        annotations={annotations}
        width={width - sideWidth - gap}
        height={height}
        fontSize={fontSize}
      />
      <View style={[styles.side, {width: sideWidth}]}>
        {isPictogram && (
          <PictogramKey
            question={question}
            fontSize={fontSize}
            isHighlighted={annotations.highlights.includes(SCALE_HIGHLIGHT)}
          />
        )}
        <View style={styles.side}>
          <Typography aria-hidden size={fontSize * 0.9} color={COLORS.inkMuted}>
            {translate('chart.answer')}
          </Typography>
          <AnswerBox
            testID="box-answer"
            label={translate('chart.answer')}
            fontSize={fontSize * 2.6}
            {...getAnswerContent(board)}
          />
          {explanationIndex !== null && !isExample && (
            <Typography
              size={fontSize * 0.9}
              color={COLORS.primaryDark}
              style={styles.attempt}>
              {translate('chart.attempt', {digits: draft.digits})}
            </Typography>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {flexDirection: 'row'},
  attempt: {
    marginTop: 6,
    paddingHorizontal: 6,
    backgroundColor: COLORS.goldTint,
    borderColor: COLORS.gold,
    borderWidth: 1.5,
    borderRadius: RADII.small,
  },
  side: {alignItems: 'center', justifyContent: 'space-evenly'},
});
