/** The rows of the label table for journeys and stays. */
export const TRAVEL_LABELS = {
  departure: `dep, dept, depart(s), departure, departing, departed, departure date/time, leaves, take off,
    etd, std, abfahrt, abflug, salida, partenza, partida, vertrek`,
  arrival: `arr, arrive(s), arrival, arriving, arrival date/time, lands, landing, eta, sta, ankunft,
    arrivee, llegada, arrivo, chegada, aankomst`,
  boarding: 'board(s), boarding, boarding time/starts/begins, embarque, embarquement, imbarco',
  checkIn: 'check in, check in date/time, pick up, pick up date/time, anreise',
  checkOut: 'check out, check out date/time, drop off, drop off date/time, abreise',
  reference: `pnr, locator, ref, reference, confirmation, booking, reservation,
    booking/reservation/confirmation code/number/no/id/ref/reference, buchungsnummer, buchungscode,
    auftragsnummer, localizador, codigo de reserva`,
};
