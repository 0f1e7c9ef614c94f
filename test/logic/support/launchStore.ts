import {getCurrentQuestion} from '../../../src/engine/round/roundProgress';
import {createAppStore, type AppStore} from '../../../src/store/createAppStore';
import {loadSave} from '../../../src/store/persistence';
import {createProfile} from '../../../src/store/profileThunks';
import {
  pressKey,
  showNextQuestion,
  startRound,
  submitDraft,
} from '../../../src/store/roundThunks';
import {createMemoryStorage} from '../../fakes/memoryStorage';
import {createTestServices} from '../../fakes/testServices';

/** The memory storage settles in microtasks, so one macrotask drains the write queue. */
export function flushWrites() {
  return new Promise(resolve => setImmediate(resolve));
}

export async function launchStore(
  storage = createMemoryStorage(),
  serviceOverrides = {},
) {
  const store = createAppStore(
    createTestServices({storage, ...serviceOverrides}),
  );
  await store.dispatch(loadSave());
  await flushWrites();
  return store;
}

/** Creates a profile, makes it active and returns its id. */
export function addChild(store: AppStore, name = 'Nia') {
  store.dispatch(createProfile({name, avatarId: 3}));
  return store.getState().session.activeProfileId;
}

export async function launchWithChild(serviceOverrides = {}) {
  const storage = createMemoryStorage();
  const store = await launchStore(storage, serviceOverrides);
  const profileId = addChild(store);
  await flushWrites();
  return {storage, store, profileId};
}

export function getCurrentFact(store: AppStore) {
  return getCurrentQuestion(store.getState().round).fact;
}

export function submitNumber(store: AppStore, value: number) {
  for (const digit of String(value)) {
    store.dispatch(pressKey(digit));
  }
  store.dispatch(submitDraft());
}

export function submitProduct(store: AppStore, isCorrect: boolean) {
  const [left, right] = getCurrentFact(store);
  submitNumber(store, isCorrect ? left * right : 997);
}

/** Answers times-table questions, the first `correctCount` of them correctly. */
export function answerQuestions(
  store: AppStore,
  questionCount: number,
  correctCount = questionCount,
) {
  for (let index = 0; index < questionCount; index++) {
    submitProduct(store, index < correctCount);
    if (index >= correctCount) {
      submitProduct(store, false);
    }
    store.dispatch(showNextQuestion());
  }
}

export async function playTablesRound(store: AppStore, correctCount: number) {
  store.dispatch(startRound(1));
  answerQuestions(store, 10, correctCount);
  await flushWrites();
}

export function getRecords(store: AppStore, profileId: string) {
  return store.getState().save.recordsByProfileId[profileId];
}

export function getUnitProgress(
  store: AppStore,
  profileId: string,
  unitId = 1,
) {
  return getRecords(store, profileId).progress.units[unitId - 1];
}

export function listNames(store: AppStore) {
  return store
    .getState()
    .save.profileList.profiles.map(profile => profile.name);
}
