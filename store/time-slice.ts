import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TimeContext } from '@/domain/time/date-value';
import { dataChanged } from '@/store/data-changed';

// `createAppStore` replaces this with the clock's reading before anything renders.
const initialState: TimeContext = { now: 0, timeZone: 'UTC', locale: 'en' };

/** The time that screens show. It advances each minute, on foreground and after each write. */
export const timeSlice = createSlice({
  name: 'time',
  initialState,
  reducers: {
    timeUpdated: (_state, action: PayloadAction<TimeContext>) => action.payload,
  },
  extraReducers: (builder) => builder.addCase(dataChanged, (_state, action) => action.payload),
});

export const { timeUpdated } = timeSlice.actions;
