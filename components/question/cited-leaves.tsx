import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LeafCard } from '@/components/leaf/leaf-card';
import { LEAF_CARD_GAP } from '@/components/leaf/leaf-list';
import { SectionHeading } from '@/components/ui/section-heading';
import type { QuestionAnswer } from '@/workflows/answer-question';

export function CitedLeaves({
  title,
  leaves,
}: {
  title?: string;
  leaves: QuestionAnswer['leaves'];
}): ReactNode {
  return (
    <View style={styles.list}>
      {title !== undefined && <SectionHeading title={title} />}
      {leaves.map((leaf) => (
        <LeafCard
          key={leaf.id}
          leaf={leaf}
          matchingLine={'matchingLine' in leaf ? leaf.matchingLine : null}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: LEAF_CARD_GAP },
});
