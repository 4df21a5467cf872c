import { composePattern, createWordPattern, createWordSet } from '@/domain/pattern';

/** IATA designators of scheduled passenger airlines, and the ICAO ones that tickets print. */
const AIRLINE_DESIGNATORS = createWordSet(`
  A3 AA AC AD AF AH AI AK AM AR AS AT AV AY AZ B6 BA BG BI BR BT BW BX BY CA CI CM CX CY CZ D7 D8
  DE DL DY EI EK EN ET EW EY F8 F9 FA FB FD FI FJ FM FR FZ G3 G4 G9 GA GF GK GQ GR H2 HA HO HU HV HX
  HY I2 I5 IB ID IX J2 J9 JA JL JQ JT JU JX KC KE KL KM KQ KU LA LG LH LM LO LS LX LY ME MF MH MK MM
  MS MU MX N0 NH NK NT NZ OA OD OG OK OR OS OU OZ PC PD PG PK PR PS PX QF QG QP QR QS QZ RJ RK RO S4
  SA SG SK SL SN SQ SU SV SY TG TK TN TO TP TR TS TU TW U2 UA UK UL UO UX V7 VA VB VF VJ VN VS VY W4
  W6 W9 WB WF WK WN WS WY X3 XP XQ XY Y4 Z0 ZG ZH ZL 3K 3U 5J 6E 7C 9C 9I
  EJU EXS EZS EZY RYR TOM WZZ`);

/** Airlines that print "Delta 1234" or "Flight 1234" without a designator. */
const DESIGNATORS_BY_AIRLINE_NAME: Record<string, string> = {
  'aer lingus': 'EI',
  'air canada': 'AC',
  'air france': 'AF',
  'air india': 'AI',
  'air new zealand': 'NZ',
  alaska: 'AS',
  allegiant: 'G4',
  american: 'AA',
  avelo: 'XP',
  azul: 'AD',
  'breeze airways': 'MX',
  'british airways': 'BA',
  delta: 'DL',
  emirates: 'EK',
  frontier: 'F9',
  hawaiian: 'HA',
  iberia: 'IB',
  jetblue: 'B6',
  jetstar: 'JQ',
  klm: 'KL',
  latam: 'LA',
  lufthansa: 'LH',
  qantas: 'QF',
  southwest: 'WN',
  spirit: 'NK',
  'sun country': 'SY',
  united: 'UA',
  'virgin atlantic': 'VS',
  'virgin australia': 'VA',
  westjet: 'WS',
};

const NAME = createWordPattern(Object.keys(DESIGNATORS_BY_AIRLINE_NAME).join(', '));
export const AIRLINE_NAME = composePattern`${NAME}(?! (?:states|kingdom|arab|express))`;

export function isAirlineDesignator(text: string): boolean {
  return AIRLINE_DESIGNATORS.has(text);
}

/** Returns the designator of the first airline that `text` names. */
export function findAirlineDesignator(text: string): string | null {
  const name = AIRLINE_NAME.exec(text)?.[0];
  return name === undefined ? null : DESIGNATORS_BY_AIRLINE_NAME[name.toLowerCase()];
}
