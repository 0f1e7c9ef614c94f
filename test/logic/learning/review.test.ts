import {ALL_TABLES} from '../../../src/config/limits';
import {getFactStatus} from '../../../src/engine/learning/facts';
import {planReview} from '../../../src/engine/learning/planReview';
import {EMPTY_RECORDS} from '../../../src/storage/defaults';
import {startReview, startRound} from '../../../src/store/roundThunks';
import {updateProfile} from '../../../src/store/saveSlice';
import {addFinishedRound} from '../../simulation/addFinishedRound';
import {
  answerQuestions,
  getRecords,
  launchWithChild,
  playTablesRound,
} from '../support/launchStore';

function addRounds(rounds) {
  return rounds.reduce((records, [unitId, result, fact]) => {
    const outcomes = Array.from({length: 10}, (_, index) => ({
      level: 3,
      result,
      fact: index === 0 ? fact : undefined,
    }));
    return addFinishedRound(records, unitId, outcomes);
  }, EMPTY_RECORDS);
}

function listRoundFacts(store) {
  return store
    .getState()
    .round.items.map(item => [...item.question.fact].sort());
}

function countRoundsUntilFactIsDue(rounds) {
  const isDue = planReview(addRounds(rounds), ALL_TABLES).facts.length > 0;
  return isDue
    ? 0
    : 1 + countRoundsUntilFactIsDue([...rounds, [3, 'firstTry']]);
}

test('a unit with recent misses is due before an older confident one', () => {
  const records = addRounds([
    [1, 'firstTry'],
    [2, 'wrong'],
    [3, 'firstTry'],
  ]);
  expect(planReview(records, ALL_TABLES).unitId).toBe(2);
});

test('among confident units the least recently played is due', () => {
  const records = addRounds([
    [2, 'firstTry'],
    [1, 'firstTry'],
    [3, 'firstTry'],
  ]);
  expect(planReview(records, ALL_TABLES).unitId).toBe(2);
});

test('the review targets the past mistakes of its own unit only', () => {
  const createOutcomes = mistakeId => [
    {level: 3, result: 'wrong', diagnosedAnswer: {mistakeIds: [mistakeId]}},
  ];
  const earlierRecords = addFinishedRound(
    EMPTY_RECORDS,
    3,
    createOutcomes('sub-adds'),
  );
  const records = addFinishedRound(
    earlierRecords,
    1,
    createOutcomes('tab-adds'),
  );
  expect(planReview(records, ALL_TABLES)).toMatchObject({
    unitId: 3,
    targetMistakeIds: ['sub-adds'],
  });
});

test('a missed fact returns at growing intervals', () => {
  const miss = [1, 'wrong', [7, 8]];
  const hit = [1, 'firstTry', [8, 7]];
  const histories = [
    [miss],
    [miss, hit],
    [miss, hit, hit],
    [miss, hit, hit, hit],
  ];
  expect(histories.map(countRoundsUntilFactIsDue)).toEqual([0, 2, 6, 14]);
});

test('a missed fact outside the chosen tables is not due', () => {
  expect(planReview(addRounds([[1, 'wrong', [7, 8]]]), [2, 5]).facts).toEqual(
    [],
  );
});

test.each([
  ['unseen', []],
  ['known', ['firstTry']],
  ['missed', ['firstTry', 'secondTry']],
  ['improving', ['wrong', 'firstTry']],
  ['known', ['wrong', 'firstTry', 'firstTry']],
])('a fact is %s after %j', (expected, results) => {
  const {learning} = addRounds(results.map(result => [1, result, [8, 7]]));
  expect(getFactStatus(learning.facts, [7, 8])).toBe(expected);
});

test.each([
  ['correct', new Date('2027-01-08')],
  ['reset to 1970', new Date(0)],
])(
  'a review asks the missed facts when the clock is %s',
  async (_description, date) => {
    const {store} = await launchWithChild({getCurrentDate: () => date});
    await playTablesRound(store, 7);
    const missedFacts = listRoundFacts(store).slice(7);
    store.dispatch(startReview());
    expect(listRoundFacts(store)).toEqual(expect.arrayContaining(missedFacts));
  },
);

test('a review changes no unit progress', async () => {
  const {store, profileId} = await launchWithChild();
  await playTablesRound(store, 4);
  const expectedUnits = getRecords(store, profileId).progress.units;
  store.dispatch(startReview());
  answerQuestions(store, 10);
  expect(getRecords(store, profileId).progress.units).toEqual(expectedUnits);
});

test.each([
  ['unit 1', () => startRound(1)],
  ['the review', startReview],
])('%s asks only the chosen table', async (_description, createAction) => {
  const {store, profileId} = await launchWithChild();
  await playTablesRound(store, 4);
  store.dispatch(updateProfile({profileId, changes: {tables: [7]}}));
  store.dispatch(createAction());
  expect(listRoundFacts(store).filter(fact => fact.includes(7))).toHaveLength(
    10,
  );
});
