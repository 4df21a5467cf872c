import { listSenders, SENDER_PRIORS } from '@/extraction/entities/senders';
import { listTitles, TITLE_PRIORS } from '@/extraction/entities/titles';
import { findContactName } from '@/extraction/layout/chat';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import {
  GENERIC_HEADING_WORD,
  NOTE_TITLE_WORDS,
  NOTICE_SUBJECT,
} from '@/extraction/lexicon/note-words';
import { rankCandidates, removeDuplicateValues } from '@/extraction/ranking/rank-candidates';
import senderWeights from '@/extraction/weights/note/sender.generated.json';
import titleWeights from '@/extraction/weights/note/title.generated.json';

const MIN_MESSAGE_WORD_COUNT = 3;
const MAX_NOTICE_TITLE_COUNT = 2;

const TITLE_DECISION = {
  name: 'note/title',
  fieldName: 'title',
  priors: {
    ...TITLE_PRIORS,
    sizeOverBody: 2,
    sizeOfLargest: 3,
    distanceFromTop: -2,
    nearnessToCaption: 0.5,
    hasNameWord: 0.5,
    isAligned: 0.3,
  },
  weights: titleWeights,
};
const SENDER_DECISION = {
  name: 'note/sender',
  fieldName: 'title',
  priors: { ...SENDER_PRIORS, isTableCell: -2, hasNoSender: 1.5 },
  weights: senderWeights,
};

/** Returns titles such as "Con Edison bill" for a notice whose `heading` could come from anyone. */
function listNoticeTitles(document: ScreenDocument, heading: string): string[] {
  const isGeneric =
    GENERIC_HEADING_WORD.test(heading) || !/[a-z]{4}/i.test(heading.replace(NOTICE_SUBJECT, ''));
  if (!isGeneric) return [];
  const subject = NOTICE_SUBJECT.exec(heading)?.[0].toLowerCase();
  const candidates = listSenders(document)
    .filter(({ features }) => subject !== undefined || features.isInHeader)
    .filter(({ name }) => !subject?.includes(name.toLowerCase()))
    .map(({ name, line, features }) => ({
      value: subject === undefined ? `${name}: ${heading}` : `${name} ${subject}`,
      features: {
        ...features,
        isTableCell: line.rowIndex > 0 && document.rows[line.rowIndex].lines.length > 1,
      },
    }));
  const plainTitle = subject?.includes(' ') ? subject[0].toUpperCase() + subject.slice(1) : heading;
  const ranking = rankCandidates(document, SENDER_DECISION, [
    ...candidates,
    { value: plainTitle, features: { hasNoSender: true } },
  ]);
  return ranking.candidates.slice(0, MAX_NOTICE_TITLE_COUNT).map(({ value }) => value);
}

function listChatTitles(document: ScreenDocument): string[] {
  const contactName = findContactName(document);
  // In a group, a sender's name comes before the first message.
  const firstIndex = document.messages.findIndex(
    ({ paragraph }) => paragraph.tokens.length >= MIN_MESSAGE_WORD_COUNT,
  );
  const texts = document.messages
    .slice(Math.max(0, firstIndex))
    .map(({ paragraph }) => paragraph.text);
  return contactName === null ? texts : [`Chat with ${contactName}`, ...texts];
}

/** Returns the possible titles, the best first. */
export function listNoteTitles(document: ScreenDocument): string[] {
  if (document.messages.some(({ side }) => side === 'outgoing'))
    return listChatTitles(document).map(formatTitle);
  const { candidates } = rankCandidates(
    document,
    TITLE_DECISION,
    listTitles(document, NOTE_TITLE_WORDS),
  );
  const headings = candidates.map(({ value }) => value);
  const noticeTitles = headings
    .slice(0, 1)
    .flatMap((heading) => listNoticeTitles(document, heading));
  return removeDuplicateValues([...noticeTitles, ...headings].map(formatTitle));
}
