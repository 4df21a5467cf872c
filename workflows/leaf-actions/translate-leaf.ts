import pTimeout from 'p-timeout';

import { listLeafScreenshots } from '@/database/screenshot-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { MINUTE_MS } from '@/domain/time/duration';
import { buildDocument } from '@/extraction/layout/build-document';
import { authorizeLeaf, requirePro } from '@/workflows/leaves/leaf-authorization';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Includes the first download of a language, which waits without limit for a connection. */
const TRANSLATION_TIMEOUT_MS = 2 * MINUTE_MS;

/** Reads the screenshots again, because `rawText` includes the status bar and other controls. */
async function getSourceText({ database }: WorkflowContext, leaf: Leaf): Promise<string> {
  if ('text' in leaf.fields) return leaf.fields.text;
  const screenshots = await listLeafScreenshots(database, leaf.id);
  return screenshots.map((screenshot) => buildDocument(screenshot).text).join('\n\n');
}

/** Translates a note's text, or the recognised text of another kind, to the device's language. */
export async function translateLeaf(context: WorkflowContext, leafId: string): Promise<string> {
  const { clock, translator } = context.services;
  requirePro(context);
  const leaf = await authorizeLeaf(context, leafId);
  const text = (await getSourceText(context, leaf)) || leaf.title;
  const [language] = clock.getLocale().split('-');
  return pTimeout(translator.translateText(text, language), {
    milliseconds: TRANSLATION_TIMEOUT_MS,
  });
}
