import { isOrdered } from '@/domain/editing/date-validation';
import { createFields } from '@/domain/leaves/leaf-fields';
import { getEndTimestamp } from '@/domain/time/date-value';
import { applyNotice } from '@/domain/updates/apply-notice';
import {
  isCancellation,
  isSameIdentifier,
  type Notice,
  type NoticeChange,
} from '@/domain/updates/notice';
import { getPlanDate, listPlanIdentifiers, PLAN_KINDS } from '@/domain/updates/plan-fields';
import type { ExtractedDraft } from '@/extraction/extractor';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { readNotices } from '@/extraction/notices/read-notices';
import { hasJourneyTopic } from '@/extraction/notices/subjects';

function hasIdentifier(draft: ExtractedDraft, identifier: string | null): boolean {
  return listPlanIdentifiers(draft).some(
    (own) => identifier !== null && isSameIdentifier(own, identifier),
  );
}

/** Creates the leg that a notice names, when extraction read another one or none. */
function createNamedDraft({ identifier, topics }: Notice): ExtractedDraft {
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

/** Drops a leg that `notice` replaces, and adds a new leg, or another leg of a thread, that has no draft. */
function listCurrentDrafts(
  drafts: ExtractedDraft[],
  notice: Notice,
  isThread: boolean,
): ExtractedDraft[] {
  const { identifier, replacedIdentifier } = notice;
  if (identifier === null || !hasJourneyTopic(notice.topics)) return drafts;
  const remaining = drafts.filter((draft) => !hasIdentifier(draft, replacedIdentifier));
  if (remaining.some((draft) => hasIdentifier(draft, identifier))) return remaining;
  const otherPlans = remaining.filter((draft) => listPlanIdentifiers(draft).length > 0);
  // The other flights that a cancellation names are only on offer.
  if (!isThread && isCancellation(notice) && otherPlans.length > 0)
    return [createNamedDraft(notice)];
  const isRebooking =
    replacedIdentifier !== null || (notice.isRestatement && !PLAN_KINDS.includes(drafts[0].kind));
  return isRebooking || (isThread && otherPlans.length > 0)
    ? [...otherPlans, createNamedDraft(notice)]
    : drafts;
}

function selectNotice(
  draft: ExtractedDraft,
  notices: Notice[],
  draftCount: number,
): Notice | undefined {
  const identifier = listPlanIdentifiers(draft).at(0) ?? null;
  const ownNotice = notices.find((notice) => hasIdentifier(draft, notice.identifier));
  const cancellation = notices.find((notice) => notice.isWholeBooking && isCancellation(notice));
  if (ownNotice !== undefined) return ownNotice;
  if (draftCount === 1 && (identifier === null || notices[0].identifier === null)) {
    return cancellation ?? notices.at(-1);
  }
  // The heading of an itinerary is about each of its legs.
  const heading = cancellation ?? notices.find(({ isRestatement }) => isRestatement);
  if (heading === undefined || draft.kind !== 'trip') return undefined;
  return {
    ...heading,
    identifier,
    subjectDates: [],
    changes: cancellation ? [{ type: 'cancellation' }] : [],
  };
}

/** On a status page, the extractor knows better which time is the arrival, and on which day a parcel came. */
function alignWithDraft(notice: Notice, draft: ExtractedDraft): Notice {
  const [start, end] = [getPlanDate(draft, 'start'), getPlanDate(draft, 'end')];
  if (draft.kind === 'parcel' && draft.fields.isDelivered && notice.isRestatement)
    return { ...notice, changes: notice.changes.filter(({ type }) => type !== 'time') };
  if (draft.kind !== 'trip' || !start?.time || !end?.time) return notice;
  // The old and the new departure can also have been read as a departure and an arrival.
  if (notice.subjectDates.some(({ time, isExplicit }) => isExplicit && time === start.time)) {
    return notice;
  }
  const changes = notice.changes.map((change): NoticeChange =>
    change.type === 'time' && change.time === end.time && end.time !== start.time
      ? { ...change, role: 'end', date: change.date && end.date }
      : change,
  );
  return { ...notice, changes };
}

/** Corrects a trip or parcel that was read from a thread or a notice, in case it is saved on its own. */
function applyOwnNotice(draft: ExtractedDraft, notice: Notice, statedAt: number): ExtractedDraft {
  if (draft.kind !== 'trip' && draft.kind !== 'parcel') return { ...draft, notice };
  const content = applyNotice(draft, {
    notice,
    statedAt,
    scheduledStart: null,
    scheduledEnd: null,
  });
  if (content.kind === 'trip' && !isOrdered(content.fields.departAt, content.fields.arriveAt)) {
    return { ...draft, notice };
  }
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
  const newest = notices.at(-1);
  const currentDrafts = notices
    .filter((notice) => notice === newest || (notice.changes.length > 0 && !isCancellation(notice)))
    .reduce(
      (current, notice) => listCurrentDrafts(current, notice, document.messages.length > 0),
      drafts,
    );
  return currentDrafts.map((draft) => {
    const notice = newest && selectNotice(draft, notices, currentDrafts.length);
    const result = notice
      ? applyOwnNotice(draft, alignWithDraft(notice, draft), document.input.capturedAt)
      : draft;
    return sentAt && (notice || PLAN_KINDS.includes(draft.kind)) ? { ...result, sentAt } : result;
  });
}
