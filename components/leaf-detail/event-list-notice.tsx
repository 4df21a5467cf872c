import { CalendarAddIcon } from '@solar-icons/react-native/bold/calendar-add';
import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { countUpcomingDates } from '@/domain/editing/draft-list';
import type { UncertainField } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { formatCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useWorkflow } from '@/hooks/use-workflow';
import { createConfirmationEdit } from '@/workflows/editing/uncertain-field-edit';
import { editLeaf } from '@/workflows/leaves/leaf-commands';

/** Opens the checklist of a note that an unreviewed import saved for several events. */
export function EventListNotice({ leaf, field }: { leaf: Leaf; field: UncertainField }): ReactNode {
  const navigation = useAppNavigation();
  const dateCount = useTimeSelector(({ now }) => countUpcomingDates(field, now));
  const [saveEdit] = useAction(useWorkflow(editLeaf));
  const dismissNotice = (): void =>
    saveEdit(leaf.id, createConfirmationEdit(leaf, field.fieldName));
  if (dateCount === 0)
    return (
      <NoticeBanner message="The dates in this screenshot have passed." onDismiss={dismissNotice} />
    );

  const openChecklist = (): void =>
    navigation.navigate('Leaf', { leafId: leaf.id, draftOffer: { contentHash: null } });
  return (
    <NoticeBanner
      tone="due"
      icon={CalendarAddIcon}
      title={`${formatCount(dateCount, 'date')} found`}
      message="Turn the ones you need into leaves of their own."
      action={{ label: 'Choose dates', onPress: openChecklist }}
      onDismiss={dismissNotice}
    />
  );
}
