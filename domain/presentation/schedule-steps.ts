import type { LeafTone } from '@/constants/theme';
import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { getLeafState, resolveOccurrence, type LeafState } from '@/domain/leaves/lifecycle';
import { getLeafStatusText, getTripStartVerb } from '@/domain/presentation/leaf-status';
import { formatDueWindowStart, getArchiveCondition } from '@/domain/presentation/schedule-text';
import { capitalizeText } from '@/domain/presentation/text-format';
import type { TimeContext } from '@/domain/time/date-value';
import { formatCountdown, formatTimestampDay } from '@/domain/time/relative-time';

export interface ScheduleStep {
  /** The step is the current one when the leaf is in this state. */
  state: LeafState;
  tone: LeafTone;
  title: string;
  caption: string;
}

/** Turns "on Tue 16 Mar" into "Tue 16 Mar". */
function formatDayCaption(phrase: string): string {
  return capitalizeText(phrase.replace(/^on /, ''));
}

/** Returns null for a kind whose status has its own verb, as in "Due in 2 hours". */
function getStartVerb({ kind, fields }: Leaf): string | null {
  if (kind === 'event') return 'Starts';
  return kind === 'trip' ? getTripStartVerb(fields) : null;
}

function getDueCaption(leaf: Leaf, dueAt: number, time: TimeContext): string {
  const period = getLeafPeriod(leaf);
  const verb = getStartVerb(leaf);
  if (verb === null || period === null || time.now >= dueAt) {
    return getLeafStatusText({ ...leaf, period, details: leaf }, time);
  }
  return `${verb} ${formatCountdown(period.start, time)}`;
}

function getDueStep(leaf: Leaf, dueAt: number, time: TimeContext): ScheduleStep {
  const state = getLeafState(leaf, time.now);
  const step = { state: 'due', tone: 'due' } as const;
  if (state === 'due')
    return { ...step, title: 'Ripe now', caption: getDueCaption(leaf, dueAt, time) };
  const title = state === 'pending' ? 'Ripens' : 'Ripened';
  return { ...step, title, caption: formatDayCaption(formatDueWindowStart(dueAt, time)) };
}

function getArchiveCaption(leaf: Leaf, isArchived: boolean, time: TimeContext): string {
  if (leaf.archiveAt === null) return 'When you say so';
  if (leaf.dueAt !== null && !isArchived) return capitalizeText(getArchiveCondition(leaf));
  const dayCaption = formatDayCaption(formatTimestampDay(leaf.archiveAt - 1, time));
  return isArchived ? dayCaption : `${dayCaption}, if unopened`;
}

/** Returns the timeline of a leaf. One that is undated, or was archived early, has no due step. */
export function listScheduleSteps(storedLeaf: Leaf, time: TimeContext): ScheduleStep[] {
  const leaf = resolveOccurrence(storedLeaf, time.now);
  const { dueAt, archiveAt } = leaf;
  const isArchived = getLeafState(leaf, time.now) === 'archived';
  const hasDueStep =
    dueAt !== null && (archiveAt === null || getLeafState(leaf, archiveAt - 1) === 'due');
  const importCaption = formatDayCaption(formatTimestampDay(leaf.importedAt, time));
  return [
    { state: 'pending', tone: 'pending', title: 'Caught', caption: importCaption },
    ...(hasDueStep ? [getDueStep(leaf, dueAt, time)] : []),
    {
      state: 'archived',
      tone: 'expiring',
      title: isArchived ? 'Fell' : 'Falls',
      caption: getArchiveCaption(leaf, isArchived, time),
    },
  ];
}
