import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { FieldFrame, useFieldStyles, type FieldProps } from '@/components/ui/field-frame';

interface PressableFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PressableField({
  label,
  error,
  trailing,
  value,
  placeholder,
  onPress,
}: PressableFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <FieldFrame label={label} error={error}>
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        <AppPressable
          accessibilityLabel={label}
          accessibilityHint={error}
          aria-valuetext={value ?? placeholder}
          onPress={onPress}
          style={styles.value}
        >
          <AppText color={value === null ? 'textSecondary' : 'text'}>
            {value ?? placeholder}
          </AppText>
        </AppPressable>
        {trailing}
      </View>
    </FieldFrame>
  );
}
