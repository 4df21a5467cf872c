import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerCell, type PickerCellProps } from '@/components/date-picker/picker-cell';

interface PickerGridProps {
  columnCount: number;
  cells: PickerCellProps[];
}

export function PickerGrid({ columnCount, cells }: PickerGridProps): ReactNode {
  // Rounded down, because a row whose widths sum to just over 100% wraps early.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View key={cell.label} style={{ width }}>
          <PickerCell {...cell} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    alignContent: 'space-around',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
