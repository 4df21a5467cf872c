import { composePattern, createWordPattern } from '@/domain/pattern';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import { findLineAbove } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import { countWords } from '@/extraction/layout/word-count';
import { findCarrierNames } from '@/extraction/parsers/carrier-table';

export const PARCEL_NOUN = createWordPattern('parcel, package, order, shipment, delivery, item');
const NAME = /[a-z][\w&'.-]{0,20}(?: [\w&'.-]{1,20}){0,3}?/;
const NAME_END =
  /$|[,!(\n]|\.\s|\.$| (?:is|has|was|will|should|arrives|today|tomorrow|on|with|by|via)\b/;
const SENDER_PATTERNS = [
  composePattern`${PARCEL_NOUN}(?: \w{8,34})? from (${NAME})${NAME_END}`,
  composePattern`\byour (${NAME}) ${PARCEL_NOUN}`,
];
const SENDER_LABEL = /^(?:sender|shipper|seller|sold by|retailer|merchant)\b|^from:?$/i;
const ITEM_DETAILS = /^(?:qty|quantity|size|colou?r)\b|\b(?:qty|quantity):? ?\d/i;
const STATUS_TEXT = createWordPattern(`
  parcels?, packages?, orders?, ship\\w*, deliver\\w*, track\\w*, arriv\\w*, dispatched, transit, way,
  expected, estimated, carrier, courier, status, updates?, details, label, id, number, thanks?, hi, hello, dear, to,
  your?, we, today, tomorrow, yesterday, facility, depot, history, picked, collect\\w*, departed, \\w*\\d{4}\\w*`);
const MAX_NAME_WORD_COUNT = 6;
/** Below this offset, in image widths, a name without a label is usually a depot or a button. */
const MAX_NAME_TOP = 0.6;

function isName(text: string): boolean {
  return !STATUS_TEXT.test(text) && findCarrierNames(text).every((name) => name === 'Amazon');
}

function findItemName(document: ScreenDocument): string | null {
  const detailsLine = document.lines.find(({ text }) => ITEM_DETAILS.test(text));
  const nameLine = detailsLine && findLineAbove(document, detailsLine);
  const paragraph = nameLine && document.paragraphs.find(({ lines }) => lines.includes(nameLine));
  return paragraph && /[a-z]{3}/i.test(paragraph.text) && isName(paragraph.text)
    ? paragraph.text
    : null;
}

function findSender(document: ScreenDocument): string | null {
  const names = SENDER_PATTERNS.flatMap((pattern) => pattern.exec(document.text)?.[1] ?? []);
  const parseValue = (text: string): string | null =>
    isName(text) && !/[,@]/.test(text) ? text : null;
  return names.find(isName) ?? findLabelledValue(document, { label: SENDER_LABEL, parseValue });
}

function isHeaderName({ text, top }: Paragraph): boolean {
  return top < MAX_NAME_TOP && countWords(text) <= MAX_NAME_WORD_COUNT && isName(text);
}

/** Names a parcel by its content, else by its sender, else by its carrier. */
export function createParcelTitle(document: ScreenDocument, carrier: string | null): string {
  const sender = findSender(document);
  return (
    findItemName(document) ??
    (sender && `Parcel from ${sender}`) ??
    findTitle(document, isHeaderName) ??
    (carrier === null ? 'Parcel' : `${carrier} parcel`)
  );
}
