import { createQueryFn } from '@/store/api/create-query-fn';
import { deviceApi } from '@/store/api/device-api';

const reminderApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    canScheduleExactAlarms: build.query<boolean, void>({
      queryFn: createQueryFn(({ services }) => services.notifier.canScheduleExactAlarms()),
      providesTags: ['Device'],
    }),
  }),
});

export const { useCanScheduleExactAlarmsQuery } = reminderApi;
