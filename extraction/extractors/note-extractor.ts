import { hasLabel } from '@/extraction/entities/labels';
import { rankSenderTitles } from '@/extraction/entities/senders';
import { rankTitles } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { createDraft } from '@/extraction/extractors/create-draft';
import { rankDeadlines } from '@/extraction/extractors/note/deadline';
import { findContactName } from '@/extraction/layout/chat';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import { GENERIC_WORD, NOTE_TITLE_WORDS, NOTICE_SUBJECT } from '@/extraction/lexicon/note-words';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** A deadline with this log probability of being none has a strength of 1. */
const TYPICAL_LOG_PROBABILITY = -4;
const MAX_STRENGTH = 2;
const POSSESSIVE_PHRASE = /\byour(?: \S+){1,2}/gi;

/** Keeps the cells of a row on one line, so that values stay in the order of their labels. */
function formatText({ paragraphs }: ScreenDocument): string {
  const parts = paragraphs.map(({ text, lines }, index) => {
    const isSameRow = lines[0].rowIndex === paragraphs[index - 1]?.lines[0].rowIndex;
    return (isSameRow ? ' · ' : '\n') + text;
  });
  return parts.join('').trimStart();
}

/** Returns titles such as "Northgate Gas bill" when `heading` has only the sender or only the subject. */
function listNoticeTitles(document: ScreenDocument, heading = ''): string[] {
  const hasOwnWords = /[a-z]{4}/i.test(heading.replace(NOTICE_SUBJECT, ''));
  const isGeneric = !hasOwnWords || GENERIC_WORD.test(heading);
  const phrases = [heading, ...(document.text.match(POSSESSIVE_PHRASE) ?? [])];
  const subject = NOTICE_SUBJECT.exec(phrases.join())?.[0].toLowerCase();
  if (!subject && !GENERIC_WORD.test(heading)) return [];
  const plainTitle =
    isGeneric && subject?.includes(' ') ? subject[0].toUpperCase() + subject.slice(1) : heading;
  return rankSenderTitles(document, plainTitle, ({ text }, isStated) => {
    const isSubject = subject?.includes(text.toLowerCase()) || NOTICE_SUBJECT.test(text);
    if (isSubject || (!isGeneric && text !== heading)) return null;
    if (subject) return `${text} ${subject}`;
    return isStated ? formatTitle(`${text}: ${heading}`) : null;
  });
}

function listChatTitles(document: ScreenDocument): string[] {
  const contactName = findContactName(document);
  const texts = document.messages.map(({ paragraph }) => formatTitle(paragraph.text));
  // In a group, a sender's name comes before each message.
  const sentences = texts.filter((text) => / .+ /.test(text));
  return contactName === null ? sentences : [`Chat with ${contactName}`, ...sentences];
}

function listNoteTitles(document: ScreenDocument): string[] {
  const headings = rankTitles(document, { words: NOTE_TITLE_WORDS });
  const isConversation = document.messages.some(({ side }) => side === 'outgoing');
  const titles = isConversation
    ? listChatTitles(document)
    : listNoticeTitles(document, headings[0]);
  return [...titles, ...headings];
}

/** An invitation also has a deadline. Its event is later, and is named first or has a time. */
function computeKindFeatures(document: ScreenDocument): Features {
  const { best, candidates } = rankDeadlines({ ...document, onDecision: undefined });
  const deadline = best?.value;
  const none = candidates.find(({ value }) => value === null);
  if (!deadline || !none) return {};
  const hasLaterDate = document.dates.some(
    (other, index) =>
      (other.date ?? '') > deadline.date &&
      (index === 0 || other.time !== null) &&
      !hasLabel(other, 'deadline', 'end', 'onSale'),
  );
  if (hasLaterDate) return { hasDateAfterDeadline: true };
  const strength = Math.min(MAX_STRENGTH, Math.log(none.probability) / TYPICAL_LOG_PROBABILITY);
  return {
    hasDeadline: Math.min(1, strength),
    hasTaskDeadline: !best.features['label.expiry'] && strength,
  };
}

function extractNote(document: ScreenDocument): ExtractedDraft[] {
  const deadline = rankDeadlines(document);
  // Any date that is still ahead is offered, however unlikely it is.
  deadline.suggestions = deadline.candidates
    .slice(1)
    .flatMap(({ value, features }) =>
      !value || features.isPast || features.isTimeAlone ? [] : value,
    );
  const text = formatText(document);
  return [createDraft('note', listNoteTitles(document), { deadline }, { text })];
}

function extractCustom(document: ScreenDocument): ExtractedDraft[] {
  return [createDraft('custom', listNoteTitles(document), {}, { text: formatText(document) })];
}

export const noteExtractor: Extractor = { computeKindFeatures, extractDrafts: extractNote };

/** Only the user chooses this kind. */
export const customExtractor: Extractor = { extractDrafts: extractCustom };
