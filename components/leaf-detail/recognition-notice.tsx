import { RestartIcon } from '@solar-icons/react-native/bold/restart';
import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useWorkflow } from '@/hooks/use-workflow';
import { retryRecognition, type RecognitionRetry } from '@/workflows/import/retry-recognition';

export function showRetryToast({ isRecognized }: RecognitionRetry): void {
  if (isRecognized) return showToast({ message: 'Read it this time' });
  showToast({ type: 'error', message: 'That still couldn’t be read. Try again in a moment.' });
}

export function RecognitionNotice({ leafId }: { leafId: string }): ReactNode {
  const navigation = useAppNavigation();
  const runRetry = useWorkflow(retryRecognition);
  const [startRetry, isRunning] = useAction(async () => {
    const retry = await runRetry(leafId);
    if (retry.leafId !== leafId) navigation.navigate('Leaf', { leafId: retry.leafId });
    showRetryToast(retry);
  });
  return (
    <NoticeBanner
      tone="due"
      icon={RestartIcon}
      title="This couldn’t be read"
      message="The screenshot is saved, but its text is missing."
      action={{ label: isRunning ? 'Reading…' : 'Read again', onPress: startRetry }}
    />
  );
}
