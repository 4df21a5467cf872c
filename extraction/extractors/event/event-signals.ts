import type { Signal } from '@/extraction/extractor';
import { AGREEMENT } from '@/extraction/extractors/event/mention-intent';
import {
  ACTIVITY,
  CASUAL_ACTIVITY,
  ONLINE_VENUE,
  VENUE_TYPE,
} from '@/extraction/extractors/event/vocabulary';
import { composePattern, createWordPattern } from '@/extraction/parsers/pattern';

const BOOKING = createWordPattern(`
  reservations?, (?<!rights )reserved?, (?<!by )appointments?, appt, table (?:for|at), party of, rsvp,
  invit(?:ed|es?|ation), save the date,
  (?<!(?:have|has|did) (?:you|u|\\w+one) |n't |not )booked, booking, registered`);
const TICKETING = createWordPattern(
  'tickets?, admit, admission, doors, box office, line-?up, kick[ -]?off, showtime, matinee, screen \\d+, row\\s(?:\\w\\w?|seats?)',
);
const EVENT_PAGE = createWordPattern(`
  events?, add to calendar, hosted by, organi[sz]e[rd], attend\\w*, invitees, guests, going,
  interested, register, join us, all[ -]day, venue, speakers?, talks?, keynote, session, presents,
  live (?:music|at|in), free entry, dress code, all welcome, agenda, celebrat\\w+,
  \\d+ (?:min\\w*|hours?|days?) before, does not repeat, repeats`);
const DELIVERY = createWordPattern(
  'parcel, package, shipment, tracking, courier, out for delivery, (?:be|was|been) delivered, shipped, dispatched',
);
const BILLING = createWordPattern(
  'balance, statement, debited, credited, (?:bill|payment|amount) (?:is )?due, renews?, verification code, otp, transaction, maintenance',
);
const TRAVEL = createWordPattern(
  'flights?, boarding, airlines?, depart(?:s|ure), platform \\d+, passengers?, coach (?:[a-z]|\\d\\d?), \\d nights',
);
const TRAVEL_OFFER = createWordPattern(
  `
  railcard, (?:select|choose) (?:a |your )?fare, (?:basic|premium) economy, \\d travell?ers?, non-?stop flights?,
  per night, \\d bedrooms?, review your trip, car (?:hire|rental), (?:hire|rental) car, or similar`,
);
const OTHER_PAGE = createWordPattern(
  'add to (?:cart|basket|bag), in stock, coupon, at checkout, open now, \\d+ reviews, min read',
);
const NEWS_REPORT = createWordPattern('said(?! yes), according to, told \\w+, spokes\\w+');
const WEATHER = createWordPattern(
  'humidity, forecast, feels like, uv index, precipitation, cloudy',
);
const UTILITY_SCREEN = createWordPattern(
  `
  avg, calories, asleep, screen time, battery, automatic backup, snooze, alarms?, missed call, voicemail, recents, tasks,
  final score, full[ -]time, playlist, now playing, share contact`,
);
const SEARCH_RESULTS = createWordPattern(
  '\\d+ (?:results|events|flights|trains), sort by, filters?',
);
const MEETING = createWordPattern(
  'meet, come (?:over|round), hang out, see (?:you|ya|u), calendar',
);

/** Words that only a booking, a ticket or an event's own page has. */
export const EVENT_LISTING = composePattern`${BOOKING}|${TICKETING}|${EVENT_PAGE}`;

const COMMON_SIGNALS: readonly Signal[] = [
  { pattern: BOOKING, weight: 20 },
  { pattern: TICKETING, weight: 16 },
  { pattern: ACTIVITY, weight: 12 },
  { pattern: EVENT_PAGE, weight: 12 },
  { pattern: DELIVERY, weight: -20 },
  { pattern: BILLING, weight: -16 },
];

export const PAGE_SIGNALS: readonly Signal[] = [
  ...COMMON_SIGNALS,
  { pattern: composePattern`${VENUE_TYPE}|${ONLINE_VENUE}|\b(?:location|where)\b`, weight: 8 },
  { pattern: OTHER_PAGE, weight: -16 },
  { pattern: NEWS_REPORT, weight: -35 },
  { pattern: TRAVEL, weight: -20 },
  { pattern: UTILITY_SCREEN, weight: -20 },
  { pattern: SEARCH_RESULTS, weight: -20 },
  { pattern: TRAVEL_OFFER, weight: -45 },
  { pattern: WEATHER, weight: -30 },
];

export const CONVERSATION_SIGNALS: readonly Signal[] = [
  ...COMMON_SIGNALS,
  { pattern: composePattern`${CASUAL_ACTIVITY}|${MEETING}`, weight: 8 },
  { pattern: AGREEMENT, weight: 6 },
];
