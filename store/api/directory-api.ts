import { createQueryFn } from '@/store/api/create-query-fn';
import { deviceApi } from '@/store/api/device-api';

const directoryApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    /** Fails when the directory of `bookmark` cannot be read. */
    checkDirectoryAccess: build.query<null, string>({
      queryFn: createQueryFn(async ({ services }, bookmark: string) => {
        await services.system.directoryWatcher?.listFiles(bookmark);
        return null;
      }),
      providesTags: ['Device'],
    }),
  }),
});

export const { useCheckDirectoryAccessQuery } = directoryApi;
