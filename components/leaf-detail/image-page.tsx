import { AltArrowLeftIcon } from '@solar-icons/react-native/linear/alt-arrow-left';
import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZoomableImage } from '@/components/leaf-detail/zoomable-image';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import type { Screenshot } from '@/domain/images/screenshot';
import { formatTimestamp } from '@/domain/time/relative-time';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useCurrentTime } from '@/hooks/use-current-time';

interface ImagePageProps {
  screenshots: Screenshot[];
  initialIndex: number;
}

export function ImagePage({ screenshots, initialIndex }: ImagePageProps): ReactNode {
  const time = useCurrentTime();
  const paddingBottom = useBottomInset();
  const [index, setIndex] = useState(initialIndex);
  const screenshot = screenshots[index];
  const hasSeveral = screenshots.length > 1;
  const title = hasSeveral ? `Screenshot ${index + 1} of ${screenshots.length}` : 'Screenshot';
  const verb = screenshot.isCaptureTimeEstimated ? 'Caught' : 'Taken';

  return (
    <Screen isFullWidth header={<ScreenHeader isModal title={title} />}>
      <ZoomableImage screenshot={screenshot} accessibilityLabel={title} />
      <View style={[styles.footer, { paddingBottom }]}>
        {hasSeveral && (
          <IconButton
            icon={AltArrowLeftIcon}
            accessibilityLabel="Previous screenshot"
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
        )}
        <AppText variant="detail" color="textSecondary" align="center" style={styles.caption}>
          {`${verb} ${formatTimestamp(screenshot.capturedAt, time)}`}
        </AppText>
        {hasSeveral && (
          <IconButton
            icon={AltArrowRightIcon}
            accessibilityLabel="Next screenshot"
            isDisabled={index === screenshots.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.md,
  },
  caption: { flex: 1 },
});
