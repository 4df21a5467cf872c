import type { LeafFields } from '@/domain/leaves/leaf-fields';

const ONLINE_VENUE =
  /^(?:on |via )?(?:zoom|(?:microsoft |ms )?teams|google meet|webex|skype|facetime|discord|online|virtual|video|phone)(?: (?:call|meeting|event|webinar))?$/i;

/** An event with both a link and an address or pin is hybrid, so the user may still travel to it. */
export function isOnlineEvent(fields: LeafFields<'event'>): boolean {
  if (fields.address !== null || fields.coordinates !== null) return false;
  return fields.meetingUrl !== null || ONLINE_VENUE.test(fields.venue?.trim() ?? '');
}
