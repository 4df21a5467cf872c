import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBranchIcon } from '@/components/branches/branch-icon';
import { EmptyState } from '@/components/ui/empty-state';
import { IconBadge } from '@/components/ui/icon-badge';
import { SPACING } from '@/constants/theme';
import { MAIN_BRANCH_ID, type Branch } from '@/domain/branches/branch';
import { useRequestImport } from '@/hooks/use-request-import';

const DEFAULT_TEXT = {
  title: 'No leaves on this branch',
  message: 'Take a screenshot, then tap Catch.',
};
const CUSTOM_BRANCH_TEXT = {
  title: 'No leaves here yet',
  message: 'Choose “Move to branch” in any leaf’s menu to hang it here.',
};
const TEXT_BY_BRANCH_ID: Record<string, typeof DEFAULT_TEXT | undefined> = {
  recipe: { title: 'Your cookbook is empty', message: 'Catch a recipe, then cook it hands-free.' },
  place: { title: 'No places yet', message: 'Catch a menu or a listing to see when it’s open.' },
  product: {
    title: 'Nothing on your wishlist',
    message: 'Catch something you’d like, and decide later.',
  },
  article: { title: 'Nothing to read', message: 'Articles you catch wait here, shortest first.' },
  code: {
    title: 'No codes yet',
    message: 'Discount codes, Wi-Fi passwords and QR codes you catch wait here.',
  },
};

export function BranchEmptyState({ branch }: { branch: Pick<Branch, 'id' | 'kind'> }): ReactNode {
  const requestImport = useRequestImport();
  const { icon, iconColor } = getBranchIcon(branch);
  const isCustom = branch.kind === null && branch.id !== MAIN_BRANCH_ID;
  const builtInProps = {
    ...(TEXT_BY_BRANCH_ID[branch.id] ?? DEFAULT_TEXT),
    secondaryAction: {
      label: 'Choose older screenshots',
      onPress: () => requestImport({ type: 'picker' }),
    },
  };
  return (
    <View style={styles.container}>
      <EmptyState
        {...(isCustom ? CUSTOM_BRANCH_TEXT : builtInProps)}
        illustration={<IconBadge icon={icon} color={iconColor} size={80} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 3 * SPACING.xl },
});
