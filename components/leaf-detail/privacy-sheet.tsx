import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { showToast } from '@/components/ui/toast';
import { MAX_TITLE_LENGTH } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { REDACTED_TITLE } from '@/domain/leaves/leaf-summary';
import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import { setLeafPrivacy } from '@/workflows/leaves/leaf-commands';

interface PrivacySheetProps {
  leaf: Leaf;
  isOpen: boolean;
  onClose: () => void;
}

export function PrivacySheet({ leaf, isOpen, onClose }: PrivacySheetProps): ReactNode {
  const isPro = useSetting('isPro');
  const setPrivacy = useWorkflow(setLeafPrivacy);
  const [saveLabel] = useAction(async (label: string) => {
    await setPrivacy(leaf.id, { isSensitive: true, visibleLabel: label || null });
    onClose();
    showToast({ message: `Lists now show it as “${label || REDACTED_TITLE}”` });
  });
  const lockText = `${isPro ? 'It' : 'With Pro, it'} opens only with your face, fingerprint or passcode.`;

  return (
    <TextPromptSheet
      isOpen={isOpen}
      onClose={onClose}
      title={leaf.isSensitive ? 'Change visible label' : 'Make this leaf private'}
      message={`Lists and reminders show only its label, and search leaves it out. ${lockText}`}
      label="Visible label"
      initialText={leaf.visibleLabel ?? ''}
      placeholder={REDACTED_TITLE}
      maxLength={MAX_TITLE_LENGTH}
      submitLabel={leaf.isSensitive ? 'Save label' : 'Make private'}
      onSubmit={saveLabel}
    />
  );
}
