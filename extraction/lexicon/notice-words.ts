/** What a change notice is about. `statement-words.ts` has the wording of the change itself. */
import type { NoticeTopic } from '@/domain/updates/notice';
import { createLexicon } from '@/extraction/lexicon/lexicon';

export const NOTICE_TOPICS = createLexicon<NoticeTopic>({
  flight: 'flight(s), flt, airline(s), airways, gate, aircraft, plane, flug, vol, vuelo, volo',
  train: 'train(s), rail, railway, platform, amtrak, eurostar, trainline, zug, tren, treno',
  coach: 'coach, bus, flixbus, megabus, greyhound',
  ferry: 'ferry, ferries, sailing, crossing',
  stay: 'stay, hotel, check in, check/checking out, nights, property, host, apartment, room',
  car: 'car, vehicle, rental, hire, pick up, drop off',
  parcel: 'parcel(s), package(s), shipment, delivery, deliver, delivered, order, item(s), courier',
  event: `event, appointment, appt, reservation, booking, table, show, concert, dinner, lunch, class,
    meeting, party, ticket(s), performance, session, drinks, brunch, practice`,
});

export const CHANGED_NOUNS = createLexicon({
  /** Anybody can call any plan, or a part of one, by these. */
  plan: `plan(s), booking, reservation, appointment, appt, meeting, event, table, time(s), date(s), day, start, venue,
    location, address, place, restaurant, room, everything, thing(s), morning, evening, night, week, weekend, notice, notification,
    update, confirmed, confirmation`,
  /** A company's names for what it sold. Between people, these tell one plan from another. */
  purchase: `flight(s), train, bus, coach, ferry, sailing, crossing, service, ride, trip, journey, travel, connection,
    itinerary, schedule, timetable, departure, stay, accommodation, hotel, rental, hire, car, return, order, parcel,
    package, status, shipment, item, ticket(s), registration, visit, slot, spot, performance, fixture, #`,
  /** A change of one of these changes the plan, but its cancellation does not cancel the plan. */
  part: 'arrival, boarding, gate, platform, track, terminal, seat(s), aircraft, check, checkout, pick, pickup, drop, kick',
  /** A company cancels or moves these without the plan that they go with. */
  extra: `bag(s), baggage, luggage, suitcase, meal(s), breakfast, insurance, upgrade, lounge, parking, taxi, shuttle,
    transfer, spa, payment, refund, request, alert(s), subscription, membership, listing, waitlist, afterparty, act,
    inbound aircraft/flight, one item, ticket delivery, seat selection, priority boarding, reminder(s), presale, merch, merchandise`,
});

export const DETAIL_LABELS = createLexicon({
  gate: 'gate, platform, plat, track, bay, stand, gleis, voie',
  seat: 'seat(s), seated, reseated',
  terminal: 'terminal',
});

export const FORMAL_WORDS = createLexicon({
  formal: `your appointment/appt/reservation/booking/table/order/parcel/package/delivery/stay/rental,
    your flight/train/coach/bus/ferry/ticket(s), your check/late/early, confirm your, booking/confirmation #,
    reply stop/yes/y/c, we apologise/apologize/regret`,
});

/** These are an act only beside a date, a duration or punctuation, which a paragraph's tokens lack. */
export const PARTIAL_CUES = createLexicon({
  cue: 'cancelled, delay, not #, is/are off, back on, min(s)/minute(s)/hour(s)/day(s)/week(s) late/later/early/earlier',
});

export const DELIVERY_WORDS = `was/been/were/successfully/just/we/we've/have/has delivered,
  parcel/package/order/item/shipment/# delivered, parcel/package/order/shipment has arrived,
  delivered today/yesterday, we/we've left your parcel/package,
  parcel/package/it was left/handed`;
export const OUT_FOR_DELIVERY_WORDS = `is/it's/now/are out for delivery, out for delivery today/your`;
