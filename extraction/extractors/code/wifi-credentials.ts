import { composePattern, createWordPattern, createWordSet } from '@/domain/pattern';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { countKeywords } from '@/extraction/layout/word-count';
import { parseWifiPayload, type WifiCredentials } from '@/extraction/parsers/wifi-payload-parser';

// "Wi-Fi" is two runs of letters in `ScreenDocument.words`.
const WIFI_KEYWORDS = createWordSet('wifi fi ssid wlan wireless hotspot network');
const LABEL_END = /(?: ?\(\w{1,8}\))?(?: is\b:?|'s\b| ?[:=]| -|$)/;
const NETWORK_NOUN = createWordPattern('ssid, (?:network|wi-?fi|hotspot)(?: name| network)?');
const PASSWORD_NOUN = createWordPattern(
  'pass(?:word|code|phrase)?, pwd?, (?:network|security|wireless|wi-?fi|wpa2?) key',
);
const NETWORK_LABELS = [
  composePattern`\b(?:ssid|network(?: name)?|(?:wi-?fi|hotspot) name)${LABEL_END}|^(?:ssid|network name) `,
  composePattern`(?:${NETWORK_NOUN}|^name)${LABEL_END}|^network `,
];
const PASSWORD_LABEL = composePattern`${PASSWORD_NOUN}(?:${LABEL_END}|(?= \S+$))`;
const PASSWORD_SENTENCE = composePattern`${PASSWORD_NOUN}(?: is\b|'s\b)|\b(?:using|with|use|enter) (?:the )?password\s`;
const PASSWORD_QUESTION = composePattern`\bwi-?fi(?: ${PASSWORD_NOUN}|\?)`;
const PASSWORD_REPLY = /^(?=.*[\d_-])\S{8,63}$/;
const QUOTED_NETWORK_NAME = /\b(?:connect to|join|network) "([^"]{1,32})"/i;
const NAME_AND_PASSWORD = /\bwi-?fi: ([^\n/:]{1,32}) \/ (\S{8,63})$/im;
const NETWORK_NAME_END = composePattern`[,;]| [/|·•] |(?:^| )(?:and (?:the )?)?${PASSWORD_NOUN}`;
const FORM_TEXT = createWordPattern(`
  password, network, wi-?fi, security, show, hide, copy, share, cancel, connect(?:ed)?, join, required,
  enter, incorrect, forgot, printed, written, advanced, settings, auto-join`);
const FORM_LABEL = composePattern`^${FORM_TEXT}(?: ${FORM_TEXT})?(?:[:?]|$)`;
const MASK = /^[•*·.●]+$/;
const MIN_PASSWORD_LENGTH = 6;
const MAX_PASSWORD_LENGTH = 63;
const MAX_NETWORK_NAME_LENGTH = 32;

function removeQuotes(text: string): string {
  return text.replace(/^["'](.+)["']\.?$/, '$1');
}

/** A value that fills its line may contain spaces. In a sentence it is one word. */
function parsePassword(text: string, isInSentence: boolean): string | null {
  const password = removeQuotes(
    isInSentence ? text.split(' ', 1)[0].replace(/[.,]$/, '') : text.split(' (', 1)[0],
  );
  const hasValidLength =
    password.length >= MIN_PASSWORD_LENGTH && password.length <= MAX_PASSWORD_LENGTH;
  return hasValidLength && !FORM_LABEL.test(password) && !MASK.test(password) ? password : null;
}

function parseNetworkName(text: string): string | null {
  const name = removeQuotes(text.split(NETWORK_NAME_END, 1)[0].trim());
  return name !== '' && name.length <= MAX_NETWORK_NAME_LENGTH && !FORM_LABEL.test(name)
    ? name
    : null;
}

/** Reads the one-word answer to "what's the wifi password?". */
function findPasswordReply({ messages }: ScreenDocument): string | null {
  const questionIndex = messages.findIndex(({ paragraph }) =>
    PASSWORD_QUESTION.test(paragraph.text),
  );
  if (questionIndex === -1) return null;
  const replies = messages
    .slice(questionIndex)
    .filter(({ side }) => side !== messages[questionIndex].side);
  return (
    replies.map(({ paragraph }) => paragraph.text).find((text) => PASSWORD_REPLY.test(text)) ?? null
  );
}

/** Reads a Wi-Fi QR code, else a printed password with its network name. */
export function findWifiCredentials(document: ScreenDocument): WifiCredentials | null {
  // A scanner app shows the payload as text.
  const payloads = [...document.input.barcodes, ...document.lines.map(({ text }) => text)];
  const payloadCredentials = payloads.map(parseWifiPayload).find(Boolean);
  if (payloadCredentials) return payloadCredentials;
  if (countKeywords(document, WIFI_KEYWORDS) === 0) return null;
  const isInSentence = PASSWORD_SENTENCE.test(document.text);
  const password =
    findLabelledValue(document, {
      label: PASSWORD_LABEL,
      parseValue: (text) => parsePassword(text, isInSentence),
    }) ?? findPasswordReply(document);
  if (password === null) {
    const match = NAME_AND_PASSWORD.exec(document.text);
    return match && { networkName: match[1], password: match[2] };
  }
  const names = NETWORK_LABELS.map((label) =>
    findLabelledValue(document, { label, parseValue: parseNetworkName }),
  );
  const labelledName = names.find((name) => name !== null && name !== password);
  return {
    password,
    networkName: QUOTED_NETWORK_NAME.exec(document.text)?.[1] ?? labelledName ?? null,
  };
}
