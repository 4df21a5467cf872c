import type { SecretType } from '@/domain/secrets/secret';

/** Describes a secret that is recognised by a label and a value of the right shape. */
export interface LabelRule {
  type: SecretType;
  /** A phrase list. Where rules share a label, the first one that matches decides the type. */
  labels: string;
  /** A global pattern for lower-case text. */
  value: RegExp;
  /**
   * Where the value may be. `adjacent`: straight after the label. `linked`: also elsewhere in its
   * sentence, in the table row below, or alone on a following line. `following`: anywhere after it.
   */
  position: 'adjacent' | 'linked' | 'following';
  /** Tested on the text around the label. */
  requiredContext?: RegExp;
  excludedContext?: RegExp;
}
