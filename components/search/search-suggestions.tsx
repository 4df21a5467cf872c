import { useMemo, type ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { KindBadge } from '@/components/ui/kind-badge';
import { listSearchSuggestions } from '@/domain/presentation/search-suggestions';
import { useListArchivePagesInfiniteQuery } from '@/store/api/archive-api';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

export function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const activeLeaves = useListActiveLeavesQuery().data;
  const archivedLeaves = useListArchivePagesInfiniteQuery().data?.pages[0].leaves;
  const suggestions = useMemo(
    () => listSearchSuggestions([...(activeLeaves ?? []), ...(archivedLeaves ?? [])]),
    [activeLeaves, archivedLeaves],
  );
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map(({ query, kind }) => (
        <Chip
          key={query}
          label={query}
          accessibilityLabel={`Search for ${query}`}
          leading={<KindBadge kind={kind} size={22} />}
          onPress={() => onSelect(query)}
        />
      ))}
    </ChipRow>
  );
}
