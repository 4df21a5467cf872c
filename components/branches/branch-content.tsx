import type { ReactNode } from 'react';

import { BranchEmptyState } from '@/components/branches/branch-empty-state';
import { ArticleList } from '@/components/collections/article-list';
import { CodeList } from '@/components/collections/code-list';
import { PlaceCollection } from '@/components/collections/place-collection';
import { ProductList } from '@/components/collections/product-list';
import { RecipeList } from '@/components/collections/recipe-list';
import { LeafList } from '@/components/leaf/leaf-list';
import type { BranchGroup } from '@/domain/branches/branch-groups';

export function BranchContent({ group }: { group: BranchGroup }): ReactNode {
  const listProps = { leaves: group.leaves, empty: <BranchEmptyState branch={group} /> };
  switch (group.kind) {
    case 'recipe':
      return <RecipeList {...listProps} />;
    case 'place':
      return <PlaceCollection {...listProps} />;
    case 'product':
      return <ProductList {...listProps} />;
    case 'article':
      return <ArticleList {...listProps} />;
    case 'code':
      return <CodeList {...listProps} />;
    default:
      return <LeafList {...listProps} />;
  }
}
