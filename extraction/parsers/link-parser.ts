import { LinkifyIt } from 'linkify-it';

/** Domains that count without "https://". The full list would match file names such as "a.md". */
const TOP_LEVEL_DOMAINS = [
  'com org net edu gov info biz io co ai app dev me tv fm ly gl gg to xyz',
  'shop store blog news online site page link tech cafe bar pub kitchen',
  'uk us au in ca nz ie sg my ph za eu de fr es it nl be ch at se no dk fi pt jp cn kr br mx',
].flatMap((group) => group.split(' '));

const LINK_HINT = /[a-z\d]\.[a-z]{2}/i;
const ORIGIN = /^https?:\/\/[^/?#]+/i;
const ELLIPSIS = /…|\.{3}/;
const MAX_URL_LENGTH = 2000;

const linkify = new LinkifyIt({ fuzzyLink: true, tlds: TOP_LEVEL_DOMAINS });

function parseLink(word: string): string | null {
  const [visibleText, hiddenText] = word.split(ELLIPSIS);
  const match = linkify.match(visibleText)?.[0];
  if (match === undefined) return null;
  const url = match.schema === '' ? `https://${match.raw}` : match.raw;
  const origin = ORIGIN.exec(url)?.[0];
  if (origin === undefined) return null;
  // A truncated path would open an error page.
  return origin.toLowerCase() + (hiddenText === undefined ? url.slice(origin.length) : '');
}

/** Returns the http and https links in `text`. A bare domain becomes an https link. */
export function findLinks(text: string): string[] {
  if (!LINK_HINT.test(text)) return [];
  return text
    .split(/\s+/)
    .filter((word) => word.length <= MAX_URL_LENGTH && LINK_HINT.test(word))
    .flatMap((word) => parseLink(word) ?? []);
}

/** Returns "example.com" for "https://www.example.com/page". */
export function getHostName(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?/i, '').split(/[/?#:]/, 1)[0];
}
