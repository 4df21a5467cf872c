// Reads one screenshot's recognised lines from each JSON line of standard input, and prints its drafts.
// With --explain, it also prints the candidates and features of each decision to standard error.
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LEAF_KINDS } from '@/domain/leaves/leaf-fields';
import {
  extractDrafts,
  extractDraftsAsKind,
  type ExtractionListeners,
} from '@/extraction/extract-drafts';
import { explainDecision } from '@/scripts/explain-decision';
import { extractionInputSchema } from '@/scripts/extraction-input-schema';
import { serializeDraft } from '@/scripts/serialize-draft';

const inputSchema = extractionInputSchema.extend({ kind: z.enum(LEAF_KINDS).optional() });

const { values: options } = parseArgs({ options: { explain: { type: 'boolean' } } });
const listeners: ExtractionListeners = {
  onError: (error) => console.error(error),
  onDecision: (decision, candidates) => {
    if (options.explain) console.error(explainDecision(decision, candidates));
  },
};

function parseInput(line: string): z.infer<typeof inputSchema> {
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
      const { kind, ...input } = parseInput(line.trim());
      const drafts = kind
        ? extractDraftsAsKind(input, kind, listeners)
        : extractDrafts(input, listeners);
      console.log(JSON.stringify({ drafts: drafts.map(serializeDraft) }));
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
