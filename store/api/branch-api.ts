import { listBranches } from '@/database/branch-repository';
import type { Branch } from '@/domain/branch';
import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';

const branchApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listBranches: build.query<Branch[], void>({
      queryFn: createQueryFn(({ database }) => listBranches(database)),
      providesTags: ['Database'],
    }),
  }),
});

export const { useListBranchesQuery } = branchApi;
