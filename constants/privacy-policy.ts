type PlatformName = 'ios' | 'android';
/** A string applies to both platforms. */
type Paragraph = string | Partial<Record<PlatformName, string>>;

interface PolicySection {
  title: string;
  paragraphs: string[];
}

interface PrivacyPolicy {
  summary: string;
  sections: PolicySection[];
  /** Null when the build does not set the value. */
  publicUrl: string | null;
  contactEmail: string | null;
}

const SUMMARY =
  'Nableaf has no account, no server, no ads and no analytics. We never see what you catch.';

const SECTIONS: { title: string; paragraphs: Paragraph[] }[] = [
  {
    title: 'What stays on your device',
    paragraphs: [
      'Nableaf keeps a copy of each screenshot you catch, the text in it, your leaves and your settings in its own storage on your device. Reading, search, Ask and reminders all run there. We do not collect, sell or share any of it.',
      'Details of your leaves can appear in your device’s search, in notifications, on the lock screen and on your watch. The text and image of a private leaf never appear there, or in Nableaf’s own lists and search.',
    ],
  },
  {
    title: 'Permissions',
    paragraphs: [
      'Photos lets Nableaf find and copy your screenshots. It deletes or saves a photo only when you ask.',
      'Location is used for the map, travel estimates and nearby nudges. Only your latest position and the pins you place are kept.',
      'The microphone listens for commands in cook mode. They are recognised on your device, and no audio is stored.',
      'Calendar and contacts are used only to add an entry that you choose. Your device checks your face, fingerprint or passcode, and tells Nableaf only the result.',
      'Every permission is optional, and you can withdraw it in your device’s settings.',
    ],
  },
  {
    title: 'When Nableaf goes online',
    paragraphs: [
      'When you check a price, or open the store page of a product that you watch, Nableaf loads that page without cookies. That shop sees a visit from your internet address.',
      'The map loads only after you agree. Mapbox sees your internet address and the area you look at, and counts the use with an identifier. You can withdraw your agreement in Settings.',
      'Before a translation, your device may download a language from Apple or Google. The text is translated on your device.',
      'Your app store takes the payment for Pro and tells Nableaf whether you have it. We never see your payment details.',
      '“Search for this” opens DuckDuckGo in your browser, which receives the leaf’s title, or a parcel’s tracking number.',
      'Some system voices speak through an online service, so cook mode never reads a private leaf aloud. When you open a link, get directions or share something, the other app receives that one item. These services have their own privacy policies.',
      {
        android:
          'On Android, Google’s ML Kit reads and translates on your device. Your images and text are not sent to Google. ML Kit is built to send Google usage and performance figures, with device details and an installation identifier. Nableaf removes the part that sends them, but Google offers no official switch.',
      },
    ],
  },
  {
    title: 'Backups and a new phone',
    paragraphs: [
      {
        ios: 'On iPhone and iPad, your leaves stay out of cloud backups unless you ask. Nableaf asks once whether to include them in your device’s backup, and you can change your answer in Settings. If you include them, private leaves too are stored wherever that backup is, such as iCloud. If you do not, they reach a new device only through a backup file.',
        android:
          'On Android, leaves are never in a cloud backup. From Android 9 on, they move to a new phone by direct device-to-device transfer, private leaves too. If your phone is lost or reset, only a backup file brings them back.',
      },
      'You can also save a backup file wherever you choose. Private leaves in it are encrypted with your passphrase, which we cannot recover. Anyone who has the file can read the other leaves.',
    ],
  },
  {
    title: 'The error log',
    paragraphs: [
      'Nableaf keeps a short log of its latest errors on your device: what failed, when and how often. The log holds nothing from your screenshots. It is never sent to us unless you share it yourself from Settings.',
    ],
  },
  {
    title: 'Keeping and deleting',
    paragraphs: [
      'A leaf is kept until you delete it, even after it falls. Deleting a leaf removes its text and its copy of the screenshot, unless another leaf uses that copy. Nableaf remembers only which photo it was, so that auto-catch does not bring it back.',
      'Removing the app deletes all its leaves from your device. Your photo library, and any backups you made, stay as they are.',
    ],
  },
];

function selectTexts(paragraph: Paragraph, platforms: PlatformName[]): string[] {
  if (typeof paragraph === 'string') return [paragraph];
  return platforms.flatMap((platform) => paragraph[platform] ?? []);
}

/** The only copy of the policy. The app shows its own platform's text, and the public page both. */
export function getPrivacyPolicy(platforms: PlatformName[]): PrivacyPolicy {
  const sections = SECTIONS.map(({ title, paragraphs }) => ({
    title,
    paragraphs: paragraphs.flatMap((paragraph) => selectTexts(paragraph, platforms)),
  }));
  const publicUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || null;
  const contactEmail = process.env.EXPO_PUBLIC_CONTACT_EMAIL || null;
  const contactSection = {
    title: 'Changes and questions',
    paragraphs: [
      'This policy changes only with an update of the app.',
      `Send questions to ${contactEmail ?? 'the contact on Nableaf’s store page'}. We use your message, and any log you attach, only to answer you and fix the problem.`,
    ],
  };
  return { summary: SUMMARY, sections: [...sections, contactSection], publicUrl, contactEmail };
}
