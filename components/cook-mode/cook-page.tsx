import { VolumeCrossIcon } from '@solar-icons/react-native/linear/volume-cross';
import { VolumeSmallIcon } from '@solar-icons/react-native/linear/volume-small';
import type { ReactNode } from 'react';

import { CookCompletion } from '@/components/cook-mode/cook-completion';
import { CookControls } from '@/components/cook-mode/cook-controls';
import { CookStep } from '@/components/cook-mode/cook-step';
import type { CookSession } from '@/components/cook-mode/use-cook-session';
import { useVoiceControl } from '@/components/cook-mode/use-voice-control';
import { VoiceStatus } from '@/components/cook-mode/voice-status';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { getStepUtterance, type CookCommand } from '@/domain/cook-mode';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDisplayOverride } from '@/hooks/use-display-override';

interface CookPageProps {
  leaf: LeafOfKind<'recipe'>;
  session: CookSession;
}

export function CookPage({ leaf, session }: CookPageProps): ReactNode {
  const navigation = useAppNavigation();
  const { steps } = leaf.fields;
  const { stepIndex } = session.position;
  // Some system voices synthesise on a server, and anyone nearby can hear.
  const canSpeak = !leaf.isSensitive && !session.isMuted;
  const utterance = canSpeak ? getStepUtterance(steps, stepIndex) : null;
  const isListening = useVoiceControl(session, utterance, steps.length);
  useDisplayOverride('keepScreenAwake');

  const runCommand = (command: CookCommand): void => session.runCommand(command, steps.length);
  const muteButton = !leaf.isSensitive && (
    <IconButton
      icon={session.isMuted ? VolumeCrossIcon : VolumeSmallIcon}
      accessibilityLabel={session.isMuted ? 'Read aloud' : 'Stop reading aloud'}
      onPress={session.toggleMute}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader isModal title={leaf.title} trailing={muteButton} onBack={navigation.goBack} />
      }
    >
      {stepIndex < steps.length ? (
        <>
          <CookStep
            leaf={leaf}
            stepIndex={stepIndex}
            voiceStatus={<VoiceStatus access={session.voiceAccess} isListening={isListening} />}
          />
          <CookControls
            stepIndex={stepIndex}
            stepCount={steps.length}
            canRepeat={canSpeak}
            onCommand={runCommand}
          />
        </>
      ) : (
        <CookCompletion leafId={leaf.id} onBack={() => runCommand('back')} />
      )}
    </Screen>
  );
}
