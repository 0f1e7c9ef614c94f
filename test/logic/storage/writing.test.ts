import {EMPTY_RECORDS} from '../../../src/storage/defaults';
import {resetProgress} from '../../../src/store/profileThunks';
import {pressKey, startRound} from '../../../src/store/roundThunks';
import {deleteProfile, updateSettings} from '../../../src/store/saveSlice';
import {hideSaveToast} from '../../../src/store/sessionSlice';
import {
  flushWrites,
  getRecords,
  getUnitProgress,
  launchStore,
  launchWithChild,
  playTablesRound,
} from '../support/launchStore';

test('a failed write shows the toast', async () => {
  const {store, storage} = await launchWithChild();
  storage.shouldFail = () => true;
  await playTablesRound(store, 10);
  expect(store.getState().session.isSaveToastVisible).toBe(true);
});

test('consecutive failed writes show the toast once', async () => {
  const {store, storage} = await launchWithChild();
  storage.shouldFail = () => true;
  await playTablesRound(store, 10);
  store.dispatch(hideSaveToast());
  await playTablesRound(store, 10);
  expect(store.getState().session.isSaveToastVisible).toBe(false);
});

test('the next result stores every unsaved key with its newest value', async () => {
  const {store, storage, profileId} = await launchWithChild();
  storage.shouldFail = () => true;
  store.dispatch(updateSettings({musicVolume: 10}));
  store.dispatch(updateSettings({musicVolume: 15}));
  await playTablesRound(store, 10);
  storage.shouldFail = () => false;
  await playTablesRound(store, 5);

  const relaunched = await launchStore(storage);
  expect(relaunched.getState().save.settings.musicVolume).toBe(15);
  expect(getUnitProgress(relaunched, profileId)).toMatchObject({
    stars: 3,
    attempts: 2,
  });
});

test('writes never overlap', async () => {
  const {store, storage} = await launchWithChild();
  const pendingCounts = [];
  let pendingCount = 0;
  storage.setItem = async () => {
    pendingCounts.push(++pendingCount);
    await Promise.resolve();
    pendingCount--;
  };
  await playTablesRound(store, 10);
  expect(new Set(pendingCounts)).toEqual(new Set([1]));
});

test('a key press writes nothing', async () => {
  const {store, storage} = await launchWithChild();
  store.dispatch(startRound(1));
  await flushWrites();
  const setItem = jest.spyOn(storage, 'setItem');
  store.dispatch(pressKey('1'));
  await flushWrites();
  expect(setItem).not.toHaveBeenCalled();
});

test('a delete removes every key of the profile', async () => {
  const {store, storage, profileId} = await launchWithChild();
  await playTablesRound(store, 10);
  storage.entries.set(`damaged:progress:${profileId}`, '{oops');
  store.dispatch(deleteProfile({profileId}));
  await flushWrites();
  expect([...storage.entries.keys()]).toEqual(['profiles']);
});

test('a reset empties every record of the profile', async () => {
  const {store, storage, profileId} = await launchWithChild();
  await playTablesRound(store, 10);
  store.dispatch(resetProgress(profileId));
  await flushWrites();
  expect(
    [...storage.entries.keys()].filter(key => key.endsWith(`:${profileId}`)),
  ).toEqual([]);
  expect(getRecords(await launchStore(storage), profileId)).toEqual(
    EMPTY_RECORDS,
  );
});

test('a failed removal shows the toast', async () => {
  const {store, storage, profileId} = await launchWithChild();
  storage.shouldFail = operation => operation === 'remove';
  store.dispatch(deleteProfile({profileId}));
  await flushWrites();
  expect(store.getState().session.isSaveToastVisible).toBe(true);
});

test('launch completes a delete whose removals failed', async () => {
  const {store, storage, profileId} = await launchWithChild();
  storage.shouldFail = operation => operation === 'remove';
  store.dispatch(deleteProfile({profileId}));
  await flushWrites();
  storage.shouldFail = () => false;
  await launchStore(storage);
  expect([...storage.entries.keys()]).toEqual(['profiles']);
});

test('a delete that could not be committed removes nothing', async () => {
  const {store, storage, profileId} = await launchWithChild();
  await playTablesRound(store, 10);
  storage.shouldFail = (operation, key) =>
    operation === 'set' && key === 'profiles';
  store.dispatch(deleteProfile({profileId}));
  await flushWrites();
  expect(getUnitProgress(await launchStore(storage), profileId).stars).toBe(3);
});
