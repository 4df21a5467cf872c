import { createWordPattern } from '@/domain/pattern';

// Evidence for one kind and against others.

export const PURCHASE_BUTTON = createWordPattern(`
  add ?to ?(?:my |shopping )?(?:cart|bag|basket|trolley), buy (?:it )?now, pre-?order now,
  make (?:an )?offer, (?:message|contact|ask|send) seller, place bid, buy(?: for)?(?= [$£€₹]),
  in den warenkorb, au panier, al carr(?:ito|ello)`);

export const RATING = /\b[1-5]\.?\d\b[^\n\d]{0,12}\(\d/;

export const RECOMMENDATION_HEADING = createWordPattern(`
  (?:you )?m(?:ay|ight) (?:also )?like, also (?:bought|viewed), bought together, pairs well, complete the look,
  more (?:like this|events|from), (?:similar|related|other|recommended|suggested) (?:events|shows|items|products)`);
