import {MEASURE_BASES} from '../../../../config/measures';
import {COLORS} from '../../../../config/tokens';
import {applyOperator} from '../../../../engine/keypad/applyOperator';
import {splitQuantity} from '../../../../engine/keypad/splitQuantity';
import {useMessages} from '../../../../hooks/useMessages';
import type {
  ConversionTask,
  Measure,
  QuantitySumTask,
} from '../../../../types/games/keypad';
import type {Size} from '../../../../types/geometry';
import {formatInteger} from '../../../../utils/notation';
import {createRange} from '../../../../utils/numbers';
import {MeasurePicture, type MeasurePiece} from '../../pictures/MeasurePicture';
import {hasReachedStep, type PictureStage} from './pictureStage';
import {OPERATOR_SIGNS} from './terms';

interface Amount {
  count: number;
  unit: 'major' | 'minor';
}

/** One amount per major unit, then the rest. The last `convertedCount` major units are in minor units. */
function listAmounts(
  measure: Measure,
  total: number,
  convertedCount = 0,
): Amount[] {
  const {major, minor} = splitQuantity(measure, total);
  const wholes = createRange(major).map((index): Amount =>
    index < major - convertedCount
      ? {count: 1, unit: 'major'}
      : {count: MEASURE_BASES[measure], unit: 'minor'},
  );
  return minor > 0 ? [...wholes, {count: minor, unit: 'minor'}] : wholes;
}

function listConversionAmounts(
  {measure, total, target}: ConversionTask,
  stage: PictureStage,
): Amount[] {
  const {major} = splitQuantity(measure, total);
  if (target === 'minor') {
    const isConverted = stage === 'hint' || hasReachedStep(stage, 1);
    return listAmounts(measure, total, isConverted ? major : 0);
  }
  if (hasReachedStep(stage, 1)) {
    return listAmounts(measure, total, stage === 1 ? major : 0);
  }
  // Drawn unit by unit, the quantity would show the answer.
  return [{count: total, unit: 'minor'}];
}

function listSumGroups(
  {measure, operator, left, right}: QuantitySumTask,
  stage: PictureStage,
): Amount[][] {
  if (hasReachedStep(stage, 2)) {
    return [listAmounts(measure, applyOperator(operator, left, right))];
  }
  const isBorrowed =
    operator === 'subtract' && (stage === 'hint' || stage === 1);
  const operands = [
    listAmounts(measure, left, isBorrowed ? 1 : 0),
    listAmounts(measure, right),
  ];
  return operator === 'add' && hasReachedStep(stage, 0)
    ? ['major', 'minor'].map(unit =>
        operands.flat().filter(amount => amount.unit === unit),
      )
    : operands;
}

interface QuantityTaskPictureProps extends Size {
  task: ConversionTask | QuantitySumTask;
  stage: PictureStage;
}

export function QuantityTaskPicture({
  task,
  stage,
  ...size
}: QuantityTaskPictureProps) {
  const {language, translate} = useMessages();
  const {measure} = task;

  function createPiece({count, unit}: Amount): MeasurePiece {
    const unitName = translate(`keypad.measures.${measure}.units.${unit}`, {
      count,
    });
    return {
      ratio: unit === 'major' ? count : count / MEASURE_BASES[measure],
      label: `${formatInteger(count, language)} ${unitName}`,
      color: unit === 'major' ? COLORS.primaryLight : COLORS.goldLight,
    };
  }

  const groups =
    task.kind === 'conversion'
      ? [listConversionAmounts(task, stage)]
      : listSumGroups(task, stage);
  return (
    <MeasurePicture
      measure={measure}
      groups={groups.map(amounts => amounts.map(createPiece))}
      sign={
        task.kind === 'quantitySum' && groups.length > 1
          ? OPERATOR_SIGNS[task.operator]
          : undefined
      }
      {...size}
    />
  );
}
