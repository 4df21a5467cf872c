import type { z } from 'zod';

/** Returns null when `json` is malformed or `schema` rejects its value. */
export function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.safeParse(JSON.parse(json)).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
