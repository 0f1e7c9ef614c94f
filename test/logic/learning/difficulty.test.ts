import {selectLevels} from '../../../src/engine/learning/skill';
import {startRound} from '../../../src/store/roundThunks';
import {
  simulateFirstTryRate,
  SUCCESS_RATES_BY_LEARNER,
} from '../../simulation/simulateLearner';
import {launchWithChild, playTablesRound} from '../support/launchStore';

const SKILLS = [-5, 0, 0.5, 1, 1.5, 2, 2.5, 3, 9];

function getDistanceFromBand(rate) {
  return Math.max(0.75 - rate, rate - 0.85, 0);
}

async function getLevelSumAfter(correctCount) {
  const {store} = await launchWithChild();
  await playTablesRound(store, correctCount);
  store.dispatch(startRound(1));
  return store
    .getState()
    .round.items.reduce((sum, item) => sum + item.level, 0);
}

test.each(['weak', 'strong'])(
  'adaptation moves a %s learner nearer 75–85%%',
  learner => {
    const rates = SUCCESS_RATES_BY_LEARNER[learner];
    expect(
      getDistanceFromBand(simulateFirstTryRate(rates, 'adaptive')),
    ).toBeLessThan(getDistanceFromBand(simulateFirstTryRate(rates, 'fixed')));
  },
);

test('adaptation keeps an average learner within 75–85%', () => {
  expect(
    getDistanceFromBand(
      simulateFirstTryRate(SUCCESS_RATES_BY_LEARNER.average, 'adaptive'),
    ),
  ).toBe(0);
});

test.each(SKILLS)('the levels for skill %d ascend', skill => {
  const levels = selectLevels(skill);
  expect(levels).toEqual([...levels].sort());
});

test.each(SKILLS)(
  'the levels for skill %d include three standard questions',
  skill => {
    expect(
      selectLevels(skill).filter(level => level >= 3).length,
    ).toBeGreaterThanOrEqual(3);
  },
);

test('a poor round is followed by an easier one than the default', async () => {
  expect(await getLevelSumAfter(3)).toBeLessThan(30);
});

test('a perfect round is followed by a harder one than the default', async () => {
  expect(await getLevelSumAfter(10)).toBeGreaterThan(30);
});
