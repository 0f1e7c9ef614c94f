import {activateProfile} from '../../../src/store/sessionSlice';
import {createMemoryStorage} from '../../fakes/memoryStorage';
import saveWithoutLearning from '../../fixtures/saveWithoutLearning.json';
import {
  getRecords,
  getUnitProgress,
  launchStore,
  playTablesRound,
} from '../support/launchStore';

describe('a save without learning records', () => {
  async function openFixture() {
    const storage = createMemoryStorage(saveWithoutLearning);
    const store = await launchStore(storage);
    const {profiles} = store.getState().save.profileList;
    return {storage, store, profiles, profileId: profiles[1].id};
  }

  test('passes validation', async () => {
    const {storage} = await openFixture();
    expect(
      [...storage.entries.keys()].filter(key => key.startsWith('damaged:')),
    ).toEqual([]);
  });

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
