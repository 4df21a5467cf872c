import type { Entity } from '@/extraction/entities/entity';
import { hasLabel, type Label } from '@/extraction/entities/labels';
import { createChoice, type TripChoices } from '@/extraction/extractors/trip/choice';
import { countRowsTo, getRowOffset } from '@/extraction/extractors/trip/position';
import { chooseStays } from '@/extraction/extractors/trip/stays';
import { listLabelEntities, type LabelEntity } from '@/extraction/extractors/trip/ticket-labels';
import { countModeWords, type TripDocument } from '@/extraction/extractors/trip/trip-document';

/** The name and the address are this near to the label of the start. */
const MAX_ROW_DISTANCE = 3;

/** Reduces `document` to the rows around a start and an end label, and the days and times that they name. */
function selectRegion(document: TripDocument, terms: LabelEntity[]): TripDocument {
  const paragraphs = document.paragraphs.filter(
    ({ lines }) => Math.abs(lines[0].rowIndex - terms[0].line.rowIndex - 1) <= MAX_ROW_DISTANCE,
  );
  const region: TripDocument = { ...document, paragraphs, days: [], times: [] };
  for (const term of terms) {
    const label: Label = { roles: term.categories, position: 'before', wordDistance: 0 };
    const isNear = (item: Entity): boolean => countRowsTo(item, [term]) <= 1;
    const isLabelled = (item: Entity): boolean => isNear(item) && hasLabel(item, ...label.roles);
    // In a timeline, the day is a heading over the label, and the time is beside it.
    const day =
      document.days.find(isLabelled) ??
      document.days.filter((item) => getRowOffset(item, term) <= 0).at(-1);
    const time =
      document.times.find(isLabelled) ?? document.times.find((item) => isNear(item) && !item.label);
    if (day) region.days.push({ ...day, label });
    if (time) region.times.push({ ...time, label });
  }
  return region;
}

/** An itinerary can have stays and car hire among its flights. Each has a label for both of its ends. */
export function chooseIncludedStays(
  document: TripDocument,
  journeys: TripChoices[],
): TripChoices[] {
  if (document.flights.length === 0) return [];
  const terms = listLabelEntities(document, ['checkIn', 'checkOut']).filter(
    (term) => countRowsTo(term, [...document.days, ...document.times]) <= 1,
  );
  return terms.slice(1).flatMap((end, index) => {
    const start = terms[index];
    if (!start.categories.includes('checkIn') || !end.categories.includes('checkOut')) return [];
    const region = selectRegion(document, [start, end]);
    if (region.days.length < 2 || region.days[0].value >= region.days[1].value) return [];
    const wordCounts = countModeWords(region.paragraphs);
    const mode = wordCounts.car > wordCounts.stay ? 'car' : 'stay';
    // Without an address, a stay is where the last flight before it arrives.
    const arrivals = journeys.flatMap(({ arriveAt }) => arriveAt?.value ?? []);
    const { timeZone } =
      arrivals.filter(({ date }) => date <= region.days[0].value).at(-1) ?? document.input;
    const input = { ...document.input, timeZone };
    const stays = chooseStays({ ...region, input, mode, onDecision: undefined });
    return stays.map((stay) => ({ ...stay, mode: createChoice(mode) }));
  });
}
