import type { Icon } from '@solar-icons/react-native/lib/types';
import type { ViewProps } from 'react-native';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends ButtonAction {
  icon?: Icon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: ViewProps['style'];
}
