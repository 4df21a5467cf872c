import { createFields, type LeafFields } from '@/domain/leaves/leaf-fields';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import {
  findOffer,
  rankBarcodeTitles,
  rankDiscountTitles,
} from '@/extraction/extractors/code/code-title';
import { rankDiscountCodes } from '@/extraction/extractors/code/discount-code';
import { rankExpiryDates } from '@/extraction/extractors/code/expiry';
import { findWifiCredentials } from '@/extraction/extractors/code/wifi-credentials';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { DISCOUNT_HINTS, SCAN_INSTRUCTION } from '@/extraction/lexicon/code-words';
import { findLinks, getHostName } from '@/extraction/parsers/link-parser';
import type { WifiCredentials } from '@/extraction/parsers/wifi-payload-parser';
import type { Features, Ranking } from '@/extraction/ranking/rank-candidates';
import {
  createReviewHints,
  createUnscoredRanking,
  type FieldCandidate,
} from '@/extraction/ranking/review-hints';

interface CodeDetails {
  fields: Partial<LeafFields<'code'>>;
  title: Ranking<FieldCandidate<string>>;
  codeText: Ranking<FieldCandidate<string>>;
}

function computeKindFeatures(document: ScreenDocument): Features {
  const hasHint = DISCOUNT_HINTS.some((word) => document.words.has(word));
  const code = hasHint
    ? rankDiscountCodes({ ...document, onDecision: undefined }, null).best
    : null;
  const hasLabelledCode = code?.features.hasInlineLabel || code?.features.hasCellLabel;
  return {
    hasWifiCredentials: findWifiCredentials(document) !== null,
    hasLabelledCode,
    hasUnlabelledCode: code !== null && !hasLabelledCode,
  };
}

function describeWifi({ networkName, password }: WifiCredentials): CodeDetails {
  return {
    fields: { codeType: 'wifi', networkName },
    title: createUnscoredRanking(
      networkName === null ? 'Wi-Fi password' : `${networkName} Wi-Fi`,
      [],
    ),
    codeText: createUnscoredRanking(password, []),
  };
}

function describeBarcode(document: ScreenDocument, codeText: CodeDetails['codeText']): CodeDetails {
  const titles = rankBarcodeTitles(document);
  const [link] = findLinks(codeText.best?.value ?? '');
  const defaultTitle = link === undefined ? 'QR code' : `QR code for ${getHostName(link)}`;
  return {
    fields: { codeType: 'qr' },
    title: titles.best ? titles : createUnscoredRanking(defaultTitle, []),
    codeText,
  };
}

/** A barcode is the code, unless an offer comes with a printed one. */
function readCode(document: ScreenDocument): CodeDetails {
  const { barcodes } = document.input;
  const offer = findOffer(document);
  const printedCodes = rankDiscountCodes(document, offer?.text ?? null);
  const printedCode = printedCodes.best?.value ?? null;
  const hasBarcode = barcodes.length > 0 || SCAN_INSTRUCTION.test(document.text);
  const payloads = createUnscoredRanking(
    barcodes[0] ?? null,
    [...barcodes, printedCode ?? []].flat(),
  );
  if (hasBarcode && offer === null) return describeBarcode(document, payloads);
  const title = rankDiscountTitles(document, offer, printedCode);
  return hasBarcode && printedCode === null
    ? { fields: { codeType: 'qr' }, title, codeText: payloads }
    : { fields: { codeType: 'discount' }, title, codeText: printedCodes };
}

function extractCode(document: ScreenDocument): ExtractedDraft[] {
  const credentials = findWifiCredentials(document);
  const { fields, title, codeText } = credentials ? describeWifi(credentials) : readCode(document);
  const expiresAt = rankExpiryDates(document);
  return [
    {
      kind: 'code',
      title: title.best?.value ?? '',
      fields: createFields('code', {
        ...fields,
        codeText: codeText.best?.value,
        expiresAt: expiresAt.best?.value,
      }),
      ...createReviewHints({ title, codeText, expiresAt }),
    },
  ];
}

export const codeExtractor: Extractor = { computeKindFeatures, extractDrafts: extractCode };
