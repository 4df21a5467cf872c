const CARRIER_REFERENCE = `pnr, pnr number/no/code, locator, record locator, localizador, localizzatore,
  airline pnr, airline/flight reference/ref/confirmation, airline/flight booking/confirmation reference/ref/code/number`;
/** Recognition often reads "Id" as "ld". */
const BOOKING_NUMBER = `booking/reservation/confirmation/conf/res/rental code/number/no/nr/id/ld/ref/reference,
  booking/reservation reference/ref/confirmation code/number/no, reference/ref code/number/no/id,
  buchungsnummer, buchungscode, buchungsreferenz, auftragsnummer, reservierungsnummer, bestatigungsnummer,
  codigo/numero de/da reserva/confirmacion/confirmacao, numero/reference/code de reservation/confirmation/dossier,
  dossier, dossier voyage, codice/numero prenotazione, codice/numero di prenotazione/conferma,
  boekingsnummer, boekingscode, reserveringsnummer, bevestigingsnummer`;
const TICKET_NUMBER = `ticket, eticket, etkt, ticket/eticket number/no/id/ld/code, transaction/receipt number/no,
  number of e ticket`;

/** The rows of the label table for journeys and stays. */
export const TRAVEL_LABELS = {
  departure: `dp, dep, dept, lv(s), flies, depart(s), departure, departing, departed, leave(s), leaving, take(s) off, etd, std,
    departure/depart/dep/travel/journey/flight/trip/boarding date/dt, departure/depart/dep/start time, sails, sailing, valid on/for the,
    date of travel/journey/departure, doj, delayed/retimed to/until/till, boarding point/station, abfahrt,
    abflug, reisedatum, salida, partenza, partida, saida, vertrek`,
  arrival: `arr(s), reaches, docks, arrive(s), arrival, arriving, arrived, arrival/arr date/time, land(s), landing, landed, eta, sta,
    get(s) in/into/there, dropping point/time, ankunft, arrivee, llegada, arrivo, chegada, aankomst`,
  boarding: `board(s), brd, boarding, boarding time/starts/begins/commences, embarque, embarquement, imbarco,
    einstieg, instappen`,
  checkIn: `check/checking/date in, check in date/time, pick up, pick up date/time, anreise, abholung, entrada,
    recogida, prise en charge, ritiro, levantamento, retirada, inchecken, ophalen`,
  checkOut: `check/checking/date out, vacate, check out date/time, drop off, drop off date/time, abreise, ruckgabe, devolucion,
    restitution, riconsegna, devolucao, uitchecken, inleveren`,
  return:
    'return, returning, return date/time, retour, vuelta, ritorno, volta, ruckflug, ruckfahrt',
  cutoff: `gate(s)/boarding/door(s)/counter/desk close(s)/closing/closure/shuts, boarding end(s), bag/baggage drop,
    bag/baggage drop off/ends/closes/opens, check in opens/closes/ends/deadline/until, last/latest check in,
    at the latest, reporting, reporting time, at/to the airport/gate/station/port, be at gate, free cancellation, cancellation policy,
    annahmeschluss, cierre de puerta(s), chiusura gate, fermeture, fin de l'embarquement, gate sluit`,
  issueDate:
    'date/time of issue/booking/change/purchase, booked/confirmation date, booked at/on, bought, sold, printed, data de emissao, buchungsdatum',
  travelTime: `duration, layover, stopover, flying/travel/journey/connection/total time,
    boarding/boards/departs/departure/departing/arrives/lands/landing in, dauer, duree, duracion, durata,
    duracao, reistijd`,
  reference: `${CARRIER_REFERENCE}, ${BOOKING_NUMBER}, ref, reference, confirmation, conf, res, itinerary, booking, reservation, folio,
    trip/itinerary number/no/id/code, reserva, prenotazione, buchung, boeking`,
  bookingNumber: BOOKING_NUMBER,
  carrierReference: CARRIER_REFERENCE,
  ticketNumber: TICKET_NUMBER,
  flight: 'flight, flt, flight/flt number/no/code, flug, flugnummer, vol, vuelo, volo, voo, vlucht',
  vehicle: `train, bus, train/bus/service number/no, route, line, zug, zugnummer, tren, treno, trein, comboio,
    linie, ligne, linea`,
  gate: `gate, platform, pl, plat, platf, track, bay, stand, gate/platform number/no, dep/departure/boarding gate,
    flugsteig, gleis, gl, porte, voie, puerta, anden, binario, uscita, portao, spoor`,
  seat: `seat(s), berth, seat(s) booked, seat/berth number(s)/no/s, sitz, sitzplatz, platz, siege, place assise, voiture # place,
    asiento, plaza, posto, assento(s), poltrona, stoel, zitplaats`,
  terminal: 'terminal, term, dep/departure terminal, aerogare',
  passenger: `passenger(s), traveller(s), traveler(s), guest(s), name, driver, booked for, passenger s,
    passenger/traveller/traveler/guest/driver name(s)/details, passagier, reisender, fahrgast, passager,
    voyageur, pasajero, passeggero, passageiro, reiziger`,
  directions: 'getting there',
  provider: 'hotel/property name, property, accommodation, provider, supplier, rental company',
  /** These keep "boarding" from labelling a time. */
  travelHeading: 'boarding pass/card, on board',
  /** Their values look like a seat, a gate or a reference. */
  otherTravelValue: `boarding group/zone, group, grp, zone, seq, sequence, class, cabin, coach,
    carriage, wagen, voiture, carrozza, arrival/arr gate/terminal, arrived/arrives at gate, belt, baggage, bag(s),
    aircraft, pin, passport, flyer/membership/member/loyalty number/no, frequent flyer, fare, fare basis,
    payment/transaction/bank/upi/pesa/paypal ref/reference`,
};
