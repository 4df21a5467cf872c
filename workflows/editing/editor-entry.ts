import { isEventList } from '@/domain/editing/draft-list';
import { mapEditedValues } from '@/domain/editing/kind-change';
import type { Draft, EditedContent } from '@/domain/leaves/draft';
import { isSameValue, listChangedFields } from '@/domain/leaves/leaf-edit';
import {
  applyInputs,
  clearUnusedInputs,
  createFormValues,
  encodeFieldValues,
  leafFormSchema,
  readFormContent,
  type LeafFormValues,
} from '@/workflows/editing/leaf-form';

/** The draft of a saved leaf also names the fields that the user changed earlier. */
export type EditorDraft = Draft & Partial<Pick<EditedContent, 'editedFields'>>;

/** One draft and its inputs. */
export interface EditorEntry {
  original: EditorDraft;
  initialValues: LeafFormValues;
  values: LeafFormValues;
  isIncluded: boolean;
  /** The leaf that the user chose to update, or null for "Keep both". */
  targetLeafId?: string | null;
}

/** Legs start included. The rows of an event list do not, because most are usually irrelevant. */
export function createEntries(drafts: EditorDraft[]): EditorEntry[] {
  const isIncluded = !isEventList(drafts);
  return drafts.map((original) => {
    const values = createFormValues(original);
    return { original, initialValues: values, values, isIncluded };
  });
}

export function isEntryChanged({ initialValues, values }: EditorEntry): boolean {
  return values !== initialValues && !isSameValue(values, initialValues);
}

export function isEntryValid({ values }: EditorEntry): boolean {
  return leafFormSchema.safeParse(clearUnusedInputs(values)).success;
}

export function getEditedContent(entry: EditorEntry): EditedContent {
  const { original, values } = entry;
  const { kind, title, fields, uncertainFields, editedFields = [] } = original;
  // Each keystroke renders every row of a checklist, so an unchanged form is not decoded.
  if (!isEntryChanged(entry))
    return { kind, title, fields, uncertainFields, editedFields } as EditedContent;
  const edited = readFormContent(original, values);
  const names = [...editedFields, ...listChangedFields({ original, edited })];
  return { ...edited, editedFields: [...new Set(names)] };
}

export function listEditedContents(entries: EditorEntry[]): EditedContent[] {
  return entries.map(getEditedContent).filter(({ editedFields }) => editedFields.length > 0);
}

/** Copies what the user entered in `source` to the matching inputs of `target`. */
export function copyEdits(target: EditorEntry, source: EditorEntry): EditorEntry {
  const fieldValues = mapEditedValues(getEditedContent(source), getEditedContent(target));
  return { ...target, values: applyInputs(target.values, encodeFieldValues(fieldValues)) };
}
