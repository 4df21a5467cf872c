/** Returns "1 step" or "2 steps". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatLeafCount(count: number): string {
  return formatCount(count, 'leaf', 'leaves');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts on one line: "BA 178 · Tomorrow". */
export function joinTextParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "640 KB", "12.5 MB" or "4.8 GB". */
export function formatByteCount(byteCount: number, locale: string): string {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)} KB`;
  const [value, unit] = byteCount < 1e9 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB'];
  return `${value.toLocaleString(locale, { maximumFractionDigits: 1 })} ${unit}`;
}

export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}
