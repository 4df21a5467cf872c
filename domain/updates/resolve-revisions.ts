import { leafContentSchema, type LeafContent } from '@/domain/leaves/draft';
import type { DateValue } from '@/domain/time/date-value';
import { applyNotice, isSameLocalTime } from '@/domain/updates/apply-notice';
import { mergeContent } from '@/domain/updates/merge-content';
import { isCancellation, type Notice } from '@/domain/updates/notice';
import {
  getDateFieldName,
  getFieldValue,
  getPlanDate,
  setFieldValues,
} from '@/domain/updates/plan-fields';
import { sortRevisions, type Revision } from '@/domain/updates/revision';

const TRIP_DATE_FIELDS = ['departAt', 'boardingAt', 'arriveAt'];
/** A draft that was read from a notice is reliable in these, and fills them when they are blank. */
const IDENTITY_FIELDS = [
  'bookingReference',
  'flightNumber',
  'serviceNumber',
  'ticketImagePath',
  'carrier',
  'trackingNumber',
  'trackingUrl',
];

interface ResolvedPlan {
  content: LeafContent;
  isCancelled: boolean;
  /** The dates before any delay or extension. */
  scheduledStart: DateValue | null;
  scheduledEnd: DateValue | null;
}

function listStatedFields({ content, fieldNames }: Revision): string[] {
  return fieldNames ?? Object.keys(content.fields);
}

function applyEditRevision(current: LeafContent, revision: Revision): LeafContent {
  const { content } = revision;
  const names = listStatedFields(revision);
  const values = Object.entries(content.fields).filter(
    ([name]) => content.kind === current.kind && names.includes(name),
  );
  const edited = setFieldValues(current, Object.fromEntries(values));
  return {
    ...edited,
    title: names.includes('title') ? content.title : current.title,
    uncertainFields: edited.uncertainFields.filter(
      ({ fieldName }) =>
        !names.includes('uncertainFields') ||
        content.uncertainFields.some((field) => field.fieldName === fieldName),
    ),
  };
}

// A pass or a booking page still prints the scheduled times after a delay.
function applyPlanRevision(
  { content, scheduledStart }: ResolvedPlan,
  revision: Revision,
): LeafContent {
  const isOutdated =
    isSameLocalTime(getPlanDate(revision.content, 'start'), scheduledStart) &&
    !isSameLocalTime(getPlanDate(content, 'start'), scheduledStart);
  const names = listStatedFields(revision).filter(
    (name) => !isOutdated || !TRIP_DATE_FIELDS.includes(name),
  );
  return mergeContent(content, revision, names);
}

/** The rest of the draft counts only when the notice prints the whole plan, as it now is. */
function applyNoticeRevision(plan: ResolvedPlan, revision: Revision, notice: Notice): LeafContent {
  const names = listStatedFields(revision);
  const content = applyNotice(plan.content, {
    notice,
    statedAt: revision.statedAt,
    scheduledStart: plan.scheduledStart,
    scheduledEnd: plan.scheduledEnd,
  });
  const changedNames = notice.changes.map((change) => {
    if (change.type === 'text') return change.fieldName;
    return 'role' in change ? getDateFieldName(content, change.role) : null;
  });
  const hasWholePlan =
    notice.isRestatement ||
    (revision.fieldNames === null &&
      notice.correspondent === null &&
      changedNames.includes(getDateFieldName(content, 'start')) &&
      isSameLocalTime(getPlanDate(revision.content, 'start'), getPlanDate(content, 'start')));
  const isMerged = (name: string): boolean =>
    hasWholePlan
      ? !changedNames.includes(name)
      : IDENTITY_FIELDS.includes(name) && getFieldValue(content, name) === null;
  return mergeContent(content, revision, names.filter(isMerged));
}

function applyRevision(plan: ResolvedPlan, revision: Revision, isPrimary: boolean): ResolvedPlan {
  const { isEdit, notice } = revision;
  let content: LeafContent;
  if (isEdit) content = applyEditRevision(plan.content, revision);
  else if (notice === null || isPrimary) content = applyPlanRevision(plan, revision);
  else content = applyNoticeRevision(plan, revision, notice);

  const [previousStart, start] = [plan.content, content].map((value) =>
    getPlanDate(value, 'start'),
  );
  const hasMoved = start?.date !== previousStart?.date || start?.time !== previousStart?.time;
  const wasOnSchedule =
    previousStart?.date === plan.scheduledStart?.date &&
    previousStart?.time === plan.scheduledStart?.time;
  // A thread is often captured again, so a shift must give the same result the second time.
  const isRelative =
    notice !== null && (notice.isDelay || notice.changes.some(({ type }) => type === 'shift'));
  const isReinstated =
    notice !== null && (hasMoved || notice.changes.some(({ type }) => type === 'reinstatement'));
  const isNewSchedule = plan.scheduledStart
    ? !isRelative && (hasMoved || wasOnSchedule)
    : isPrimary || hasMoved;
  return {
    content,
    isCancelled: (notice !== null && isCancellation(notice)) || (plan.isCancelled && !isReinstated),
    scheduledStart: isNewSchedule ? start : plan.scheduledStart,
    scheduledEnd: isNewSchedule ? getPlanDate(content, 'end') : plan.scheduledEnd,
  };
}

/** Returns the screenshot that describes the plan best, which gives the leaf its kind and title. */
function findPrimaryRevision(sortedRevisions: readonly Revision[]): Revision {
  function getRank({ content, notice }: Revision): number {
    const qualities = [
      getDateFieldName(content, 'start') !== null,
      notice === null,
      getFieldValue(content, 'destinationName') !== null,
    ];
    return qualities.reduce((rank, hasQuality) => 2 * rank + Number(hasQuality), 0);
  }
  return sortedRevisions
    .filter(({ fieldNames }) => fieldNames === null)
    .sort((first, second) => getRank(second) - getRank(first))[0];
}

/** Applies the revisions from the oldest to the newest, so the order of import does not matter. */
export function resolveRevisions(revisions: readonly Revision[]): ResolvedPlan {
  const sortedRevisions = sortRevisions(revisions);
  const primary = findPrimaryRevision(sortedRevisions);
  const plan = sortedRevisions.reduce<ResolvedPlan>(
    (current, revision) => applyRevision(current, revision, revision === primary),
    { content: primary.content, isCancelled: false, scheduledStart: null, scheduledEnd: null },
  );
  return { ...plan, content: leafContentSchema.parse(plan.content) };
}
