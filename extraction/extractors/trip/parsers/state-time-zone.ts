/** US states that lie almost wholly in one zone. "DE" is left out because tickets use it for Germany. */
const STATES_BY_TIME_ZONE = {
  'America/New_York': 'CT DC GA MA MD ME NC NH NJ NY OH PA RI SC VA VT WV',
  'America/Chicago': 'AL AR IA IL LA MN MO MS OK WI',
  'America/Denver': 'CO MT NM UT WY',
  'America/Phoenix': 'AZ',
  'America/Los_Angeles': 'CA NV OR WA',
};
/** The lookahead keeps "Boston, or later" from naming Oregon. */
export const STATE_SUFFIX = /^, ([a-z]{2})\b(?! (?!to )[a-z])/i;

/** Returns the zone of the state in `suffix`, the text after a town's name: ", CA". */
export function parseStateTimeZone(suffix: string): string | null {
  const state = STATE_SUFFIX.exec(suffix)?.[1].toUpperCase();
  const entry = Object.entries(STATES_BY_TIME_ZONE).find(
    ([, states]) => state && states.includes(state),
  );
  return entry?.[0] ?? null;
}
