import {useCallback, type ReactNode} from 'react';
import {CHEER_KEYS, EXPLAIN_KEYS} from '../../config/coachLines';
import {getRules} from '../../engine/gameRules';
import {countCorrect} from '../../engine/round/scoring';
import {
  getCurrentQuestion,
  isRoundFinished,
} from '../../engine/round/roundProgress';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useHardwareKeys} from '../../hooks/useHardwareKeys';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {useVerdictEffect} from '../../hooks/useVerdictEffect';
import {pressKey, showNextQuestion, submitDraft} from '../../store/roundThunks';
import type {InputKey} from '../../types/keypad';
import type {RoundProgress} from '../../types/round';
import {ObstacleView} from '../art/obstacles/ObstacleView';
import {CoachCard} from '../feedback/CoachCard';
import {getCoachLine} from '../feedback/coachLine';
import {WorkedAnswerPanel} from '../feedback/WorkedAnswerPanel';
import {CompactWorkspace} from './CompactWorkspace';
import {Keypad} from './Keypad';
import {QuestionPrompt} from './QuestionPrompt';
import {RoundBoard} from './RoundBoard';
import {RoundButton} from './RoundButton';
import {Workspace} from './Workspace';

interface QuestionViewProps {
  round: RoundProgress;
  toolbar: ReactNode;
  isCompact: boolean;
  /** The step that the worked answer shows. */
  stepIndex: number;
  onSelectStep(stepIndex: number): void;
  onFinish(): void;
}

export function QuestionView({
  round,
  toolbar,
  isCompact,
  stepIndex,
  onSelectStep,
  onFinish,
}: QuestionViewProps) {
  const {unitId, questionIndex, phase, marking} = round;
  const dispatch = useAppDispatch();
  const {translate} = useMessages();
  const {isPortrait} = useMetrics();
  const explainedDraft = useAppSelector(state =>
    state.round?.phase === 'explaining' ? state.round.draft : null,
  );

  const question = getCurrentQuestion(round);
  const rules = getRules(question.gameType);
  const hasKeypad = rules.keypad !== undefined;
  const optionalKeys = rules.keypad?.listOptionalKeys(question);
  const explanation =
    explainedDraft && rules.explainAnswer(question, explainedDraft);

  const handleKey = useCallback(
    (key: InputKey) => dispatch(pressKey(key)),
    [dispatch],
  );
  const handleCheck = useCallback(() => dispatch(submitDraft()), [dispatch]);

  function handleNext() {
    if (isRoundFinished(round)) {
      onFinish();
    } else {
      dispatch(showNextQuestion());
    }
  }

  const isAnswering = phase === 'answering';
  const handleConfirm = isAnswering ? handleCheck : handleNext;

  useVerdictEffect(marking);
  useHardwareKeys({
    onKey: hasKeypad ? handleKey : undefined,
    onEnter: handleConfirm,
  });

  const coachLine = getCoachLine(
    {
      marking,
      caption: explanation?.captions[stepIndex],
      instructionKey: `lessons.${unitId}.instruction`,
      cheerKey: CHEER_KEYS[(unitId * 3 + questionIndex) % CHEER_KEYS.length],
    },
    translate,
  );

  const coachLayout = hasKeypad || isPortrait ? 'row' : 'stacked';
  const Layout = isCompact ? CompactWorkspace : Workspace;
  return (
    <Layout
      toolbar={toolbar}
      prompt={
        <QuestionPrompt
          testID="question"
          question={question}
          isCompact={isCompact}
        />
      }
      hasKeypad={hasKeypad}
      coach={
        <CoachCard
          {...coachLine}
          isAutoplayEnabled={
            coachLine.kind !== 'instruction' || questionIndex === 0
          }
          layout={isCompact ? 'textOnly' : coachLayout}
        />
      }
      illustration={
        <ObstacleView
          unitId={unitId}
          correctCount={countCorrect(round.outcomes)}
          verdict={marking?.verdict ?? 'unfinished'}
        />
      }
      controls={
        <>
          {explanation && (
            <WorkedAnswerPanel
              answer={explanation.answer}
              voiceKey={EXPLAIN_KEYS[questionIndex % EXPLAIN_KEYS.length]}
              stepIndex={stepIndex}
              stepCount={explanation.captions.length}
              onSelectStep={onSelectStep}
            />
          )}
          {!explanation && hasKeypad && (
            <Keypad optionalKeys={optionalKeys} onKey={handleKey} />
          )}
          <RoundButton
            action={isAnswering ? 'check' : 'next'}
            onPress={handleConfirm}
          />
        </>
      }>
      <RoundBoard stepIndex={stepIndex} />
    </Layout>
  );
}
