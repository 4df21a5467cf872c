import { createFields } from '@/domain/leaves/leaf-fields';
import { findNames } from '@/extraction/entities/names';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { parseCalendarBarcode } from '@/extraction/extractors/event/calendar-barcode';
import { listEventNames } from '@/extraction/extractors/event/event-names';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { computePlanFeatures, findEventPlans } from '@/extraction/extractors/event/event-plans';
import { resolveEventSchedule } from '@/extraction/extractors/event/event-schedule';
import { estimateTitle, rankEventTitles } from '@/extraction/extractors/event/event-title';
import { findEventWords } from '@/extraction/extractors/event/event-words';
import { findLocalTimeZone } from '@/extraction/extractors/event/local-time-zone';
import { rankAddresses, rankVenues } from '@/extraction/extractors/event/venue';
import { selectRegion } from '@/extraction/layout/document-region';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { MEETING_HOSTS, OTHER_EVENTS_HEADING } from '@/extraction/lexicon/event-words';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import { findLinks, getHostName } from '@/extraction/parsers/link-parser';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { createReviewHints } from '@/extraction/ranking/review-hints';

/** Leaves out a closing section that advertises other events. A side bar can have one above the event's date. */
function selectOwnContent(document: ScreenDocument): ScreenDocument {
  const firstDateIndex = document.dates.at(0)?.line.index ?? 1;
  const heading = document.lines.find(
    ({ text, index }) => index > firstDateIndex && text.search(OTHER_EVENTS_HEADING) === 0,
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
  const schedule = resolveEventSchedule(document, localPlan);
  const titles = rankEventTitles(document, names, {
    plan,
    venue,
    start: schedule.fields.start ?? null,
  });
  const fields = createFields('event', {
    ...schedule.fields,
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
    uncertainFields: [...schedule.uncertainFields, ...hints.uncertainFields],
    suggestions: { ...schedule.suggestions, ...hints.suggestions },
  };
}

function extractDrafts(wholeDocument: ScreenDocument): ExtractedDraft[] {
  const calendarDrafts = listCalendarDrafts(wholeDocument);
  if (calendarDrafts.length > 0) return calendarDrafts;
  const document = selectOwnContent(wholeDocument);
  const { plan, rows } = findEventPlans(document);
  if (rows.length === 0) return [createDraft(document, plan)];

  // Rows that have only a date are performances of the event that the whole page names.
  const page = rows.some((row) => findNames(row.document).length === 0)
    ? createDraft(document, plan)
    : null;
  return rows
    .map((row) => {
      const draft = createDraft(row.document, row.plan);
      const { start, end, repeatWeekdays, repeatUntil } = draft.fields;
      const dates = { start, end, repeatWeekdays, repeatUntil };
      return page ? { ...draft, title: page.title, fields: { ...page.fields, ...dates } } : draft;
    })
    .sort((first, second) =>
      (first.fields.start?.date ?? '').localeCompare(second.fields.start?.date ?? ''),
    );
}

function computeKindFeatures(document: ScreenDocument): Features {
  return listCalendarDrafts(document).length > 0
    ? { hasCalendarBarcode: true }
    : computePlanFeatures(document);
}

export const eventExtractor: Extractor = { computeKindFeatures, extractDrafts };
