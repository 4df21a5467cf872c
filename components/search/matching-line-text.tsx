import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { splitMatchingLine, type MatchingLine } from '@/domain/search/matching-line';

export function MatchingLineText({ line }: { line: MatchingLine }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={2}>
      “
      {splitMatchingLine(line).map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText key={index} variant="captionStrong">
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
      ”
    </AppText>
  );
}
