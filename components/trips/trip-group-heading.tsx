import { RouteIcon } from '@solar-icons/react-native/bold/route';
import { PenIcon } from '@solar-icons/react-native/linear/pen';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { formatTripGroupDates } from '@/components/trips/trip-group-text';
import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { IconButton } from '@/components/ui/icon-button';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { getKindTint, KIND_COLORS, RADII, SPACING } from '@/constants/theme';
import { MAX_TITLE_LENGTH } from '@/domain/leaves/draft';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import { renameTripGroup, type TripGroupView } from '@/workflows/trips/trip-groups';

export function TripGroupHeading({ group }: { group: TripGroupView }): ReactNode {
  const time = useCurrentTime();
  const [isRenaming, setIsRenaming] = useState(false);
  const runRename = useWorkflow(renameTripGroup);
  const [saveName] = useAction(async (name: string) => {
    // Storing an unchanged derived name would keep it after its leg became sensitive.
    if (name !== group.name) await runRename(group.id, name);
    setIsRenaming(false);
  });

  return (
    <View style={styles.heading}>
      <IconBadge icon={RouteIcon} color={KIND_COLORS.trip} size={48} />
      <View style={styles.text}>
        <AppText accessibilityRole="header" variant="title">
          {group.name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {formatTripGroupDates(group, time)}
        </AppText>
      </View>
      <IconButton
        icon={PenIcon}
        accessibilityLabel="Rename twig"
        onPress={() => setIsRenaming(true)}
      />
      <TextPromptSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename twig"
        label="Name"
        initialText={group.name}
        placeholder="Named after where you’re going"
        maxLength={MAX_TITLE_LENGTH}
        submitLabel="Save name"
        onSubmit={saveName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: getKindTint('trip'),
  },
  text: { flex: 1 },
});
