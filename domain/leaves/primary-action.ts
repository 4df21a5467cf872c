import type { LeafSchedule } from '@/domain/leaves/leaf';
import type { LeafDetails } from '@/domain/leaves/leaf-fields';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { getLeafState } from '@/domain/leaves/lifecycle';

export type PrimaryAction = { label: string } & (
  | { type: 'calendar' | 'ticket' | 'maps' | 'cookMode' | 'copy' | 'edit' }
  | { type: 'link'; url: string }
);

const WEB_URL = /^https?:\/\/[^\s/]\S*$/i;

/** Another scheme could dial a number or start an action in another app. */
export function isWebUrl(text: string): boolean {
  return WEB_URL.test(text);
}

function getLinkAction(label: string, url: string | null): PrimaryAction {
  return url !== null && isWebUrl(url)
    ? { type: 'link', label, url }
    : { type: 'edit', label: 'Add link' };
}

function getCalendarAction(details: LeafDetails): PrimaryAction {
  return getLeafPeriod(details) === null
    ? { type: 'edit', label: 'Add a date' }
    : { type: 'calendar', label: 'Add to calendar' };
}

export function getPrimaryAction(leaf: LeafDetails & LeafSchedule, now: number): PrimaryAction {
  switch (leaf.kind) {
    case 'event':
      return getCalendarAction(leaf);
    case 'trip':
      if (getLeafState(leaf, now) === 'pending') return getCalendarAction(leaf);
      return {
        type: 'ticket',
        label: leaf.fields.mode === 'stay' ? 'Show booking' : 'Show ticket',
      };
    case 'place':
      return { type: 'maps', label: 'Open in maps' };
    case 'product':
      return getLinkAction('Open store page', leaf.fields.storeUrl);
    case 'parcel':
      return getLinkAction('Track parcel', leaf.fields.trackingUrl);
    case 'recipe':
      if (leaf.fields.steps.length === 0) return { type: 'edit', label: 'Add steps' };
      return { type: 'cookMode', label: 'Start cooking' };
    case 'article':
      return getLinkAction('Read', leaf.fields.url);
    case 'code':
      return leaf.fields.codeText
        ? { type: 'copy', label: 'Copy' }
        : { type: 'edit', label: 'Add code' };
    case 'note':
    case 'custom':
      return leaf.fields.text
        ? { type: 'copy', label: 'Copy' }
        : { type: 'edit', label: 'Add text' };
  }
}
