import { z } from 'zod';

import { listEditorFields } from '@/components/editor/editor-fields';
import { FIELD_CODECS, type FieldInputs, type FieldName } from '@/components/editor/field-codecs';
import { MAX_TITLE_LENGTH, type LeafContent } from '@/domain/leaves/draft';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import { createFields, LEAF_KINDS, leafDetailsSchema } from '@/domain/leaves/leaf-fields';
import { getEndTimestamp, getStartTimestamp, type DateValue } from '@/domain/time/date-value';

const FIELD_NAMES = Object.keys(FIELD_CODECS) as FieldName[];
const DEFAULT_FIELDS = Object.assign({}, ...LEAF_KINDS.map((kind) => createFields(kind)));

const fieldsSchema = z.object(FIELD_CODECS);

/** Returns the inputs for `fields`, and a blank input for every other field. */
export function encodeFields(fields: object): FieldInputs {
  return fieldsSchema.encode({ ...DEFAULT_FIELDS, ...fields });
}

const BLANK_INPUTS = encodeFields({});

function endsAfterStart(start: DateValue | null, end: DateValue | null): boolean {
  return start === null || end === null || getEndTimestamp(end) > getStartTimestamp(start);
}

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
  .refine(({ start, end }) => end === null || start !== null, {
    path: ['start'],
    error: 'Choose a start, or clear the end.',
  })
  // An earlier time on the start date means that the event runs past midnight.
  .refine(({ start, end }) => start?.date === end?.date || endsAfterStart(start, end), {
    path: ['end'],
    error: 'It can’t end before it starts.',
  })
  .superRefine(({ mode, departAt, arriveAt }, context) => {
    if (endsAfterStart(departAt, arriveAt)) return;
    const message =
      mode === 'stay'
        ? 'Check-out must be after check-in.'
        : 'Arrival must be after departure. Check the day and the time zone.';
    context.addIssue({ code: 'custom', path: ['arriveAt'], message });
  });

export type LeafFormValues = z.input<typeof leafFormSchema>;

export function createFormValues({ kind, title, fields }: LeafContent): LeafFormValues {
  return { ...encodeFields(fields), kind, title, confirmedFields: [] };
}

export function isBlankInput(inputs: FieldInputs, name: FieldName): boolean {
  return isSameValue(inputs[name], BLANK_INPUTS[name]);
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
  // A corrected price replaces the result of the last price check.
  const fields = { ...original.fields, ...changes, ...('price' in changes && { lastPrice: null }) };
  return {
    ...leafDetailsSchema.parse({ kind: original.kind, fields }),
    title: values.title.trim() || original.title,
    uncertainFields: original.uncertainFields.filter(
      ({ fieldName }) => !(fieldName in changes) && !values.confirmedFields.includes(fieldName),
    ),
  };
}
