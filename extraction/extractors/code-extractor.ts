import { createFields, type LeafFields } from '@/domain/leaves/leaf-fields';
import { rankTitles } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { findOffer, listDiscountTitles } from '@/extraction/extractors/code/code-title';
import { rankDiscountCodes } from '@/extraction/extractors/code/discount-code';
import { findWifiCredentials } from '@/extraction/extractors/code/wifi-credentials';
import { rankExpiryDates } from '@/extraction/extractors/note/deadline';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { BARCODE_WORDS, DISCOUNT_HINTS, SCAN_INSTRUCTION } from '@/extraction/lexicon/code-words';
import { findLinks, getHostName } from '@/extraction/parsers/link-parser';
import type { Features, Ranking } from '@/extraction/ranking/rank-candidates';
import { createReviewHints, type FieldCandidate } from '@/extraction/ranking/review-hints';

interface CodeDetails {
  fields: Partial<LeafFields<'code'>>;
  titles: string[];
  codes: Ranking<FieldCandidate> | string[];
  networkNames?: string[];
}

function computeKindFeatures(document: ScreenDocument): Features {
  const hasHint = DISCOUNT_HINTS.some((word) => document.words.has(word));
  const code = hasHint
    ? rankDiscountCodes({ ...document, onDecision: undefined }, null).best
    : null;
  const { hasInlineLabel, hasCellLabel, isGiftCardNumber } = code?.features ?? {};
  const hasLabelledCode = hasInlineLabel || hasCellLabel || isGiftCardNumber;
  return {
    hasWifiCredentials: findWifiCredentials(document) !== null,
    hasLabelledCode,
    hasUnlabelledCode: code !== null && !hasLabelledCode,
  };
}

function readWifi(document: ScreenDocument): CodeDetails | null {
  const credentials = findWifiCredentials(document);
  if (credentials === null) return null;
  const { networkNames, passwords } = credentials;
  const [networkName = null] = networkNames;
  const title = networkName === null ? 'Wi-Fi password' : `${networkName} Wi-Fi`;
  const fields = { codeType: 'wifi', codeText: passwords[0], networkName } as const;
  return { fields, titles: [title], codes: passwords, networkNames };
}

function listBarcodeTitles(document: ScreenDocument): string[] {
  const [link] = findLinks(document.input.barcodes[0] ?? '');
  const names = rankTitles(document, { words: BARCODE_WORDS }).filter(
    (name) => !/scan|qr/i.test(name),
  );
  return [...names, link === undefined ? 'QR code' : `QR code for ${getHostName(link)}`];
}

/** A barcode is the code, unless an offer comes with a printed one. */
function readCode(document: ScreenDocument): CodeDetails {
  const { barcodes } = document.input;
  const offer = findOffer(document);
  const codes = rankDiscountCodes(document, offer?.text ?? null);
  const codeText = codes.best?.value;
  const hasBarcode = barcodes.length > 0 || SCAN_INSTRUCTION.test(document.text);
  const titles =
    hasBarcode && !offer
      ? listBarcodeTitles(document)
      : listDiscountTitles(document, offer, codeText);
  return hasBarcode && !(offer && codeText)
    ? { fields: { codeType: 'qr', codeText: barcodes[0] }, titles, codes: barcodes }
    : { fields: { codeType: 'discount', codeText }, titles, codes };
}

function extractCode(document: ScreenDocument): ExtractedDraft[] {
  const { titles, codes, networkNames = [], ...details } = readWifi(document) ?? readCode(document);
  const expiresAt = rankExpiryDates(document);
  const fields = createFields('code', { ...details.fields, expiresAt: expiresAt.best?.value });
  const hints = createReviewHints({
    title: titles,
    codeText: codes,
    networkName: networkNames,
    expiresAt,
  });
  return [{ kind: 'code', title: titles[0], fields, ...hints }];
}

export const codeExtractor: Extractor = { computeKindFeatures, extractDrafts: extractCode };
