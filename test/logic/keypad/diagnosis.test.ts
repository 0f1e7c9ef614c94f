import {Random} from 'random';
import {SIMULATED_CHILDREN} from './simulatedChildren';
import {
  computeShare,
  generateRounds,
  KEYPAD_UNIT_IDS,
  markKeys,
  solveIndependently,
} from './support';

const ROUNDS_BY_UNIT = Object.fromEntries(
  KEYPAD_UNIT_IDS.map(unitId => [unitId, generateRounds(unitId, 90)]),
);

/** Marks uniformly random digits, as many as the right answer has. */
function markRandomAnswer(question, random) {
  const keys = solveIndependently(question.task)
    .join(' ')
    .replace(/\d/g, () => String(random.int(0, 9)));
  return markKeys(question, keys);
}

test.each(SIMULATED_CHILDREN)(
  'at least 95 percent of the wrong answers of a child with %s are diagnosed in unit %i',
  (mistakeId, unitId, answerTask) => {
    const markings = ROUNDS_BY_UNIT[unitId]
      .flat()
      .filter(({task}) => answerTask(task))
      .map(question => markKeys(question, answerTask(question.task).join(' ')))
      .filter(({verdict}) => verdict === 'wrong');
    expect(markings.length).toBeGreaterThan(15);
    expect(
      computeShare(markings, ({mistakeIds}) => mistakeIds.includes(mistakeId)),
    ).toBeGreaterThanOrEqual(0.95);
  },
);

test('under 5% of random wrong answers get a named mistake', () => {
  const random = new Random('answers');
  const markings = Object.values(ROUNDS_BY_UNIT)
    .flat(2)
    .map(question => markRandomAnswer(question, random))
    .filter(({verdict}) => verdict === 'wrong');
  expect(
    computeShare(markings, ({mistakeIds}) => mistakeIds.length > 0),
  ).toBeLessThan(0.05);
});

test.each(KEYPAD_UNIT_IDS)(
  'a guesser with two tries passes under 5 percent of the rounds of unit %i',
  unitId => {
    const random = new Random('guesses');
    const isGuessed = question =>
      [1, 2].some(() => markRandomAnswer(question, random).verdict === 'right');
    expect(
      computeShare(
        ROUNDS_BY_UNIT[unitId],
        round => round.filter(isGuessed).length >= 5,
      ),
    ).toBeLessThan(0.05);
  },
);
