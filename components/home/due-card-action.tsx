import type { ReactNode } from 'react';

import { useActionRunner } from '@/components/leaf-detail/use-action-runner';
import { ACTION_ICONS } from '@/components/leaf/action-icons';
import { CardAction } from '@/components/leaf/card-action';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { getPrimaryAction, type LeafAction } from '@/domain/leaves/primary-action';
import { useTimeSelector } from '@/hooks/use-time-selector';

/** A card has room for one word. Of the kinds that become due, only a parcel has a link. */
const SHORT_LABELS: Partial<Record<LeafAction['type'], string>> = {
  calendar: 'Calendar',
  ticket: 'Ticket',
  copy: 'Copy',
  edit: 'Edit',
  link: 'Track',
  search: 'Search',
};

function DueCardAction({ leaf, action }: { leaf: LeafSummary; action: LeafAction }): ReactNode {
  const [startAction] = useActionRunner(leaf.id);
  return (
    <CardAction
      icon={ACTION_ICONS[action.type]}
      label={SHORT_LABELS[action.type] ?? action.label}
      leafTitle={leaf.title}
      onPress={() => startAction(action)}
    />
  );
}

/** Returns the primary action of a due leaf for the `trailing` slot of its card, or null. */
export function useDueCardAction(leaf: LeafSummary): ReactNode {
  const action = useTimeSelector(({ now }) =>
    getLeafState(leaf, now) === 'due' ? getPrimaryAction(leaf, now) : null,
  );
  return action && <DueCardAction leaf={leaf} action={action} />;
}
