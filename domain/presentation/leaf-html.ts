import { escapeUTF8 as escapeHtml } from 'entities/escape';

import type { LeafContent } from '@/domain/leaves/draft';
import { listLeafFacts } from '@/domain/presentation/leaf-facts';
import type { TimeContext } from '@/domain/time/date-value';

const STYLE_SHEET = `
  @page { margin: 40pt; }
  body { font: 12pt/1.4 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
  table { border-collapse: collapse; margin-bottom: 18pt; }
  th, td { padding: 4pt 16pt 4pt 0; text-align: left; vertical-align: top; }
  th { white-space: nowrap; }
  td { white-space: pre-wrap; }
  img { width: 40%; margin: 0 12pt 12pt 0; vertical-align: top; }
`;

/** Returns a printable page. `jpegImages` are in base64, because iOS cannot print local files. */
export function renderLeafHtml(leaf: LeafContent, jpegImages: string[], time: TimeContext): string {
  const title = escapeHtml(leaf.title);
  const rows = listLeafFacts(leaf, time).map(
    ({ label, value }) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  const images = jpegImages.map((image) => `<img src="data:image/jpeg;base64,${image}" alt="">`);
  return `<!DOCTYPE html>
<html>
<head><meta charset="utf-8"><title>${title}</title><style>${STYLE_SHEET}</style></head>
<body><h1>${title}</h1><table>${rows.join('')}</table>${images.join('')}</body>
</html>`;
}
