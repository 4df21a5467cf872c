import type { Draft, LeafContent } from '@/domain/leaves/draft';
import { hasNewSecret } from '@/domain/secrets/leaf-secrets';

/** What the review held when the user chose "Not private". */
export interface PrivacyOverride {
  contents: LeafContent[];
  recognizedText: string;
}

/** After an override, only a secret that the user enters later makes the review sensitive. */
export function isReviewSensitive(
  edits: { original: Draft; edited: LeafContent }[],
  override: PrivacyOverride | null,
): boolean {
  return edits.some(({ original, edited }) =>
    override === null
      ? original.isSensitive || hasNewSecret(edited, original, '')
      : [original, ...override.contents].every((known) =>
          hasNewSecret(edited, known, override.recognizedText),
        ),
  );
}
