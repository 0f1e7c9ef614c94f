import fc from 'fast-check';
import {resetProgress} from '../../../src/store/profileThunks';
import {abandonRound} from '../../../src/store/roundStatusThunks';
import {startRound} from '../../../src/store/roundThunks';
import {deleteProfile, updateSettings} from '../../../src/store/saveSlice';
import {activateProfile} from '../../../src/store/sessionSlice';
import {createMemoryStorage} from '../../fakes/memoryStorage';
import {
  addChild,
  answerQuestions,
  flushWrites,
  launchStore,
} from '../support/launchStore';

// The model maps a child's name to the totals that a relaunch must show.
const EMPTY_TOTALS = {
  finishedCount: 0,
  abandonedCount: 0,
  bestCorrect: 0,
  firstTryCount: 0,
  loggedScores: [],
};

const commandsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'create',
      'play',
      'play',
      'play',
      'abandon',
      'delete',
      'reset',
    ),
    childIndex: fc.nat(),
    correctCount: fc.integer({min: 0, max: 10}),
  }),
  {minLength: 6, maxLength: 12},
);

function summariseSave({profileList, recordsByProfileId}) {
  return Object.fromEntries(
    profileList.profiles.map(({id, name}) => {
      const {attempts, progress, learning} = recordsByProfileId[id];
      const [unit] = progress.units;
      const totals = {
        finishedCount: unit.attempts,
        abandonedCount: unit.abandonedCount,
        bestCorrect: unit.bestCorrect,
        firstTryCount: learning.total.firstTryCount,
        loggedScores: attempts.attempts
          .filter(attempt => attempt.status === 'finished')
          .map(attempt => attempt.correct),
      };
      return [name, totals];
    }),
  );
}

async function summariseRelaunch(entries) {
  const store = await launchStore(
    createMemoryStorage(Object.fromEntries(entries)),
  );
  return summariseSave(store.getState().save);
}

/** Runs a command on the store. Returns the models that a kill may expose, the final one last. */
function runCommand(
  store,
  model,
  {kind, childIndex, correctCount},
  commandIndex,
) {
  const {profiles} = store.getState().save.profileList;
  if (profiles.length === 0 || (kind === 'create' && profiles.length < 8)) {
    const name = `Child ${commandIndex}`;
    addChild(store, name);
    return [model, {...model, [name]: EMPTY_TOTALS}];
  }

  const {id: profileId, name} = profiles[childIndex % profiles.length];
  const {[name]: totals, ...otherChildren} = model;
  if (kind === 'delete') {
    store.dispatch(deleteProfile({profileId}));
    return [model, otherChildren];
  }
  if (kind === 'reset') {
    store.dispatch(resetProgress(profileId));
    return [model, {...model, [name]: EMPTY_TOTALS}];
  }

  store.dispatch(activateProfile(profileId));
  store.dispatch(startRound(1));
  const abandonedModel = {
    ...model,
    [name]: {...totals, abandonedCount: totals.abandonedCount + 1},
  };
  if (kind === 'abandon') {
    answerQuestions(store, 6);
    store.dispatch(abandonRound());
    return [model, abandonedModel];
  }
  answerQuestions(store, 10, correctCount);
  const finishedTotals = {
    ...totals,
    finishedCount: totals.finishedCount + 1,
    bestCorrect: Math.max(totals.bestCorrect, correctCount),
    firstTryCount: totals.firstTryCount + correctCount,
    loggedScores: [...totals.loggedScores, correctCount],
  };
  return [model, abandonedModel, {...model, [name]: finishedTotals}];
}

async function runCommands(
  commands,
  storage,
  afterCommand = async _models => {},
) {
  const store = await launchStore(storage);
  let model = {};
  for (const [index, command] of commands.entries()) {
    const models = runCommand(store, model, command, index);
    await flushWrites();
    await afterCommand(models, store);
    model = models.at(-1);
  }
  return model;
}

/** Fails the write with index `failingIndex`, and returns the storage as it was before each write. */
function interceptWrites(storage, failingIndex = -1) {
  const snapshots = [];
  let writeCount = 0;
  storage.shouldFail = operation => {
    if (operation === 'get') {
      return false;
    }
    snapshots.push(new Map(storage.entries));
    return writeCount++ === failingIndex;
  };
  return snapshots;
}

function assertForCommands(numRuns, check) {
  return fc.assert(fc.asyncProperty(commandsArbitrary, check), {
    seed: 8,
    numRuns,
  });
}

test('a kill after any write leaves each command undone or wholly done', () =>
  assertForCommands(25, async commands => {
    const storage = createMemoryStorage();
    const snapshots = interceptWrites(storage);
    await runCommands(commands, storage, async models => {
      for (const snapshot of snapshots.splice(0)) {
        expect(models).toContainEqual(await summariseRelaunch(snapshot));
      }
      expect(await summariseRelaunch(storage.entries)).toEqual(models.at(-1));
    });
  }));

test('a failure of any write is survived by a kill and repaired by the next save', () =>
  assertForCommands(4, async commands => {
    const countingStorage = createMemoryStorage();
    const writes = interceptWrites(countingStorage);
    await runCommands(commands, countingStorage);

    for (const failingIndex of writes.keys()) {
      const storage = createMemoryStorage();
      interceptWrites(storage, failingIndex);
      await runCommands(commands, storage, async (models, store) => {
        if (store.getState().session.hasUnsavedData) {
          expect(models).toContainEqual(
            await summariseRelaunch(storage.entries),
          );
          store.dispatch(updateSettings({musicVolume: 5}));
          await flushWrites();
        }
        expect(await summariseRelaunch(storage.entries)).toEqual(models.at(-1));
      });
    }
  }));

test.each(['{oops', '{"version":1,"data":{"units":3,"attempts":{}}}', '[1,2]'])(
  'replacing any one record with %s loses no best score',
  damagedText =>
    assertForCommands(8, async commands => {
      const listBestScores = model =>
        Object.entries(model).map(([name, totals]) => [
          name,
          totals.bestCorrect,
          totals.finishedCount,
        ]);
      const storage = createMemoryStorage();
      const model = await runCommands(commands, storage);
      for (const key of [...storage.entries.keys()].filter(
        name => name !== 'profiles',
      )) {
        const summary = await summariseRelaunch(
          new Map(storage.entries).set(key, damagedText),
        );
        expect(listBestScores(summary)).toEqual(listBestScores(model));
      }
    }),
);

test('a launch with any one key unreadable changes nothing', () =>
  assertForCommands(8, async commands => {
    const storage = createMemoryStorage();
    await runCommands(commands, storage);
    const expectedEntries = new Map(storage.entries);
    for (const unreadableKey of expectedEntries.keys()) {
      storage.shouldFail = (operation, key) =>
        operation === 'get' && key === unreadableKey;
      addChild(await launchStore(storage));
      await flushWrites();
      expect(storage.entries).toEqual(expectedEntries);
    }
  }));
