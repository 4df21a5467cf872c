import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import type { FieldProps } from '@/components/ui/field-frame';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { getLocaleCurrency } from '@/extraction/parsers/currency-table';
import { useLocale } from '@/hooks/use-locale';

interface PriceControlProps extends Omit<FieldProps, 'error'> {
  editor: LeafEditor;
}

export function PriceControl({ editor, ...fieldProps }: PriceControlProps): ReactNode {
  const localeCurrency = getLocaleCurrency(useLocale());
  const {
    field: { ref, value, onBlur },
    fieldState: { error },
  } = useController({ control: editor.control, name: 'price' });
  return (
    <View style={styles.row}>
      <View style={styles.amount}>
        <TextField
          {...fieldProps}
          ref={ref}
          inputMode="decimal"
          value={value.amount}
          error={error?.message}
          onChangeText={(amount) =>
            editor.setInputs({ price: { amount, currency: value.currency || localeCurrency } })
          }
          onBlur={onBlur}
        />
      </View>
      <View style={styles.currency}>
        <TextField
          label="Currency"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={3}
          placeholder={localeCurrency}
          value={value.currency}
          onChangeText={(currency) => editor.setInputs({ price: { ...value, currency } })}
          onBlur={onBlur}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  amount: { flex: 2 },
  currency: { flex: 1 },
});
