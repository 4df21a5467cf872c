import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control, type Resolver } from 'react-hook-form';

import { removePastEvents } from '@/domain/editing/draft-list';
import type { Draft } from '@/domain/leaves/draft';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { useServices } from '@/hooks/use-services';
import {
  copyEdits,
  createEntries,
  isEntryChanged,
  isEntryValid,
  type EditorDraft,
  type EditorEntry,
} from '@/workflows/editing/editor-entry';
import {
  applyInputs,
  clearUnusedInputs,
  leafFormSchema,
  type LeafFormValues,
} from '@/workflows/editing/leaf-form';

/** Fills the form until `loadDrafts` is called. It is never shown. */
const INITIAL_DRAFT: Draft = {
  kind: 'custom',
  title: 'Screenshot',
  fields: { text: '' },
  uncertainFields: [],
  isSensitive: false,
  isTicket: false,
  suggestions: {},
};

/** The entries of one kind. */
interface EntryGroup {
  /** One for each leg or listed event. The form holds the selected one. */
  entries: EditorEntry[];
  selectedIndex: number;
}

export interface LeafEditor extends EntryGroup {
  control: Control<LeafFormValues>;
  selectedEntry: EditorEntry;
  /** Whether a checklist shows the form of the selected entry. */
  isEntryExpanded: boolean;
  /** The selected entry of each other kind, the most recently shown last. */
  otherKindEntries: EditorEntry[];
  /** True when an input differs from its initial value, under any kind. */
  hasChanges: boolean;
  loadDrafts(drafts: EditorDraft[], otherKindDrafts?: EditorDraft[]): void;
  /** Also changes the inputs that depend on `inputs`. */
  setInputs(inputs: Partial<LeafFormValues>): void;
  /** Calls `extractDrafts` the first time. Returning to a kind restores its inputs. */
  selectKind(kind: LeafKind, extractDrafts: () => Draft[]): void;
  /** Also includes the entry. */
  expandEntry(index: number): void;
  collapseEntry(): void;
  setIncluded(indexes: number[], isIncluded: boolean): void;
  setTargetLeaf(index: number, targetLeafId: string | null): void;
  /** Shows the errors of the first invalid included entry, and then resolves to false. */
  validateForm(): Promise<boolean>;
}

const validateValues = zodResolver(leafFormSchema, undefined, { raw: true });
const resolver: Resolver<LeafFormValues> = (values, ...options) =>
  validateValues(clearUnusedInputs(values), ...options);

function createGroup(drafts: EditorDraft[]): EntryGroup {
  return { entries: createEntries(drafts), selectedIndex: 0 };
}

function getSelectedEntry({ entries, selectedIndex }: EntryGroup): EditorEntry {
  return entries[selectedIndex];
}

function updateEntries(
  group: EntryGroup,
  changes: Partial<EditorEntry>,
  indexes = [group.selectedIndex],
): EntryGroup {
  const entries = group.entries.map((entry, index) =>
    indexes.includes(index) ? { ...entry, ...changes } : entry,
  );
  return { ...group, entries };
}

export function useLeafEditor(): LeafEditor {
  const { clock } = useServices();
  const [storedGroup, setStoredGroup] = useState(() => createGroup([INITIAL_DRAFT]));
  const [otherGroups, setOtherGroups] = useState<EntryGroup[]>([]);
  const [isEntryExpanded, setIsEntryExpanded] = useState(false);
  const form = useForm({ defaultValues: storedGroup.entries[0].values, resolver, mode: 'onBlur' });
  const values = useWatch({ control: form.control }) as LeafFormValues;
  const group = updateEntries(storedGroup, { values });
  const { entries, selectedIndex } = group;

  function showGroup(nextGroup: EntryGroup, isExpanded: boolean): void {
    setStoredGroup(nextGroup);
    setIsEntryExpanded(isExpanded);
    form.reset(getSelectedEntry(nextGroup).values);
  }

  const loadDrafts: LeafEditor['loadDrafts'] = (drafts, otherKindDrafts = []) => {
    setOtherGroups(otherKindDrafts.map((draft) => createGroup([draft])));
    showGroup(createGroup(removePastEvents(drafts, clock.getTime())), false);
  };

  const setInputs: LeafEditor['setInputs'] = (inputs) => {
    const previous = form.getValues();
    const next = applyInputs(previous, inputs);
    const names = Object.keys(next) as (keyof LeafFormValues)[];
    const changedNames = names.filter((name) => next[name] !== previous[name]);
    for (const name of changedNames) form.setValue(name, next[name]);
    // Partly typed text is not an error until the input loses focus.
    const shouldValidate = (name: keyof LeafFormValues): boolean =>
      typeof next[name] !== 'string' || form.getFieldState(name).invalid;
    if (changedNames.some(shouldValidate)) void form.trigger();
  };

  const selectKind: LeafEditor['selectKind'] = (kind, extractDrafts) => {
    if (kind === values.kind) return;
    const groups = [...otherGroups, group];
    const index = groups.findIndex((other) => getSelectedEntry(other).original.kind === kind);
    const target = groups[index] ?? createGroup(removePastEvents(extractDrafts(), clock.getTime()));
    // A restored group already has the edits of the groups that were shown before it.
    const sources = groups.slice(index + 1).map(getSelectedEntry);
    const entry = getSelectedEntry(target);
    setOtherGroups(groups.filter((other) => other !== target));
    showGroup(
      entry.isIncluded ? updateEntries(target, sources.reduce(copyEdits, entry)) : target,
      false,
    );
  };

  const expandEntry: LeafEditor['expandEntry'] = (index) =>
    showGroup(updateEntries({ entries, selectedIndex: index }, { isIncluded: true }), true);

  const setIncluded: LeafEditor['setIncluded'] = (indexes, isIncluded) => {
    const nextGroup = updateEntries(group, { isIncluded }, indexes);
    setStoredGroup(nextGroup);
    if (!getSelectedEntry(nextGroup).isIncluded) setIsEntryExpanded(false);
  };

  const validateForm: LeafEditor['validateForm'] = async () => {
    const invalidIndex = entries.findIndex((entry) => entry.isIncluded && !isEntryValid(entry));
    if (invalidIndex === -1) return true;
    if (invalidIndex === selectedIndex) setIsEntryExpanded(true);
    else expandEntry(invalidIndex);
    await form.trigger(undefined, { shouldFocus: true });
    return false;
  };

  return {
    ...group,
    control: form.control,
    selectedEntry: getSelectedEntry(group),
    isEntryExpanded,
    otherKindEntries: otherGroups.map(getSelectedEntry),
    hasChanges: [group, ...otherGroups].some((other) => other.entries.some(isEntryChanged)),
    loadDrafts,
    setInputs,
    selectKind,
    expandEntry,
    collapseEntry: () => setIsEntryExpanded(false),
    setIncluded,
    setTargetLeaf: (index, targetLeafId) =>
      setStoredGroup(updateEntries(group, { targetLeafId }, [index])),
    validateForm,
  };
}
