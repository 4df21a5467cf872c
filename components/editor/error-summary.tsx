import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { AppText } from '@/components/ui/app-text';
import { listEditorFields } from '@/workflows/editing/editor-fields';

/** Names the invalid fields beside the save button, because they may be scrolled out of view. */
export function ErrorSummary({ editor }: { editor: LeafEditor }): ReactNode {
  const { errors } = useFormState({ control: editor.control });
  const labels = listEditorFields(editor.selectedEntry.values)
    .filter(({ name }) => errors[name] !== undefined)
    .map(({ label }) => label);
  if (labels.length === 0) return null;
  return (
    <AppText variant="captionStrong" color="danger" align="center">
      Fix before saving: {labels.join(', ')}
    </AppText>
  );
}
