import { EyeIcon } from '@solar-icons/react-native/bold/eye';
import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import type { BaseInputProps } from '@/components/ui/base-input';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';

interface PassphraseFieldProps<Values extends FieldValues> extends BaseInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
}

export function PassphraseField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: PassphraseFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeClosedIcon : EyeIcon}
          variant="plain"
          accessibilityLabel={`${isVisible ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
