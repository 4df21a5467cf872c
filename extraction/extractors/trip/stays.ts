import { composePattern } from '@/domain/pattern';
import {
  findCitiesInName,
  findCityInText,
  findTimeZoneInText,
  selectCity,
} from '@/domain/time/city-search';
import { createEntity, findLabelledTexts, type Entity } from '@/extraction/entities/entity';
import { HEADING_PRIORS, listHeadings } from '@/extraction/entities/headings';
import { hasLabel } from '@/extraction/entities/labels';
import { chooseBookingReferences, choosePassengerName } from '@/extraction/extractors/trip/booking';
import {
  chooseValue,
  createChoice,
  type Choice,
  type Selection,
  type TripChoices,
} from '@/extraction/extractors/trip/choice';
import { markForeignTimes } from '@/extraction/extractors/trip/foreign-zone';
import { formatName } from '@/extraction/extractors/trip/parsers/name-parser';
import { getRowOffset, measureDistance } from '@/extraction/extractors/trip/position';
import {
  chooseStayDates,
  selectStayDays,
  type StayDays,
} from '@/extraction/extractors/trip/stay-dates';
import type { TripDocument } from '@/extraction/extractors/trip/trip-document';
import {
  BOOKING_WORD,
  CAR_HIRE_COMPANY,
  OVERNIGHT,
  PROPERTY_WORD,
} from '@/extraction/lexicon/trip/trip-words';
import { NONE_CANDIDATE } from '@/extraction/ranking/rank-candidates';
import addressWeights from '@/extraction/weights/trip/address.generated.json';
import providerWeights from '@/extraction/weights/trip/provider.generated.json';

const PROPERTY_DECISION = {
  name: 'trip/provider',
  fieldName: 'providerName',
  weights: providerWeights,
  priors: {
    ...HEADING_PRIORS,
    isNone: 2,
    isInSentence: 10,
    hasPropertyWord: 3,
    hasBookingWord: -6,
    hasOtherLabel: -3,
    isOverDetails: 2,
    hasValue: -2,
    dateDistance: -0.5,
  },
};
const ADDRESS_DECISION = {
  name: 'trip/address',
  fieldName: 'address',
  weights: addressWeights,
  priors: {
    isNone: -4,
    hasAddressLabel: 2.5,
    hasOtherLabel: -5,
    dateDistance: -1,
  },
};

const MAX_STAY_ROW_DISTANCE = 3;
/** "★★★★" and ", 7 nights". */
const NAME_SUFFIX = /[ ★]+$|,? \d+ nights?\b.*/i;
const NAME_END = /(?= (?:is|has|was|from|for|on)\b| - | ?[,!(]|\.(?: |$)|$)/;
const NAME_IN_SENTENCE = [
  composePattern`\b(?:stay(?:ing)?|booking|reservation|booked|room|nights?)(?: is confirmed)? at (\D.{2,60}?)${NAME_END}`,
  /^(?:hotel|property|accommodation)(?: name)?: (.{3,60})$/i,
  /^(.{3,60}?) is expecting you\b/i,
];
const AIRPORT = /\bairport\b/i;
const DESTINATION_PHRASE = /\b(?:going|trip|off|welcome) to (.+)/i;

/** Chooses the name of the hotel or rental that is printed nearest to `days`. */
function choosePropertyName(document: TripDocument, days: Entity[]): Choice {
  const sentenceCandidates = document.paragraphs
    .flatMap(({ text }) => NAME_IN_SENTENCE.flatMap((pattern) => pattern.exec(text)?.[1] ?? []))
    .map((name) => ({ value: formatName(name), features: { isInSentence: true } }));
  const headingCandidates = listHeadings(document)
    .filter(({ value }) => !document.labelEntities.some(({ text }) => text === value))
    .map(({ value: text, paragraphs: [paragraph], features }) => {
      const value = text.replace(NAME_SUFFIX, '');
      const entity = createEntity(document, paragraph, { index: 0, endIndex: value.length });
      const ownFeatures = {
        hasPropertyWord: PROPERTY_WORD.test(value) && !/^(?:hotel|villa|apartment)s?$/i.test(value),
        hasBookingWord: BOOKING_WORD.test(value),
        hasOtherLabel: hasLabel(entity, 'passenger', 'venue', 'reference'),
        isOverDetails: [...document.addresses, ...days].some(
          (other) => getRowOffset(other, entity) === 1,
        ),
        hasValue: /[\d:]/.test(value),
        dateDistance: measureDistance(entity, days),
      };
      return {
        value: formatName(value),
        features: { ...features, ...ownFeatures },
      };
    });
  return chooseValue(document, PROPERTY_DECISION, [
    ...sentenceCandidates,
    ...headingCandidates,
    NONE_CANDIDATE,
  ]);
}

function chooseCarHireCompany(document: TripDocument): Choice {
  const name =
    findLabelledTexts(document, 'provider').at(0)?.text ??
    CAR_HIRE_COMPANY.exec(document.text)?.[0];
  return createChoice(name === undefined ? null : formatName(name));
}

function chooseAddress(document: TripDocument, days: Entity[]): Choice {
  const labelledTexts = findLabelledTexts(document, 'address')
    .filter(({ text }) => text.includes(','))
    .map((entity) => ({ ...entity, address: entity.text }));
  const candidates = (document.addresses.length > 0 ? document.addresses : labelledTexts).map(
    (entity) => ({
      value: entity.address,
      features: {
        hasAddressLabel: hasLabel(entity, 'address', 'venue', 'checkIn'),
        hasOtherLabel: hasLabel(entity, 'otherAddress'),
        dateDistance: measureDistance(entity, days),
      },
    }),
  );
  return chooseValue(document, ADDRESS_DECISION, [...candidates, NONE_CANDIDATE]);
}

/** Takes the city from the address, else from another line that names one, else from the property's or airport's name. */
function locateStay(
  { paragraphs, input: { timeZone } }: TripDocument,
  address: string | null,
  name: string | null,
): { name: string | null; timeZone: string } | null {
  const texts = paragraphs.map(({ text }) => DESTINATION_PHRASE.exec(text)?.[1] ?? text);
  for (const text of [address ?? '', ...texts]) {
    const textTimeZone = text.length > 3 && findTimeZoneInText(text, timeZone);
    if (textTimeZone)
      return findCityInText(text, timeZone) ?? { name: null, timeZone: textTimeZone };
  }
  const names = [name, texts.find((text) => AIRPORT.test(text))];
  return selectCity(findCitiesInName(names.join()), timeZone);
}

/** A one-way car hire names a second airport. */
function findReturnTimeZone({ mode, paragraphs }: TripDocument, timeZone: string): string | null {
  const [, airport] = paragraphs.filter(({ text }) => AIRPORT.test(text));
  return mode === 'car' && airport ? findTimeZoneInText(airport.text, timeZone) : null;
}

/** A package holiday or an itinerary has a labelled check-in and check-out as well as its legs. */
export function chooseIncludedStays(document: TripDocument): TripChoices[] {
  const [days, times] = [document.days, document.times].map((entities) =>
    entities.filter(({ role }) => role === 'checkIn' || role === 'checkOut'),
  );
  const hasStay =
    document.flightNumbers.length > 0 &&
    days.at(0)?.role === 'checkIn' &&
    days.at(-1)?.role === 'checkOut' &&
    OVERNIGHT.test(document.text);
  if (!hasStay) return [];
  const paragraphs = document.paragraphs.filter(
    ({ lines }) => Math.abs(lines[0].rowIndex - days[0].line.rowIndex - 1) <= MAX_STAY_ROW_DISTANCE,
  );
  return chooseStays({ ...document, paragraphs, days, times, mode: 'stay', onDecision: undefined });
}

/** Returns at least one stay or car hire. Each runs from `departAt` to `arriveAt`. */
export function chooseStays(document: TripDocument): TripChoices[] {
  const getRow = ({ selected }: Selection<StayDays>): number => selected?.start?.line.rowIndex ?? 0;
  const stays = selectStayDays(document).sort((first, second) => getRow(first) - getRow(second));
  const references = chooseBookingReferences(document, stays.map(getRow));
  return stays.map((stay, index) => {
    const days = [stay.selected?.start ?? []].flat();
    const providerName =
      document.mode === 'car' ? chooseCarHireCompany(document) : choosePropertyName(document, days);
    const address = chooseAddress(document, days);
    const city = locateStay(document, address.value, providerName.value);
    const timeZone = city?.timeZone ?? document.input.timeZone;
    const dates = chooseStayDates(document, stay, {
      start: timeZone,
      end: findReturnTimeZone(document, timeZone) ?? timeZone,
    });
    return {
      ...(city ? dates : markForeignTimes(document, dates)),
      mode: createChoice(document.mode, document.isModeUncertain),
      providerName,
      address,
      destinationName: createChoice(city?.name ?? null),
      bookingReference: references[index],
      passengerName: choosePassengerName(document),
    };
  });
}
