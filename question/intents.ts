import { composePattern, createWordPattern } from '@/domain/pattern';

/** A detail that a question can ask for. */
export interface Intent {
  /** Matches the words that ask for it. */
  pattern: RegExp;
  /** The fields that answer it, in whichever kinds have them. */
  fieldNames: string[];
  /** These are shown after `fieldNames`, and do not answer on their own. */
  relatedFieldNames?: string[];
  /** Completes "This leaf doesn't have". */
  detailName: string;
  /** For a kind without those fields, matches the line of text that answers. Default: `pattern`. */
  linePattern?: RegExp;
  /** Is ignored beside any other intent, as "when" is in "when do I land". */
  isGeneric?: boolean;
}

const MONTH_NAME = /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/;
const TIME_LINE = /\d:\d\d|\d ?[ap]m\b|\d\/\d|\b(?:mon|tues|wednes|thurs|fri|satur|sun)day\b/;
const DATE_LINE = composePattern`${TIME_LINE}|\d(?:st|nd|rd|th)? ${MONTH_NAME}\b|\b${MONTH_NAME} \d`;
const PRICE_LINE = /[$£€¥₹] ?\d|\d ?(?:€|(?:usd|gbp|eur|kr)\b)|\bfree (?:entry|admission)\b/i;
const ADDRESS_LINE =
  /\b(?:address|location|(?:is|are) (?:at|in|under|behind|with))\b|\d .{1,30} (?:st|street|rd|road|ave|avenue|lane)\b/i;

/** Each intent sees only the words that the intents before it have not matched. */
export const INTENTS: readonly Intent[] = [
  {
    pattern: createWordPattern(`
      (booking|confirmation|reservation|reference) (references?|refs?|numbers?|no|codes?),
      references?, refs?, confirmation, pnr, record locator`),
    fieldNames: ['bookingReference'],
    detailName: 'a booking reference',
  },
  {
    pattern: createWordPattern('flight (numbers?|no), airline'),
    fieldNames: ['flightNumber'],
    detailName: 'a flight number',
  },
  {
    pattern: createWordPattern(
      '(should (i|we)|must (i|we)|(need|have|time|when) to) (leave|set off|head (out|off))',
    ),
    fieldNames: ['leaveAt'],
    relatedFieldNames: ['start', 'boardingAt', 'departAt'],
    detailName: 'a time to leave',
  },
  {
    pattern: createWordPattern('due( date)?, deadline'),
    fieldNames: ['deadline', 'expectedDate'],
    relatedFieldNames: ['start'],
    detailName: 'a due date',
  },
  {
    pattern: createWordPattern('(?<=(car|hire|rental) )(return|drop off)'),
    fieldNames: ['arriveAt'],
    detailName: 'a return time',
  },
  { pattern: createWordPattern('sizes?'), fieldNames: [], detailName: 'a size' },
  {
    pattern: createWordPattern('colou?rs?'),
    fieldNames: [],
    detailName: 'a colour',
    isGeneric: true,
  },
  {
    pattern: createWordPattern('seats?( numbers?)?, sit, sitting'),
    fieldNames: ['seat'],
    detailName: 'a seat',
  },
  {
    pattern: createWordPattern('(boarding |departure )?gates?( number)?(?! code)'),
    fieldNames: ['gate'],
    detailName: 'a gate',
  },
  {
    pattern: createWordPattern('platforms?( number)?'),
    fieldNames: ['gate'],
    detailName: 'a platform',
  },
  { pattern: createWordPattern('terminals?'), fieldNames: ['terminal'], detailName: 'a terminal' },
  {
    pattern: createWordPattern('boarding(?! pass), boards?'),
    fieldNames: ['boardingAt'],
    detailName: 'a boarding time',
  },
  {
    pattern: createWordPattern('check(ing)? ?out'),
    fieldNames: ['arriveAt'],
    detailName: 'a check-out date',
  },
  {
    pattern: createWordPattern('arriv(e|es|ed|ing|al), land(s|ed|ing)?, get (here|there|in), eta'),
    fieldNames: ['arriveAt', 'deliveryStatus', 'expectedDate'],
    detailName: 'an arrival time',
  },
  {
    pattern: createWordPattern('track(ing)?( numbers?| no| codes?| id)?'),
    fieldNames: ['trackingNumber'],
    detailName: 'a tracking number',
  },
  {
    pattern: createWordPattern('carrier, courier, who( is)? delivering'),
    fieldNames: ['carrier'],
    detailName: 'a carrier',
  },
  {
    pattern: createWordPattern('expir(e|es|ed|ing|y|ation), valid, runs? out'),
    fieldNames: ['expiresAt', 'deadline'],
    detailName: 'an expiry date',
  },
  {
    pattern: createWordPattern('ends?, ending, finish(es)?'),
    fieldNames: ['end', 'arriveAt', 'expiresAt', 'deadline'],
    detailName: 'an end time',
  },
  {
    pattern: createWordPattern(
      'how much(?= (is|are|was|were|do|does|did|will|for|to)\\b|$), prices?, costs?',
    ),
    fieldNames: ['lastPrice', 'price'],
    detailName: 'a price',
    linePattern: PRICE_LINE,
  },
  {
    pattern: createWordPattern('how long, how many (nights|hours|minutes), duration'),
    fieldNames: ['duration', 'minutes'],
    detailName: 'a duration',
    linePattern: /\d ?(?:h|hrs?|hours?|mins?|minutes)\b/i,
    isGeneric: true,
  },
  {
    pattern: createWordPattern('opens?, opening, clos(e|es|ed|ing), shuts?, hours'),
    fieldNames: ['openingStatus', 'hours'],
    detailName: 'opening hours',
  },
  {
    pattern: createWordPattern(
      '(tele)?phone (numbers?|no), (tele)?phone$, ^(how do i )?(call|ring)',
    ),
    fieldNames: ['phoneNumber'],
    detailName: 'a phone number',
    linePattern: /\d[\d ()-]{7,}\d/,
  },
  {
    pattern: createWordPattern('ingredients?, what goes in(to)?'),
    fieldNames: ['ingredients'],
    detailName: 'any ingredients',
  },
  {
    pattern: createWordPattern('steps, method, how (do (i|you|we)|to) (make|cook|bake)'),
    fieldNames: ['steps'],
    detailName: 'any steps',
  },
  {
    pattern: createWordPattern('links?, url, website'),
    fieldNames: ['meetingUrl', 'storeUrl', 'url', 'trackingUrl'],
    detailName: 'a link',
    linePattern: /https?:|\bwww\./i,
  },
  {
    pattern: createWordPattern('number'),
    fieldNames: ['phoneNumber', 'serviceNumber'],
    detailName: 'that number',
    linePattern: /(?:#|\b(?:no|number)\b)\W{0,3}[a-z-]{0,6}\d/i,
    isGeneric: true,
  },
  {
    pattern: createWordPattern('when, times?, dates?, (what|which) days?'),
    fieldNames: ['start', 'departAt', 'deadline', 'expectedDate', 'expiresAt'],
    relatedFieldNames: ['repeats'],
    detailName: 'a date',
    linePattern: DATE_LINE,
    isGeneric: true,
  },
  {
    pattern: createWordPattern('where, address, location, venue, (what|which) (airport|station)'),
    fieldNames: [
      'venue',
      'providerName',
      'address',
      'meetingUrl',
      'route',
      'deliveryStatus',
      'expectedDate',
      'carrier',
      'storeUrl',
    ],
    detailName: 'a location',
    linePattern: ADDRESS_LINE,
    isGeneric: true,
  },
];
