import { SCORES } from '@/extraction/extractor';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { findContactName } from '@/extraction/layout/chat';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import { countWords } from '@/extraction/layout/word-count';

function findNoteTitle(document: ScreenDocument): string | null {
  const contactName = findContactName(document);
  if (contactName !== null) return `Chat with ${contactName}`;
  // In a group, a sender's name comes before the first message.
  const firstMessage = document.messages.find(({ paragraph }) => countWords(paragraph.text) > 2);
  return firstMessage?.paragraph.text ?? findTitle(document);
}

function createTextDraft(document: ScreenDocument, kind: 'note' | 'custom'): ExtractedDraft {
  const title = findNoteTitle(document) ?? '';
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
