import { draftSchema, type Draft } from '@/domain/leaves/draft';
import { leafDetailsSchema, type LeafKind } from '@/domain/leaves/leaf-fields';
import { isSensitiveText } from '@/domain/leaves/sensitive-text';
import { getEndTimestamp, getStartTimestamp, type DateValue } from '@/domain/time/date-value';
import { classifyDocument, EXTRACTORS } from '@/extraction/classifier';
import type { ExtractionInput } from '@/extraction/extraction-input';
import type { ExtractedDraft } from '@/extraction/extractor';
import { buildDocument } from '@/extraction/layout/build-document';
import { createTextBoxes, groupRows, joinText } from '@/extraction/layout/rows';
import { formatTitle } from '@/extraction/layout/title';
import { getSensitiveTitle } from '@/extraction/sensitive-title';

const DEFAULT_TITLE = 'Screenshot';

/** Returns all recognised text, interface included, with one row of the image on each line. */
export function getReadingOrderText(input: ExtractionInput): string {
  return groupRows(createTextBoxes(input))
    .map((row) => joinText(row, ' '))
    .join('\n');
}

function isOrdered(start: DateValue | null, end: DateValue | null): boolean {
  return start === null || end === null || getStartTimestamp(start) <= getEndTimestamp(end);
}

function isValidDraft(draft: Draft): boolean {
  if (!draftSchema.safeParse(draft).success) return false;
  if (draft.kind === 'event') return isOrdered(draft.fields.start, draft.fields.end);
  return draft.kind !== 'trip' || isOrdered(draft.fields.departAt, draft.fields.arriveAt);
}

function completeDrafts(drafts: ExtractedDraft[], input: ExtractionInput): Draft[] {
  const text = [getReadingOrderText(input), ...input.barcodes].join('\n');
  const isSensitive = isSensitiveText(text);
  return drafts.map((draft) => ({
    ...draft,
    title: formatTitle(isSensitive ? getSensitiveTitle(draft, text) : draft.title) || DEFAULT_TITLE,
    isSensitive,
    isTicket: draft.isTicket ?? false,
    suggestions: Object.fromEntries(
      draft.uncertainFields.map(({ fieldName, alternatives }) => [fieldName, alternatives]),
    ),
  }));
}

/** Returns null when the extractor fails or gives an invalid result. Without `kind`, classifies. */
function runExtractor(input: ExtractionInput, kind?: LeafKind): Draft[] | null {
  try {
    const document = buildDocument(input);
    const extractor = EXTRACTORS[kind ?? classifyDocument(document)];
    const drafts = completeDrafts(extractor.extractDrafts(document), input);
    return drafts.length > 0 && drafts.every(isValidDraft) ? drafts : null;
  } catch {
    // A parser fault must not lose the screenshot, so the caller falls back to a plainer draft.
    return null;
  }
}

function createFallbackDrafts(input: ExtractionInput, kind: LeafKind): Draft[] {
  const details = leafDetailsSchema.parse({ kind, fields: { text: getReadingOrderText(input) } });
  return completeDrafts([{ ...details, title: DEFAULT_TITLE, uncertainFields: [] }], input);
}

/** Returns at least one valid draft of `kind`, and never throws. */
export function extractDraftsAsKind(input: ExtractionInput, kind: LeafKind): Draft[] {
  return runExtractor(input, kind) ?? createFallbackDrafts(input, kind);
}

/** Returns at least one valid draft, and never throws. An invalid result becomes a note. */
export function extractDrafts(input: ExtractionInput): Draft[] {
  return runExtractor(input) ?? extractDraftsAsKind(input, 'note');
}
