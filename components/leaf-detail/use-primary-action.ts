import { useMemo } from 'react';

import { useActionRunner } from '@/components/leaf-detail/use-action-runner';
import { ACTION_ICONS } from '@/components/leaf/action-icons';
import type { SheetAction } from '@/components/ui/action-sheet';
import type { ButtonAction } from '@/components/ui/button-props';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getPrimaryAction, listLeafActions, type LeafAction } from '@/domain/leaves/primary-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLocale } from '@/hooks/use-locale';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { splitTextLinks } from '@/workflows/leaf-actions/text-links';

function useTextLinkActions({ details }: LeafSummary): LeafAction[] {
  const locale = useLocale();
  const text = details?.kind === 'note' ? details.fields.text : '';
  return useMemo(
    () => splitTextLinks(text, locale).flatMap(({ action }) => action ?? []),
    [text, locale],
  );
}

/** Returns the props of a button. A leaf whose details are redacted opens instead. */
export function usePrimaryAction(
  leaf: LeafSummary,
  onCompleted?: (action: LeafAction) => void,
): ButtonAction & { isLoading: boolean } {
  const navigation = useAppNavigation();
  const textLinkActions = useTextLinkActions(leaf);
  const action = useTimeSelector(({ now }) => getPrimaryAction(leaf, now, textLinkActions));
  const [startAction, isLoading] = useActionRunner(leaf.id, onCompleted);
  const onPress = (): void =>
    action === null ? navigation.navigate('Leaf', { leafId: leaf.id }) : startAction(action);
  return { label: action?.label ?? 'Open', onPress, isLoading };
}

/** Returns the menu rows of the actions that are not primary now. The menu has its own "Copy". */
export function useSecondaryActions(leaf: LeafSummary): SheetAction[] {
  const { now } = useCurrentTime();
  const [startAction] = useActionRunner(leaf.id);
  return listLeafActions(leaf, now, useTextLinkActions(leaf))
    .filter(({ type }, index) => index > 0 && type !== 'copy')
    .map((action) => ({
      label: action.label,
      icon: ACTION_ICONS[action.type],
      iconColor: KIND_COLORS[leaf.kind],
      onPress: () => startAction(action),
    }));
}
