import { createFields } from '@/domain/leaves/leaf-fields';
import { getEndTimestamp } from '@/domain/time/date-value';
import { applyNotice } from '@/domain/updates/apply-notice';
import { isCancellation, isSameIdentifier, type Notice } from '@/domain/updates/notice';
import { getPlanDate, listPlanIdentifiers, PLAN_KINDS } from '@/domain/updates/plan-fields';
import type { ExtractedDraft } from '@/extraction/extractor';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { readNotices } from '@/extraction/notices/read-notices';

function hasIdentifier(draft: ExtractedDraft, identifier: string | null): boolean {
  return listPlanIdentifiers(draft).some(
    (own) => identifier !== null && isSameIdentifier(own, identifier),
  );
}

/** Creates the leg that a rebooking names, for a screenshot that was not read as that leg. */
function createReplacementDraft({ identifier, topics }: Notice): ExtractedDraft {
  const isTrain = topics.includes('train');
  const fields = createFields(
    'trip',
    isTrain ? { mode: 'train', serviceNumber: identifier } : { flightNumber: identifier },
  );
  return {
    kind: 'trip',
    title: `${isTrain ? 'Train' : 'Flight'} ${identifier}`,
    fields,
    uncertainFields: [],
  };
}

function replaceRebookedLegs(drafts: ExtractedDraft[], [notice]: Notice[]): ExtractedDraft[] {
  const isRebooking =
    notice.replacedIdentifier !== null ||
    (notice.isRestatement && notice.identifier !== null && !PLAN_KINDS.includes(drafts[0].kind));
  if (!isRebooking) return drafts;
  const legs = drafts.filter((draft) => !hasIdentifier(draft, notice.replacedIdentifier));
  return legs.some((draft) => hasIdentifier(draft, notice.identifier))
    ? legs
    : [createReplacementDraft(notice)];
}

function selectNotice(
  draft: ExtractedDraft,
  notices: Notice[],
  draftCount: number,
): Notice | undefined {
  const [firstNotice] = notices;
  if (draftCount === 1) {
    return (
      notices.find((notice) => notice.isWholeBooking && isCancellation(notice)) ?? notices.at(-1)
    );
  }
  const ownNotice = notices.find(({ identifier }) => hasIdentifier(draft, identifier));
  if (ownNotice !== undefined || draft.kind !== 'trip') return ownNotice;
  // The heading of an itinerary is about each of its legs.
  const isCancelled = firstNotice.isWholeBooking && isCancellation(firstNotice);
  if (!isCancelled && !firstNotice.isRestatement) return undefined;
  const identifier = listPlanIdentifiers(draft).at(0) ?? null;
  return {
    ...firstNotice,
    identifier,
    subjectDates: [],
    changes: isCancelled ? [{ type: 'cancellation' }] : [],
  };
}

/** Corrects a trip or parcel that was read from a thread or a notice, in case it is saved on its own. */
function applyOwnNotice(draft: ExtractedDraft, notice: Notice, statedAt: number): ExtractedDraft {
  if (draft.kind !== 'trip' && draft.kind !== 'parcel') return { ...draft, notice };
  const start = getPlanDate(draft, 'start');
  const isScheduledTime = notice.subjectDates.some(
    ({ time }) => time !== null && time === start?.time,
  );
  const scheduledStart = isScheduledTime && notice.isDelay ? start : null;
  const content = applyNotice(draft, { notice, statedAt, scheduledStart });
  return { ...draft, ...content, uncertainFields: draft.uncertainFields, notice };
}

/** Returns the end of the day on which the newest message was sent, unless that is the capture's day. */
function findSentAt({ messages, dateContext, input }: ScreenDocument): number | undefined {
  const date = messages.at(-1)?.sentDate ?? dateContext.referenceDate;
  const sentAt = getEndTimestamp({ date, time: null, timeZone: input.timeZone });
  return sentAt <= input.capturedAt ? sentAt : undefined;
}

/** Gives each draft what its screenshot states about an earlier plan: a change, delay or cancellation. */
export function attachNotices(
  document: ScreenDocument,
  drafts: ExtractedDraft[],
): ExtractedDraft[] {
  const notices = readNotices(document, drafts[0]);
  const sentAt = findSentAt(document);
  const currentDrafts = notices.length === 0 ? drafts : replaceRebookedLegs(drafts, notices);
  return currentDrafts.map((draft) => {
    const notice =
      notices.length === 0 ? undefined : selectNotice(draft, notices, currentDrafts.length);
    const result = notice ? applyOwnNotice(draft, notice, document.input.capturedAt) : draft;
    return sentAt && (notice || PLAN_KINDS.includes(draft.kind)) ? { ...result, sentAt } : result;
  });
}
