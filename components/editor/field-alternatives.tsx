import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldName } from '@/components/editor/field-codecs';
import { encodeFields } from '@/components/editor/leaf-form';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { UncertainField } from '@/domain/leaves/draft';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import { formatMoney } from '@/domain/money';
import { formatDateDifference } from '@/domain/presentation/field-change-text';
import { dateValueSchema, type TimeContext } from '@/domain/time/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';

type Alternative = UncertainField['alternatives'][number];

interface FieldAlternativesProps {
  editor: LeafEditor;
  name: FieldName;
  uncertainField: UncertainField;
  canConfirm: boolean;
}

function formatAlternative(value: Alternative, currentInput: unknown, time: TimeContext): string {
  if (typeof value === 'string') return value;
  if ('currency' in value) return formatMoney(value, time.locale);
  return formatDateDifference(value, dateValueSchema.safeParse(currentInput).data ?? null, time);
}

/** Once an alternative is chosen, the extracted value replaces it as an option. */
export function FieldAlternatives({
  editor,
  name,
  uncertainField,
  canConfirm,
}: FieldAlternativesProps): ReactNode {
  const time = useCurrentTime();
  const { original, values } = editor.selectedEntry;
  const { sourceText, alternatives } = uncertainField;
  const extractedValue = (original.fields as Partial<Record<FieldName, Alternative | null>>)[name];
  const options = (
    extractedValue && alternatives.length > 0 ? [extractedValue, ...alternatives] : alternatives
  )
    .map((value) => ({ value, input: encodeFields({ [name]: value })[name] }))
    .filter(({ input }) => !isSameValue(input, values[name]));
  const isSourceShown = sourceText !== null && sourceText !== values[name];
  const caption = [isSourceShown && `From “${sourceText}”.`, options.length > 0 && 'Or:'];

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" numberOfLines={3}>
        {caption.filter(Boolean).join(' ')}
      </AppText>
      {options.map(({ value, input }, index) => (
        <Chip
          key={index}
          label={formatAlternative(value, values[name], time)}
          onPress={() => editor.setInput(name, input)}
        />
      ))}
      {canConfirm && (
        <TextButton
          label="Looks right"
          onPress={() => editor.setInput('confirmedFields', [...values.confirmedFields, name])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
