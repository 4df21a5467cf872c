import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';

interface TextPromptProps {
  label: string;
  initialText: string;
  placeholder: string;
  maxLength: number;
  submitLabel: string;
  onSubmit: (text: string) => void;
  message?: string;
}

interface TextPromptSheetProps extends TextPromptProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

function TextPrompt({
  initialText,
  submitLabel,
  onSubmit,
  message,
  ...fieldProps
}: TextPromptProps): ReactNode {
  const [text, setText] = useState(initialText);
  const submitText = (): void => onSubmit(text.trim());
  return (
    <>
      {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
      <TextField
        {...fieldProps}
        value={text}
        onChangeText={setText}
        returnKeyType="done"
        onSubmitEditing={submitText}
      />
      <PrimaryButton label={submitLabel} onPress={submitText} />
    </>
  );
}

/** Asks for one optional line of text. `onSubmit` closes the sheet once the text is saved. */
export function TextPromptSheet({
  isOpen,
  onClose,
  title,
  ...promptProps
}: TextPromptSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <TextPrompt {...promptProps} />
    </Sheet>
  );
}
