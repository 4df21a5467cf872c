import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SectionHeading } from '@/components/ui/section-heading';
import { SPACING } from '@/constants/theme';
import type { LeafFields } from '@/domain/leaves/leaf-fields';

interface RecipeSectionProps {
  title: string;
  items: string[];
  isNumbered?: boolean;
}

function RecipeSection({ title, items, isNumbered }: RecipeSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {items.length === 0 && <AppText color="textSecondary">None in this screenshot.</AppText>}
      {items.map((item, index) => (
        <View key={index} accessible style={styles.item}>
          <AppText variant="bodyStrong" color="primary" align="center" style={styles.marker}>
            {isNumbered ? index + 1 : '•'}
          </AppText>
          <AppText>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

export function RecipeDetails({ fields }: { fields: LeafFields<'recipe'> }): ReactNode {
  return (
    <>
      <RecipeSection title="Ingredients" items={fields.ingredients} />
      <RecipeSection title="Steps" items={fields.steps} isNumbered />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  item: { flexDirection: 'row', gap: SPACING.sm },
  marker: { flexShrink: 0, minWidth: 20 },
});
