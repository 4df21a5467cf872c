import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { CheckCard } from '@/components/leaf-detail/check-card';
import { AppText } from '@/components/ui/app-text';
import { showToast } from '@/components/ui/toast';
import { getLeafSubtitle } from '@/domain/presentation/leaf-subtitle';
import { joinTextParts } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import { useListSimilarLeafViewsQuery } from '@/store/api/leaf-api';
import { keepBothLeaves, mergeSimilarLeaves } from '@/workflows/updates/similar-leaves';

/** Asks whether the leaf is the same plan as each leaf that an import without review found similar. */
export function SimilarLeafCards({ leafId }: { leafId: string }): ReactNode {
  const time = useCurrentTime();
  const navigation = useAppNavigation();
  const { currentData: similarLeaves = [] } = useListSimilarLeafViewsQuery(leafId);
  const runMerge = useWorkflow(mergeSimilarLeaves);
  const [keepBoth] = useAction(useWorkflow(keepBothLeaves));
  const [mergeLeaves] = useAction(async (otherLeafId: string) => {
    const mergedLeafId = await runMerge(leafId, otherLeafId);
    if (mergedLeafId !== leafId) {
      navigation.dispatch(StackActions.replace('Leaf', { leafId: mergedLeafId }));
    }
    showToast({ message: 'They’re one leaf now' });
  });

  return similarLeaves.map(({ otherLeaf, changeTexts }) => (
    <CheckCard
      key={otherLeaf.id}
      title={`Is this the same plan as “${otherLeaf.title}”?`}
      caption={getLeafSubtitle(otherLeaf, time)}
      confirmAction={{ label: 'Yes, update', onPress: () => mergeLeaves(otherLeaf.id) }}
      otherAction={{ label: 'Keep both', onPress: () => keepBoth(leafId, otherLeaf.id) }}
    >
      {changeTexts.length > 0 && <AppText variant="detail">{joinTextParts(changeTexts)}</AppText>}
    </CheckCard>
  ));
}
