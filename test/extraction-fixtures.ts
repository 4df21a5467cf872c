/**
 * A fixture is __tests__/extraction/fixtures/<kind>/<name>.txt, in the format of screen-text.ts,
 * with <name>.json beside it. The JSON holds one expected draft, or an array of them, in the form
 * that `summarizeDraft` returns. Only listed properties are compared; `kind` is the directory's name.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Draft } from '@/domain/leaves/draft';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { isDateValue, serializeDateValue } from '@/scripts/serialize-draft';
import { createInputFromText } from '@/test/screen-text';

const FIXTURE_DIRECTORY = path.join(process.cwd(), '__tests__/extraction/fixtures');

const KIND_EXAMPLE_DIRECTORY = path.join(process.cwd(), '__tests__/extraction/kind-examples');

interface ExtractionFixture {
  name: string;
  input: ExtractionInput;
  expectedDrafts: object[];
}

export function loadExtractionFixtures(): ExtractionFixture[] {
  const readFixtureFile = (name: string) =>
    readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8');
  return readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.txt'))
    .sort()
    .map((fileName) => {
      const name = fileName.replace(/\.txt$/, '');
      const drafts: object[] = [JSON.parse(readFixtureFile(`${name}.json`))].flat();
      return {
        name,
        input: createInputFromText(readFixtureFile(fileName)),
        expectedDrafts: drafts.map((draft) => ({ kind: path.dirname(name), ...draft })),
      };
    });
}

/** Reads the model-written screens that have only a kind. Each line of <kind>.txt is one, with " / " between its rows. */
export function loadKindExamples(): ExtractionFixture[] {
  return readdirSync(KIND_EXAMPLE_DIRECTORY).flatMap((fileName) => {
    const kind = path.basename(fileName, '.txt');
    const text = readFileSync(path.join(KIND_EXAMPLE_DIRECTORY, fileName), 'utf8');
    return text
      .trim()
      .split('\n')
      .map((line, index) => ({
        name: `${kind} example ${index + 1}`,
        input: createInputFromText(line.split(' / ').join('\n')),
        expectedDrafts: [{ kind }],
      }));
  });
}

/** Writes dates as "2027-03-05T20:00-05:00" or "2027-03-05", and uncertain fields as their names. */
export function summarizeDraft(draft: Draft) {
  const fieldEntries = Object.entries(draft.fields).map(([name, value]) => [
    name,
    isDateValue(value) ? serializeDateValue(value) : value,
  ]);
  return {
    ...draft,
    fields: Object.fromEntries(fieldEntries) as Record<string, unknown>,
    uncertainFields: draft.uncertainFields.map(({ fieldName }) => fieldName),
  };
}
