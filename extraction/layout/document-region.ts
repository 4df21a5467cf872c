import type { Entity } from '@/extraction/entities/entity';
import { joinText } from '@/extraction/layout/rows';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';

/** Keeps the paragraphs and entities that start between `top` and `bottom`. Lines and rows stay whole. */
export function selectRegion(
  document: ScreenDocument,
  top: number,
  bottom: number,
): ScreenDocument {
  const isInside = (paragraph: Paragraph): boolean =>
    paragraph.top >= top && paragraph.top < bottom;
  const filterEntities = <Item extends Entity>(entities: Item[]): Item[] =>
    entities.filter(({ paragraph }) => isInside(paragraph));
  const paragraphs = document.paragraphs.filter(isInside);
  return {
    ...document,
    paragraphs,
    text: joinText(paragraphs, '\n'),
    dates: filterEntities(document.dates),
    addresses: filterEntities(document.addresses),
    links: filterEntities(document.links),
  };
}
