import {ALL_TABLES} from '../../../src/config/limits';
import {choiceRules} from '../../../src/engine/choice/choiceRules';
import {createChoiceQuestion} from '../../../src/engine/choice/createChoiceQuestion';
import {computeRecall, filterWrongMarkings} from '../support/markings';
import {generateRounds} from '../support/rounds';

const STONES = ALL_TABLES;
const questions = generateRounds(2, 90).flat();

const createDraft = choice => ({choice, firstChoice: null});
const markChoice = (question, choice) =>
  choiceRules.markDraft(question, createDraft(choice));

test('exactly one stone is right, and it divides without a remainder', () => {
  for (const question of questions) {
    const products = STONES.filter(
      stone => markChoice(question, stone).verdict === 'right',
    ).map(stone => stone * question.divisor);
    expect(products).toEqual([question.dividend]);
  }
});

test('a draft without a stone is unfinished', () => {
  expect(markChoice(questions[0], null).verdict).toBe('unfinished');
});

test('every wrong stone gets the same hint, so the hint rules nothing out', () => {
  const question = createChoiceQuestion(4, 3);
  const hintKeys = STONES.filter(stone => stone !== 3).map(
    stone => markChoice(question, stone).hintKey,
  );
  expect(new Set(hintKeys)).toEqual(new Set(['hints.choice.method']));
});

test('the worked answer names the mistake', () => {
  const {captions} = choiceRules.explainAnswer(
    createChoiceQuestion(4, 3),
    createDraft(8),
  );
  expect(captions).toContainEqual({key: 'mistakes.div-subtracts.hint'});
});

test.each([
  ['div-subtracts', ({dividend, divisor}) => dividend - divisor],
  ['div-neighbour', ({dividend, divisor}) => (dividend - divisor) / divisor],
  ['div-neighbour', ({dividend, divisor}) => (dividend + divisor) / divisor],
  ['div-self', ({dividend, divisor}) => dividend === divisor && dividend],
])(
  'every wrong stone of a child with %s is diagnosed',
  (mistakeId, chooseStone) => {
    const markings = questions
      .filter(question => STONES.includes(chooseStone(question)))
      .map(question => markChoice(question, chooseStone(question)));
    expect(filterWrongMarkings(markings).length).toBeGreaterThan(15);
    expect(computeRecall(markings, mistakeId)).toBe(1);
  },
);
