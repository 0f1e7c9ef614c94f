import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import {applyOperator} from '../../../../engine/keypad/applyOperator';
import type {FractionTask} from '../../../../types/games/keypad';
import type {Size} from '../../../../types/geometry';
import {StackedFraction} from '../../../common/StackedFraction';
import {FractionBar, type BarSegment} from '../../pictures/FractionBar';
import {hasReachedStep, type PictureStage} from './pictureStage';

/** In a shorter picture the result replaces the operands. */
const MIN_THREE_ROW_HEIGHT = 140;

interface BarRow {
  numerator: number;
  segments: BarSegment[];
}

function listOperandRows({left, right}: FractionTask): BarRow[] {
  return [
    {numerator: left, segments: [{pieceCount: left, color: COLORS.blue}]},
    {numerator: right, segments: [{pieceCount: right, color: COLORS.pink}]},
  ];
}

function createResultRow({operator, left, right}: FractionTask): BarRow {
  const isCrossedOut = operator === 'subtract';
  return {
    numerator: applyOperator(operator, left, right),
    segments: [
      {pieceCount: isCrossedOut ? left - right : left, color: COLORS.blue},
      {
        pieceCount: right,
        color: isCrossedOut ? COLORS.pinkTint : COLORS.pink,
        isCrossedOut,
      },
    ],
  };
}

interface FractionTaskPictureProps extends Size {
  task: FractionTask;
  stage: PictureStage;
}

export function FractionTaskPicture({
  task,
  stage,
  width,
  height,
}: FractionTaskPictureProps) {
  const operandRows = listOperandRows(task);
  const keptRows = height < MIN_THREE_ROW_HEIGHT ? [] : operandRows;
  const rows = hasReachedStep(stage, 1)
    ? [...keptRows, createResultRow(task)]
    : operandRows;
  const maxNumerator = Math.max(task.left, ...rows.map(row => row.numerator));
  const rowHeight = Math.min(height / rows.length, width * 0.2);
  const labelSize = rowHeight * 0.33;
  const labelWidth = labelSize * 2.2;
  return (
    <View style={styles.rows}>
      {rows.map(({numerator, segments}, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.label, {width: labelWidth}]}>
            <StackedFraction
              numerator={numerator}
              denominator={task.denominator}
              size={labelSize}
            />
          </View>
          <FractionBar
            denominator={task.denominator}
            segments={segments}
            wholeCapacity={Math.ceil(maxNumerator / task.denominator)}
            width={width - labelWidth}
            height={rowHeight * 0.72}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {flex: 1, justifyContent: 'space-evenly'},
  row: {flexDirection: 'row', alignItems: 'center'},
  label: {alignItems: 'center'},
});
