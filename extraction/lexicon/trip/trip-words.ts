import { createLexicon, createPhrasePattern } from '@/extraction/lexicon/lexicon';

const TRAIN_TYPES = `ice, ic, ec, re, rb, rj, rjx, nj, tgv, tgv inoui/lyria, ouigo, ter, intercity, intercites,
  ave, avlo, alvia, iryo, frecciarossa, frecciargento, regionale, italo, acela, nightjet, flixtrain, nozomi`;
const CONTINENTAL_RAIL_WORDS = `sncf, renfe, trenitalia, bahn, obb, sbb, tgv, frecciarossa, italo, hbf, gare,
  zug, gleis, gl #, wagen, voiture #, tren, coche #, treno, binario, carrozza, comboio, trein, spoor`;
const CAR_HIRE_COMPANIES = `hertz, avis, europcar, sixt, enterprise, alamo, thrifty, goldcar, turo, zipcar,
  localiza, centauro, green motion`;
const FERRY_WORDS = 'ferry, ferries, dfds, stena, calmac, tallink, viking line, wightlink';
const PROPERTY_TYPES = `hotel(s), inn, resort, hostel, motel, lodge, suites, apartment(s), villa(s), cottage(s),
  loft, guest house, b b, chalet(s), ryokan, riad, campsite, campground, camping, bungalow, homestay, aparthotel, pousada, albergo`;
const HOTEL_BRANDS = `marriott, hilton, hyatt, sheraton, westin, novotel, ibis, mercure, radisson, travelodge,
  courtyard, intercontinental, best western, four seasons, ritz, crowne plaza, sofitel, wyndham, melia`;

export const TRAIN_TYPE = createPhrasePattern(TRAIN_TYPES);
export const AIRPORT_WORDS = ['airport', 'air', 'gate'];
export const CONTINENTAL_RAIL_WORD = createPhrasePattern(CONTINENTAL_RAIL_WORDS);
export const CAR_HIRE_COMPANY = createPhrasePattern(
  `${CAR_HIRE_COMPANIES}, budget, national car, dollar rent`,
);
/** A person's name has none of these. */
export const PLACE_WORD = createPhrasePattern(
  `${PROPERTY_TYPES}, ${HOTEL_BRANDS}, house, airport, international, intl, station, kennedy, gaulle`,
);
/** The words in a property's name, those that are never in it, and those that follow it. */
export const PROPERTY_WORDS = createLexicon({
  name: `${PROPERTY_TYPES}, ${HOTEL_BRANDS}, cabin(s), studio, flat, residency, residence, palace, house, retreat`,
  nonName: `confirmed, confirmation, booking(s), booked, reservation(s), check in/out, you, your, you're,
    thank(s), trip(s), guest(s), total, details, itinerary, receipt, reference, hosted, hosted by, airbnb, expedia, agoda,
    vrbo, getting there, directions, things to know, address, voucher, message, rules, policy, policies, room, app, dear, hi, hello`,
  caption: 'hosted by, entire home, check in',
});
/** A conference at a hotel has dates and a check-in too, but none of these. */
export const OVERNIGHT = createPhrasePattern(`
  check out, checkout, night(s), stay, reservation(s), booking(s), hotels, hostel, cottage(s), abreise, nuit(s), noche(s), notti,
  noite(s), nachten`);
export const LIVE_STATUS = createPhrasePattern(
  'on time, delayed, now boarding, departed, landed, en route, in flight, in air, estimated, actual',
);
export const STOPOVER = createPhrasePattern(
  '# stop(s), stopover, via, escala(s), escale(s), scalo',
);
/** A duration beside one of these is not that of a leg. */
export const NON_LEG_DURATION_CUE = createPhrasePattern(`
  layover, stopover, change, transfer, connection, wait, in, left, remaining, ago, late, delay(ed), before`);
export const HONORIFIC = createPhrasePattern(
  'mr, mrs, ms, miss, mstr, mx, dr, herr, frau, mme, sr, sra',
);

/** Evidence for each mode. The words of `decisive` count twice. */
export const MODE_WORDS = createLexicon({
  flight: `flight(s), flt, airline(s), air lines, airways, boarding pass, aircraft, airbus, boeing, flug, abflug,
    vol, vuelo, volo, voo(s), vlucht`,
  train: `train(s), trn, rail, railway(s), railcard, amtrak, eurostar, trainline, irctc, rajdhani, shatabdi,
    terminus, second class, brightline, gwr, avanti, lner, shinkansen, ice/ic/ec/rjx/ter/ave #, intercity,
    jn, platform, plat/track #, carriage, berth, off peak, advance/anytime single/return, coach/wagon #,
    coach a/b/c/d/e/f/s/seat, car #/a/b/c/d/e seat, ${CONTINENTAL_RAIL_WORDS}`,
  coach: `bus, buses, flixbus, megabus, redbus, greyhound, national express, coach station/stop/ticket/to/from,
    your/by coach, boarding/dropping point, seater, autobus, autocar, onibus, fernbus, alsa`,
  ferry: `${FERRY_WORDS}, sailing(s), catamaran, hydrofoil, vessel, foot passenger(s), cruise, fahre, traghetto, veerboot`,
  stay: `${PROPERTY_TYPES}, ${HOTEL_BRANDS}, stay(ing), bed(s), check out,
    night(s), room(s), guest(s), host(ed), airbnb, property,
    nachte, zimmer, unterkunft, nuit(s), chambre, sejour, noche(s), habitacion, notti, soggiorno, noite(s),
    quarto, estadia, nachten, kamer, verblijf`,
  car: `${CAR_HIRE_COMPANIES}, car hire/rental, hire/rental car, rent a car, or similar, rental(s), vehicle,
    mileage, unlimited km/miles, km/miles included, # days hire, camper, campervan, motorhome, drop off, pickup return, mietwagen, oder ahnlich, location de voiture, ou similaire, alquiler, o similar,
    noleggio, aluguer, huurauto`,
  decisive: `${FERRY_WORDS}, flight(s), train(s), bus, check out, car hire/rental, hire/rental car, or similar, amtrak,
    eurostar, flixbus, greyhound, national express, trenitalia, sncf, renfe`,
});

/** What the words just before a value say about it. They are too common to be labels on other screens. */
export const CONTEXT_WORDS = createLexicon({
  start: `from, frm, origin, source, leaves, depart(s), departure, departing, dep, boarding point/station/at,
    departure station/airport, von, ab, desde, origen, origem, partenza`,
  end: `to, upto, into, dest, destination, arrive(s), arrival, arriving, arr, lands/arrives/arriving in/at,
    drop/dropping point, arrival station/airport, nach, vers, destino, para, arrivo, naar`,
  stopover:
    'via, layover, stopover, stop(s)/layover/stopover/change/connection/transfer/planes in/at',
  name: 'air, dear, hi, hello, mr, mrs, ms, miss, hotel(s)/weather/car(s)/registered in',
  revised: 'new, now, estimated, expected, actual, revised, delayed, rescheduled',
  limit: 'by, before',
  timetable: 'scheduled, sched, planned',
  former: `was, instead of, original, originally, previous, previously, old,
    changed/moved/delayed/rescheduled/retimed from`,
});
