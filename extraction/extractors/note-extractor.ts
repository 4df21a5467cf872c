import { SCORES, type ExtractedDraft, type Extractor } from '@/extraction/extractor';
import { findContactName } from '@/extraction/layout/chat';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';

function createTextDraft(document: ScreenDocument, kind: 'note' | 'custom'): ExtractedDraft {
  const contactName = findContactName(document);
  const title = contactName === null ? (findTitle(document) ?? '') : `Chat with ${contactName}`;
  return { kind, title, fields: { text: document.text }, uncertainFields: [] };
}

export const noteExtractor: Extractor = {
  scoreDocument: () => SCORES.note,
  extractDrafts: (document) => [createTextDraft(document, 'note')],
};

/** Only the user chooses this kind. */
export const customExtractor: Extractor = {
  scoreDocument: () => 0,
  extractDrafts: (document) => [createTextDraft(document, 'custom')],
};
