import { joinAlternatives } from '@/domain/pattern';
import { createPhrasePattern, createPhraseSource } from '@/domain/secrets/phrases';
import type { LabelRule } from '@/domain/secrets/vocabulary/label-rule';

/** A long run of characters with a letter and a digit, outside a link. */
const TOKEN = /(?<![\w/.+-])(?=[\w+/.-]{0,60}\d)(?=[\d_+/.-]{0,60}[a-z])\w[\w+/=-]{15,200}/g;
/** Four or more groups of the same length, with a digit among the first ones. */
const GROUPED_KEY =
  /\b(?=[a-z -]{0,40}\d)(?:[a-z\d]{4}(?:[\s-]{1,2}[a-z\d]{4}){3,15}|[a-z\d]{5,6}(?:-\n?[a-z\d]{5,6}){3,9})\b/g;
const KEY = new RegExp(`${GROUPED_KEY.source}|${TOKEN.source}`, 'g');
/** Letters and digits at the end of a line, as on a router's label or a Wi-Fi voucher. */
const ROUTER_KEY = /(?<![\w/.-])(?=[a-z]{0,25}\d)[a-z\d]{6,26}$/gm;
const BACKUP_CODE_FORMATS = [
  /(?=[a-z-]{0,10}\d)[a-z\d]{4,8}(?:-[a-z\d]{4,8}){1,7}/, // "ab12c-3de45"
  /[a-z]{4,5}-[a-z]{4,5}(?:\s[a-z]{4,5}-[a-z]{4,5}){2,15}/, // Three or more of "abcd-efgh"
  /\d{4,5} \d{4,5}/, // "1234 5678"
  /(?=[a-z]{0,15}\d)[a-z\d]{6,32}/, // "ab12cd34"
  /(?=[a-z]{0,3}\d)[a-z\d]{4} (?=[a-z]{0,3}\d)[a-z\d]{4}/, // "ab12 cd34"
];
const BACKUP_CODE = new RegExp(
  String.raw`(?<![\w/.@+-])${joinAlternatives(BACKUP_CODE_FORMATS)}(?![\w@])`,
  'g',
);
/** A word with letters, and a digit or a symbol. */
const STRONG_PASSWORD =
  /(?<![^\s:="'])(?=\S{0,30}[a-z]{3})(?=\S{0,30}(?:[a-z][_.-]?\d|[!#$%&*@]\w))[^\s:=]\S{6,63}/g;
/** The last word of its line or clause, after a colon or a verb. */
const ASSIGNED_WORD =
  /(?<=[:=]\s{0,2}| - |\b(?:is|ist|est|es|e|este) )[^\s:=]\S{3,63}(?= ?(?:\d\d?:\d\d)?$|, )/gm;

const LOGIN_LABEL = createPhraseSource(`
  login, log-in, user, username, user id, email, admin, wifi, wi-fi, wlan, ssid, network, router, hotspot,
  benutzer*, identifiant, usuario, utilizador, utente, utilizator, gebruiker*, kullanıcı,
  brugernavn, brukernavn, användarnamn`);
const AMBIGUOUS_PASSWORD_LABELS = 'pass, pw, p w, clave, parola, parole, parool, κωδικός';
const PAIRED_PASSWORD_LABELS = `${AMBIGUOUS_PASSWORD_LABELS}, key, kode, parola chiave`;
/** A user or network name, then the label of its password on the same or the next line. */
const LOGIN_PAIR = new RegExp(
  String.raw`${LOGIN_LABEL}:?\n?.{2,50}\n?.{0,12}${createPhraseSource(`${PAIRED_PASSWORD_LABELS}, pwd`)}`,
);
const PASSWORD_LABELS = `
  pwd, pword, passwd, psw, pswd, mdp, passcode, pass code, wifi pass, wi-fi pass, wifi pw, wifi key,
  wi-fi key, wifi code, wi-fi code, wireless key, network key, network security key, wpa key, wep key,
  wpa psk, psk, pre-shared key, wlan-schlüssel, netzwerkschlüssel, clé wifi, clé wi-fi, clé wpa,
  clé de sécurité, code wifi, code wi-fi, clave wifi, clave wi-fi, clave del wifi, clave de acceso,
  chiave di rete, chiave wifi, netwerksleutel, security answer, secret answer, memorable word,
  memorable information, mother's maiden name`;

/** Keys, tokens, backup codes, and the labels of a password that count only with a value. */
export const KEY_RULES: readonly LabelRule[] = [
  {
    type: 'password',
    labels: `${PASSWORD_LABELS}, pw`,
    value: ASSIGNED_WORD,
    position: 'adjacent',
  },
  { type: 'password', labels: PASSWORD_LABELS, value: STRONG_PASSWORD, position: 'linked' },
  { type: 'password', labels: PASSWORD_LABELS, value: GROUPED_KEY, position: 'linked' },
  { type: 'password', labels: PASSWORD_LABELS, value: ROUTER_KEY, position: 'linked' },
  {
    type: 'password',
    labels: AMBIGUOUS_PASSWORD_LABELS,
    value: STRONG_PASSWORD,
    position: 'adjacent',
    excludedContext: createPhrasePattern('valid, ticket*, admission, adult, zone*, gate'),
  },
  {
    type: 'password',
    labels: PAIRED_PASSWORD_LABELS,
    value: new RegExp(`${STRONG_PASSWORD.source}|${ASSIGNED_WORD.source}`, 'gm'),
    position: 'adjacent',
    requiredContext: LOGIN_PAIR,
    excludedContext: createPhrasePattern(
      'monthly, annual, adult, attendee, admission, weekend, season',
    ),
  },
  {
    type: 'password',
    labels: 'pw, pwd, wifi pw, wifi pass',
    value: /(?<=^ )\S{6,63}(?=\n|$)/g,
    position: 'adjacent',
    requiredContext: LOGIN_PAIR,
  },
  {
    type: 'password',
    labels: 'p',
    value: STRONG_PASSWORD,
    position: 'adjacent',
    requiredContext: /\b(?:u|un|e|user):/,
  },
  {
    type: 'password',
    labels: 'key, wpa, wep, code, access code',
    value: ROUTER_KEY,
    position: 'adjacent',
    requiredContext: /\b(?:ssid|wi-?fi details|internet access)\b|\nnetwork:? \S+\n/,
  },
  {
    type: 'password',
    labels: 'wifi, wi-fi, wlan, pw, pwd',
    // A plain word counts when a message explains how to type it.
    value: /^[^\s@]{8,63}$/gm,
    position: 'linked',
    requiredContext: createPhrasePattern(
      'all lowercase, all lower case, all caps, no caps, all one word, case sensitive',
    ),
  },
  {
    type: 'authenticatorKey',
    labels: `setup key, set-up key, secret key, secret, key, manually, manual entry, schlüssel,
      einrichtungsschlüssel, clé, clave, chave, chiave, sleutel, klucz`,
    value:
      /\b(?:[a-z2-7]{4}(?:[\s-][a-z2-7]{4}){3,15}(?= ?(?:copy)?$)|(?=[a-z]{0,31}\d)[a-z\d]{16,64})\b/gm,
    position: 'following',
    requiredContext:
      /authenti|autentica|two-(?:factor|step)|\b(?:2fa|mfa|totp)\b|can'?t scan|manual entry/,
  },
  { type: 'authenticatorKey', labels: 'setup key, set-up key', value: KEY, position: 'following' },
  {
    type: 'recoveryKey',
    labels: 'account recovery, emergency kit, filevault',
    value: GROUPED_KEY,
    position: 'following',
  },
  {
    type: 'backupCodes',
    labels: `backup code, backup codes, back-up codes, backup verification codes, recovery code,
      recovery codes, emergency codes, scratch codes, one-time codes, single-use codes, rescue code,
      each code, these codes, once to sign in, wiederherstellungscode, wiederherstellungscodes, ersatzcodes, tan-liste,
      codes de secours, code de secours, codes de récupération, code de récupération, códigos de respaldo,
      códigos de seguridad, códigos de recuperación, código de recuperación, códigos de recuperação,
      código de recuperação, códigos de backup, códigos de reserva, codici di backup, codici di recupero,
      codice di recupero, back-upcodes, herstelcode, herstelcodes, kody zapasowe, kody odzyskiwania,
      reservkoder, återställningskoder, varakoodit, záložní kódy, резервные коды`,
    value: BACKUP_CODE,
    position: 'following',
    excludedContext: createPhrasePattern('discount*, promo*, coupon*, voucher*, checkout, redeem'),
  },
  {
    type: 'privateKey',
    labels: `private key, private keys, privatekey, encryption key, master key, signing key,
      privater schlüssel, clé privée, clave privada, chave privada, chiave privata, privésleutel,
      klucz prywatny, privat nyckel, приватный ключ`,
    value: KEY,
    position: 'following',
  },
  {
    type: 'apiKey',
    labels: `api key, api keys, apikey, api token, api secret, secret key, secret keys, access key,
      access token, access tokens, auth token, refresh token, bot token, client secret, app secret,
      signing secret, webhook secret, api-schlüssel, clé api, clé d'api, clé secrète, clave api,
      clave de api, clave secreta, chave de api, chave secreta, chiave api, api-sleutel, klucz api`,
    value: KEY,
    position: 'following',
  },
  {
    type: 'apiKey',
    labels: 'key, token',
    value: TOKEN,
    position: 'linked',
    requiredContext: /\bapi\b/,
  },
  {
    type: 'apiKey',
    labels: 'token, secret, bearer',
    // A value that starts with 0x is the public address of a crypto token.
    value: new RegExp(`(?!0x)${TOKEN.source}`, 'g'),
    position: 'adjacent',
  },
];
