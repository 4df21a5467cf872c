import { createWordSet } from '@/domain/pattern';
import { createLexicon } from '@/extraction/lexicon/lexicon';

/** IATA designators of scheduled passenger airlines, and the ICAO ones that tickets print. */
export const AIRLINE_DESIGNATORS = createWordSet(`
  A3 AA AC AD AF AH AI AK AM AR AS AT AV AY AZ B6 BA BG BI BR BS BT BW BX BY CA CI CM CX CY CZ D7 D8
  DE DL DY EI EK EN ET EW EY F8 F9 FA FB FD FI FJ FM FR FZ G3 G4 G9 GA GF GK GQ GR H2 HA HO HU HV HX
  HY I2 I5 IB ID IX J2 J9 JA JJ JL JQ JT JU JX KC KE KL KM KQ KU LA LG LH LJ LM LO LS LX LY ME MF MH MK
  MM MS MU MX N0 NH NK NT NZ OA OD OG OK OR OS OU OZ PC PD PG PK PR PS PX QF QG QH QP QR QS QZ RJ RK RO
  S4 S7 SA SG SK SL SN SQ SU SV SY TG TK TN TO TP TR TS TU TW U2 UA UK UL UO UX V7 VA VB VF VJ VN VS VY
  W4 W6 W9 WB WF WK WN WS WY X3 XP XQ XY Y4 Z0 Z2 ZG ZH ZL 3K 3U 5J 6E 7C 9C 9I
  AAL BAW DAL DLH EJU EXS EZS EZY RYR SWA TOM UAL WZZ`);

/** Designators that also stand before a number in ordinary text: "at 10". */
export const WORD_DESIGNATORS = createWordSet('AD AM AS AT BY DE EN ET ID KM LA ME MS OK OR OZ TO');

/** Words of a designator's form that are never one. */
export const NON_DESIGNATORS = createWordSet(`
  ON IN IS OF NO NR PM ST RS FOR AND WAS HAS THE USD EUR GBP AUD CAD INR CHF SEK SEQ ROW PNR PIN REF CAR BUS
  DEP ARR UTC GMT MAX`);

/** By designator, the airlines that print "Delta 1234" or "Flight 1234". */
export const AIRLINE_NAMES = createLexicon({
  AA: 'american',
  AC: 'air canada',
  AD: 'azul',
  AF: 'air france',
  AI: 'air india',
  AS: 'alaska',
  B6: 'jetblue',
  BA: 'british airways',
  DL: 'delta',
  EI: 'aer lingus',
  EK: 'emirates',
  F9: 'frontier',
  G4: 'allegiant',
  HA: 'hawaiian',
  IB: 'iberia',
  JQ: 'jetstar',
  KL: 'klm',
  LA: 'latam',
  LH: 'lufthansa',
  MX: 'breeze airways',
  NK: 'spirit',
  NZ: 'air new zealand',
  QF: 'qantas',
  SY: 'sun country',
  UA: 'united',
  VA: 'virgin australia',
  VS: 'virgin atlantic',
  WN: 'southwest',
  WS: 'westjet',
  XP: 'avelo',
  none: 'united states/kingdom/arab, american express, spirit of',
});
