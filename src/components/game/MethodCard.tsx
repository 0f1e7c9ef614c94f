import {useMemo, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';
import {getRules} from '../../engine/gameRules';
import {getGenerator} from '../../engine/generators';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {selectSettings} from '../../store/selectors';
import type {SubtractionMethod} from '../../types/question';
import type {UnitId} from '../../types/unit';
import {Card} from '../common/Card';
import {MathText} from '../common/MathText';
import {CoachCard} from '../feedback/CoachCard';
import {StepControls} from '../feedback/StepControls';
import {FontScaleLimit} from '../common/FontScaleLimit';
import {BoardView} from './BoardView';
import {PaperSheet} from './PaperSheet';
import {QuestionPrompt} from './QuestionPrompt';

/** Lists the steps of the unit's worked examples, one example after another. */
function listExampleSteps(
  unitId: UnitId,
  subtractionMethod: SubtractionMethod,
) {
  return getGenerator(unitId)
    .createExamples(subtractionMethod)
    .flatMap(question => {
      const rules = getRules(question.gameType);
      const draft = rules.createDraft(question);
      const {captions} = rules.explainAnswer(question, draft);
      return captions.map((caption, explanationIndex) => ({
        question,
        draft,
        caption,
        explanationIndex,
      }));
    });
}

interface MethodCardProps {
  unitId: UnitId;
  /** The button that leaves the card. */
  children: ReactNode;
}

/** A unit's hint card: the method in words, beside an example worked on the unit's own board. */
export function MethodCard({unitId, children}: MethodCardProps) {
  const {translate} = useMessages();
  const {isPortrait, scaleSize, spacing: gap} = useMetrics();
  const {subtractionMethod} = useAppSelector(selectSettings);
  const steps = useMemo(
    () => listExampleSteps(unitId, subtractionMethod),
    [unitId, subtractionMethod],
  );
  const [stepIndex, setStepIndex] = useState(0);
  const {question, draft, caption, explanationIndex} = steps[stepIndex];
  const methodKey = `lessons.${unitId}.method` as const;

  return (
    <FontScaleLimit>
      <View
        testID="method-card"
        style={[styles.card, !isPortrait && styles.row, {gap}]}>
        <PaperSheet>
          <QuestionPrompt question={question} />
          <BoardView
            question={question}
            draft={draft}
            marking={null}
            explanationIndex={explanationIndex}
            isLocked
            isExample
            isFirstUse={false}
            onChangeDraft={() => {}}
          />
          <View
            aria-live="polite"
            style={[styles.caption, {minHeight: scaleSize(38, 64)}]}>
            <MathText
              text={translate(caption.key, caption.values)}
              isBold
              align="center"
              color={COLORS.primaryDark}
            />
          </View>
        </PaperSheet>
        <View style={[!isPortrait && {width: scaleSize(210, 360)}, {gap}]}>
          <ScrollView>
            <CoachCard
              kind="instruction"
              text={translate(methodKey)}
              voiceKey={methodKey}
              layout={isPortrait ? 'row' : 'stacked'}
            />
          </ScrollView>
          <Card style={{padding: gap / 2}}>
            <StepControls
              stepIndex={stepIndex}
              stepCount={steps.length}
              onSelectStep={setStepIndex}
            />
          </Card>
          {children}
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, alignSelf: 'stretch'},
  row: {flexDirection: 'row'},
  caption: {justifyContent: 'center'},
});
