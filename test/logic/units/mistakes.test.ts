import {Random} from 'random';
import {computeAnswer} from '../../../src/engine/chart/chartValues';
import {getRules} from '../../../src/engine/gameRules';
import {greekMessages} from '../../../src/i18n/locales/el';
import {englishMessages} from '../../../src/i18n/locales/en';
import type {GameType, Question} from '../../../src/types/games';
import typicalMistakeIds from '../../fixtures/typicalMistakeIds.json';
import {createWrongDraft} from '../../simulation/createWrongDraft';
import {randomizeDigits} from '../../simulation/guessers/typingGuessers';
import {computeDiagnosisRate} from '../support/markings';
import {
  generateRounds,
  listPredictedMistakeIds,
  UNIT_IDS,
} from '../support/rounds';

const QUESTIONS = UNIT_IDS.flatMap(unitId => generateRounds(unitId, 48).flat());
const PREDICTED_IDS = new Set<string>(
  QUESTIONS.flatMap(listPredictedMistakeIds),
);

/** A typed answer has uniformly random digits, as many as the expected answer. */
function markRandomAnswer(question: Question, random: Random) {
  const draft =
    question.gameType === 'chart'
      ? {digits: randomizeDigits(String(computeAnswer(question)), random)}
      : createWrongDraft(question, random);
  return getRules(question.gameType).markDraft(question, draft);
}

test('at least 80 of the typical mistakes are predicted for generated questions', () => {
  expect(
    typicalMistakeIds.filter(mistakeId => PREDICTED_IDS.has(mistakeId)).length,
  ).toBeGreaterThanOrEqual(80);
});

test('the only typical mistakes without a rule belong to questions that no unit asks', () => {
  expect(
    typicalMistakeIds.filter(mistakeId => !PREDICTED_IDS.has(mistakeId)),
  ).toEqual([
    'shape-edges-vertices',
    'sym-rectangle-diagonals',
    'tile-size-ignored',
    'tile-border-only',
    'tile-any-regular',
  ]);
});

describe.each([
  ['Greek', greekMessages.mistakes],
  ['English', englishMessages.mistakes],
])('in %s', (_language, textsByMistakeId) => {
  test('exactly the predicted mistakes have texts', () => {
    expect(Object.keys(textsByMistakeId).sort()).toEqual(
      [...PREDICTED_IDS].sort(),
    );
  });

  test('every mistake has a hint without digits, a name and a tip', () => {
    for (const texts of Object.values(textsByMistakeId)) {
      expect(texts).toEqual({
        hint: expect.stringMatching(/^\D{1,90}$/),
        name: expect.stringMatching(/\S/),
        tip: expect.stringMatching(/\S/),
      });
    }
  });
});

test.each<[GameType[]]>([
  [['chart', 'column', 'keypad']],
  [['keypad']],
  [['match']],
  [['mirror']],
  [['ordering']],
  [['tiling']],
])(
  'under 5 percent of random wrong answers on %j get a named mistake',
  gameTypes => {
    const random = new Random('answers');
    const markings = QUESTIONS.filter(question =>
      gameTypes.includes(question.gameType),
    ).map(question => markRandomAnswer(question, random));
    expect(computeDiagnosisRate(markings)).toBeLessThan(0.05);
  },
);
