import type { ReactElement } from 'react';

import type { LeafSummary } from '@/domain/leaves/leaf-summary';

export interface CollectionProps {
  leaves: readonly LeafSummary[];
  /** Shown when there are no leaves. */
  empty: ReactElement;
}
