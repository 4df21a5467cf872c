import { leafDetailsSchema } from '@/domain/leaves/leaf-fields';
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

/** Keeps the cells of a row on one line, so that values stay in the order of their labels. */
function formatText({ paragraphs }: ScreenDocument): string {
  const parts = paragraphs.map(({ text, lines }, index) => {
    const isSameRow = lines[0].rowIndex === paragraphs[index - 1]?.lines[0].rowIndex;
    return (isSameRow ? ' · ' : '\n') + text;
  });
  return parts.join('').trimStart();
}

function createTextDraft(document: ScreenDocument, kind: 'note' | 'custom'): ExtractedDraft {
  const title = findNoteTitle(document) ?? '';
  const details = leafDetailsSchema.parse({ kind, fields: { text: formatText(document) } });
  return { ...details, title, uncertainFields: [] };
}

export const noteExtractor: Extractor = {
  extractDrafts: (document) => [createTextDraft(document, 'note')],
};

/** Only the user chooses this kind. */
export const customExtractor: Extractor = {
  extractDrafts: (document) => [createTextDraft(document, 'custom')],
};
