import { SkipNextIcon } from '@solar-icons/react-native/bold/skip-next';
import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { SettingsRow } from '@/components/ui/settings-row';
import { showToast } from '@/components/ui/toast';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import type { LeafPeriod } from '@/domain/leaves/leaf-period';
import { formatDateValue } from '@/domain/time/date-format';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useWorkflow } from '@/hooks/use-workflow';
import { editLeaf } from '@/workflows/leaves/leaf-commands';

interface SkipOccurrenceRowProps {
  leaf: LeafOfKind<'event'>;
  current: LeafPeriod;
  next: LeafPeriod;
}

/** Skips the `current` occurrence of a weekly event by making `next` its first. */
export function SkipOccurrenceRow({ leaf, current, next }: SkipOccurrenceRowProps): ReactNode {
  const dateText = useTimeSelector((time) =>
    formatDateValue({ ...current.start, time: null }, time),
  );
  const runEdit = useWorkflow(editLeaf);
  const [startUndo] = useAction(runEdit);
  const [startSkip] = useAction(async () => {
    const edited = { ...leaf, fields: { ...leaf.fields, ...next } };
    await runEdit(leaf.id, { original: leaf, edited });
    const onPress = (): void => startUndo(leaf.id, { original: edited, edited: leaf });
    showToast({ message: `${dateText} is skipped`, action: { label: 'Undo', onPress } });
  });
  return (
    <SettingsRow
      icon={SkipNextIcon}
      iconColor={KIND_COLORS.event}
      label="Skip once"
      value={dateText}
      onPress={startSkip}
    />
  );
}
