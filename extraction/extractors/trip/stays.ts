import { memoizeByObject } from '@/domain/memoize-function';
import {
  findCitiesInName,
  findCityInText,
  findTimeZoneInText,
  selectCity,
} from '@/domain/time/city-search';
import { countDaysBetween } from '@/domain/time/date-value';
import { splitWords } from '@/domain/words';
import { findLabelledTexts, type Entity } from '@/extraction/entities/entity';
import { rankTitles } from '@/extraction/entities/titles';
import { createChoice, type Choice, type TripChoices } from '@/extraction/extractors/trip/choice';
import { DECISIONS } from '@/extraction/extractors/trip/decisions';
import { chooseDetails } from '@/extraction/extractors/trip/details';
import { EMPTY_LEG, type Leg } from '@/extraction/extractors/trip/legs';
import { listEnds, listPairs } from '@/extraction/extractors/trip/pairs';
import { formatName, isTicketWord } from '@/extraction/extractors/trip/parsers/name-parser';
import { chooseSchedule } from '@/extraction/extractors/trip/schedule';
import { isStayUncertain, markDatesUncertain } from '@/extraction/extractors/trip/schedule-check';
import {
  addSides,
  compareWithAnchors,
  type SideRoles,
} from '@/extraction/extractors/trip/schedule-entities';
import {
  assignToLegs,
  findHighestScoringItem,
  NO_SELECTION,
  splitIntoLegs,
} from '@/extraction/extractors/trip/selection';
import { MAX_USUAL_DAY_COUNT, type TripDocument } from '@/extraction/extractors/trip/trip-document';
import { findCategories, tokenizeText } from '@/extraction/lexicon/lexicon';
import { CAR_HIRE_COMPANY, PROPERTY_WORDS } from '@/extraction/lexicon/trip/trip-words';

type Period = Leg['days'];

/** A guest arrives at the start of a stay, and departs at its end. */
const STAY_ROLES: SideRoles = {
  start: ['checkIn', 'arrival'],
  end: ['checkOut', 'departure', 'return'],
};
/** "★★★★" and ", 7 nights". */
const NAME_SUFFIX = /[ ★]+$|,? \d+ nights?\b.*/i;
/** An address, a code, a label with its value, or a sentence. */
const NON_NAME = /\d.*,|\d{5}|[a-z][1-9]|:|\w{4}\.$/i;
const NAME_IN_SENTENCE =
  /\b(?:stay(?:ing)?|booking|reservation|booked|room|nights?|confirmed) at (\D.{2,60}?)(?= (?:is|has|was|from|for|on|-) | ?[,!(]|\. |\.?$)/im;
const AIRPORT = /\bairport\b/i;
const DESTINATION_PHRASE = /\b(?:going|trip|off|welcome) to (.+)/i;

/** Selects the first and last day of each stay. Without any day, the one selection is empty. */
function selectStayDays(document: TripDocument): Period[] {
  const days = addSides(document.days, STAY_ROLES);
  const minDayCount = document.mode === 'car' ? 0 : 1;
  const pairs = listPairs(DECISIONS.stayDays, days, (start, end) => {
    const dayCount = countDaysBetween(start.value, end.value);
    const matchesDuration = document.nightCounts.includes(dayCount);
    return dayCount < minDayCount
      ? null
      : { matchesDuration, isLong: dayCount > MAX_USUAL_DAY_COUNT };
  });
  const periods = splitIntoLegs(document, DECISIONS.stayDays, pairs, 1);
  const isBefore = ({ end }: Period, other: Period): boolean =>
    !!end && !!other.start && !!other.end && end.value <= other.start.value;
  // A booking can repeat its days, so only the best of the periods that overlap is a stay.
  const stays = periods.filter((period) => {
    const isDisjoint = (other: Period): boolean =>
      isBefore(period, other) || isBefore(other, period);
    return (
      findHighestScoringItem(periods.filter((other) => other === period || !isDisjoint(other))) ===
      period
    );
  });
  return stays.length > 0 ? stays : [NO_SELECTION];
}

function selectStayTimes(document: TripDocument, stays: Period[]): Period[] {
  const times = addSides(document.times, STAY_ROLES);
  const pairs = listPairs(DECISIONS.stayTimes, times, (start, end) => ({
    isRange: document.mode === 'stay' && start.phrase === end.phrase,
    hasStayHours: document.mode === 'stay' && start.value > '12:00' && end.value <= '12:00',
  }));
  return assignToLegs(document, DECISIONS.stayTimes, stays.map(listEnds), pairs, (pair, index) => ({
    ...compareWithAnchors(pair, stays[index]),
    // Check-in "14:00 - 22:00" starts the stay at 14:00, and check-out "07:00 - 11:00" ends it at 11:00.
    innerRangeEndCount:
      pair.start?.isRangeEnd || (!!pair.end?.phrase.endTime && !pair.end.isRangeEnd),
  }));
}

/** Returns the days and times of at least one stay or car hire. */
export const findStays = memoizeByObject((document: TripDocument): Leg[] => {
  const stays = selectStayDays(document);
  const times = selectStayTimes(document, stays);
  return stays.map((days, index) => ({ ...EMPTY_LEG, days, times: times[index] }));
});

/** Lists the possible names of the property over `anchors`, the best first. */
function listPropertyNames(document: TripDocument, anchors: Entity[]): (string | undefined)[] {
  const options = { words: PROPERTY_WORDS, anchors: anchors.map(({ line }) => line) };
  const headings = rankTitles(document, options)
    .map((heading) => heading.replace(NAME_SUFFIX, ''))
    .filter(
      (name) => !NON_NAME.test(name) && !document.days.some(({ text }) => name.includes(text)),
    )
    .filter((name) => !findCategories(PROPERTY_WORDS, tokenizeText(name)).has('nonName'));
  return [NAME_IN_SENTENCE.exec(document.text)?.[1], ...headings];
}

function chooseProvider(
  document: TripDocument,
  anchors: Entity[],
  takenNames: Set<unknown>,
): Choice {
  const { mode, text } = document;
  const labelled = findLabelledTexts(document, 'provider')
    .filter((name) => name.label?.position !== 'below' && !NON_NAME.test(name.text))
    .find(({ paragraph, index }) => /^$|: $/.test(paragraph.text.slice(0, index)));
  const others =
    mode === 'car' ? [CAR_HIRE_COMPANY.exec(text)?.[0]] : listPropertyNames(document, anchors);
  const names = [labelled?.text, ...others]
    .flatMap((name) => (name ? formatName(name) : []))
    .filter((name) => !takenNames.has(name) && !splitWords(name).every(isTicketWord));
  const [name, ...suggestions] = new Set(names);
  return createChoice(name, suggestions);
}

/** Takes the city from the address, else from another line that names one, else from the property's or airport's name. */
function locateStay(
  { paragraphs, input: { timeZone } }: TripDocument,
  address: string,
  name: string | null,
): { name: string | null; timeZone: string } | null {
  const texts = paragraphs.map(({ text }) => DESTINATION_PHRASE.exec(text)?.[1] ?? text);
  for (const text of [address, ...texts]) {
    const textTimeZone = text.length > 3 && findTimeZoneInText(text, timeZone);
    if (textTimeZone)
      return findCityInText(text, timeZone) ?? { name: null, timeZone: textTimeZone };
  }
  const names = [name, texts.find((text) => AIRPORT.test(text))];
  return selectCity(findCitiesInName(names.join()), timeZone);
}

/** Returns at least one stay or car hire. Each runs from `departAt` to `arriveAt`. */
export function chooseStays(document: TripDocument): TripChoices[] {
  const { mode, paragraphs } = document;
  const legs = findStays(document);
  const details = chooseDetails(document, legs);
  // A one-way car hire names a second airport.
  const [, airport] = mode === 'car' ? paragraphs.filter(({ text }) => AIRPORT.test(text)) : [];
  const providerNames = new Set<string | null>();
  return legs.map((leg, index) => {
    const address = details[index].address?.value ?? '';
    const addresses = document.addresses.filter((item) => item.address === address);
    const providerName = chooseProvider(
      document,
      [...listEnds(leg.days), ...addresses],
      providerNames,
    );
    providerNames.add(providerName.value);
    const { name, timeZone } = locateStay(document, address, providerName.value) ?? {};
    const endTimeZone = airport && findTimeZoneInText(airport.text, timeZone);
    const schedule = chooseSchedule(document, { ...leg, startTimeZone: timeZone, endTimeZone });
    const choices = {
      ...details[index],
      ...schedule,
      providerName,
      destinationName: createChoice(name),
    };
    // An itinerary can print only the total of its nights.
    const isUncertain = isStayUncertain(leg, legs.length === 1 ? document.nightCounts : []);
    return mode === 'stay' && isUncertain ? markDatesUncertain(choices) : choices;
  });
}
