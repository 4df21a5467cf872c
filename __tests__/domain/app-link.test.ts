import { formatAppLink, formatShortcutLink, parseAppLink, type AppLink } from '@/domain/app-link';

const LINKS: AppLink[] = [{ target: 'import' }, { target: 'ticket', leafId: 'A1-b2' }];

test.each(LINKS)('parses the $target link that it formats', (link) => {
  expect(parseAppLink(formatAppLink(link))).toEqual(link);
});

test.each(LINKS)('parses a shortcut link to $target as the same target', (link) => {
  expect(parseAppLink(formatShortcutLink(link))).toEqual(link);
});

test.each(['Nableaf://Import', 'nableaf:///import/', 'nableaf://import#top'])(
  'accepts %s',
  (url) => {
    expect(parseAppLink(url)).toEqual({ target: 'import' });
  },
);

test.each(['https://import', 'nableaf://', 'nableaf://expo-sharing', 'nableaf://leaf'])(
  'rejects %s',
  (url) => {
    expect(parseAppLink(url)).toBeNull();
  },
);
