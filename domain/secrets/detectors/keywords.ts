import { LETTERS, listMatches, type ScannedText } from '@/domain/secrets/scanned-text';
import type { Secret, SecretType, Span } from '@/domain/secrets/secret';
import { createPhraseTrie, findPhrases } from '@/domain/secrets/phrases';
import { COPULA } from '@/domain/secrets/vocabulary/copula';

/** These also count inside a compound or an inflected word, such as "Gastpasswort". */
const PASSWORD_STEM = new RegExp(
  String.raw`(?:p[a4][s5]{2}(?:-?\n?(?:w[o0]r[dt]|phrase)|ord)|kennwort|wachtwoord|losenord|adgangskode|salasan)[${LETTERS}]{0,3}`,
  'g',
);

const KEYWORDS: readonly { type: SecretType; phrases: string }[] = [
  {
    type: 'password',
    phrases: `mot de passe, mots de passe, contraseña, contraseñas, contrasenya, contrasinal, senha, senhas,
      palavra-passe, parola d'ordine, parola d'accesso, hasło, hasła, hasłem, heslo, kodeord, kodeordet,
      lykilorð, jelszó, jelszava, jelszavad, jelszót, lozinka, zaporka, geslo, slaptažodis, salasõna,
      şifre, şifresi, şifreniz, пароль, пароля, парола, лозинка, κωδικός πρόσβασης, κωδικό πρόσβασης`,
  },
  {
    type: 'recoveryKey',
    phrases: `recovery key, recovery keys, recoverykey, wiederherstellungsschlüssel, clé de récupération,
      clé de secours, clave de recuperación, chave de recuperação, chiave di recupero,
      chiave di ripristino, herstelsleutel, klucz odzyskiwania, återställningsnyckel, gendannelsesnøgle,
      gjenopprettingsnøkkel, palautusavain, klíč pro obnovení, obnovovací klíč, helyreállítási kulcs,
      cheie de recuperare, kurtarma anahtarı, ключ восстановления, ключ відновлення, κλειδί ανάκτησης`,
  },
];
const KEYWORD_TRIE = createPhraseTrie(KEYWORDS, ({ phrases }) => phrases);

const SEARCH_LENGTH = 200;
/** A word with a digit or an inner symbol, other than a time of day. */
const CODE_WORD = String.raw`(?!\d\d?:\d\d)(?=\S{0,30}(?:\d|\w[!#$%&*_]\w))\S{4,}`;
/** A code word, or else the words up to the end of the line or clause. */
const CLAUSE = String.raw`${CODE_WORD}|(?:[^\s,.]|[,.](?=\S)| (?!\d\d?:\d\d|and |but |so |if ))+`;
/** Patterns for the text after a keyword, most certain first. Group 1 is the value, and ends the match. */
const VALUE_PATTERNS = [
  // "Password for the attic: blue otter"
  String.raw`^(?:[^\n:=.?!\d]{0,30}[:=]| -)\s{0,2}(${CLAUSE})`,
  // "Password otter12"
  String.raw`^\s?(${CODE_WORD})`,
  // "The password for the attic is blue otter"
  String.raw`^[^:=.?!]{0,40}?${COPULA}:?\s(${CLAUSE})`,
  // One word on the line below a label.
  String.raw`^\n(\S+)(?=\n|$)`,
  // The answer to a question, or a key below its explanation.
  String.raw`\n(?:it'?s )?(${CODE_WORD})(?=\n|$| \d\d?:\d\d)`,
].map((source) => new RegExp(source));

function findValue(text: string, keywordEnd: number): Span {
  const followingText = text.slice(keywordEnd, keywordEnd + SEARCH_LENGTH);
  for (const pattern of VALUE_PATTERNS) {
    const match = pattern.exec(followingText);
    if (match === null) continue;
    const end = keywordEnd + match.index + match[0].length;
    return { start: end - match[1].length, end };
  }
  return { start: keywordEnd, end: keywordEnd };
}

/** Finds the words for "password" and "recovery key", which count even without a value. */
export function findSecretKeywords({ text, words }: ScannedText): Secret[] {
  const stems = listMatches(text, PASSWORD_STEM).map(({ end }): Secret => ({
    type: 'password',
    ...findValue(text, end),
  }));
  const phrases = findPhrases(words, KEYWORD_TRIE).map(({ values, end }): Secret => ({
    type: values[0].type,
    ...findValue(text, end),
  }));
  return [...stems, ...phrases];
}
