import { formatCount } from '@/domain/presentation/text-format';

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
