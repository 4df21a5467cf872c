import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ButtonAction } from '@/components/ui/button-props';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';

interface SectionHeadingProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText accessibilityRole="header" variant="bodyStrong">
        {title}
      </AppText>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  action: { marginEnd: -SPACING.sm },
});
