import type { LeafFields } from '@/domain/leaves/leaf-fields';

/** A control character other than white space, or the replacement for an undecodable byte. */
const BINARY_CHARACTER = /[^\t\n\r -~\u00a0-\ufffc]/;

/** A decoder returns binary data as text, from which the bytes cannot be recovered. */
export function isBinaryCode({ codeText }: LeafFields<'code'>): boolean {
  return codeText !== null && BINARY_CHARACTER.test(codeText);
}
