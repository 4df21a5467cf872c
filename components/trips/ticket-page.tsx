import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactTiles } from '@/components/leaf-detail/fact-tiles';
import { ZoomableImage } from '@/components/leaf-detail/zoomable-image';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useDisplayOverride } from '@/hooks/use-display-override';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';

/** The tiles give the current gate and seat, which can be newer than those in the image. */
export function TicketPage({ view: { leaf, screenshots } }: { view: GrantedLeafView }): ReactNode {
  const paddingBottom = useBottomInset();
  useDisplayOverride('maximizeBrightness');
  useDisplayOverride('keepScreenAwake');
  const ticketPath = 'ticketImagePath' in leaf.fields ? leaf.fields.ticketImagePath : null;
  const screenshot =
    screenshots.find(({ imagePath }) => imagePath === ticketPath) ?? screenshots[0];

  return (
    <Screen isFullWidth header={<ScreenHeader isModal title={leaf.title} />}>
      <ZoomableImage screenshot={screenshot} accessibilityLabel="Your ticket" />
      <View style={[styles.footer, { paddingBottom }]}>
        {leaf.kind === 'trip' && <FactTiles leaf={leaf} fieldNames={['gate', 'seat']} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN, paddingTop: SPACING.gap, paddingHorizontal: SPACING.md },
});
