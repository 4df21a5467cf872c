import type { BillingProduct } from '@/services/billing';
import { createQueryFn } from '@/store/api/create-query-fn';
import { deviceApi } from '@/store/api/device-api';
import { listProducts } from '@/workflows/billing';

const billingApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    // No tag: closing the store's payment sheet is a foreground, which must not reload the prices.
    listProducts: build.query<BillingProduct[], void>({ queryFn: createQueryFn(listProducts) }),
  }),
});

export const { useListProductsQuery } = billingApi;
