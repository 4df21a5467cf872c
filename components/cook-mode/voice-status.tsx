import { MicrophoneIcon } from '@solar-icons/react-native/bold/microphone';
import { VolumeSmallIcon } from '@solar-icons/react-native/bold/volume-small';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenSettingsAction } from '@/components/feedback/use-open-settings-action';
import { AppText } from '@/components/ui/app-text';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { RecognitionAccess } from '@/services/speech-recognizer';

interface VoiceStatusProps {
  access: RecognitionAccess | null;
  isListening: boolean;
  /** Shown while listening. */
  prompt: string;
}

export function VoiceStatus({ access, isListening, prompt }: VoiceStatusProps): ReactNode {
  const { tones } = useTheme();
  const openSettingsAction = useOpenSettingsAction();
  if (access === null) return null;
  if (access === 'denied') {
    return (
      <NoticeBanner
        message="The microphone is off for Nableaf, so use the buttons."
        action={openSettingsAction}
      />
    );
  }
  if (access === 'unsupported') {
    return (
      <NoticeBanner message="This device can’t recognise speech without sending it away, so use the buttons." />
    );
  }
  const tone = isListening ? 'pending' : 'neutral';
  const StatusIcon = isListening ? MicrophoneIcon : VolumeSmallIcon;
  return (
    <View accessible style={[styles.status, { backgroundColor: tones[tone].fill }]}>
      <StatusIcon size={18} color={tones[tone].text} />
      <AppText variant="label" tone={tone}>
        {isListening ? prompt : 'Reading aloud'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.lg,
  },
});
