import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Round} from '../types/round';
import {deleteProfile, replaceRecords} from './saveSlice';
import {activateProfile} from './sessionSlice';

export const roundSlice = createSlice({
  name: 'round',
  initialState: null as Round | null,
  reducers: {
    setRound: (_round, action: PayloadAction<Round>) => action.payload,
  },
  extraReducers: builder =>
    builder
      .addCase(activateProfile, () => null)
      .addCase(deleteProfile, () => null)
      .addCase(replaceRecords, () => null),
});

export const {setRound} = roundSlice.actions;
