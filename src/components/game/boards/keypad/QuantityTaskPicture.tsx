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
    return {
      ratio: unit === 'major' ? count : count / MEASURE_BASES[measure],
      label: [
        formatInteger(count, language),
        translate(`keypad.measures.${measure}.units.${unit}`, {count}),
      ],
      color: unit === 'major' ? COLORS.primaryLight : COLORS.goldLight,
    };
  }

  /** One major unit, labelled with the question or, after a miss, with its size. */
  function createReferencePiece(): MeasurePiece {
    const major = createPiece({count: 1, unit: 'major'});
    const minor = createPiece({count: MEASURE_BASES[measure], unit: 'minor'});
    const [questionWord, unitName] = translate(
      `keypad.measures.${measure}.howMany`,
    ).split('\n');
    return {
      ...major,
      label:
        stage === 'question'
          ? [questionWord, unitName]
          : [major.label.join(' '), `= ${minor.label.join(' ')}`],
    };
  }

  function listConversionGroups({
    total,
    target,
  }: ConversionTask): MeasurePiece[][] {
    if (target === 'compound' && !hasReachedStep(stage, 1)) {
      // Drawn unit by unit, the quantity would show the answer.
      return [
        [createPiece({count: total, unit: 'minor'})],
        [createReferencePiece()],
      ];
    }
    const isConverted =
      target === 'compound'
        ? stage === 1
        : stage === 'hint' || hasReachedStep(stage, 1);
    const convertedCount = isConverted
      ? splitQuantity(measure, total).major
      : 0;
    return [listAmounts(measure, total, convertedCount).map(createPiece)];
  }

  return (
    <MeasurePicture
      measure={measure}
      groups={
        task.kind === 'conversion'
          ? listConversionGroups(task)
          : listSumGroups(task, stage).map(amounts => amounts.map(createPiece))
      }
      link={task.kind === 'conversion' ? 'convert' : task.operator}
      {...size}
    />
  );
}
