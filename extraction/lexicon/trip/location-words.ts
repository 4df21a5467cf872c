import { createWordSet } from '@/domain/pattern';

/** Airport codes that are also words. They count only where their position says so. */
export const WORD_CODES = createWordSet(`
  ACC ACE ADD ALA AUS BOD BUD CAN CUR DAD DAR DEL DEN DUD FOR GIG GOT HAM HER IND INN IST KGS LAS LED LOS
  MAD MAN OAK PAT PEN PER PIT POS REC SAN SAO SAT SAW SEA SIN SUB TAS`);

/** Three capitals that tickets print with another meaning than an airport. */
export const NON_CODES = createWordSet(`
  JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC MON TUE WED THU FRI SUN ADT CHD INF PNR DEP ARR ETA
  ETD STA STD GMT UTC BST CET EST EDT CST CDT MST MDT PST PDT USD GBP EUR AUD INR VAT GST TSA PRE SEQ
  GRP REF TBA TBC TBD AIR THE AND YOU NEW NOW ALL ONE WAY OUT VIA NON BAG ROW CAR BUS APP PDF SMS MRS
  SAS TAP KLM ITA ANA CNF RAC NVA NVB SEC`);

/** Cities whose names are words in lower case. */
export const WORD_CITIES = createWordSet('nice split male cork jersey buffalo phoenix midway');

/** Words that tickets print next to a name, but never in it. */
export const TICKET_WORDS = createWordSet(`
  add adult adults advance airline airlines airways am amount and anytime arr arrival arrive arrives arriving
  back bag baggage bags berth boarding boards book booking bookings business calendar cancel carriage change
  changes check child class click code confirmation date delayed dep depart departing departs departure
  destination detail details direct direction doj download dropping due duration economy eticket expected
  fare first flight flights frm gate go going guest guests history host hr hrs inbound info information itinerary
  journey leaves manage min mins name need night nights non number office online operated operator origin outbound outward
  overview pass passenger passengers pay payment peak plat platform pm pnr policy premium price prior ready
  receipt ref reference reservation reserved return route sailing scan scheduled seat seats service share show
  single standard status stop stops summary swipe system tap terminal the ticket tickets time total track
  train travel trip trips type upcoming valid vessel via view wallet welcome
  mon tue wed thu fri sat sun monday tuesday wednesday thursday friday saturday sunday
  jan feb mar apr jun jul aug sep sept oct nov dec january february march april june july august september
  october november december
  ab abfahrt ankunft gl gleis nach von zug wagen arrivee voie voiture vers salida llegada origen destino
  coche tren partenza arrivo binario carrozza treno partida chegada para vertrek aankomst spoor naar
  bagagem trein reis uw met`);

/** These can occur inside a name, as in "Newcastle upon Tyne", but not at either end. */
export const NAME_PARTICLES = createWordSet('on upon de del la le du di da do en am u van');
