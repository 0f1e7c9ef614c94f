import {countStars} from '../../../src/engine/round/scoring';
import {
  abandonRunningRound,
  pauseRound,
  resumeRound,
} from '../../../src/store/roundStatusThunks';
import {
  changeDraft,
  pressKey,
  showNextQuestion,
  startRound,
  submitDraft,
  undoDraftChange,
} from '../../../src/store/roundThunks';
import {
  answerQuestions,
  flushWrites,
  getRecords,
  getUnitProgress,
  launchWithChild,
  playTablesRound,
  submitProduct,
} from '../support/launchStore';

async function launchInRound() {
  const app = await launchWithChild();
  app.store.dispatch(startRound(1));
  return app;
}

test('stars follow the number of correct answers', () => {
  const counts = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
  expect(counts.map(countStars)).toEqual([0, 0, 0, 0, 0, 1, 1, 1, 2, 2, 3]);
});

test('an unfinished answer costs no try', async () => {
  const {store} = await launchInRound();
  store.dispatch(submitDraft());
  expect(store.getState().round).toMatchObject({
    triesLeft: 2,
    marking: {verdict: 'unfinished'},
  });
});

describe('undo', () => {
  const DRAFTS = [{slots: [null, null, 0]}, {slots: [1, null, 0]}];

  async function launchWithTwoMoves() {
    const {store} = await launchWithChild();
    store.dispatch(startRound(22));
    DRAFTS.forEach(draft => store.dispatch(changeDraft(draft)));
    return store;
  }

  test('reverts the last move after a pause', async () => {
    const store = await launchWithTwoMoves();
    store.dispatch(pauseRound());
    store.dispatch(resumeRound());
    store.dispatch(undoDraftChange());
    expect(store.getState().round.draft).toEqual(DRAFTS[0]);
  });

  test('is ignored in a paused round', async () => {
    const store = await launchWithTwoMoves();
    store.dispatch(pauseRound());
    store.dispatch(undoDraftChange());
    expect(store.getState().round.draft).toEqual(DRAFTS[1]);
  });

  test('does not reach the previous question', async () => {
    const {store} = await launchInRound();
    store.dispatch(changeDraft(store.getState().round.draft));
    submitProduct(store, true);
    store.dispatch(showNextQuestion());
    expect(store.getState().round.previousDrafts).toEqual([]);
  });
});

test('a first wrong answer leaves one try', async () => {
  const {store} = await launchInRound();
  submitProduct(store, false);
  expect(store.getState().round).toMatchObject({
    triesLeft: 1,
    phase: 'answering',
  });
});

test('a second wrong answer opens the worked answer', async () => {
  const {store} = await launchInRound();
  submitProduct(store, false);
  submitProduct(store, false);
  expect(store.getState().round).toMatchObject({
    triesLeft: 0,
    phase: 'explaining',
  });
});

test('a right second try is correct but not a first-try success', async () => {
  const {store, profileId} = await launchInRound();
  submitProduct(store, false);
  answerQuestions(store, 10);
  const {progress, learning} = getRecords(store, profileId);
  expect(progress.units[0].bestCorrect).toBe(10);
  expect(learning.total).toEqual({questionCount: 10, firstTryCount: 9});
});

test('the hint stays while the second try is typed', async () => {
  const {store} = await launchInRound();
  submitProduct(store, false);
  store.dispatch(pressKey('4'));
  expect(store.getState().round.marking.verdict).toBe('wrong');
});

test('an unfinished second try costs no try', async () => {
  const {store} = await launchInRound();
  submitProduct(store, false);
  store.dispatch(submitDraft());
  expect(store.getState().round).toMatchObject({
    triesLeft: 1,
    phase: 'answering',
  });
});

test('a hint on every question costs no star', async () => {
  const {store, profileId} = await launchInRound();
  for (let index = 0; index < 10; index++) {
    submitProduct(store, false);
    answerQuestions(store, 1);
  }
  expect(getUnitProgress(store, profileId).stars).toBe(3);
});

test('a repeated Next advances one question', async () => {
  const {store} = await launchInRound();
  answerQuestions(store, 1);
  store.dispatch(showNextQuestion());
  expect(store.getState().round.questionIndex).toBe(1);
});

test('a repeated Check on the last question counts the round once', async () => {
  const {store, profileId} = await launchInRound();
  answerQuestions(store, 10);
  store.dispatch(submitDraft());
  expect(getUnitProgress(store, profileId).attempts).toBe(1);
});

test.each([
  [4, 'available', 'locked'],
  [5, 'completed', 'available'],
])(
  '%i correct leaves unit 1 %s and unit 2 %s',
  async (correctCount, first, second) => {
    const {store, profileId} = await launchWithChild();
    await playTablesRound(store, correctCount);
    const states = getRecords(store, profileId).progress.units.map(
      unit => unit.state,
    );
    expect(states.slice(0, 3)).toEqual([first, second, 'locked']);
  },
);

test('a failed replay keeps the stars and the completed state', async () => {
  const {store, profileId} = await launchWithChild();
  await playTablesRound(store, 10);
  await playTablesRound(store, 2);
  expect(getUnitProgress(store, profileId)).toMatchObject({
    stars: 3,
    bestCorrect: 10,
    state: 'completed',
    attempts: 2,
  });
});

test('leaving the app stores a running round as abandoned at once', async () => {
  const {store, storage, profileId} = await launchInRound();
  store.dispatch(abandonRunningRound());
  await flushWrites();
  const {data} = JSON.parse(storage.entries.get(`attempts:${profileId}`));
  expect(data.attempts[0].status).toBe('abandoned');
});

test('an abandoned round is counted apart and earns nothing', async () => {
  const {store, profileId} = await launchInRound();
  answerQuestions(store, 9);
  store.dispatch(abandonRunningRound());
  expect(getUnitProgress(store, profileId)).toMatchObject({
    attempts: 0,
    abandonedCount: 1,
    stars: 0,
    lastPlayedAt: null,
  });
});

test('leaving the app after the tenth verdict keeps the result', async () => {
  const {store, profileId} = await launchInRound();
  answerQuestions(store, 10);
  store.dispatch(abandonRunningRound());
  expect(getUnitProgress(store, profileId)).toMatchObject({
    attempts: 1,
    abandonedCount: 0,
    stars: 3,
  });
});

test('a paused round survives the background with its draft', async () => {
  const {store} = await launchInRound();
  store.dispatch(pressKey('4'));
  const expectedRound = store.getState().round;
  store.dispatch(pauseRound());
  store.dispatch(abandonRunningRound());
  store.dispatch(resumeRound());
  expect(store.getState().round).toEqual(expectedRound);
});

test('a paused round ignores keys', async () => {
  const {store} = await launchInRound();
  const expectedDraft = store.getState().round.draft;
  store.dispatch(pauseRound());
  store.dispatch(pressKey('4'));
  expect(store.getState().round.draft).toEqual(expectedDraft);
});

test('attempts keep their order when the clock runs backwards', async () => {
  let year = 2040;
  const {store, profileId} = await launchWithChild({
    getCurrentDate: () => new Date(year--, 0, 1),
  });
  await playTablesRound(store, 3);
  await playTablesRound(store, 7);
  expect(getRecords(store, profileId).attempts.attempts).toMatchObject([
    {sequence: 1, correct: 3},
    {sequence: 2, correct: 7},
  ]);
});
