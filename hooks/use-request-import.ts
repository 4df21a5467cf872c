import { useCallback } from 'react';

import { useAppDispatch } from '@/hooks/use-app-dispatch';
import { importRequested } from '@/store/import-queue-slice';
import type { ImportRequest } from '@/workflows/import/import-request';

export function useRequestImport(): (request: ImportRequest) => void {
  const dispatch = useAppDispatch();
  return useCallback((request) => void dispatch(importRequested(request)), [dispatch]);
}
