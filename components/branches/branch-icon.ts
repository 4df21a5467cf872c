import { FolderIcon } from '@solar-icons/react-native/bold/folder';
import { LeafIcon } from '@solar-icons/react-native/bold/leaf';
import type { Icon } from '@solar-icons/react-native/lib/types';

import { KIND_ICONS } from '@/components/ui/kind-badge';
import { KIND_COLORS, LIGHT_THEME } from '@/constants/theme';
import { MAIN_BRANCH_ID, type Branch } from '@/domain/branches/branch';

// A badge has a white icon, so it keeps the light theme's colours in both schemes.
const { primary, branch } = LIGHT_THEME.colors;

export function getBranchIcon({ id, kind }: Pick<Branch, 'id' | 'kind'>): {
  icon: Icon;
  iconColor: string;
} {
  if (kind !== null) return { icon: KIND_ICONS[kind], iconColor: KIND_COLORS[kind] };
  if (id === MAIN_BRANCH_ID) return { icon: LeafIcon, iconColor: primary };
  return { icon: FolderIcon, iconColor: branch };
}
