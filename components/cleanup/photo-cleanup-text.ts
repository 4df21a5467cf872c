import { formatCount } from '@/domain/presentation/text-format';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns "640 KB" or "12.5 MB". */
export function formatByteCount(byteCount: number, locale: string): string {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return `${megabytes.toLocaleString(locale, { maximumFractionDigits: 1 })} MB`;
}

export function formatExclusions(unverifiedCount: number): string {
  const ticketText = 'Upcoming tickets and QR codes stay in your photos.';
  if (unverifiedCount === 0) return ticketText;
  const subject = `${unverifiedCount === 1 ? 'does' : 'do'} ${formatCount(unverifiedCount, 'screenshot')}`;
  return `${ticketText} So ${subject} that Nableaf can’t match to an exact copy.`;
}

export function formatDeletionResult(deletedCount: number, selectedCount: number): string {
  const deletedText = `Deleted ${formatCount(deletedCount, 'screenshot')} from your photos`;
  if (deletedCount === selectedCount) return deletedText;
  return `${deletedText}. ${selectedCount - deletedCount} had changed and stayed.`;
}
