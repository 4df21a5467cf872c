import type { Leaf } from '@/domain/leaves/leaf';
import { getFieldsText } from '@/domain/leaves/leaf-text';
import {
  createSecretMatcher,
  isIncidentalSecret,
  listSecretValues,
} from '@/domain/secrets/leaf-secrets';

interface IndexableText {
  title: string;
  fieldsText: string;
  rawText: string;
}

/**
 * Returns all that the search index, excerpts and Ask may use: the visible label of a sensitive
 * leaf, or the text of another leaf without the lines that hold an incidental secret.
 */
export function getIndexableText(leaf: Leaf): IndexableText {
  if (leaf.isSensitive) return { title: leaf.visibleLabel ?? '', fieldsText: '', rawText: '' };
  const { title, rawText } = leaf;
  const fieldsText = getFieldsText(leaf);
  // An unedited field repeats recognised text, so scanning it would find nothing more.
  const texts = leaf.editedFields.length === 0 ? [rawText] : [rawText, fieldsText];
  const secrets = listSecretValues(texts).filter(({ type }) => isIncidentalSecret(type, leaf));
  if (secrets.length === 0) return { title, fieldsText, rawText };
  const hasSecret = createSecretMatcher(secrets);
  const removeSecretLines = (lines: string): string =>
    lines
      .split('\n')
      .filter((line) => !hasSecret(line))
      .join('\n');
  return { title, fieldsText: removeSecretLines(fieldsText), rawText: removeSecretLines(rawText) };
}
