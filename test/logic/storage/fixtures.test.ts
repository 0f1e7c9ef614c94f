import {getRules} from '../../../src/engine/gameRules';
import {createTranslator} from '../../../src/i18n/createTranslator';
import {greekMessages} from '../../../src/i18n/locales/el';
import {activateProfile} from '../../../src/store/sessionSlice';
import {createMemoryStorage} from '../../fakes/memoryStorage';
import saveWithLearning from '../../fixtures/saveWithLearning.json';
import saveWithoutLearning from '../../fixtures/saveWithoutLearning.json';
import {
  getRecords,
  getUnitProgress,
  launchStore,
  playTablesRound,
} from '../support/launchStore';
import {UNRESOLVED_VALUE_PATTERN} from '../support/messages';

// The fixtures stand for saves on users' devices: add new ones, but never regenerate or edit these.

test.each([
  ['without', saveWithoutLearning],
  ['with', saveWithLearning],
])(
  'a save %s learning records passes validation',
  async (_description, entries) => {
    const storage = createMemoryStorage(entries);
    await launchStore(storage);
    expect(
      [...storage.entries.keys()].filter(key => key.startsWith('damaged:')),
    ).toEqual([]);
  },
);

describe('a save without learning records', () => {
  async function openFixture() {
    const store = await launchStore(createMemoryStorage(saveWithoutLearning));
    const {profiles} = store.getState().save.profileList;
    return {store, profiles, profileId: profiles[1].id};
  }

  test('keeps its profiles', async () => {
    expect((await openFixture()).profiles).toMatchObject([
      {name: 'Άννα-Μαρία', avatarId: 7, introSeen: false},
      {name: 'Μαΐα', avatarId: 3, introSeen: true},
    ]);
  });

  test('keeps its settings', async () => {
    const {store} = await openFixture();
    expect(store.getState().save.settings).toMatchObject({
      musicVolume: 20,
      keypadHand: 'left',
      language: 'en',
    });
  });

  test('keeps its progress', async () => {
    const {store, profileId} = await openFixture();
    expect(
      getRecords(store, profileId).progress.units.slice(0, 3),
    ).toMatchObject([
      {state: 'completed', stars: 3, attempts: 1},
      {state: 'available', bestCorrect: 4, attempts: 1, abandonedCount: 1},
      {state: 'locked'},
    ]);
  });

  test('derives the learning record from its attempt log', async () => {
    const {store, profileId} = await openFixture();
    expect(getRecords(store, profileId).learning.total).toEqual({
      questionCount: 20,
      firstTryCount: 12,
    });
  });

  test('accepts new rounds', async () => {
    const {store, profileId} = await openFixture();
    store.dispatch(activateProfile(profileId));
    await playTablesRound(store, 6);
    expect(getUnitProgress(store, profileId).attempts).toBe(2);
  });
});

describe('a save with learning records and diagnosed answers', () => {
  async function openFixture() {
    const store = await launchStore(createMemoryStorage(saveWithLearning));
    const [{id, recordId}] = store.getState().save.profileList.profiles;
    const {attempts, learning} = getRecords(store, id);
    const answers = attempts.attempts
      .flatMap(attempt => attempt.outcomes)
      .flatMap(outcome => outcome.diagnosedAnswer ?? []);
    return {recordId, learning, answers};
  }

  function listStoredMessages(answers) {
    return answers
      .flatMap(({question}) => [question.prompt, question.expression])
      .filter(Boolean);
  }

  test('keeps its learning record', async () => {
    const {recordId, learning} = await openFixture();
    expect(learning).toEqual(
      JSON.parse(saveWithLearning[`learning:${recordId}`]).data,
    );
  });

  test('keeps an answer of each of the ten game types', async () => {
    const {answers} = await openFixture();
    expect(new Set(answers.map(({question}) => question.gameType)).size).toBe(
      10,
    );
  });

  test('each answer still marks as its stored mistakes', async () => {
    for (const {question, draft, mistakeIds} of (await openFixture()).answers) {
      expect(
        getRules(question.gameType).markDraft(question, draft),
      ).toMatchObject({verdict: 'wrong', mistakeIds});
    }
  });

  test('each prompt and expression has a key that exists', async () => {
    for (const {key} of listStoredMessages((await openFixture()).answers)) {
      expect(greekMessages).toHaveProperty(key, expect.any(String));
    }
  });

  test.each(['el', 'en'])(
    'each prompt and expression has the values that its %s text needs',
    async language => {
      const translate = createTranslator(language);
      for (const {key, values} of listStoredMessages(
        (await openFixture()).answers,
      )) {
        expect(translate(key, values)).not.toMatch(UNRESOLVED_VALUE_PATTERN);
      }
    },
  );
});
