import { createWordPattern } from '@/extraction/parsers/pattern';

/** Wording that shows that the user holds a booking. */
export const BOOKING = createWordPattern(`
  pnr, locator, confirm(?:ed|ation), (?:booking|reservation) (?:code|number|no|id|details), ref, reference,
  e-?ticket, ticket (?:number|no), boarding pass, itinerary, booked, checked in,
  (?<!review |plan |complete )your (?:trips?|booking|reservation|tickets?|stay), upcoming`);

/** Wording of a page that sells travel. */
export const SHOPPING = createWordPattern(`
  \\d+ (?:flights|results|trains|buses|properties|stays) (?:found|available), cheapest, fastest,
  (?:select|choose) (?:an? |your )?(?:flight|fare|train|outbound|return|depart\\w+|rooms?),
  search (?:flights?|trains|buses|results), (?:seats?|rooms?) left, track prices, book (?:now|by),
  sort(?:ed)? by, filters?, reserve(?! (?:a |your )?(?:seat|car)), (?:best|top) (?:departing )?flights,
  view deals?, (?:see|check) availability, sale, (?:fares|flights) from \\W?\\d+, confirm and pay,
  multi-?city, round[ -]?trip\\sone[ -]way, one[ -]way\\s(?:round[ -]?trip|return)`);
