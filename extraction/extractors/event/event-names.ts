import { createEntity } from '@/extraction/entities/entity';
import { listBlocks, type Block, type Heading } from '@/extraction/entities/headings';
import { findNames, type NameEntity } from '@/extraction/entities/names';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords } from '@/extraction/extractors/event/event-words';
import {
  computeNameFeatures,
  CREDIT_LINE,
  isLabelCell,
} from '@/extraction/extractors/event/name-features';
import { createParagraph } from '@/extraction/layout/paragraphs';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import { NAME_TYPES } from '@/extraction/lexicon/event-words';
import { findTerms } from '@/extraction/lexicon/lexicon';
import { repairName } from '@/extraction/parsers/digit-repair';

/** A presenter, a venue or an instruction is often set in the same type as the name next to it. */
function canStack(paragraph: Paragraph): boolean {
  const words = findEventWords(paragraph);
  const isVenue = paragraph.tokens.length > 2 && words.has('venueType') && !words.has('activity');
  return !isVenue && !words.has('boilerplate') && !CREDIT_LINE.test(paragraph.text);
}

/** Words from within a phrase need a cue, a line or comma that ends them, or a type of event or venue. */
function canBePageName(name: NameEntity): boolean {
  const { level, cues, text, tokens, line, paragraph, endIndex } = name;
  if (level !== 'run' || cues.length > 0 || text === line.text) return true;
  return paragraph.text[endIndex] === ',' || findTerms(NAME_TYPES, tokens).length > 0;
}

function createStackName(document: ScreenDocument, { paragraphs }: Block): NameEntity {
  const stack = createParagraph(paragraphs.flatMap(({ lines }) => lines));
  const entity = createEntity(document, stack, { index: 0, endIndex: stack.text.length });
  return { ...entity, tokens: stack.tokens, cues: [], level: 'phrase' };
}

/** Returns the candidates for both the title and the venue: each stack of lines, then each name in a paragraph. */
export function listEventNames(document: ScreenDocument, plan: EventPlan): Heading[] {
  const createCandidate = (name: NameEntity, block?: Block): Heading => ({
    value: repairName(formatTitle(name.text)),
    paragraphs: block?.paragraphs ?? [name.paragraph],
    features: {
      ...block?.features,
      // A name is the part of its block that is not a date.
      dateShare: 0,
      ...computeNameFeatures(document, name, plan),
    },
  });
  const blocks = listBlocks(
    document,
    (paragraph) => canStack(paragraph) && !isLabelCell(document, paragraph),
  );
  const stacks = blocks.filter(({ paragraphs }) => paragraphs.length > 1);
  const blocksByParagraph = new Map(
    blocks.slice(stacks.length).map((block) => [block.paragraphs[0], block]),
  );
  return [
    ...stacks.map((stack) => createCandidate(createStackName(document, stack), stack)),
    ...findNames(document)
      .filter((name) => plan.source !== 'page' || canBePageName(name))
      .map((name) => createCandidate(name, blocksByParagraph.get(name.paragraph))),
  ];
}
