import type { Notice, NoticeChange, NoticeTopic, TimeRole } from '@/domain/updates/notice';
import { CHANGE, PARCEL_STATUS, REQUEST } from '@/extraction/notices/cues';
import type { Sentence } from '@/extraction/notices/sentences';

export interface ReadingContext {
  topics: NoticeTopic[];
  /** True between people, who propose and refuse. False for a company's messages. */
  isConversation: boolean;
  /** False when the plan goes ahead without someone who declines: in a group, or once a time is agreed. */
  canDeclineCancel: boolean;
  isParcel: boolean;
  /** True for an email or page that was read as a plan. Its extractor reads its tables better. */
  isPlanPage: boolean;
  /** Takes the dates after an announcement of a change as the new ones, even without a cue. */
  isRestated: boolean;
}

/** What the sentences so far have said. */
export interface Reading extends Pick<Notice, 'changes' | 'subjectDates'> {
  /** The changes that a question asked for, until the other side answers. */
  proposal: { changes: NoticeChange[]; side: Sentence['side'] } | null;
  isChangeAnnounced: boolean;
  /** The section that the sentence is in, on a page that prints the plan as it was and as it is. */
  section: 'former' | 'current' | null;
  /** The last role that a heading or label named. */
  role: TimeRole | null;
}

export function announcesChange(
  text: string,
  { isConversation, isParcel }: ReadingContext,
): boolean {
  return (
    CHANGE.test(text) ||
    (isConversation && REQUEST.test(text)) ||
    (isParcel && PARCEL_STATUS.test(text))
  );
}
