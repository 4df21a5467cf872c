import { ArchiveIcon } from '@solar-icons/react-native/bold/archive';
import { BellIcon } from '@solar-icons/react-native/bold/bell';
import { BoltIcon } from '@solar-icons/react-native/bold/bolt';
import { BranchingPathsUpIcon } from '@solar-icons/react-native/bold/branching-paths-up';
import { BroomIcon } from '@solar-icons/react-native/bold/broom';
import { ChatRoundDotsIcon } from '@solar-icons/react-native/bold/chat-round-dots';
import { ChefHatIcon } from '@solar-icons/react-native/bold/chef-hat';
import { CupStarIcon } from '@solar-icons/react-native/bold/cup-star';
import { GlobalIcon } from '@solar-icons/react-native/bold/global';
import { LeafIcon } from '@solar-icons/react-native/bold/leaf';
import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import { MagicWand3Icon } from '@solar-icons/react-native/bold/magic-wand-3';
import { PaletteIcon } from '@solar-icons/react-native/bold/palette';
import { QrCodeIcon } from '@solar-icons/react-native/bold/qr-code';
import { Routing2Icon } from '@solar-icons/react-native/bold/routing-2';
import { TagPriceIcon } from '@solar-icons/react-native/bold/tag-price';
import { TicketIcon } from '@solar-icons/react-native/bold/ticket';
import type { Icon } from '@solar-icons/react-native/lib/types';

import type { ProFeature } from '@/constants/routes';
import { KIND_COLORS } from '@/constants/theme';

interface ProFeatureContent {
  icon: Icon;
  iconColor: string;
  title: string;
  message: string;
}

export const PRO_FEATURES: Record<ProFeature, ProFeatureContent> = {
  leafAccess: {
    icon: LeafIcon,
    iconColor: KIND_COLORS.custom,
    title: 'Open every leaf, any time',
    message: 'Free leaves open for a day after you catch them. With Pro they never lock.',
  },
  archive: {
    icon: ArchiveIcon,
    iconColor: KIND_COLORS.parcel,
    title: 'Find anything that fell',
    message: 'Search every leaf you ever caught, and bring one back from the ground.',
  },
  question: {
    icon: ChatRoundDotsIcon,
    iconColor: KIND_COLORS.article,
    title: 'Ask your leaves',
    message:
      '“When is my flight?” “What’s my seat?” Answered on this device, with the leaf to prove it.',
  },
  tree: {
    icon: BranchingPathsUpIcon,
    iconColor: KIND_COLORS.custom,
    title: 'Grow a whole tree',
    message: 'Recipes, places and your wishlist get their own branches, and you can add more.',
  },
  autoImport: {
    icon: MagicWand3Icon,
    iconColor: KIND_COLORS.product,
    title: 'Catch without a tap',
    message: 'Just take the screenshot. It is a leaf by the time you look.',
  },
  reminders: {
    icon: BellIcon,
    iconColor: KIND_COLORS.event,
    title: 'Always leave on time',
    message: 'Nudges for plans, flights, expiring codes and saved places nearby.',
  },
  tickets: {
    icon: TicketIcon,
    iconColor: KIND_COLORS.trip,
    title: 'Your ticket, ready on the day',
    message: 'Gate, seat and ticket on your lock screen from four hours before you depart.',
  },
  tripGroups: {
    icon: Routing2Icon,
    iconColor: KIND_COLORS.trip,
    title: 'Keep a trip together',
    message: 'Flights, stays and places to try share one twig.',
  },
  priceWatch: {
    icon: TagPriceIcon,
    iconColor: KIND_COLORS.product,
    title: 'Spot a price drop',
    message: 'Check a wishlist price in one tap, and see when it has dropped.',
  },
  quickAccess: {
    icon: QrCodeIcon,
    iconColor: KIND_COLORS.code,
    title: 'Codes at your fingertips',
    message: 'Discount codes, Wi-Fi passwords and QR codes, all in one place.',
  },
  cookMode: {
    icon: ChefHatIcon,
    iconColor: KIND_COLORS.recipe,
    title: 'Cook hands-free',
    message: 'Each step is read aloud. Say “next” when you are ready.',
  },
  leafActions: {
    icon: GlobalIcon,
    iconColor: KIND_COLORS.place,
    title: 'Do more with a leaf',
    message: 'Add it to your contacts, export it as a PDF or, if your device can, translate it.',
  },
  cleanup: {
    icon: BroomIcon,
    iconColor: KIND_COLORS.place,
    title: 'Tidy up in ten minutes',
    message: 'Sort stale leaves on Sunday, and clear caught screenshots out of your photos.',
  },
  weeklyChallenge: {
    icon: CupStarIcon,
    iconColor: KIND_COLORS.recipe,
    title: 'Take the weekly dare',
    message: 'One small challenge a week, so that what you save gets done.',
  },
  biometricLock: {
    icon: LockKeyholeIcon,
    iconColor: KIND_COLORS.note,
    title: 'Lock what is private',
    message:
      'Card numbers, passwords and recovery keys open only for your face, fingerprint or passcode.',
  },
  shortcuts: {
    icon: BoltIcon,
    iconColor: KIND_COLORS.recipe,
    title: 'Catch from anywhere',
    message: 'Catch a screenshot with a shortcut, and reach your leaves from outside the app.',
  },
  appearance: {
    icon: PaletteIcon,
    iconColor: KIND_COLORS.trip,
    title: 'Make it yours',
    message: 'Dress the chameleon in a scarf or a party hat, and choose the season of its tree.',
  },
};
