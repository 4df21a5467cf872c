import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';

import { LeafSelectionFooter } from '@/components/selection/leaf-selection-footer';
import {
  SelectionContext,
  useSelection,
  type Selection,
} from '@/components/selection/use-selection';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useListArchivedReferencesQuery } from '@/store/api/archive-api';

interface SelectableLeavesProps extends PropsWithChildren {
  leaves: readonly LeafSummary[];
  /** `leaves` are the loaded pages of the archive, all of which can be selected. */
  isArchive?: boolean;
}

/** Takes the place of the tab bar while it is mounted. */
function ListSelectionFooter({
  leaves,
  isArchive,
  selection,
}: SelectableLeavesProps & { selection: Selection }): ReactNode {
  const navigation = useNavigation();
  const { data: archivedLeaves } = useListArchivedReferencesQuery(undefined, { skip: !isArchive });
  useBackHandler(selection.endSelection, useIsFocused());
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);
  return (
    <LeafSelectionFooter
      leaves={leaves}
      allLeaves={archivedLeaves}
      selection={selection}
      onClose={selection.endSelection}
    />
  );
}

/** Lets each `LeafCard` in `children` be swiped, and selected by a long press. */
export function SelectableLeaves({
  leaves,
  isArchive,
  children,
}: SelectableLeavesProps): ReactNode {
  const selection = useSelection();
  if (selection.isActive && leaves.length === 0) selection.endSelection();
  return (
    <>
      <SelectionContext value={selection}>{children}</SelectionContext>
      {selection.isActive && (
        <ListSelectionFooter leaves={leaves} isArchive={isArchive} selection={selection} />
      )}
    </>
  );
}
