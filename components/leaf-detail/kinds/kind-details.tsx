import type { ReactNode } from 'react';

import { FactTiles } from '@/components/leaf-detail/fact-tiles';
import { CodeDetails } from '@/components/leaf-detail/kinds/code-details';
import { EventDetails } from '@/components/leaf-detail/kinds/event-details';
import { LinkRow } from '@/components/leaf-detail/kinds/link-row';
import { NoteDetails } from '@/components/leaf-detail/kinds/note-details';
import { PlaceDetails } from '@/components/leaf-detail/kinds/place-details';
import { ProductDetails } from '@/components/leaf-detail/kinds/product-details';
import { RecipeDetails } from '@/components/leaf-detail/kinds/recipe-details';
import { TripRoute } from '@/components/trips/trip-route';
import type { Leaf } from '@/domain/leaves/leaf';

export function KindDetails({ leaf }: { leaf: Leaf }): ReactNode {
  switch (leaf.kind) {
    case 'event':
      return <EventDetails leaf={leaf} />;
    case 'trip':
      return (
        <>
          <TripRoute fields={leaf.fields} />
          <FactTiles
            leaf={leaf}
            fieldNames={['gate', 'seat', 'bookingReference', 'terminal', 'passengerName']}
          />
        </>
      );
    case 'place':
      return <PlaceDetails leaf={leaf} />;
    case 'product':
      return <ProductDetails leaf={leaf} />;
    case 'parcel':
      return <FactTiles leaf={leaf} fieldNames={['expectedDate', 'carrier', 'trackingNumber']} />;
    case 'recipe':
      return <RecipeDetails fields={leaf.fields} />;
    case 'article':
      return <LinkRow url={leaf.fields.url} kind={leaf.kind} />;
    case 'code':
      return <CodeDetails leaf={leaf} />;
    case 'note':
    case 'custom':
      return <NoteDetails leaf={leaf} />;
  }
}
