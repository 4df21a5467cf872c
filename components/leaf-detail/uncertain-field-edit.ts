import { getDependentInputs } from '@/components/editor/dependent-inputs';
import type { FieldName } from '@/components/editor/field-codecs';
import { createFormValues, encodeFields, readFormContent } from '@/components/editor/leaf-form';
import type { LeafContent, UncertainField } from '@/domain/leaves/draft';
import type { LeafEdit } from '@/domain/leaves/leaf-edit';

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
  const name = fieldName as FieldName;
  const values = createFormValues(original);
  const input = encodeFields({ [name]: alternative })[name];
  const changes = { ...getDependentInputs(values, name, input), [name]: input };
  return { original, edited: readFormContent(original, { ...values, ...changes }) };
}
