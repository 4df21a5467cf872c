import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';

import type { QueryResult } from '@/hooks/query-result';
import { useServices } from '@/hooks/use-services';
import type { PhotoAsset } from '@/services/screenshot-query';
import {
  useGetLibrarySnapshotQuery,
  useListNewScreenshotsQuery,
} from '@/store/api/bulk-import-api';
import { useGetPermissionsQuery } from '@/store/api/permission-api';

interface NewScreenshotsResult extends QueryResult<PhotoAsset[]> {
  /** Without full access, `data` is empty whatever the library holds. */
  hasFullAccess: boolean;
}

/** Follows the screenshots in the photo library that were never imported or dismissed. */
export function useNewScreenshots(): NewScreenshotsResult {
  const { photoLibrary } = useServices();
  const hasFullAccess = useGetPermissionsQuery().data?.photos === 'granted';
  const { data: snapshot, isError: isLibraryError, refetch } = useGetLibrarySnapshotQuery();
  const { data, isError } = useListNewScreenshotsQuery(snapshot ?? skipToken);
  // On iOS, adding a listener prompts unless access is decided.
  useEffect(
    () => (hasFullAccess ? photoLibrary.addChangeListener(() => void refetch()) : undefined),
    [hasFullAccess, photoLibrary, refetch],
  );
  return { data, isError: isError || isLibraryError, refetch, hasFullAccess };
}
