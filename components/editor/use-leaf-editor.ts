import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control, type Resolver } from 'react-hook-form';

import { getDependentInputs } from '@/components/editor/dependent-inputs';
import {
  clearUnusedInputs,
  createFormValues,
  leafFormSchema,
  type LeafFormValues,
} from '@/components/editor/leaf-form';
import type { Draft } from '@/domain/leaves/draft';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import type { LeafKind } from '@/domain/leaves/leaf-fields';

const BLANK_DRAFT: Draft = {
  kind: 'note',
  title: '',
  fields: { text: '', deadline: null },
  uncertainFields: [],
  isSensitive: false,
  isTicket: false,
  suggestions: {},
};

export interface EditorEntry {
  original: Draft;
  values: LeafFormValues;
  isIncluded: boolean;
}

export interface LeafEditor {
  control: Control<LeafFormValues>;
  /** One for each leg. The form holds the selected one, and the other included ones are valid. */
  entries: EditorEntry[];
  selectedEntry: EditorEntry;
  selectedIndex: number;
  /** True when an input differs from its extracted value, under any kind. */
  hasChanges: boolean;
  loadDrafts(drafts: Draft[]): void;
  setInput<Name extends keyof LeafFormValues>(name: Name, value: LeafFormValues[Name]): void;
  /** Calls `extractDrafts` the first time. Returning to a kind restores its inputs. */
  selectKind(kind: LeafKind, extractDrafts: () => Draft[]): void;
  /** Also includes the entry. */
  selectEntry(index: number): Promise<void>;
  excludeEntry(index: number): void;
  /** Shows the errors and resolves to false when an input is invalid. */
  validateForm(): Promise<boolean>;
}

const validateValues = zodResolver(leafFormSchema, undefined, { raw: true });
const resolver: Resolver<LeafFormValues> = (values, ...options) =>
  validateValues(clearUnusedInputs(values), ...options);

function createEntry(original: Draft): EditorEntry {
  return { original, values: createFormValues(original), isIncluded: true };
}

function isEntryChanged({ original, values }: EditorEntry): boolean {
  return !isSameValue(values, createFormValues(original));
}

export function useLeafEditor(): LeafEditor {
  const [storedEntries, setStoredEntries] = useState(() => [createEntry(BLANK_DRAFT)]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [otherKindEntries, setOtherKindEntries] = useState<EditorEntry[]>([]);
  const form = useForm({ defaultValues: storedEntries[0].values, resolver, mode: 'onBlur' });
  const values = useWatch({ control: form.control }) as LeafFormValues;
  const selectedEntry = { ...storedEntries[selectedIndex], values };
  const entries = storedEntries.map((entry, index) =>
    index === selectedIndex ? selectedEntry : entry,
  );

  function showEntry(nextEntries: EditorEntry[], index: number): void {
    setStoredEntries(nextEntries);
    setSelectedIndex(index);
    form.reset(nextEntries[index].values);
  }

  /** Prefers an invalid entry, so that saving validates it. */
  function showIncludedEntry(nextEntries: EditorEntry[]): void {
    const includedEntries = nextEntries.filter(({ isIncluded }) => isIncluded);
    const invalidEntry = includedEntries.find(
      (entry) => !leafFormSchema.safeParse(clearUnusedInputs(entry.values)).success,
    );
    showEntry(nextEntries, nextEntries.indexOf(invalidEntry ?? includedEntries[0]));
  }

  function setIncluded(entryIndex: number, isIncluded: boolean): EditorEntry[] {
    return entries.map((entry, index) => (index === entryIndex ? { ...entry, isIncluded } : entry));
  }

  const setInput: LeafEditor['setInput'] = (name, value) => {
    const changes = { ...getDependentInputs(form.getValues(), name, value), [name]: value };
    for (const changedName of Object.keys(changes) as (keyof LeafFormValues)[]) {
      form.setValue(changedName, changes[changedName] ?? null);
    }
    // Partly typed text is not an error until the input loses focus.
    if (typeof value !== 'string' || form.getFieldState(name).invalid) void form.trigger();
  };

  const selectKind: LeafEditor['selectKind'] = (kind, extractDrafts) => {
    if (kind === values.kind) return;
    const hasKind = (entry: EditorEntry): boolean => entry.original.kind === kind;
    const [firstEntry, ...laterEntries] = otherKindEntries.some(hasKind)
      ? otherKindEntries.filter(hasKind)
      : extractDrafts().map(createEntry);
    const { title } = values.title === selectedEntry.original.title ? firstEntry.values : values;
    setOtherKindEntries([...otherKindEntries.filter((entry) => !hasKind(entry)), ...entries]);
    showIncludedEntry([
      { ...firstEntry, values: { ...firstEntry.values, title } },
      ...laterEntries,
    ]);
  };

  const validateForm = (): Promise<boolean> => form.trigger(undefined, { shouldFocus: true });

  return {
    control: form.control,
    entries,
    selectedEntry,
    selectedIndex,
    hasChanges: [...entries, ...otherKindEntries].some(isEntryChanged),
    loadDrafts: (drafts) => showEntry(drafts.map(createEntry), 0),
    setInput,
    selectKind,
    selectEntry: async (index) => {
      if (await validateForm()) showEntry(setIncluded(index, true), index);
    },
    excludeEntry: (index) => showIncludedEntry(setIncluded(index, false)),
    validateForm,
  };
}
