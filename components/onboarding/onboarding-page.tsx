import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CenteredHeading } from '@/components/ui/centered-heading';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SPACING } from '@/constants/theme';

interface OnboardingPageProps extends PropsWithChildren {
  header: ReactNode;
  illustration: ReactNode;
  title: string;
  message: string;
  button: ReactNode;
}

export function OnboardingPage({
  header,
  illustration,
  title,
  message,
  button,
  children,
}: OnboardingPageProps): ReactNode {
  return (
    <ScrollScreen
      header={header}
      footer={<ScreenFooter>{button}</ScreenFooter>}
      contentStyle={styles.content}
    >
      {illustration}
      <View style={styles.text}>
        <CenteredHeading title={title} message={message} variant="display" />
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.lg },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
