import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import type { HomeHeadline } from '@/domain/presentation/home-headline';

/** The speech bubble has a fixed space. It repeats the text of a card, which scales in full. */
const MAX_FONT_SCALE = 1.3;

export function HeadlineText({ subject, status }: HomeHeadline): ReactNode {
  return (
    <>
      <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {subject}
      </AppText>
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {status}
      </AppText>
    </>
  );
}
