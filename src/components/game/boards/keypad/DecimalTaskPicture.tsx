import {useMemo} from 'react';
import {columnRules} from '../../../../engine/column/columnRules';
import {createDecimalColumnQuestion} from '../../../../engine/keypad/forms/decimalForm';
import type {DecimalTask} from '../../../../types/games/keypad';
import type {Size} from '../../../../types/geometry';
import {CoinsPicture} from '../../pictures/CoinsPicture';
import {ColumnBoard} from '../column/ColumnBoard';
import type {PictureStage} from './pictureStage';

interface DecimalTaskPictureProps extends Size {
  task: DecimalTask;
  stage: PictureStage;
}

/** The amounts as coins, then in columns. The hint is the first step: the separators lined up. */
export function DecimalTaskPicture({
  task,
  stage,
  ...size
}: DecimalTaskPictureProps) {
  const question = useMemo(() => createDecimalColumnQuestion(task), [task]);
  if (stage === 'question') {
    return (
      <CoinsPicture
        left={task.left}
        right={task.right}
        minDecimals={task.isMoney ? 2 : 0}
        {...size}
      />
    );
  }
  // With isExample, step 0 would show the finished working and so the answer.
  return (
    <ColumnBoard
      question={question}
      draft={columnRules.createDraft(question)}
      marking={null}
      explanationIndex={stage === 'hint' ? 0 : stage}
      isLocked
      isExample={false}
      isFirstUse={false}
      onChangeDraft={() => {}}
      {...size}
    />
  );
}
