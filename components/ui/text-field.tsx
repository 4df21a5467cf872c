import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BaseInput, type BaseInputProps } from '@/components/ui/base-input';
import { FieldFrame, useFieldStyles, type FieldProps } from '@/components/ui/field-frame';

export function TextField({
  label,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps & BaseInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const styles = useFieldStyles();
  return (
    <FieldFrame label={label} error={error}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <BaseInput
          accessibilityLabel={label}
          accessibilityHint={error}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
