import { findLineBelow } from '@/extraction/layout/neighbors';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { findLinks, getHostName } from '@/extraction/parsers/link-parser';

const ENDS_WITH_PATH = /\.[a-z]{2,6}\/\S{0,200}$/i;
const PATH_CONTINUATION = /^(?!https?:|www\.)(?=.*[/_=?&-])[\w/=?&%#.~+-]+$/i;
const OPEN_PATH_END = /[_=?&-]$/;
/** A link alone on its line, apart from misread icons such as the padlock and "AA". */
const ADDRESS_BAR = /^(?:\S{1,2} ){0,2}\S+\.\S+(?: \S{1,2}){0,2}$/;
const MAX_ADDRESS_BAR_LENGTH = 120;
const MAX_WRAPPED_LINE_COUNT = 4;

function joinWrappedLink(document: ScreenDocument, firstLine: TextLine): string {
  let { text } = firstLine;
  if (!ENDS_WITH_PATH.test(text)) return text;
  let line = findLineBelow(document, firstLine);
  for (let count = 0; line !== null && count < MAX_WRAPPED_LINE_COUNT; count++) {
    const completesPath = OPEN_PATH_END.test(text) && !line.text.includes(' ');
    if (!completesPath && !PATH_CONTINUATION.test(line.text)) break;
    text += line.text;
    line = findLineBelow(document, line);
  }
  return text;
}

/** Returns the links in barcodes, then those in the text. A link may wrap across lines. */
export function findDocumentLinks(document: ScreenDocument): string[] {
  const lineTexts = document.lines.map((line) => joinWrappedLink(document, line));
  return [...document.input.barcodes, ...lineTexts].flatMap(findLinks);
}

function hasPath(url: string): boolean {
  return !url.replace(/\/$/, '').endsWith(getHostName(url));
}

export function parseAddressBar(text: string): string | null {
  const isAddressBar = text.length <= MAX_ADDRESS_BAR_LENGTH && ADDRESS_BAR.test(text);
  return isAddressBar ? (findLinks(text)[0] ?? null) : null;
}

/** Returns the links to pages, then the site in a browser's address bar. */
export function listPageLinks(document: ScreenDocument): string[] {
  const sites = document.lines.flatMap(({ text }) => parseAddressBar(text) ?? []);
  return [...findDocumentLinks(document).filter(hasPath), ...sites];
}
