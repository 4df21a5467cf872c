import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { OptionCard } from '@/components/ui/option-card';
import { SectionHeading } from '@/components/ui/section-heading';
import { SPACING } from '@/constants/theme';

interface OptionGridProps<Value extends string> {
  title: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  maxColumnCount: number;
  onSelect: (value: Value) => void;
  renderPreview: (value: Value) => ReactNode;
}

export function OptionGrid<Value extends string>({
  title,
  values,
  labels,
  selectedValue,
  maxColumnCount,
  onSelect,
  renderPreview,
}: OptionGridProps<Value>): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <View accessibilityRole="radiogroup" accessibilityLabel={title} style={styles.grid}>
        {values.map((value) => (
          <View
            key={value}
            style={[styles.cell, { minWidth: `${Math.floor(100 / maxColumnCount)}%` }]}
          >
            <OptionCard
              accessibilityLabel={labels[value]}
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
              style={styles.option}
            >
              {renderPreview(value)}
              <AppText variant={value === selectedValue ? 'captionStrong' : 'caption'}>
                {labels[value]}
              </AppText>
            </OptionCard>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, padding: SPACING.xs },
  option: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.gap,
    paddingHorizontal: 2,
  },
});
