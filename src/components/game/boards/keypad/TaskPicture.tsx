import {memo} from 'react';
import {getKnownGroupCount} from '../../../../engine/keypad/forms/productForm';
import type {
  DivisionTask,
  KeypadTask,
  ProductTask,
} from '../../../../types/games/keypad';
import type {Size} from '../../../../types/geometry';
import {ArrayPicture} from '../../pictures/ArrayPicture';
import {JumpsPicture} from '../../pictures/JumpsPicture';
import {PicturePanel} from '../../pictures/PicturePanel';
import {SharingPicture} from '../../pictures/SharingPicture';
import {DecimalTaskPicture} from './DecimalTaskPicture';
import {FractionTaskPicture} from './FractionTaskPicture';
import {hasReachedStep, type PictureStage} from './pictureStage';
import {QuantityTaskPicture} from './QuantityTaskPicture';

const MAX_BOWL_COUNT = 9;

function renderProduct(
  {left, right}: ProductTask,
  stage: PictureStage,
  size: Size,
) {
  const isSplit = right > 1 && (stage === 'hint' || hasReachedStep(stage, 1));
  return (
    <ArrayPicture
      groupCount={left}
      groupSize={right}
      isOpen={stage !== 'question'}
      firstPartCount={isSplit ? getKnownGroupCount(left) : left}
      labelCount={typeof stage === 'number' ? stage : 0}
      {...size}
    />
  );
}

function renderDivision(
  {dividend, divisor}: DivisionTask,
  stage: PictureStage,
  size: Size,
) {
  const quotient = Math.floor(dividend / divisor);
  const isDivided = hasReachedStep(stage, 1);
  const isRemainderShown = hasReachedStep(stage, 2);
  const hintCount = stage === 'hint' ? 1 : 0;
  return divisor <= MAX_BOWL_COUNT ? (
    <SharingPicture
      seedCount={dividend}
      bowlCount={divisor}
      shareSize={isDivided ? quotient : hintCount}
      isRemainderShown={isRemainderShown}
      {...size}
    />
  ) : (
    <JumpsPicture
      target={dividend}
      jumpSize={divisor}
      jumpCount={isDivided ? quotient : 1 + (quotient > 2 ? hintCount : 0)}
      isRemainderShown={isRemainderShown}
      {...size}
    />
  );
}

function renderTask(task: KeypadTask, stage: PictureStage, size: Size) {
  switch (task.kind) {
    case 'product':
      return renderProduct(task, stage, size);
    case 'division':
      return renderDivision(task, stage, size);
    case 'decimal':
      return <DecimalTaskPicture task={task} stage={stage} {...size} />;
    case 'fraction':
      return <FractionTaskPicture task={task} stage={stage} {...size} />;
    case 'conversion':
    case 'quantitySum':
      return <QuantityTaskPicture task={task} stage={stage} {...size} />;
  }
}

interface TaskPictureProps extends Size {
  task: KeypadTask;
  stage: PictureStage;
}

export const TaskPicture = memo(function TaskPicturePanel({
  task,
  stage,
  ...panelSize
}: TaskPictureProps) {
  return (
    <PicturePanel
      {...panelSize}
      renderPicture={size => renderTask(task, stage, size)}
    />
  );
});
