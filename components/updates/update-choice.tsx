import { AddCircleIcon } from '@solar-icons/react-native/bold/add-circle';
import { CloseCircleIcon } from '@solar-icons/react-native/bold/close-circle';
import { RefreshCircleIcon } from '@solar-icons/react-native/bold/refresh-circle';
import type { ReactNode } from 'react';

import { NoticeBanner } from '@/components/ui/notice-banner';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useUpdatePreview } from '@/components/updates/use-update-preview';
import { KIND_COLORS } from '@/constants/theme';
import type { Screenshot } from '@/domain/images/screenshot';
import { isCancelledDraft } from '@/domain/leaves/leaf-creation';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafSubtitle } from '@/domain/presentation/leaf-subtitle';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { ReviewedDraft } from '@/workflows/updates/plan-import';

const MAX_LISTED_CHANGES = 4;

interface UpdateChoiceProps {
  draft: ReviewedDraft;
  screenshot: Screenshot;
  /** Receives null for "Keep both". */
  onChange: (targetLeafId: string | null) => void;
}

function formatChanges(changeTexts: string[]): string {
  return changeTexts.slice(0, MAX_LISTED_CHANGES).join('\n');
}

/** Shows what saving `draft` does to the saved leaves, and lets the user choose another outcome. */
export function UpdateChoice({ draft, screenshot, onChange }: UpdateChoiceProps): ReactNode {
  const time = useCurrentTime();
  const { update, matches, affectedLeaves } = useUpdatePreview(draft, screenshot);

  function renderMatch(leaf: LeafSummary): ReactNode {
    const isSelected = leaf.id === update?.leafId;
    return (
      <SettingsRow
        key={leaf.id}
        icon={RefreshCircleIcon}
        iconColor={KIND_COLORS[leaf.kind]}
        label={`Update ${leaf.title}`}
        description={getLeafSubtitle(leaf, time)}
        emphasizedText={isSelected ? formatChanges(update.changeTexts) : undefined}
        isSelected={isSelected}
        onPress={() => onChange(leaf.id)}
      />
    );
  }

  return (
    <>
      {matches.length > 0 && (
        <SettingsGroup title={update ? 'You already have this plan' : 'Is this a plan you have?'}>
          {matches.map(renderMatch)}
          <SettingsRow
            icon={AddCircleIcon}
            label="Keep both"
            description="Save this as a new leaf"
            isSelected={update === null}
            onPress={() => onChange(null)}
          />
        </SettingsGroup>
      )}
      {affectedLeaves.map(({ leaf, changeTexts }) => (
        <NoticeBanner
          key={leaf.id}
          tone="pending"
          icon={RefreshCircleIcon}
          title={`Also changes ${leaf.title}`}
          message={`${getLeafSubtitle(leaf, time)}\n${formatChanges(changeTexts)}`.trim()}
        />
      ))}
      {update === null && isCancelledDraft(draft) && (
        <NoticeBanner
          tone="expiring"
          icon={CloseCircleIcon}
          title="This says it’s cancelled"
          message="It goes straight to the ground, without alerts. You can restore it there."
        />
      )}
    </>
  );
}
