import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {restoreSave} from './saveSlice';

type LoadStatus = 'loading' | 'failed' | 'ready';

interface Session {
  loadStatus: LoadStatus;
  activeProfileId: string | null;
  /** True from a failed write until the next successful one. */
  hasUnsavedData: boolean;
  isSaveToastVisible: boolean;
}

const initialState: Session = {
  loadStatus: 'loading',
  activeProfileId: null,
  hasUnsavedData: false,
  isSaveToastVisible: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setLoadStatus(session, action: PayloadAction<LoadStatus>) {
      session.loadStatus = action.payload;
    },
    activateProfile(session, action: PayloadAction<string>) {
      session.activeProfileId = action.payload;
    },
    reportWriteResult(session, {payload}: PayloadAction<{isSuccess: boolean}>) {
      if (!payload.isSuccess && !session.hasUnsavedData) {
        session.isSaveToastVisible = true;
      }
      session.hasUnsavedData = !payload.isSuccess;
    },
    hideSaveToast(session) {
      session.isSaveToastVisible = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(restoreSave, session => {
      session.loadStatus = 'ready';
    }),
});

export const {
  setLoadStatus,
  activateProfile,
  reportWriteResult,
  hideSaveToast,
} = sessionSlice.actions;
