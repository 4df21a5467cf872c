import { screen } from '@testing-library/react-native';

import { KIND_LABELS } from '@/constants/kind-labels';

/** The accessible name of a leaf card starts with its title and its kind. */
function createNamePattern(titlePattern: string): RegExp {
  return new RegExp(`^(${titlePattern}), (?:${Object.values(KIND_LABELS).join('|')}), `);
}

export function findLeafCard(title: string) {
  return screen.findByRole('button', { name: createNamePattern(title) });
}

export function queryLeafCard(title: string) {
  return screen.queryByRole('button', { name: createNamePattern(title) });
}

export function listLeafCardTitles(): string[] {
  const name = createNamePattern('.+?');
  return screen
    .queryAllByRole('button', { name })
    .map((card) => name.exec(card.props.accessibilityLabel)?.[1] ?? '');
}
