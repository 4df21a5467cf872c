import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportRequest } from '@/workflows/import/import-request';

export type QueuedImport = ImportRequest & { id: string };

const initialState: QueuedImport[] = [];

/** The import sheet shows the first request. One that arrives meanwhile waits and is not lost. */
export const importQueueSlice = createSlice({
  name: 'importQueue',
  initialState,
  reducers: {
    importRequested: {
      prepare: (request: ImportRequest) => ({ payload: { ...request, id: nanoid() } }),
      reducer(queue, { payload }: PayloadAction<QueuedImport>) {
        const isRepeat =
          payload.type !== 'images' && queue.some(({ type }) => type === payload.type);
        if (!isRepeat) queue.push(payload);
      },
    },
    importFinished: (queue, action: PayloadAction<string>) =>
      queue.filter(({ id }) => id !== action.payload),
  },
});

export const { importRequested, importFinished } = importQueueSlice.actions;
