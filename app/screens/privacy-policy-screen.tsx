import { ShieldCheckIcon } from '@solar-icons/react-native/bold/shield-check';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { useAction } from '@/components/feedback/use-action';
import { Credits } from '@/components/settings/credits';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { SectionHeading } from '@/components/ui/section-heading';
import { getPrivacyPolicy } from '@/constants/privacy-policy';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';

export function PrivacyPolicyScreen(): ReactNode {
  const { linkOpener } = useServices();
  const [openUrl] = useAction((url: string) => linkOpener.openUrl(url));
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const { summary, sections, publicUrl, contactEmail } = getPrivacyPolicy([platform]);
  return (
    <ScrollScreen header={<ScreenHeader title="Privacy policy" />}>
      <EmptyState icon={ShieldCheckIcon} title="Your leaves are yours" message={summary} />
      {sections.map(({ title, paragraphs }) => (
        <View key={title} style={styles.section}>
          <SectionHeading title={title} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable variant="detail" color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
      {contactEmail !== null && (
        <SecondaryButton label="Email us" onPress={() => openUrl(`mailto:${contactEmail}`)} />
      )}
      {publicUrl !== null && (
        <SecondaryButton label="Read this policy online" onPress={() => openUrl(publicUrl)} />
      )}
      <Credits />
      <AppText variant="caption" color="textSecondary" align="center">
        Nableaf {appConfig.expo.version}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
