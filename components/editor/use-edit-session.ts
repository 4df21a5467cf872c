import { useState } from 'react';

import { readFormContent } from '@/components/editor/leaf-form';
import { useLeafEditor, type LeafEditor } from '@/components/editor/use-leaf-editor';
import { useUnsavedChangesGuard } from '@/components/editor/use-unsaved-changes-guard';
import { useAction } from '@/components/feedback/use-action';
import { leafContentSchema, type LeafContent } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { useWorkflow } from '@/hooks/use-workflow';
import { editLeaf } from '@/workflows/leaves/leaf-commands';

export interface EditSession {
  editor: LeafEditor;
  /** The leaf's content with the form applied. Null until `loadLeaf` is called. */
  content: LeafContent | null;
  isSaving: boolean;
  /** Only the first call has an effect, so input survives a relock. */
  loadLeaf(leaf: Leaf): void;
  saveEdit(): void;
}

/** Edits a stored leaf, and asks before the screen closes with unsaved changes. */
export function useEditSession(leafId: string): EditSession {
  const editor = useLeafEditor();
  const submitEdit = useWorkflow(editLeaf);
  const [original, setOriginal] = useState<LeafContent | null>(null);
  const edited = readFormContent(editor.selectedEntry.original, editor.selectedEntry.values);
  const hasChanges = original !== null && (editor.hasChanges || edited.kind !== original.kind);
  const leaveAfterSave = useUnsavedChangesGuard(hasChanges);

  const [saveEdit, isSaving] = useAction(async () => {
    if (hasChanges) {
      if (!(await editor.validateForm())) return;
      await submitEdit(leafId, { original, edited });
    }
    leaveAfterSave();
  });

  function loadLeaf(leaf: Leaf): void {
    if (original !== null) return;
    const content = leafContentSchema.parse(leaf);
    setOriginal(content);
    editor.loadDrafts([
      { ...content, isSensitive: leaf.isSensitive, isTicket: false, suggestions: {} },
    ]);
  }

  return { editor, content: original && edited, isSaving, loadLeaf, saveEdit };
}
