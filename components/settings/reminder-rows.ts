import { BellIcon } from '@solar-icons/react-native/bold/bell';
import { BroomIcon } from '@solar-icons/react-native/bold/broom';
import { CalendarMarkIcon } from '@solar-icons/react-native/bold/calendar-mark';
import { CupStarIcon } from '@solar-icons/react-native/bold/cup-star';
import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { TagPriceIcon } from '@solar-icons/react-native/bold/tag-price';
import { TicketIcon } from '@solar-icons/react-native/bold/ticket';
import { TicketSaleIcon } from '@solar-icons/react-native/bold/ticket-sale';
import { WalkingIcon } from '@solar-icons/react-native/bold/walking';

import type { RowContentProps } from '@/components/ui/row-content';
import { KIND_COLORS } from '@/constants/theme';
import type { ReminderType } from '@/domain/reminders/reminder';

export const REMINDER_ROWS = {
  before: {
    label: 'Coming up',
    description: 'An hour before an event. The day before a trip, a parcel or an all-day event.',
    icon: BellIcon,
    iconColor: KIND_COLORS.event,
  },
  leave: {
    label: 'Time to leave',
    description: 'Estimated travel time, plus 10 minutes',
    icon: WalkingIcon,
    iconColor: KIND_COLORS.custom,
  },
  ticket: {
    label: 'Day-of tickets',
    description: 'Gate and seat on your lock screen, from 4 hours before you depart',
    icon: TicketIcon,
    iconColor: KIND_COLORS.trip,
  },
  codeExpiry: {
    label: 'Codes about to expire',
    description: 'With a day left, never at night',
    icon: TicketSaleIcon,
    iconColor: KIND_COLORS.code,
  },
  deadline: {
    label: 'Deadlines',
    description: 'The day before, and again when it’s due. Never at night.',
    icon: CalendarMarkIcon,
    iconColor: KIND_COLORS.note,
  },
  priceDrop: {
    label: 'Price drops',
    description: 'When a check finds a lower price',
    icon: TagPriceIcon,
    iconColor: KIND_COLORS.product,
  },
  nearby: {
    label: 'Places nearby',
    description: 'Within 200 m of a place that has a pin',
    icon: MapPointIcon,
    iconColor: KIND_COLORS.place,
  },
  cleanup: {
    label: 'Sunday tidy',
    description: 'Sunday morning, unless you have just tidied',
    icon: BroomIcon,
    iconColor: KIND_COLORS.place,
  },
  weeklyChallenge: {
    label: 'Weekly dare',
    description: 'Monday evening, for the week’s new dare',
    icon: CupStarIcon,
    iconColor: KIND_COLORS.recipe,
  },
} satisfies Record<Exclude<ReminderType, 'custom'>, RowContentProps>;
