import { TicketIcon } from '@solar-icons/react-native/bold/ticket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { FIXED_COLORS, KIND_COLORS, RADII, SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { createTicketContent } from '@/domain/system/ticket-content';
import {
  findOpenTicketWindows,
  getTicketWindow,
  type TicketWindow,
} from '@/domain/trips/ticket-window';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import { useTimeSelector } from '@/hooks/use-time-selector';

const NOTCH_SIZE = 16;

function TicketDivider(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.divider}>
      <Svg width="100%" height={NOTCH_SIZE} style={StyleSheet.absoluteFill}>
        <Line
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={FIXED_COLORS.white}
          strokeOpacity={0.5}
          strokeDasharray="4 4"
        />
      </Svg>
      <View style={styles.notch} />
      <View style={styles.notch} />
    </View>
  );
}

function TicketCard({ window }: { window: TicketWindow }): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const locale = useLocale();
  const { leafId, title, schedule, fields } = createTicketContent(window, locale);
  const { passengerName } = window.fields;
  const labels = [
    `Ticket for ${title}`,
    passengerName,
    schedule,
    ...fields.map(({ label, value }) => `${label} ${value}`),
  ];
  return (
    <AppPressable
      accessibilityLabel={labels.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Ticket', { leafId })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.text}>
          {title}
        </AppText>
        {passengerName !== null && (
          <AppText variant="captionStrong" numberOfLines={1} style={styles.text}>
            {passengerName}
          </AppText>
        )}
        {schedule !== '' && (
          <AppText variant="caption" style={styles.text}>
            {schedule}
          </AppText>
        )}
      </View>
      <TicketDivider />
      <View style={styles.fields}>
        {fields.slice(0, 2).map(({ label, value }) => (
          <View key={label}>
            <AppText variant="caption" style={styles.text}>
              {label}
            </AppText>
            <AppText variant="heading" style={styles.text}>
              {value}
            </AppText>
          </View>
        ))}
        {fields.length === 0 && (
          <AppText variant="caption" style={styles.text}>
            No seat details yet
          </AppText>
        )}
        <View style={styles.action}>
          <TicketIcon size={18} color={KIND_COLORS.trip} />
          <AppText variant="captionStrong" style={styles.actionText}>
            Show ticket
          </AppText>
        </View>
      </View>
    </AppPressable>
  );
}

/** One card for each trip whose ticket window is open. */
export function TicketCards({ leaves }: { leaves: readonly LeafSummary[] }): ReactNode {
  // A window is a new object on each tick, so the selector returns the leaves, which are stable.
  const trips = useTimeSelector(({ now }) =>
    findOpenTicketWindows(leaves, now).map(({ leaf }) => leaf),
  );
  return trips
    .flatMap((leaf) => getTicketWindow(leaf) ?? [])
    .map((window) => <TicketCard key={window.leaf.id} window={window} />);
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.lg,
    backgroundColor: KIND_COLORS.trip,
  },
  heading: { paddingHorizontal: SPACING.md },
  text: { color: FIXED_COLORS.white },
  divider: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 2,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 20,
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginStart: 'auto',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.white,
  },
  actionText: { color: KIND_COLORS.trip },
}));
