import { ArchiveIcon } from '@solar-icons/react-native/bold/archive';
import { ChatRoundDotsIcon } from '@solar-icons/react-native/bold/chat-round-dots';
import { LeafIcon } from '@solar-icons/react-native/bold/leaf';
import { ScannerIcon } from '@solar-icons/react-native/bold/scanner';
import { SettingsIcon } from '@solar-icons/react-native/bold/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { EdgeFade } from '@/components/ui/edge-fade';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const HEIGHT = 52;

const TABS = [
  { name: 'Home', label: 'Home', icon: LeafIcon },
  { name: 'Archive', label: 'The ground', icon: ArchiveIcon },
  { name: 'Question', label: 'Ask', icon: ChatRoundDotsIcon },
  { name: 'Settings', label: 'Settings', icon: SettingsIcon },
] as const;
type TabName = (typeof TABS)[number]['name'];

interface TabBarProps {
  activeTab: string;
  onTabPress: (name: TabName) => void;
  onImportPress: () => void;
  onImportLongPress: () => void;
}

/** Returns the bottom padding that keeps a tab's content clear of the floating bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + HEIGHT + SPACING.md;
}

/** Hides the content that scrolls between and under the pills. */
function TabBarBackground({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.background}>
      <EdgeFade edge="bottom" />
      <View style={{ height, backgroundColor: colors.background }} />
    </View>
  );
}

export function TabBar({
  activeTab,
  onTabPress,
  onImportPress,
  onImportLongPress,
}: TabBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <>
      <TabBarBackground height={bottom + HEIGHT} />
      <View style={[styles.bar, { bottom }]}>
        <AppPressable
          accessibilityLabel="Catch"
          accessibilityHint="Turns your newest screenshot into a leaf"
          onPress={onImportPress}
          onLongPress={onImportLongPress}
          style={[styles.pill, styles.importButton]}
        >
          <ScannerIcon size={22} color={colors.onPrimary} />
          <AppText variant="button" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            Catch
          </AppText>
        </AppPressable>
        <View accessibilityRole="tablist" style={[styles.pill, styles.tabs]}>
          {TABS.map(({ name, label, icon: TabIcon }) => {
            const isActive = name === activeTab;
            return (
              <AppPressable
                key={name}
                accessibilityRole="tab"
                accessibilityLabel={label}
                aria-selected={isActive}
                onPress={() => onTabPress(name)}
                style={styles.tab}
              >
                <View style={[styles.disc, isActive && styles.activeDisc]}>
                  <TabIcon size={22} color={isActive ? colors.primary : colors.onPrimary} />
                </View>
              </AppPressable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { position: 'absolute', bottom: 0, width: '100%' },
  bar: {
    position: 'absolute',
    width: '90%',
    minWidth: 300,
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  importButton: { gap: SPACING.sm, paddingStart: 14, paddingEnd: SPACING.md },
  tabs: { flexShrink: 1, paddingHorizontal: 2 },
  tab: { width: 48, height: HEIGHT, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: 9, borderRadius: RADII.pill, backgroundColor: colors.primary },
  activeDisc: { backgroundColor: colors.onPrimary },
}));
