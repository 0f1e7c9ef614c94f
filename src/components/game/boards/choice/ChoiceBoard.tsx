import {StyleSheet, View} from 'react-native';
import {listChoiceSteps} from '../../../../engine/choice/listChoiceSteps';
import {useMessages} from '../../../../hooks/useMessages';
import type {BoardProps} from '../../../../types/board';
import type {ChoiceDraft, ChoiceQuestion} from '../../../../types/games/choice';
import {NOTATION} from '../../../../utils/notation';
import {AnswerBox} from '../../AnswerBox';
import {EarlierTries, getTriesHeight} from '../keypad/EarlierTries';
import {Equation} from '../keypad/Equation';
import {layOutEquation} from '../keypad/equationLayout';
import {
  createOperationTerms,
  createSymbol,
  type EquationTerms,
} from '../keypad/terms';
import {DivisionJumps} from './DivisionJumps';
import {SteppingStones} from './SteppingStones';

const FONT_SIZE_RATIO = 0.13;
const GAP_RATIO = 0.02;
const RIVER_HEIGHT_RATIO = 0.47;
const MAX_RIVER_ASPECT_RATIO = 0.5;

/** On a shorter board the stones take the room of the number line. */
const MIN_HEIGHT_WITH_PICTURE = 280;

export function ChoiceBoard({
  question,
  draft,
  marking,
  explanationIndex,
  width,
  height,
  isLocked,
  onChangeDraft,
}: BoardProps<ChoiceQuestion, ChoiceDraft>) {
  const {language, translate} = useMessages();
  const {dividend, divisor} = question;
  const quotient = dividend / divisor;
  const step =
    explanationIndex === null
      ? null
      : listChoiceSteps(question, draft)[explanationIndex];
  const isSolved = step ? step.isConclusion : marking?.verdict === 'right';
  const pendingChoice = step ? null : draft.choice;
  const hintJumpCount = draft.firstChoice === null || quotient === 1 ? 0 : 1;

  const terms: EquationTerms = {
    task: createOperationTerms(
      dividend,
      NOTATION[language].divisionSign,
      divisor,
    ),
    answer: [
      {
        type: 'box',
        id: 'quotient',
        label: translate('keypad.boxes.quotient'),
        text: String(isSolved ? quotient : (pendingChoice ?? '')),
        index: 0,
        digitCount: 2,
      },
    ],
  };
  const tries = (step ? [draft.firstChoice, draft.choice] : [])
    .filter(choice => choice !== null)
    .map(choice => [createSymbol(choice)]);
  const layout = layOutEquation(
    terms,
    {width, height},
    height * FONT_SIZE_RATIO,
  );
  const gap = height * GAP_RATIO;
  const freeHeight =
    height - layout.height - getTriesHeight(tries, width) - 2 * gap;
  const riverHeight =
    height < MIN_HEIGHT_WITH_PICTURE
      ? freeHeight
      : Math.min(height * RIVER_HEIGHT_RATIO, width * MAX_RIVER_ASPECT_RATIO);
  const pendingState = pendingChoice === null ? 'idle' : 'active';

  return (
    <View style={[styles.board, {gap}]}>
      <Equation
        terms={terms}
        layout={layout}
        highlights={[]}
        renderBox={({label, text}) => (
          <AnswerBox
            label={label}
            text={text}
            state={isSolved ? 'right' : pendingState}
            fontSize={layout.fontSize}
          />
        )}
      />
      <EarlierTries
        tries={tries}
        boardWidth={width}
        equationHeight={layout.height}
      />
      <DivisionJumps
        question={question}
        jumpCount={step?.jumpCount ?? (isSolved ? quotient : hintJumpCount)}
        width={width}
        height={step ? freeHeight : freeHeight - riverHeight}
      />
      {!step && (
        <SteppingStones
          draft={draft}
          isSolved={isSolved}
          isLocked={isLocked}
          width={width}
          height={riverHeight}
          onChangeDraft={onChangeDraft}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: {alignItems: 'center'},
});
