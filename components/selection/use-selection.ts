import { createContext, useMemo, useState } from 'react';

export interface Selection {
  /** True from the first `toggleId` or `selectIds` until `endSelection`, even with no id selected. */
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  toggleId(id: string): void;
  /** Replaces the selection. */
  selectIds(ids: string[]): void;
  endSelection(): void;
}

/** The result is stable until the selection changes. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  return useMemo(
    () => ({
      isActive: selectedIds !== null,
      selectedIds: selectedIds ?? new Set(),
      toggleId: (id) =>
        setSelectedIds((previousIds) => {
          const ids = new Set(previousIds);
          if (!ids.delete(id)) ids.add(id);
          return ids;
        }),
      selectIds: (ids) => setSelectedIds(new Set(ids)),
      endSelection: () => setSelectedIds(null),
    }),
    [selectedIds],
  );
}

/** The selection of the enclosing list of leaves. Null outside a list. */
export const SelectionContext = createContext<Selection | null>(null);
