/** Returns "GB" for "en-GB", and "US" for a locale without a region. */
export function getLocaleRegion(locale: string): string {
  return /[-_]([A-Z]{2})\b/.exec(locale)?.[1] ?? 'US';
}
