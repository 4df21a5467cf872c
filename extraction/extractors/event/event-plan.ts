import type { DateMention } from '@/extraction/extractors/event/date-role';

/** The mentions that give an event's day and time. One mention can give both. */
export interface EventPlan {
  source: 'conversation' | 'page';
  day: DateMention | null;
  time: DateMention | null;
  /** An end that is printed apart from the start. */
  end: DateMention | null;
  /** Other days or times that could be the start. */
  competingMentions: DateMention[];
  /** HH:mm of an earlier proposal with am or pm, which a correction stays close to. */
  previousTime: string | null;
  /** A later change by an amount of time: 60 for "push it an hour". */
  shiftMinutes: number;
  isCancelled: boolean;
  /** The zone of the printed address, for times that have no printed zone. */
  localTimeZone?: string | null;
}

export const EMPTY_PLAN: EventPlan = {
  source: 'page',
  day: null,
  time: null,
  end: null,
  competingMentions: [],
  previousTime: null,
  shiftMinutes: 0,
  isCancelled: false,
};
