import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MascotPose } from '@/components/mascot/mascot';
import { MascotScene } from '@/components/mascot/mascot-scene';
import { CenteredHeading } from '@/components/ui/centered-heading';
import { SPACING } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';

interface MascotHeadingProps {
  title: string;
  message: string;
  pose?: MascotPose;
}

export function MascotHeading({ title, message, pose }: MascotHeadingProps): ReactNode {
  const { outfit, season } = useAppearance();
  return (
    <View style={styles.heading}>
      <MascotScene outfit={outfit} season={season} pose={pose} />
      <View aria-live="polite" style={styles.text}>
        <CenteredHeading title={title} message={message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.lg },
  text: { maxWidth: 320, gap: SPACING.sm },
});
