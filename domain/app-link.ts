const LINK_PREFIX = 'nableaf://';
const SHORTCUT_QUERY = '?source=shortcut';
const SCREEN_TARGETS = ['home', 'import', 'cleanup', 'challenge'] as const;
const LEAF_TARGETS = ['leaf', 'ticket'] as const;

export type AppLink =
  | { target: (typeof SCREEN_TARGETS)[number] }
  | { target: (typeof LEAF_TARGETS)[number]; leafId: string };

/** Returns "nableaf://import" or "nableaf://leaf/ID". */
export function formatAppLink(link: AppLink): string {
  return LINK_PREFIX + ('leafId' in link ? `${link.target}/${link.leafId}` : link.target);
}

/** Marks `link` as sent by a voice intent, a shortcut or system search, which are Pro features. */
export function formatShortcutLink(link: AppLink): string {
  return formatAppLink(link) + SHORTCUT_QUERY;
}

export function isShortcutLink(url: string): boolean {
  return url.endsWith(SHORTCUT_QUERY);
}

/** Returns null for another scheme, an unknown target or a missing leaf id. */
export function parseAppLink(url: string): AppLink | null {
  if (!url.toLowerCase().startsWith(LINK_PREFIX)) return null;
  const [path] = url.slice(LINK_PREFIX.length).split(/[?#]/);
  const [name = '', leafId] = path.split('/').filter((segment) => segment !== '');
  const screenTarget = SCREEN_TARGETS.find((target) => target === name.toLowerCase());
  if (screenTarget !== undefined) return { target: screenTarget };
  const leafTarget = LEAF_TARGETS.find((target) => target === name.toLowerCase());
  return leafTarget !== undefined && leafId !== undefined ? { target: leafTarget, leafId } : null;
}
