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
import {BoardView} from './BoardView';
import {PaperSheet} from './PaperSheet';
import {QuestionPrompt} from './QuestionPrompt';

function createWorkedExample(
  unitId: UnitId,
  subtractionMethod: SubtractionMethod,
) {
  const question = getGenerator(unitId).createExample(subtractionMethod);
  const rules = getRules(question.gameType);
  const draft = rules.createDraft(question);
  return {
    question,
    draft,
    captions: rules.explainAnswer(question, draft).captions,
  };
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
  const {question, draft, captions} = useMemo(
    () => createWorkedExample(unitId, subtractionMethod),
    [unitId, subtractionMethod],
  );
  const [stepIndex, setStepIndex] = useState(0);
  const caption = captions[stepIndex];
  const methodKey = `lessons.${unitId}.method` as const;

  return (
    <View
      testID="method-card"
      style={[styles.card, !isPortrait && styles.row, {gap}]}>
      <PaperSheet>
        <QuestionPrompt question={question} />
        <BoardView
          question={question}
          draft={draft}
          marking={null}
          explanationIndex={stepIndex}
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
            isStacked={!isPortrait}
          />
        </ScrollView>
        <Card style={{padding: gap / 2}}>
          <StepControls
            stepIndex={stepIndex}
            stepCount={captions.length}
            onSelectStep={setStepIndex}
          />
        </Card>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, alignSelf: 'stretch'},
  row: {flexDirection: 'row'},
  caption: {justifyContent: 'center'},
});
