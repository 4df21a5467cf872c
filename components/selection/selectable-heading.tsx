import { use, type ReactNode } from 'react';

import { SelectionContext } from '@/components/selection/use-selection';
import { SectionHeading } from '@/components/ui/section-heading';

/** A heading whose link starts selection in the enclosing list. */
export function SelectableHeading({ title }: { title: string }): ReactNode {
  const selection = use(SelectionContext);
  const action = selection?.isActive
    ? { label: 'Cancel', onPress: selection.endSelection }
    : { label: 'Select', onPress: () => selection?.selectIds([]) };
  return <SectionHeading title={title} action={action} />;
}
