import { BoltIcon } from '@solar-icons/react-native/bold/bolt';
import { CameraIcon } from '@solar-icons/react-native/bold/camera';
import { MicrophoneIcon } from '@solar-icons/react-native/bold/microphone';
import { ShareIcon } from '@solar-icons/react-native/bold/share';
import { SmartphoneVibrationIcon } from '@solar-icons/react-native/bold/smartphone-vibration';
import { TicketIcon } from '@solar-icons/react-native/bold/ticket';
import type { Icon } from '@solar-icons/react-native/lib/types';

import { KIND_COLORS } from '@/constants/theme';
import type { SystemServices } from '@/services/system/system-services';

export interface SetupGuide {
  title: string;
  icon: Icon;
  iconColor: string;
  isProOnly: boolean;
  steps: string[];
  isSupported(system: SystemServices): boolean;
}

/** The quoted action names and the Siri phrase are defined in app-intents/. */
export const SETUP_GUIDES: SetupGuide[] = [
  {
    title: 'Share sheet',
    icon: ShareIcon,
    iconColor: KIND_COLORS.custom,
    isProOnly: false,
    steps: ['Tap Share on one screenshot or several.', 'Choose Nableaf. It may be under More.'],
    isSupported: () => true,
  },
  {
    title: 'App shortcut',
    icon: BoltIcon,
    iconColor: KIND_COLORS.recipe,
    isProOnly: true,
    steps: [
      'Touch and hold the Nableaf icon.',
      'Tap “Catch screenshot”, or drag it to your home screen to keep it there.',
    ],
    isSupported: (system) => system.launcherShortcut !== null,
  },
  {
    title: 'Siri',
    icon: MicrophoneIcon,
    iconColor: KIND_COLORS.product,
    isProOnly: true,
    steps: ['Take a screenshot.', 'Say “Siri, catch with Nableaf”.'],
    isSupported: (system) => system.hasAppIntents,
  },
  {
    title: 'Take and catch in one step',
    icon: CameraIcon,
    iconColor: KIND_COLORS.event,
    isProOnly: true,
    steps: [
      'Open the Shortcuts app and tap +.',
      'Add “Take Screenshot”, then Nableaf’s “Catch Image”.',
      'Name it “Take and Catch”.',
    ],
    isSupported: (system) => system.hasAppIntents,
  },
  {
    title: 'Action button',
    icon: BoltIcon,
    iconColor: KIND_COLORS.recipe,
    isProOnly: true,
    steps: [
      'If your iPhone has one, open Settings › Action Button and swipe to Shortcut.',
      'Choose “Catch Last Screenshot” or your “Take and Catch”.',
    ],
    isSupported: (system) => system.hasHardwareTriggers,
  },
  {
    title: 'Back Tap',
    icon: SmartphoneVibrationIcon,
    iconColor: KIND_COLORS.place,
    isProOnly: true,
    steps: [
      'Open Settings › Accessibility › Touch › Back Tap.',
      'Set Double Tap to your “Take and Catch”.',
      'Tap the back of your iPhone twice.',
    ],
    isSupported: (system) => system.hasHardwareTriggers,
  },
  {
    title: 'Ticket widget',
    icon: TicketIcon,
    iconColor: KIND_COLORS.trip,
    isProOnly: true,
    steps: [
      'Touch and hold your Lock Screen, then tap Customise.',
      'Add Nableaf’s Ticket widget. Gate and seat appear 4 hours before departure.',
    ],
    isSupported: (system) => system.ticketWidget !== null,
  },
];
