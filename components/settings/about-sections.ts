import { CardIcon } from '@solar-icons/react-native/bold/card';
import { CloudCrossIcon } from '@solar-icons/react-native/bold/cloud-cross';
import { GlobalIcon } from '@solar-icons/react-native/bold/global';
import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import { MapIcon } from '@solar-icons/react-native/bold/map';
import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { SmartphoneIcon } from '@solar-icons/react-native/bold/smartphone';
import { TagPriceIcon } from '@solar-icons/react-native/bold/tag-price';

import type { RowContentProps } from '@/components/ui/row-content';
import { KIND_COLORS } from '@/constants/theme';

export const ABOUT_SECTIONS: { title: string; rows: RowContentProps[] }[] = [
  {
    title: 'What stays on this device',
    rows: [
      {
        label: 'Screenshots and leaves',
        description: 'Reading, search, Ask, reminders and voice commands all run here.',
        icon: SmartphoneIcon,
      },
      {
        label: 'Your location',
        description: 'Only the latest position is kept, for travel estimates and nearby nudges.',
        icon: MapPointIcon,
        iconColor: KIND_COLORS.place,
      },
      {
        label: 'Private leaves',
        description:
          'Their text and image are left out of lists, search, notifications and widgets.',
        icon: LockKeyholeIcon,
        iconColor: KIND_COLORS.note,
      },
      {
        label: 'No cloud copy',
        description:
          'Leaves are left out of cloud backups. Save a backup file before you change device.',
        icon: CloudCrossIcon,
        iconColor: KIND_COLORS.article,
      },
    ],
  },
  {
    title: 'When Nableaf goes online',
    rows: [
      {
        label: 'Checking a price',
        description:
          'Nableaf loads the product’s page, so that shop sees a visit from your device.',
        icon: TagPriceIcon,
        iconColor: KIND_COLORS.product,
      },
      {
        label: 'Showing the map',
        description:
          'Only after you agree. Mapbox sees which area you look at, and counts the use.',
        icon: MapIcon,
        iconColor: KIND_COLORS.place,
      },
      {
        label: 'Translating',
        description: 'Your device may download a language first. The text is translated here.',
        icon: GlobalIcon,
        iconColor: KIND_COLORS.event,
      },
      {
        label: 'Buying Pro',
        description: 'Your app store takes the payment and tells Nableaf whether you have Pro.',
        icon: CardIcon,
        iconColor: KIND_COLORS.trip,
      },
    ],
  },
  {
    title: 'Credits',
    rows: [
      { label: 'Icons', description: 'Solar icons by 480 Design, CC BY 4.0' },
      { label: 'Typeface', description: 'IBM Plex Sans, SIL Open Font License 1.1' },
      { label: 'Airports', description: 'Adapted from Open Travel Data, CC BY' },
      { label: 'Maps', description: '© Mapbox, © OpenStreetMap contributors' },
    ],
  },
];
