import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { CheckCard } from '@/components/leaf-detail/check-card';
import { Chip } from '@/components/ui/chip';
import type { UncertainField } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { MODE_NAMES } from '@/domain/presentation/field-labels';
import { formatFieldValue, listLeafFacts } from '@/domain/presentation/leaf-facts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import {
  createAlternativeEdit,
  createConfirmationEdit,
} from '@/workflows/editing/uncertain-field-edit';
import { editLeaf } from '@/workflows/leaves/leaf-commands';

interface UncertainFieldCardProps {
  leaf: Leaf;
  field: UncertainField;
}

export function UncertainFieldCard({ leaf, field }: UncertainFieldCardProps): ReactNode {
  const { fieldName, sourceText, alternatives } = field;
  const navigation = useAppNavigation();
  const time = useCurrentTime();
  const [saveEdit] = useAction(useWorkflow(editLeaf));
  const fact =
    leaf.kind === 'trip' && fieldName === 'mode'
      ? { label: 'Type of trip', value: MODE_NAMES[leaf.fields.mode] }
      : listLeafFacts(leaf, time).find((candidate) => candidate.fieldName === fieldName);
  const caption = [
    sourceText && `From “${sourceText}”.`,
    alternatives.length > 0 && 'It could also be:',
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <CheckCard
      title={fact && `${fact.label}: ${fact.value}`}
      caption={caption}
      confirmAction={{
        label: 'Looks right',
        onPress: () => saveEdit(leaf.id, createConfirmationEdit(leaf, fieldName)),
      }}
      otherAction={{
        label: 'Change it',
        onPress: () => navigation.navigate('EditLeaf', { leafId: leaf.id }),
      }}
    >
      {alternatives.map((alternative, index) => (
        <Chip
          key={index}
          label={formatFieldValue(alternative, fieldName, leaf, time)}
          onPress={() => saveEdit(leaf.id, createAlternativeEdit(leaf, fieldName, alternative))}
        />
      ))}
    </CheckCard>
  );
}
