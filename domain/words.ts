/** Returns the words of `text` in lower case and without accents. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return normalizedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
