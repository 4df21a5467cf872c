import { createFields } from '@/domain/leaf-fields';
import { findConversationPlan, isConversation } from '@/extraction/event/conversation-plan';
import { listDateMentions, type DateMention } from '@/extraction/event/date-role';
import type { EventPlan } from '@/extraction/event/event-plan';
import { resolveSchedule } from '@/extraction/event/event-schedule';
import { scoreEvent } from '@/extraction/event/event-score';
import { createEventTitle, findEventHeading } from '@/extraction/event/event-title';
import { findPagePlan } from '@/extraction/event/page-plan';
import { findVenue } from '@/extraction/event/venue';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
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
  const { start, end, uncertainFields } = resolveSchedule(plan, document);
  const heading = plan.source === 'page' ? findEventHeading(document, plan) : null;
  const { name: venue = null, isCertain = true } = findVenue(document, plan, heading) ?? {};
  if (!isCertain) uncertainFields.push({ fieldName: 'venue', sourceText: venue, alternatives: [] });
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
