import type { LeafFields } from '@/domain/leaves/leaf-fields';

function escapeWifiValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** Returns the text to draw as a QR code, or null for a code that is only typed. */
export function getQrPayload({
  codeType,
  codeText,
  networkName,
}: LeafFields<'code'>): string | null {
  if (codeType === 'qr') return codeText;
  if (codeType !== 'wifi' || networkName === null) return null;
  const name = escapeWifiValue(networkName);
  return codeText
    ? `WIFI:T:WPA;S:${name};P:${escapeWifiValue(codeText)};;`
    : `WIFI:T:nopass;S:${name};;`;
}
