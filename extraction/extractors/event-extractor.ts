import { createFields } from '@/domain/leaves/leaf-fields';
import { createDateValue } from '@/domain/time/date-value';
import { createUncertainField, type ExtractedDraft, type Extractor } from '@/extraction/extractor';
import {
  findConversationPlan,
  isConversation,
} from '@/extraction/extractors/event/conversation-plan';
import { listDateMentions, type DateMention } from '@/extraction/extractors/event/date-role';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { resolveEventSchedule } from '@/extraction/extractors/event/event-schedule';
import { createEventTitle, findEventHeading } from '@/extraction/extractors/event/event-title';
import { findPagePlan } from '@/extraction/extractors/event/page-plan';
import { findVenue } from '@/extraction/extractors/event/venue';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import type { Features } from '@/extraction/ranking/rank-candidates';

function findPlan(document: ScreenDocument, mentions: DateMention[]): EventPlan {
  return isConversation(document)
    ? findConversationPlan(document, mentions)
    : findPagePlan(document, mentions);
}

function computeKindFeatures(document: ScreenDocument): Features {
  if (document.dates.length === 0) return {};
  const { source, day, time, isCancelled } = findPlan(document, listDateMentions(document));
  const today = createDateValue(document.input.capturedAt, document.input.timeZone).date;
  const isAgreed = source === 'conversation' && (day?.endDate ?? day?.date ?? today) >= today;
  return {
    isCancelled,
    hasAgreedDay: isAgreed && day !== null,
    hasAgreedTime: isAgreed && time !== null,
    hasNoAgreedPlan: source === 'conversation' && (!isAgreed || (day ?? time) === null),
  };
}

function extractDrafts(document: ScreenDocument): ExtractedDraft[] {
  const plan = findPlan(document, listDateMentions(document));
  const { start, end, uncertainFields } = resolveEventSchedule(plan, document);
  const heading = plan.source === 'page' ? findEventHeading(document, plan) : null;
  const { name: venue = null, isCertain = true } = findVenue(document, plan, heading) ?? {};
  if (!isCertain) uncertainFields.push(createUncertainField('venue', venue));
  const coordinates = parseCoordinates([document.text, ...document.input.barcodes].join('\n'));
  return [
    {
      kind: 'event',
      title: createEventTitle(document, { plan, heading, venue, start }),
      fields: createFields('event', { start, end, venue, coordinates }),
      uncertainFields,
    },
  ];
}

export const eventExtractor: Extractor = { computeKindFeatures, extractDrafts };
