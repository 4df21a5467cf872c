import { MaximizeIcon } from '@solar-icons/react-native/linear/maximize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreeAccessNotice } from '@/components/leaf-detail/free-access-notice';
import { HeaderImage } from '@/components/leaf-detail/header-image';
import { KindDetails } from '@/components/leaf-detail/kinds/kind-details';
import { LastUpdateNote } from '@/components/leaf-detail/last-update-note';
import { LeafLayout } from '@/components/leaf-detail/leaf-layout';
import { LeafMenu } from '@/components/leaf-detail/leaf-menu';
import { LeafNotices } from '@/components/leaf-detail/leaf-notices';
import { ScheduleTimeline } from '@/components/leaf-detail/schedule-timeline';
import { usePrimaryAction } from '@/components/leaf-detail/use-primary-action';
import { TripLinks } from '@/components/trips/trip-links';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { KIND_LABELS } from '@/constants/kind-labels';
import { FIXED_COLORS, RADII, SPACING } from '@/constants/theme';
import { formatCalendarDay } from '@/domain/date-format';
import type { TimeContext } from '@/domain/date-value';
import { getKeyFigure } from '@/domain/key-figure';
import { getLeafStatusText, isDateMissing } from '@/domain/leaf-status';
import type { LeafSummary } from '@/domain/leaf-summary';
import { capitalizeText, joinTextParts } from '@/domain/text-format';
import { createUnredactedSummary } from '@/domain/unredacted-summary';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSetting } from '@/hooks/use-setting';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';

function getSubtitle(leaf: LeafSummary, time: TimeContext): string {
  const { details, period } = leaf;
  if (details?.kind !== 'trip') {
    return joinTextParts([
      KIND_LABELS[leaf.kind],
      !isDateMissing(leaf) && getLeafStatusText(leaf, time),
    ]);
  }
  const { flightNumber, mode } = details.fields;
  return joinTextParts([
    flightNumber ?? capitalizeText(mode),
    period && formatCalendarDay(period.start.date, time),
  ]);
}

function ImageButton({ view: { leaf, screenshots } }: { view: GrantedLeafView }): ReactNode {
  const navigation = useAppNavigation();
  const imageCount = screenshots.length;
  const screenshotIndex = screenshots.findIndex(({ imagePath }) => imagePath === leaf.imagePath);
  return (
    <AppPressable
      accessibilityLabel={imageCount > 1 ? `View ${imageCount} screenshots` : 'View screenshot'}
      onPress={() => navigation.navigate('Image', { leafId: leaf.id, screenshotIndex })}
      style={styles.imageButton}
    >
      <HeaderImage path={leaf.imagePath}>
        <View style={styles.imageBadge}>
          {imageCount > 1 && (
            <AppText variant="captionStrong" style={styles.imageCount}>
              {imageCount}
            </AppText>
          )}
          <MaximizeIcon size={16} strokeWidth={2} color={FIXED_COLORS.white} />
        </View>
      </HeaderImage>
    </AppPressable>
  );
}

export function LeafPage({ view }: { view: GrantedLeafView }): ReactNode {
  const { leaf } = view;
  const time = useCurrentTime();
  const isPro = useSetting('isPro');
  const summary = createUnredactedSummary(leaf);
  const primaryAction = usePrimaryAction(summary);
  return (
    <LeafLayout
      kind={leaf.kind}
      title={leaf.title}
      subtitle={getSubtitle(summary, time)}
      image={<ImageButton view={view} />}
      menu={<LeafMenu view={view} />}
      footer={
        <ScreenFooter figure={getKeyFigure(leaf, time)}>
          <PrimaryButton {...primaryAction} />
        </ScreenFooter>
      }
    >
      <LeafNotices leaf={leaf} />
      <KindDetails leaf={leaf} />
      <LastUpdateNote leaf={leaf} />
      {!isPro && <FreeAccessNotice leaf={leaf} />}
      <ScheduleTimeline leaf={leaf} />
      {leaf.kind === 'trip' && <TripLinks leaf={leaf} />}
    </LeafLayout>
  );
}

const styles = StyleSheet.create({
  imageButton: { alignSelf: 'center' },
  imageBadge: {
    position: 'absolute',
    end: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  imageCount: { marginHorizontal: SPACING.xs, color: FIXED_COLORS.white },
});
