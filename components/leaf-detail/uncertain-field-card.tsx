import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import {
  createAlternativeEdit,
  createConfirmationEdit,
} from '@/components/leaf-detail/uncertain-field-edit';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { TextButton } from '@/components/ui/text-button';
import { RADII, SPACING } from '@/constants/theme';
import type { UncertainField } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { formatFieldValue, listLeafFacts } from '@/domain/presentation/leaf-facts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWorkflow } from '@/hooks/use-workflow';
import { editLeaf } from '@/workflows/leaves/leaf-commands';

interface UncertainFieldCardProps {
  leaf: Leaf;
  field: UncertainField;
}

export function UncertainFieldCard({ leaf, field }: UncertainFieldCardProps): ReactNode {
  const { fieldName, sourceText, alternatives } = field;
  const navigation = useAppNavigation();
  const styles = useStyles();
  const time = useCurrentTime();
  const [saveEdit] = useAction(useWorkflow(editLeaf));
  const fact = listLeafFacts(leaf, time).find((candidate) => candidate.fieldName === fieldName);
  const caption = [
    sourceText && `From “${sourceText}”.`,
    alternatives.length > 0 && 'It could also be:',
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <View style={styles.card}>
      <View accessible>
        <AppText variant="captionStrong" tone="due">
          Check this
        </AppText>
        {fact && (
          <AppText variant="bodyStrong" numberOfLines={3}>{`${fact.label}: ${fact.value}`}</AppText>
        )}
        {caption !== '' && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        {alternatives.map((alternative, index) => (
          <Chip
            key={index}
            label={formatFieldValue(alternative, time)}
            onPress={() => saveEdit(leaf.id, createAlternativeEdit(leaf, fieldName, alternative))}
          />
        ))}
      </View>
      <View style={[styles.row, styles.actions]}>
        <TextButton
          label="Looks right"
          onPress={() => saveEdit(leaf.id, createConfirmationEdit(leaf, fieldName))}
        />
        <TextButton
          label="Change it"
          color="textSecondary"
          onPress={() => navigation.navigate('EditLeaf', { leafId: leaf.id })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: {
    padding: SPACING.gap,
    paddingBottom: 0,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: tones.due.outline,
    backgroundColor: tones.due.fill,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  actions: { marginStart: -SPACING.sm },
}));
