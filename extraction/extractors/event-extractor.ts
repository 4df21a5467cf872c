import { createFields } from '@/domain/leaves/leaf-fields';
import { createUncertainField } from '@/extraction/extractor';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import {
  findConversationPlan,
  isConversation,
} from '@/extraction/extractors/event/conversation-plan';
import { listDateMentions } from '@/extraction/extractors/event/date-role';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { resolveEventSchedule } from '@/extraction/extractors/event/event-schedule';
import { scoreEvent } from '@/extraction/extractors/event/event-score';
import { createEventTitle, findEventHeading } from '@/extraction/extractors/event/event-title';
import { findPagePlan } from '@/extraction/extractors/event/page-plan';
import { findVenue } from '@/extraction/extractors/event/venue';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';

function findPlan(document: ScreenDocument, mentions: DateMention[]): EventPlan {
  return isConversation(document)
    ? findConversationPlan(document, mentions)
    : findPagePlan(document, mentions);
}

function scoreDocument(document: ScreenDocument): number {
  if (document.dates.length === 0) return 0;
  const mentions = listDateMentions(document);
  return scoreEvent(document, findPlan(document, mentions), mentions);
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

export const eventExtractor: Extractor = { scoreDocument, extractDrafts };
