import { useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAction } from '@/components/feedback/use-action';
import { useBatchChange } from '@/components/selection/use-batch-change';
import { AppText } from '@/components/ui/app-text';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { SPACING } from '@/constants/theme';

const ARCHIVE_DISTANCE = 96;

interface SwipeToArchiveProps extends PropsWithChildren {
  leafId: string;
  isEnabled: boolean;
}

/** It is as wide as the card, so a completed swipe moves the whole card out. */
function renderHint(): ReactNode {
  return (
    <View aria-hidden style={styles.hint}>
      <LeafGlyph tone="expiring" size={26} rotation={125} />
      <AppText variant="captionStrong" tone="expiring">
        Let fall
      </AppText>
    </View>
  );
}

/** A swipe to the left archives the leaf. Selection offers the same without a gesture. */
export function SwipeToArchive({ leafId, isEnabled, children }: SwipeToArchiveProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const applyChange = useBatchChange();
  const [startArchival] = useAction(() =>
    applyChange([leafId], { type: 'archive' }).finally(() => swipeableRef.current?.close()),
  );
  // The list reuses this row for another leaf.
  useLayoutEffect(() => swipeableRef.current?.reset(), [leafId]);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={ARCHIVE_DISTANCE}
      // A drag to the right belongs to the system's back gesture.
      dragOffsetFromLeft={Number.MAX_SAFE_INTEGER}
      renderRightActions={renderHint}
      onSwipeableWillOpen={() => startArchival()}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingEnd: SPACING.sm,
  },
});
