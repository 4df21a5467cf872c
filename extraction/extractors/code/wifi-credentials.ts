import { composePattern } from '@/domain/pattern';
import { findLabelledTexts, type Entity } from '@/extraction/entities/entity';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { WIFI_FORM_WORD } from '@/extraction/lexicon/code-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { parseWifiPayload } from '@/extraction/parsers/wifi-payload-parser';

const WIFI_HINT = /\b(?:wi-?fi|ssid|wlan|wireless|hotspot|network)\b/i;
const PASSWORD_QUESTION = /\bwi-?fi(?: pass| pw| code|\?)/i;
const PASSWORD_REPLY = /^(?=.*[\d_-])\S{8,63}$/;
const QUOTED_NETWORK_NAME = /\b(?:connect to|join|network) "(?<name>[^"]{1,32})"/i;
const NAME_AND_PASSWORD = /\bwi-?fi: [^\n/:]{1,32} \/ (?<password>\S{8,63})$/im;
const NETWORK_NAME_END = /[,;]| [/|·•] |(?:^| )(?:and (?:the )?)?(?:pass(?:word|code)?|pwd?)\b/i;
const FORM_TEXT = composePattern`^${WIFI_FORM_WORD}(?: ${WIFI_FORM_WORD})?(?:[:?]| is |$)`;
const PASSWORD_SHAPE = /^(?![•*·.●]+$).{6,63}$/;
const NETWORK_NAME_SHAPE = /^.{1,32}$/;

function removeQuotes(text: string): string {
  return text.replace(/^["'](.+)["']\.?$/, '$1');
}

/** Unlike other labelled values, these can start with a symbol. */
function getValueText({ paragraph, index, text }: Entity): string {
  const symbols = /(?<=^|[\s:=])[^\w\s:=]+$/.exec(paragraph.text.slice(0, index))?.[0] ?? '';
  return (symbols + text).replace(/^\(\w+\):? ?/, '');
}

/** A value that fills its line may contain spaces. In a sentence it is one word. */
function parsePassword(text: string): string {
  const [firstWord, nextWord] = text.replace(/^is:? /i, '').split(' ');
  const isInSentence = /^is:? |\w\.$/i.test(text) || FUNCTION_WORDS.has(nextWord?.toLowerCase());
  return removeQuotes(isInSentence ? firstWord.replace(/[.,]$/, '') : text.split(' (', 1)[0]);
}

function parseNetworkName(text: string): string {
  return removeQuotes(
    text
      .replace(/^is:? /i, '')
      .split(NETWORK_NAME_END, 1)[0]
      .trim(),
  );
}

function isValue(text: string): boolean {
  const [firstWord, ...otherWords] = text.toLowerCase().split(' ');
  return !FORM_TEXT.test(text) && !(otherWords.length > 1 && FUNCTION_WORDS.has(firstWord));
}

/** Reads the one-word answers to "what's the wifi password?". */
function listPasswordReplies({ messages }: ScreenDocument): string[] {
  const texts = messages.map(({ paragraph }) => paragraph.text);
  const questionIndex = texts.findIndex((text) => PASSWORD_QUESTION.test(text));
  return questionIndex === -1
    ? []
    : texts.slice(questionIndex).filter((text) => PASSWORD_REPLY.test(text));
}

/** Reads a Wi-Fi QR code, else the printed passwords and network names, the most likely first. */
export function findWifiCredentials(
  document: ScreenDocument,
): { passwords: string[]; networkNames: string[] } | null {
  const { input, lines, text } = document;
  const isAboutWifi = WIFI_HINT.test(text);
  // A scanner app shows the payload as text.
  const payloads = [...input.barcodes, ...(isAboutWifi ? lines.map((line) => line.text) : [])];
  const payload = payloads.map(parseWifiPayload).find(Boolean);
  if (payload) {
    const { password, networkName } = payload;
    return {
      passwords: password ? [password] : [],
      networkNames: networkName ? [networkName] : [],
    };
  }
  if (!isAboutWifi) return null;

  const passwords = [
    ...findLabelledTexts(document, 'password').map(getValueText).map(parsePassword),
    ...listPasswordReplies(document),
    NAME_AND_PASSWORD.exec(text)?.groups?.password ?? '',
  ].filter((password) => PASSWORD_SHAPE.test(password) && isValue(password));
  // "Wi-Fi" is also a card's heading, so a more specific label comes first.
  const labelledNames = [
    ...findLabelledTexts(document, 'networkName'),
    ...findLabelledTexts(document, 'wifi'),
  ];
  const networkNames = [
    QUOTED_NETWORK_NAME.exec(text)?.groups?.name ?? '',
    ...labelledNames.map(getValueText).map(parseNetworkName),
  ].filter((name) => NETWORK_NAME_SHAPE.test(name) && isValue(name) && name !== passwords[0]);
  return passwords.length > 0 ? { passwords, networkNames } : null;
}
