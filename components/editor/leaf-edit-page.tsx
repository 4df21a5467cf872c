import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { EditorForm } from '@/components/editor/editor-form';
import { ErrorSummary } from '@/components/editor/error-summary';
import { KindPicker } from '@/components/editor/kind-picker';
import { ScheduleNote } from '@/components/editor/schedule-note';
import type { EditSession } from '@/components/editor/use-edit-session';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import type { Draft } from '@/domain/leaves/draft';
import { getDraftContent } from '@/domain/leaves/leaf-creation';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { describeSchedule } from '@/domain/presentation/schedule-text';
import { extractDraftsAsKind } from '@/extraction/extract-drafts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';

interface LeafEditPageProps {
  view: GrantedLeafView;
  session: EditSession;
}

/** Reads the leaf's first screenshot again as `kind`. A title that the user wrote is kept. */
function extractLeafAsKind({ leaf, screenshots }: GrantedLeafView, kind: LeafKind): Draft {
  const screenshot = screenshots.find(({ imagePath }) => imagePath === leaf.imagePath);
  const [draft] = extractDraftsAsKind(screenshot ?? screenshots[0], kind);
  const { title } = leaf.editedFields.includes('title') ? leaf : draft;
  return { ...draft, ...getDraftContent(draft, leaf.imagePath), title };
}

export function LeafEditPage({ view, session }: LeafEditPageProps): ReactNode {
  const navigation = useAppNavigation();
  const time = useCurrentTime();
  const { editor, content } = session;

  const loadLeaf = useEffectEvent(() => session.loadLeaf(view.leaf));
  // A layout effect would reset the form before the parent's `useWatch` has subscribed.
  useEffect(() => loadLeaf(), []);

  if (content === null) return null;
  return (
    <ScrollScreen
      header={<ScreenHeader isModal title="Edit leaf" onBack={() => navigation.goBack()} />}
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
        onChange={(kind) => editor.selectKind(kind, () => [extractLeafAsKind(view, kind)])}
      />
      <EditorForm editor={editor} canConfirmFields />
      <ScheduleNote schedule={describeSchedule({ ...view.leaf, ...content }, time)} />
    </ScrollScreen>
  );
}
