import { joinAlternatives } from '@/domain/pattern';
import { listMatches, type ScannedText } from '@/domain/secrets/scanned-text';
import type { Secret, SecretType } from '@/domain/secrets/secret';
import { hasReferenceLabel } from '@/domain/secrets/vocabulary/non-secret-labels';

interface KnownFormat {
  type: SecretType;
  /** A substring of every match. Looking for it costs far less than running `pattern`. */
  marker: string;
  pattern: RegExp;
}

const CREDENTIAL_FORMATS: readonly KnownFormat[] = [
  { type: 'authenticatorKey', marker: '://', pattern: /otpauth(?:-migration)?:\/\/\S+/gi },
  // A Wi-Fi QR payload, a link with credentials, and "wifi: Attic / lanterns".
  { type: 'password', marker: ';', pattern: /(?<=^WIFI:(?:.{0,200};)?P:)(?:\\.|[^\\;\n])+/gim },
  { type: 'password', marker: '://', pattern: /(?<=:\/\/[\w.%-]{0,64}:)[^\s/@]{3,64}(?=@\w)/g },
  {
    type: 'password',
    marker: ' /',
    pattern: /(?<=\b(?:[Ww]i-?[Ff]i|WIFI|WLAN)(?::| ist?) [A-Z][^/\n]{1,30} \/\s)\S{8,63}$/gm,
  },
  {
    type: 'privateKey',
    marker: 'PRIVATE KEY',
    pattern: /BEGIN [A-Z ]{0,12}PRIVATE KEY[A-Z -]{0,16}(?:\s{1,2}[\w+/=]{16,})*/g,
  },
  { type: 'privateKey', marker: '', pattern: /\b(?:[xyz]prv|nsec1|AGE-SECRET-KEY-1)\w{20,}/g },
  {
    type: 'apiKey',
    marker: '_',
    pattern:
      /\b(?:[sr]k_(?:live|test)|whsec|gh[opsur]|github_pat_\w{1,30}|hf|npm|gsk|shpat|dop_v1|sbp|lin_api)_[A-Za-z\d]{12,}/g,
  },
  {
    type: 'apiKey',
    marker: '-',
    pattern: /\b(?:sk|glpat|xox[abeprs]|xapp|pypi)-(?=[a-z_-]{0,40}[A-Z\d])[\w-]{16,}/g,
  },
  {
    type: 'apiKey',
    marker: '',
    pattern: /\b(?:A[KS]IA[A-Z\d]{16}\b|(?:AIza|ya29\.|SG\.|eyJ(?:hbGci|0eXAi))[\w.-]{20,})/g,
  },
  { type: 'recoveryKey', marker: '-', pattern: /\b\d{6}(?:-\n?\d{6}){7}\b/g }, // BitLocker
  // The machine-readable zone of a passport or an identity card.
  { type: 'passportNumber', marker: '<<', pattern: /^(?=.{0,44}[A-Z\d]<<)[A-Z\d<]{28,46}$/gm },
  // An authenticator app lists each code below its account.
  {
    type: 'oneTimeCode',
    marker: '@',
    pattern: /^(?<=@[\w.-]{1,40}\)?\n)\d{3} \d{3}(?=(?: \d\d?s?)?$)/gm,
  },
];

/** National numbers whose punctuation identifies them without a label. */
const IDENTITY_FORMATS = [
  /(?!000|666)\d{3}-\d\d-\d{4}/, // United States
  /[A-Z]{2} \d\d \d\d \d\d [A-D]/, // United Kingdom
  /[A-Z][A-Z9]{4}\d[0156]\d[0-3]\d\d[A-Z][A-Z9]\d[A-Z]{2}/, // British driving licence
  /[A-Z]{6}\d\d[A-EHLMPRST]\d\d[A-Z]\d{3}[A-Z]/, // Italy
  /[12] \d\d [01]\d \d[\dAB] \d{3} \d{3} \d\d/, // France
  /\d\d\.[01]\d\.[0-3]\d-\d{3}\.\d\d/, // Belgium
  /756\.\d{4}\.\d{4}\.\d\d/, // Switzerland
  /19\d\d[01]\d[0-3]\d-\d{4}/, // Sweden
  /\d{3}\.\d{3}\.\d{3}-\d\d/, // Brazil
  /[A-Z]{4}\d{6}[HM][A-Z]{5}[A-Z\d]\d/, // Mexico
];
const IDENTITY_NUMBER = new RegExp(
  String.raw`\b(?=[A-Z\d])(?<![#-])${joinAlternatives(IDENTITY_FORMATS)}(?![\w-])`,
  'g',
);

/** Finds the secrets that need no label, because nothing else has their format. */
export function findKnownFormats({ casedText, text }: ScannedText): Secret[] {
  const credentials = CREDENTIAL_FORMATS.filter(({ marker }) => casedText.includes(marker)).flatMap(
    ({ type, pattern }) =>
      listMatches(casedText, pattern).map(({ start, end }) => ({ type, start, end })),
  );
  const identityNumbers = listMatches(casedText, IDENTITY_NUMBER)
    .filter(({ start }) => !hasReferenceLabel(text, start))
    .map(({ start, end }): Secret => ({ type: 'identityNumber', start, end }));
  return [...credentials, ...identityNumbers];
}
