import { ACTIVITIES, CASUAL_ACTIVITIES } from '@/extraction/lexicon/event-words';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';

export const ACTIVITY = createPhrasePattern(ACTIVITIES);
export const ANY_ACTIVITY = createPhrasePattern(`${ACTIVITIES}, ${CASUAL_ACTIVITIES}`);

/** Before an activity, these make it one that the plan must fit around. */
export const COMMITMENT_CUE = createPhrasePattern(
  "stuck, in a, after, before, my, i have, i have a/an, i've got, got a/an",
);
/** A reply or a remark can consist of these alone, but a name cannot. */
export const NON_NAME_WORDS: ReadonlySet<string> = new Set(
  `the and of home work table tables reservation booking appointment something least most once night time
  times moment end latest earliest door weekend week day same address event date one great cool perfect
  sure fine done sweet sorry actually oh well alright awesome brilliant nope reminder remember
  unfortunately otherwise anyway deal amazing busy open closed full nice good lovely usual other want wanna
  fancy need got go make bit love ugh hm better easier problem successfully meet works take takes place
  mornings evenings person onwards back rebooked daily prompt showings`.split(/\s+/),
);
