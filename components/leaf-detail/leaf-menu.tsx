import { MenuDotsIcon } from '@solar-icons/react-native/bold/menu-dots';
import { useState, type ReactNode } from 'react';

import { MoveLeafSheet } from '@/components/branches/move-leaf-sheet';
import { PrivacySheet } from '@/components/leaf-detail/privacy-sheet';
import { Translation } from '@/components/leaf-detail/translation';
import { useAnyTierActions } from '@/components/leaf-detail/use-any-tier-actions';
import { useContentActions } from '@/components/leaf-detail/use-content-actions';
import { useEditActions } from '@/components/leaf-detail/use-edit-actions';
import { useSecondaryActions } from '@/components/leaf-detail/use-primary-action';
import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { createUnredactedSummary } from '@/domain/leaves/leaf-summary';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';

type SheetName = 'menu' | 'move' | 'privacy' | 'translation';

export function LeafMenu({ view: { leaf, summary } }: { view: GrantedLeafView }): ReactNode {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { now } = useCurrentTime();
  const actions = [
    ...useSecondaryActions(createUnredactedSummary(leaf, now)),
    ...useEditActions(leaf, setSheetName),
    ...useContentActions(leaf, setSheetName),
    ...useAnyTierActions(summary),
  ];

  function getSheetProps(name: SheetName): { isOpen: boolean; onClose: () => void } {
    return { isOpen: sheetName === name, onClose: () => setSheetName(null) };
  }

  return (
    <>
      <IconButton
        icon={MenuDotsIcon}
        accessibilityLabel="More actions"
        onPress={() => setSheetName('menu')}
      />
      <ActionSheet {...getSheetProps('menu')} title={summary.title} actions={actions} />
      <MoveLeafSheet {...getSheetProps('move')} leafId={leaf.id} />
      <PrivacySheet {...getSheetProps('privacy')} leaf={leaf} />
      <Sheet {...getSheetProps('translation')} title="Translation">
        <Translation leafId={leaf.id} />
      </Sheet>
    </>
  );
}
