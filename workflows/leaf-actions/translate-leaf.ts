import pTimeout from 'p-timeout';

import { MINUTE_MS } from '@/domain/duration';
import { authorizeLeaf, requirePro } from '@/workflows/leaves/leaf-authorization';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Includes the first download of a language, which waits without limit for a connection. */
const TRANSLATION_TIMEOUT_MS = 2 * MINUTE_MS;

/** Translates a note's text, or the recognised text of another kind, to the phone's language. */
export async function translateLeaf(context: WorkflowContext, leafId: string): Promise<string> {
  const { clock, translator } = context.services;
  requirePro(context);
  const leaf = await authorizeLeaf(context, leafId);
  const text = ('text' in leaf.fields ? leaf.fields.text : leaf.rawText) || leaf.title;
  const [language] = clock.getLocale().split('-');
  return pTimeout(translator.translateText(text, language), {
    milliseconds: TRANSLATION_TIMEOUT_MS,
  });
}
