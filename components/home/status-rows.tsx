import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { BulkProgress } from '@/components/bulk-import/bulk-progress';
import { useBulkStatus } from '@/components/bulk-import/use-bulk-status';
import { useNewScreenshots } from '@/components/bulk-import/use-new-screenshots';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { LEAF_FILTERS } from '@/domain/leaves/leaf-filters';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatUncertainCount, formatUnreviewedCount } from '@/domain/presentation/import-findings';
import { formatCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface StatusRowProps extends PropsWithChildren {
  /** Shown unless there are `children`, which take a whole line. */
  label?: string;
  tone?: Tone;
  onPress: () => void;
}

function StatusRow({ label, tone, onPress, children }: StatusRowProps): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  return (
    <AppPressable
      onPress={onPress}
      style={[
        styles.row,
        tone && { backgroundColor: tones[tone].fill },
        children !== undefined && styles.wholeLine,
      ]}
    >
      <View style={styles.content}>
        {children ?? (
          <AppText variant="label" tone={tone}>
            {label}
          </AppText>
        )}
      </View>
      <AltArrowRightIcon size={16} color={tone ? tones[tone].text : colors.textSecondary} />
    </AppPressable>
  );
}

/** An unfinished bulk import replaces the count of new screenshots, which it is reducing. */
function ImportRows(): ReactNode {
  const navigation = useAppNavigation();
  const status = useBulkStatus();
  const newCount = useNewScreenshots().data?.length ?? 0;
  const openImport = (): void => navigation.navigate('BulkImport');

  if (status === 'running' || status === 'stopped') {
    return (
      <StatusRow onPress={openImport}>
        <BulkProgress isRunning={status === 'running'} />
      </StatusRow>
    );
  }
  return (
    <>
      {status === 'finished' && (
        <StatusRow label="See your catch" tone="pending" onPress={openImport} />
      )}
      {newCount > 0 && (
        <StatusRow
          label={formatCount(newCount, 'new screenshot')}
          onPress={() => navigation.navigate('NewScreenshots')}
        />
      )}
    </>
  );
}

/** What waits for the user. Short rows share a line, so that the leaves stay in view. */
export function StatusRows({ activeLeaves }: { activeLeaves: readonly LeafSummary[] }): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const uncertainCount = activeLeaves.filter(LEAF_FILTERS.uncertain).length;
  const unreviewedCount = activeLeaves.filter(LEAF_FILTERS.unreviewed).length;
  return (
    <View style={styles.rows}>
      {uncertainCount > 0 && (
        <StatusRow
          label={formatUncertainCount(uncertainCount)}
          tone="due"
          onPress={() => navigation.navigate('FilteredLeaves', { filterName: 'uncertain' })}
        />
      )}
      {unreviewedCount > 0 && (
        <StatusRow
          label={formatUnreviewedCount(unreviewedCount)}
          onPress={() => navigation.navigate('UnreviewedLeaves')}
        />
      )}
      <ImportRows />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  row: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    paddingStart: SPACING.gap,
    borderRadius: RADII.md,
    backgroundColor: colors.surfaceStrong,
  },
  wholeLine: { width: '100%', gap: SPACING.gap },
  content: { flexGrow: 1, flexShrink: 1 },
}));
