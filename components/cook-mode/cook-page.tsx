import { VolumeCrossIcon } from '@solar-icons/react-native/linear/volume-cross';
import { VolumeSmallIcon } from '@solar-icons/react-native/linear/volume-small';
import type { ReactNode } from 'react';

import { CookCompletion } from '@/components/cook-mode/cook-completion';
import { CookControls } from '@/components/cook-mode/cook-controls';
import { CookStep } from '@/components/cook-mode/cook-step';
import type { CookSession } from '@/components/cook-mode/use-cook-session';
import { useRecordRecipeMade } from '@/components/cook-mode/use-record-recipe-made';
import { useVoiceControl } from '@/components/cook-mode/use-voice-control';
import { VoiceStatus } from '@/components/cook-mode/voice-status';
import { useAction } from '@/components/feedback/use-action';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import {
  getStepUtterance,
  parseCompletionAnswer,
  parseCookCommand,
  type CookCommand,
} from '@/domain/cook-mode';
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
  const isFinished = stepIndex >= steps.length;
  // Some system voices synthesise on a server, and anyone nearby can hear.
  const canSpeak = !leaf.isSensitive && !session.isMuted;
  const utterance = canSpeak ? getStepUtterance(steps, stepIndex) : null;
  const recordRecipeMade = useRecordRecipeMade();
  const [confirmRecipeMade] = useAction(async () => {
    await recordRecipeMade(leaf.id);
    navigation.goBack();
  });
  useDisplayOverride('keepScreenAwake');

  const runCommand = (command: CookCommand): void => session.runCommand(command, steps.length);

  function handleTranscript(transcript: string): void {
    const command = parseCookCommand(transcript);
    if (command !== null) return runCommand(command);
    if (!isFinished) return;
    const answer = parseCompletionAnswer(transcript);
    if (answer === 'yes') confirmRecipeMade();
    if (answer === 'no') navigation.goBack();
  }

  const isListening = useVoiceControl(session, utterance, handleTranscript);
  const voiceStatus = (
    <VoiceStatus
      access={session.voiceAccess}
      isListening={isListening}
      prompt={isFinished ? 'Say “yes” or “no”' : 'Say “next”, “back” or “repeat”'}
    />
  );
  const muteButton = !leaf.isSensitive && (
    <IconButton
      icon={session.isMuted ? VolumeCrossIcon : VolumeSmallIcon}
      accessibilityLabel={session.isMuted ? 'Read aloud' : 'Stop reading aloud'}
      onPress={session.toggleMute}
    />
  );

  return (
    <Screen header={<ScreenHeader isModal title={leaf.title} trailing={muteButton} />}>
      {!isFinished ? (
        <>
          <CookStep leaf={leaf} stepIndex={stepIndex} voiceStatus={voiceStatus} />
          <CookControls
            stepIndex={stepIndex}
            stepCount={steps.length}
            canRepeat={canSpeak}
            onCommand={runCommand}
          />
        </>
      ) : (
        <CookCompletion
          voiceStatus={voiceStatus}
          onConfirm={confirmRecipeMade}
          onBack={() => runCommand('back')}
        />
      )}
    </Screen>
  );
}
