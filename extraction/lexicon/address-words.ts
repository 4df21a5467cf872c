import { createWordSet } from '@/domain/pattern';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';

export const STREET_TYPE = createPhrasePattern(`
  street, st, str, road, rd, avenue, ave, boulevard, blvd, lane, ln, highway, hwy, parkway, pkwy, fwy, broadway,
  terrace, tce, crescent, cres, parade, pde, esplanade, mews, plaza, marg, salai, gil, ro`);
/** These are also everyday words, so they count only at the end of a part of the address. */
export const AMBIGUOUS_STREET_TYPE = createPhrasePattern(`
  drive, dr, way, court, ct, place, pl, square, sq, close, circle, cir, circuit, trail, loop, pike, alley,
  row, walk, hill, grove, gardens, yard, wharf, quay, market, arcade, embankment`);
/** These precede the street's name. */
export const LEADING_STREET_TYPE = createPhrasePattern(`
  broadway, avenue, ave, av, boulevard, boul, bd, highway, hwy, jalan, jl, jln, lorong, soi, rue, quai, chemin, calle,
  carrer, carrera, cra, avenida, avda, paseo, plaza, placa, camino, el camino, passeig, rua, largo, travessa,
  piazza, piazzale, viale, vicolo, praca, alameda, rambla, ronda, impasse, cours, corso, strada, ul, ulica, chome`);
/** These end a street's name without a space. Recognition often reads "ß" as "B". */
export const STREET_SUFFIX =
  /stra(?:ß|ss|b)e|str\.|gasse|platz|allee|weg|damm|ufer|straat|gracht|kade|laan|plein|gade|vej|gatan?|vägen|veien|katu|caddesi|sokak|cd\.|sk\./;
/** With a number, these name a part of a building or a site. */
export const UNIT_TYPE =
  /\b(?:unit|suite|ste|shop|flat|apt|level|floor|plot|(?:sub)?lot|blk|no|p\.?o\.? box)/;

/** An address ends before one of these, and before a function word. */
export const NON_ADDRESS_WORDS = createWordSet(`
  am pm min mins minute minutes hour hours hr hrs km mi mile miles people guests adults reviews items nights days
  gb tb mp ml kg cup cups tbsp tsp and open closed directions phone call contact website order code otp ref seat flight terminal
  monday tuesday wednesday thursday friday saturday sunday january february march april june july august september
  october november december feb apr jun jul aug sep sept oct nov dec`);
/** These function words occur in addresses. */
export const ADDRESS_CONNECTIVES = createWordSet('a i u do no near off us');
