import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { expandFrame } from '@/components/editor/line-picker/line-targets';
import { ScreenshotFrame } from '@/components/import/screenshot-preview';
import { AppPressable } from '@/components/ui/app-pressable';
import type { Frame, RecognizedLine, Screenshot } from '@/domain/images/screenshot';

/** A touch target's share of the image width: 44 points on a typical phone. */
const TARGET_SIZE_RATIO = 1 / 8;
/** These are drawn over any picture, so they do not follow the theme. */
const HIGHLIGHT_COLORS = { outline: '#22C55E', fill: '#22C55E1F', selectedFill: '#22C55E73' };

export interface LineListProps {
  screenshot: Screenshot;
  selectedLines: RecognizedLine[];
  onPressLine: (line: RecognizedLine) => void;
}

function getRelativePosition(frame: Frame, parent: Frame): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * (frame.left - parent.left)) / parent.width}%`,
    top: `${(100 * (frame.top - parent.top)) / parent.height}%`,
    width: `${(100 * frame.width) / parent.width}%`,
    height: `${(100 * frame.height) / parent.height}%`,
  };
}

/** The screenshot, with a button over each recognised line. */
export function LineOverlay({ screenshot, selectedLines, onPressLine }: LineListProps): ReactNode {
  const { lines, width, height } = screenshot;
  const targets = useMemo(() => {
    const frames = lines.map(({ frame }) => frame);
    return frames.map((frame) => expandFrame(frame, frames, width * TARGET_SIZE_RATIO));
  }, [lines, width]);
  return (
    <ScreenshotFrame screenshot={screenshot}>
      {lines.map((line, index) => (
        <AppPressable
          key={index}
          accessibilityLabel={line.text}
          aria-selected={selectedLines.includes(line)}
          onPress={() => onPressLine(line)}
          style={[
            styles.target,
            getRelativePosition(targets[index], { left: 0, top: 0, width, height }),
          ]}
        >
          <View style={getRelativePosition(line.frame, targets[index])}>
            <View style={[styles.highlight, selectedLines.includes(line) && styles.selected]} />
          </View>
        </AppPressable>
      ))}
    </ScreenshotFrame>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: 0, minHeight: 0 },
  highlight: {
    flex: 1,
    marginHorizontal: -4,
    marginVertical: -2.5,
    pointerEvents: 'none',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: HIGHLIGHT_COLORS.outline,
    backgroundColor: HIGHLIGHT_COLORS.fill,
  },
  selected: { borderWidth: 2, backgroundColor: HIGHLIGHT_COLORS.selectedFill },
});
