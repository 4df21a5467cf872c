import { useCallback } from 'react';

import { useAppDispatch } from '@/hooks/use-app-dispatch';
import { importRequested, type ImportRequest } from '@/store/import-queue-slice';

export function useRequestImport(): (request: ImportRequest) => void {
  const dispatch = useAppDispatch();
  return useCallback((request) => void dispatch(importRequested(request)), [dispatch]);
}
