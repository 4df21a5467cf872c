export type SecretType =
  | 'walletWords'
  | 'card'
  | 'bankAccount'
  | 'passportNumber'
  | 'identityNumber'
  | 'privateKey'
  | 'apiKey'
  | 'authenticatorKey'
  | 'recoveryKey'
  | 'backupCodes'
  | 'oneTimeCode'
  | 'password'
  | 'pin'
  | 'passcode'
  | 'doorCode'
  /** The PIN or passcode of a booking, a delivery or an online meeting. */
  | 'bookingPin';

/** A range of UTF-16 offsets. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** The span covers the value. It is empty when a keyword such as "password" has no clear value. */
export interface Secret extends Span {
  type: SecretType;
}
