// Reads one screenshot's recognised lines from each JSON line of standard input, and prints its drafts.
import { createInterface } from 'node:readline';

import { z } from 'zod';

import { screenshotSchema } from '@/domain/images/screenshot';
import { isValidTimeZone } from '@/domain/time/time-zone';
import { extractDrafts } from '@/extraction/extract-drafts';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { serializeDraft } from '@/scripts/serialize-draft';

const inputSchema = screenshotSchema
  .pick({ width: true, height: true, lines: true, locale: true })
  .extend({
    barcodes: z.array(z.string()).default([]),
    capturedAt: z.iso.datetime({ offset: true }).transform(Date.parse),
    isCaptureTimeEstimated: z.boolean().default(false),
    timeZone: z.string().refine(isValidTimeZone, 'Invalid input: expected an IANA time zone'),
  });

function parseInput(line: string): ExtractionInput {
  const result = inputSchema.safeParse(JSON.parse(line));
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new TypeError(issues.join('; '));
}

async function extractStandardInput(): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    if (line.trim() === '') continue;
    try {
      const drafts = extractDrafts(parseInput(line.trim())).map(serializeDraft);
      console.log(JSON.stringify({ drafts }));
    } catch (error) {
      // An output line for the failure keeps later outputs aligned with their inputs.
      const message = `input line ${lineNumber}: ${(error as Error).message}`;
      console.log(JSON.stringify({ drafts: [], error: message }));
      console.error(message);
      process.exitCode = 1;
    }
  }
}

void extractStandardInput();
