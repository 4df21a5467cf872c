import { composePattern, createWordPattern } from '@/domain/pattern';
import {
  collectMentions,
  findLabelText,
  getPrefix,
  type Mention,
} from '@/extraction/extractors/trip/mentions/mention';
import { findAirlineDesignator } from '@/extraction/extractors/trip/parsers/airlines';
import {
  findFlightNumbers,
  findUnlistedFlightNumbers,
  FLIGHT_LABEL,
  parseFlightNumber,
  type FlightNumberMatch,
} from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { findLabelledValues } from '@/extraction/layout/labelled-value';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';

export type FlightMention = FlightNumberMatch & Mention;

const CODESHARE_PREFIX = /\b(?:(?:operated|marketed|sold) (?:by|as)|codeshare)\b[^.\d]*$/i;
/** Gate "B61" and booking reference "BA1234" have the form of a flight number. */
const OTHER_LABEL = createWordPattern(`
  gate(?: (?:is|has|now|changed|moved|from|to|\\w\\d+))*, seat, pnr, ref, reference, confirmation,
  locator, (?:booking|reservation) code, aircraft, membership, flyer`);
const OTHER_LABEL_PREFIX = composePattern`${OTHER_LABEL}[:# ]*$`;

function getLinePrefix({ paragraph, line, index }: Mention): string {
  return getPrefix(line.text, index - paragraph.text.lastIndexOf(line.text, index));
}

function isFlight(document: ScreenDocument, mention: FlightMention): boolean {
  const { line, paragraph, index, endIndex } = mention;
  const text = paragraph.text.slice(index, endIndex);
  if (OTHER_LABEL_PREFIX.test(getLinePrefix(mention))) return false;
  const isGateLike = text === line.text && /^[a-z]\d\d$/i.test(text);
  return !isGateLike || findLabelText(document, line, (label) => FLIGHT_LABEL.test(label)) !== '';
}

function hasOtherLabel(document: ScreenDocument, { line }: FlightMention): boolean {
  return findLabelText(document, line, (text) => !/\d/.test(text) && OTHER_LABEL.test(text)) !== '';
}

function findLabelledFlightNumbers(document: ScreenDocument): Map<TextLine, string> {
  if (!document.words.has('flight') && !document.words.has('flt')) return new Map();
  const defaultDesignator = findAirlineDesignator(document.text);
  const values = findLabelledValues(document, {
    label: FLIGHT_LABEL,
    parseValue: (text) => parseFlightNumber(text, defaultDesignator),
  });
  return new Map(values.map(({ valueLine, value }) => [valueLine, value]));
}

/** Finds each flight number in the document. A codeshare partner's counts only if it is alone. */
export function findFlightMentions(document: ScreenDocument): FlightMention[] {
  const labelledNumbers = findLabelledFlightNumbers(document);
  const mentions = collectMentions(document, ({ text, lines }) => {
    const matches = /\d/.test(text) ? findFlightNumbers(text) : [];
    if (matches.length > 0) return matches;
    return lines.flatMap((line) => {
      const flightNumber = labelledNumbers.get(line);
      if (flightNumber === undefined) return [];
      const index = text.indexOf(line.text);
      return [{ flightNumber, index, endIndex: index }];
    });
  });
  const flights = mentions.filter((mention) => isFlight(document, mention));
  const ticketedFlights = flights.filter((flight) => !CODESHARE_PREFIX.test(getLinePrefix(flight)));
  return ticketedFlights.length > 0 ? ticketedFlights : flights;
}

/** Finds numbers of airlines that the table lacks. Only a route makes such text a flight number. */
export function findUnlistedFlightMentions(document: ScreenDocument): FlightMention[] {
  return collectMentions(document, ({ text }) => findUnlistedFlightNumbers(text)).filter(
    (mention) => isFlight(document, mention) && !hasOtherLabel(document, mention),
  );
}
