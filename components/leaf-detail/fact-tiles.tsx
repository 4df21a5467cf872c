import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '@/components/leaf-detail/use-copy-text';
import { FactTile } from '@/components/ui/fact-tile';
import { SPACING } from '@/constants/theme';
import type { LeafDetails } from '@/domain/leaves/leaf-fields';
import { listLeafFacts } from '@/domain/presentation/leaf-facts';
import { useCurrentTime } from '@/hooks/use-current-time';

interface FactTilesProps<Details extends LeafDetails> {
  leaf: Details;
  /** In display order. A field without a value has no tile. */
  fieldNames: (keyof Details['fields'])[];
}

/** A press on a tile copies its value. */
export function FactTiles<Details extends LeafDetails>({
  leaf,
  fieldNames,
}: FactTilesProps<Details>): ReactNode {
  const copyText = useCopyText();
  const allFacts = listLeafFacts(leaf, useCurrentTime());
  const facts = fieldNames.flatMap((name) =>
    allFacts.filter(({ fieldName }) => fieldName === name),
  );
  if (facts.length === 0) return null;
  return (
    <View style={styles.tiles}>
      {facts.map(({ fieldName, label, value }) => (
        <FactTile
          key={fieldName}
          label={label}
          value={value}
          accessibilityHint="Copies it"
          onPress={() => copyText(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
