const WORD_START = /(?:^|[ '(-])\p{L}/gu;

/** Capitalises each word of a name that is printed in one case. Mixed case is kept. */
export function formatName(name: string): string {
  const lowerCaseName = name.toLowerCase();
  if (name !== lowerCaseName && name !== name.toUpperCase()) return name;
  return lowerCaseName.replace(WORD_START, (start) => start.toUpperCase()).replace(/'S\b/g, "'s");
}
