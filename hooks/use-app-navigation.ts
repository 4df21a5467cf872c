import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParamList } from '@/constants/routes';

/** Sheets render outside the stack, where only these methods exist. */
type AppNavigation = Pick<
  NativeStackNavigationProp<RootParamList>,
  'navigate' | 'goBack' | 'dispatch'
>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
