import { createPhrasePattern } from '@/extraction/lexicon/lexicon';

export const STREET_TYPE = createPhrasePattern(`
  street, st, str, road, rd, avenue, ave, boulevard, blvd, lane, ln, highway, hwy, parkway, pkwy, broadway,
  terrace, tce, crescent, cres, parade, pde, esplanade, mews, plaza, marg, salai`);
/** These are also everyday words, so they need a comma or the end of the line after them. */
export const AMBIGUOUS_STREET_TYPE = createPhrasePattern(`
  drive, dr, way, court, ct, place, pl, square, sq, close, circle, cir, circuit, trail, loop, pike, alley,
  row, walk, hill, grove, gardens, yard, wharf, quay, market, arcade, embankment`);
/** These precede the street's name. */
export const LEADING_STREET_TYPE = createPhrasePattern(`
  broadway, avenue, ave, boulevard, jalan, rue, quai, chemin, calle, carrer, avenida, avda, av, paseo, camino, el camino,
  passeig, rua, piazza, viale, corso`);
/** These end a street's name without a space. Recognition often reads "ß" as "B". */
export const STREET_SUFFIX =
  /stra(?:ß|ss|b)e|str\.|gasse|platz|allee|weg|damm|straat|gracht|laan|plein/;
export const UNIT_TYPE = /\b(?:unit|suite|ste|shop|flat|apt|level|floor|plot|(?:sub)?lot|no)/;
export const US_STATE = createPhrasePattern(`
  al, ak, az, ar, ca, co, ct, dc, de, fl, ga, hi, id, il, in, ia, ks, ky, la, me, md, ma, mi, mn, ms, mo,
  mt, ne, nv, nh, nj, nm, ny, nc, nd, oh, ok, or, pa, pr, ri, sc, sd, tn, tx, ut, vt, va, wa, wv, wi, wy`);
export const AUSTRALIAN_STATE = createPhrasePattern('nsw, vic, qld, wa, sa, tas, act, nt');
/** After a number, these show that it is a quantity or a time, as in "5 min drive". */
export const NON_STREET_WORD = createPhrasePattern(`
  am, pm, min(s), minute(s), hour(s), hr(s), km, mi, mile(s), m, ft, people, reviews, at, on, in, to, for,
  of, and, or`);
export const CONTACT_LABEL = createPhrasePattern(
  'open, closed, hours, directions, phone, tel, call, website',
);
