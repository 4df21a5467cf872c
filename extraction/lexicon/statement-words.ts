/**
 * How people and companies make, change and cancel a plan. Beside the format of `lexicon.ts`,
 * "@" is a date or time, "%" a duration, "|" the edge of a clause, and "s" the ending of "Tom's".
 */
import { createLexicon } from '@/extraction/lexicon/lexicon';
import { DELIVERY_WORDS, OUT_FOR_DELIVERY_WORDS } from '@/extraction/lexicon/notice-words';

/** The lists below name only the first word of each group. */
const SYNONYM_GROUPS = [
  `moved changed amended modified shortened adjusted altered upgraded exchanged pushed bumped shifted
    switched swapped moving changing pushing switching moves`,
  ..."cancelled canceled, cancelling canceling, can't cant cannot, won't wont, let's lets, i'm im, i'll ill".split(
    ', ',
  ),
].map((group) => group.split(/\s+/));
export const SYNONYMS: ReadonlyMap<string, string> = new Map(
  SYNONYM_GROUPS.flatMap((words) => words.map((word) => [word, words[0]])),
);

const AUXILIARY = "been/is/are/was/were/got/being/has/have/had/s/it's/now/i'm/we're/they're";
const SUBJECT = "i/we/they/you/i've/we've/they've/you've";
const NEGATIVE = "was/were/not/busy/working/nothing/can't";
const MOVE = 'move/push/bump/shift/switch/swap/change/bring/delay';
const MOVED = 'moved/updated/revised/extended';
const PLAN =
  'booking/reservation/appointment/event/flight/train/trip/itinerary/ticket/stay/rental/delivery';
const DETAIL = 'gate/platform/track/bay/seat/terminal/time(s)/date(s)/schedule/venue/location/room';
const NEW_VALUE = `${DETAIL}/address/eta/etd/departure/arrival/boarding/start/delivery/estimated/expected/scheduled/check/checkout/return/pick/pickup/drop/kick`;
const RUN = 'depart/leave/arrive/land/start/begin/end/finish/board/sail/kick/meet/deliver/take';

const SUGGESTION = `how/what about, can/could/shall we/you do/say/meet, let's do/say/try,
  we/i could/can do, make it/that`;
const OBJECTION = `too/bit early/late/soon/tight, doesn't/doesnt/don't/won't/isn't work/good/great/suit,
  no good, not free/good/possible/available/great/around/ideal, fully/all booked, sold out, unavailable`;

/** What a clause does. Of overlapping phrases the first and longest counts, so a neutral one hides others. */
export const ACTS = createLexicon({
  neutral: `that/which is/are cancelled/changed/rescheduled, parcel/package/order/shipment has arrived at/in,
    last updated, stay/keep/you updated,
    cancelled/postponed/rescheduled/delayed events/bookings/flights/orders/appointments/trains/shows,
    appointments/bookings/reservations/orders/tickets/classes cancelled/rescheduled, cancelled | # |, before/after moved, ran/was/were % late,
    is/are cancelled if/unless/when/within/without, is/are cancelled in/after bad/wet/inclement/severe/case/%,
    is/are now open/ready/closed, is/are now on sale, choose/book/select/find/or/for a new/replacement flight/train/time/date,
    choose/book/select/find new flight(s)/train, i'm/i/he/she moved house/out/in, make/making changes to,
    ok/okay/alright/mind/cool/fine/what/wondering/better/easier/check/confirm/see/ask if,
    if possible, if that's/it's ok/okay/alright/fine, if that works/suits`,
  /** The rest of the sentence is a policy, a warning, an offer or a memory. */
  condition: `if, unless, in case, in the event, should you/your/the/this, whether, otherwise, as soon as, backup,
    once/when/after/until it/it's/your/they, once/when the/we, could be/cause/get/affect, likely to be, subject to,
    may/might be/have/need/cause/change/cancel/move/get/experience/affect/not, risk of, possible, possibly, potential,
    can/cannot/can't/must/only/automatically be cancelled/${MOVED}/rescheduled/rebooked/refunded, policy, to avoid,
    free cancellation, you can change/switch/move/rebook, reserve(s) the right, or your, or it will, expect delays,
    to change/reschedule/amend/modify/cancel or, volunteers, request to, last time/year, i/we hope/thought/dreamt,
    some/many/several/other/more trains/flights/services/sailings/events/classes/deliveries/orders, imagine, rumour(s),
    was/were going/about to, please/must arrive/come/be/allow, | arrive/allow %, turn/show up`,
  cancellation: `${AUXILIARY}/${SUBJECT} cancelled/cancelling, will/to be cancelled,
    cancelled |/:/@/due/by/owing/for/as/your/the/this/our/it/order/${PLAN}, call/called/calling off,
    call/called/calling it/this/that/@ off, is/are/s/it's off |/@/i'm/now/sorry/due/for/then,
    rain check, rained off/out, scrapped,
    have/had/has/having/got/going/decided/decision/forced to cancel, gotta/must/let's/gonna cancel,
    i/we/| need to cancel |/@/our/your/the/dinner/lunch/drinks/coffee, announce(s)/confirm(s) the/your cancellation,
    cancellation confirmed/confirmation/notice/number/complete/successful, cancellation of your/flight/train,
    cancellation is/was confirmed/complete/successful, flight/train/event cancellation, will not run/operate/sail,
    not/isn't/longer happening/operating/running, not/won't/longer be happening/operating/running/sailing,
    not/isn't/won't/longer/can't go/going/take/taking ahead/place, not/won't/longer be going/taking ahead/place,
    won't run/operate/sail, storniert, abgesagt, annule(e), cancelado/cancelada, annullato/annullata,
    cancellato/cancellata, geannuleerd, fallt aus`,
  /** A cancellation, unless there is a new date. */
  postponement: 'postponed, postponing, have/had/need/going to postpone',
  /** A cancellation of a plan between two people. */
  decline: `can't/won't/longer make/come, not/won't be able to make/come, not going to make, not gonna make, not coming,
    let's/to/gonna skip, to/gonna/gotta bail, pull/drop out,
    no class/practice/training/run/lesson/game/rehearsal/session/meeting/club @/this/on`,
  reinstatement: `reinstated, back on |/after/now/again, no longer cancelled, going/go/goes ahead after all, on after all`,
  onSchedule: `back/now on schedule/time, is now on schedule/time, no longer delayed,
    back to its/the original/scheduled time`,
  move: `rescheduled, rescheduling, rearranged, retimed, relocated, reassigned, brought forward, put back,
    ${MOVED} to/from/until/back/up/forward/it/our/your/the/this, ${AUXILIARY}/${SUBJECT}/${PLAN}/${DETAIL} ${MOVED},
    updated/revised/amended invitation/departure/arrival/time/date/booking/reservation/delivery/event,
    ${DETAIL} change/alteration/update, ${PLAN} change, changes to your, change of/to/in, new ${NEW_VALUE},
    new appointment/reservation/booking time/date/is, need/have/had to ${MOVE}/reschedule your/this/the`,
  /** A change only together with a new value. */
  weakMove: `is/are/will/it's/we're/you're/we'll/it'll/you'll now, rather than, instead of, previously #, correction,
    redelivery, reattempt, early check in, late check out, late checkout, wrong time/date, #/@ →, @ not @, @ | not @,
    ${RUN}/arriving/leaving/starting/% earlier/later, ${RUN}/arriving/leaving/starting late/early,
    arriving/leaving/departing/running % early,
    later/earlier than planned/scheduled/expected/advertised, now ${RUN}/expected/due/scheduled/estimated/at,
    now departs/departing/leaves/leaving/arrives/arriving/starts/starting/begins/ends/boards/kicks/sails/runs`,
  delay: `delayed, a/%/flight/train/delivery/estimated delay, delay of/to/is/has/on/notice/notification/alert/:,
    running late, behind schedule, % late, estimated/expected departure, estimated/expected to depart/leave,
    verspatet, verspatung, retarde, retrasado, ritardo`,
  rebooking: `rebooked, re booked, reaccommodated, moved/transferred you, booked/put/confirmed you on/onto, we/have/we've moved you,
    you have/are been/now moved/booked/confirmed/transferred, you've/you're been/now moved/booked/confirmed/transferred,
    your new itinerary/journey, new/replacement/updated/revised itinerary, new/replacement flight(s)/train`,
  /** Between people, this asks for a change. On a page it is a button or small print. */
  request: `we/i/you/to/let's/gotta/could/can/maybe/please/pls ${MOVE}, | move/push/bump/switch, reschedule, postpone, rearrange, instead,
    moved, ${MOVE} it/that/back/our, now/not @/#, @ now, back to @, make it/that,
    make dinner/lunch/brunch/drinks/coffee, be/is/works/work/suits better/easier, has/have/had to be @, new plan,
    can't/won't do, doesn't/won't work, no good, bit/do/meet earlier/later`,
  /** Asks for a change, or starts a new plan. */
  suggestion: `${SUGGESTION}, actually, any chance, would/does it work`,
  /** Changes nothing, but belongs with the plan that it names. */
  status: `on time, on schedule, now boarding, is now boarding/available, boarding has/is, final call, has landed/departed,
    check in is open/now, check in now/opens, time to check in, as scheduled, not cancelled, gate/platform/track #,
    may/might/could be, your gate/platform, delivery attempt(ed), tried/attempted/unable to deliver, missed you,
    ready for collection/pickup, will depart/leave/board/land/arrive, from gate/platform/track, as planned,
    may/might have/need`,
  reconfirmation: 'still on/happening/going/good',
  delivery: `${DELIVERY_WORDS}, # |/: delivered`,
  outForDelivery: `${OUT_FOR_DELIVERY_WORDS}, out for delivery @`,
});

/** What a clause does in a conversation. Its words can also be part of one of `ACTS`. */
export const CONVERSATION_ACTS = createLexicon({
  agreement: `yes, yeah, yep, yup, sure, perfect, works, deal, sounds good/great, i'm in/down, count me in,
    see you/ya/u, booked, confirmed, can't wait, of course, why not, correct, that's right, successfully`,
  /** Accepts a proposal, but can also accept its refusal. */
  acknowledgement: 'ok, okay, cool, great, fine, good, done, no problem/prob(s), np',
  refusal: `${OBJECTION}, | no/nope/nah |/sorry/i/we/way/can, can't/won't |/@/do/make/come/sorry/that/then/anymore/on/i/i'm,
    afraid/rather/absolutely/definitely not, no chance, i'm/we're busy/away/working, | not @, | sorry |,
    | another time/day/night, maybe next/another time`,
  withdrawal: `never mind, nvm, scratch/ignore/forget that, keep it as/at, keep to/the original, let's/we'll keep,
    stick with/to, leave it as/at/|, as planned, original plan`,
  /** The writer's own day, as opposed to the shared plan. */
  errand: `i/work/don't finish(es), finishing, leave(s), leaving, land(s), landing, wake, get off, shift, stuck, away,
    at/have/got/from/off work, train(s), bus, flight(s), cab, taxi, uber, sitter, babysitter, alarm, bed, home by,
    pick/picking/drop/dropping up/off/you/the/my, head/heading off/out/home, be home/up, talk/speak to you,
    i'll call/text/ring/pay/send/check/tell/ask/let/reach/be/get/arrive/come, i'll book/buy/confirm it/them`,
  past: `was, were, went, slept, woke, left, did, saw, met, stayed, ended, finished, landed, arrived, came, ate, won,
    we/they lost, i/we had, got home/back/in/up, thanks for, i/we booked/bought/got it/them on/@`,
  arrangement: `let's, say, book(ed), booking, reserve(d), reserving, reservation(s), confirm(ed), confirming,
    start(s), starting, table, ticket(s), appointment, event, see you/ya/u, meet, work(s), better, suits, want, prefer,
    try, can offer/seat/fit/take, i mean(t), sorry, it's/its at, then |, was/were thinking/hoping/wondering/able/made`,
  /** The plan has more people than the one who declines. */
  group: `sorry/hi/hey all, everyone, guys, folks, miss you, without me/him/her/you, go ahead, have fun, us two/three/then`,
});
export type Act = (typeof ACTS | typeof CONVERSATION_ACTS)['categories'][number];

/** What the words before a value say about it. */
export const STANCE_PREFIXES = createLexicon({
  former: `originally, original, previous, previously, old, former, formerly, instead of, rather than, no longer,
    replaces, ${MOVED}/rescheduled from, can't/won't make/do/come/manage, ${OBJECTION}, no table(s),
    ${NEGATIVE} @, ${NEGATIVE} :/at/on/from/due/scheduled/gate/platform/seat @, was due/scheduled for/on/at/: @`,
  current: `now, new :/@/flight/train/appointment/booking/reservation/plan/${NEW_VALUE}, revised, updated departure/arrival/delivery/time/date, estimated, expected, exp, est, eta, etd,
    actual :/@/departure/arrival/time, rebooked, replacement, moved/booked/put you, ${SUGGESTION}, make dinner/lunch/brunch/drinks/coffee, back to,
    will depart/leave/arrive/land/start/begin/end/board/sail, will take place, will/to be played/held, has/have to be, only seat/do/had/have/has, try again, reattempt,
    redeliver(y), next attempt`,
  unrelated: `close(s), closed, closing, open(s), sent, posted, as of, since, refund(s), refunded, valid, updated/before @, updated on/at/:, rsvp,
    booked/ordered/placed/shipped/cancelled/issued/changed on, order/booking/cancellation/ship date, sale, expires,
    next train/flight/service/bus/update/available, bag drop, reply/respond/confirm/us/know/gate by, doors,
    call us, please arrive/be/call`,
});
export type Stance = (typeof STANCE_PREFIXES.categories)[number];

/** What the words straight after a value say about it. */
export const STANCE_SUFFIXES = createLexicon<Stance>({
  former: `${OBJECTION}, out, bad, full, taken, gone, tricky, tough, i can't/won't, i'm busy/away/working`,
  current: `instead |/@/of/then, work instead, rather than, now |/btw, not @/#, | not @/#, it is |, works, better, easier`,
  unrelated: 'available from/for, now available',
});

export const TIME_ROLES = createLexicon({
  start: 'start(s), starting, begin(s), kick off, check in, checking in, pick up, show',
  end: 'end(s), ending, finish(es), check/checking out, return, drop off, due back, extended, run(s) until',
  departure: 'depart(s), departing, departure, dep, etd, leave(s), leaving, take(s) off, sail(s)',
  arrival:
    'arrive(s), arriving, arrival, arr, eta, land(s), landing, deliver, delivery, delivered, redelivery',
  boarding: 'boarding, board(s)',
});
