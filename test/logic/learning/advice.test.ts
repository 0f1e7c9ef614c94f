import {listFrequentMistakes} from '../../../src/engine/learning/frequentMistakes';
import {recommendNextStep} from '../../../src/engine/learning/recommendNextStep';
import {EMPTY_RECORDS} from '../../../src/storage/defaults';
import {showNextQuestion, startRound} from '../../../src/store/roundThunks';
import {addFinishedRound} from '../../simulation/addFinishedRound';
import {createOutcomes} from '../../simulation/createOutcomes';
import {
  flushWrites,
  getCurrentFact,
  getRecords,
  launchStore,
  launchWithChild,
  submitNumber,
} from '../support/launchStore';

function createAttempt(...mistakeIdLists) {
  return {
    unitId: 3,
    outcomes: mistakeIdLists.map(mistakeIds => ({
      diagnosedAnswer: {mistakeIds},
    })),
  };
}

test.each(['a', 'b', 'c', 'd', 'e'])(
  'a simulated mistake is first in the list after three rounds (seed %s)',
  async seed => {
    let seedCount = 0;
    const {store, storage, profileId} = await launchWithChild({
      createSeed: () => seed + seedCount++,
    });
    for (let questionCount = 0; questionCount < 30; questionCount++) {
      if (questionCount % 10 === 0) {
        store.dispatch(startRound(1));
      }
      const [left, right] = getCurrentFact(store);
      // The child adds the factors on every third question, and makes another mistake on every tenth.
      if (questionCount % 3 === 0) {
        submitNumber(store, left + right);
      } else if (questionCount % 10 === 7) {
        submitNumber(store, left * (right + 1));
      }
      submitNumber(store, left * right);
      store.dispatch(showNextQuestion());
    }
    await flushWrites();

    const {attempts} = getRecords(
      await launchStore(storage),
      profileId,
    ).attempts;
    expect(listFrequentMistakes(attempts)[0].mistakeId).toBe('tab-adds');
  },
);

test('an ambiguous answer counts once, for the mistake with more evidence', () => {
  expect(
    listFrequentMistakes([createAttempt(['a', 'b'], ['b'])]),
  ).toMatchObject([{mistakeId: 'b', count: 2}]);
});

test('at most three mistakes are listed', () => {
  expect(
    listFrequentMistakes([createAttempt(['a'], ['b'], ['c'], ['d'])]),
  ).toHaveLength(3);
});

test.each([
  ['start', 1, []],
  ['stuck', 2, [10, 4]],
  ['practise', 2, [10, 6, 9]],
  ['continue', 3, [10, 8]],
  ['finished', 1, Array(23).fill(9)],
])('the next step is "%s" at unit %i', (kind, unitId, scores) => {
  const records = scores.reduce(
    (previous, correctCount, unitIndex) =>
      addFinishedRound(previous, unitIndex + 1, createOutcomes(correctCount)),
    EMPTY_RECORDS,
  );
  expect(recommendNextStep(records)).toMatchObject({kind, unitId});
});

test('a weak replay is reported although the stars are kept', () => {
  const passed = addFinishedRound(EMPTY_RECORDS, 1, createOutcomes(10));
  expect(
    recommendNextStep(addFinishedRound(passed, 1, createOutcomes(2))),
  ).toEqual({kind: 'weakRound', unitId: 1, score: 2});
});

test('three stars from second tries are reported as a weak round', () => {
  const records = addFinishedRound(
    EMPTY_RECORDS,
    1,
    createOutcomes(10, {result: 'secondTry'}),
  );
  expect(recommendNextStep(records)).toEqual({
    kind: 'weakRound',
    unitId: 1,
    score: 0,
  });
});

test('a child who starts at unit 14 continues with unit 15', () => {
  const records = addFinishedRound(EMPTY_RECORDS, 14, createOutcomes(10));
  expect(recommendNextStep(records)).toMatchObject({
    kind: 'continue',
    unitId: 15,
  });
});
