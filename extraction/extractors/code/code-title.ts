import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { rankSenderTitles } from '@/extraction/entities/senders';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import { FREE_OFFER, OFFER_NOUN, OFFER_VERB } from '@/extraction/lexicon/code-words';

const AMOUNT = /(?:[$£€₹₱¥]|\brs\.? ?|\b[a-z]{0,2})\d[\d,.]{0,7}(?: ?[%€])?/;
/** "Save $10" and "get 200 on your order", but not "get 12 months". */
const SAVING = composePattern`${OFFER_VERB} (?=\S\S)(?<saving>${AMOUNT})(?=$|[\n*!.,](?!\d)| (?:on|at|with|when|today)\b)(?!\s${OFFER_NOUN})`;
const GIFT = /^(?:(?:a |your )?free|get|buy|you won) .{8,40}$/gim;
const OFFER = createGlobalPattern(
  composePattern`${AMOUNT}\s?${OFFER_NOUN}|${FREE_OFFER}|${SAVING}|(?<=\n)(?:\d\d%|(?:[$£€₹]|rm)[\d.]+)(?=\n)`,
);
const TERMS_HEADING = /^(?:terms|t&c|how to (?:redeem|use))/im;

export interface Offer {
  /** "20% off" or "Free shipping". */
  text: string;
  paragraph: Paragraph;
}

/** Returns the most prominent offer above the small print. */
export function findOffer({ text, paragraphs }: ScreenDocument): Offer | null {
  const [mainText] = text.replace(/(?<=\d)o(?=[\do]*%)/gi, '0').split(TERMS_HEADING, 1);
  const discounts = findMatches(mainText, OFFER);
  const offers = (discounts.length > 0 ? discounts : findMatches(mainText, GIFT)).map((match) => {
    const phrase = match.groups?.saving?.replace(/[,.]?$/, ' off') ?? match[0].replace('\n', ' ');
    return {
      text:
        phrase[0].toUpperCase() + (discounts.length > 0 ? phrase.toLowerCase() : phrase).slice(1),
      paragraph: paragraphs[text.slice(0, match.index).split('\n').length - 1],
    };
  });
  return offers.find(({ paragraph }) => hasHeadingSize(paragraph)) ?? offers[0] ?? null;
}

/** Ranks "20% off from Petal Post" for each possible merchant, and "20% off code". */
export function listDiscountTitles(
  document: ScreenDocument,
  offer: Offer | null,
  code?: string | null,
): string[] {
  const noun = /gift card|voucher/i.exec(document.text)?.[0].toLowerCase() ?? 'off';
  const offerText = offer?.text.replace(/^\S*[\d%]$/, `$& ${noun}`) ?? 'Discount';
  const createTitle = ({ name }: { name: string }): string | null => {
    if (offerText.toLowerCase().includes(name.toLowerCase())) return offerText;
    return name === code ? null : `${offerText} from ${name}`;
  };
  return rankSenderTitles(document, `${offerText} code`, createTitle, offer?.paragraph);
}
