import { joinAlternatives } from '@/domain/pattern';
import { createPhrasePattern, createPhraseSource } from '@/domain/secrets/phrases';
import {
  getTextAround,
  getTextBefore,
  listMatches,
  type ScannedText,
  type TextMatch,
} from '@/domain/secrets/scanned-text';
import type { Secret } from '@/domain/secrets/secret';
import { hasReferenceLabel } from '@/domain/secrets/vocabulary/non-secret-labels';

// A word is a password when the scores of its shape and its context add up to `MIN_SCORE`.
const MIN_SCORE = 4;
const CONTEXT_LENGTH = 120;

const TIMESTAMP = String.raw`\s\d\d?:\d\d(?: ?[aApP][mM])?`;
const PASSWORD_CHARACTER = String.raw`(?:[\w!#$%&*@^+~?-]|(?<=[a-z]{5}\d{0,4})\.(?=\d))`;
/** Eight or more characters with a lower-case letter and a non-letter, outside a link or address. */
const CANDIDATE = new RegExp(
  String.raw`(?<![^\s:="'(])(?![a-zA-Z]+\W{0,4}(?:\s|$))(?=\S{0,39}[a-z])[\w!$%&*^]${PASSWORD_CHARACTER}{7,63}(?=[.,;"')]{0,2}(?:[^!-~]|$))`,
  'g',
);
/** "blue-otter-lantern" and "Blue!Otter" need no digit. */
const PASSPHRASE = /^[a-z]{4,}(?:-[a-z]{4,}){2,}$|[a-z]{3}[!#$%*@][a-z]{3}/i;
/** Letters and digits that alternate, other than a hexadecimal number or a duration. */
const RANDOM_WORD = /^(?=.*[a-z]{2})(?=.*[g-z]).*\d-?[a-z].*\d-?[a-z]/i;
/** Twelve or more letters and digits, whose case changes too often for words. */
const GENERATED_PASSWORD = /^(?=[a-zA-Z\d]{12,24}$)(?!.*[A-Z][a-z]{4})(?:.*?[a-z]\d*[A-Z]){3}/;

/** Tested on a candidate in lower case. */
const ORDINARY_WORD = new RegExp(
  joinAlternatives([
    /^[\d$-]+[a-z]{1,9}(?:-?\d{0,4}[a-z]{2,9})?!*$/, // "500mbps", "8am-12pm"
    /^(?:room|floor|level|suite|gate|terminal|platform|version|season|episode|windows|iphone|bluetooth)[#-]?[\d.]+\W*$/,
    /^[a-z-]+\d*\?$/, // A question
    /\d{10}|^[\da-f]+$/, // A generated identifier or a hash
  ]),
);
/** A default or typical name of a Wi-Fi network. */
const NETWORK_NAME =
  /^(?:netgear|linksys|tp-?link|asus|dlink|arris|verizon|fios|att|xfinity|spectrum|vodafone|sky|bt|vm|talktalk|livebox|freebox|bbox|sfr|fritz|movistar|ziggo|telia|telstra|huawei|pixel|galaxy|android|direct)(?![a-z]{2})|setup|wi-?fi|(?:guest|[25]g(?:hz)?)$/;

const NETWORK_LABEL = createPhrasePattern(
  'wifi, wi-fi, wlan, ssid, hotspot, wpa, guest network, broadband, internet is, your internet',
);
/** A list of networks, the phone's settings, or a router in a shop. */
const NAME_CONTEXT = createPhrasePattern(
  'networks, netzwerke, réseaux, redes, reti, netwerken, bluetooth, add to *, in stock',
);
const PASSWORD_PROMPT = new RegExp(
  joinAlternatives([
    createPhrasePattern(`
      pw, pwd, p w, passw*, pasw*, pass for, the pass, master pass, mdp, clave, login for, login to, log in with,
      log in as, login details, logins, creds, credentials, zugangsdaten, identifiants, generator,
      generate, bitwarden, lastpass, keepass*, dashlane, nordpass, proton pass`),
    /\b(?:login|pass)\?/,
    /\b(?:(?:and|then|just) (?:type|enter)|type in|(?:changed|reset) it to|reset .{0,30}now)\s$/,
  ]),
);
const ACCOUNT_CONTEXT = createPhrasePattern(`
  login, log in, logging in, logged in, sign in, signing in, account, user, username, admin, root, ssh,
  get into, unlock, konto, compte, cuenta, conta`);
/** An email address, a user name or a network's name, and what separates it from the next word. */
const PRECEDING_USER = new RegExp(
  String.raw`(?:\w@[\w-]+\.[a-z.]{2,20}|\b(?:user(?:name)?|login|network):?\s\S{3,40}|\b(?:admin|root|my email)|[a-z]{4}\d{1,4}(?= \/))(?:${TIMESTAMP})?(?::|,?\s| (?:[/|-]|and|und|et|y|e)\s)$`,
);
const PAIR_START = /(?:^|\n)\S+ \/ $/;
const VALUE_START = /(?:^|\n|[:=-] |\b(?:is|it'?s) )$/;
/** The label of a name, or of a code that `findLabelledValues` classifies. */
const OTHER_LABEL = new RegExp(
  String.raw`${createPhraseSource('user, username, user name, user id, name, ssid, network, handle, gamertag, as, called, code, passcode, pin')}(?: is)?[:?]?(?:${TIMESTAMP})?\s$`,
);

/** Returns 3 for "Otter!42", 2 for "Blue-Otter-42" or "k8vQ2mz7", 1 for "otter42", or else 0. */
function scoreShape(word: string): number {
  if (ORDINARY_WORD.test(word.toLowerCase())) return 0;
  if (!/\d/.test(word)) return PASSPHRASE.test(word) ? 1 : 0;
  const isMixedCase = /[A-Z]/.test(word) && /[a-z].*[a-z].*[a-z]/.test(word);
  const hasSymbol = /[!#$%&*@^]/.test(word);
  if (isMixedCase && hasSymbol) return 3;
  if (GENERATED_PASSWORD.test(word)) return 3;
  if (RANDOM_WORD.test(word)) return 2;
  if (!/[a-z]{2}.?[a-z]{2}|[a-z]{3}/.test(word)) return 0;
  return hasSymbol || /[_-].+[_-]/.test(word) ? 2 : 1;
}

/** Returns 3 where a password is expected, 2 near an account, 1 at the start of a line or value, or else 0. */
function scoreContext(text: string, word: TextMatch): number {
  const textBefore = getTextBefore(text, word.start, CONTEXT_LENGTH);
  const textAround = getTextAround(text, word, CONTEXT_LENGTH);
  if (OTHER_LABEL.test(textBefore) || hasReferenceLabel(text, word.start)) return 0;
  if (PRECEDING_USER.test(textBefore) || PASSWORD_PROMPT.test(textBefore)) return 3;
  if (NETWORK_LABEL.test(textBefore)) {
    const isName = NETWORK_NAME.test(word.value.toLowerCase()) || NAME_CONTEXT.test(textAround);
    return isName ? 1 : 3;
  }
  if (ACCOUNT_CONTEXT.test(textAround) || PAIR_START.test(textBefore)) return 2;
  return VALUE_START.test(textBefore) ? 1 : 0;
}

/** Finds the passwords that have no label, such as one below an email address or a network's name. */
export function findUnlabelledPasswords({ casedText, text }: ScannedText): Secret[] {
  return listMatches(casedText, CANDIDATE)
    .filter((word) => scoreShape(word.value) + scoreContext(text, word) >= MIN_SCORE)
    .map(({ start, end }) => ({ type: 'password', start, end }));
}
