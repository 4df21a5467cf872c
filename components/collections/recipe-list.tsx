import { CheckCircleIcon } from '@solar-icons/react-native/linear/check-circle';
import type { ReactElement, ReactNode } from 'react';

import type { CollectionProps } from '@/components/collections/collection-props';
import { CollectionSummary } from '@/components/collections/collection-summary';
import { useRecordRecipeMade } from '@/components/cook-mode/use-record-recipe-made';
import { useAction } from '@/components/feedback/use-action';
import { CardAction } from '@/components/leaf/card-action';
import { LeafCard } from '@/components/leaf/leaf-card';
import { LeafList } from '@/components/leaf/leaf-list';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { KIND_ICONS } from '@/components/ui/kind-badge';
import { formatMadeCount, getMadeCount } from '@/domain/collections';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';

export function RecipeList({ leaves, empty }: CollectionProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const recordRecipeMade = useRecordRecipeMade();
  const [confirmRecipeMade] = useAction(async (leaf: LeafSummary) => {
    const isConfirmed = await requestConfirmation({
      title: 'Made it?',
      message: leaf.title,
      confirmLabel: 'Yes, I made it',
      cancelLabel: 'Not yet',
      icon: KIND_ICONS.recipe,
    });
    if (isConfirmed) await recordRecipeMade(leaf.id);
  });

  function renderLeaf(leaf: LeafSummary): ReactElement {
    if (leaf.details === null) return <LeafCard leaf={leaf} />;
    return (
      <LeafCard
        leaf={leaf}
        status={formatMadeCount(getMadeCount(leaf))}
        trailing={
          <CardAction
            icon={CheckCircleIcon}
            label="Made it?"
            leafTitle={leaf.title}
            onPress={() => confirmRecipeMade(leaf)}
          />
        }
      />
    );
  }

  const madeCounts = leaves.map(getMadeCount).filter((madeCount) => madeCount > 0);
  const figures = [
    { label: 'Recipes made', value: `${madeCounts.length} of ${leaves.length}` },
    { label: 'Times cooked', value: madeCounts.reduce((sum, madeCount) => sum + madeCount, 0) },
  ];
  const header =
    leaves.length > 0 ? <CollectionSummary kind="recipe" figures={figures} /> : undefined;
  return <LeafList leaves={leaves} header={header} empty={empty} renderLeaf={renderLeaf} />;
}
