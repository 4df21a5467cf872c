import type { LeafKind } from '@/domain/leaves/leaf-fields';
import type { Extractor } from '@/extraction/extractor';
import { articleExtractor } from '@/extraction/extractors/article-extractor';
import { codeExtractor } from '@/extraction/extractors/code-extractor';
import { eventExtractor } from '@/extraction/extractors/event-extractor';
import { customExtractor, noteExtractor } from '@/extraction/extractors/note-extractor';
import { parcelExtractor } from '@/extraction/extractors/parcel-extractor';
import { placeExtractor } from '@/extraction/extractors/place-extractor';
import { productExtractor } from '@/extraction/extractors/product-extractor';
import { recipeExtractor } from '@/extraction/extractors/recipe-extractor';
import { tripExtractor } from '@/extraction/extractors/trip-extractor';

export const EXTRACTORS: Record<LeafKind, Extractor> = {
  note: noteExtractor,
  trip: tripExtractor,
  parcel: parcelExtractor,
  recipe: recipeExtractor,
  event: eventExtractor,
  code: codeExtractor,
  place: placeExtractor,
  product: productExtractor,
  article: articleExtractor,
  custom: customExtractor,
};
