import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import { EditorForm } from '@/components/editor/editor-form';
import { ErrorSummary } from '@/components/editor/error-summary';
import { KindPicker } from '@/components/editor/kind-picker';
import { ScheduleNote } from '@/components/editor/schedule-note';
import type { EditSession } from '@/components/editor/use-edit-session';
import { ScreenshotPreview } from '@/components/import/screenshot-preview';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { describeSchedule } from '@/domain/presentation/schedule-text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { createThemedStyles } from '@/hooks/use-theme';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';

interface LeafEditPageProps {
  view: GrantedLeafView;
  session: EditSession;
}

export function LeafEditPage({ view, session }: LeafEditPageProps): ReactNode {
  const styles = useStyles();
  const time = useCurrentTime();
  const { editor, content } = session;
  const { leaf } = view;
  // The screenshot that created the leaf comes first. A later import can add an older one.
  const screenshots = [
    ...view.screenshots.filter(({ imagePath }) => imagePath === leaf.imagePath),
    ...view.screenshots.filter(({ imagePath }) => imagePath !== leaf.imagePath),
  ];

  const loadLeaf = useEffectEvent(() => session.loadLeaf(leaf, screenshots));
  // A layout effect would reset the form before the parent's `useWatch` has subscribed.
  useEffect(() => loadLeaf(), []);

  if (content === null) return null;
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          isModal
          title="Edit leaf"
          trailing={
            <View style={styles.thumbnail}>
              <ScreenshotPreview screenshots={screenshots} />
            </View>
          }
        />
      }
      footer={
        <ScreenFooter>
          <ErrorSummary editor={editor} />
          <PrimaryButton
            label="Save changes"
            isLoading={session.isSaving}
            onPress={() => session.saveEdit()}
          />
        </ScreenFooter>
      }
    >
      <KindPicker
        value={content.kind}
        screenshot={screenshots[0]}
        onChange={(kind) => session.selectKind(kind, screenshots[0])}
      />
      <EditorForm editor={editor} screenshots={screenshots} canConfirmFields />
      <ScheduleNote schedule={describeSchedule({ ...leaf, ...content }, time)} />
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: MIN_TOUCH_SIZE + 2,
    height: MIN_TOUCH_SIZE + 2,
    overflow: 'hidden',
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
