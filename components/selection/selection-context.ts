import { createContext } from 'react';

import type { Selection } from '@/components/selection/use-selection';

/** The selection of the enclosing list of leaves. Null outside a list. */
export const SelectionContext = createContext<Selection | null>(null);
