import type { Draft, LeafContent, UncertainField } from '@/domain/leaves/draft';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { computeLeafSchedule, getLeafState } from '@/domain/leaves/lifecycle';
import { dateValueSchema, getEndTimestamp } from '@/domain/time/date-value';

/** The `fieldName` that marks a note as a list of events. Its alternatives are their starts. */
export const EVENT_LIST_FIELD = 'eventList';

export function isEventList(drafts: LeafContent[]): boolean {
  return drafts.length > 1 && drafts.every(({ kind }) => kind === 'event');
}

export function isEventListNote({ uncertainFields }: LeafContent): boolean {
  return uncertainFields.some(({ fieldName }) => fieldName === EVENT_LIST_FIELD);
}

function listActiveDrafts(drafts: Draft[], now: number): Draft[] {
  return drafts.filter((draft) => {
    const schedule = computeLeafSchedule({ ...draft, lastOpenedAt: now, branchId: null });
    return getLeafState(schedule, now) !== 'archived';
  });
}

/** Removes the past rows of an event list, unless every row is past. */
export function removePastEvents(drafts: Draft[], now: number): Draft[] {
  const activeDrafts = isEventList(drafts) ? listActiveDrafts(drafts, now) : [];
  return activeDrafts.length > 0 ? activeDrafts : drafts;
}

/** Returns `note`, marked with the starts of `events`, for an import without review. */
export function collapseEventList(events: Draft[], note: Draft, now: number): Draft {
  const starts = listActiveDrafts(events, now).flatMap(
    (event) => getLeafPeriod(event)?.start ?? [],
  );
  if (starts.length === 0) return note;
  const field = { fieldName: EVENT_LIST_FIELD, sourceText: null, alternatives: starts };
  return { ...note, uncertainFields: [field, ...note.uncertainFields] };
}

export function countUpcomingDates({ alternatives }: UncertainField, now: number): number {
  return alternatives.filter((start) => getEndTimestamp(dateValueSchema.parse(start)) > now).length;
}

/** A date gives separate keys for its day and its time, so a delayed leg still matches by day. */
function listValueKeys({ title, fields }: LeafContent): string[] {
  return Object.entries({ title, ...fields }).flatMap(([name, value]) => {
    if (typeof value === 'string') return `${name} ${value}`;
    const date = dateValueSchema.safeParse(value).data;
    return date ? [`${name} ${date.date}`, `${name} ${date.date} ${date.time}`] : [];
  });
}

/** Returns the draft with the most values in common with `content`, or null if none shares one. */
export function findSourceDraft(content: LeafContent, drafts: Draft[]): Draft | null {
  const keys = new Set(listValueKeys(content));
  const matchCounts = drafts.map(
    (draft) => listValueKeys(draft).filter((key) => keys.has(key)).length,
  );
  const maxCount = Math.max(...matchCounts);
  return maxCount > 0 ? drafts[matchCounts.indexOf(maxCount)] : null;
}

/** Returns the legs or events of one screenshot that are not past and are none of its `leaves`. */
export function listUnsavedDrafts(drafts: Draft[], leaves: LeafContent[], now: number): Draft[] {
  if (drafts.length === 1 && !leaves.some(isEventListNote)) return [];
  const savedDrafts = leaves
    .filter(({ kind }) => kind === drafts[0].kind)
    .map((leaf) => findSourceDraft(leaf, drafts));
  return listActiveDrafts(drafts, now).filter((draft) => !savedDrafts.includes(draft));
}
