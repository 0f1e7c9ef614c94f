import {createSaveWriter, type SaveWriter} from '../storage/createSaveWriter';
import {readSave} from '../storage/readSave';
import type {SaveData} from '../types/save';
import type {AppThunk} from './createAppStore';
import {recoverRecords} from './profileRecords';
import {clearObsoleteRecordIds, restoreSave} from './saveSlice';
import {reportWriteResult, setLoadStatus} from './sessionSlice';

function recoverSave(save: SaveData): SaveData {
  const recordEntries = Object.entries(save.recordsByProfileId).map(
    ([profileId, records]) => [profileId, recoverRecords(records)],
  );
  return {...save, recordsByProfileId: Object.fromEntries(recordEntries)};
}

function startWriteThrough(writer: SaveWriter): AppThunk {
  return (dispatch, getState, {startListening}) => {
    startListening({
      predicate: (_action, state, previous) => state.save !== previous.save,
      effect: async () => {
        const {isSuccess, removedRecordIds} = await writer.writeSave(
          getState().save,
        );
        dispatch(reportWriteResult({isSuccess}));
        if (removedRecordIds.length > 0) {
          dispatch(clearObsoleteRecordIds(removedRecordIds));
        }
      },
    });
  };
}

/** Reads the save. Write-through starts only after every key has been read. */
export function loadSave(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    dispatch(setLoadStatus('loading'));
    const storedSave = await readSave(services.storage).catch(() => null);
    if (storedSave === null) {
      dispatch(setLoadStatus('failed'));
      return;
    }
    dispatch(startWriteThrough(createSaveWriter(services.storage, storedSave)));
    dispatch(restoreSave(recoverSave(storedSave.save)));
  };
}
