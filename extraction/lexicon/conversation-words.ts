import { ACTIVITIES, CASUAL_ACTIVITIES } from '@/extraction/lexicon/event-words';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';

export const ACTIVITY = createPhrasePattern(ACTIVITIES);
export const ANY_ACTIVITY = createPhrasePattern(`${ACTIVITIES}, ${CASUAL_ACTIVITIES}`);

export const AGREEMENT = createPhrasePattern(`
  yes, yeah, yep, yup, sure, perfect, works, deal, sounds good/great, i'm/im in/down, count me in,
  see you/ya/u, booked, confirmed, is scheduled`);
/** Accepts a suggestion, but can also accept its refusal. */
export const ACKNOWLEDGEMENT = createPhrasePattern('ok, okay, cool, great, fine, done');
export const REPLY_OPENING = createPhrasePattern(
  "yes, yeah, yep, nope, ok, okay, sure, sounds, that's, that is/works/sounds",
);

export const INABILITY_VERB = createPhrasePattern(
  "can't, cant, cannot, can not, won't, wont, unable to",
);
export const OBJECTION = createPhrasePattern(`
  too/bit early/late/soon/tight, doesn't/doesnt/don't/dont/won't/wont/isn't/isnt work/good/great/suit,
  no good, not free/good/possible/available/great/around, fully/all booked, sold out, unavailable,
  rather/absolutely/definitely not, no chance`);
export const UNAVAILABILITY = createPhrasePattern('busy, away, working, nothing, not, no table(s)');
export const UNSUITABILITY = createPhrasePattern('out, bad, full, taken, gone, tricky, tough');

export const CANCELLATION = createPhrasePattern(`
  cancelled, canceled, cancelling, canceling, have/had/need/got/going to cancel/bail/pass/postpone/reschedule,
  decided/decision to cancel, gotta cancel/bail, let's/lets cancel/skip/postpone/reschedule,
  called off, call/called/calling it off, it's off, rain check, raincheck, rained out/off, postponed,
  another time/day/night/week, some other time/day, not happening, no longer on/happening/going,
  maybe next time, not going ahead, not/won't be going/taking ahead/place, not/won't go/take ahead/place`);
/** On a page, "cancelled" alone can be a tab or part of a policy. */
export const CANCELLATION_STATEMENT = createPhrasePattern(`
  been/was/is/event/booking/reservation/appointment cancelled/canceled, been/was/is called off,
  not/won't go/going/take/taking ahead/place, decided/decision/had to cancel, postponed indefinitely`);
/** These make a cancellation hypothetical. */
export const CONDITION = createPhrasePattern(`
  if, unless, in case, not/be cancelled/canceled, like/try/prefer another, like/try/prefer for/at another`);

export const PAST_TENSE = createPhrasePattern(`
  was, were, went, slept, sat down, woke, left, did, saw, met, stayed, ended, finished, landed, arrived,
  came, ate, won, we/they lost, i/we had, got home/back/in/up, recovering from, thanks for`);
/** The writer's own day, as opposed to the shared plan. */
export const PERSONAL_ERRAND = createPhrasePattern(`
  finish(es), finishing, leave(s), leaving, land(s), landing, wake, waking, get off, at/have/got/from/off work,
  shift, working, train(s), bus, flight(s), cab, taxi, uber, sitter, babysitter, alarm, bed, stuck, home by,
  pick/picking/drop/dropping up/off/you/the/my, head/heading off/out/home, be home/up,
  i'll/ill call/text/ring/pay/send/check/tell/ask/let/reach/be/get/arrive/come,
  i will call/text/ring/pay/send/check/tell/ask/let/reach/be/get/arrive/come,
  i'll/ill book/buy/confirm it/them, talk/speak to you`);
export const PLAN_CUE = createPhrasePattern(`
  actually, make it/that, instead, how/what about, now, let's, lets, say, book(ed), booking, reserve(d),
  reserving, reservation(s), confirm(ed), confirming, start(s), starting, table, ticket(s), appointment, event,
  see you/ya/u, meet, work(s), it is, better, suits, can/could/shall we/you/do, can offer,
  can seat/fit/take you, only had/have/has, i mean(t), sorry, it's/its at, want, prefer, try,
  was/were thinking/hoping/wondering/able/made`);
export const HEAD_COUNT = createPhrasePattern(
  'coming, joining, join, bringing, people, of us, plus one, dropped out',
);
export const FALLBACK_CUE = createPhrasePattern(
  "if it/it's rains/raining/snows/wet, back up, backup, otherwise",
);
/** Before an activity, these make it one that the plan must fit around. */
export const COMMITMENT_CUE = createPhrasePattern(
  "stuck, in a, after, before, my, i have, i have a/an, i've got, got a/an",
);
/** Parts of a date that the parser does not read on their own. */
export const PARTIAL_DATE = createPhrasePattern(
  'next week/weekend/month/year, week of/commencing, the day/week after/before, half/quarter past',
);
/** A reply or a remark can consist of these alone, but a name cannot. */
export const NON_NAME_WORDS: ReadonlySet<string> = new Set(
  `the and of home work table tables reservation booking appointment something least most once night time
  times moment end latest earliest door weekend week day same address event date one great cool perfect
  sure fine done sweet sorry actually oh well alright awesome brilliant nope reminder remember
  unfortunately otherwise anyway deal amazing busy open closed full nice good lovely usual other want wanna
  fancy need got go make bit love ugh hm better easier problem successfully meet works take takes place
  mornings evenings person onwards back rebooked daily prompt`.split(/\s+/),
);
