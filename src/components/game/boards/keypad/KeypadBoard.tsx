import {StyleSheet, View} from 'react-native';
import {getForm} from '../../../../engine/keypad/getForm';
import {useMessages} from '../../../../hooks/useMessages';
import type {BoardProps} from '../../../../types/board';
import type {KeypadDraft, KeypadQuestion} from '../../../../types/games/keypad';
import {AnswerBox, type AnswerBoxState} from '../../AnswerBox';
import {createAnswerTerms} from './createAnswerTerms';
import {createTaskTerms} from './createTaskTerms';
import {EarlierTries, getTriesHeight, getTriesMargin} from './EarlierTries';
import {Equation} from './Equation';
import {layOutEquation} from './equationLayout';
import type {PictureStage} from './pictureStage';
import {TaskPicture} from './TaskPicture';
import type {BoxTerm} from './terms';
import {TickBadge} from './TickBadge';

// Ratios to the board's height. A worked answer leaves more room for its picture.
const EQUATION_HEIGHT_RATIO = 0.44;
const FONT_SIZE_RATIO = 0.18;
const WORKED_FONT_SIZE_RATIO = 0.11;
const GAP_RATIO = 0.02;

export function KeypadBoard({
  question: {task},
  draft,
  marking,
  explanationIndex,
  width,
  height,
  isLocked,
  isExample,
  onChangeDraft,
}: BoardProps<KeypadQuestion, KeypadDraft>) {
  const {language, translate} = useMessages();
  const form = getForm(task.kind);
  const isExplaining = explanationIndex !== null;
  const isSolved = marking?.verdict === 'right';
  const getLastStepIndex = () => form.listCaptions(task).length - 1;
  const isAnswerRevealed =
    isExplaining && explanationIndex === getLastStepIndex();
  const isAnswerRight = isSolved || isAnswerRevealed;
  const highlights =
    marking?.verdict === 'wrong' && !isExplaining ? marking.highlights : [];

  function getStage(): PictureStage {
    if (isSolved) {
      return getLastStepIndex();
    }
    return explanationIndex ?? (draft.firstEntries ? 'hint' : 'question');
  }

  function getShownEntries(): string[] {
    if (isAnswerRevealed) {
      return form.solveTask(task);
    }
    return isExplaining ? [] : draft.entries;
  }

  function getBoxState({id, index}: BoxTerm): AnswerBoxState {
    if (isAnswerRight) {
      return 'right';
    }
    if (!isLocked && index === draft.activeIndex) {
      return 'active';
    }
    return highlights.includes(id) ? 'retry' : 'idle';
  }

  const createAnswer = (entries: string[]) =>
    createAnswerTerms(task, entries, language, translate);
  const terms = {
    task: createTaskTerms(task, language, translate),
    answer: createAnswer(getShownEntries()),
  };
  const lastEntries = isExplaining && !isExample ? draft.entries : null;
  const tries = [draft.firstEntries, lastEntries]
    .filter(entries => entries !== null)
    .map(createAnswer);
  const layout = layOutEquation(
    terms,
    {
      width: width - 2 * getTriesMargin(terms.answer, width),
      height: height * EQUATION_HEIGHT_RATIO,
    },
    height * (isExplaining ? WORKED_FONT_SIZE_RATIO : FONT_SIZE_RATIO),
  );
  const gap = height * GAP_RATIO;

  return (
    <View style={[styles.board, {width, gap}]}>
      <Equation
        terms={terms}
        layout={layout}
        highlights={highlights}
        renderBox={box => (
          <>
            <AnswerBox
              testID={isExample ? undefined : `box-${box.id}`}
              label={box.label}
              text={box.text}
              state={getBoxState(box)}
              fontSize={layout.fontSize}
              digitCount={box.digitCount}
              onPress={
                isLocked
                  ? undefined
                  : () => onChangeDraft({...draft, activeIndex: box.index})
              }
            />
            {isAnswerRight && <TickBadge size={layout.fontSize * 0.5} />}
          </>
        )}
      />
      <EarlierTries
        tries={tries}
        boardWidth={width}
        equationHeight={layout.height}
      />
      <TaskPicture
        task={task}
        stage={getStage()}
        width={width}
        height={height - layout.height - getTriesHeight(tries, width) - 2 * gap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  board: {alignItems: 'center'},
});
