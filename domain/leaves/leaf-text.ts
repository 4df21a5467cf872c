import type { LeafDetails } from '@/domain/leaves/leaf-fields';

/** Returns the text values of the fields, one a line, for indexing and sensitive-text detection. */
export function getFieldsText({ fields }: LeafDetails): string {
  return Object.entries<unknown>(fields)
    .flatMap(([fieldName, value]) => (fieldName === 'ticketImagePath' ? [] : value))
    .filter((value) => typeof value === 'string')
    .join('\n');
}
