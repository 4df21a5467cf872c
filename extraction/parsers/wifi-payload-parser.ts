interface WifiCredentials {
  networkName: string | null;
  /** Null for an open network. */
  password: string | null;
}

const WIFI_SCHEME = /^WIFI:(?=[A-Z]:)/i;
const PAYLOAD_FIELD = /(?:^|;)([A-Z\d]{1,4}):((?:\\.|[^\\;]){0,256})/gi;

/** Reads a QR payload such as "WIFI:T:WPA;S:Attic;P:otter;;". Returns null for any other payload. */
export function parseWifiPayload(payload: string): WifiCredentials | null {
  if (!WIFI_SCHEME.test(payload)) return null;
  const values = new Map<string, string>();
  for (const [, key, value] of payload.replace(WIFI_SCHEME, '').matchAll(PAYLOAD_FIELD)) {
    values.set(key.toUpperCase(), value.replace(/^"(.*)"$/, '$1').replace(/\\(.)/g, '$1'));
  }
  return { networkName: values.get('S') || null, password: values.get('P') || null };
}
