import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';

import { FONT_FAMILIES } from '@/constants/theme';

/** The argument of `useFonts`. It is outside the theme so that the theme loads in plain Node. */
export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: IBMPlexSans_400Regular,
  [FONT_FAMILIES.medium]: IBMPlexSans_500Medium,
  [FONT_FAMILIES.semibold]: IBMPlexSans_600SemiBold,
};
