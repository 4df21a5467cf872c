import { isBinaryCode } from '@/domain/leaves/binary-code';
import type { LeafDetails, LeafFields } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { DUE_WINDOW_MS, getLeafState } from '@/domain/leaves/lifecycle';
import { getMapsTarget } from '@/domain/leaves/maps-target';
import { HOUR_MS } from '@/domain/time/duration';
import { isJourney } from '@/domain/trips/trip-mode';

export type LeafAction = { label: string } & (
  | { type: 'calendar' | 'ticket' | 'maps' | 'cookMode' | 'copy' | 'edit' | 'complete' }
  | { type: 'link' | 'join'; url: string }
  | { type: 'call'; phoneNumber: string }
  | { type: 'search'; query: string }
);

export const DIRECTIONS_ACTION: LeafAction = { type: 'maps', label: 'Directions' };
const TICKET_ACTION: LeafAction = { type: 'ticket', label: 'Show ticket' };
const COPY_ACTION: LeafAction = { type: 'copy', label: 'Copy' };
const COPY_DETAILS_ACTION: LeafAction = { type: 'copy', label: 'Copy details' };
const WEB_URL = /^https?:\/\/[^\s/]\S*$/i;

/** Another scheme could dial a number or start an action in another app. */
export function isWebUrl(text: string): boolean {
  return WEB_URL.test(text);
}

function listLinkActions(label: string, url: string | null, query: string): LeafAction[] {
  if (url !== null && isWebUrl(url)) return [{ type: 'link', label, url }];
  return [
    { type: 'search', label: 'Search for this', query },
    { type: 'edit', label: 'Add link' },
  ];
}

export function getJoinAction({ meetingUrl: url }: LeafFields<'event'>): LeafAction | null {
  return url !== null && isWebUrl(url) ? { type: 'join', label: 'Join', url } : null;
}

/** Returns what gets the user to, or into, an event or a trip. */
function listAttendanceActions(title: string, details: LeafDetails): LeafAction[] {
  const directionsAction = getMapsTarget({ ...details, title }) && DIRECTIONS_ACTION;
  let actions: (LeafAction | null)[] = [TICKET_ACTION];
  if (details.kind === 'event') {
    const ticketAction = details.fields.ticketImagePath === null ? null : TICKET_ACTION;
    actions = [ticketAction, getJoinAction(details.fields), directionsAction];
  } else if (details.kind === 'trip' && !isJourney(details.fields)) {
    actions = [directionsAction, { type: 'ticket', label: 'Show booking' }];
  }
  return actions.filter((action) => action !== null);
}

/** The calendar comes first until the leaf is added to it, or is within `leadTimeMs` of its start. */
function listPlanActions(
  leaf: LeafSummary,
  details: LeafDetails,
  leadTimeMs: number,
  now: number,
): LeafAction[] {
  if (leaf.archiveReason === 'cancelled') return [COPY_DETAILS_ACTION];
  const actions = listAttendanceActions(leaf.title, details);
  if (leaf.period === null) return [{ type: 'edit', label: 'Add a date' }, ...actions];
  if (leaf.isAddedToCalendar) {
    // Android does not report a cancelled form, so the user must be able to retry.
    const retryAction: LeafAction = { type: 'calendar', label: 'Add to calendar again' };
    return [...actions, COPY_DETAILS_ACTION, retryAction];
  }
  const calendarAction: LeafAction = { type: 'calendar', label: 'Add to calendar' };
  const isImminent = now >= (leaf.dueAt ?? now) - leadTimeMs;
  return isImminent ? [...actions, calendarAction] : [calendarAction, ...actions];
}

function listTextActions(text: string, textLinkActions: readonly LeafAction[]): LeafAction[] {
  const firstActions = ['link', 'call'].flatMap(
    (type) => textLinkActions.find((action) => action.type === type) ?? [],
  );
  return [...firstActions, text ? COPY_ACTION : { type: 'edit', label: 'Add text' }];
}

/**
 * Returns the actions of `leaf`, the primary one first, or none when its details are redacted.
 * `textLinkActions` are those of the links and phone numbers in its text.
 */
export function listLeafActions(
  leaf: LeafSummary,
  now: number,
  textLinkActions: readonly LeafAction[] = [],
): LeafAction[] {
  const { title, details } = leaf;
  if (details === null) return [];
  const { kind, fields } = details;
  switch (kind) {
    case 'event':
      return listPlanActions(leaf, details, HOUR_MS, now);
    case 'trip':
      return listPlanActions(leaf, details, DUE_WINDOW_MS, now);
    case 'place':
      return [{ type: 'maps', label: 'Open in maps' }];
    case 'product':
      return listLinkActions('Open store page', fields.storeUrl, title);
    case 'parcel':
      return listLinkActions('Track parcel', fields.trackingUrl, fields.trackingNumber ?? title);
    case 'recipe':
      if (fields.steps.length === 0) return [{ type: 'edit', label: 'Add steps' }];
      return [{ type: 'cookMode', label: 'Start cooking' }];
    case 'article':
      return listLinkActions('Read', fields.url, title);
    case 'code':
      if (isBinaryCode(fields)) return [{ type: 'ticket', label: 'Show code' }];
      return [fields.codeText ? COPY_ACTION : { type: 'edit', label: 'Add code' }];
    case 'note': {
      const actions = listTextActions(fields.text, textLinkActions);
      const isCompletable = fields.deadline !== null && getLeafState(leaf, now) !== 'archived';
      return isCompletable ? [{ type: 'complete', label: 'Done' }, ...actions] : actions;
    }
    case 'custom':
      return listTextActions(fields.text, []);
  }
}

export function getPrimaryAction(
  ...parameters: Parameters<typeof listLeafActions>
): LeafAction | null {
  return listLeafActions(...parameters).at(0) ?? null;
}
