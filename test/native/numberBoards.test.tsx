import {render, screen} from '@testing-library/react-native';
import {KeypadBoard} from '../../src/components/game/boards/keypad/KeypadBoard';
import {MetricsProvider} from '../../src/components/layout/MetricsProvider';
import {getRules} from '../../src/engine/gameRules';
import {MotionContext} from '../../src/hooks/useIsMotionEnabled';
import {MessagesContext} from '../../src/hooks/useMessages';
import {createTranslator} from '../../src/i18n/createTranslator';
import {generateQuestions, listUnitIds} from '../logic/support/rounds';

const MESSAGES = {language: 'el', translate: createTranslator('el')} as const;

/** Renders the unanswered question and the last step of its worked answer. */
function renderFirstAndLastStage(question) {
  const rules = getRules(question.gameType);
  const draft = rules.createDraft(question);
  const {captions} = rules.explainAnswer(question, draft);
  render(
    <MessagesContext value={MESSAGES}>
      <MotionContext value={false}>
        <MetricsProvider>
          {[null, captions.length - 1].map(explanationIndex => (
            <KeypadBoard
              key={String(explanationIndex)}
              question={question}
              draft={draft}
              marking={null}
              explanationIndex={explanationIndex}
              width={385}
              height={255}
              isLocked
              isExample
            />
          ))}
        </MetricsProvider>
      </MotionContext>
    </MessagesContext>,
  );
}

test.each(listUnitIds('keypad'))(
  'the pictures of unit %i have well-formed paths',
  unitId => {
    for (const question of generateQuestions(unitId, 1)) {
      renderFirstAndLastStage(question);
      const paths = screen
        .UNSAFE_getAllByType('RNSVGPath')
        .map(({props}) => props.d);
      expect(
        paths.filter(path => /NaN|Infinity|undefined|--/.test(path)),
      ).toEqual([]);
    }
  },
);
