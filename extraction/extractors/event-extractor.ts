import { createFields } from '@/domain/leaves/leaf-fields';
import { composePattern } from '@/domain/pattern';
import { createDateValue } from '@/domain/time/date-value';
import { findNames } from '@/extraction/entities/names';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { parseCalendarBarcode } from '@/extraction/extractors/event/calendar-barcode';
import {
  findConversationPlan,
  isConversation,
} from '@/extraction/extractors/event/conversation-plan';
import { listDateMentions, type DateMention } from '@/extraction/extractors/event/date-role';
import { listEventNames } from '@/extraction/extractors/event/event-names';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { splitEventRows } from '@/extraction/extractors/event/event-rows';
import { resolveEventSchedule } from '@/extraction/extractors/event/event-schedule';
import { estimateTitle, rankTitles } from '@/extraction/extractors/event/event-title';
import { findEventWords } from '@/extraction/extractors/event/event-words';
import { findGarbledDates } from '@/extraction/extractors/event/garbled-dates';
import { findLocalTimeZone } from '@/extraction/extractors/event/local-time-zone';
import { findPagePlan } from '@/extraction/extractors/event/page-plan';
import { rankAddresses, rankVenues } from '@/extraction/extractors/event/venue';
import { findRepeatWeekdays, findWeeklyFields } from '@/extraction/extractors/event/weekly-rule';
import { selectRegion } from '@/extraction/layout/document-region';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import {
  ANY_ACTIVITY,
  CANCELLATION_STATEMENT,
  CONDITION,
} from '@/extraction/lexicon/conversation-words';
import { MEETING_HOSTS, OTHER_EVENTS_HEADING } from '@/extraction/lexicon/event-words';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import { findLinks, getHostName } from '@/extraction/parsers/link-parser';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { createReviewHints } from '@/extraction/ranking/review-hints';

const CANCELLATION_NOTICE = composePattern`^\W*cancell?ed\W*$|${CANCELLATION_STATEMENT}`;

/** Leaves out a closing section that advertises other events. */
function selectOwnContent(document: ScreenDocument): ScreenDocument {
  const heading = document.lines.find(
    ({ text, index }) => index > 1 && text.search(OTHER_EVENTS_HEADING) === 0,
  );
  return heading ? selectRegion(document, -Infinity, heading.top) : document;
}

function listCalendarDrafts({ input }: ScreenDocument): ExtractedDraft[] {
  return input.barcodes.flatMap((payload) => parseCalendarBarcode(payload, input.timeZone) ?? []);
}

function findMeetingUrl(document: ScreenDocument): string | null {
  const isMeetingLink = (url: string): boolean =>
    /\w\/\w/.test(url) && MEETING_HOSTS.some((host) => `.${getHostName(url)}`.endsWith(`.${host}`));
  return document.links.length > 0
    ? (findDocumentLinks(document).find(isMeetingLink) ?? null)
    : null;
}

/** A poster's barcode is a link. A ticket's barcode is not always decoded, so its wording also counts. */
function isTicket({ input, paragraphs }: ScreenDocument): boolean {
  if (input.barcodes.some((payload) => findLinks(payload).length === 0)) return true;
  const words = findEventWords(...paragraphs);
  return words.has('seating') && (input.barcodes.length > 0 || words.has('scanning'));
}

function createDraft(
  document: ScreenDocument,
  mentions: DateMention[],
  plan: EventPlan,
): ExtractedDraft & { kind: 'event' } {
  const names = listEventNames(document, plan);
  const rankings = {
    venue: rankVenues(document, plan, names, plan.source === 'page' ? estimateTitle(names) : null),
    address: rankAddresses(document, plan),
  };
  const [venue, address] = [
    rankings.venue.best?.value ?? null,
    rankings.address.best?.value ?? null,
  ];
  const localPlan = {
    ...plan,
    localTimeZone: findLocalTimeZone(document, venue, address),
  };
  const schedule = resolveEventSchedule(document, mentions, localPlan);
  const weeklyFields = findWeeklyFields(document, mentions, localPlan);
  const titles = rankTitles(document, names, { plan, venue, start: schedule.start });
  const fields = createFields('event', {
    start: schedule.start,
    end: schedule.end,
    ...weeklyFields,
    venue,
    address,
    meetingUrl: findMeetingUrl(document),
    coordinates: parseCoordinates([document.text, ...document.input.barcodes].join('\n')),
  });
  const hints = createReviewHints({ ...rankings, title: titles });
  return {
    kind: 'event',
    title: titles.best?.value ?? '',
    fields,
    isTicket: isTicket(document),
    uncertainFields: [...(weeklyFields ? [] : schedule.uncertainFields), ...hints.uncertainFields],
    suggestions: { ...schedule.suggestions, ...hints.suggestions },
  };
}

function extractDrafts(wholeDocument: ScreenDocument): ExtractedDraft[] {
  const calendarDrafts = listCalendarDrafts(wholeDocument);
  if (calendarDrafts.length > 0) return calendarDrafts;
  const document = selectOwnContent(wholeDocument);
  const isPage = !isConversation(document);
  const mentions = listDateMentions({
    ...document,
    dates: [...document.dates, ...(isPage ? findGarbledDates(document) : [])],
  });
  const plan = (isPage ? findPagePlan : findConversationPlan)(document, mentions);
  const rows =
    findRepeatWeekdays(document).length > 0 ? [] : splitEventRows(document, mentions, plan);
  if (rows.length === 0) return [createDraft(document, mentions, plan)];

  // Rows that have only a date are performances of the event that the whole page names.
  const page = rows.some((row) => findNames(row).length === 0)
    ? createDraft(document, mentions, plan)
    : null;
  return rows
    .map((row) => {
      const rowMentions = listDateMentions(row);
      const draft = createDraft(row, rowMentions, findPagePlan(row, rowMentions));
      const { start, end } = draft.fields;
      return page ? { ...draft, title: page.title, fields: { ...page.fields, start, end } } : draft;
    })
    .sort((first, second) =>
      (first.fields.start?.date ?? '').localeCompare(second.fields.start?.date ?? ''),
    );
}

function computeConversationFeatures(document: ScreenDocument): Features {
  const { day, time, isCancelled } = findConversationPlan(document, listDateMentions(document));
  const today = createDateValue(document.input.capturedAt, document.input.timeZone).date;
  const isUpcoming = !isCancelled && (day?.endDate ?? day?.date ?? today) >= today;
  return {
    isCancelled,
    hasAgreedDay: isUpcoming && day !== null,
    hasAgreedTime: isUpcoming && time !== null,
    isTimedSentence: document.paragraphs.length === 1 && isUpcoming && time !== null,
    hasNoAgreedPlan: !isUpcoming || (day ?? time) === null,
    hasDayWithoutPlan:
      time === null && day !== null && (day.date === today || !ANY_ACTIVITY.test(document.text)),
  };
}

function computeKindFeatures(document: ScreenDocument): Features {
  if (listCalendarDrafts(document).length > 0) return { hasCalendarBarcode: true };
  if (document.dates.length === 0) return {};
  // In a row of three or more cells, "Cancelled" is a tab.
  const isNotice = ({ text, lines }: Paragraph): boolean =>
    document.rows[lines[0].rowIndex].lines.length < 3 &&
    CANCELLATION_NOTICE.test(text) &&
    !CONDITION.test(text);
  return {
    isWeeklyPlan:
      document.dates.some(({ time }) => time !== null) && findRepeatWeekdays(document).length > 0,
    ...(isConversation(document)
      ? computeConversationFeatures(document)
      : { isCancelled: document.paragraphs.some(isNotice) }),
  };
}

export const eventExtractor: Extractor = { computeKindFeatures, extractDrafts };
