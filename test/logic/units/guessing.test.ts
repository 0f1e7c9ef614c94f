import {UNITS} from '../../../src/config/units';
import {LEVEL_PLANS} from '../../../src/engine/learning/skill';
import type {GameType} from '../../../src/types/games';
import {createCompareGuesser} from '../../simulation/guessers/selectionGuessers';
import {simulatePassRate} from '../../simulation/simulateGuesser';
import {generateRounds} from '../support/rounds';

const MAX_PASS_RATE = 0.05;

const DEFAULT_ROUND_COUNT = 30;

// A pass rate near the limit needs a larger sample.
const ROUND_COUNTS: Partial<Record<GameType, number>> = {
  chart: 600,
  choice: 1800,
  compare: 600,
  keypad: 180,
  ordering: 180,
  tracing: 180,
};

test.each(UNITS)(
  'a guesser who uses the hint passes under 5 percent of the rounds of unit $id',
  ({id, gameType}) => {
    const rounds = generateRounds(
      id,
      ROUND_COUNTS[gameType] ?? DEFAULT_ROUND_COUNT,
    );
    expect(simulatePassRate(rounds)).toBeLessThan(MAX_PASS_RATE);
  },
);

test('a guesser who never picks "=" passes under 5 percent of the rounds of unit 6', () => {
  expect(
    simulatePassRate(generateRounds(6, 600), createCompareGuesser(['<', '>'])),
  ).toBeLessThan(MAX_PASS_RATE);
});

// The coarse scales of the higher levels leave fewer possible answers.
test('a guesser passes under 5 percent of the hardest rounds of unit 15', () => {
  const rounds = generateRounds(15, 1200, {levels: LEVEL_PLANS.at(-1)});
  expect(simulatePassRate(rounds)).toBeLessThan(MAX_PASS_RATE);
});
