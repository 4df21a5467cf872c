import { z } from 'zod';

import { findDateError } from '@/domain/editing/date-validation';
import { getDependentChanges, type FieldLookups } from '@/domain/editing/dependent-fields';
import type { FieldValues } from '@/domain/editing/kind-change';
import { MAX_TITLE_LENGTH, type LeafContent } from '@/domain/leaves/draft';
import { clearDerivedFields, isSameValue } from '@/domain/leaves/leaf-edit';
import { createFields, LEAF_KINDS, leafDetailsSchema } from '@/domain/leaves/leaf-fields';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { findAirport } from '@/extraction/airports/airport-table';
import { getTrackingUrl } from '@/extraction/parsers/tracking-number-parser';
import { listEditorFields, type EditorField } from '@/workflows/editing/editor-fields';
import { FIELD_CODECS, type FieldInputs, type FieldName } from '@/workflows/editing/field-codecs';

export const FIELD_LOOKUPS: FieldLookups = { findAirport, getTrackingUrl };

const FIELD_NAMES = Object.keys(FIELD_CODECS) as FieldName[];
const DEFAULT_FIELDS = Object.assign({}, ...LEAF_KINDS.map((kind) => createFields(kind)));

const fieldsSchema = z.object(FIELD_CODECS);

/** Returns the inputs for `fields`, and a blank input for every other field. */
function encodeFields(fields: object): FieldInputs {
  return fieldsSchema.encode({ ...DEFAULT_FIELDS, ...fields });
}

const BLANK_INPUTS = encodeFields({});

/** One flat form serves every kind. `listEditorFields` selects the inputs that apply. */
export const leafFormSchema = fieldsSchema
  .extend({
    kind: z.enum(LEAF_KINDS),
    title: z
      .string()
      .trim()
      .min(1, 'Give this leaf a title.')
      .max(MAX_TITLE_LENGTH, `Use up to ${MAX_TITLE_LENGTH} characters.`),
    /** Uncertain fields that the user accepted unchanged. */
    confirmedFields: z.array(z.string()),
  })
  .superRefine((values, context) => {
    const error = findDateError(values);
    if (error)
      context.addIssue({ code: 'custom', path: [error.fieldName], message: error.message });
  });

export type LeafFormValues = z.input<typeof leafFormSchema>;

export function createFormValues(content: LeafContent): LeafFormValues {
  const { kind, title, fields } = content;
  // A stored end time before the start time means the next day, which the form must show.
  const resolvedEnd = kind === 'event' &&
    fields.start && { end: getLeafPeriod(content)?.end ?? null };
  return { ...encodeFields({ ...fields, ...resolvedEnd }), kind, title, confirmedFields: [] };
}

export function isBlankInput(values: LeafFormValues, name: EditorField['name']): boolean {
  return name !== 'title' && isSameValue(values[name], BLANK_INPUTS[name]);
}

/** Returns the inputs for only the fields in `fieldValues`. */
export function encodeFieldValues(fieldValues: FieldValues): Partial<LeafFormValues> {
  const codecs: Record<string, z.ZodType> = { ...FIELD_CODECS, title: z.string() };
  return Object.fromEntries(
    Object.entries(fieldValues).map(([name, value]) => [name, codecs[name].encode(value)]),
  );
}

/** Sets `inputs` in their order, each with the changes that depend on it. */
export function applyInputs(
  values: LeafFormValues,
  inputs: Partial<LeafFormValues>,
): LeafFormValues {
  return Object.entries(inputs).reduce((previous, [name, input]) => {
    const next = { ...previous, [name]: input };
    return { ...next, ...getDependentChanges(name, previous, next, FIELD_LOOKUPS) };
  }, values);
}

/** Blanks the inputs that do not apply, such as the flight number of a trip changed to a train. */
export function clearUnusedInputs(values: LeafFormValues): LeafFormValues {
  const usedInputs = listEditorFields(values).map(({ name }) => [name, values[name]]);
  return { ...values, ...BLANK_INPUTS, ...Object.fromEntries(usedInputs) };
}

// Decoding normalises a value, so an untouched input is not decoded.
function decodeChangedInputs(original: LeafContent, values: LeafFormValues): object {
  const initialInputs = clearUnusedInputs(createFormValues(original));
  const inputs = clearUnusedInputs(values);
  const entries = FIELD_NAMES.flatMap((name) => {
    if (isSameValue(inputs[name], initialInputs[name])) return [];
    const result = FIELD_CODECS[name].safeParse(inputs[name]);
    return result.success ? [[name, result.data]] : [];
  });
  return Object.fromEntries(entries);
}

/** Applies a form to the content that it opened with. An invalid input changes nothing. */
export function readFormContent(original: LeafContent, values: LeafFormValues): LeafContent {
  const changes = decodeChangedInputs(original, values);
  const edited = {
    ...leafDetailsSchema.parse({ kind: original.kind, fields: { ...original.fields, ...changes } }),
    title: values.title.trim().slice(0, MAX_TITLE_LENGTH) || original.title,
    uncertainFields: original.uncertainFields.filter(
      ({ fieldName }) => !(fieldName in changes) && !values.confirmedFields.includes(fieldName),
    ),
  };
  return clearDerivedFields({ original, edited });
}
