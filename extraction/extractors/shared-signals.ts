import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { composePattern, createWordPattern } from '@/extraction/parsers/pattern';

// Evidence for one kind and against others.

export const PURCHASE_BUTTON = createWordPattern(`
  add ?to ?(?:my |shopping )?(?:cart|bag|basket|trolley), buy (?:it )?now, pre-?order now,
  make (?:an )?offer, (?:message|contact|ask|send) seller, place bid, buy(?: for)?(?= [$£€₹]),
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

/** True for an upcoming date with a time on its row. An event's page also has a price and an address. */
export function hasUpcomingDateTime({ dates, dateContext }: ScreenDocument): boolean {
  return dates.some(({ date, dateForm, time, line }, index) => {
    const next = dates.at(index + 1);
    const hasTime = time !== null || (next?.line.rowIndex === line.rowIndex && next.time !== null);
    return hasTime && isCalendarForm(dateForm) && (date ?? '') > dateContext.referenceDate;
  });
}

const MIN_RESULT_COUNT = 3;

/** True for search results, which have a rating each. */
export function isResultList({ rows }: ScreenDocument): boolean {
  return rows.filter(({ text }) => RATING.test(text)).length >= MIN_RESULT_COUNT;
}
