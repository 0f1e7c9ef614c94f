import * as v from 'valibot';
import {getRules} from '../../../src/engine/gameRules';
import {createTranslator} from '../../../src/i18n/createTranslator';
import {
  choiceDraftSchema,
  choiceQuestionSchema,
} from '../../../src/storage/games/choiceSchema';
import {
  compareDraftSchema,
  compareQuestionSchema,
} from '../../../src/storage/games/compareSchema';
import {
  keypadDraftSchema,
  keypadQuestionSchema,
} from '../../../src/storage/games/keypadSchema';
import {generateRounds, KEYPAD_UNIT_IDS} from './support';

const SCHEMAS = {
  choice: v.tuple([choiceQuestionSchema, choiceDraftSchema]),
  compare: v.tuple([compareQuestionSchema, compareDraftSchema]),
  keypad: v.tuple([keypadQuestionSchema, keypadDraftSchema]),
};

function listTexts(questions, language) {
  const translate = createTranslator(language);
  return questions.flatMap(question => {
    const rules = getRules(question.gameType);
    const {answer, captions} = rules.explainAnswer(
      question,
      rules.createDraft(question),
    );
    return [question.prompt, question.expression, answer ?? [], captions]
      .flat()
      .map(({key, values}) => translate(key, values));
  });
}

describe.each([2, 6, ...KEYPAD_UNIT_IDS])('unit %i', unitId => {
  const rounds = generateRounds(unitId, 30);
  const questions = rounds.flat();
  const greekTexts = listTexts(questions, 'el');
  const allTexts = [...greekTexts, ...listTexts(questions, 'en')];

  test('a round repeats no calculation', () => {
    for (const round of rounds) {
      expect(
        new Set(round.map(({expression}) => JSON.stringify(expression))).size,
      ).toBe(10);
    }
  });

  test('a round has two or three story problems', () => {
    for (const round of rounds) {
      expect([2, 3]).toContain(
        round.filter(({prompt}) => prompt.key.includes('stories')).length,
      );
    }
  });

  test('every message has all its values', () => {
    expect(
      allTexts.filter(text => /[{$]|NaN|undefined|keypad\.|\s\s/.test(text)),
    ).toEqual([]);
  });

  test('no message is longer than 100 characters', () => {
    expect(allTexts.filter(text => text.length > 100)).toEqual([]);
  });

  test('Greek nouns agree with their numbers', () => {
    const disagreement =
      /(^|\s)1\s(ώρες|λεπτά|φορές|άλματα|μέτρων|μπαταρίες|κουτιά|πέτρες|ίσους)|[02-9]\s(ώρα|φορά|άλμα)[\s.,;]/;
    expect(greekTexts.filter(text => disagreement.test(text))).toEqual([]);
  });

  test('questions and drafts survive storage', () => {
    for (const question of questions) {
      const record = [
        question,
        getRules(question.gameType).createDraft(question),
      ];
      expect(
        v.parse(SCHEMAS[question.gameType], JSON.parse(JSON.stringify(record))),
      ).toEqual(record);
    }
  });
});

test.each([
  {kind: 'product', left: 1000, right: 2},
  {kind: 'division', dividend: 47, divisor: 0},
  {kind: 'fraction', operator: 'subtract', left: 1, right: 3, denominator: 4},
  {kind: 'conversion', measure: 'time', total: 1e9, target: 'minor'},
])('the stored task %j is refused, since it cannot be drawn', task => {
  const [[question]] = generateRounds(1, 1);
  expect(v.is(keypadQuestionSchema, {...question, task})).toBe(false);
});
