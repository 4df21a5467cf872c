import { createAction } from '@reduxjs/toolkit';

import type { TimeContext } from '@/domain/time/date-value';

/** Refetches the queries on screen and reconciles the outputs. The payload is the current time. */
export const dataChanged = createAction<TimeContext>('dataChanged');
