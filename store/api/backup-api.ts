import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import { isDeviceBackupPromptDue } from '@/workflows/backup/device-backup';

const backupApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    isDeviceBackupPromptDue: build.query<boolean, void>({
      queryFn: createQueryFn(isDeviceBackupPromptDue),
      providesTags: ['Database'],
    }),
  }),
});

export const { useIsDeviceBackupPromptDueQuery } = backupApi;
