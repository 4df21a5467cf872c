import { findLabelledTexts, type Entity } from '@/extraction/entities/entity';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { WIFI_FORM_WORDS } from '@/extraction/lexicon/code-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { removeTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import { parseWifiPayload } from '@/extraction/parsers/wifi-payload-parser';

const MAX_PHRASE_WORD_COUNT = 4;
const WIFI_HINT = /\b(?:wi-?fi|ssid|wlan|wireless|hotspot|network)\b/i;
const VALUE_END =
  /[,;.](?: |$)| [/|·•(]|(?:^| )(?:and (?:the )?)?(?:pass(?:word|code)?|pwd?)(?![\w-])/i;
const PASSWORD = /^(?![•*·.●]+$).{6,63}$/;
const PASSWORD_MENTION = /\bwi-?fi(?: pass| pw| code|\?)/i;
const UNLABELLED_PASSWORD = /^(?=.*(?:[\d_]|-.+-))\S{8,63}$/;
const NAME_AND_PASSWORD = /\bwi-?fi: [^\n/:]{1,32} \/ (\S{8,63})$/im;
const QUOTED_NETWORK_NAME = /\b(?:connect to|join|network) "([^"]{1,32})"/i;

/** A value can start with a symbol, and one that fills its line may contain spaces. */
function readValue({ paragraph, index, text }: Entity): string[] {
  const symbols = /(?<=^|[\s:=])[^\w\s:=]+$/.exec(paragraph.text.slice(0, index))?.[0] ?? '';
  const [phrase] = (symbols + text).replace(/^(?:\(\w+\)|is)(?::| |$) ?/i, '').split(VALUE_END, 1);
  const words = phrase.split(' ');
  const endIndex = words.findIndex((word) => FUNCTION_WORDS.has(word.toLowerCase()));
  const value =
    endIndex === -1 || (index === 0 && words.length <= MAX_PHRASE_WORD_COUNT)
      ? phrase
      : words.slice(0, endIndex).join(' ');
  const isFormText = removeTerms(WIFI_FORM_WORDS, tokenizeText(value)).length === 0;
  return isFormText ? [] : [value.replace(/^["'](.+)["']$/, '$1')];
}

/** Reads a Wi-Fi QR code, else the printed passwords and network names, the most likely first. */
export function findWifiCredentials(
  document: ScreenDocument,
): { codeText: string[]; networkName: string[] } | null {
  const { input, lines, text } = document;
  // A scanner app shows the payload as text.
  const payload = [...input.barcodes, ...lines.map((line) => line.text)]
    .map(parseWifiPayload)
    .find(Boolean);
  if (payload) {
    return {
      codeText: [payload.password ?? []].flat(),
      networkName: [payload.networkName ?? []].flat(),
    };
  }
  if (!WIFI_HINT.test(text)) return null;
  // A password can answer a question, or stand over its caption.
  const mentionIndex = lines.findIndex((line) => PASSWORD_MENTION.test(line.text));
  const nearbyLines =
    mentionIndex === -1
      ? []
      : [...lines.slice(mentionIndex), ...lines.slice(mentionIndex - 1, mentionIndex)];
  const passwords = [
    ...findLabelledTexts(document, 'password').flatMap(readValue),
    ...(NAME_AND_PASSWORD.exec(text)?.slice(1) ?? []),
    ...nearbyLines.map((line) => line.text).filter((word) => UNLABELLED_PASSWORD.test(word)),
  ].filter((password) => PASSWORD.test(password));
  // "Wi-Fi" is also a card's heading, so a more specific label comes first.
  const networkNames = [
    ...(QUOTED_NETWORK_NAME.exec(text)?.slice(1) ?? []),
    ...findLabelledTexts(document, 'networkName').flatMap(readValue),
    ...findLabelledTexts(document, 'wifi').flatMap(readValue),
  ].filter((name) => /^.{1,32}$/.test(name) && name !== passwords[0]);
  return passwords.length > 0 ? { codeText: passwords, networkName: networkNames } : null;
}
