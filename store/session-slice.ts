import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppStatus } from '@/services/app-state';

interface SessionState {
  appStatus: AppStatus;
  unlockedLeafIds: string[];
}

const initialState: SessionState = { appStatus: 'active', unlockedLeafIds: [] };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    appStatusChanged(state, action: PayloadAction<AppStatus>) {
      state.appStatus = action.payload;
      // The biometric prompt itself makes the app inactive, so only the background relocks.
      if (action.payload === 'background') state.unlockedLeafIds = [];
    },
    leafUnlocked(state, action: PayloadAction<string>) {
      if (state.appStatus !== 'background') state.unlockedLeafIds.push(action.payload);
    },
  },
});

export const { appStatusChanged, leafUnlocked } = sessionSlice.actions;
