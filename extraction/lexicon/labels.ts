import { createLexicon } from '@/extraction/lexicon/lexicon';
import { ORDER_LABELS } from '@/extraction/lexicon/order-labels';
import { TRAVEL_LABELS } from '@/extraction/lexicon/travel-labels';

/** What a label says about the value that follows it. A phrase can have several roles. */
const PHRASES_BY_ROLE = {
  ...ORDER_LABELS,
  ...TRAVEL_LABELS,
  start: `start(s), starting, begin(s), beginning, show, showtime, kick/tip off, first pitch, curtain,
    on stage, film, ceremony, when, date(s), time, date and time, new, new date/time, scheduled, booked for/at,
    take(s)/taking place,
    moved/rescheduled/changed/postponed to/until, first class/session/lesson/day, beginn, datum, fecha,
    hora, data, heure, debut, inicio, inizio, aanvang`,
  end: `end(s), ending, end date/time, finish(es), finishing, until, til(l), through, thru, carriages, close,
    last/final class/session/lesson/day, ende, fin`,
  duration: 'duration, running time, runtime, length',
  entry: `door(s), door(s)/gate(s)/registration open(s), gates, registration, check in, entry, reporting,
    arrive, arrival, get/be there, sign ups, einlass, puertas, portes`,
  record: `booking/reservation date, booked, order/purchase/receipt/issue/payment/transaction/invoice/statement/ship date/time,
    placed, ordered, purchased, requested, issued, paid, posted, announced, reported, published, updated,
    edited, modified, created, sent, received, printed, since, born, dob, date of birth, as of,
    last seen/update/sync/backup/payment, submitted, shipped, dispatched, despatched`,
  former: `instead of, rather than, not, originally, originally scheduled, previously, was, was scheduled,
    previous/original/old date/time/appointment/booking/reservation,
    previous, moved/changed/rescheduled/pushed/postponed from, rain date/location`,
  openingHours: `opening/business/store/museum hours, opening times, box office, open until/till/daily,
    are/we're open, closed, closing, shut(s), reopen(s), last entry, curfew`,
  venue: `venue, venue name, location, where, place, meeting point, cinema, theatre, theater, restaurant,
    clinic, hospital, room, ground, centre, center, exam/test centre/center, platform, ort, wo, lieu, lugar, donde, luogo, dove, locatie, waar`,
  address: 'address, find us, adresse, direccion, indirizzo, endereco, adres',
  otherAddress: `registered office, head office, ship(s)/shipped/deliver(ed)/bill(ed) to,
    billing/shipping/delivery/mailing address`,
  title:
    'event, event name/title, title, topic, subject, what, name, movie, film, service, class, theme, course, activity',
  person: `hosted/organised/organized/presented/performed/curated/sponsored/created/powered by, host(s),
    organiser(s), organizer(s), speaker(s), featuring, feat, ft, special guest(s), guest(s), attendee(s),
    staff, tutor, instructor, provider, passenger(s), passenger/guest name, ticket holder, contact,
    name, dj(s), music by, participant, patient, customer`,
  category:
    'category, categories, genre(s), tags, track, type, status, priority, dress code, ticket type',
};

export type LabelRole = keyof typeof PHRASES_BY_ROLE;

export const LABELS = createLexicon(PHRASES_BY_ROLE);

/** These can stand between a label and its value: "Delivery is on Friday". */
export const LABEL_FILLERS: ReadonlySet<string> = new Set(
  `is are will be on at by from for the of to in around about approx approximately date time number no
  it now between before after`.split(/\s+/),
);

/** The words of these roles also end names, so they are labels only on their own or before a colon. */
export const NAME_ROLES: readonly LabelRole[] = ['venue', 'title', 'category'];
