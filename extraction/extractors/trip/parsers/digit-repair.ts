/** Replaces the letters that recognition confuses with digits. `text` must be a numeric format. */
export function repairDigits(text: string): string {
  return text.replace(/o/gi, '0').replace(/[il]/gi, '1');
}
