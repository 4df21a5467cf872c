import type { LeafKind } from '@/domain/leaves/leaf-fields';

export type UserActionType =
  'import' | 'primaryAction' | 'recipeMade' | 'archive' | 'cleanup' | 'challengeStart';

/** Something that the user did. Weekly challenges count these. */
export interface UserAction {
  type: UserActionType;
  leaf: { id: string; kind: LeafKind } | null;
  performedAt: number;
}
