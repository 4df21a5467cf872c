import { CloseCircleIcon } from '@solar-icons/react-native/bold/close-circle';
import { MagnifierIcon } from '@solar-icons/react-native/linear/magnifier';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseInput, type BaseInputProps } from '@/components/ui/base-input';
import { useFieldStyles } from '@/components/ui/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface SearchFieldProps extends BaseInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the default accessibility label. */
  placeholder: string;
}

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const { value, onChangeText, placeholder } = inputProps;
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <MagnifierIcon size={20} color={colors.textSecondary} />
      <BaseInput
        accessibilityLabel={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={CloseCircleIcon}
          variant="plain"
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingEnd: SPACING.xs, borderRadius: RADII.pill },
});
