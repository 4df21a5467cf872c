import type { ReactElement, ReactNode } from 'react';

import type { CollectionProps } from '@/components/collections/collection-props';
import { CollectionSummary } from '@/components/collections/collection-summary';
import { LeafCard } from '@/components/leaf/leaf-card';
import { LeafList } from '@/components/leaf/leaf-list';
import { getReadingMinutes, sortByReadingTime } from '@/domain/collections';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';

function renderLeaf(leaf: LeafSummary): ReactElement {
  const isLengthUnknown = leaf.details !== null && getReadingMinutes(leaf) === null;
  return <LeafCard leaf={leaf} subtitle={isLengthUnknown ? 'Length unknown' : undefined} />;
}

export function ArticleList({ leaves, empty }: CollectionProps): ReactNode {
  const totalMinutes = leaves.reduce((sum, leaf) => sum + (getReadingMinutes(leaf) ?? 0), 0);
  const figures = [
    { label: 'In the pile', value: leaves.length },
    { label: 'Reading time', value: totalMinutes > 0 ? `${totalMinutes} min` : 'Unknown' },
  ];
  const header = <CollectionSummary kind="article" figures={figures} footnote="Shortest first." />;
  return (
    <LeafList
      leaves={sortByReadingTime(leaves)}
      header={leaves.length > 0 ? header : undefined}
      empty={empty}
      renderLeaf={renderLeaf}
    />
  );
}
