import type { Screenshot } from '@/domain/images/screenshot';
import { isBinaryCode } from '@/domain/leaves/binary-code';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { createWordPattern } from '@/domain/pattern';
import { parseWifiPayload } from '@/extraction/parsers/wifi-payload-parser';

type CodeFields = LeafFields<'code'>;
type ScreenshotContent = Pick<Screenshot, 'barcodes' | 'lines'>;

const WIFI_PREFIX = 'WIFI:';
const WIFI_FIELD = /(?:\\.|[^\\;])+/g;
const CREDENTIAL_FIELD = /^(?:[SP]:|T:(?:nopass)?$)/i;
const SECURITY_FIELD = /^T:/i;
const NON_DEFAULT_NETWORK = createWordPattern('wep, enterprise, 802\\.1x, p?eap, hidden');

function escapeWifiValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** Keeps the security type and the other settings of `basePayload`, which may be empty. */
function formatWifiPayload(networkName: string, password: string | null, basePayload = ''): string {
  const baseFields: string[] = basePayload.slice(WIFI_PREFIX.length).match(WIFI_FIELD) ?? [];
  const settings = baseFields.filter((field) => !CREDENTIAL_FIELD.test(field));
  const securityField = settings.find((field) => SECURITY_FIELD.test(field)) ?? 'T:WPA';
  const payloadFields = [
    password ? securityField : 'T:nopass',
    `S:${escapeWifiValue(networkName)}`,
    ...(password ? [`P:${escapeWifiValue(password)}`] : []),
    ...settings.filter((field) => field !== securityField),
  ];
  return `${WIFI_PREFIX}${payloadFields.join(';')};;`;
}

/** True when `text` describes a network that a plain WPA payload would not join. */
function hasNonDefaultNetwork(text: string): boolean {
  return NON_DEFAULT_NETWORK.test(text) || (/wpa3/i.test(text) && !/wpa2/i.test(text));
}

function getWifiPayload(
  { networkName, codeText }: CodeFields,
  screenshots: readonly ScreenshotContent[],
): string | null {
  if (networkName === null) return null;
  // A scanner app shows the payload as text.
  const texts = screenshots.flatMap(({ barcodes, lines }) => [
    ...lines.map(({ text }) => text),
    ...barcodes,
  ]);
  const payloads = texts.filter((text) => parseWifiPayload(text) !== null);
  if (payloads.length === 0) {
    return hasNonDefaultNetwork(texts.join('\n')) ? null : formatWifiPayload(networkName, codeText);
  }
  const networkPayloads = payloads.filter(
    (payload) => parseWifiPayload(payload)?.networkName === networkName,
  );
  return (
    networkPayloads.filter((payload) => parseWifiPayload(payload)?.password === codeText).at(-1) ??
    formatWifiPayload(networkName, codeText, networkPayloads.at(-1) ?? payloads.at(-1))
  );
}

/** Returns the text to draw as a QR code, or null when the code is only typed or cannot be redrawn. */
export function getQrPayload(
  fields: CodeFields,
  screenshots: readonly ScreenshotContent[],
): string | null {
  if (fields.codeType === 'wifi') return getWifiPayload(fields, screenshots);
  return fields.codeType === 'qr' && !isBinaryCode(fields) ? fields.codeText : null;
}
