import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { findLinks } from '@/extraction/parsers/link-parser';

/** A path that ends in a separator goes on, and so does one over a line that looks like a path. */
const WRAP_IN_LINK =
  /\n(?<=\.[a-z]{2,6}\/[^ ]{1,200})(?:(?<=[_=?&-]\n)(?=\S+$)|(?!http|www)(?=\S*[/_=?&-]\S*$))/gim;
/** A link alone on its line, apart from misread icons such as the padlock and "AA". */
const ADDRESS_BAR = /^(?:\S{1,2} ){0,2}\S{4,120}(?: \S{1,2}){0,2}$/;

/** Returns the links in barcodes, then those in the text. A link may wrap across lines. */
export function findDocumentLinks({ input, lines }: ScreenDocument): string[] {
  const text = lines.map((line) => line.text).join('\n');
  return [...input.barcodes, text.replace(WRAP_IN_LINK, '')].flatMap(findLinks);
}

export function parseAddressBar(text: string): string | null {
  return ADDRESS_BAR.test(text) ? (findLinks(text)[0] ?? null) : null;
}

/** Returns the links that have a path, then the site in a browser's address bar. */
export function listPageLinks(document: ScreenDocument): string[] {
  const sites = document.lines.flatMap(({ text }) => parseAddressBar(text) ?? []);
  return [...findDocumentLinks(document).filter((url) => /\w\/./.test(url)), ...sites];
}
