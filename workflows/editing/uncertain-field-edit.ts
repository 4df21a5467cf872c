import type { LeafContent, UncertainField } from '@/domain/leaves/draft';
import type { LeafEdit } from '@/domain/leaves/leaf-edit';
import {
  applyInputs,
  createFormValues,
  encodeFieldValues,
  readFormContent,
} from '@/workflows/editing/leaf-form';

export function createConfirmationEdit(original: LeafContent, fieldName: string): LeafEdit {
  const uncertainFields = original.uncertainFields.filter((field) => field.fieldName !== fieldName);
  return { original, edited: { ...original, uncertainFields } };
}

/** Applies the editor's rules, so that an end moves with its start. */
export function createAlternativeEdit(
  original: LeafContent,
  fieldName: string,
  alternative: UncertainField['alternatives'][number],
): LeafEdit {
  const values = applyInputs(
    createFormValues(original),
    encodeFieldValues({ [fieldName]: alternative }),
  );
  return { original, edited: readFormContent(original, values) };
}
