import { Bag4Icon } from '@solar-icons/react-native/bold/bag-4';
import { BookIcon } from '@solar-icons/react-native/bold/book';
import { BoxIcon } from '@solar-icons/react-native/bold/box';
import { CalendarIcon } from '@solar-icons/react-native/bold/calendar';
import { ChefHatIcon } from '@solar-icons/react-native/bold/chef-hat';
import { LeafIcon } from '@solar-icons/react-native/bold/leaf';
import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { NotesIcon } from '@solar-icons/react-native/bold/notes';
import { QrCodeIcon } from '@solar-icons/react-native/bold/qr-code';
import { SuitcaseTagIcon } from '@solar-icons/react-native/bold/suitcase-tag';
import type { Icon } from '@solar-icons/react-native/lib/types';
import type { ReactNode } from 'react';

import { IconBadge } from '@/components/ui/icon-badge';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafKind } from '@/domain/leaves/leaf-fields';

export const KIND_ICONS: Record<LeafKind, Icon> = {
  event: CalendarIcon,
  trip: SuitcaseTagIcon,
  note: NotesIcon,
  place: MapPointIcon,
  product: Bag4Icon,
  parcel: BoxIcon,
  recipe: ChefHatIcon,
  article: BookIcon,
  code: QrCodeIcon,
  custom: LeafIcon,
};

interface KindBadgeProps {
  kind: LeafKind;
  size: number;
}

export function KindBadge({ kind, size }: KindBadgeProps): ReactNode {
  return <IconBadge icon={KIND_ICONS[kind]} color={KIND_COLORS[kind]} size={size} />;
}
