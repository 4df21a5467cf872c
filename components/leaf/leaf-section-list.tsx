import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { UNANCHORED_SCROLL } from '@/components/leaf/leaf-list';
import { SelectableLeaves } from '@/components/selection/selectable-leaves';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { CONTENT_COLUMN } from '@/constants/theme';
import type { SectionRow } from '@/domain/presentation/leaf-sections';

interface LeafSectionListProps extends FlashListProps<SectionRow> {
  /** The list returns to its top when this changes. */
  scrollResetKey?: string | null;
  paddingHorizontal?: number;
  isArchive?: boolean;
}

/** The list of a tab: section headings and leaves in a centred column, clear of the tab bar. */
export function LeafSectionList({
  scrollResetKey,
  paddingHorizontal,
  isArchive,
  ...listProps
}: LeafSectionListProps): ReactNode {
  const paddingBottom = useTabBarClearance();
  const listRef = useRef<FlashListRef<SectionRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);
  const leaves = (listProps.data ?? []).filter((row) => row.type === 'leaf').map((row) => row.leaf);

  return (
    <SelectableLeaves leaves={leaves} isArchive={isArchive}>
      <FlashList
        ref={listRef}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={UNANCHORED_SCROLL}
        contentContainerStyle={{ ...CONTENT_COLUMN, paddingHorizontal, paddingBottom }}
        {...listProps}
      />
    </SelectableLeaves>
  );
}
