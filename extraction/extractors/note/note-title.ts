import { rankSenderTitles } from '@/extraction/entities/senders';
import { rankTitles } from '@/extraction/entities/titles';
import { findContactName } from '@/extraction/layout/chat';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import { GENERIC_WORD, NOTE_TITLE_WORDS, NOTICE_SUBJECT } from '@/extraction/lexicon/note-words';

/** Returns titles such as "Northgate Gas bill" for a notice whose `heading` could come from anyone. */
function listNoticeTitles(document: ScreenDocument, heading = ''): string[] {
  if (!GENERIC_WORD.test(heading) && /[a-z]{4}/i.test(heading.replace(NOTICE_SUBJECT, '')))
    return [];
  const subject = NOTICE_SUBJECT.exec(heading)?.[0].toLowerCase();
  const plainTitle = subject?.includes(' ') ? subject[0].toUpperCase() + subject.slice(1) : heading;
  const titles = rankSenderTitles(document, plainTitle, ({ name, features }) => {
    if (subject === undefined) return features.isInHeader ? `${name}: ${heading}` : null;
    return subject.includes(name.toLowerCase()) ? null : `${name} ${subject}`;
  });
  return titles.slice(0, 2);
}

function listChatTitles(document: ScreenDocument): string[] {
  const contactName = findContactName(document);
  // In a group, a sender's name comes before each message.
  const texts = document.messages
    .map(({ paragraph }) => paragraph.text)
    .filter((text) => / .+ /.test(text));
  return contactName === null ? texts : [`Chat with ${contactName}`, ...texts];
}

/** Returns the possible titles, the best first. */
export function listNoteTitles(document: ScreenDocument): string[] {
  const isConversation = document.messages.some(({ side }) => side === 'outgoing');
  const chatTitles = isConversation ? listChatTitles(document) : [];
  if (chatTitles.length > 0) return chatTitles.map(formatTitle);
  const headings = rankTitles(document, { words: NOTE_TITLE_WORDS });
  return [...listNoticeTitles(document, headings[0]).map(formatTitle), ...headings];
}
