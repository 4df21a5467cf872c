import type { Draft } from '@/domain/leaves/draft';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { extractDrafts, extractDraftsAsKind } from '@/extraction/extract-drafts';
import type { ExtractionInput } from '@/extraction/extraction-input';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Without `kind`, detects it. An extractor's error is logged, and gives a plain draft. */
export function readDrafts(
  { services }: WorkflowContext,
  input: ExtractionInput,
  kind?: LeafKind,
): Draft[] {
  const onError = (error: unknown): void => services.logger.logError('extractDrafts', error);
  return kind === undefined
    ? extractDrafts(input, { onError })
    : extractDraftsAsKind(input, kind, { onError });
}
