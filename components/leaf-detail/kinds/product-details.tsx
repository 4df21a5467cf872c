import type { ReactNode } from 'react';

import { LinkRow } from '@/components/leaf-detail/kinds/link-row';
import type { LeafOfKind } from '@/domain/leaf';

export function ProductDetails({ leaf }: { leaf: LeafOfKind<'product'> }): ReactNode {
  return <LinkRow url={leaf.fields.storeUrl} kind={leaf.kind} />;
}
