import { useState } from 'react';

import { useUnsavedChangesGuard } from '@/components/editor/use-unsaved-changes-guard';
import { useAction } from '@/components/feedback/use-action';
import { showToast } from '@/components/ui/toast';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import { useWorkflow } from '@/hooks/use-workflow';
import { setLeafCoordinates } from '@/workflows/leaves/leaf-commands';

const LINK_ERROR =
  'There’s no position in that. Open a short link first, then copy its full address.';

interface PinDraft {
  coordinates: Coordinates | null;
  linkText: string;
  linkCoordinates: Coordinates | null;
  linkError: string | undefined;
  canSave: boolean;
  isSaving: boolean;
  selectCoordinates(coordinates: Coordinates | null): void;
  changeLinkText(text: string): void;
  /** Saves the pin and leaves the screen. */
  savePin(): void;
}

export function usePinDraft(leaf: LeafOfKind<'place' | 'event'>): PinDraft {
  const [selectedCoordinates, setSelectedCoordinates] = useState(leaf.fields.coordinates);
  const [linkText, setLinkText] = useState('');
  const [linkError, setLinkError] = useState<string>();
  const linkCoordinates = parseCoordinates(linkText);
  const coordinates = linkCoordinates ?? selectedCoordinates;
  const hasLink = linkText.trim() !== '';
  const canSave = hasLink || !isSameValue(coordinates, leaf.fields.coordinates);
  const leaveAfterSave = useUnsavedChangesGuard(canSave);
  const runSetCoordinates = useWorkflow(setLeafCoordinates);

  const [savePin, isSaving] = useAction(async () => {
    if (hasLink && linkCoordinates === null) return setLinkError(LINK_ERROR);
    await runSetCoordinates(leaf.id, coordinates);
    showToast({ message: coordinates === null ? 'Pin removed' : 'Pin saved' });
    leaveAfterSave();
  });

  function changeLinkText(text: string): void {
    setLinkText(text);
    setLinkError(undefined);
  }

  function selectCoordinates(nextCoordinates: Coordinates | null): void {
    setSelectedCoordinates(nextCoordinates);
    changeLinkText('');
  }

  return {
    coordinates,
    linkText,
    linkCoordinates,
    linkError,
    canSave,
    isSaving,
    selectCoordinates,
    changeLinkText,
    savePin,
  };
}
