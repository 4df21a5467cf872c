import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { withDelay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Greater than the platforms' touch slop, so that a gesture in the content activates first. */
const ACTIVATION_DISTANCE = 16;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;
/** The time that `onClose` has to close the sheet before it slides back. */
const RETURN_DELAY_MS = 200;

interface SheetDragAreaProps extends ViewProps {
  dragOffset: SharedValue<number>;
  isEnabled: boolean;
  onClose: () => void;
}

/** A view in which a downward drag moves the sheet, and a long or fast one calls `onClose`. */
export function SheetDragArea({
  dragOffset,
  isEnabled,
  onClose,
  ...viewProps
}: SheetDragAreaProps): ReactNode {
  const requestClose = (): void => onClose();
  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetY: ACTIVATION_DISTANCE,
    failOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const shouldClose =
        !canceled && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
      dragOffset.set(withDelay(shouldClose ? RETURN_DELAY_MS : 0, withTiming(0)));
      if (shouldClose) scheduleOnRN(requestClose);
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
