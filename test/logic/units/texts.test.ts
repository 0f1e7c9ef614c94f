import {getRules} from '../../../src/engine/gameRules';
import {getGenerator} from '../../../src/engine/generators';
import {createTranslator} from '../../../src/i18n/createTranslator';
import type {Question} from '../../../src/types/games';
import type {Language} from '../../../src/types/language';
import type {Message} from '../../../src/types/message';
import {UNRESOLVED_VALUE_PATTERN} from '../support/messages';
import {generateRounds, UNIT_IDS} from '../support/rounds';

const PLURAL_AFTER_ONE =
  /(^|\s)1\s(ώρες|λεπτά|φορές|άλματα|μέτρων|κυψέλες|κουτιά|κουτάκια|καλάθια|εικόνες|πέτρες|ίσους)/;
const SINGULAR_AFTER_MANY = /[02-9]\s(ώρα|φορά|άλμα|κουτάκι|εικόνα)[\s.,;]/;

function listMessages(question: Question): Message[] {
  const rules = getRules(question.gameType);
  const {answer, captions} = rules.explainAnswer(
    question,
    rules.createDraft(question),
  );
  return [
    question.prompt,
    question.expression ?? [],
    answer ?? [],
    captions,
  ].flat();
}

function translateMessages(messages: Message[], language: Language): string[] {
  const translate = createTranslator(language);
  return messages.map(({key, values}) => translate(key, values));
}

describe.each(UNIT_IDS)('unit %i', unitId => {
  const messages = [
    ...generateRounds(unitId, 24).flat(),
    ...getGenerator(unitId).createExamples('regrouping'),
  ].flatMap(listMessages);
  const greekTexts = translateMessages(messages, 'el');
  const allTexts = [...greekTexts, ...translateMessages(messages, 'en')];

  test('every message has all its values', () => {
    expect(
      allTexts.filter(text => UNRESOLVED_VALUE_PATTERN.test(text)),
    ).toEqual([]);
  });

  test('no message is longer than 100 characters', () => {
    expect(allTexts.filter(text => text.length > 100)).toEqual([]);
  });

  test('Greek nouns agree with their numbers', () => {
    expect(
      greekTexts.filter(
        text => PLURAL_AFTER_ONE.test(text) || SINGULAR_AFTER_MANY.test(text),
      ),
    ).toEqual([]);
  });
});
