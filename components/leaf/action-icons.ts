import { CalendarAddIcon } from '@solar-icons/react-native/bold/calendar-add';
import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { ChefHatIcon } from '@solar-icons/react-native/bold/chef-hat';
import { CopyIcon } from '@solar-icons/react-native/bold/copy';
import { LinkMinimalistic2Icon } from '@solar-icons/react-native/bold/link-minimalistic-2';
import { MagnifierIcon } from '@solar-icons/react-native/bold/magnifier';
import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { PenIcon } from '@solar-icons/react-native/bold/pen';
import { PhoneIcon } from '@solar-icons/react-native/bold/phone';
import { TicketIcon } from '@solar-icons/react-native/bold/ticket';
import { VideocameraIcon } from '@solar-icons/react-native/bold/videocamera';
import type { Icon } from '@solar-icons/react-native/lib/types';

import type { LeafAction } from '@/domain/leaves/primary-action';

export const ACTION_ICONS: Record<LeafAction['type'], Icon> = {
  calendar: CalendarAddIcon,
  ticket: TicketIcon,
  maps: MapPointIcon,
  cookMode: ChefHatIcon,
  copy: CopyIcon,
  edit: PenIcon,
  complete: CheckCircleIcon,
  link: LinkMinimalistic2Icon,
  join: VideocameraIcon,
  call: PhoneIcon,
  search: MagnifierIcon,
};
