import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { listAreaTimeZones } from '@/domain/time/city-table';
import { hasForeignOffset } from '@/domain/time/date-format';
import type { DateValue } from '@/domain/time/date-value';
import type { Choice, TripChoices } from '@/extraction/extractors/trip/choice';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { CONTINENTAL_RAIL_WORD } from '@/extraction/lexicon/trip/trip-words';
import { getLocaleCurrency } from '@/extraction/parsers/currency-table';

const CENTRAL_EUROPEAN_TIME_ZONE = 'Europe/Paris';

/** Estimates a zone from a dialling code, a foreign currency or the language. */
function estimateTimeZone(document: ScreenDocument): string | undefined {
  const { amounts, phoneNumbers, dateContext, text, input } = document;
  const currencies = amounts
    .flatMap(({ money, isAmbiguous }) => (isAmbiguous ? [] : money.currency))
    .filter((currency) => currency !== getLocaleCurrency(input.locale));
  const countries = [
    ...phoneNumbers.flatMap((number) => parsePhoneNumberFromString(number.text)?.country ?? []),
    // An ISO 4217 code starts with its country's code.
    ...currencies.map((currency) => currency.slice(0, 2)),
  ];
  const hasForeignWords = dateContext.isForeignText || CONTINENTAL_RAIL_WORD.test(text);
  const isContinental =
    currencies.includes('EUR') || (hasForeignWords && input.locale.startsWith('en'));
  const timeZone = countries.flatMap(listAreaTimeZones).at(0)?.timeZone;
  return timeZone ?? (isContinental ? CENTRAL_EUROPEAN_TIME_ZONE : undefined);
}

/** Marks the times of `schedule`, which default to the phone's zone, when the booking is from abroad. */
export function markForeignTimes(document: ScreenDocument, schedule: TripChoices): TripChoices {
  const timeZone = estimateTimeZone(document);
  const markTime = (choice?: Choice<DateValue>): Choice<DateValue> | undefined => {
    if (!timeZone || !choice?.value?.time || !hasForeignOffset(choice.value, timeZone))
      return choice;
    const suggestions = [{ ...choice.value, timeZone }, ...choice.suggestions];
    return { ...choice, suggestions, isUncertain: true };
  };
  return {
    ...schedule,
    departAt: markTime(schedule.departAt),
    arriveAt: markTime(schedule.arriveAt),
  };
}
