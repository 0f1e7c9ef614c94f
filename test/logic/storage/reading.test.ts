import {DEFAULT_SETTINGS} from '../../../src/storage/defaults';
import {loadSave} from '../../../src/store/persistence';
import {updateSettings} from '../../../src/store/saveSlice';
import {activateProfile} from '../../../src/store/sessionSlice';
import {createMemoryStorage} from '../../fakes/memoryStorage';
import {
  addChild,
  flushWrites,
  getRecords,
  getUnitProgress,
  launchStore,
  launchWithChild,
  listNames,
  playTablesRound,
} from '../support/launchStore';

function editRecord(storage, key, editData) {
  const record = JSON.parse(storage.entries.get(key));
  editData(record.data);
  storage.entries.set(key, JSON.stringify(record));
}

async function launchWithStars() {
  const app = await launchWithChild();
  await playTablesRound(app.store, 10);
  return app;
}

test('a fresh install has no profiles and default settings', async () => {
  const {save} = (await launchStore()).getState();
  expect(save).toMatchObject({
    profileList: {profiles: []},
    settings: DEFAULT_SETTINGS,
  });
});

test('a relaunch restores the whole save', async () => {
  const {store, storage} = await launchWithStars();
  expect((await launchStore(storage)).getState().save).toEqual(
    store.getState().save,
  );
});

test('launching on a consistent save writes nothing', async () => {
  const {storage} = await launchWithStars();
  const setItem = jest.spyOn(storage, 'setItem');
  await launchStore(storage);
  expect(setItem).not.toHaveBeenCalled();
});

describe.each([
  '{oops',
  '',
  'null',
  '[]',
  '{"version":1,"data":7}',
  '{"version":99,"data":{}}',
])('settings stored as %j', text => {
  test('fall back to the defaults without affecting progress', async () => {
    const {storage, profileId} = await launchWithStars();
    storage.entries.set('settings', text);
    const store = await launchStore(storage);
    expect(store.getState().save.settings).toEqual(DEFAULT_SETTINGS);
    expect(getUnitProgress(store, profileId).stars).toBe(3);
  });

  test('are kept under a backup key', async () => {
    const storage = createMemoryStorage({settings: text});
    await launchStore(storage);
    expect(storage.entries.get('damaged:settings')).toBe(text);
  });
});

test('a damaged key is not overwritten until its backup is stored', async () => {
  const storage = createMemoryStorage({settings: '{oops'});
  storage.shouldFail = (operation, key) => key === 'damaged:settings';
  const store = await launchStore(storage);
  store.dispatch(updateSettings({musicVolume: 10}));
  await flushWrites();
  expect(storage.entries.get('settings')).toBe('{oops');
});

test('an invalid profile does not discard the others', async () => {
  const {store, storage} = await launchWithChild();
  addChild(store, 'Aris');
  await flushWrites();
  editRecord(storage, 'profiles', data => (data.profiles[0] = {name: 5}));
  expect(listNames(await launchStore(storage))).toEqual(['Aris']);
});

test('an invalid unit entry does not lock a unit that was earned', async () => {
  const {storage, profileId} = await launchWithStars();
  editRecord(
    storage,
    `progress:${profileId}`,
    data => (data.units[1] = 'oops'),
  );
  expect(getUnitProgress(await launchStore(storage), profileId, 2).state).toBe(
    'available',
  );
});

test('a damaged profile list does not purge progress', async () => {
  const {storage, profileId} = await launchWithStars();
  const expectedText = storage.entries.get(`progress:${profileId}`);
  storage.entries.set('profiles', '{oops');
  addChild(await launchStore(storage));
  await flushWrites();
  expect(storage.entries.get(`progress:${profileId}`)).toBe(expectedText);
});

test('damaged progress is rebuilt from the attempt log', async () => {
  const {storage, profileId} = await launchWithStars();
  storage.entries.set(`progress:${profileId}`, '{oops');
  expect(getUnitProgress(await launchStore(storage), profileId).stars).toBe(3);
});

test('rounds still count after the attempt log is damaged', async () => {
  const {storage, profileId} = await launchWithStars();
  storage.entries.set(`attempts:${profileId}`, '{oops');
  const store = await launchStore(storage);
  store.dispatch(activateProfile(profileId));
  await playTablesRound(store, 5);
  expect(getUnitProgress(store, profileId)).toMatchObject({
    stars: 3,
    attempts: 2,
  });
});

test('a read that fails once is retried', async () => {
  const {storage} = await launchWithChild();
  let failuresLeft = 1;
  storage.shouldFail = () => failuresLeft-- > 0;
  expect(listNames(await launchStore(storage))).toEqual(['Nia']);
});

test('nothing is written while a key is unreadable', async () => {
  const {storage} = await launchWithStars();
  const expectedEntries = new Map(storage.entries);
  storage.shouldFail = (operation, key) =>
    operation === 'get' && key.startsWith('progress');
  const store = await launchStore(storage);
  addChild(store);
  await flushWrites();
  expect(store.getState().session.loadStatus).toBe('failed');
  expect(storage.entries).toEqual(expectedEntries);
});

test('a failed load can be repeated', async () => {
  const {storage, profileId} = await launchWithStars();
  storage.shouldFail = () => true;
  const store = await launchStore(storage);
  storage.shouldFail = () => false;
  await store.dispatch(loadSave());
  expect(getRecords(store, profileId).progress.units[0].stars).toBe(3);
});
