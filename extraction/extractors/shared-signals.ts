import { composePattern, createWordPattern } from '@/extraction/parsers/pattern';

// Wording that is evidence for one kind and against others.

export const PURCHASE_BUTTON = createWordPattern(`
  add ?to ?(?:my |shopping )?(?:cart|bag|basket|trolley), buy (?:it )?now, pre-?order now,
  make (?:an )?offer, (?:message|contact|ask) seller, place bid,
  in den warenkorb, au panier, al carr(?:ito|ello)`);

export const PLACED_ORDER =
  /\border ?(?:confirmed|placed|status|tracking|number|id\b|no\b|#)|\bfor your order\b/i;

export const RATING = /\b[1-5]\.?\d\b[^\n\d]{0,12}\(\d/;

const BYLINE_LABEL = /(?:^|\n|[·•|] )(?:(?:written|words|story|posted) )?by:? /;
const AUTHOR_NAME = /(?!the |a |appointment |\w+ing )[a-z.'-]{1,20}(?: [a-z.'-]{1,20}){1,2}/;
export const BYLINE = composePattern`${BYLINE_LABEL}${AUTHOR_NAME}(?:$|[\n,]| [·•|-]| (?:and|on|in) )`;

export const RECOMMENDATION_HEADING = createWordPattern(`
  (?:you )?m(?:ay|ight) (?:also )?like, also (?:bought|viewed), bought together, pairs well, complete the look,
  more (?:like this|events|from), (?:similar|related|other|recommended|suggested) (?:events|shows|items|products)`);
