import type { ReactNode } from 'react';

import type { SimilarEventChoice } from '@/components/import/use-review-actions';
import { AppText } from '@/components/ui/app-text';
import { KIND_ICONS } from '@/components/ui/kind-badge';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafSubtitle } from '@/domain/presentation/leaf-subtitle';
import { useCurrentTime } from '@/hooks/use-current-time';

interface SimilarEventSheetProps {
  event: LeafSummary;
  onChoose: (choice: SimilarEventChoice) => void;
  onClose: () => void;
}

export function SimilarEventSheet({ event, onChoose, onClose }: SimilarEventSheetProps): ReactNode {
  const time = useCurrentTime();

  function submitChoice(choice: SimilarEventChoice): void {
    onClose();
    onChoose(choice);
  }

  return (
    <Sheet isOpen title="Is this the same event?" onClose={onClose}>
      <AppText color="textSecondary">
        You already have a leaf like this one. Update it with the new details, or keep both.
      </AppText>
      <SettingsGroup>
        <SettingsRow
          label={event.title}
          description={getLeafSubtitle(event, time)}
          icon={KIND_ICONS.event}
          iconColor={KIND_COLORS.event}
        />
      </SettingsGroup>
      <PrimaryButton label="Update" onPress={() => submitChoice({ targetLeafId: event.id })} />
      <SecondaryButton label="Keep both" onPress={() => submitChoice({})} />
    </Sheet>
  );
}
