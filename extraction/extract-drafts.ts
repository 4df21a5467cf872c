import { isOrdered } from '@/domain/editing/date-validation';
import { draftSchema, type Draft } from '@/domain/leaves/draft';
import { leafDetailsSchema, type LeafKind } from '@/domain/leaves/leaf-fields';
import { protectDraft } from '@/domain/secrets/leaf-privacy';
import type { DateValue } from '@/domain/time/date-value';
import type { ExtractionInput } from '@/extraction/extraction-input';
import type { ExtractedDraft } from '@/extraction/extractor';
import { EXTRACTORS } from '@/extraction/extractors/extractors';
import { rankDocumentKinds } from '@/extraction/kind/rank-kinds';
import { buildDocument } from '@/extraction/layout/build-document';
import { createTextBoxes, groupRows, joinText } from '@/extraction/layout/rows';
import { formatTitle } from '@/extraction/layout/title';
import { attachNotices } from '@/extraction/notices/attach-notices';
import {
  MAX_SUGGESTION_COUNT,
  removeDuplicateValues,
  type DecisionListener,
} from '@/extraction/ranking/rank-candidates';

const DEFAULT_TITLE = 'Screenshot';

export interface ExtractionListeners {
  /** Receives an extractor's error, and the result is then a plain draft. Without it, the error is thrown. */
  onError?: (error: unknown) => void;
  onDecision?: DecisionListener;
}

/** Returns all recognised text, interface included, with one row of the image on each line. */
export function getReadingOrderText(input: ExtractionInput): string {
  return groupRows(createTextBoxes(input))
    .map((row) => joinText(row, ' '))
    .join('\n');
}

function assertOrder(start: DateValue | null, end: DateValue | null): void {
  if (!isOrdered(start, end)) {
    throw new RangeError('expected a draft whose end is after its start');
  }
}

function validateDraft(draft: Draft): Draft {
  if (draft.kind === 'event') assertOrder(draft.fields.start, draft.fields.end);
  if (draft.kind === 'trip') assertOrder(draft.fields.departAt, draft.fields.arriveAt);
  return draftSchema.parse(draft);
}

/** The alternatives of an uncertain field come before the extractor's other suggestions. */
function mergeSuggestions({ uncertainFields, suggestions }: ExtractedDraft): Draft['suggestions'] {
  const valuesByName = { ...suggestions };
  for (const { fieldName, alternatives } of uncertainFields) {
    valuesByName[fieldName] = [...alternatives, ...(valuesByName[fieldName] ?? [])];
  }
  const entries = Object.entries(valuesByName)
    .filter(([, values]) => values.length > 0)
    .map(([name, values]) => [name, removeDuplicateValues(values).slice(0, MAX_SUGGESTION_COUNT)]);
  return Object.fromEntries(entries);
}

function completeDrafts(drafts: ExtractedDraft[], input: ExtractionInput): Draft[] {
  const text = [getReadingOrderText(input), ...input.barcodes].join('\n');
  return drafts
    .map((draft) => ({
      ...draft,
      title: formatTitle(draft.title) || DEFAULT_TITLE,
      isSensitive: false,
      isTicket: draft.isTicket ?? false,
      suggestions: mergeSuggestions(draft),
    }))
    .map((draft) => protectDraft(draft, text));
}

function createFallbackDrafts(input: ExtractionInput, kind: LeafKind): Draft[] {
  const details = leafDetailsSchema.parse({ kind, fields: { text: getReadingOrderText(input) } });
  return completeDrafts([{ ...details, title: DEFAULT_TITLE, uncertainFields: [] }], input);
}

function runExtractor(
  input: ExtractionInput,
  kind: LeafKind | null,
  { onError, onDecision }: ExtractionListeners,
): Draft[] {
  try {
    const document = buildDocument(input, onDecision);
    const extractor = EXTRACTORS[kind ?? rankDocumentKinds(document)[0]];
    const drafts = attachNotices(document, extractor.extractDrafts(document));
    return completeDrafts(drafts, input).map(validateDraft);
  } catch (error) {
    if (onError === undefined) throw error;
    onError(error);
    return createFallbackDrafts(input, kind ?? 'note');
  }
}

/** Returns at least one valid draft of the most likely kind. */
export function extractDrafts(
  input: ExtractionInput,
  listeners: ExtractionListeners = {},
): Draft[] {
  return runExtractor(input, null, listeners);
}

/** Returns at least one valid draft of `kind`. */
export function extractDraftsAsKind(
  input: ExtractionInput,
  kind: LeafKind,
  listeners: ExtractionListeners = {},
): Draft[] {
  return runExtractor(input, kind, listeners);
}

/** Returns every kind, the most likely first. */
export function rankKinds(input: ExtractionInput): LeafKind[] {
  return rankDocumentKinds(buildDocument(input));
}
