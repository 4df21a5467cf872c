/** How airlines, railways, hotels, carriers, venues and friends word a change. See `lexicon.ts` for the format. */
import type { NoticeTopic, TimeRole } from '@/domain/updates/notice';

export const TOPIC_WORDS: Record<NoticeTopic, string> = {
  flight: 'flight(s), flt, airline(s), airways, gate, aircraft, plane, flug, vol, vuelo, volo',
  train: 'train(s), rail, railway, platform, amtrak, eurostar, trainline, zug, tren, treno',
  coach: 'coach, bus, flixbus, megabus, greyhound',
  ferry: 'ferry, ferries, sailing, crossing',
  stay: 'stay, hotel, check in, check out, checkout, nights, property, host, apartment, room',
  car: 'car, vehicle, rental, hire, pick up, pickup, drop off',
  parcel: 'parcel(s), package(s), shipment, delivery, deliver, delivered, order, item(s), courier',
  event: `event, appointment, appt, reservation, booking, table, show, concert, dinner, lunch, class,
    meeting, party, ticket(s), performance, session, drinks, brunch, practice`,
};

/** A friend can call any plan, or a part of one, by one of these. The last few only start a sentence. */
export const PLAN_WORDS = `this, that, they, you, there, which, one, all, everything, something, thing, plan(s),
  booking, reservation, appointment, appt, meeting, event, table, time, date, start, venue, location, address,
  place, restaurant, room, tonight, tomorrow, morning, evening, night, week, weekend, sorry, hey, just`;

/** A company cancels or moves these without the plan that they go with. */
export const EXTRA_WORDS = `bag(s), baggage, luggage, suitcase, meal(s), breakfast, insurance, upgrade, lounge,
  parking, taxi, shuttle, transfer, spa, payment, refund, request, alert(s), subscription, listing,
  afterparty, act, inbound aircraft, one item`;

/** "Cancelled" states a fact only after one of `before`, before one of `after`, or at the end of a clause. */
export const CANCELLED_CONTEXT = {
  before: `been, is, was, are, were, got, being, has, have, had, will be, to be, i, we, they, you,
    i've, we've, they've, you've, it's`,
  after: `due, by, because, owing, for, as, your, the, this, our, it, today, tonight, tomorrow,
    event, flight, train, booking, reservation, appointment, order`,
};

export const CANCELLATION_WORDS = `am/are/is/i'm/we're/they're cancelling/canceling, called off,
  call off, call it/this/that/tonight off, calling it/this/that off, calling off, is/are off, dinner's/it's/tonight's off,
  have/had/has/having/got/going to cancel, gotta/must/let's/lets/gonna cancel, i/we need to cancel,
  need to cancel today/tonight/tomorrow/our, announce(s) the cancellation,
  cancellation confirmed/confirmation/notice/number/complete/successful, confirm(s) the/your cancellation,
  cancellation of your/flight/train, cancellation is/was confirmed/complete/successful, flight/train/event cancellation,
  not/isn't/longer happening/operating/running, not/isn't/longer going ahead, not/longer taking place,
  not/won't/longer be happening/operating/running/sailing, not/won't/longer be going/taking ahead/place,
  will not run/operate/sail, won't run/operate/sail, not/won't/longer go/take ahead/place, rain check,
  raincheck, rained off/out, scrapped, postponed, storniert, abgesagt, annule(e), cancelado/cancelada,
  annullato/annullata, cancellato/cancellata, geannuleerd, fallt aus`;

/** These contain a word of another list, but state nothing about this plan. */
export const NEUTRAL_PHRASES = `not/isn't/wasn't/never cancelled/canceled/delayed/changed/moved/postponed/delivered,
  not/hasn't/haven't/never been cancelled/canceled/delayed/changed/moved/postponed/delivered,
  that/which is/are cancelled/canceled/changed/rescheduled, has arrived at/in,
  appointments/bookings/reservations/orders/tickets/classes cancelled/canceled/changed/rescheduled,
  cancelled/canceled/changed/rescheduled within/less/more/after/before/without/free/up/later/or,
  cancelled/canceled/postponed/rescheduled/delayed events/bookings/flights/orders/appointments/trains/shows,
  now open/available/boarding/ready/closed, open/book/buy/pay/right/for/just now, check in now,
  new york/orleans/delhi/jersey/haven/street/year/year's/zealand/mexico/message/patient,
  choose/book/select/find/or/for a new/replacement flight/train, choose/book/select/find new flight(s)/train,
  last updated, i'm/i/he's/she's/he/she moving/moved to/house/out/in, make/making changes to, due/be/get/come/i'm/we're/fly/coming back on, stay/keep updated, you updated, is/are off to/on/work/sick, no change(s)/delay(s)`;

/** What follows one of these in its sentence is a policy, a warning or an instruction. */
export const CONDITION_WORDS = `if, unless, in case, in the event, should you/your/the/this, whether,
  once/when/after/until it/it's/your/they, once/when the/we, as soon as,
  may/might be/have/need/cause/change/cancel/move/get/experience/affect/not, could be/cause/get/affect,
  can/cannot/can't/must/only/also/automatically be cancelled/canceled/changed/moved/rescheduled/amended/modified/exchanged/refunded,
  free cancellation, you can change/switch/move/rebook, subject to, risk of, possible, possibly, potential, otherwise, policy, to avoid, reserve(s) the right,
  to change/reschedule/amend/modify or, to cancel or, or your, or it will, expect delays,
  some/many/several/other/more trains/flights/services/sailings/events/classes/deliveries/orders, likely to be`;
export const POLITE_CONDITIONS = 'ok/okay/alright/mind/cool/fine/what/wondering/better/easier if';

export const REINSTATEMENT_WORDS = `reinstated, back on, no longer cancelled/canceled, uncancelled,
  going/go/goes ahead after all, on after all`;

export const ON_SCHEDULE_WORDS =
  'back/now on schedule/time, no longer delayed, back to its/the original/scheduled time';

/** Alone, these are common on pages that state no change: "Updated 2 hours ago". */
const MOVE_VERBS =
  'moved/changed/updated/amended/modified/revised/extended/shortened/adjusted/upgraded/exchanged/pushed/bumped/shifted/switched/swapped/moving/changing/pushing/switching';

/** These announce a change only together with a new value: "Tickets are now on sale" does not. */
export const WEAK_MOVE_WORDS = `is/are/will/it's/we're/you're/we'll/it'll/you'll now, rather than,
  previously #, correction, redelivery, reattempt, early check in, late check out, late checkout,
  land/arrive/arriving/leave/leaving/depart/start/starting/day/days early/earlier/late/later, wrong time/date,
  later/earlier than planned/scheduled/expected/advertised, instead of,
  now depart(s)/departing/leave(s)/leaving/arrive(s)/arriving/start(s)/starting/begins/ends/expected/due/boards/scheduled/estimated/at/kicks/sails`;

export const MOVE_WORDS = `rescheduled, rescheduling, rearranged, retimed, postponed, relocated, reassigned,
  brought forward, put back, ${MOVE_VERBS} to/from/until/back/up/it/our/your/the,
  been/has/have/was/were/is/are/got/being/we/we've/we're/i/i've/they/they've/successfully ${MOVE_VERBS},
  booking/reservation/appointment/event/flight/trip/itinerary/ticket/stay/rental/delivery ${MOVE_VERBS},
  time/date(s)/gate/platform/seat/terminal/venue/location ${MOVE_VERBS},
  updated/revised/amended invitation/booking/reservation/departure/delivery/time/date/event,
  gate/platform/track/seat/terminal/time/date/schedule/venue/location/room/bay change/alteration/update,
  flight/booking/trip/itinerary/ticket change, changes to your,
  change of/to/in, new gate/platform/track/seat/terminal/venue/location/address/room/time(s)/date(s),
  new departure/arrival/boarding/start/delivery/estimated/expected/scheduled/check/checkout/return/pick/pickup/drop/kick/eta,
  new appointment/reservation/booking time/date/is, ${WEAK_MOVE_WORDS}`;

/** These can also start a new plan. */
export const SUGGESTION_WORDS = `actually, how/what about, can/could/shall we/you do/say, let's/lets do/say,
  we could/can do, any chance, would/does it work`;

/** In a conversation, the dates beside one of these are proposed in place of the plan's. */
export const PROPOSAL_WORDS = `${SUGGESTION_WORDS}, instead,
  be/is/works/work/suits better/easier, has/have/had to be, change of plan(s), new plan`;

/** These cancel a plan between two people, unless another time follows. */
export const DECLINE_WORDS = `can't/cant/cannot/won't/longer make/come, not/won't be able to make, not going to make, not gonna make,
  let's/lets/to/gonna skip, to/gonna/gotta bail, pull/drop out, not coming,
  no class/practice/training/run/lesson/game/rehearsal/session/meeting today/tonight/tomorrow/this/on`;

/** In a conversation, these ask for a change. On a page they are buttons and small print. */
export const REQUEST_WORDS = `we/i/you/to/let's/lets/gotta/could/can/maybe/just/please/pls move/push/bump/shift/switch/swap/change,
  move/push/bump/shift/switch/change it/to/back/dinner/lunch/our, reschedule, postpone, rearrange, ${PROPOSAL_WORDS}, ${DECLINE_WORDS}, can't/cant/cannot do,
  moved, moving, pushed, pushing, changed, switched, switching, now #, not #, back to #,
  bring it/dinner/lunch forward, make it/that, hour(s)/min(s)/minutes/bit/day/week/do earlier/later`;

export const DELAY_WORDS = `delayed, a/flight/train/delivery/min/minute/hour/estimated delay, delay of/to/is/has/on/notice/notification/alert, running late, behind schedule, minutes/mins/min/hour(s) late,
  estimated/expected departure, estimated/expected to depart/leave, verspatet, verspatung, retarde, retrasado, ritardo`;

export const REBOOKING_WORDS = `rebooked, re booked, reaccommodated, moved/booked/put/confirmed/transferred you,
  you have/are been/now moved/booked/confirmed/transferred, you've/you're been/now moved/booked/confirmed/transferred,
  your new flight(s)/train/itinerary/journey, new/replacement/updated/revised itinerary,
  new/replacement flight(s)/train`;

/** A message that changes nothing, but belongs with the plan that it names. */
export const STATUS_WORDS = `on time, on schedule, now boarding, boarding has/is, final call, has landed/departed,
  check in is open/now, check in now/opens, time to check in, still on/happening/going/good, as planned/scheduled,
  may/might/could be delayed/cancelled/canceled/affected/disrupted/postponed, not cancelled/canceled,
  might/may have/need to cancel/move/reschedule, gate/platform/track #, your gate/platform,
  running late, delivery attempt(ed), tried/attempted/unable to deliver, missed you, ready for collection/pickup,
  will depart/leave/board/land/arrive, departs/leaves/departing/boarding/boards from gate/platform/track`;

export const DELIVERY_WORDS = `was/been/were/successfully/just/we/we've/have/has delivered,
  parcel/package/order/item/shipment/# delivered, parcel/package/order/shipment has arrived,
  delivered today/yesterday, we/we've left your parcel/package,
  parcel/package/it was left/handed`;
export const OUT_FOR_DELIVERY_WORDS = `is/it's/now/are out for delivery, out for delivery today/your`;

export const WHOLE_BOOKING_WORDS = 'booking, trip, reservation, itinerary, flights, tickets, order';

export const VALUE_CUES = {
  /** The value that follows is the plan's former one. */
  former: `was, were, originally, original, previous, previously, old, former, formerly, instead of,
    rather than, not, no longer, can't/cannot/cant do/make, replaces`,
  current: `now, new, revised, updated departure/arrival/delivery/time/date, estimated, expected, exp, est, eta, etd, actual, rebooked,
    make it/that/dinner/lunch/brunch/drinks/coffee, back to, how/what about, can/could/shall we/you do/say/meet, let's/lets do/say/meet/try/go,
    will/to be played/held, will take place, try again, reattempt, redeliver(y), next attempt`,
  /** The value that follows is not a date of the plan. */
  unrelated: `close(s), closing, open(s), doors, sent, posted, as of, since, refund(s), refunded, valid,
    booked/ordered/placed/shipped/cancelled/canceled/issued/changed/updated on, order/booking/cancellation/ship date,
    updated, next train/flight/service/bus/update/available, bag drop, before, rsvp, sale, expires,
    reply/respond/confirm/us/know/there/gate by, call, please arrive/be, work, working, busy, stuck, away`,
};

const SECTION_NOUNS =
  'itinerary/flight(s)/train/journey/schedule/details/booking/reservation/appointment/stay';
/** The headings of a page that prints the plan twice. */
export const SECTION_HEADINGS = {
  former: `previous/original/old ${SECTION_NOUNS}`,
  current: `new/updated/revised ${SECTION_NOUNS}`,
};

export const ROLE_WORDS: Record<TimeRole, string> = {
  start:
    'start(s), starting, begin(s), kick off, kickoff, check in, checking in, pick up, pickup, show',
  end: 'end(s), ending, finish(es), check out, checking out, checkout, return, drop off, dropoff, due back, extended, run(s) until',
  departure: 'depart(s), departing, departure, dep, etd, leave(s), leaving, take(s) off, sail(s)',
  arrival:
    'arrive(s), arriving, arrival, arr, eta, land(s), landing, deliver, delivery, delivered, redelivery',
  boarding: 'boarding, board(s)',
};

export const DETAIL_LABELS = {
  gate: 'gate, platform, plat, track, bay, stand, gleis, voie',
  seat: 'seat(s), seated, reseated',
  terminal: 'terminal',
};

export const VENUE_LABELS = 'venue, location, room, address, restaurant, place';

export const FORMAL_WORDS = `your appointment/appt/reservation/booking/table/order/parcel/package/delivery/stay/rental,
  your flight/train/coach/bus/ferry/ticket(s), booking/confirmation #, reply stop/yes/y/c, we apologise/apologize/regret`;

/** These show that a plan has more people than the one who declines. */
export const GROUP_WORDS =
  'sorry/hi/hey all, everyone, guys, folks, miss you, without me, go ahead, have fun';

export const ASIDE_WORDS = `btw, by the way, also, anyway, i'm, i am, i have, i've got, my`;

export const REFUSAL_WORDS = `no, nope, nah, can't, cant, cannot, doesn't/won't/not work, too late/early,
  afraid not, rather not, fully booked, no good`;
export const ACCEPTANCE_WORDS = `no problem/worries/prob(s)/stress, can't wait, yes, yeah, yep, sure, ok, okay,
  fine, works, perfect, great, good, deal, done`;
export const WITHDRAWAL_WORDS = `never mind, nevermind, nvm, scratch/ignore that, keep it/to/the, let's/lets keep,
  stick with/to, leave it as/at, as planned, original plan/time`;
